import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import { getChargeState } from '@ripieno/core/rules/dues';
import { formatMoney } from '@ripieno/core/rules/money';
import type { ReactNode } from 'react';
import { StatTile } from '../../components/StatTile';
import { useNow } from '../../hooks/useNow';
import { useMyDues } from '../../services/dues';
import { formatChargeTotal } from './labels';

export function DuesTile({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const accounts = useMyDues().data;
  const account = accounts?.find(({ groupId }) => groupId === group.id);
  const unpaidCharges = account?.charges.filter(({ status }) => status === 'open') ?? [];
  const overdueCount = unpaidCharges.filter(
    (charge) => getChargeState(charge, now) === 'overdue',
  ).length;
  const total = formatChargeTotal(unpaidCharges) || formatMoney(0, group.currency);
  return (
    <StatTile
      icon="wallet"
      tone={overdueCount > 0 ? 'negative' : 'accent'}
      value={accounts ? total : '—'}
      label={overdueCount > 0 ? `${overdueCount} overdue` : 'Dues to pay'}
      onPress={() => navigation.navigate('MyDues', { groupId: group.id })}
    />
  );
}
