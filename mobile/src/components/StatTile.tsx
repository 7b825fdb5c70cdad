import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../theme/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatTileProps {
  icon: IconName;
  tone: Tone;
  value: string;
  label: string;
  onPress?: () => unknown;
}

/** Tiles share a `<Row wraps align="stretch">`, and wrap when their text needs the room. */
export function StatTile({ icon, tone, value, label, onPress }: StatTileProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Icon name={icon} color={tone} />
      <Text variant="subtitle">{value}</Text>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '30%', gap: spacing.xs, paddingHorizontal: spacing.md },
});
