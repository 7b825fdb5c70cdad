import { matchesQuery } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '../Chip';
import { Column } from '../Stack';
import { TextField, type TextFieldProps } from './TextField';

const MAX_SUGGESTIONS = 4;

/** A text field with one-tap completions. Any other text is allowed too. */
export function SuggestField({
  suggestions,
  ...fieldProps
}: TextFieldProps & { suggestions: string[] }): ReactNode {
  const { value = '', onChange } = fieldProps;
  const matches = suggestions.includes(value)
    ? []
    : suggestions.filter((suggestion) => matchesQuery(suggestion, value)).slice(0, MAX_SUGGESTIONS);
  return (
    <Column gap="none">
      <TextField {...fieldProps} />
      <ChipRow>
        {matches.map((suggestion) => (
          <Chip key={suggestion} label={suggestion} onPress={() => onChange(suggestion)} />
        ))}
      </ChipRow>
    </Column>
  );
}
