import { matchesQuery } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../Text';
import type { FieldProps } from './FieldNotes';
import type { Option } from './option';
import { OptionRow } from './OptionRow';
import { PickerButton } from './PickerButton';
import { SearchField } from './SearchField';

const MIN_OPTIONS_FOR_SEARCH = 12;
const MAX_VISIBLE_OPTIONS = 80;

interface SelectProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => unknown;
}

/** A searchable list of options that closes on a choice. */
export function SelectSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: SelectProps<Value> & { onClose: () => void }): ReactNode {
  const [query, setQuery] = useState('');
  const matches = options.filter((option) =>
    matchesQuery(`${option.label} ${option.detail ?? ''}`, query),
  );
  const searchField = options.length >= MIN_OPTIONS_FOR_SEARCH && (
    <SearchField label="Search" value={query} onChange={setQuery} />
  );

  function selectOption(option: Option<Value>): unknown {
    onClose();
    return onChange(option.value);
  }

  return (
    <Sheet title={label} onClose={onClose} toolbar={searchField}>
      <View role="radiogroup" aria-label={label}>
        {matches.slice(0, MAX_VISIBLE_OPTIONS).map((option) => (
          <OptionRow
            key={String(option.value)}
            role="radio"
            label={option.label}
            detail={option.detail}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <Text color="secondary" isCentered>
          Nothing matches.
        </Text>
      )}
      {matches.length > MAX_VISIBLE_OPTIONS && (
        <Text color="secondary" isCentered>
          Search to see the others.
        </Text>
      )}
    </Sheet>
  );
}

/** One of many options, chosen in a sheet. */
export function SelectField<Value>(props: SelectProps<Value>): ReactNode {
  const { label, error, hint, options, value } = props;
  const [isOpen, setOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label;
  return (
    <>
      <PickerButton
        label={label}
        error={error}
        hint={hint}
        valueText={valueText}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {isOpen && <SelectSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
