import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TARGET_SIZE, spacing, type Tone } from '../../../theme/tokens';

export interface Bar {
  label: string;
  value: number;
  tone: Tone;
  onPress?: () => void;
}

interface BarChartCardProps {
  bars: Bar[];
  /** A bar's value in words, for screen readers. */
  describeValue: (value: number) => string;
}

/** Horizontal bars, scaled to the longest, each with its label and figure. */
export function BarChartCard({ bars, describeValue }: BarChartCardProps): ReactNode {
  const maxValue = Math.max(...bars.map(({ value }) => value));
  return (
    <Card style={styles.card}>
      {bars.map(({ label, value, tone, onPress }, index) => {
        const description = `${label}, ${describeValue(value)}`;
        const content = (
          <>
            <Text variant="detail" style={styles.label}>
              {label}
            </Text>
            <Column fills aria-hidden>
              <ProgressBar label={label} total={maxValue} segments={[{ value, tone }]} />
            </Column>
            <Text variant="detail" color="secondary" style={styles.value}>
              {value}
            </Text>
          </>
        );
        return onPress ? (
          <Touchable
            key={index}
            aria-label={description}
            onPress={onPress}
            style={[styles.row, styles.target]}
          >
            {content}
          </Touchable>
        ) : (
          <View key={index} role="img" aria-label={description} accessible style={styles.row}>
            {content}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 6 },
  target: { minHeight: MIN_TARGET_SIZE },
  label: { width: '34%', maxWidth: 160 },
  value: { minWidth: spacing.xl, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
