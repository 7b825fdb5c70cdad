import type { Charge } from '@ripieno/core/contracts/dues';
import type { Group } from '@ripieno/core/contracts/groups';
import { groupBy } from '@ripieno/core/rules/collections';
import { getChargeState, sortByUrgency } from '@ripieno/core/rules/dues';
import { formatCount, matchesNameOrPart } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ExpandableListCard } from '../../components/ExpandableListCard';
import { SearchField } from '../../components/fields/SearchField';
import { ListRow } from '../../components/ListRow';
import { Column } from '../../components/Stack';
import { Placeholder } from '../../components/states/Placeholder';
import { ResourceView } from '../../components/states/ResourceView';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useCharges } from '../../services/dues';
import { type Debt, DebtSheet } from './DebtSheet';
import { describeOwner, formatChargeTotal, STATE_TONES } from './labels';
import { ManageChargeSheet } from './ManageChargeSheet';

/** Sorted by each debtor's earliest due date. */
function groupByDebtor(unpaidCharges: Charge[]): Debt[] {
  const debtsByUserId = groupBy(sortByUrgency(unpaidCharges), ({ userId }) => userId);
  return [...debtsByUserId.values()];
}

function DebtorRow({
  debt,
  now,
  onPress,
}: {
  debt: Debt;
  now: Date;
  onPress: () => void;
}): ReactNode {
  const [oldestCharge] = debt;
  const summary = debt.length === 1 ? oldestCharge.item : formatCount(debt.length, 'charge');
  const overdueCount = debt.filter((charge) => getChargeState(charge, now) === 'overdue').length;
  return (
    <ListRow
      leading={<Avatar name={oldestCharge.displayName} />}
      title={oldestCharge.displayName}
      subtitle={`${describeOwner(oldestCharge)}\n${summary}`.trim()}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text variant="strong">{formatChargeTotal(debt)}</Text>
          {overdueCount > 0 && (
            <Badge tone={STATE_TONES.overdue} label={`${overdueCount} overdue`} />
          )}
        </Column>
      }
      onPress={onPress}
    />
  );
}

/** The users with unpaid charges, across all items. */
export function DebtorsView({ group }: { group: Group }): ReactNode {
  const now = useNow();
  const resource = useCharges(group.id, { status: 'open' });
  const [query, setQuery] = useState('');
  const [openUserId, setOpenUserId] = useState<string | null>(null);
  const [openChargeId, setOpenChargeId] = useState<string | null>(null);

  const debts = groupByDebtor(resource.data ?? []);
  const matches = debts.filter(([charge]) => matchesNameOrPart(charge, query));
  const openDebt = debts.find(([{ userId }]) => userId === openUserId);
  const openCharge = resource.data?.find(({ id }) => id === openChargeId);

  function showCharge({ id }: Charge): void {
    setOpenUserId(null);
    setOpenChargeId(id);
  }

  function showDebt(debt: Debt): void {
    if (debt.length === 1) showCharge(debt[0]);
    else setOpenUserId(debt[0].userId);
  }

  return (
    <>
      <SearchField label="Name or part" value={query} onChange={setQuery} />
      <ResourceView resource={resource}>
        {() =>
          matches.length === 0 ? (
            <Placeholder
              icon="checkmark-done-outline"
              title="Nothing is owed"
              message={
                query
                  ? 'Nobody who matches has an unpaid charge.'
                  : 'Every charge is paid or waived.'
              }
            />
          ) : (
            <ExpandableListCard initialRowCount={50}>
              {matches.map((debt) => (
                <DebtorRow
                  key={debt[0].userId}
                  debt={debt}
                  now={now}
                  onPress={() => showDebt(debt)}
                />
              ))}
            </ExpandableListCard>
          )
        }
      </ResourceView>
      {openDebt && (
        <DebtSheet
          group={group}
          debt={openDebt}
          onOpenCharge={showCharge}
          onClose={() => setOpenUserId(null)}
        />
      )}
      {openCharge && (
        <ManageChargeSheet
          group={group}
          charge={openCharge}
          onClose={() => setOpenChargeId(null)}
        />
      )}
    </>
  );
}
