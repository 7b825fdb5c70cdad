import type { Page } from '@ripieno/core/contracts/common';
import type { LibraryWork } from '@ripieno/core/contracts/scores';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { chairs, performances, programItems } from '../../db/schema/performances';
import { repertoire, works } from '../../db/schema/works';
import { listActiveMembers } from '../members/access';
import { workSummaryColumns } from '../works/workColumns';
import { listPartsWithFiles } from './readScores';

/** The works of upcoming programmes come first, by the date of their concert. */
export async function listLibraryWorks(
  context: Context,
  groupId: string,
): Promise<Page<LibraryWork>> {
  const { db, clock } = context;
  const upcoming = db
    .select({
      workId: programItems.workId,
      firstDate: sql`min(${performances.date})`.as('first_date'),
      chairParts: sql<string[] | null>`array_remove(array_agg(distinct ${chairs.part}), null)`.as(
        'chair_parts',
      ),
    })
    .from(performances)
    .innerJoin(programItems, eq(programItems.performanceId, performances.id))
    .leftJoin(chairs, eq(chairs.programItemId, programItems.id))
    .where(and(eq(performances.groupId, groupId), gte(performances.date, clock.now())))
    .groupBy(programItems.workId)
    .as('upcoming');
  const rows = await db
    .select({
      ...workSummaryColumns,
      chairParts: upcoming.chairParts,
    })
    .from(repertoire)
    .innerJoin(works, eq(works.id, repertoire.workId))
    .leftJoin(upcoming, eq(upcoming.workId, works.id))
    .where(eq(repertoire.groupId, groupId))
    .orderBy(upcoming.firstDate, works.composerSurname, works.title);
  const partsWithFiles = await listPartsWithFiles(context, groupId);
  const members = await listActiveMembers(context, groupId);
  const playedParts = [...new Set(members.flatMap(({ part }) => part ?? []))];

  const items = rows.map(({ chairParts, ...work }) => ({
    ...work,
    isProgrammed: chairParts !== null,
    partsWithFiles: partsWithFiles.get(work.id) ?? [],
    neededParts: chairParts?.length ? chairParts : playedParts,
  }));
  return { items, nextCursor: null };
}
