import type { ReactNode } from 'react';
import type { Option } from '../../components/fields/option';
import { SelectSheet } from '../../components/fields/SelectField';
import { FilterChip } from './FilterChip';

interface SelectFilterChipProps<Value> {
  label: string;
  options: Option<Value>[];
  /** Undefined while the filter is off. */
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A `FilterChip` for one of a fixed list of options. */
export function SelectFilterChip<Value>(props: SelectFilterChipProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  return (
    <FilterChip
      label={label}
      valueLabel={options.find((option) => option.value === value)?.label}
      onClear={() => onChange(undefined)}
      renderSheet={(onClose) => <SelectSheet {...props} onClose={onClose} />}
    />
  );
}
