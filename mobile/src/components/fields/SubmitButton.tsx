import type { ReactNode } from 'react';
import type { FormStatus } from '../../hooks/useSchemaForm';
import { Banner } from '../Banner';
import { Button } from '../Button';

/** A form's main button, below the reason why the last submission failed. */
export function SubmitButton({ form, label }: { form: FormStatus; label: string }): ReactNode {
  return (
    <>
      {form.errorMessage ? (
        <Banner tone="negative" icon="alert-circle-outline" message={form.errorMessage} />
      ) : null}
      <Button label={label} onPress={form.submit} isBusy={form.isSubmitting} />
    </>
  );
}
