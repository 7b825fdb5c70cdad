import type { ReactNode } from 'react';
import { MIN_TARGET_SIZE, radii, spacing } from '../theme/tokens';
import { defineStyles } from '../theme/useTheme';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends ButtonAction {
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

/** A choice or filter. The pill is smaller than its touch target. */
export function Chip({
  label,
  icon,
  onPress,
  isSelected = false,
  role = 'button',
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onSolid' : 'secondary';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="xs" justify="center" style={[styles.pill, isSelected && styles.selected]}>
        <Text variant="label" color={color}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={14} color={color} />}
      </Row>
    </Touchable>
  );
}

/** Wraps chips. Their touch targets already separate the lines. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="none" wraps style={useStyles().row}>
      {children}
    </Row>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  row: { marginRight: -spacing.sm },
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    marginRight: spacing.sm,
    justifyContent: 'center',
  },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: tones.accent.solid, backgroundColor: tones.accent.solid },
}));
