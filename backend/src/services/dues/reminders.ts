import { getChargeState } from '@ripieno/core/rules/dues';
import { and, eq, isNull, lt, or } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { equalsAny } from '../../db/queries';
import { charges, duesItems } from '../../db/schema/dues';
import { getGroupDate, getGroupDayStart } from '../shared/groupTime';
import { recordAction } from './history';
import { selectCharges } from './readCharges';
import { getItem, notifyChargeOwners, runDuesWrite } from './writes';

/** A charge prompts at most one reminder a day, so a retry or a second manager sends no duplicate. */
export function sendDuesReminders(
  context: Context,
  caller: Member,
  itemId: string | undefined,
): Promise<{ remindedCount: number }> {
  const { groupId, timeZone } = caller;
  const now = context.clock.now();
  const dayStart = getGroupDayStart(getGroupDate(now, timeZone), timeZone);
  return runDuesWrite(context, caller, async (transaction) => {
    const item = itemId ? await getItem(transaction, groupId, itemId) : null;
    const candidates = await selectCharges(
      transaction,
      and(
        item ? eq(duesItems.id, item.id) : eq(duesItems.groupId, groupId),
        eq(charges.status, 'open'),
        or(isNull(charges.remindedAt), lt(charges.remindedAt, dayStart)),
      ),
    );
    const overdueCharges = candidates.filter(
      (charge) =>
        charge.isActive &&
        charge.userId !== caller.userId &&
        getChargeState(charge, now) === 'overdue',
    );

    await transaction.db
      .update(charges)
      .set({ remindedAt: now })
      .where(
        equalsAny(
          charges.id,
          overdueCharges.map((charge) => charge.id),
        ),
      );
    await recordAction(transaction, caller, overdueCharges, { kind: 'remind' });
    await notifyChargeOwners(transaction, caller, overdueCharges, {
      title: item ? `Overdue: ${item.name}` : 'Your dues are overdue',
      body: 'Your payment hasn’t been recorded yet. Open your dues to see how to pay.',
    });
    return { remindedCount: new Set(overdueCharges.map((charge) => charge.userId)).size };
  });
}
