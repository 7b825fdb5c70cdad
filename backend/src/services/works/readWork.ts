import type { Page } from '@ripieno/core/contracts/common';
import type {
  WorkDetail,
  WorkPerformance,
  WorkPerformanceQuery,
} from '@ripieno/core/contracts/works';
import { and, asc, type Column, desc, eq, gte, inArray, lt, or, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { groups } from '../../db/schema/groups';
import { performances, programItems } from '../../db/schema/performances';
import { performanceSearch } from '../../db/schema/search';
import { works } from '../../db/schema/works';
import { NotFoundError } from '../../errors';
import { formatGroupTime } from '../shared/groupTime';
import { buildPage, isAfterTimeCursor } from '../shared/pagination';
import { isPublicIn, isPubliclyProgrammed } from './publicProgrammes';
import { workColumns } from './workColumns';

const DEFAULT_PAGE_SIZE = 10;

/** A work outside the catalogue can be read only while a public programme holds it. */
export async function getWork(
  { db }: Context,
  workId: string,
): Promise<WorkDetail & { identityKey: string }> {
  const isInCatalogue = sql<boolean>`${works.scope} = 'catalogue'`;
  const [work] = await db
    .select({ ...workColumns, isInCatalogue, identityKey: works.identityKey })
    .from(works)
    .where(and(eq(works.id, workId), or(isInCatalogue, isPubliclyProgrammed())));
  if (!work) throw new NotFoundError('work');
  return work;
}

export async function listWorkPerformances(
  context: Context,
  workId: string,
  { period, region, cursor, limit = DEFAULT_PAGE_SIZE }: WorkPerformanceQuery,
): Promise<Page<WorkPerformance>> {
  const { db, clock } = context;
  const { identityKey } = await getWork(context, workId);
  const programmeIds = db
    .select({ id: programItems.performanceId })
    .from(programItems)
    .innerJoin(works, eq(works.id, programItems.workId))
    .where(eq(works.identityKey, identityKey));
  const isUpcoming = period === 'upcoming';
  const order: [Column, Column] = [performanceSearch.date, performanceSearch.performanceId];
  const rows = await db
    .select({ performance: performances, groupName: groups.name, timeZone: groups.timeZone })
    .from(performanceSearch)
    .innerJoin(performances, eq(performances.id, performanceSearch.performanceId))
    .innerJoin(groups, eq(groups.id, performances.groupId))
    .where(
      and(
        inArray(performanceSearch.performanceId, programmeIds),
        isPublicIn(region),
        (isUpcoming ? gte : lt)(performanceSearch.date, clock.now()),
        isAfterTimeCursor(cursor, order, isUpcoming ? 'asc' : 'desc'),
      ),
    )
    .orderBy(...order.map(isUpcoming ? asc : desc))
    .limit(limit + 1);
  return buildPage(rows, limit, {
    toItem: ({ performance, groupName, timeZone }) => ({
      ...performance,
      groupName,
      date: formatGroupTime(performance.date, timeZone),
    }),
    toKeyset: ({ performance }) => [performance.date.toISOString(), performance.id],
  });
}
