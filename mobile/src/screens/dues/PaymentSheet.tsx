import { paymentSchema } from '@ripieno/core/contracts/billing';
import type { Charge } from '@ripieno/core/contracts/dues';
import type { Group } from '@ripieno/core/contracts/groups';
import { formatCount } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { FormSheet } from '../../components/overlays/FormSheet';
import { showToast } from '../../components/overlays/toast';
import { Text } from '../../components/Text';
import { useGroupToday } from '../../hooks/useGroupToday';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { changeCharges } from '../../services/dues';
import { formatChargeTotal } from './labels';

const METHODS = ['Bank transfer', 'Cash', 'Card', 'Cheque', 'Other'] as const;
const METHOD_OPTIONS = METHODS.map((method: string) => ({ value: method, label: method }));
const MAX_NAMED_PAYERS = 5;

function describePayers(charges: Charge[]): string {
  const namesByUserId = new Map(charges.map(({ userId, displayName }) => [userId, displayName]));
  return namesByUserId.size > MAX_NAMED_PAYERS
    ? formatCount(namesByUserId.size, 'member')
    : [...namesByUserId.values()].join(', ');
}

interface PaymentSheetProps {
  group: Group;
  charges: Charge[];
  onClose: () => void;
  onConfirmed: () => void;
}

export function PaymentSheet({
  group,
  charges,
  onClose,
  onConfirmed,
}: PaymentSheetProps): ReactNode {
  const today = useGroupToday(group);
  const form = useSchemaForm({
    schema: paymentSchema,
    defaultValues: { paidAt: today, method: METHODS[0] },
    async onSubmit(payment) {
      await changeCharges(charges, { kind: 'pay', ...payment });
      onConfirmed();
      showToast(`${formatCount(charges.length, 'payment')} confirmed`, {
        label: 'Undo',
        onPress: () => changeCharges(charges, { kind: 'undoPayment' }),
      });
    },
  });
  return (
    <FormSheet title="Confirm payment" form={form} submitLabel="Confirm" onClose={onClose}>
      <Text color="secondary">{`${formatChargeTotal(charges)} from ${describePayers(charges)}`}</Text>
      <DateTimeField mode="date" label="Paid on" maxDate={today} {...form.bindField('paidAt')} />
      <ChoiceField label="Method" options={METHOD_OPTIONS} {...form.bindField('method')} />
    </FormSheet>
  );
}
