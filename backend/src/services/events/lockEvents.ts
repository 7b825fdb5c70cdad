import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context';
import { type EventRow, events } from '../../db/schema/events';
import { NotFoundError } from '../../errors';

/** Reads an event and holds its row lock until the transaction ends. */
export async function lockEvent(transaction: Context, eventId: string): Promise<EventRow> {
  const [event] = await transaction.db
    .select()
    .from(events)
    .where(eq(events.id, eventId))
    .for('no key update');
  if (!event) throw new NotFoundError('event');
  return event;
}

/** Locks the events that come after `event` in its series and have not started. */
export async function lockFollowingEvents(
  transaction: Context,
  event: EventRow,
): Promise<EventRow[]> {
  if (!event.seriesId) return [];
  return transaction.db
    .select()
    .from(events)
    .where(
      and(
        eq(events.groupId, event.groupId),
        eq(events.seriesId, event.seriesId),
        gt(events.startsAt, event.startsAt),
        gt(events.startsAt, transaction.clock.now()),
      ),
    )
    .orderBy(events.startsAt)
    .for('no key update');
}
