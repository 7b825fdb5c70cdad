import type { Page } from '@ripieno/core/contracts/common';
import { type EventQuery, type GroupEvent, MAX_EVENT_DAYS } from '@ripieno/core/contracts/events';
import { subHours } from 'date-fns/subHours';
import { and, asc, desc, eq, gt, lt, lte, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { definePreparedQuery, getOnlyRow } from '../../db/queries';
import { eventParts, type EventRow, events, rsvps } from '../../db/schema/events';
import { groups } from '../../db/schema/groups';
import { memberships } from '../../db/schema/memberships';
import { NotFoundError } from '../../errors';
import { formatGroupTime } from '../shared/groupTime';
import { buildPage, decodeCursor, MIN_UUID, timeCursorSchema } from '../shared/pagination';
import { canSeeEvent, isCalledToEvent, isMemberRsvp } from './audience';
import { storedCounts, type StoredCounts, toRsvpCounts } from './rsvpCounts';

const DEFAULT_PAGE_SIZE = 200;

/** An element of the JSON array that `eventColumns` produces. Times are in epoch milliseconds. */
interface MemberEventRow extends Omit<GroupEvent, 'startsAt' | 'endsAt' | 'callAt' | 'rsvpCounts'> {
  startsAt: number;
  endsAt: number;
  callAt: number | null;
  timeZone: string;
  rsvpCounts: StoredCounts;
}

function toEpochMs(column: SQLWrapper): SQL {
  return sql`(date_part('epoch', ${column}) * 1000)::bigint`;
}

const eventColumns: Record<keyof MemberEventRow, SQLWrapper> = {
  id: events.id,
  groupId: events.groupId,
  seriesId: events.seriesId,
  type: events.type,
  title: events.title,
  startsAt: toEpochMs(events.startsAt),
  endsAt: toEpochMs(events.endsAt),
  callAt: toEpochMs(events.callAt),
  timeZone: groups.timeZone,
  replyBy: events.replyBy,
  venue: events.venue,
  address: events.address,
  dress: events.dress,
  notes: events.notes,
  plan: events.plan,
  audience: events.audience,
  audienceParts: sql`case when ${events.audience} = 'parts'
    then to_json(array(select ${eventParts.part} from ${eventParts} where ${eventParts.eventId} = ${events.id}))
    else '[]' end`,
  performanceId: events.performanceId,
  isCancelled: events.isCancelled,
  cancelReason: events.cancelReason,
  rsvpCounts: storedCounts,
  isCalled: isCalledToEvent,
  myAnswer: rsvps.answer,
  myReason: sql`coalesce(${rsvps.reason}, '')`,
};

type EventReader = (context: Context, values: Record<string, unknown>) => Promise<MemberEventRow[]>;

/**
 * Prepares a read of the events that the placeholder `userId` may see. They arrive as one JSON
 * value, because decoding a schedule cell by cell costs several times as much as the query.
 */
function defineEventReader(name: string, filter: SQL | undefined, order = asc): EventReader {
  const selection = Object.fromEntries(
    Object.entries(eventColumns).map(([key, column]) => [key, sql`${column}`.as(key)]),
  );
  const getQuery = definePreparedQuery((db) => {
    const page = db
      .select(selection)
      .from(events)
      .innerJoin(memberships, and(canSeeEvent, eq(memberships.userId, sql.placeholder('userId'))))
      .innerJoin(groups, eq(groups.id, memberships.groupId))
      .leftJoin(rsvps, isMemberRsvp)
      .where(filter)
      .orderBy(order(events.startsAt), order(events.id))
      .limit(sql.placeholder('rowLimit'))
      .as('page');
    return db
      .select({ rows: sql<MemberEventRow[] | null>`json_agg(page)` })
      .from(page)
      .prepare(name);
  });
  return async ({ db }, values) =>
    getOnlyRow(await getQuery(db).execute({ rowLimit: null, ...values })).rows ?? [];
}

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
  sql`${events.id} = any(${sql.placeholder('eventIds')})`,
);

/** Only replaces keys of `row`: in V8, adding one after a spread is a slow path. */
function toGroupEvent(row: MemberEventRow): GroupEvent {
  const { startsAt, endsAt, callAt, timeZone } = row;
  return {
    ...row,
    startsAt: formatGroupTime(new Date(startsAt), timeZone),
    endsAt: formatGroupTime(new Date(endsAt), timeZone),
    callAt: callAt === null ? null : formatGroupTime(new Date(callAt), timeZone),
    rsvpCounts: toRsvpCounts(row.rsvpCounts),
  };
}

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
    toItem: toGroupEvent,
    toKeyset: ({ startsAt, id }) => [new Date(startsAt), id],
  });
}

export async function listEventsById(
  context: Context,
  { userId }: Member,
  eventIds: string[],
): Promise<GroupEvent[]> {
  return (await readEventsById(context, { userId, eventIds })).map(toGroupEvent);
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
