import { idSchema, type Page } from '@ripieno/core/contracts/common';
import {
  type GroupQuery,
  type GroupResult,
  SEARCH_PAGE_SIZE,
} from '@ripieno/core/contracts/search';
import { getExcerpt } from '@ripieno/core/rules/searchMatches';
import { sanitizeText } from '@ripieno/core/rules/text';
import { and, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { groupSearch } from '../../db/schema/search';
import { works } from '../../db/schema/works';
import { parseGroupQuery } from '../search/groupQuery';
import { matchesText, type TextQuery } from '../search/textQuery';
import { buildPage, decodeCursor } from '../shared/pagination';
import { buildGroupFilters, searchableGroups } from './groupFilters';
import { explainMatches } from './groupMatches';
import { listGroupSummaries } from './groupSummaries';

const cursorSchema = z.object({
  rank: z.int().min(0),
  sortName: z.string().overwrite(sanitizeText),
  id: idSchema,
});
type RankedGroup = z.infer<typeof cursorSchema>;

async function hasMatchingWork({ db }: Context, query: TextQuery): Promise<boolean> {
  return (await db.$count(works, matchesText(works.tokens, query))) > 0;
}

/**
 * Disjoint conditions, best first: every word in the name; every word in one work or in the
 * profile; the words anywhere. Each rank is alphabetical, so an index can serve any page of it.
 */
async function listRankConditions(
  context: Context,
  query: TextQuery | null,
): Promise<(SQL | undefined)[]> {
  if (!query) return [undefined];
  const matchesName = matchesText(groupSearch.nameTokens, query);
  const matchesOneEntry = matchesText(groupSearch.tokens, query, 'sameEntry');
  const matchesAnywhere = matchesText(groupSearch.tokens, query);
  // Unless some work has all the words, the middle rank would scan every candidate and match none.
  if (query.length < 2 || !(await hasMatchingWork(context, query))) {
    return [matchesName, sql`${matchesAnywhere} and not ${matchesName}`];
  }
  return [
    matchesName,
    sql`${matchesOneEntry} and not ${matchesName}`,
    sql`${matchesAnywhere} and not ${matchesOneEntry}`,
  ];
}

async function listRankedGroups(
  context: Context,
  query: GroupQuery,
  textQuery: TextQuery | null,
  rowCount: number,
): Promise<RankedGroup[]> {
  const cursor = decodeCursor(cursorSchema, query.cursor);
  const filters = Object.values(buildGroupFilters(context, query));
  const sortKey = sql`${groupSearch.sortName}, ${groupSearch.groupId}`;
  const rankedGroups: RankedGroup[] = [];
  for (const [rank, hasRank] of (await listRankConditions(context, textQuery)).entries()) {
    if (rankedGroups.length === rowCount) break;
    if (cursor && rank < cursor.rank) continue;
    const isAfterCursor =
      cursor?.rank === rank ? sql`(${sortKey}) > (${cursor.sortName}, ${cursor.id})` : undefined;
    const { rows } = await context.db.execute<Omit<RankedGroup, 'rank'>>(sql`
      select ${groupSearch.groupId} as id, ${groupSearch.sortName} as "sortName"
      from ${searchableGroups} where ${and(hasRank, isAfterCursor, ...filters) ?? true}
      order by ${sortKey} limit ${rowCount - rankedGroups.length}`);
    rankedGroups.push(...rows.map((row) => ({ ...row, rank })));
  }
  return rankedGroups;
}

export async function searchGroups(
  context: Context,
  query: GroupQuery,
): Promise<Page<GroupResult>> {
  const { limit = SEARCH_PAGE_SIZE } = query;
  const textQuery = await parseGroupQuery(context, query.q, { isVocabularyComplete: true });
  const { items: groupIds, nextCursor } = buildPage(
    await listRankedGroups(context, query, textQuery, limit + 1),
    limit,
    {
      toItem: ({ id }) => id,
      toKeyset: (row) => row,
    },
  );
  const groups = await listGroupSummaries(context, groupIds);
  const matches = textQuery && (await explainMatches(context, groups, textQuery));
  const items = groups.map((group) => ({
    ...group,
    introExcerpt: getExcerpt(group.intro),
    match: matches?.get(group.id) ?? null,
  }));
  return { items, nextCursor };
}
