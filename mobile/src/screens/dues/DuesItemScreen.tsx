import type { Charge } from '@ripieno/core/contracts/dues';
import type { Group } from '@ripieno/core/contracts/groups';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { Placeholder } from '../../components/states/Placeholder';
import { ResourceView } from '../../components/states/ResourceView';
import { goBack } from '../../navigation/rootNavigationRef';
import { type ItemRef, useCharges, useDuesReport } from '../../services/dues';
import { GroupGate } from '../groups/GroupGate';
import { confirmReminders } from './confirmedActions';
import { ItemChargeList } from './ItemChargeList';
import { ItemMenu } from './ItemMenu';
import { describeConfirmation, describeItemTerms } from './labels';
import { ManageChargeSheet } from './ManageChargeSheet';
import { PaymentSheet } from './PaymentSheet';
import { TotalsCard } from './TotalsCard';

function GroupDuesItem({ group, itemId }: { group: Group; itemId: string }): ReactNode {
  const report = useDuesReport(group.id);
  const chargeResource = useCharges(group.id, { itemId });
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [openChargeId, setOpenChargeId] = useState<string | null>(null);
  /** The selection as it was when the payment sheet opened. */
  const [payingCharges, setPayingCharges] = useState<Charge[] | null>(null);

  const item = report.data?.items.find(({ id }) => id === itemId);
  const charges = chargeResource.data ?? [];
  const selectedCharges = charges.filter(
    ({ id, status }) => status === 'open' && selectedIds.includes(id),
  );
  const openCharge = charges.find(({ id }) => id === openChargeId);

  function finishPayment(): void {
    setPayingCharges(null);
    setSelectedIds([]);
  }

  const header = item ? (
    <TitleBar title={item.name} subtitle={describeItemTerms(item)}>
      {chargeResource.data && <ItemMenu group={group} item={item} charges={charges} />}
    </TitleBar>
  ) : (
    <TitleBar title="Bill" />
  );
  const footer = selectedCharges.length > 0 && (
    <Button
      label={describeConfirmation(selectedCharges)}
      onPress={() => setPayingCharges(selectedCharges)}
    />
  );

  return (
    <>
      <DetailFrame header={header} footer={footer} resource={report}>
        {() =>
          item ? (
            <>
              <TotalsCard
                totals={item.totals}
                currency={item.currency}
                onRemind={() => confirmReminders(group.id, itemId)}
              />
              <ResourceView resource={chargeResource}>
                {() => (
                  <ItemChargeList
                    charges={charges}
                    selectedIds={selectedIds}
                    onSelect={setSelectedIds}
                    onOpenCharge={setOpenChargeId}
                  />
                )}
              </ResourceView>
            </>
          ) : (
            <Placeholder
              icon="receipt-outline"
              title="This bill is gone"
              message="All of its charges were withdrawn."
              action={{ label: 'Go back', onPress: goBack }}
            />
          )
        }
      </DetailFrame>
      {openCharge && (
        <ManageChargeSheet
          group={group}
          charge={openCharge}
          onClose={() => setOpenChargeId(null)}
        />
      )}
      {payingCharges && (
        <PaymentSheet
          group={group}
          charges={payingCharges}
          onClose={() => setPayingCharges(null)}
          onConfirmed={finishPayment}
        />
      )}
    </>
  );
}

export function DuesItemScreen({ groupId, itemId }: ItemRef): ReactNode {
  return (
    <GroupGate groupId={groupId} title="Bill" requiresManager>
      {(group) => <GroupDuesItem group={group} itemId={itemId} />}
    </GroupGate>
  );
}
