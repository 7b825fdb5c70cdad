import { randomUUID } from 'node:crypto';
import type { Page } from '@ripieno/core/contracts/common';
import {
  EVENT_CHANGE_TOPICS,
  type EventInput,
  type EventSeriesInput,
  type EventUpdate,
  type GroupEvent,
} from '@ripieno/core/contracts/events';
import { findSeriesError, listSeriesDates } from '@ripieno/core/rules/eventSeries';
import { isSameVenue } from '@ripieno/core/rules/venues';
import { countDaysBetween } from '@ripieno/core/rules/wallClock';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { type Context, type Member, runTransaction } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { type EventRow, events } from '../../db/schema/events';
import { FieldError } from '../../errors';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { reindexGroup } from '../browse/reindexGroup';
import { lockGroup } from '../groups/lockGroup';
import { closeGuestNotices } from '../recruitment/writeNotices';
import { getGroupDate } from '../shared/groupTime';
import { buildSinglePage } from '../shared/pagination';
import { listCalledUserIds, saveAudience } from './audience';
import { applyAbsences } from './awayAnswers';
import { announceEvents, type EventEdit, notifyEventEdits } from './changeNotifications';
import { countGroupDays, parseEventTimes, shiftEventInput, updateEventTimes } from './eventTimes';
import {
  createLinkedPerformances,
  getPerformanceDate,
  updateLinkedPerformances,
} from './linkedPerformance';
import { assertPlanWorks } from './plan';
import { getEvent, listEventsById, lockEvent, lockFollowingEvents } from './readEvents';
import { getReminderTime, scheduleRsvpReminders } from './reminders';
import { refreshRsvpCounts } from './rsvpCounts';

/** Turns an insert of existing rows into one update with different values for each row. */
const REPLACE_EVERY_COLUMN = Object.fromEntries(
  Object.keys(getTableColumns(events)).map((key) => [
    key,
    sql`excluded.${sql.identifier(toSnakeCase(key))}`,
  ]),
);

async function propagateEventChange(
  transaction: Context,
  { groupId, timeZone }: Member,
  recountedEvents: EventRow[],
): Promise<void> {
  await applyAbsences(
    transaction,
    recountedEvents.map((event) => ({ ...event, timeZone })),
  );
  await refreshRsvpCounts(
    transaction,
    recountedEvents.map(({ id }) => id),
  );
  await scheduleRsvpReminders(transaction, groupId);
  await broadcastInvalidation(transaction, { groupId }, [...EVENT_CHANGE_TOPICS]);
}

async function listCreatedEventIds(
  { db }: Context,
  groupId: string,
  clientId: string | undefined,
): Promise<string[]> {
  if (!clientId) return [];
  const rows = await db
    .select({ id: events.id })
    .from(events)
    .where(and(eq(events.groupId, groupId), eq(events.clientId, clientId)));
  return rows.map(({ id }) => id);
}

/** Creates one copy of `input` for each of `dayOffsets`, or none. */
function insertEvents(
  context: Context,
  caller: Member,
  input: EventInput,
  dayOffsets: number[],
): Promise<GroupEvent[]> {
  const { groupId, timeZone } = caller;
  const seriesId = dayOffsets.length > 1 ? randomUUID() : null;
  return runTransaction(context, async (transaction) => {
    let rows = dayOffsets.map((dayOffset) => {
      const times = parseEventTimes(shiftEventInput(input, dayOffset, timeZone), timeZone);
      const remindAt = getReminderTime(context, times, timeZone);
      return { ...input, ...times, groupId, seriesId, remindAt };
    });
    const group = await lockGroup(transaction, groupId);
    const repeatedIds = await listCreatedEventIds(transaction, groupId, input.clientId);
    if (repeatedIds.length > 0) return listEventsById(transaction, caller, repeatedIds);

    await assertPlanWorks(transaction, groupId, input.plan);
    if (input.type === 'performance') {
      rows = await createLinkedPerformances(transaction, group, rows);
    } else if (input.performanceId) {
      const concertDate = await getPerformanceDate(transaction, groupId, input.performanceId);
      // A series can run past the concert that its earlier dates rehearse.
      rows = rows.map((row) =>
        seriesId && row.startsAt > concertDate ? { ...row, performanceId: null } : row,
      );
    }
    const newEvents = await transaction.db.insert(events).values(rows).returning();
    const eventIds = newEvents.map(({ id }) => id);
    await saveAudience(transaction, groupId, eventIds, input);
    if (input.isAnnounced) await announceEvents(transaction, caller, newEvents);
    await propagateEventChange(transaction, caller, newEvents);
    return listEventsById(transaction, caller, eventIds);
  });
}

export async function createEvent(
  context: Context,
  caller: Member,
  input: EventInput,
): Promise<GroupEvent> {
  return getOnlyRow(await insertEvents(context, caller, input, [0]));
}

export async function createEventSeries(
  context: Context,
  caller: Member,
  { everyWeeks, until, skippedDates = [], ...input }: EventSeriesInput,
): Promise<Page<GroupEvent>> {
  const { timeZone } = caller;
  const firstDate = getGroupDate(parseEventTimes(input, timeZone).startsAt, timeZone);
  const seriesError = findSeriesError({ firstDate, everyWeeks, until });
  if (seriesError) throw new FieldError('until', seriesError);

  const dayOffsets = listSeriesDates({ firstDate, everyWeeks, until })
    .filter((date) => !skippedDates.includes(date))
    .map((date) => countDaysBetween(firstDate, date));
  if (dayOffsets.length === 0) throw new FieldError('skippedDates', 'Keep at least one date.');
  return buildSinglePage(await insertEvents(context, caller, input, dayOffsets));
}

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
