import type { ReactNode } from 'react';
import type { FormStatus } from '../../hooks/useSchemaForm';
import { SubmitButton } from '../fields/SubmitButton';
import { confirmDiscard } from './confirmDiscard';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  form: FormStatus;
  submitLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a `Sheet`. Closing it with unsaved changes asks first. */
export function FormSheet({
  title,
  form,
  submitLabel,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  async function requestClose(): Promise<void> {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={() => void requestClose()}
      footer={<SubmitButton form={form} label={submitLabel} summarizesFieldErrors />}
    >
      {children}
    </Sheet>
  );
}
