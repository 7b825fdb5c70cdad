import type { Page } from '@ripieno/core/contracts/common';
import type { Membership } from '@ripieno/core/contracts/members';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { definePreparedQuery } from '../../db/queries';
import { users } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/memberships';
import { NotFoundError } from '../../errors';
import { buildSinglePage } from '../shared/pagination';
import { isActiveMemberOf } from './access';

const getRosterQuery = definePreparedQuery((db) =>
  db
    .select({
      id: memberships.id,
      userId: memberships.userId,
      displayName: users.displayName,
      avatarRef: users.avatarRef,
      role: memberships.role,
      part: memberships.part,
      status: memberships.status,
      isGuest: memberships.isGuest,
      isGuestReviewDue: memberships.isGuestReviewDue,
      joinedAt: memberships.joinedAt,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(isActiveMemberOf(sql.placeholder('groupId')))
    .orderBy(users.displayName)
    .prepare('list_members'),
);

export async function listMembers({ db }: Context, groupId: string): Promise<Page<Membership>> {
  const rows = await getRosterQuery(db).execute({ groupId });
  return buildSinglePage(
    rows.map((row) => ({ ...row, groupId, joinedAt: row.joinedAt.toISOString() })),
  );
}

export async function getMembership(
  context: Context,
  groupId: string,
  userId: string,
): Promise<Membership> {
  const { items } = await listMembers(context, groupId);
  const membership = items.find((item) => item.userId === userId);
  if (!membership) throw new NotFoundError('member');
  return membership;
}
