import type { Page } from '@ripieno/core/contracts/common';
import type { DuesAction } from '@ripieno/core/contracts/dues';
import { groupBy } from '@ripieno/core/rules/collections';
import { and, arrayContains, desc, eq, or } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { users } from '../../db/schema/accounts';
import { charges, duesActions, duesItems } from '../../db/schema/dues';
import { groups } from '../../db/schema/groups';
import { memberships } from '../../db/schema/memberships';
import { NotFoundError } from '../../errors';
import { isActiveMemberOf } from '../members/access';
import { formatGroupTime } from '../shared/groupTime';
import { buildSinglePage } from '../shared/pagination';

type NewAction = Omit<
  typeof duesActions.$inferInsert,
  'actorId' | 'chargeIds' | 'createdAt' | 'itemId'
>;

/** Writes one row for each item among `affectedCharges`. */
export async function recordAction(
  { db, clock }: Context,
  caller: Member,
  affectedCharges: { id: string; itemId: string }[],
  action: NewAction,
): Promise<void> {
  const chargesByItemId = groupBy(affectedCharges, (charge) => charge.itemId);
  const rows = Array.from(chargesByItemId, ([itemId, itemCharges]) => ({
    ...action,
    itemId,
    chargeIds: itemCharges.map(({ id }) => id),
    actorId: caller.userId,
    createdAt: clock.now(),
  }));
  if (rows.length > 0) await db.insert(duesActions).values(rows);
}

/** Newest first. It is open to the charge's owner, even after leaving, and to the group's managers. */
export async function listChargeHistory(
  { db }: Context,
  userId: string,
  chargeId: string,
): Promise<Page<DuesAction>> {
  const [charge] = await db
    .select({ itemId: charges.itemId, timeZone: groups.timeZone })
    .from(charges)
    .innerJoin(duesItems, eq(duesItems.id, charges.itemId))
    .innerJoin(groups, eq(groups.id, duesItems.groupId))
    .leftJoin(memberships, and(isActiveMemberOf(groups.id), eq(memberships.userId, userId)))
    .where(
      and(
        eq(charges.id, chargeId),
        or(eq(charges.userId, userId), eq(memberships.role, 'manager')),
      ),
    );
  if (!charge) throw new NotFoundError('charge');

  const { id, kind, createdAt, name, amountMinor, dueDate, paidAt, method } = duesActions;
  const actionColumns = { id, kind, createdAt, name, amountMinor, dueDate, paidAt, method };
  const rows = await db
    .select({ ...actionColumns, actorName: users.displayName })
    .from(duesActions)
    .leftJoin(users, eq(users.id, duesActions.actorId))
    .where(
      and(eq(duesActions.itemId, charge.itemId), arrayContains(duesActions.chargeIds, [chargeId])),
    )
    .orderBy(desc(id));
  return buildSinglePage(
    rows.map((row) => ({ ...row, createdAt: formatGroupTime(row.createdAt, charge.timeZone) })),
  );
}
