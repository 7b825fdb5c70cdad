import type { ItemCorrection } from '@ripieno/core/contracts/billing';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { and, eq, lt, or } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { charges, duesItems } from '../../db/schema/dues';
import { describeChange } from './changeCharges';
import { assertDueDate } from './dueDates';
import { recordAction } from './history';
import { affectedChargeColumns, getItem, notifyChargeOwners, runDuesWrite } from './writes';

/** Paid and waived charges keep their terms, and so does an amount that was set for one person. */
export function correctItem(
  context: Context,
  caller: Member,
  itemId: string,
  correction: ItemCorrection,
): Promise<void> {
  const isUnpaid = and(eq(charges.itemId, itemId), eq(charges.status, 'open'));
  return runDuesWrite(context, caller, async (transaction) => {
    const { db } = transaction;
    const before = await getItem(transaction, caller.groupId, itemId);
    const {
      item: name = before.name,
      amountMinor = before.amountMinor,
      dueDate = before.dueDate,
    } = correction;
    await db.update(duesItems).set({ name, amountMinor, dueDate }).where(eq(duesItems.id, itemId));

    if (name !== before.name) {
      const rows = await db
        .select(affectedChargeColumns)
        .from(charges)
        .where(eq(charges.itemId, itemId));
      await recordAction(transaction, caller, rows, { kind: 'rename', name });
    }
    if (amountMinor !== before.amountMinor) {
      const rows = await db
        .update(charges)
        .set({ amountMinor })
        .where(and(isUnpaid, eq(charges.amountMinor, before.amountMinor)))
        .returning(affectedChargeColumns);
      await recordAction(transaction, caller, rows, { kind: 'changeAmount', amountMinor });
      await notifyChargeOwners(
        transaction,
        caller,
        rows,
        describeChange({ kind: 'changeAmount', amountMinor }, { ...before, name }),
      );
    }
    if (dueDate !== before.dueDate) {
      assertDueDate(transaction, dueDate, caller.timeZone);
      // A late joiner's own due date can be extended, but never brought forward.
      const takesNewDate = or(eq(charges.dueDate, before.dueDate), lt(charges.dueDate, dueDate));
      const rows = await db
        .update(charges)
        .set({ dueDate })
        .where(and(isUnpaid, takesNewDate))
        .returning(affectedChargeColumns);
      await recordAction(transaction, caller, rows, { kind: 'changeDueDate', dueDate });
      await notifyChargeOwners(transaction, caller, rows, {
        title: `New due date: ${name}`,
        body: `It is now due by ${formatDate(dueDate)}.`,
      });
    }
  });
}
