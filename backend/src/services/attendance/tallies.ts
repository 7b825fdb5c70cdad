import type { EventSummary, Mark, Period } from '@ripieno/core/contracts/attendance';
import { shiftDate } from '@ripieno/core/rules/wallClock';
import { and, desc, eq, gte, isNotNull, lt, not, type SQL, sql } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { equalsAny } from '../../db/queries';
import { attendance } from '../../db/schema/attendance';
import { events, rsvps } from '../../db/schema/events';
import { formatGroupTime, getGroupDayStart } from '../shared/groupTime';

/** The condition for a left join from `attendance` to `rsvps`, which `tallyColumns` needs. */
export const isNoShowAnswer: SQL = sql`(
  ${attendance.mark} = 'absent' and ${rsvps.answer} = 'yes'
  and ${rsvps.eventId} = ${attendance.eventId} and ${rsvps.userId} = ${attendance.userId})`;

function countMark(mark: Mark): SQL<number> {
  return sql`count(*) filter (where ${attendance.mark} = ${mark})`.mapWith(Number);
}

export const tallyColumns = {
  present: countMark('present'),
  late: countMark('late'),
  absent: countMark('absent'),
  excused: countMark('excused'),
  noShow: sql`count(${rsvps.userId})`.mapWith(Number),
};

export interface CountedEvent extends EventSummary {
  performanceId: string | null;
}

/** The events of `period` that the caller may see and that are not cancelled, newest first. */
export async function listCountedEvents(
  { db }: Context,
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
        from ? gte(startsAt, getGroupDayStart(from, timeZone)) : undefined,
        to ? lt(startsAt, getGroupDayStart(shiftDate(to, 1), timeZone)) : undefined,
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
