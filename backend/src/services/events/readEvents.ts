import type { Page } from '@ripieno/core/contracts/common';
import { type EventQuery, type GroupEvent, MAX_EVENT_DAYS } from '@ripieno/core/contracts/events';
import { subHours } from 'date-fns/subHours';
import { and, desc, eq, gt, lt, lte, sql } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { equalsAny } from '../../db/queries';
import { events } from '../../db/schema/events';
import { NotFoundError } from '../../errors';
import { buildPage, decodeCursor, MIN_UUID, timeCursorSchema } from '../shared/pagination';
import { defineEventReader } from './eventReader';

const DEFAULT_PAGE_SIZE = 200;

const keyset = sql`(${events.startsAt}, ${events.id})`;
const cursorKeyset = sql`(${sql.placeholder('cursorTime')}::timestamptz, ${sql.placeholder('cursorId')}::uuid)`;
const isUpcoming = and(gt(events.endsAt, sql.placeholder('now')), gt(keyset, cursorKeyset));
const isPast = and(lte(events.endsAt, sql.placeholder('now')), lt(keyset, cursorKeyset));
const isInGroup = eq(events.groupId, sql.placeholder('groupId'));

const groupReaders = {
  upcoming: defineEventReader('list_upcoming_events', and(isInGroup, isUpcoming)),
  past: defineEventReader('list_past_events', and(isInGroup, isPast), desc),
};
const allGroupsReaders = {
  upcoming: defineEventReader('list_my_upcoming_events', isUpcoming),
  past: defineEventReader('list_my_past_events', isPast, desc),
};
const readEventsById = defineEventReader(
  'list_events_by_id',
  equalsAny(events.id, sql.placeholder('eventIds')),
);

/** Without `groupId`, merges the schedules of all of the user's groups. */
export async function listEvents(
  context: Context,
  { userId, groupId }: { userId: string; groupId?: string },
  { period, cursor, limit = DEFAULT_PAGE_SIZE }: EventQuery,
): Promise<Page<GroupEvent>> {
  const now = context.clock.now();
  // No event that started earlier can still be running, so the index scan skips the history.
  const firstTime = period === 'upcoming' ? subHours(now, 24 * MAX_EVENT_DAYS) : now;
  const [cursorTime, cursorId] = decodeCursor(timeCursorSchema, cursor) ?? [firstTime, MIN_UUID];
  const readRows = (groupId ? groupReaders : allGroupsReaders)[period];
  const values = { userId, groupId, now, cursorTime, cursorId, rowLimit: limit + 1 };
  return buildPage(await readRows(context, values), limit, {
    toItem: (event) => event,
    toKeyset: ({ startsAt, id }) => [new Date(startsAt), id],
  });
}

export function listEventsById(
  context: Context,
  { userId }: Member,
  eventIds: string[],
): Promise<GroupEvent[]> {
  return readEventsById(context, { userId, eventIds });
}

export async function getEvent(
  context: Context,
  caller: Member,
  eventId: string,
): Promise<GroupEvent> {
  const [event] = await listEventsById(context, caller, [eventId]);
  if (!event) throw new NotFoundError('event');
  return event;
}
