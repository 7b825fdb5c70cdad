import type { GroupEvent } from '@ripieno/core/contracts/events';
import { and, asc, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context';
import { type ColumnValues, defineColumnarQuery, getCell } from '../../db/columnarQuery';
import { eventParts, events, rsvps } from '../../db/schema/events';
import { groups } from '../../db/schema/groups';
import { memberships } from '../../db/schema/memberships';
import { formatGroupTime } from '../shared/groupTime';
import { canSeeEvent, isCalledToEvent, isMemberRsvp } from './audience';
import { storedCounts, type StoredCounts, toRsvpCounts } from './rsvpCounts';

/** The values of `eventColumns` for one event. Times are in epoch milliseconds. */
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

function toGroupEvent(columns: ColumnValues<MemberEventRow>, index: number): GroupEvent {
  const timeZone = getCell(columns.timeZone, index);
  const callAt = getCell(columns.callAt, index);
  return {
    id: getCell(columns.id, index),
    groupId: getCell(columns.groupId, index),
    seriesId: getCell(columns.seriesId, index),
    type: getCell(columns.type, index),
    title: getCell(columns.title, index),
    startsAt: formatGroupTime(getCell(columns.startsAt, index), timeZone),
    endsAt: formatGroupTime(getCell(columns.endsAt, index), timeZone),
    callAt: callAt === null ? null : formatGroupTime(callAt, timeZone),
    replyBy: getCell(columns.replyBy, index),
    venue: getCell(columns.venue, index),
    address: getCell(columns.address, index),
    dress: getCell(columns.dress, index),
    notes: getCell(columns.notes, index),
    plan: getCell(columns.plan, index),
    audience: getCell(columns.audience, index),
    audienceParts: getCell(columns.audienceParts, index),
    performanceId: getCell(columns.performanceId, index),
    isCancelled: getCell(columns.isCancelled, index),
    cancelReason: getCell(columns.cancelReason, index),
    rsvpCounts: toRsvpCounts(getCell(columns.rsvpCounts, index)),
    isCalled: getCell(columns.isCalled, index),
    myAnswer: getCell(columns.myAnswer, index),
    myReason: getCell(columns.myReason, index),
  };
}

type EventReader = (context: Context, values: Record<string, unknown>) => Promise<GroupEvent[]>;

/** Prepares a read of the events that the placeholder `userId` may see. */
export function defineEventReader(name: string, filter: SQL | undefined, order = asc): EventReader {
  const readEvents = defineColumnarQuery<MemberEventRow, GroupEvent>({
    name,
    columns: eventColumns,
    buildQuery: (selection) =>
      selection
        .from(events)
        .innerJoin(memberships, and(canSeeEvent, eq(memberships.userId, sql.placeholder('userId'))))
        .innerJoin(groups, eq(groups.id, memberships.groupId))
        .leftJoin(rsvps, isMemberRsvp)
        .where(filter)
        .orderBy(order(events.startsAt), order(events.id))
        .limit(sql.placeholder('rowLimit')),
    toItem: toGroupEvent,
  });
  return ({ db }, values) => readEvents(db, { rowLimit: null, ...values });
}
