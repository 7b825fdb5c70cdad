import { randomUUID } from 'node:crypto';
import type { Page } from '@ripieno/core/contracts/common';
import type { EventInput, EventSeriesInput, GroupEvent } from '@ripieno/core/contracts/events';
import { findSeriesError, listSeriesDates } from '@ripieno/core/rules/eventSeries';
import { countDaysBetween } from '@ripieno/core/rules/wallClock';
import { and, eq } from 'drizzle-orm';
import { type Context, type Member, runTransaction } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { events } from '../../db/schema/events';
import { FieldError } from '../../errors';
import { lockGroup } from '../groups/lockGroup';
import { getGroupDate } from '../shared/groupTime';
import { buildSinglePage } from '../shared/pagination';
import { saveAudience } from './audience';
import { announceEvents } from './changeNotifications';
import { parseEventTimes, shiftEventInput } from './eventTimes';
import {
  createLinkedPerformances,
  getPerformanceDate,
  type PerformanceDetails,
} from './linkedPerformance';
import { assertPlanWorks } from './plan';
import { propagateEventChange } from './propagateEventChange';
import { listEventsById } from './readEvents';
import { getReminderTime } from './reminders';

/** The events that an earlier request with `clientId` created. Call it under `lockGroup`. */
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
  performanceDetails?: PerformanceDetails,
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
      rows = await createLinkedPerformances(transaction, group, rows, performanceDetails);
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
  performanceDetails?: PerformanceDetails,
): Promise<GroupEvent> {
  return getOnlyRow(await insertEvents(context, caller, input, [0], performanceDetails));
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
