import { amountChangeSchema, type ChargeChange } from '@ripieno/core/contracts/billing';
import type { Charge } from '@ripieno/core/contracts/dues';
import type { Group } from '@ripieno/core/contracts/groups';
import { formatMoney } from '@ripieno/core/rules/money';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/overlays/FormSheet';
import { Sheet } from '../../components/overlays/Sheet';
import { showToast } from '../../components/overlays/toast';
import { Row } from '../../components/Stack';
import { useNow } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { changeCharges, useDuesReport } from '../../services/dues';
import { AmountField } from './AmountField';
import { ChargeHistory } from './ChargeHistory';
import { ChargeRow } from './ChargeRow';
import { confirmWithdrawal } from './confirmedActions';
import { PaymentSheet } from './PaymentSheet';

interface ManageChargeSheetProps {
  group: Group;
  charge: Charge;
  onClose: () => void;
}

function AmountSheet({ charge, onClose }: Omit<ManageChargeSheetProps, 'group'>): ReactNode {
  const form = useSchemaForm({
    schema: amountChangeSchema,
    defaultValues: { amountMinor: charge.amountMinor },
    async onSubmit({ amountMinor }) {
      if (amountMinor !== charge.amountMinor) {
        await changeCharges([charge], { kind: 'changeAmount', amountMinor });
      }
      onClose();
    },
  });
  return (
    <FormSheet title="Change amount" form={form} submitLabel="Save amount" onClose={onClose}>
      <AmountField
        currency={charge.currency}
        hint={`For ${charge.displayName} only`}
        {...form.bindField('amountMinor')}
      />
    </FormSheet>
  );
}

/** One charge with its history and everything that a manager can do to it. */
export function ManageChargeSheet({ group, charge, onClose }: ManageChargeSheetProps): ReactNode {
  const now = useNow();
  const item = useDuesReport(group.id).data?.items.find(({ id }) => id === charge.itemId);
  const [step, setStep] = useState<'details' | 'payment' | 'amount'>('details');
  const showDetails = (): void => setStep('details');
  const applyChange = (change: ChargeChange): Promise<void> => changeCharges([charge], change);

  async function waiveCharge(): Promise<void> {
    await applyChange({ kind: 'waive' });
    onClose();
    showToast('Charge waived', {
      label: 'Undo',
      onPress: () => applyChange({ kind: 'undoWaiver' }),
    });
  }

  if (step === 'amount') return <AmountSheet charge={charge} onClose={showDetails} />;
  if (step === 'payment') {
    return (
      <PaymentSheet group={group} charges={[charge]} onClose={showDetails} onConfirmed={onClose} />
    );
  }
  return (
    <Sheet title={charge.displayName} onClose={onClose}>
      <ChargeRow charge={charge} now={now} />
      {charge.status === 'open' && (
        <>
          <Button label="Confirm payment" icon="checkmark" onPress={() => setStep('payment')} />
          <Row wraps>
            <Button
              variant="secondary"
              label="Change amount"
              onPress={() => setStep('amount')}
              style={styles.action}
            />
            <Button variant="secondary" label="Waive" onPress={waiveCharge} style={styles.action} />
          </Row>
          {item && item.amountMinor !== charge.amountMinor && (
            <Button
              variant="secondary"
              label={`Use the bill’s amount, ${formatMoney(item.amountMinor, item.currency)}`}
              onPress={() => applyChange({ kind: 'changeAmount', amountMinor: item.amountMinor })}
            />
          )}
        </>
      )}
      {charge.status === 'paid' && (
        <Button
          variant="secondary"
          icon="arrow-undo-outline"
          label="Undo payment"
          onPress={() => applyChange({ kind: 'undoPayment' })}
        />
      )}
      {charge.status === 'waived' && (
        <Button
          variant="secondary"
          icon="arrow-undo-outline"
          label="Undo waiver"
          onPress={() => applyChange({ kind: 'undoWaiver' })}
        />
      )}
      <ChargeHistory charge={charge} />
      {charge.status === 'open' && (
        <Button
          variant="danger"
          label="Withdraw this charge"
          onPress={() => confirmWithdrawal([charge])}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '45%' } });
