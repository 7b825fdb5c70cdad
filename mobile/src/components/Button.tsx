import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useAction } from '../hooks/useAction';
import { gradients, MIN_TARGET_SIZE, radii, spacing } from '../theme/tokens';
import { type ContentColor, defineStyles, useContentColor } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A labelled action. When `onPress` returns a promise, its button spins and shows a failure. */
export interface ButtonAction {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
}

const CONTENT_COLORS = {
  primary: 'onSolid',
  secondary: 'accent',
  danger: 'negative',
  link: 'accent',
} satisfies Record<string, ContentColor>;

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof CONTENT_COLORS;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const action = useAction(onPress);
  const color = CONTENT_COLORS[variant];
  const spinnerColor = useContentColor(color);
  const showsSpinner = isBusy || action.isRunning;
  return (
    <Touchable
      aria-label={label}
      aria-busy={showsSpinner}
      disabled={isDisabled}
      onPress={action.run}
      style={[styles.base, styles[variant], style]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={gradients.primary}
          start={[0, 0]}
          end={[1, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Row justify="center">
        {showsSpinner ? (
          <ActivityIndicator size={18} color={spinnerColor} aria-label="Working" />
        ) : (
          icon && <Icon name={icon} size={18} color={color} />
        )}
        <Text variant={variant === 'primary' ? 'heading' : 'strong'} color={color} isCentered>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  base: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  primary: { minHeight: 50, backgroundColor: tones.accent.solid },
  secondary: { borderWidth: 1, borderColor: colors.buttonEdge, backgroundColor: colors.card },
  danger: { backgroundColor: tones.negative.tint },
  link: { paddingHorizontal: spacing.xs },
}));
