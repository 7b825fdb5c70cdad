import type { VacantPart } from '@ripieno/core/contracts/groupPages';
import { subMonths } from 'date-fns/subMonths';
import { eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { definePreparedQuery, equalsAny } from '../../db/queries';
import { events } from '../../db/schema/events';
import { groupProfiles } from '../../db/schema/groupProfiles';
import { groups } from '../../db/schema/groups';
import { memberships } from '../../db/schema/memberships';
import { performanceSearch } from '../../db/schema/search';
import { isActiveMemberOf } from '../members/access';
import { isListedGroup } from './visibility';
import { listVacantParts } from './vacantParts';

const ACTIVE_MONTHS = 6;

type GroupProfile = Omit<typeof groupProfiles.$inferSelect, 'groupId'>;

const EMPTY_PROFILE: GroupProfile = {
  town: '',
  conductor: '',
  foundedYear: null,
  rehearsalDays: [],
  rehearsalTime: '',
  rehearsalVenue: '',
  level: null,
  audition: null,
  fees: '',
  website: '',
  logoRef: null,
  coverRef: null,
};

export interface GroupSummaryRow
  extends
    GroupProfile,
    Pick<
      typeof groups.$inferSelect,
      'id' | 'name' | 'type' | 'region' | 'intro' | 'isPublic' | 'timeZone'
    > {
  isActive: boolean;
  memberCount: number;
  concertCount: number;
  vacantParts: VacantPart[];
}

export function getActivityCutoff({ clock }: Context): string {
  return subMonths(clock.now(), ACTIVE_MONTHS).toISOString();
}

/** A condition on `groups`: created, or with a concert or another event, after `cutoff`. */
export function isActiveGroup(cutoff: Placeholder | string): SQL<boolean> {
  // If one group owns most events, the planner answers `exists` with a table scan for every group.
  const lastEventStart = sql`(select max(${events.startsAt}) from ${events}
    where ${events.groupId} = ${groups.id} and not ${events.isCancelled})`;
  return sql`(${groups.createdAt} > ${cutoff}
    or exists (select from ${performanceSearch}
      where ${performanceSearch.groupId} = ${groups.id} and ${performanceSearch.date} > ${cutoff})
    or (${lastEventStart} > ${cutoff}) is true)`;
}

const getSummariesQuery = definePreparedQuery((db) =>
  db
    .select({
      id: groups.id,
      name: groups.name,
      type: groups.type,
      region: groups.region,
      intro: groups.intro,
      timeZone: groups.timeZone,
      isPublic: isListedGroup,
      isActive: isActiveGroup(sql.placeholder('activityCutoff')),
      profile: groupProfiles,
      memberCount: db.$count(memberships, isActiveMemberOf(groups.id)),
      concertCount: db.$count(
        performanceSearch,
        sql`${performanceSearch.groupId} = ${groups.id} and ${performanceSearch.date} <= ${sql.placeholder('now')}`,
      ),
    })
    .from(groups)
    .leftJoin(groupProfiles, eq(groupProfiles.groupId, groups.id))
    .where(equalsAny(groups.id, sql.placeholder('groupIds')))
    .prepare('list_group_summaries'),
);

/** In the order of `groupIds`. The caller decides who may see the groups. */
export async function listGroupSummaries(
  context: Context,
  groupIds: string[],
): Promise<GroupSummaryRow[]> {
  if (groupIds.length === 0) return [];
  const rows = await getSummariesQuery(context.db).execute({
    groupIds,
    now: context.clock.now().toISOString(),
    activityCutoff: getActivityCutoff(context),
  });
  const vacantParts = await listVacantParts(context, groupIds);
  return rows
    .sort((first, second) => groupIds.indexOf(first.id) - groupIds.indexOf(second.id))
    .map(({ profile, ...group }) => ({
      ...(profile ?? EMPTY_PROFILE),
      ...group,
      vacantParts: vacantParts.filter(({ groupId }) => groupId === group.id),
    }));
}
