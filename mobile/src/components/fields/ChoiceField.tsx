import { toggleValues } from '@ripieno/core/rules/collections';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '../Chip';
import { Text } from '../Text';
import { FieldNotes, type FieldProps } from './FieldNotes';
import type { Option } from './option';

interface ChipGroupProps<Value> extends FieldProps {
  options: Option<Value>[];
  role: 'radio' | 'checkbox';
  selectedValues: unknown[];
  onPress: (value: Value) => void;
}

function ChipGroup<Value>({
  label,
  error,
  hint,
  options,
  role,
  selectedValues,
  onPress,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <FieldNotes error={error} hint={hint}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label}>
        <ChipRow>
          {options.map(({ value, label: optionLabel }) => (
            <Chip
              key={String(value)}
              role={role}
              label={optionLabel}
              isSelected={selectedValues.includes(value)}
              onPress={() => onPress(value)}
            />
          ))}
        </ChipRow>
      </View>
    </FieldNotes>
  );
}

interface ChoiceFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

/** One of a few options, all in view. */
export function ChoiceField<Value>({
  value,
  onChange,
  ...props
}: ChoiceFieldProps<Value>): ReactNode {
  return <ChipGroup {...props} role="radio" selectedValues={[value]} onPress={onChange} />;
}

interface MultiChoiceFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: NoInfer<Value>[] | undefined;
  onChange: (value: NoInfer<Value>[]) => void;
}

export function MultiChoiceField<Value>({
  value = [],
  onChange,
  ...props
}: MultiChoiceFieldProps<Value>): ReactNode {
  const toggleValue = (toggled: Value): void => onChange(toggleValues(value, [toggled]));
  return <ChipGroup {...props} role="checkbox" selectedValues={value} onPress={toggleValue} />;
}
