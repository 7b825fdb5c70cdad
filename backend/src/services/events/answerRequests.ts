import { isNudgeLocked } from '@ripieno/core/rules/locks';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatDate, formatDateTime } from '@ripieno/core/rules/wallClock';
import { and, eq, isNull } from 'drizzle-orm';
import { type Context, type Member, runTransaction } from '../../context';
import { type EventRow, events, rsvps } from '../../db/schema/events';
import { memberships } from '../../db/schema/memberships';
import { RuleError } from '../../errors';
import { notifyUsers } from '../inbox/notifyUsers';
import { formatGroupTime } from '../shared/groupTime';
import { isCalledToEvent, isMemberRsvp } from './audience';
import { lockEvent } from './lockEvents';
import { assertAnswersOpen } from './rsvps';

export async function listUnansweredUserIds({ db }: Context, eventId: string): Promise<string[]> {
  const rows = await db
    .select({ userId: memberships.userId })
    .from(events)
    .innerJoin(memberships, isCalledToEvent)
    .leftJoin(rsvps, isMemberRsvp)
    .where(and(eq(events.id, eventId), isNull(rsvps.answer)));
  return rows.map((row) => row.userId);
}

export function requestAnswers(
  transaction: Context,
  userIds: string[],
  event: EventRow,
  timeZone: string,
): Promise<void> {
  return notifyUsers(transaction, userIds, {
    kind: 'reminder',
    groupId: event.groupId,
    title: `Are you coming? ${event.title}`,
    body: joinDetails(
      formatDateTime(formatGroupTime(event.startsAt, timeZone)),
      event.venue,
      event.replyBy && `replies due ${formatDate(event.replyBy)}`,
    ),
    link: `/events/${event.id}`,
  });
}

export function sendNudge(
  context: Context,
  caller: Member,
  eventId: string,
): Promise<{ recipientCount: number }> {
  return runTransaction(context, async (transaction) => {
    const now = context.clock.now();
    const event = await lockEvent(transaction, eventId);
    assertAnswersOpen(event, now);
    if (isNudgeLocked(event.nudgedAt, now)) {
      throw new RuleError('recently_nudged', 'They were nudged less than an hour ago.');
    }
    const unansweredIds = await listUnansweredUserIds(transaction, eventId);
    const userIds = unansweredIds.filter((userId) => userId !== caller.userId);
    if (userIds.length === 0) throw new RuleError('all_replied', 'Everyone else has replied.');

    await transaction.db.update(events).set({ nudgedAt: now }).where(eq(events.id, eventId));
    await requestAnswers(transaction, userIds, event, caller.timeZone);
    return { recipientCount: userIds.length };
  });
}
