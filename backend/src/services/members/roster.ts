import type { Page } from '@ripieno/core/contracts/common';
import type { Membership } from '@ripieno/core/contracts/members';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { defineColumnarQuery, getCell, toIsoText } from '../../db/columnarQuery';
import { users } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/memberships';
import { NotFoundError } from '../../errors';
import { buildSinglePage } from '../shared/pagination';
import { isActiveMemberOf } from './access';

const membershipColumns = {
  id: memberships.id,
  groupId: memberships.groupId,
  userId: memberships.userId,
  displayName: users.displayName,
  avatarRef: users.avatarRef,
  role: memberships.role,
  part: memberships.part,
  status: memberships.status,
  isGuest: memberships.isGuest,
  isGuestReviewDue: memberships.isGuestReviewDue,
  joinedAt: toIsoText(memberships.joinedAt).mapWith(String),
};

const readRoster = defineColumnarQuery<Membership>({
  name: 'list_members',
  columns: membershipColumns,
  buildQuery: (selection) =>
    selection
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(isActiveMemberOf(sql.placeholder('groupId')))
      .orderBy(users.displayName),
  toItem: (columns, index) => ({
    id: getCell(columns.id, index),
    groupId: getCell(columns.groupId, index),
    userId: getCell(columns.userId, index),
    displayName: getCell(columns.displayName, index),
    avatarRef: getCell(columns.avatarRef, index),
    role: getCell(columns.role, index),
    part: getCell(columns.part, index),
    status: getCell(columns.status, index),
    isGuest: getCell(columns.isGuest, index),
    isGuestReviewDue: getCell(columns.isGuestReviewDue, index),
    joinedAt: getCell(columns.joinedAt, index),
  }),
});

export async function listMembers({ db }: Context, groupId: string): Promise<Page<Membership>> {
  return buildSinglePage(await readRoster(db, { groupId }));
}

export async function findMembership(
  { db }: Context,
  groupId: string,
  userId: string,
): Promise<Membership | undefined> {
  const [membership] = await db
    .select(membershipColumns)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(isActiveMemberOf(groupId), eq(memberships.userId, userId)));
  return membership;
}

export async function getMembership(
  context: Context,
  groupId: string,
  userId: string,
): Promise<Membership> {
  const membership = await findMembership(context, groupId, userId);
  if (!membership) throw new NotFoundError('member');
  return membership;
}
