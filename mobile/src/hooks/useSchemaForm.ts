import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  useForm,
  useWatch,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, getErrorMessage } from '../api/errors';

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface FormStatus {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  isDirty: boolean;
  hasFieldErrors: boolean;
  /** A failure of the last submission that belongs to no field. */
  errorMessage: string | undefined;
}

export interface SchemaForm<Values extends FieldValues> extends FormStatus {
  values: Values;
  /** The props of a field: `<TextField label="Name" {...form.bindField('name')} />`. */
  bindField: <Name extends Path<Values>>(name: Name) => FieldBinding<PathValue<Values, Name>>;
}

interface FormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<Values>;
  /** A rejection keeps the values. The server's field messages appear beside same-named fields. */
  onSubmit: (output: Output) => unknown;
}

export function useSchemaForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: FormOptions<Values, Output>): SchemaForm<Values> {
  const { control, formState, getFieldState, handleSubmit, setError, setValue } = useForm<
    Values,
    unknown,
    Output
  >({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
  const values = useWatch({ control }) as Values;
  const { errors, isDirty, isSubmitted, isSubmitting } = formState;
  // The return key and the button can both submit before `isSubmitting` has rendered.
  const isSubmittingRef = useRef(false);

  async function submitOutput(output: Output): Promise<void> {
    try {
      await onSubmit(output);
    } catch (error) {
      const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
        ([name]) => name in values,
      );
      for (const [name, message] of fieldErrors) setError(name as Path<Values>, { message });
      if (fieldErrors.length === 0) setError('root', { message: getErrorMessage(error) });
    }
  }

  return {
    values,
    isDirty,
    isSubmitting,
    errorMessage: errors.root?.message,
    hasFieldErrors: Object.keys(errors).some((name) => name !== 'root'),
    async submit() {
      if (isSubmittingRef.current) return;
      isSubmittingRef.current = true;
      await handleSubmit(submitOutput)().finally(() => (isSubmittingRef.current = false));
    },
    bindField: (name) => ({
      value: values[name],
      onChange: (value) =>
        setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted }),
      error: getFieldState(name, formState).error?.message,
    }),
  };
}
