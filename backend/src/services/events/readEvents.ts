import type { Page } from '@ripieno/core/contracts/common';
import type { EventQuery, GroupEvent, RsvpAnswer } from '@ripieno/core/contracts/events';
import { and, asc, desc, eq, gt, lt, lte, sql } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { definePreparedQuery } from '../../db/queries';
import { events, rsvps } from '../../db/schema/events';
import { NotFoundError } from '../../errors';
import { canSeePerformance } from '../members/access';
import { formatGroupTime } from '../shared/groupTime';
import { buildPage, decodeCursor, MIN_UUID, timeCursorSchema } from '../shared/pagination';
import { toRsvpCounts } from './rsvpCounts';

const DEFAULT_PAGE_SIZE = 200;

interface EventRow {
  event: typeof events.$inferSelect;
  myAnswer: RsvpAnswer | null;
}

const eventColumns = { event: events, myAnswer: rsvps.answer };
const isMyRsvp = and(eq(rsvps.eventId, events.id), eq(rsvps.userId, sql.placeholder('userId')));
const keyset = sql`(${events.startsAt}, ${events.id})`;
const cursorKeyset = sql`(${sql.placeholder('cursorTime')}::timestamptz, ${sql.placeholder('cursorId')}::uuid)`;
const guestPerformanceId = sql`${sql.placeholder('guestPerformanceId')}::uuid`;
const isVisible = and(
  eq(events.groupId, sql.placeholder('groupId')),
  sql`(${guestPerformanceId} is null or ${events.performanceId} = ${guestPerformanceId})`,
);

const getUpcomingQuery = definePreparedQuery((db) =>
  db
    .select(eventColumns)
    .from(events)
    .leftJoin(rsvps, isMyRsvp)
    .where(and(isVisible, gt(events.endsAt, sql.placeholder('now')), gt(keyset, cursorKeyset)))
    .orderBy(asc(events.startsAt), asc(events.id))
    .limit(sql.placeholder('rowLimit'))
    .prepare('list_upcoming_events'),
);

const getPastQuery = definePreparedQuery((db) =>
  db
    .select(eventColumns)
    .from(events)
    .leftJoin(rsvps, isMyRsvp)
    .where(and(isVisible, lte(events.endsAt, sql.placeholder('now')), lt(keyset, cursorKeyset)))
    .orderBy(desc(events.startsAt), desc(events.id))
    .limit(sql.placeholder('rowLimit'))
    .prepare('list_past_events'),
);

const getEventQuery = definePreparedQuery((db) =>
  db
    .select(eventColumns)
    .from(events)
    .leftJoin(rsvps, isMyRsvp)
    .where(eq(events.id, sql.placeholder('eventId')))
    .prepare('get_event'),
);

function toGroupEvent({ event, myAnswer }: EventRow, timeZone: string): GroupEvent {
  return {
    ...event,
    startsAt: formatGroupTime(event.startsAt, timeZone),
    endsAt: formatGroupTime(event.endsAt, timeZone),
    callAt: event.callAt && formatGroupTime(event.callAt, timeZone),
    rsvpCounts: toRsvpCounts(event),
    myAnswer,
  };
}

export async function listEvents(
  { db, clock }: Context,
  caller: Member,
  { period, cursor, limit = DEFAULT_PAGE_SIZE }: EventQuery,
): Promise<Page<GroupEvent>> {
  const isUpcoming = period === 'upcoming';
  const firstKeyset = [isUpcoming ? '-infinity' : 'infinity', MIN_UUID];
  const [cursorTime, cursorId] = decodeCursor(timeCursorSchema, cursor) ?? firstKeyset;
  const query = isUpcoming ? getUpcomingQuery(db) : getPastQuery(db);
  const now = clock.now();
  const rows = await query.execute({ ...caller, now, cursorTime, cursorId, rowLimit: limit + 1 });
  return buildPage(rows, limit, {
    toItem: (row) => toGroupEvent(row, caller.timeZone),
    toKeyset: ({ event }) => [event.startsAt, event.id],
  });
}

export async function getEvent(
  { db }: Context,
  caller: Member,
  eventId: string,
): Promise<GroupEvent> {
  const [row] = await getEventQuery(db).execute({ userId: caller.userId, eventId });
  if (!row || !canSeePerformance(caller, row.event.performanceId)) throw new NotFoundError('event');
  return toGroupEvent(row, caller.timeZone);
}

/** Reads an event and holds its row lock until the transaction ends. */
export async function lockEvent(transaction: Context, eventId: string): Promise<EventRow['event']> {
  const [event] = await transaction.db
    .select()
    .from(events)
    .where(eq(events.id, eventId))
    .for('no key update');
  if (!event) throw new NotFoundError('event');
  return event;
}
