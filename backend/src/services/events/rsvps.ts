import type { RsvpInput, RsvpResult } from '@ripieno/core/contracts/events';
import { isRsvpLocked } from '@ripieno/core/rules/locks';
import { and, eq, sql } from 'drizzle-orm';
import { type Context, type Member, runTransaction } from '../../context';
import { definePreparedQuery, isLaterEdit } from '../../db/queries';
import { type EventRow, events, rsvps } from '../../db/schema/events';
import { memberships } from '../../db/schema/memberships';
import { NotFoundError, RuleError } from '../../errors';
import { broadcast } from '../../realtime/broadcast';
import { capEditTime, claimClientId } from '../shared/operations';
import { canSeeEvent, isCalledToEvent } from './audience';
import { getEvent } from './readEvents';
import { refreshRsvpCounts } from './rsvpCounts';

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

export function saveRsvp(
  context: Context,
  caller: Member,
  eventId: string,
  input: RsvpInput,
): Promise<RsvpResult> {
  const { userId, groupId } = caller;
  return runTransaction(context, async (transaction) => {
    const isNew = await claimClientId(transaction, userId, input.clientId);
    if (!isNew) return getEvent(transaction, caller, eventId);

    const [event] = await getLockQuery(transaction.db).execute({ userId, eventId });
    if (!event) throw new NotFoundError('event');
    assertAnswersOpen(event, context.clock.now());
    if (!event.isCalled) throw new RuleError('not_called', 'You aren’t called to this event.');

    const edit = {
      ...input,
      reason: input.answer === 'yes' ? '' : (input.reason ?? ''),
      isAway: false,
      editedAt: capEditTime(context, input.editedAt),
    };
    await transaction.db
      .insert(rsvps)
      .values({ eventId, userId, ...edit })
      .onConflictDoUpdate({
        target: [rsvps.eventId, rsvps.userId],
        set: edit,
        setWhere: isLaterEdit(rsvps),
      });
    await refreshRsvpCounts(transaction, [eventId]);

    const { rsvpCounts, myAnswer, myReason } = await getEvent(transaction, caller, eventId);
    await broadcast(
      transaction,
      {
        kind: 'group',
        groupId,
        performanceId: event.performanceId,
        message: { type: 'rsvpCounts', eventId, rsvpCounts },
      },
      { kind: 'user', userId, message: { type: 'myAnswer', eventId, myAnswer, myReason } },
    );
    return { rsvpCounts, myAnswer, myReason };
  });
}
