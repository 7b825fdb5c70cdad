import type { Part } from '@ripieno/core/contracts/groups';
import type { MyScores, MyWork, PartScoreSummary } from '@ripieno/core/contracts/scores';
import type { WorkSummary } from '@ripieno/core/contracts/works';
import { getPartCategory } from '@ripieno/core/music/parts';
import { matchesQuery } from '@ripieno/core/rules/text';
import { subDays } from 'date-fns/subDays';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { chairs, performances, programItems } from '../../db/schema/performances';
import { works } from '../../db/schema/works';
import { listParts } from '../groups/parts';
import { canSeePerformance } from '../members/access';
import { workSummaryColumns } from '../works/workColumns';
import { listPartScores } from './readScores';

const RECENT_PERFORMANCE_DAYS = 90;

interface PlayedPart {
  part: string;
  /** The chair's rank within the part; absent without a chair. */
  position?: number;
  /** The chair's instrument, where it differs from the part's. */
  instrument?: string | null;
}

interface ProgrammeRow {
  performanceId: string;
  title: string;
  work: WorkSummary;
  myChairs: PlayedPart[];
  /** The parts that have chairs in the item; empty while its instrumentation is not set. */
  scoredParts: string[];
}

async function listProgrammeRows({ db, clock }: Context, caller: Member): Promise<ProgrammeRow[]> {
  const rows = await db
    .select({
      performanceId: performances.id,
      title: performances.title,
      work: workSummaryColumns,
      myChairs: sql<PlayedPart[]>`coalesce(
        json_agg(json_build_object('part', ${chairs.part}, 'position', ${chairs.position},
          'instrument', ${chairs.instrument}))
          filter (where ${chairs.userId} = ${caller.userId}), '[]')`,
      scoredParts: sql<string[]>`array_remove(array_agg(distinct ${chairs.part}), null)`,
    })
    .from(performances)
    .innerJoin(programItems, eq(programItems.performanceId, performances.id))
    .innerJoin(works, eq(works.id, programItems.workId))
    .leftJoin(chairs, eq(chairs.programItemId, programItems.id))
    .where(
      and(
        eq(performances.groupId, caller.groupId),
        gte(performances.date, subDays(clock.now(), RECENT_PERFORMANCE_DAYS)),
      ),
    )
    .groupBy(performances.id, programItems.id, works.id)
    .orderBy(performances.date, performances.id, programItems.position);
  return rows.filter((row) => canSeePerformance(caller, row.performanceId));
}

function listLabelNumbers({ label }: PartScoreSummary): number[] {
  return (label.match(/\d+/g) ?? []).map(Number);
}

/** A wind or brass chair has its own line: the second oboe gets "Oboe 2" and not "Oboe 1". */
function filterScoresForPart(
  scores: PartScoreSummary[],
  { part, position, instrument }: PlayedPart,
  groupParts: Part[],
): PartScoreSummary[] {
  const partScores = scores.filter((score) => score.parts.includes(part));
  const hasOwnLine = ['woodwind', 'brass'].includes(getPartCategory(groupParts, part));
  if (position === undefined || !hasOwnLine) return partScores;

  const matchesChairRank = (score: PartScoreSummary): boolean =>
    instrument ? matchesQuery(score.label, instrument) : listLabelNumbers(score).includes(position);
  const rankScores = partScores.filter(matchesChairRank);
  if (rankScores.length === 0) return partScores;
  // An unnumbered file may be shared by the section or be a doubling, so it stays.
  return [...rankScores, ...partScores.filter((score) => listLabelNumbers(score).length === 0)];
}

/** Without a chair in the item, a member plays their part in that concert, or their usual one. */
function listPlayedParts(
  row: ProgrammeRow,
  performanceRows: ProgrammeRow[],
  usualPart: string | null,
): PlayedPart[] {
  if (row.myChairs.length > 0) return row.myChairs;
  const part = performanceRows.flatMap(({ myChairs }) => myChairs)[0]?.part ?? usualPart;
  return part === null ? [] : [{ part }];
}

export async function getMyScores(context: Context, caller: Member): Promise<MyScores> {
  const groupParts = await listParts(context, caller.groupId);
  const programmeRows = await listProgrammeRows(context, caller);
  const { items: scores } = await listPartScores(context, caller, {});

  const library = new Map<string, { work: WorkSummary; scores: PartScoreSummary[] }>();
  for (const score of scores) {
    const { workId: id, workTitle: title, composer, composerSurname, catalogNo } = score;
    const work = { id, title, composer, composerSurname, catalogNo };
    const entry = library.get(work.id) ?? { work, scores: [] };
    entry.scores.push(score);
    library.set(work.id, entry);
  }

  function toMyWork(
    work: WorkSummary,
    playedParts: PlayedPart[],
    scoredParts: string[] = [],
  ): MyWork {
    const workScores = library.get(work.id)?.scores ?? [];
    const myScores = playedParts.flatMap((playedPart) =>
      filterScoresForPart(workScores, playedPart, groupParts),
    );
    const parts = [...new Set(playedParts.map(({ part }) => part))];
    const isScored = scoredParts.length === 0 || parts.some((part) => scoredParts.includes(part));
    return {
      ...work,
      parts,
      scores: [...new Set(myScores)],
      isTacet: !isScored && myScores.length === 0,
    };
  }

  const usualParts = caller.part === null ? [] : [{ part: caller.part }];
  const titles = new Map(programmeRows.map((row) => [row.performanceId, row.title]));
  return {
    works: Array.from(library.values(), ({ work }) => toMyWork(work, usualParts)),
    programmes: Array.from(titles, ([performanceId, title]) => {
      const rows = programmeRows.filter((row) => row.performanceId === performanceId);
      return {
        performanceId,
        title,
        works: rows.map((row) =>
          toMyWork(row.work, listPlayedParts(row, rows, caller.part), row.scoredParts),
        ),
      };
    }),
  };
}
