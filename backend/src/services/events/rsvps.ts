import type { RsvpAnswer, RsvpInput, RsvpResult } from '@ripieno/core/contracts/events';
import { isRsvpLocked } from '@ripieno/core/rules/locks';
import { and, eq, exists, gt, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { type Context, type Member, runTransaction } from '../../context';
import { definePreparedQuery, isLaterEdit } from '../../db/queries';
import { absences, type EventRow, events, rsvps } from '../../db/schema/events';
import { memberships } from '../../db/schema/memberships';
import { NotFoundError, RuleError } from '../../errors';
import { sendBroadcasts } from '../../realtime/broadcast';
import { capEditTime, claimClientId } from '../shared/operations';
import { canSeeEvent, isCalledToEvent } from './audience';
import { applyAbsences } from './awayAnswers';
import { getEvent } from './readEvents';
import { refreshRsvpCounts, storedCounts, toRsvpCounts } from './rsvpCounts';

export function assertAnswersOpen(
  { startsAt, isCancelled }: Pick<EventRow, 'startsAt' | 'isCancelled'>,
  now: Date,
): void {
  if (isCancelled) throw new RuleError('event_cancelled', 'This event has been cancelled.');
  if (isRsvpLocked(startsAt, now)) {
    throw new RuleError('rsvp_locked', 'Answers closed when this event started.');
  }
}

const getLockQuery = definePreparedQuery((db) =>
  db
    .select({
      startsAt: events.startsAt,
      isCancelled: events.isCancelled,
      performanceId: events.performanceId,
      isCalled: sql<boolean>`${isCalledToEvent}`,
    })
    .from(events)
    .innerJoin(memberships, and(canSeeEvent, eq(memberships.userId, sql.placeholder('userId'))))
    .where(eq(events.id, sql.placeholder('eventId')))
    .for('no key update', { of: events })
    .prepare('lock_event_for_rsvp'),
);

/**
 * Stores an answer unless a later one exists, and moves it between the event's counts. Recounting
 * would read the whole roster for every request. It returns no row when nothing changed.
 */
const getAnswerQuery = definePreparedQuery((db) => {
  const edit = {
    answer: sql`${sql.placeholder('answer')}`,
    reason: sql`${sql.placeholder('reason')}`,
    isAway: false,
    editedAt: sql`${sql.placeholder('editedAt')}`,
    clientId: sql`${sql.placeholder('clientId')}`,
  };
  const saved = db.$with('saved').as(
    db
      .insert(rsvps)
      .values({ eventId: sql.placeholder('eventId'), userId: sql.placeholder('userId'), ...edit })
      .onConflictDoUpdate({
        target: [rsvps.eventId, rsvps.userId],
        set: edit,
        setWhere: isLaterEdit(rsvps),
      })
      .returning({ userId: rsvps.userId, answer: rsvps.answer }),
  );
  // A statement does not see its own insert, so `rsvps` still holds the previous answer here.
  const adjustCount = (column: SQLWrapper, answer: RsvpAnswer): SQL =>
    sql`${column} + (${saved.answer} = ${answer})::int - (${rsvps.answer} is not distinct from ${answer})::int`;
  const laterAbsences = db
    .select({ id: absences.id })
    .from(absences)
    .where(
      and(eq(absences.userId, sql.placeholder('userId')), gt(absences.createdAt, edit.editedAt)),
    );
  return db
    .with(saved)
    .update(events)
    .set({
      yesCount: adjustCount(events.yesCount, 'yes'),
      maybeCount: adjustCount(events.maybeCount, 'maybe'),
      noCount: adjustCount(events.noCount, 'no'),
    })
    .from(saved)
    .innerJoin(memberships, eq(memberships.userId, saved.userId))
    .leftJoin(
      rsvps,
      and(eq(rsvps.eventId, sql.placeholder('eventId')), eq(rsvps.userId, saved.userId)),
    )
    .where(and(eq(events.id, sql.placeholder('eventId')), isCalledToEvent))
    .returning({ counts: storedCounts, hasLaterAbsence: exists(laterAbsences).mapWith(Boolean) })
    .prepare('save_rsvp');
});

export function saveRsvp(
  context: Context,
  caller: Member,
  eventId: string,
  input: RsvpInput,
): Promise<RsvpResult> {
  const { userId, groupId, timeZone } = caller;
  return runTransaction(context, async (transaction) => {
    const isNew = await claimClientId(transaction, userId, input.clientId);
    if (!isNew) return getEvent(transaction, caller, eventId);

    const [event] = await getLockQuery(transaction.db).execute({ userId, eventId });
    if (!event) throw new NotFoundError('event');
    assertAnswersOpen(event, context.clock.now());
    if (!event.isCalled) throw new RuleError('not_called', 'You aren’t called to this event.');

    const reason = input.answer === 'yes' ? '' : (input.reason ?? '');
    const editedAt = capEditTime(context, input.editedAt);
    const values = { ...input, userId, eventId, reason, editedAt };
    const [saved] = await getAnswerQuery(transaction.db).execute(values);
    if (!saved) return getEvent(transaction, caller, eventId);

    let result: RsvpResult = {
      rsvpCounts: toRsvpCounts(saved.counts),
      myAnswer: input.answer,
      myReason: reason,
    };
    // A queued answer can arrive after an absence that would have replaced it.
    if (saved.hasLaterAbsence) {
      await applyAbsences(transaction, [{ id: eventId, startsAt: event.startsAt, timeZone }]);
      await refreshRsvpCounts(transaction, [eventId]);
      result = await getEvent(transaction, caller, eventId);
    }

    const { rsvpCounts, myAnswer, myReason } = result;
    await sendBroadcasts(
      transaction,
      {
        kind: 'group',
        groupId,
        performanceId: event.performanceId,
        message: { type: 'rsvpCounts', eventId, rsvpCounts },
      },
      { kind: 'user', userId, message: { type: 'myAnswer', eventId, myAnswer, myReason } },
    );
    return result;
  });
}
