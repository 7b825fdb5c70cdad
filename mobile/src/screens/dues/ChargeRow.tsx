import type { Charge } from '@ripieno/core/contracts/dues';
import { CHARGE_STATE_LABELS, getChargeState } from '@ripieno/core/rules/dues';
import { formatMoney } from '@ripieno/core/rules/money';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { describeChargeDates, STATE_TONES } from './labels';

interface ChargeRowProps {
  charge: Charge;
  now: Date;
  /** By default the item and its dates. */
  title?: string;
  subtitle?: string;
  onPress?: () => void;
}

export function ChargeRow({
  charge,
  now,
  title = charge.item,
  subtitle = describeChargeDates(charge),
  onPress,
}: ChargeRowProps): ReactNode {
  const state = getChargeState(charge, now);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      onPress={onPress}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text variant="strong">{formatMoney(charge.amountMinor, charge.currency)}</Text>
          <Badge label={CHARGE_STATE_LABELS[state]} tone={STATE_TONES[state]} />
        </Column>
      }
    />
  );
}
