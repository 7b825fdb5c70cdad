import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { events } from '../../db/schema/events';
import { performances } from '../../db/schema/performances';
import { isPerformanceEvent } from '../concerts/readConcerts';
import { getGroupInstant, getGroupWallClock } from '../shared/groupTime';

/**
 * Keeps the wall clock of concerts entered as history when the group's time zone changes. One
 * without a time is stored at midnight, so it would otherwise gain a time or change its day.
 */
export async function moveHistoryDates(
  { db }: Context,
  groupId: string,
  timeZones: { from: string; to: string },
): Promise<void> {
  const rows = await db
    .select({ id: performances.id, date: performances.date })
    .from(performances)
    .leftJoin(events, isPerformanceEvent)
    .where(and(eq(performances.groupId, groupId), isNull(events.id)));
  const performanceIds = rows.map(({ id }) => id);
  const dates = rows.map(({ date }) =>
    getGroupInstant(getGroupWallClock(date, timeZones.from), timeZones.to).toISOString(),
  );
  await db.execute(sql`
    update ${performances} set date = moved.date
    from unnest(${sql.param(performanceIds)}::uuid[], ${sql.param(dates)}::timestamptz[]) as moved(id, date)
    where ${performances.id} = moved.id`);
}
