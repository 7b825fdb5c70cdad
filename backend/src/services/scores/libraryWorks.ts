import type { Page } from '@ripieno/core/contracts/common';
import type { LibraryWork } from '@ripieno/core/contracts/scores';
import { listScoredParts } from '@ripieno/core/music/sectionPlans';
import { eq, gte, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { chairs, performances, programItems } from '../../db/schema/performances';
import { repertoire, works } from '../../db/schema/works';
import { listParts } from '../groups/parts';
import { listActiveMembers } from '../members/access';
import { buildSinglePage } from '../shared/pagination';
import { workSummaryColumns } from '../works/workColumns';
import { listPartsWithFiles } from './readScores';

/**
 * The works of upcoming programmes come first. A work needs the parts that it has had chairs for,
 * else those of its instrumentation, else every part that someone in the group plays.
 */
export async function listLibraryWorks(
  context: Context,
  groupId: string,
): Promise<Page<LibraryWork>> {
  const { db, clock } = context;
  const isUpcoming = gte(performances.date, clock.now());
  const programmedWorks = db
    .select({
      workId: programItems.workId,
      nextDate: sql`min(${performances.date}) filter (where ${isUpcoming})`.as('next_date'),
      chairParts: sql<string[] | null>`array_remove(array_agg(distinct ${chairs.part}), null)`.as(
        'chair_parts',
      ),
    })
    .from(performances)
    .innerJoin(programItems, eq(programItems.performanceId, performances.id))
    .leftJoin(chairs, eq(chairs.programItemId, programItems.id))
    .where(eq(performances.groupId, groupId))
    .groupBy(programItems.workId)
    .as('programmed');
  const rows = await db
    .select({
      ...workSummaryColumns,
      instrumentation: repertoire.instrumentation,
      chairParts: programmedWorks.chairParts,
      nextDate: programmedWorks.nextDate,
    })
    .from(repertoire)
    .innerJoin(works, eq(works.id, repertoire.workId))
    .leftJoin(programmedWorks, eq(programmedWorks.workId, works.id))
    .where(eq(repertoire.groupId, groupId))
    .orderBy(programmedWorks.nextDate, works.composerSurname, works.title);
  const partsWithFiles = await listPartsWithFiles(context, groupId);
  const parts = await listParts(context, groupId);
  const members = await listActiveMembers(context, groupId);
  const playedParts = [...new Set(members.flatMap(({ part }) => part ?? []))];

  const items = rows.map(({ instrumentation, chairParts, nextDate, ...work }) => ({
    ...work,
    hasChairs: Boolean(chairParts?.length),
    isProgrammed: nextDate !== null,
    partsWithFiles: partsWithFiles.get(work.id) ?? [],
    neededParts: chairParts?.length
      ? chairParts
      : (listScoredParts(instrumentation, parts) ?? playedParts),
  }));
  return buildSinglePage(items);
}
