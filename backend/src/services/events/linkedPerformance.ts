import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { equalsAny } from '../../db/queries';
import { events } from '../../db/schema/events';
import { performances } from '../../db/schema/performances';
import { FieldError } from '../../errors';

interface MirroredFields {
  title: string;
  startsAt: Date;
  venue: string;
}

/** The fields of a performance that its event lacks. */
export type PerformanceDetails = Pick<
  typeof performances.$inferInsert,
  'conductor' | 'description' | 'ticketUrl'
>;

/** Creates a draft performance for each new event, and returns the events with their link. */
export async function createLinkedPerformances<Event extends MirroredFields>(
  transaction: Context,
  group: { id: string; region: string },
  newEvents: Event[],
  details?: PerformanceDetails,
): Promise<Event[]> {
  const linkedEvents = newEvents.map((event) => ({ ...event, performanceId: randomUUID() }));
  await transaction.db.insert(performances).values(
    linkedEvents.map(({ performanceId, title, startsAt, venue }) => ({
      ...details,
      id: performanceId,
      groupId: group.id,
      region: group.region,
      title,
      date: startsAt,
      venue,
    })),
  );
  return linkedEvents;
}

/** Copies the mirrored fields from `performance` events that have just been edited. */
export async function updateLinkedPerformances(
  transaction: Context,
  eventIds: string[],
): Promise<void> {
  await transaction.db
    .update(performances)
    .set({ title: events.title, date: events.startsAt, venue: events.venue })
    .from(events)
    .where(and(equalsAny(events.id, eventIds), eq(events.performanceId, performances.id)));
}

/** Refuses a performance of another group. */
export async function getPerformanceDate(
  { db }: Context,
  groupId: string,
  performanceId: string,
): Promise<Date> {
  const [performance] = await db
    .select({ date: performances.date })
    .from(performances)
    .where(and(eq(performances.id, performanceId), eq(performances.groupId, groupId)));
  if (!performance) throw new FieldError('performanceId', 'Choose one of this group’s concerts.');
  return performance.date;
}
