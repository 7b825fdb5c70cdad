import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Context, UserCaller } from '../../context';
import { groups } from '../../db/schema/groups';
import { memberships } from '../../db/schema/memberships';
import { NotFoundError } from '../../errors';
import { isActiveMemberOf } from '../members/access';

/** A condition on `groups`. Only a listed group and its published performances are public. */
export const isListedGroup = sql<boolean>`(${groups.isPublic} and ${groups.archivedAt} is null)`;

/** A condition on `memberships` and `groups`; never true for a signed-out caller. */
export function isCallerMembership(caller: UserCaller | null): SQL {
  return sql`${isActiveMemberOf(groups.id)} and ${memberships.userId} = ${caller?.userId ?? null}`;
}

/** A condition on `groups`: listed, or one of the caller's own. */
export function isGroupVisibleTo(caller: UserCaller | null): SQL {
  return sql`(${isListedGroup} or exists (select from ${memberships} where ${isCallerMembership(caller)}))`;
}

/** An unlisted group is refused exactly like one that does not exist. */
export async function assertGroupVisible(
  { db }: Context,
  caller: UserCaller | null,
  groupId: string,
): Promise<void> {
  const count = await db.$count(groups, and(eq(groups.id, groupId), isGroupVisibleTo(caller)));
  if (count === 0) throw new NotFoundError('group');
}
