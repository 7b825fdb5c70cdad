import type { Concert, ConcertInput, ConcertUpdate } from '@ripieno/core/contracts/concerts';
import { EVENT_CHANGE_TOPICS } from '@ripieno/core/contracts/events';
import { eq } from 'drizzle-orm';
import { type Context, type Member, runTransaction } from '../../context';
import { events } from '../../db/schema/events';
import { memberships } from '../../db/schema/memberships';
import { performances } from '../../db/schema/performances';
import { FieldError, RuleError } from '../../errors';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { hasMarks } from '../attendance/rollCall';
import { reindexGroup } from '../browse/reindexGroup';
import { createEvent } from '../events/createEvents';
import { updateEvent } from '../events/updateEvent';
import { listActiveMembers } from '../members/access';
import { parseGroupTime } from '../shared/groupTime';
import { changeConcert, propagateConcertChange, runWithLockedConcert } from './changeConcert';
import { getConcert } from './readConcerts';

async function updatePerformance(
  transaction: Context,
  id: string,
  changes: Partial<typeof performances.$inferInsert>,
): Promise<void> {
  // Setting the id as well keeps the statement valid when every change is undefined.
  await transaction.db
    .update(performances)
    .set({ id, ...changes })
    .where(eq(performances.id, id));
}

export function createConcert(
  context: Context,
  caller: Member,
  input: ConcertInput,
): Promise<Concert> {
  const { conductor, description, ticketUrl, ...eventInput } = input;
  return runTransaction(context, async (transaction) => {
    const { type, performanceId } = await createEvent(
      transaction,
      caller,
      { ...eventInput, type: 'performance' },
      { conductor, description, ticketUrl },
    );
    if (type !== 'performance' || !performanceId)
      throw new FieldError('clientId', 'This clientId already created a rehearsal.');
    return getConcert(transaction, caller, performanceId);
  });
}

export function updateConcert(
  context: Context,
  caller: Member,
  performanceId: string,
  update: ConcertUpdate,
): Promise<void> {
  const { conductor, description, ticketUrl, ...eventUpdate } = update;
  return changeConcert(context, caller, performanceId, async (transaction, concert) => {
    await updatePerformance(transaction, performanceId, { conductor, description, ticketUrl });
    if (concert.eventId) {
      await updateEvent(transaction, caller, concert.eventId, eventUpdate);
      return;
    }
    const date = parseGroupTime(update.startsAt ?? concert.startsAt, caller.timeZone, 'startsAt');
    if (date > context.clock.now())
      throw new FieldError('startsAt', 'A concert entered as history must be in the past.');
    await updatePerformance(transaction, performanceId, {
      title: update.title,
      venue: update.venue,
      date,
    });
  });
}

export function setConcertPublication(
  context: Context,
  caller: Member,
  performanceId: string,
  isPublic: boolean,
): Promise<void> {
  return runWithLockedConcert(context, caller, performanceId, async (transaction, concert) => {
    if (isPublic && concert.isCancelled)
      throw new RuleError('event_cancelled', 'Reinstate this concert before you publish it.');
    if (isPublic && !concert.programme.some(({ work }) => work)) {
      throw new RuleError('empty_programme', 'Add a work to the programme before you publish it.');
    }
    await updatePerformance(transaction, performanceId, { isPublic });
    await propagateConcertChange(transaction, concert, true);
  });
}

async function assertDeletable(
  transaction: Context,
  { id, groupId, eventId, isCancelled }: Concert,
): Promise<void> {
  if (!eventId) return;
  if (!isCancelled)
    throw new RuleError('concert_in_use', 'Cancel this concert first, so that everyone is told.');
  if (await hasMarks(transaction, [eventId])) {
    throw new RuleError('concert_in_use', 'A concert with attendance marks can’t be deleted.');
  }
  if (
    (await listActiveMembers(transaction, groupId)).some(
      (member) => member.guestPerformanceId === id,
    )
  ) {
    throw new RuleError('concert_in_use', 'Keep or release this concert’s guests first.');
  }
}

export function deleteConcert(
  context: Context,
  caller: Member,
  performanceId: string,
): Promise<void> {
  const { groupId } = caller;
  return runWithLockedConcert(context, caller, performanceId, async (transaction, concert) => {
    const { db } = transaction;
    await assertDeletable(transaction, concert);
    await db
      .update(memberships)
      .set({ guestPerformanceId: null })
      .where(eq(memberships.guestPerformanceId, performanceId));
    if (concert.eventId) await db.delete(events).where(eq(events.id, concert.eventId));
    await db.delete(performances).where(eq(performances.id, performanceId));
    await reindexGroup(transaction, groupId);
    await broadcastInvalidation(transaction, { groupId }, [...EVENT_CHANGE_TOPICS, 'repertoire']);
  });
}
