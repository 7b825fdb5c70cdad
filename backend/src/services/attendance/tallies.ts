import type { EventSummary, Mark, Period, Tally } from '@ripieno/core/contracts/attendance';
import { and, count, desc, eq, gte, isNotNull, lt, not, type SQL, sql } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { equalsAny } from '../../db/queries';
import { attendance } from '../../db/schema/attendance';
import { events, rsvps } from '../../db/schema/events';
import {
  formatGroupTime,
  getGroupDate,
  getGroupDayEnd,
  getGroupDayStart,
} from '../shared/groupTime';

function countMark(mark: Mark): SQL<number> {
  return sql`count(*) filter (where ${attendance.mark} = ${mark})`.mapWith(Number);
}

export const markCountColumns = {
  present: countMark('present'),
  late: countMark('late'),
  absent: countMark('absent'),
  excused: countMark('excused'),
};

/** The condition for a join from `attendance` to the yes that preceded an absence. */
export const isNoShowAnswer = and(
  eq(attendance.mark, 'absent'),
  eq(rsvps.answer, 'yes'),
  eq(rsvps.eventId, attendance.eventId),
  eq(rsvps.userId, attendance.userId),
);

export interface Tallies {
  byEventId: Map<string, Tally>;
  byUserId: Map<string, Tally>;
  byPartId: Map<string | null, Tally>;
}

export interface CountedEvent extends EventSummary {
  performanceId: string | null;
}

/** The events of `period`, up to today, that the caller may see and are not cancelled, newest first. */
export async function listCountedEvents(
  { db, clock }: Context,
  { groupId, timeZone, guestPerformanceId }: Member,
  { from, to }: Period,
): Promise<CountedEvent[]> {
  const { id, type, title, startsAt, performanceId } = events;
  const rows = await db
    .select({ eventId: id, type, title, startsAt, performanceId })
    .from(events)
    .where(
      and(
        eq(events.groupId, groupId),
        not(events.isCancelled),
        // Marks may be made ahead of an event, but they count only from its day.
        lt(startsAt, getGroupDayEnd(getGroupDate(clock.now(), timeZone), timeZone)),
        from ? gte(startsAt, getGroupDayStart(from, timeZone)) : undefined,
        to ? lt(startsAt, getGroupDayEnd(to, timeZone)) : undefined,
        guestPerformanceId ? eq(performanceId, guestPerformanceId) : undefined,
      ),
    )
    .orderBy(desc(startsAt), desc(id));
  return rows.map((row) => ({ ...row, startsAt: formatGroupTime(row.startsAt, timeZone) }));
}

/** A condition on `attendance`. */
export function isMarkAt(countedEvents: EventSummary[]): SQL {
  const eventIds = countedEvents.map((event) => event.eventId);
  return sql`(${equalsAny(attendance.eventId, eventIds)} and ${isNotNull(attendance.mark)})`;
}

/** One pass over the marks gives all three breakdowns, so their totals always agree. */
export async function computeTallies(
  { db }: Context,
  countedEvents: EventSummary[],
): Promise<Tallies> {
  const { eventId, userId, partId } = attendance;
  // In each result row, the ids outside its own grouping set are null.
  const groupingSets = sql`grouping sets (${eventId}, ${userId}, ${partId})`;
  const key = sql<string | null>`coalesce(${eventId}, ${userId}, ${partId})`;
  const markRows = await db
    .select({ key, eventId, userId, counts: markCountColumns })
    .from(attendance)
    .where(isMarkAt(countedEvents))
    .groupBy(groupingSets);
  // A query of its own, so that only absences are joined to their answers.
  const noShowRows = await db
    .select({ key, noShow: count() })
    .from(attendance)
    .innerJoin(rsvps, isNoShowAnswer)
    .where(isMarkAt(countedEvents))
    .groupBy(groupingSets);
  const noShowCounts = new Map(noShowRows.map((row) => [row.key, row.noShow]));

  const tallies: Tallies = { byEventId: new Map(), byUserId: new Map(), byPartId: new Map() };
  for (const row of markRows) {
    const tally = { ...row.counts, noShow: noShowCounts.get(row.key) ?? 0 };
    if (row.eventId) tallies.byEventId.set(row.eventId, tally);
    else if (row.userId) tallies.byUserId.set(row.userId, tally);
    else tallies.byPartId.set(row.key, tally);
  }
  return tallies;
}
