import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TARGET_SIZE, radii } from '../theme/tokens';
import { defineStyles } from '../theme/useTheme';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps extends Required<ButtonAction> {
  /** What the button lies on; `none` draws no circle. */
  surface?: 'backdrop' | 'card' | 'hero' | 'none';
  hasDot?: boolean;
  isDisabled?: boolean;
}

/** An icon-only button; `label` is its accessible name. */
export function RoundButton({
  label,
  icon,
  onPress,
  surface = 'backdrop',
  hasDot,
  isDisabled,
}: RoundButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, surface !== 'none' && styles[surface]]}
    >
      <Icon name={icon} color={surface === 'hero' ? 'onSolid' : 'primary'} />
      {hasDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  backdrop: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.cardEdge },
  card: { backgroundColor: colors.control },
  hero: { backgroundColor: colors.heroControl },
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: tones.negative.solid,
  },
}));
