import type { WorkSummary } from '@ripieno/core/contracts/works';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { definePreparedQuery, equalsAny } from '../../db/queries';
import { programItems } from '../../db/schema/performances';
import { composers, works } from '../../db/schema/works';
import { workSummaryColumns } from '../works/workColumns';

export interface ProgrammedWork extends WorkSummary {
  /** What a search for the work may contain, other spellings of its composer included. */
  searchText: string;
}

const getProgrammedWorksQuery = definePreparedQuery((db) =>
  db
    .select({
      ...workSummaryColumns,
      performanceId: programItems.performanceId,
      searchText: sql<string>`concat_ws(' ', ${works.composer}, ${works.title}, ${works.catalogNo},
        (select array_to_string(${composers.aliases}, ' ') from ${composers} where ${composers.id} = ${works.composerId}))`,
    })
    .from(programItems)
    .innerJoin(works, eq(works.id, programItems.workId))
    .where(equalsAny(programItems.performanceId, sql.placeholder('performanceIds')))
    .orderBy(programItems.position)
    .prepare('list_programmed_works'),
);

/** The works of each performance in programme order, by performance id. */
export async function listProgrammedWorks(
  { db }: Context,
  performanceIds: string[],
): Promise<Map<string, ProgrammedWork[]>> {
  const worksByPerformance = new Map<string, ProgrammedWork[]>(
    performanceIds.map((id) => [id, []]),
  );
  if (performanceIds.length === 0) return worksByPerformance;
  for (const { performanceId, ...work } of await getProgrammedWorksQuery(db).execute({
    performanceIds,
  })) {
    worksByPerformance.get(performanceId)?.push(work);
  }
  return worksByPerformance;
}
