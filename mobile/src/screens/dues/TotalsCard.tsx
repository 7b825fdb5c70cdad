import type { DuesTotals } from '@ripieno/core/contracts/dues';
import { formatMoney } from '@ripieno/core/rules/money';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RingChart } from '../../components/charts/RingChart';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { listStateSlices } from './labels';

interface TotalsCardProps {
  totals: DuesTotals;
  currency: string;
  onRemind: () => Promise<void>;
}

export function TotalsCard({ totals, currency, onRemind }: TotalsCardProps): ReactNode {
  const formatAmount = (amountMinor: number): string => formatMoney(amountMinor, currency);
  // Rounded down, so that 100% means that nothing is outstanding.
  const settledPercent = Math.floor((100 * (totals.billed - totals.outstanding)) / totals.billed);
  return (
    <Card>
      <Row justify="space-between" wraps>
        <Column gap="none">
          <Text variant="caption" color="secondary">
            Outstanding
          </Text>
          <Text variant="title">{formatAmount(totals.outstanding)}</Text>
        </Column>
        <Column gap="none">
          <Text variant="caption" color="secondary">
            Billed
          </Text>
          <Text variant="title" color="secondary">
            {formatAmount(totals.billed)}
          </Text>
        </Column>
      </Row>
      <Divider bold />
      <RingChart
        slices={listStateSlices(totals).filter(({ value }) => value > 0)}
        formatValue={formatAmount}
        center={{ value: `${settledPercent}%`, label: 'settled' }}
      />
      {totals.overdue > 0 && (
        <Button
          variant="secondary"
          icon="notifications-outline"
          label="Remind those overdue"
          onPress={onRemind}
        />
      )}
      {totals.overdue === 0 && totals.outstanding > 0 && (
        <Text variant="detail" color="secondary">
          You can send reminders once a due date has passed.
        </Text>
      )}
    </Card>
  );
}
