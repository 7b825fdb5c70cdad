import type { Page } from '@ripieno/core/contracts/common';
import type { Group, Part } from '@ripieno/core/contracts/groups';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { definePreparedQuery, getOnlyRow } from '../../db/queries';
import { groups, parts } from '../../db/schema/groups';
import { memberships } from '../../db/schema/memberships';
import { groupLogoRef } from '../browse/groupLogo';
import { isActiveMemberOf } from '../members/access';
import { formatGroupTime, getUtcOffsetMinutes } from '../shared/groupTime';
import { buildSinglePage } from '../shared/pagination';

const getMyGroupsQuery = definePreparedQuery((db) =>
  db
    .select({
      group: groups,
      logoRef: groupLogoRef,
      membership: { role: memberships.role, part: memberships.part, isGuest: memberships.isGuest },
      memberCount: db.$count(memberships, isActiveMemberOf(groups.id)),
      parts: sql<Part[]>`(
        select coalesce(json_agg(${parts} order by ${parts.position}), '[]')
        from ${parts} where ${parts.groupId} = ${groups.id})`,
    })
    .from(groups)
    .innerJoin(
      memberships,
      and(isActiveMemberOf(groups.id), eq(memberships.userId, sql.placeholder('userId'))),
    )
    .orderBy(memberships.joinedAt, groups.name)
    .prepare('list_my_groups'),
);

export async function listMyGroups({ db, clock }: Context, userId: string): Promise<Page<Group>> {
  const rows = await getMyGroupsQuery(db).execute({ userId });
  return buildSinglePage(
    rows.map(({ group, logoRef, membership, memberCount, parts }) => {
      const isManager = membership.role === 'manager';
      return {
        ...group,
        ...membership,
        logoRef,
        memberCount,
        parts,
        utcOffsetMinutes: getUtcOffsetMinutes(clock.now(), group.timeZone),
        inviteCode: isManager ? group.inviteCode : null,
        codeExpiresAt: isManager ? formatGroupTime(group.codeExpiresAt, group.timeZone) : null,
      };
    }),
  );
}

export async function getMyGroup(
  context: Context,
  userId: string,
  groupId: string,
): Promise<Group> {
  const { items } = await listMyGroups(context, userId);
  return getOnlyRow(items.filter((group) => group.id === groupId));
}
