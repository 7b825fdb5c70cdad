import type { Page, PageQuery } from '@ripieno/core/contracts/common';
import type { PastConcert, PastConcertInput } from '@ripieno/core/contracts/history';
import { and, desc, eq, notExists, type SQL, sql } from 'drizzle-orm';
import { type Context, type Member, runTransaction } from '../../context';
import { equalsAny, getOnlyRow } from '../../db/queries';
import { events } from '../../db/schema/events';
import { performances, programItems } from '../../db/schema/performances';
import { works } from '../../db/schema/works';
import { FieldError, NotFoundError } from '../../errors';
import { isPerformanceEvent } from '../concerts/readConcerts';
import { lockGroup } from '../groups/lockGroup';
import { buildPage, decodeCursor, timeCursorSchema } from '../shared/pagination';
import { handleProgrammePublished } from '../works/alerts';
import { addToRepertoire } from '../works/repertoire';
import { workSummaryColumns } from '../works/workColumns';
import {
  getConcertInstant,
  insertPastConcerts,
  loadDuplicateCheck,
  propagateHistoryChange,
  splitConcertInstant,
} from './historyStorage';

const DEFAULT_PAGE_SIZE = 30;

async function queryPastConcerts(
  { db }: Context,
  { groupId, timeZone }: Member,
  condition: SQL | undefined,
  limit: number,
): Promise<Page<PastConcert>> {
  const hasNoEvent = notExists(db.select({ id: events.id }).from(events).where(isPerformanceEvent));
  const rows = await db
    .select()
    .from(performances)
    .where(and(eq(performances.groupId, groupId), hasNoEvent, condition))
    .orderBy(desc(performances.date), desc(performances.id))
    .limit(limit + 1);
  const items = await db
    .select({ performanceId: programItems.performanceId, work: workSummaryColumns })
    .from(programItems)
    .innerJoin(works, eq(works.id, programItems.workId))
    .where(
      equalsAny(
        programItems.performanceId,
        rows.map(({ id }) => id),
      ),
    )
    .orderBy(programItems.position);
  return buildPage(rows, limit, {
    toItem: (row) => ({
      ...row,
      ...splitConcertInstant(row.date, timeZone),
      works: items.filter((item) => item.performanceId === row.id).map((item) => item.work),
    }),
    toKeyset: (row) => [row.date.toISOString(), row.id],
  });
}

export function listPastConcerts(
  context: Context,
  caller: Member,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<Page<PastConcert>> {
  const keyset = decodeCursor(timeCursorSchema, cursor);
  const isAfterCursor = keyset && sql`(${performances.date}, ${performances.id}) < ${keyset}`;
  return queryPastConcerts(context, caller, isAfterCursor, limit);
}

export async function getPastConcert(
  context: Context,
  caller: Member,
  performanceId: string,
): Promise<PastConcert> {
  const { items } = await queryPastConcerts(context, caller, eq(performances.id, performanceId), 1);
  if (!items[0]) throw new NotFoundError('past concert');
  return items[0];
}

async function assertNewPastConcert(
  transaction: Context,
  caller: Member,
  input: PastConcertInput,
  exceptId?: string,
): Promise<void> {
  if (getConcertInstant(input, caller.timeZone) > transaction.clock.now()) {
    throw new FieldError('date', 'This concert is still to come. Add it to the schedule instead.');
  }
  const isDuplicate = await loadDuplicateCheck(transaction, caller, exceptId);
  if (isDuplicate(input)) throw new FieldError('date', 'This concert is already in your history.');
}

async function finishSave(
  transaction: Context,
  caller: Member,
  performanceId: string,
): Promise<PastConcert> {
  await handleProgrammePublished(transaction, performanceId);
  await propagateHistoryChange(transaction, caller.groupId);
  return getPastConcert(transaction, caller, performanceId);
}

export function createPastConcert(
  context: Context,
  caller: Member,
  input: PastConcertInput,
): Promise<PastConcert> {
  return runTransaction(context, async (transaction) => {
    const group = await lockGroup(transaction, caller.groupId);
    await assertNewPastConcert(transaction, caller, input);
    return finishSave(
      transaction,
      caller,
      getOnlyRow(await insertPastConcerts(transaction, group, [input])),
    );
  });
}

/** A work that stays in the programme keeps its movements and soloists. */
async function replaceProgramme(
  { db }: Context,
  performanceId: string,
  workIds: string[],
): Promise<void> {
  const oldItems = await db
    .delete(programItems)
    .where(eq(programItems.performanceId, performanceId))
    .returning();
  if (workIds.length === 0) return;
  await db.insert(programItems).values(
    workIds.map((workId, position) => ({
      ...oldItems.find((item) => item.workId === workId),
      id: undefined,
      performanceId,
      workId,
      position,
    })),
  );
}

export function updatePastConcert(
  context: Context,
  caller: Member,
  performanceId: string,
  input: PastConcertInput,
): Promise<PastConcert> {
  const { title, venue, conductor, workIds } = input;
  return runTransaction(context, async (transaction) => {
    await lockGroup(transaction, caller.groupId);
    const before = await getPastConcert(transaction, caller, performanceId);
    const isMoved = before.date !== input.date || before.time !== input.time;
    if (isMoved) await assertNewPastConcert(transaction, caller, input, performanceId);
    await transaction.db
      .update(performances)
      .set({ title, venue, conductor, date: getConcertInstant(input, caller.timeZone) })
      .where(eq(performances.id, performanceId));
    if (before.works.map(({ id }) => id).join() !== workIds.join()) {
      await addToRepertoire(transaction, caller.groupId, workIds, 'performed');
      await replaceProgramme(transaction, performanceId, workIds);
    }
    return finishSave(transaction, caller, performanceId);
  });
}

export function deletePastConcert(
  context: Context,
  caller: Member,
  performanceId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockGroup(transaction, caller.groupId);
    const { id } = await getPastConcert(transaction, caller, performanceId);
    await transaction.db.delete(performances).where(eq(performances.id, id));
    await propagateHistoryChange(transaction, caller.groupId);
  });
}
