import { sumBy } from '@ripieno/core/rules/numbers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, type Tone } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { getChartColor } from './charts/chartTheme';

interface ProgressBarProps {
  label: string;
  total: number;
  segments: { value: number; tone: Tone }[];
}

export function ProgressBar({ label, total, segments }: ProgressBarProps): ReactNode {
  const theme = useTheme();
  const filledSegments = segments.filter(({ value }) => value > 0);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(sumBy(filledSegments, ({ value }) => (100 * value) / total))}
      style={[styles.track, { backgroundColor: theme.colors.divider }]}
    >
      {filledSegments.map(({ value, tone }) => (
        <View
          key={tone}
          style={{
            width: `${(100 * value) / total}%`,
            // Otherwise the gaps push the last segment out of a full bar.
            flexShrink: 1,
            backgroundColor: getChartColor(theme, tone),
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 2, height: 8, borderRadius: radii.pill, overflow: 'hidden' },
});
