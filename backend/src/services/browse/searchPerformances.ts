import type { Page } from '@ripieno/core/contracts/common';
import type {
  PerformanceQuery,
  PerformanceSummary,
} from '@ripieno/core/contracts/publicPerformances';
import { SEARCH_PAGE_SIZE } from '@ripieno/core/contracts/search';
import { getRegionKey } from '@ripieno/core/rules/regions';
import { and, asc, desc, eq, gt, gte, lte, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context, UserCaller } from '../../context';
import { definePreparedQuery, equalsAny } from '../../db/queries';
import { groups } from '../../db/schema/groups';
import { performances } from '../../db/schema/performances';
import { performanceSearch } from '../../db/schema/search';
import { matchesText, parseTextQuery, type TextQuery } from '../search/textQuery';
import { formatGroupTime } from '../shared/groupTime';
import { buildPage, decodeCursor, timeCursorSchema } from '../shared/pagination';
import { listProgrammedWorks } from './programmedWorks';
import { assertGroupVisible, isListedGroup } from './visibility';

const SCOPE_SAMPLE_SIZE = 500;

const cursorSchema = z.object({
  scope: z.enum(['sameEntry', 'anyEntry']),
  keyset: timeCursorSchema,
});
type Cursor = z.infer<typeof cursorSchema>;

/** The bounds on `date` allow for every UTC offset; they are there for the index. */
function isWithinDays({ from, to }: PerformanceQuery): SQL | undefined {
  const { date, localDate } = performanceSearch;
  return and(
    from ? and(gte(localDate, from), gte(date, new Date(`${from}T00:00+14:00`))) : undefined,
    to ? and(lte(localDate, to), lte(date, new Date(`${to}T24:00-12:00`))) : undefined,
  );
}

/**
 * Words are sought within one work, so that "Mozart Requiem" is not Mozart beside Fauré's, unless
 * no work has them all, as with "Mozart Fauré". A sample decides, since proof could read every row.
 */
async function chooseScope(
  { db }: Context,
  filter: SQL | undefined,
  textQuery: TextQuery | null,
): Promise<Cursor['scope']> {
  if (!textQuery || textQuery.length < 2) return 'sameEntry';
  const { tokens } = performanceSearch;
  const sample = db
    .select({ tokens })
    .from(performanceSearch)
    .where(and(filter, matchesText(tokens, textQuery)))
    .limit(SCOPE_SAMPLE_SIZE)
    .as('sample');
  const rows = await db
    .select()
    .from(sample)
    .where(matchesText(sample.tokens, textQuery, 'sameEntry'))
    .limit(1);
  return rows.length > 0 ? 'sameEntry' : 'anyEntry';
}

async function findPerformanceIds(
  context: Context,
  query: PerformanceQuery,
  groupId: string | null,
): Promise<Page<string>> {
  const { performanceId, date, tokens, regionKey } = performanceSearch;
  const { limit = SEARCH_PAGE_SIZE, region } = query;
  const cursor = decodeCursor(cursorSchema, query.cursor);
  const textQuery = await parseTextQuery(context, query.q, { isVocabularyComplete: !groupId });
  const [isInPeriod, order, comparison] =
    query.period === 'past' ? [lte, desc, sql`<`] : [gt, asc, sql`>`];
  const filter = and(
    groupId ? eq(performanceSearch.groupId, groupId) : performanceSearch.isListed,
    region ? eq(regionKey, getRegionKey(region)) : undefined,
    isWithinDays(query),
    // A cursor lies within the period. With both bounds, the index scan could start at the wrong one.
    cursor
      ? sql`(${date}, ${performanceId}) ${comparison} (${cursor.keyset[0]}, ${cursor.keyset[1]})`
      : isInPeriod(date, context.clock.now()),
  );

  // A search of one group's history always matches within a single work.
  const scope =
    cursor?.scope ?? (groupId ? 'sameEntry' : await chooseScope(context, filter, textQuery));
  const rows = await context.db
    .select({ id: performanceId, date })
    .from(performanceSearch)
    .where(and(filter, matchesText(tokens, textQuery, scope)))
    .orderBy(order(date), order(performanceId))
    .limit(limit + 1);
  return buildPage(rows, limit, {
    toItem: (row) => row.id,
    toKeyset: (row): Cursor => ({ scope, keyset: [row.date.toISOString(), row.id] }),
  });
}

const getSummariesQuery = definePreparedQuery((db) =>
  db
    .select({
      id: performances.id,
      groupId: performances.groupId,
      title: performances.title,
      date: performances.date,
      venue: performances.venue,
      region: performances.region,
      conductor: performances.conductor,
      groupName: groups.name,
      timeZone: groups.timeZone,
    })
    .from(performances)
    .innerJoin(groups, eq(groups.id, performances.groupId))
    .where(
      // Visibility is checked again here, in case the index is stale.
      sql`${equalsAny(performances.id, sql.placeholder('ids'))} and ${performances.isPublic}
        and (${isListedGroup} or ${groups.id} = ${sql.placeholder('groupId')})`,
    )
    .prepare('list_performance_summaries'),
);

/** Searches all listed groups, or only `groupId`, which the caller must be allowed to see. */
export async function searchPerformances(
  context: Context,
  query: PerformanceQuery,
  groupId: string | null = null,
): Promise<Page<PerformanceSummary>> {
  const { items: ids, nextCursor } = await findPerformanceIds(context, query, groupId);
  const rows = await getSummariesQuery(context.db).execute({ ids, groupId });
  const worksByPerformance = await listProgrammedWorks(context, ids);
  const items = rows
    .sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id))
    .map((row) => ({
      ...row,
      date: formatGroupTime(row.date, row.timeZone),
      works: worksByPerformance.get(row.id) ?? [],
    }));
  return { items, nextCursor };
}

export async function searchGroupPerformances(
  context: Context,
  caller: UserCaller | null,
  groupId: string,
  query: PerformanceQuery,
): Promise<Page<PerformanceSummary>> {
  await assertGroupVisible(context, caller, groupId);
  return searchPerformances(context, query, groupId);
}
