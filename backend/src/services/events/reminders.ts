import { idSchema } from '@ripieno/core/contracts/common';
import { shiftDate } from '@ripieno/core/rules/wallClock';
import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { and, eq, gt, lte, min, not, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { type Context, runTransaction } from '../../context';
import { events } from '../../db/schema/events';
import { enqueueJob, type Job } from '../../jobs/job';
import { lockGroup } from '../groups/lockGroup';
import { getGroupDate, getGroupInstant } from '../shared/groupTime';
import { listUnansweredUserIds, requestAnswers } from './answerRequests';
import type { EventTimes } from './eventTimes';

const REMINDER_TIME = '10:00';
const DAYS_BEFORE_REPLY_BY = 1;
const DAYS_BEFORE_START = 2;
/** Lets members answer a short-notice event before they are reminded of it. */
const GRACE_HOURS = 1;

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
