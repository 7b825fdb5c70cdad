import { type ReactNode, useState } from 'react';
import { Chip } from '../../components/Chip';

interface FilterChipProps {
  label: string;
  /** The chosen value in words; undefined while the filter is off. */
  valueLabel: string | undefined;
  onClear: () => void;
  renderSheet: (onClose: () => void) => ReactNode;
}

/** A filter that opens its sheet while off, and is removed by a tap while on. */
export function FilterChip({
  label,
  valueLabel,
  onClear,
  renderSheet,
}: FilterChipProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {valueLabel === undefined ? (
        <Chip label={label} onPress={() => setOpen(true)} />
      ) : (
        <Chip role="checkbox" label={valueLabel} icon="close" isSelected onPress={onClear} />
      )}
      {isOpen && renderSheet(() => setOpen(false))}
    </>
  );
}
