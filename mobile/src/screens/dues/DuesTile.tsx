import { useNavigation } from '@react-navigation/native';
import type { Charge } from '@ripieno/core/contracts/dues';
import type { Group } from '@ripieno/core/contracts/groups';
import { getChargeState } from '@ripieno/core/rules/dues';
import { formatMoney } from '@ripieno/core/rules/money';
import type { ReactNode } from 'react';
import { StatTile } from '../../components/StatTile';
import { useNow } from '../../hooks/useNow';
import { useMyDues } from '../../services/dues';
import { formatChargeTotal } from './labels';

function describeTotal(unpaidCharges: Charge[], overdueCharges: Charge[]): string {
  if (overdueCharges.length === 0) return 'Dues to pay';
  if (overdueCharges.length === unpaidCharges.length) return 'Dues overdue';
  return `${formatChargeTotal(overdueCharges)} overdue`;
}

export function DuesTile({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const accounts = useMyDues().data;
  const account = accounts?.find(({ groupId }) => groupId === group.id);
  const unpaidCharges = account?.charges.filter(({ status }) => status === 'open') ?? [];
  const overdueCharges = unpaidCharges.filter(
    (charge) => getChargeState(charge, now) === 'overdue',
  );
  const total = formatChargeTotal(unpaidCharges) || formatMoney(0, group.currency);
  return (
    <StatTile
      icon="wallet"
      tone={overdueCharges.length > 0 ? 'negative' : 'accent'}
      value={accounts ? total : '—'}
      label={describeTotal(unpaidCharges, overdueCharges)}
      onPress={() => navigation.navigate('MyDues', { groupId: group.id })}
    />
  );
}
