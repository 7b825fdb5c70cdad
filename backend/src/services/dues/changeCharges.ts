import type { ChargeChange } from '@ripieno/core/contracts/billing';
import type { ChargeStatus } from '@ripieno/core/contracts/dues';
import { formatMoney } from '@ripieno/core/rules/money';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { and, eq } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { equalsAny } from '../../db/queries';
import { charges, duesItems } from '../../db/schema/dues';
import { ConflictError, FieldError } from '../../errors';
import { getGroupDate } from '../shared/groupTime';
import { recordAction } from './history';
import {
  affectedChargeColumns,
  getItem,
  type ItemRow,
  notifyChargeOwners,
  runDuesWrite,
} from './writes';

type ChargeUpdate = Partial<typeof charges.$inferInsert>;

/** The status that each change needs, and what it sets besides its own values. */
const TRANSITIONS: Record<ChargeChange['kind'], { from: ChargeStatus; update?: ChargeUpdate }> = {
  pay: { from: 'open', update: { status: 'paid' } },
  undoPayment: { from: 'paid', update: { status: 'open', paidAt: null, method: null } },
  waive: { from: 'open', update: { status: 'waived' } },
  undoWaiver: { from: 'waived', update: { status: 'open' } },
  changeAmount: { from: 'open' },
  withdraw: { from: 'open' },
};

export function describeChange(
  change: ChargeChange,
  { name, currency }: ItemRow,
): { title: string; body: string } {
  switch (change.kind) {
    case 'pay':
      return {
        title: `Payment confirmed: ${name}`,
        body: `Paid on ${formatDate(change.paidAt)}. Thank you.`,
      };
    case 'waive':
      return { title: `Waived: ${name}`, body: 'You don’t need to pay this.' };
    case 'undoPayment':
      return {
        title: `Unpaid again: ${name}`,
        body: 'The confirmation of your payment was undone.',
      };
    case 'undoWaiver':
      return { title: `Unpaid again: ${name}`, body: 'This charge is no longer waived.' };
    case 'changeAmount':
      return {
        title: `New amount: ${name}`,
        body: `The amount is now ${formatMoney(change.amountMinor, currency)}.`,
      };
    case 'withdraw':
      return { title: `Withdrawn: ${name}`, body: 'You don’t need to pay this.' };
  }
}

/** An item is deleted with its last charge. */
async function deleteCharges({ db }: Context, itemId: string, chargeIds: string[]): Promise<void> {
  await db.delete(charges).where(equalsAny(charges.id, chargeIds));
  const remainingCount = await db.$count(charges, eq(charges.itemId, itemId));
  if (remainingCount === 0) await db.delete(duesItems).where(eq(duesItems.id, itemId));
}

export function changeCharges(
  context: Context,
  caller: Member,
  itemId: string,
  { chargeIds, change }: { chargeIds: string[]; change: ChargeChange },
): Promise<void> {
  const { kind, ...values } = change;
  const { from, update } = TRANSITIONS[kind];
  const isSelected = equalsAny(charges.id, chargeIds);
  return runDuesWrite(context, caller, async (transaction) => {
    if (
      change.kind === 'pay' &&
      change.paidAt > getGroupDate(context.clock.now(), caller.timeZone)
    ) {
      throw new FieldError('paidAt', 'A payment can’t be in the future.');
    }
    const item = await getItem(transaction, caller.groupId, itemId);
    const rows = await transaction.db
      .select(affectedChargeColumns)
      .from(charges)
      .where(and(isSelected, eq(charges.itemId, itemId), eq(charges.status, from)));
    if (rows.length < chargeIds.length) {
      throw new ConflictError(
        `A charge that you chose is no longer ${from}, so nothing was changed.`,
      );
    }

    if (kind === 'withdraw') {
      await deleteCharges(transaction, itemId, chargeIds);
    } else {
      await transaction.db
        .update(charges)
        .set({ ...update, ...values })
        .where(isSelected);
      await recordAction(transaction, caller, rows, { kind, ...values });
    }
    await notifyChargeOwners(transaction, caller, rows, describeChange(change, item));
  });
}
