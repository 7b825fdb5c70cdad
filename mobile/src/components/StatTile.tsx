import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useIsNarrowWindow } from '../hooks/useLayout';
import { spacing, type Tone } from '../theme/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const MAX_SHORT_VALUE_LENGTH = 7;

interface StatTileProps {
  icon: IconName;
  tone: Tone;
  value: string;
  label: string;
  onPress?: () => unknown;
}

/** Tiles share a `<Row wraps align="stretch">` equally, and wrap for a long value or enlarged text. */
export function StatTile({ icon, tone, value, label, onPress }: StatTileProps): ReactNode {
  const isNarrow = useIsNarrowWindow();
  const fitsThird = useWindowDimensions().fontScale <= 1 && value.length <= MAX_SHORT_VALUE_LENGTH;
  return (
    <Card onPress={onPress} style={[styles.tile, fitsThird && styles.third]}>
      <Icon name={icon} color={tone} />
      <Text variant={isNarrow ? 'heading' : 'subtitle'}>{value}</Text>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '30%', gap: spacing.xs, paddingHorizontal: spacing.md },
  third: { flexBasis: '30%', paddingRight: spacing.xs },
});
