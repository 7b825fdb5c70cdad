import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, type Tone } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Row } from '../Stack';
import { Text } from '../Text';
import { getChartColor } from './chartTheme';

export interface LegendEntry {
  label: string;
  tone: Tone;
}

export function LegendItem({ label, tone }: LegendEntry): ReactNode {
  const backgroundColor = getChartColor(useTheme(), tone);
  return (
    <Row style={styles.item}>
      <View style={[styles.swatch, { backgroundColor }]} />
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Row>
  );
}

export function ChartLegend({ entries }: { entries: LegendEntry[] }): ReactNode {
  return (
    <Row gap="md" justify="center" wraps style={styles.legend}>
      {entries.map(({ label, tone }) => (
        <LegendItem key={label} label={label} tone={tone} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: spacing.xs },
  item: { gap: 6 },
  swatch: { width: 9, height: 9, borderRadius: radii.pill },
});
