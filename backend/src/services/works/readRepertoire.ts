import type { Page } from '@ripieno/core/contracts/common';
import type { RepertoireEntry } from '@ripieno/core/contracts/repertoire';
import { and, eq, inArray, lt, max, notExists, sql } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { events } from '../../db/schema/events';
import { performances, programItems } from '../../db/schema/performances';
import { repertoire, works } from '../../db/schema/works';
import { NotFoundError } from '../../errors';
import { isPerformanceEvent } from '../concerts/readConcerts';
import { formatGroupTime } from '../shared/groupTime';
import { buildSinglePage } from '../shared/pagination';
import { workColumns } from './workColumns';

async function queryRepertoire(
  { db, clock }: Context,
  { groupId, guestPerformanceId, timeZone }: Member,
  workId?: string,
): Promise<RepertoireEntry[]> {
  const cancellation = db
    .select({ id: events.id })
    .from(events)
    .where(and(isPerformanceEvent, events.isCancelled));
  const lastPlayed = db
    .select({ workId: programItems.workId, date: max(performances.date).as('last_played_at') })
    .from(performances)
    .innerJoin(programItems, eq(programItems.performanceId, performances.id))
    .where(
      and(
        eq(performances.groupId, groupId),
        lt(performances.date, clock.now()),
        notExists(cancellation),
      ),
    )
    .groupBy(programItems.workId)
    .as('last_played');
  const isInGuestProgramme = guestPerformanceId
    ? inArray(
        works.id,
        db
          .select({ workId: programItems.workId })
          .from(programItems)
          .where(eq(programItems.performanceId, guestPerformanceId)),
      )
    : undefined;

  const rows = await db
    .select({
      ...workColumns,
      status: repertoire.status,
      durationMinutes: repertoire.durationMinutes,
      movements: repertoire.movements,
      instrumentation: repertoire.instrumentation,
      edition: repertoire.edition,
      notes: repertoire.notes,
      lastPlayedAt: lastPlayed.date,
      isOwnWork: sql<boolean>`${works.scope} <> 'catalogue'`,
    })
    .from(repertoire)
    .innerJoin(works, eq(works.id, repertoire.workId))
    .leftJoin(lastPlayed, eq(lastPlayed.workId, works.id))
    .where(
      and(
        eq(repertoire.groupId, groupId),
        workId ? eq(works.id, workId) : undefined,
        isInGuestProgramme,
      ),
    )
    .orderBy(works.sortKey, works.id);
  return rows.map((row) => ({
    ...row,
    lastPlayedAt: row.lastPlayedAt && formatGroupTime(row.lastPlayedAt, timeZone),
  }));
}

export async function listRepertoire(
  context: Context,
  caller: Member,
): Promise<Page<RepertoireEntry>> {
  return buildSinglePage(await queryRepertoire(context, caller));
}

export async function getRepertoireEntry(
  context: Context,
  caller: Member,
  workId: string,
): Promise<RepertoireEntry> {
  const [entry] = await queryRepertoire(context, caller, workId);
  if (!entry) throw new NotFoundError('work');
  return entry;
}
