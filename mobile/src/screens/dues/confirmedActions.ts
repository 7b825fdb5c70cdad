import type { Charge } from '@ripieno/core/contracts/dues';
import { formatCount } from '@ripieno/core/rules/text';
import { confirmAction } from '../../components/overlays/confirm';
import { showToast } from '../../components/overlays/toast';
import { changeCharges, sendDuesReminders } from '../../services/dues';
import { formatChargeTotal } from './labels';

/** Asks, then withdraws `charges`. Resolves to false when the manager declines. */
export async function confirmWithdrawal(charges: Charge[]): Promise<boolean> {
  const description = formatCount(charges.length, 'unpaid charge');
  const isConfirmed = await confirmAction({
    title: `Withdraw ${description}?`,
    message: `${formatChargeTotal(charges)} is deleted as if it had never been billed, and whoever owed it is told.`,
    confirmLabel: 'Withdraw',
  });
  if (!isConfirmed) return false;
  await changeCharges(charges, { kind: 'withdraw' });
  showToast(`${description} withdrawn`);
  return true;
}

/** Asks, then reminds those who are overdue for one item or, without `itemId`, for any. */
export async function confirmReminders(groupId: string, itemId?: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Remind those who are overdue?',
    message: 'Each gets a private notification that leads to their dues and how to pay.',
    confirmLabel: 'Send reminders',
    isDestructive: false,
  });
  if (!isConfirmed) return;
  const remindedCount = await sendDuesReminders(groupId, itemId);
  showToast(
    remindedCount > 0
      ? `${formatCount(remindedCount, 'member')} reminded`
      : 'There’s nobody else to remind today',
  );
}
