import type { ReactNode } from 'react';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

const ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface OptionRowProps {
  role: keyof typeof ICONS;
  label: string;
  detail?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => unknown;
}

export function OptionRow({
  role,
  label,
  detail,
  leading,
  isSelected,
  onPress,
}: OptionRowProps): ReactNode {
  const icon = (
    <Icon
      name={ICONS[role][isSelected ? 'selected' : 'unselected']}
      size={22}
      color={isSelected ? 'accent' : 'secondary'}
    />
  );
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress}>
      <ListRow title={label} subtitle={detail} leading={leading} trailing={icon} />
    </Touchable>
  );
}
