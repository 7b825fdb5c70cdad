import type {
  AttendanceGrid,
  AttendanceReport,
  MissedRehearsals,
  Period,
} from '@ripieno/core/contracts/attendance';
import { countMissed, EMPTY_TALLY, sumTallies } from '@ripieno/core/rules/attendance';
import { and, desc, eq } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { equalsAny } from '../../db/queries';
import { users } from '../../db/schema/accounts';
import { attendance } from '../../db/schema/attendance';
import { events } from '../../db/schema/events';
import { memberships } from '../../db/schema/memberships';
import { performances } from '../../db/schema/performances';
import { listParts } from '../groups/parts';
import { listActiveMembers } from '../members/access';
import { isMembershipIn, personColumns } from '../members/people';
import { formatGroupTime } from '../shared/groupTime';
import { computeTallies, type CountedEvent, listCountedEvents, type Tallies } from './tallies';

async function listMemberRows(
  context: Context,
  groupId: string,
  { byUserId }: Tallies,
): Promise<AttendanceReport['members']> {
  const activeMembers = await listActiveMembers(context, groupId);
  const people = await context.db
    .select(personColumns)
    .from(users)
    .leftJoin(memberships, isMembershipIn(groupId))
    .where(equalsAny(users.id, [...activeMembers.map(({ userId }) => userId), ...byUserId.keys()]))
    .orderBy(users.displayName, users.id);
  return people.map((person) => ({ ...person, tally: byUserId.get(person.userId) ?? EMPTY_TALLY }));
}

async function listSectionRows(
  context: Context,
  groupId: string,
  { byPartId }: Tallies,
): Promise<AttendanceReport['sections']> {
  const groupParts = await listParts(context, groupId);
  return [...groupParts, { id: null, name: null }].flatMap(({ id, name }) => {
    const tally = byPartId.get(id);
    return tally ? [{ part: name, tally }] : [];
  });
}

async function listRehearsedConcerts(
  { db }: Context,
  timeZone: string,
  markedEvents: CountedEvent[],
): Promise<AttendanceReport['concerts']> {
  const performanceIds = markedEvents
    .filter((event) => event.type === 'rehearsal')
    .flatMap((event) => event.performanceId ?? []);
  const rows = await db
    .select({ performanceId: performances.id, title: performances.title, date: performances.date })
    .from(performances)
    .where(equalsAny(performances.id, performanceIds))
    .orderBy(desc(performances.date));
  return rows.map((row) => ({ ...row, date: formatGroupTime(row.date, timeZone) }));
}

export async function getAttendanceReport(
  context: Context,
  caller: Member,
  period: Period,
): Promise<AttendanceReport> {
  const countedEvents = await listCountedEvents(context, caller, period);
  const tallies = await computeTallies(context, countedEvents);
  const markedEvents = countedEvents.flatMap((event) => {
    const tally = tallies.byEventId.get(event.eventId);
    return tally ? [{ ...event, tally }] : [];
  });
  return {
    tally: sumTallies([...tallies.byEventId.values()]),
    events: markedEvents,
    members: await listMemberRows(context, caller.groupId, tallies),
    sections: await listSectionRows(context, caller.groupId, tallies),
    concerts: await listRehearsedConcerts(context, caller.timeZone, markedEvents),
  };
}

export async function getAttendanceGrid(
  { db }: Context,
  groupId: string,
  eventIds: string[],
): Promise<AttendanceGrid> {
  const rows = await db
    .select({ eventId: attendance.eventId, userId: attendance.userId, mark: attendance.mark })
    .from(attendance)
    .innerJoin(events, eq(events.id, attendance.eventId))
    .where(and(eq(events.groupId, groupId), equalsAny(events.id, eventIds)));
  return { marks: rows.flatMap(({ mark, ...ids }) => (mark ? [{ ...ids, mark }] : [])) };
}

/** Counts every marked rehearsal of the concert, whatever period the report shows. */
export async function getMissedRehearsals(
  context: Context,
  caller: Member,
  performanceId: string,
): Promise<MissedRehearsals> {
  const countedEvents = await listCountedEvents(context, caller, {});
  const rehearsals = countedEvents.filter(
    (event) => event.type === 'rehearsal' && event.performanceId === performanceId,
  );
  const tallies = await computeTallies(context, rehearsals);
  const members = await listMemberRows(context, caller.groupId, tallies);
  return {
    members: members
      .filter(({ isActive, tally }) => isActive && countMissed(tally) > 0)
      .sort((first, second) => countMissed(second.tally) - countMissed(first.tally)),
  };
}
