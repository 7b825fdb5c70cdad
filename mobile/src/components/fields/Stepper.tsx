import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '../ListRow';
import { RoundButton } from '../RoundButton';
import { Row } from '../Stack';
import { Text } from '../Text';

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
}

/** A number that changes in steps. Its buttons are named "Decrease <label>" and "Increase <label>". */
export function Stepper({
  label,
  hint,
  value,
  onChange,
  min = 0,
  max,
  step = 1,
  formatValue = String,
}: StepperProps): ReactNode {
  const controls = (
    <Row gap="xs" role="group" aria-label={label}>
      <RoundButton
        icon="remove"
        label={`Decrease ${label}`}
        surface="card"
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="heading" isCentered aria-live="polite" style={styles.value}>
        {formatValue(value)}
      </Text>
      <RoundButton
        icon="add"
        label={`Increase ${label}`}
        surface="card"
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
  return <ListRow title={label} subtitle={hint} accessory={controls} />;
}

const styles = StyleSheet.create({ value: { minWidth: 32, fontVariant: ['tabular-nums'] } });
