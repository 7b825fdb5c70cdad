import { idSchema } from '@ripieno/core/contracts/common';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatDate, formatDateTime, shiftDate } from '@ripieno/core/rules/wallClock';
import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { and, eq, gt, isNull, lte, min, not, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { type Context, type Member, runTransaction } from '../../context';
import { type EventRow, events, rsvps } from '../../db/schema/events';
import { memberships } from '../../db/schema/memberships';
import { RuleError } from '../../errors';
import { enqueueJob, type Job } from '../../jobs/job';
import { lockGroup } from '../groups/lockGroup';
import { notifyUsers } from '../inbox/notifyUsers';
import { formatGroupTime, getGroupDate, getGroupInstant } from '../shared/groupTime';
import { isCalledToEvent, isMemberRsvp } from './audience';
import type { EventTimes } from './eventTimes';
import { lockEvent } from './readEvents';
import { assertAnswersOpen } from './rsvps';

const REMINDER_TIME = '10:00';
const DAYS_BEFORE_REPLY_BY = 1;
const DAYS_BEFORE_START = 2;
/** Lets members answer a short-notice event before they are reminded of it. */
const GRACE_HOURS = 1;
const NUDGE_INTERVAL_HOURS = 1;

export function getReminderTime(
  { clock }: Context,
  { startsAt, replyBy }: EventTimes,
  timeZone: string,
): Date {
  const date = replyBy
    ? shiftDate(replyBy, -DAYS_BEFORE_REPLY_BY)
    : shiftDate(getGroupDate(startsAt, timeZone), -DAYS_BEFORE_START);
  return max([
    getGroupInstant(`${date}T${REMINDER_TIME}`, timeZone),
    addHours(clock.now(), GRACE_HOURS),
  ]);
}

async function listUnansweredUserIds({ db }: Context, eventId: string): Promise<string[]> {
  const rows = await db
    .select({ userId: memberships.userId })
    .from(events)
    .innerJoin(memberships, isCalledToEvent)
    .leftJoin(rsvps, isMemberRsvp)
    .where(and(eq(events.id, eventId), isNull(rsvps.answer)));
  return rows.map((row) => row.userId);
}

function requestAnswers(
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

function isAwaitingReminder({ clock }: Context, groupId: string): SQL | undefined {
  return and(
    eq(events.groupId, groupId),
    gt(events.startsAt, clock.now()),
    not(events.isCancelled),
    not(events.isReminded),
  );
}

/** Keeps one job for each group, due with its next reminder. Call it under `lockGroup`. */
export async function scheduleRsvpReminders(transaction: Context, groupId: string): Promise<void> {
  const [next] = await transaction.db
    .select({ runAt: min(events.remindAt) })
    .from(events)
    .where(isAwaitingReminder(transaction, groupId));
  if (!next?.runAt) return;
  const options = { runAt: next.runAt, jobKey: `${sendRsvpRemindersJob.name}:${groupId}` };
  await enqueueJob(transaction, sendRsvpRemindersJob, { groupId }, options);
}

/** Keeps unsent reminders at their hour when the group's time zone changes. Call it under `lockGroup`. */
export async function moveRsvpReminders(
  transaction: Context,
  groupId: string,
  timeZone: string,
): Promise<void> {
  const rows = await transaction.db
    .select()
    .from(events)
    .where(isAwaitingReminder(transaction, groupId));
  const eventIds = rows.map(({ id }) => id);
  const times = rows.map((event) => getReminderTime(transaction, event, timeZone).toISOString());
  await transaction.db.execute(sql`
    update ${events} set remind_at = moved.remind_at
    from unnest(${sql.param(eventIds)}::uuid[], ${sql.param(times)}::timestamptz[]) as moved (event_id, remind_at)
    where ${events.id} = moved.event_id`);
  await scheduleRsvpReminders(transaction, groupId);
}

export const sendRsvpRemindersJob: Job<{ groupId: string }> = {
  name: 'send_rsvp_reminders',
  payloadSchema: z.object({ groupId: idSchema }),
  run: (context, { groupId }) =>
    runTransaction(context, async (transaction) => {
      const { timeZone } = await lockGroup(transaction, groupId);
      // The flag commits with the notifications, so a repeated run finds nothing to send.
      const dueEvents = await transaction.db
        .update(events)
        .set({ isReminded: true })
        .where(and(isAwaitingReminder(context, groupId), lte(events.remindAt, context.clock.now())))
        .returning();
      for (const event of dueEvents) {
        const userIds = await listUnansweredUserIds(transaction, event.id);
        await requestAnswers(transaction, userIds, event, timeZone);
      }
      await scheduleRsvpReminders(transaction, groupId);
    }),
};

export function sendNudge(
  context: Context,
  caller: Member,
  eventId: string,
): Promise<{ recipientCount: number }> {
  return runTransaction(context, async (transaction) => {
    const now = context.clock.now();
    const event = await lockEvent(transaction, eventId);
    assertAnswersOpen(event, now);
    if (event.nudgedAt && now < addHours(event.nudgedAt, NUDGE_INTERVAL_HOURS)) {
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
