import type { ReactNode } from 'react';
import { SuggestField } from '../../components/fields/SuggestField';
import { TextField } from '../../components/fields/TextField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { FieldBinding } from '../../hooks/useSchemaForm';
import { useComposers } from '../../services/works';

const SUGGESTION_COUNT = 3;

interface WorkNameFieldsProps {
  composer: FieldBinding<string>;
  title: FieldBinding<string>;
  catalogNo: FieldBinding<string | null | undefined>;
}

export function WorkNameFields({ composer, title, catalogNo }: WorkNameFieldsProps): ReactNode {
  const composers = useComposers({ q: useDebouncedValue(composer.value), limit: SUGGESTION_COUNT });
  const suggestions = composer.value ? (composers.data ?? []).map(({ name }) => name) : [];
  return (
    <>
      <SuggestField
        label="Composer"
        autoCapitalize="words"
        autoCorrect={false}
        suggestions={suggestions}
        {...composer}
      />
      <TextField label="Title" autoCapitalize="words" autoCorrect={false} {...title} />
      <TextField
        label="Catalogue number"
        hint="Optional, such as Op. 95 or BWV 232."
        autoCorrect={false}
        {...catalogNo}
        value={catalogNo.value ?? ''}
      />
    </>
  );
}
