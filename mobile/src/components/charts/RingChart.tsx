import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { ChartCanvas } from './ChartCanvas';
import { DonutChart } from './chartKit';
import { type LegendEntry, LegendItem } from './ChartLegend';
import { getChartColor, getChartTheme } from './chartTheme';

const RING_SIZE = 140;

interface RingChartProps {
  slices: (LegendEntry & { value: number })[];
  formatValue: (value: number) => string;
  /** The figure inside the ring, and the word below it. */
  center: { value: string; label: string };
}

/** Shares of a whole, with their values listed beside the ring. */
export function RingChart({ slices, formatValue, center }: RingChartProps): ReactNode {
  const theme = useTheme();
  const data = slices
    .filter(({ value }) => value > 0)
    .map(({ label, value, tone }) => ({ name: label, value, color: getChartColor(theme, tone) }));
  const centerLabel = (
    <Column gap="none" align="center">
      <Text variant="subtitle" allowFontScaling={false}>
        {center.value}
      </Text>
      <Text variant="caption" color="secondary" allowFontScaling={false}>
        {center.label}
      </Text>
    </Column>
  );
  return (
    <Row gap="md" justify="center" wraps>
      <View style={styles.ring}>
        <ChartCanvas height={RING_SIZE}>
          {(width) => (
            <DonutChart
              data={data}
              valueKey="value"
              width={width}
              height={RING_SIZE}
              theme={getChartTheme(theme)}
              innerRadiusRatio={0.74}
              legend={false}
              centerLabel={centerLabel}
              accessibilityLabel={`${center.value} ${center.label}`}
            />
          )}
        </ChartCanvas>
      </View>
      <Column gap="sm" style={styles.values}>
        {slices.map(({ label, tone, value }) => (
          <Column key={label} gap="none">
            <LegendItem label={label} tone={tone} />
            <Text variant="heading">{formatValue(value)}</Text>
          </Column>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ ring: { width: RING_SIZE }, values: { minWidth: 100 } });
