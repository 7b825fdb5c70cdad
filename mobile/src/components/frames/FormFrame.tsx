import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FormStatus } from '../../hooks/useSchemaForm';
import { SubmitButton } from '../fields/SubmitButton';
import { confirmDiscard } from '../overlays/confirmDiscard';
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
  const navigation = useNavigation();

  usePreventRemove(form.isDirty && !form.isSubmitting, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  // The invalid field may have scrolled out of view.
  const errorMessage = form.hasFieldErrors ? 'Check the marked fields.' : form.errorMessage;
  return (
    <ScrollFrame
      {...frameProps}
      footer={<SubmitButton form={{ ...form, errorMessage }} label={submitLabel} />}
    >
      {children}
    </ScrollFrame>
  );
}
