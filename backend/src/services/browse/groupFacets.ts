import type { Page } from '@ripieno/core/contracts/common';
import {
  GROUP_FILTER_NAMES,
  type GroupFacet,
  type GroupFilterName,
  type GroupQuery,
} from '@ripieno/core/contracts/search';
import { type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { groupProfiles } from '../../db/schema/groupProfiles';
import { groups } from '../../db/schema/groups';
import { groupSearch } from '../../db/schema/search';
import { parseGroupQuery } from '../search/groupQuery';
import { matchesText } from '../search/textQuery';
import { buildSinglePage } from '../shared/pagination';
import { buildGroupFilters, searchableGroups } from './groupFilters';
import { getActivityCutoff, isActiveGroup } from './groupSummaries';
import { selectVacantParts } from './vacantParts';

const MAX_OPTIONS = 100;

/** Selects `value, count` from the relation `candidates`. */
function selectOptions(name: GroupFilterName, now: string): SQL {
  switch (name) {
    case 'region':
      return sql`select min(region collate "C"), count(*) from candidates group by region_key`;
    case 'day':
      return sql`select day, count(*) from candidates, unnest(rehearsal_days) as day group by day`;
    case 'part':
      return sql`select key, count(distinct id) from candidates join ${selectVacantParts(now)} on group_id = id group by key`;
    default:
      return sql`select ${sql.identifier(name)}::text, count(*) from candidates group by ${sql.identifier(name)}`;
  }
}

/**
 * A facet applies every filter except its own, so each count is the result count of that option.
 */
function selectFacet(name: GroupFilterName, now: string): SQL {
  return sql`(
    with candidates as not materialized (select * from matches where failed_filters in ('', ${name}))
    select ${name} as name, (select count(*)::int from candidates) as "unfilteredCount",
      to_json(array(
        select option from (${selectOptions(name, now)}) as option(value, count)
        where value is not null order by count desc, value limit ${MAX_OPTIONS}
      )) as options)`;
}

export async function listGroupFacets(
  context: Context,
  query: GroupQuery,
): Promise<Page<GroupFacet>> {
  const textQuery = await parseGroupQuery(context, query.q, { isVocabularyComplete: true });
  const filters = buildGroupFilters(context, query);
  const failedFilters = GROUP_FILTER_NAMES.map(
    (name) => sql`case when ${filters[name] ?? true} then '' else ${name} end`,
  );
  const facets = GROUP_FILTER_NAMES.map((name) =>
    selectFacet(name, context.clock.now().toISOString()),
  );
  const { rows } = await context.db.execute<GroupFacet>(sql`
    with matches as materialized (
      select ${groups.id}, ${groups.type}, ${groups.region}, ${groupSearch.regionKey},
        ${groupProfiles.rehearsalDays}, ${groupProfiles.level}, ${groupProfiles.audition},
        case when ${isActiveGroup(getActivityCutoff(context))} then 'active' else 'dormant' end as activity,
        ${sql.join(failedFilters, sql` || `)} as failed_filters
      from ${searchableGroups}
      where ${matchesText(groupSearch.tokens, textQuery) ?? true}
    )
    ${sql.join(facets, sql` union all `)}`);
  return buildSinglePage(rows);
}
