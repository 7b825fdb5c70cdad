import { type ReactNode, useEffect } from 'react';
import type { FormStatus } from '../../hooks/useSchemaForm';
import { announceToVoiceOver } from '../announceToVoiceOver';
import { Banner } from '../Banner';
import { Button } from '../Button';

interface SubmitButtonProps {
  form: FormStatus;
  label: string;
  /** For a form whose invalid field may have scrolled out of view. */
  summarizesFieldErrors?: boolean;
}

/** A form's main button, below the reason why the last submission failed. */
export function SubmitButton({ form, label, summarizesFieldErrors }: SubmitButtonProps): ReactNode {
  const errorMessage =
    summarizesFieldErrors && form.hasFieldErrors ? 'Check the marked fields.' : form.errorMessage;
  useEffect(() => {
    if (errorMessage) announceToVoiceOver(errorMessage);
  }, [errorMessage]);

  return (
    <>
      {errorMessage ? (
        <Banner tone="negative" icon="alert-circle-outline" message={errorMessage} />
      ) : null}
      <Button label={label} onPress={form.submit} isBusy={form.isSubmitting} />
    </>
  );
}
