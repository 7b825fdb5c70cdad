import { markTextSchema } from '@ripieno/core/contracts/annotations';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Chip, ChipRow } from '../../../components/Chip';
import { TextField } from '../../../components/fields/TextField';
import { FormSheet } from '../../../components/overlays/FormSheet';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

const COMMON_TEXTS = ['rit.', 'a tempo', 'in 2', 'in 4', 'V.S.', 'div.', 'pizz.', 'arco', 'solo'];

const formSchema = z.object({ text: markTextSchema });

/** `onComplete` gets null when the sheet is closed without a text. */
export function TextMarkSheet({
  onComplete,
}: {
  onComplete: (text: string | null) => void;
}): ReactNode {
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { text: '' },
    onSubmit: ({ text }) => onComplete(text),
  });
  return (
    <FormSheet
      title="Write on the page"
      onClose={() => onComplete(null)}
      form={form}
      submitLabel="Add text"
    >
      <TextField
        label="Text to write"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => void form.submit()}
        {...form.bindField('text')}
      />
      <ChipRow>
        {COMMON_TEXTS.map((text) => (
          <Chip key={text} label={text} onPress={() => onComplete(text)} />
        ))}
      </ChipRow>
    </FormSheet>
  );
}
