import type { ReactNode } from 'react';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { FormStatus } from '../../hooks/useSchemaForm';
import { SubmitButton } from '../fields/SubmitButton';
import type { FrameProps } from './ScreenFrame';
import { ScrollFrame } from './ScrollFrame';

interface FormFrameProps extends Omit<FrameProps, 'footer'> {
  form: FormStatus;
  submitLabel: string;
  children: ReactNode;
}

/** A form with its submit button above the keyboard. Leaving with unsaved changes asks first. */
export function FormFrame({
  form,
  submitLabel,
  children,
  ...frameProps
}: FormFrameProps): ReactNode {
  useDiscardConfirmation(form.isDirty && !form.isSubmitting);

  return (
    <ScrollFrame
      {...frameProps}
      footer={<SubmitButton form={form} label={submitLabel} summarizesFieldErrors />}
    >
      {children}
    </ScrollFrame>
  );
}
