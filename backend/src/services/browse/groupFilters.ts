import type { GroupFilterName, GroupQuery } from '@ripieno/core/contracts/search';
import { getRegionKey } from '@ripieno/core/rules/regions';
import { eq, not, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { groupProfiles } from '../../db/schema/groupProfiles';
import { groups } from '../../db/schema/groups';
import { groupSearch } from '../../db/schema/search';
import { getActivityCutoff, isActiveGroup } from './groupSummaries';
import { isListedGroup } from './visibility';
import { selectVacantParts } from './vacantParts';

/** The index holds only listed groups, but visibility is checked again in case it is stale. */
export const searchableGroups = sql`${groupSearch}
  join ${groups} on ${groups.id} = ${groupSearch.groupId} and ${isListedGroup}
  left join ${groupProfiles} on ${groupProfiles.groupId} = ${groupSearch.groupId}`;

/** One condition on `searchableGroups` for each filter; undefined for a filter that is off. */
export function buildGroupFilters(
  context: Context,
  { region, part, type, day, level, audition, activity = 'active' }: GroupQuery,
): Record<GroupFilterName, SQL | undefined> {
  const isActive = isActiveGroup(getActivityCutoff(context));
  const vacantParts = selectVacantParts(context.clock.now().toISOString());
  return {
    region: region ? eq(groupSearch.regionKey, getRegionKey(region)) : undefined,
    part: part
      ? sql`${groups.id} in (select group_id from ${vacantParts} where key = ${part})`
      : undefined,
    type: type && eq(groups.type, type),
    day: day && sql`${day} = any(${groupProfiles.rehearsalDays})`,
    level: level && eq(groupProfiles.level, level),
    audition: audition && eq(groupProfiles.audition, audition),
    activity: { active: isActive, dormant: not(isActive), any: undefined }[activity],
  };
}
