import type { DuesReport } from '@ripieno/core/contracts/dues';
import { computeDuesTotals } from '@ripieno/core/rules/dues';
import { sumBy } from '@ripieno/core/rules/numbers';
import { count, desc, eq, sum } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { charges, duesItems } from '../../db/schema/dues';
import { getOverdueAt } from './dueDates';
import { getPaymentInstructions } from './paymentInstructions';

function sumChargeCounts(subtotals: { chargeCount: number }[]): number {
  return sumBy(subtotals, ({ chargeCount }) => chargeCount);
}

export async function getDuesReport(
  context: Context,
  { groupId, timeZone }: Member,
): Promise<DuesReport> {
  const { db, clock } = context;
  const items = await db
    .select()
    .from(duesItems)
    .where(eq(duesItems.groupId, groupId))
    .orderBy(desc(duesItems.dueDate), duesItems.name, duesItems.id);
  // Charges that agree on item, status and due date are summed here and then treated as one.
  const { itemId, status, dueDate } = charges;
  const subtotals = await db
    .select({
      itemId,
      status,
      dueDate,
      amountMinor: sum(charges.amountMinor).mapWith(Number),
      chargeCount: count(),
    })
    .from(charges)
    .innerJoin(duesItems, eq(duesItems.id, itemId))
    .where(eq(duesItems.groupId, groupId))
    .groupBy(itemId, status, dueDate)
    .orderBy(dueDate);

  return {
    paymentInstructions: await getPaymentInstructions(context, groupId),
    items: items.map((item) => {
      const rows = subtotals
        .filter((row) => row.itemId === item.id)
        .map((row) => ({ ...row, overdueAt: getOverdueAt(row.dueDate, timeZone) }));
      const unpaidSubtotals = rows.filter((row) => row.status === 'open');
      return {
        ...item,
        totals: computeDuesTotals(rows, clock.now()),
        chargeCount: sumChargeCounts(rows),
        unpaidCount: sumChargeCounts(unpaidSubtotals),
        unpaidSubtotals,
      };
    }),
  };
}
