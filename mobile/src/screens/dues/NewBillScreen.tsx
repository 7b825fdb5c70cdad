import { billSchema } from '@ripieno/core/contracts/billing';
import type { Group } from '@ripieno/core/contracts/groups';
import type { Membership } from '@ripieno/core/contracts/members';
import { formatCount } from '@ripieno/core/rules/text';
import { shiftDate } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { MemberPicker } from '../../components/fields/MemberPicker';
import { TextField } from '../../components/fields/TextField';
import { ResourceGate } from '../../components/frames/DetailFrame';
import { FormFrame } from '../../components/frames/FormFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { showToast } from '../../components/overlays/toast';
import { useClientId } from '../../hooks/useClientId';
import { useGroupToday } from '../../hooks/useGroupToday';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { goBack, replaceScreen } from '../../navigation/rootNavigationRef';
import { createBill, useDuesReport } from '../../services/dues';
import { useMembers } from '../../services/members';
import { GroupGate } from '../groups/GroupGate';
import { AmountField } from './AmountField';
import { BillTotal } from './BillTotal';

const TITLE = 'New bill';
export const DEFAULT_PAYMENT_DAYS = 14;

function BillForm({ group, members }: { group: Group; members: Membership[] }): ReactNode {
  const { id: groupId, currency } = group;
  const today = useGroupToday(group);
  const existingItems = useDuesReport(groupId).data?.items ?? [];
  const clientId = useClientId();
  const form = useSchemaForm({
    schema: billSchema,
    defaultValues: {
      item: '',
      amountMinor: 0,
      dueDate: shiftDate(today, DEFAULT_PAYMENT_DAYS),
      userIds: members.filter(({ isGuest }) => !isGuest).map(({ userId }) => userId),
      currency,
      clientId,
    },
    async onSubmit(bill) {
      const { itemId, chargeCount } = await createBill(groupId, { ...bill, userIds });
      showToast(`${formatCount(chargeCount, 'member')} billed`);
      if (itemId) replaceScreen('DuesItem', { groupId, itemId });
      else goBack();
    },
  });
  // Someone who leaves while the form is open disappears from the picker, so cannot be deselected.
  const userIds: string[] = members
    .map(({ userId }) => userId)
    .filter((userId) => form.values.userIds.includes(userId));
  const isRepeatedName = existingItems.some(({ name }) => name === form.values.item.trim());

  return (
    <FormFrame
      header={<TitleBar title={TITLE} subtitle={group.name} />}
      form={form}
      submitLabel="Send bill"
    >
      <Card>
        <TextField
          label="Item"
          hint={
            isRepeatedName
              ? 'You have billed this before. To add people to that bill, open it from Dues.'
              : 'For example, Spring term subscription'
          }
          {...form.bindField('item')}
        />
        <AmountField
          currency={currency}
          hint="For each member"
          {...form.bindField('amountMinor')}
        />
        <DateTimeField
          mode="date"
          label="Due date"
          minDate={today}
          {...form.bindField('dueDate')}
        />
        <MemberPicker
          label="Who pays"
          parts={group.parts}
          members={members}
          hint={
            members.some(({ isGuest }) => isGuest)
              ? 'Guests are left out unless you tick them.'
              : undefined
          }
          {...form.bindField('userIds')}
          value={userIds}
        />
      </Card>
      <BillTotal
        amountMinor={form.values.amountMinor}
        currency={currency}
        memberCount={userIds.length}
      />
    </FormFrame>
  );
}

function GroupBill({ group }: { group: Group }): ReactNode {
  return (
    <ResourceGate header={<TitleBar title={TITLE} />} resource={useMembers(group.id)}>
      {/* An amount in minor units means something else in another currency, so the form restarts. */}
      {(members) => <BillForm key={group.currency} group={group} members={members} />}
    </ResourceGate>
  );
}

export function NewBillScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title={TITLE} requiresManager>
      {(group) => <GroupBill group={group} />}
    </GroupGate>
  );
}
