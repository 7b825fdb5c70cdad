import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { definePreparedQuery } from '../../db/queries';
import { memberships } from '../../db/schema/memberships';
import { ForbiddenError } from '../../errors';

type ActiveMember = Pick<Member, 'userId' | 'role' | 'part' | 'guestPerformanceId'>;

/** A condition on `memberships`. */
export function isActiveMemberOf(groupId: SQLWrapper | string): SQL {
  return sql`(${memberships.groupId} = ${groupId} and ${memberships.status} = 'active')`;
}

const getActiveMembersQuery = definePreparedQuery((db) =>
  db
    .select({
      userId: memberships.userId,
      role: memberships.role,
      part: memberships.part,
      guestPerformanceId: memberships.guestPerformanceId,
    })
    .from(memberships)
    .where(isActiveMemberOf(sql.placeholder('groupId')))
    .prepare('list_active_members'),
);

export function listActiveMembers({ db }: Context, groupId: string): Promise<ActiveMember[]> {
  return getActiveMembersQuery(db).execute({ groupId });
}

export async function listManagerIds(context: Context, groupId: string): Promise<string[]> {
  const members = await listActiveMembers(context, groupId);
  return members.filter(({ role }) => role === 'manager').map(({ userId }) => userId);
}

export function assertManager(member: Member): void {
  if (member.role !== 'manager') throw new ForbiddenError('Only a manager can do this.');
}

/** A guest who is tied to a performance sees only the records that belong to it. */
export function canSeePerformance(member: ActiveMember, performanceId: string | null): boolean {
  return member.guestPerformanceId === null || member.guestPerformanceId === performanceId;
}
