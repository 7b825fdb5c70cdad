import type { EventUpdate, GroupEvent } from '@ripieno/core/contracts/events';
import { isSameVenue } from '@ripieno/core/rules/venues';
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { type Context, type Member, runTransaction } from '../../context';
import { type EventRow, events } from '../../db/schema/events';
import { reindexGroup } from '../browse/reindexGroup';
import { lockGroup } from '../groups/lockGroup';
import { closeGuestNotices } from '../recruitment/writeNotices';
import { listCalledUserIds, saveAudience } from './audience';
import { type EventEdit, notifyEventEdits } from './changeNotifications';
import { countGroupDays, shiftEventInput, updateEventTimes } from './eventTimes';
import { getPerformanceDate, updateLinkedPerformances } from './linkedPerformance';
import { lockEvent, lockFollowingEvents } from './lockEvents';
import { assertPlanWorks } from './plan';
import { propagateEventChange } from './propagateEventChange';
import { getEvent } from './readEvents';
import { getReminderTime } from './reminders';

/** Turns an insert of existing rows into one update with different values for each row. */
const REPLACE_EVERY_COLUMN = Object.fromEntries(
  Object.keys(getTableColumns(events)).map((key) => [
    key,
    sql`excluded.${sql.identifier(toSnakeCase(key))}`,
  ]),
);

function applyUpdate(
  context: Context,
  event: EventRow,
  update: EventUpdate,
  timeZone: string,
): EventRow {
  const times = updateEventTimes(event, update, timeZone);
  const edited = { ...event, ...update, ...times };
  return {
    ...edited,
    // A concert cannot be unlinked from its own performance.
    performanceId: event.type === 'performance' ? event.performanceId : edited.performanceId,
    address: update.address ?? (isSameVenue(event.venue, edited.venue) ? event.address : ''),
    cancelReason: edited.isCancelled ? edited.cancelReason : '',
    remindAt: getReminderTime(context, times, timeZone),
    revision: event.revision + 1,
  };
}

/** With the scope `following`, later events take only the fields that `update` names. */
export function updateEvent(
  context: Context,
  caller: Member,
  eventId: string,
  { scope, isNewVenue, ...fields }: EventUpdate,
): Promise<GroupEvent> {
  const { groupId, timeZone } = caller;
  const update: EventUpdate = Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  );
  return runTransaction(context, async (transaction) => {
    await lockGroup(transaction, groupId);
    const event = await lockEvent(transaction, eventId);
    await assertPlanWorks(transaction, groupId, update.plan, event.plan);
    const concertDate =
      event.type === 'rehearsal' && update.performanceId
        ? await getPerformanceDate(transaction, groupId, update.performanceId)
        : null;

    const laterEvents = scope === 'following' ? await lockFollowingEvents(transaction, event) : [];
    const edits = [event, ...laterEvents].map((before): EventEdit => {
      const dayOffset = countGroupDays(event.startsAt, before.startsAt, timeZone);
      const shiftedUpdate = shiftEventInput(update, dayOffset, timeZone);
      const after = applyUpdate(context, before, shiftedUpdate, timeZone);
      // A later date of the series that follows the chosen concert keeps its own link.
      if (before !== event && concertDate && after.startsAt > concertDate) {
        after.performanceId = before.performanceId;
      }
      return { before, after };
    });
    const rows = edits.map(({ after }) => after);
    const eventIds = rows.map(({ id }) => id);
    const previousUserIds = await listCalledUserIds(transaction, ...eventIds);

    await transaction.db
      .insert(events)
      .values(rows)
      .onConflictDoUpdate({ target: events.id, set: REPLACE_EVERY_COLUMN });
    if (event.type === 'performance') await updateLinkedPerformances(transaction, eventIds);
    await saveAudience(transaction, groupId, eventIds, update);
    if (update.isCancelled) await closeGuestNotices(transaction, groupId, eventIds);
    await notifyEventEdits(transaction, caller, edits, { previousUserIds, isNewVenue });

    // Correcting a past event must not recount it against today's roster.
    const now = context.clock.now();
    const recountedEvents = update.audience ? rows : rows.filter(({ startsAt }) => startsAt > now);
    await propagateEventChange(transaction, caller, recountedEvents);
    if (event.type === 'performance') await reindexGroup(transaction, groupId);
    return getEvent(transaction, caller, eventId);
  });
}
