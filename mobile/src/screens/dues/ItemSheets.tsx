import { extraBillSchema, itemTermsSchema } from '@ripieno/core/contracts/billing';
import type { Charge, DuesItem } from '@ripieno/core/contracts/dues';
import type { Group } from '@ripieno/core/contracts/groups';
import { formatCount } from '@ripieno/core/rules/text';
import { shiftDate } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { MemberPicker } from '../../components/fields/MemberPicker';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/overlays/FormSheet';
import { showToast } from '../../components/overlays/toast';
import { Text } from '../../components/Text';
import { useClientId } from '../../hooks/useClientId';
import { useGroupToday } from '../../hooks/useGroupToday';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { correctDuesItem, extendBill } from '../../services/dues';
import { useMembers } from '../../services/members';
import { AmountField } from './AmountField';
import { BillTotal } from './BillTotal';
import { DEFAULT_PAYMENT_DAYS } from './NewBillScreen';

interface ItemSheetProps {
  group: Group;
  item: DuesItem;
  onClose: () => void;
}

export function CorrectItemSheet({ group, item, onClose }: ItemSheetProps): ReactNode {
  const form = useSchemaForm({
    schema: itemTermsSchema,
    defaultValues: { item: item.name, amountMinor: item.amountMinor, dueDate: item.dueDate },
    async onSubmit(terms) {
      await correctDuesItem({ groupId: group.id, itemId: item.id }, terms);
      onClose();
      showToast('Bill corrected');
    },
  });
  return (
    <FormSheet title="Correct this bill" form={form} submitLabel="Save changes" onClose={onClose}>
      <Text variant="detail" color="secondary">
        A new amount or date applies to the unpaid charges. An amount or a later date that you set
        for one person stays.
      </Text>
      <TextField label="Item" {...form.bindField('item')} />
      <AmountField currency={item.currency} {...form.bindField('amountMinor')} />
      <DateTimeField mode="date" label="Due date" {...form.bindField('dueDate')} />
    </FormSheet>
  );
}

/** Bills members who have no charge for the item yet, such as a late joiner. */
export function ExtendBillSheet({
  group,
  item,
  charges,
  onClose,
}: ItemSheetProps & { charges: Charge[] }): ReactNode {
  const today = useGroupToday(group);
  const clientId = useClientId();
  const billedUserIds = new Set(charges.map(({ userId }) => userId));
  const unbilledMembers = useMembers(group.id).data?.filter(
    ({ userId }) => !billedUserIds.has(userId),
  );
  const form = useSchemaForm({
    schema: extraBillSchema,
    defaultValues: {
      userIds: [],
      amountMinor: item.amountMinor,
      dueDate: item.dueDate >= today ? item.dueDate : shiftDate(today, DEFAULT_PAYMENT_DAYS),
      clientId,
    },
    async onSubmit(bill) {
      const { chargeCount } = await extendBill({ groupId: group.id, itemId: item.id }, bill);
      onClose();
      showToast(`${formatCount(chargeCount, 'member')} billed`);
    },
  });
  return (
    <FormSheet title="Bill someone else" form={form} submitLabel="Send bill" onClose={onClose}>
      <MemberPicker
        label="Who pays"
        parts={group.parts}
        members={unbilledMembers ?? []}
        hint={
          unbilledMembers?.length === 0
            ? 'Every member has already been billed for this.'
            : undefined
        }
        {...form.bindField('userIds')}
      />
      <AmountField currency={item.currency} {...form.bindField('amountMinor')} />
      <DateTimeField mode="date" label="Due date" minDate={today} {...form.bindField('dueDate')} />
      <BillTotal
        amountMinor={form.values.amountMinor}
        currency={item.currency}
        memberCount={form.values.userIds.length}
      />
    </FormSheet>
  );
}
