import type { ReactNode } from 'react';
import { useTheme } from '../../theme/useTheme';
import { Column } from '../Stack';
import { ChartCanvas } from './ChartCanvas';
import { BarChart, LineChart } from './chartKit';
import { ChartLegend, type LegendEntry } from './ChartLegend';
import { getChartColor, getChartTheme } from './chartTheme';

const CHART_HEIGHT = 190;
const DASH_PATTERN = [4, 5];

interface Series extends LegendEntry {
  /** One for each category; null leaves a gap. */
  values: (number | null)[];
}

interface SeriesChartProps {
  /** Columns stack their series. Of lines, the first is solid and the others are dashed. */
  kind: 'columns' | 'lines';
  /** What a screen reader says in place of the chart. */
  label: string;
  categories: string[];
  series: Series[];
  formatValue: (value: number) => string;
  /** The top of the value axis; by default it fits the values. */
  maxValue?: number;
}

/** Values over a row of categories. A tap shows the exact value. */
export function SeriesChart({
  kind,
  label,
  categories,
  series,
  formatValue,
  maxValue,
}: SeriesChartProps): ReactNode {
  const theme = useTheme();
  const chartSeries = series.map((entry, seriesIndex) => ({
    yKey: `y${seriesIndex}`,
    label: entry.label,
    color: getChartColor(theme, entry.tone),
    strokeDasharray: seriesIndex > 0 ? DASH_PATTERN : undefined,
  }));
  const chartProps = {
    // The x value is an index, because the library merges categories that have the same text.
    data: categories.map((_category, index): Record<string, unknown> => {
      const values = series.map(
        (entry, seriesIndex) => [`y${seriesIndex}`, entry.values[index]] as const,
      );
      return { x: String(index), ...Object.fromEntries(values) };
    }),
    xKey: 'x',
    series: chartSeries,
    height: CHART_HEIGHT,
    theme: getChartTheme(theme),
    yDomain: { min: 0, max: maxValue, nice: true },
    formatXLabel: (index: unknown) => categories[Number(index)] ?? '',
    formatYLabel: formatValue,
    showHorizontalGridLines: true,
    legend: false,
    interaction: 'tap' as const,
    tooltip: true,
    accessibilityLabel: label,
  };
  return (
    <Column gap="xs">
      <ChartCanvas height={CHART_HEIGHT}>
        {(width) =>
          kind === 'columns' ? (
            <BarChart {...chartProps} width={width} mode="stacked" barRadius={3} />
          ) : (
            <LineChart {...chartProps} width={width} curve="monotone" connectNulls showDots />
          )
        }
      </ChartCanvas>
      {series.length > 1 && <ChartLegend entries={series} />}
    </Column>
  );
}
