import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, radii, spacing, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface BannerProps {
  icon: IconName;
  message: string;
  /** `onSolid` is the dark bar of toasts and the offline indicator. */
  tone?: Tone | 'onSolid';
  action?: ButtonAction;
  onDismiss?: () => void;
}

export function Banner({
  icon,
  message,
  tone = 'accent',
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const { colors, tones } = useTheme();
  const backgroundColor = tone === 'onSolid' ? colors.snackbar : tones[tone].tint;
  // The edge separates the accent tint from the backdrop, which has nearly the same colour.
  const borderColor = tone === 'onSolid' ? colors.snackbar : colors.cardEdge;
  return (
    <Row role="status" aria-live="polite" style={[styles.banner, { backgroundColor, borderColor }]}>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="detail" color={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={tone}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <Touchable aria-label="Dismiss" onPress={onDismiss} style={[styles.action, styles.dismiss]}>
          <Icon name="close" size={20} color={tone} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radii.control, borderWidth: 1 },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The touch target takes up the gap and the padding beside it.
  dismiss: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
