import type { Page } from '@ripieno/core/contracts/common';
import type { Charge, ChargeQuery, DuesAccount } from '@ripieno/core/contracts/dues';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { users } from '../../db/schema/accounts';
import { charges, duesItems, duesSettings } from '../../db/schema/dues';
import { groups } from '../../db/schema/groups';
import { memberships } from '../../db/schema/memberships';
import { isMembershipIn, personColumns } from '../members/people';
import { buildSinglePage } from '../shared/pagination';
import { getOverdueAt } from './dueDates';

/** `condition` may refer to `charges` and `duesItems`. */
export async function selectCharges(
  { db }: Context,
  condition: SQL | undefined,
): Promise<Charge[]> {
  const { id, itemId, amountMinor, dueDate, status, paidAt, method } = charges;
  const { groupId, name: item, currency } = duesItems;
  const chargeColumns = { id, itemId, amountMinor, dueDate, status, paidAt, method };
  const rows = await db
    .select({
      ...chargeColumns,
      ...personColumns,
      groupId,
      item,
      currency,
      timeZone: groups.timeZone,
    })
    .from(charges)
    .innerJoin(duesItems, eq(duesItems.id, itemId))
    .innerJoin(groups, eq(groups.id, groupId))
    .innerJoin(users, eq(users.id, charges.userId))
    .leftJoin(memberships, isMembershipIn(groupId))
    .where(condition)
    .orderBy(users.displayName, users.id, desc(dueDate), id);

  // Time zone arithmetic is slow, and most charges share their due date.
  const overdueTimes = new Map<string, string>();
  return rows.map(({ timeZone, ...charge }) => {
    const key = `${charge.dueDate} ${timeZone}`;
    const overdueAt = overdueTimes.get(key) ?? getOverdueAt(charge.dueDate, timeZone);
    overdueTimes.set(key, overdueAt);
    return { ...charge, overdueAt };
  });
}

export async function listCharges(
  context: Context,
  caller: Member,
  { itemId, status }: ChargeQuery,
): Promise<Page<Charge>> {
  const condition = and(
    eq(duesItems.groupId, caller.groupId),
    caller.role === 'manager' ? undefined : eq(charges.userId, caller.userId),
    itemId ? eq(charges.itemId, itemId) : undefined,
    status ? eq(charges.status, status) : undefined,
  );
  return buildSinglePage(await selectCharges(context, condition));
}

/** A former member keeps their charges, and sees the payment instructions only while they owe. */
export async function listMyDues(context: Context, userId: string): Promise<Page<DuesAccount>> {
  const myCharges = await selectCharges(context, eq(charges.userId, userId));
  const rows = await context.db
    .select({
      groupId: groups.id,
      groupName: groups.name,
      isMember: personColumns.isActive,
      paymentInstructions: duesSettings.paymentInstructions,
    })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .leftJoin(duesSettings, eq(duesSettings.groupId, groups.id))
    .where(eq(memberships.userId, userId))
    .orderBy(groups.name);
  const accounts = rows.map((row) => {
    const groupCharges = myCharges.filter((charge) => charge.groupId === row.groupId);
    const canReadInstructions =
      row.isMember || groupCharges.some((charge) => charge.status === 'open');
    const paymentInstructions = canReadInstructions ? (row.paymentInstructions ?? '') : '';
    return { ...row, paymentInstructions, charges: groupCharges };
  });
  return buildSinglePage(
    accounts.filter((account) => account.isMember || account.charges.length > 0),
  );
}
