import { formatDate } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Column } from './Stack';
import { Text } from './Text';

interface DateTileProps {
  /** An ISO date or time. */
  date: string;
  caption?: 'weekday' | 'month';
  tone?: Tone;
}

export function DateTile({ date, caption = 'weekday', tone = 'accent' }: DateTileProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <Column gap="none" align="center" justify="center" style={[styles.tile, { backgroundColor }]}>
      <Text variant="badge" color={tone} style={styles.caption}>
        {formatDate(date, caption === 'weekday' ? 'EEE' : 'MMM')}
      </Text>
      <Text variant="subtitle" color={tone}>
        {formatDate(date, 'd')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 48, minHeight: 52, padding: spacing.xs, borderRadius: radii.control },
  caption: { fontSize: 11, letterSpacing: 0.5, textTransform: 'uppercase' },
});
