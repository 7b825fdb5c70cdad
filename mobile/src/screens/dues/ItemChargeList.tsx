import { type Charge, CHARGE_STATUSES, type ChargeStatus } from '@ripieno/core/contracts/dues';
import { toggleValues } from '@ripieno/core/rules/collections';
import { matchesNameOrPart } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ExpandableListCard } from '../../components/ExpandableListCard';
import { SearchField } from '../../components/fields/SearchField';
import { Icon } from '../../components/Icon';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../hooks/useNow';
import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';
import { ChargeRow } from './ChargeRow';
import { describeOwner, describePayment } from './labels';

const STATUS_LABELS: Record<ChargeStatus, { tab: string; heading: string; empty: string }> = {
  open: { tab: 'Unpaid', heading: 'Who still owes', empty: 'Nobody owes anything for this.' },
  paid: { tab: 'Paid', heading: 'Who has paid', empty: 'No payment has been confirmed yet.' },
  waived: { tab: 'Waived', heading: 'Who needn’t pay', empty: 'No charge has been waived.' },
};

interface ItemChargeListProps {
  charges: Charge[];
  selectedIds: string[];
  onSelect: (chargeIds: string[]) => void;
  onOpenCharge: (chargeId: string) => void;
}

/**
 * An item's charges by status. Unpaid ones can be selected, and the selection persists across
 * searches.
 */
export function ItemChargeList({
  charges,
  selectedIds,
  onSelect,
  onOpenCharge,
}: ItemChargeListProps): ReactNode {
  const now = useNow();
  const [status, setStatus] = useState<ChargeStatus>('open');
  const [query, setQuery] = useState('');
  const tabs = CHARGE_STATUSES.map((value) => ({
    value,
    label: `${STATUS_LABELS[value].tab} ${charges.filter((charge) => charge.status === value).length}`,
  }));
  const matches = charges.filter(
    (charge) => charge.status === status && matchesNameOrPart(charge, query),
  );
  const matchIds = matches.map(({ id }) => id);
  const isSelectable = status === 'open' && matches.length > 0;
  const areSelected = (ids: string[]): boolean => ids.every((id) => selectedIds.includes(id));
  const toggleSelection = (ids: string[]): void => onSelect(toggleValues(selectedIds, ids));

  const selectAllAction = {
    label: areSelected(matchIds) ? 'Clear all' : 'Select all',
    onPress: () => toggleSelection(matchIds),
  };
  return (
    <>
      <SegmentedTabs options={tabs} value={status} onChange={setStatus} />
      <SearchField label="Name or part" value={query} onChange={setQuery} />
      <SectionHeading
        title={STATUS_LABELS[status].heading}
        action={isSelectable ? selectAllAction : undefined}
      />
      {matches.length === 0 ? (
        <Card>
          <Text color="secondary">{query ? 'Nobody matches.' : STATUS_LABELS[status].empty}</Text>
        </Card>
      ) : (
        <ExpandableListCard initialRowCount={50}>
          {matches.map((charge) => {
            const isSelected = selectedIds.includes(charge.id);
            return (
              <Row key={charge.id} gap="none">
                {isSelectable && (
                  <Touchable
                    role="checkbox"
                    aria-label={charge.displayName}
                    aria-checked={isSelected}
                    onPress={() => toggleSelection([charge.id])}
                    style={styles.checkbox}
                  >
                    <Icon
                      name={isSelected ? 'checkbox' : 'square-outline'}
                      size={22}
                      color={isSelected ? 'accent' : 'secondary'}
                    />
                  </Touchable>
                )}
                <Column fills>
                  <ChargeRow
                    charge={charge}
                    now={now}
                    title={charge.displayName}
                    subtitle={describePayment(charge) || describeOwner(charge)}
                    onPress={() => onOpenCharge(charge.id)}
                  />
                </Column>
              </Row>
            );
          })}
        </ExpandableListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    marginLeft: -spacing.sm,
  },
});
