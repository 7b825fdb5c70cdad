import type { ConcertItem } from '@ripieno/core/contracts/concerts';
import type { ProgrammeItem } from '@ripieno/core/contracts/programmes';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { equalsAny } from '../../db/queries';
import { performances, programItems } from '../../db/schema/performances';
import { repertoire, works } from '../../db/schema/works';
import { workSummaryColumns } from '../works/workColumns';
import { listSectionsByItem } from './chairStorage';

type Movements = ConcertItem['availableMovements'];

interface ItemRow {
  item: typeof programItems.$inferSelect;
  work: ProgrammeItem['work'];
  entry: { instrumentation: string; durationMinutes: number | null; movements: Movements } | null;
}

function listItemRows({ db }: Context, performanceIds: string[]): Promise<ItemRow[]> {
  return db
    .select({
      item: programItems,
      work: workSummaryColumns,
      entry: {
        instrumentation: repertoire.instrumentation,
        durationMinutes: repertoire.durationMinutes,
        movements: repertoire.movements,
      },
    })
    .from(programItems)
    .innerJoin(performances, eq(performances.id, programItems.performanceId))
    .leftJoin(works, eq(works.id, programItems.workId))
    .leftJoin(
      repertoire,
      and(eq(repertoire.groupId, performances.groupId), eq(repertoire.workId, works.id)),
    )
    .where(equalsAny(programItems.performanceId, performanceIds))
    .orderBy(programItems.position);
}

/** The number tells apart movements with the same title, such as two Allegros. */
function listNumberedMovements({ entry }: ItemRow): Movements {
  return (entry?.movements ?? []).map(({ title, durationMinutes }, index) => ({
    title: /^(No\. ?\d+|(\d+|[IVXL]+)[.)]) /.test(title) ? title : `${index + 1}. ${title}`,
    durationMinutes,
  }));
}

/** Null when the length is unknown, which it is if any chosen movement has none. */
function getDurationMinutes(row: ItemRow): number | null {
  const { item, entry } = row;
  if (item.durationMinutes !== null) return item.durationMinutes;
  if (item.movements.length === 0) return entry?.durationMinutes ?? null;

  const movements = listNumberedMovements(row);
  let totalMinutes = 0;
  for (const title of item.movements) {
    const minutes = movements.find((movement) => movement.title === title)?.durationMinutes;
    if (!minutes) return null;
    totalMinutes += minutes;
  }
  return totalMinutes;
}

function toProgrammeItem(row: ItemRow): ProgrammeItem {
  const { id, movements, soloists, isEncore } = row.item;
  return {
    id,
    work: row.work,
    durationMinutes: getDurationMinutes(row),
    movements,
    soloists,
    isEncore,
  };
}

/** The programmes of several performances by performance id, read in one query. */
export async function listProgrammes(
  context: Context,
  performanceIds: string[],
): Promise<Map<string, ProgrammeItem[]>> {
  const programmes = new Map<string, ProgrammeItem[]>(performanceIds.map((id) => [id, []]));
  for (const row of await listItemRows(context, performanceIds)) {
    programmes.get(row.item.performanceId)?.push(toProgrammeItem(row));
  }
  return programmes;
}

export async function listProgramme(
  context: Context,
  performanceId: string,
): Promise<ProgrammeItem[]> {
  return (await listItemRows(context, [performanceId])).map(toProgrammeItem);
}

/** The programme with its chairs, which only the group may see. */
export async function listConcertItems(
  context: Context,
  performanceId: string,
): Promise<ConcertItem[]> {
  const rows = await listItemRows(context, [performanceId]);
  const sectionsByItem = await listSectionsByItem(context, performanceId);
  return rows.map((row) => {
    const { item, entry } = row;
    const sections = sectionsByItem.get(item.id) ?? [];
    const suggestedText = sections.length === 0 ? (entry?.instrumentation ?? '') : '';
    return {
      ...toProgrammeItem(row),
      customDurationMinutes: item.durationMinutes,
      availableMovements: listNumberedMovements(row),
      instrumentation: item.instrumentation || suggestedText,
      sections,
    };
  });
}
