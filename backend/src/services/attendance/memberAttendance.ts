import {
  MARKS,
  type MemberAttendance,
  type Period,
  type Tally,
} from '@ripieno/core/contracts/attendance';
import { EMPTY_TALLY, getAttendanceRate, sumTallies } from '@ripieno/core/rules/attendance';
import { groupBy } from '@ripieno/core/rules/collections';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { and, count, eq, type SQL } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { users } from '../../db/schema/accounts';
import { attendance } from '../../db/schema/attendance';
import { rsvps } from '../../db/schema/events';
import { memberships } from '../../db/schema/memberships';
import { NotFoundError } from '../../errors';
import { assertManager } from '../members/access';
import { isMembershipIn } from '../members/people';
import { isMarkAt, isNoShowAnswer, listCountedEvents, markCountColumns } from './tallies';

interface EventTallies {
  startsAt: string;
  memberTally: Tally;
  groupTally: Tally;
}

/** Only the group's rates are read from these, so its no-shows are not counted. */
async function tallyGroupByEvent({ db }: Context, isCounted: SQL): Promise<Map<string, Tally>> {
  const rows = await db
    .select({ eventId: attendance.eventId, counts: markCountColumns })
    .from(attendance)
    .where(isCounted)
    .groupBy(attendance.eventId);
  return new Map(rows.map(({ eventId, counts }) => [eventId, { ...EMPTY_TALLY, ...counts }]));
}

async function tallyMemberByEvent(
  { db }: Context,
  isCounted: SQL,
  userId: string,
): Promise<Map<string, Tally>> {
  const rows = await db
    .select({
      eventId: attendance.eventId,
      tally: { ...markCountColumns, noShow: count(rsvps.userId) },
    })
    .from(attendance)
    .leftJoin(rsvps, isNoShowAnswer)
    .where(and(isCounted, eq(attendance.userId, userId)))
    .groupBy(attendance.eventId);
  return new Map(rows.map(({ eventId, tally }) => [eventId, tally]));
}

function computeRates(rows: EventTallies[]): Pick<MemberAttendance, 'rate' | 'groupRate'> {
  return {
    rate: getAttendanceRate(sumTallies(rows.map((row) => row.memberTally))),
    groupRate: getAttendanceRate(sumTallies(rows.map((row) => row.groupTally))),
  };
}

function computeMonthlyRates(rows: EventTallies[]): MemberAttendance['months'] {
  const rowsByMonth = groupBy(rows.toReversed(), (row) => formatDate(row.startsAt, 'yyyy-MM-01'));
  return Array.from(rowsByMonth, ([month, monthRows]) => ({ month, ...computeRates(monthRows) }));
}

/** Holds one member's marks and the group's pooled rates, and nothing about any other member. */
export async function getMemberAttendance(
  context: Context,
  caller: Member,
  userId: string,
  period: Period,
): Promise<MemberAttendance> {
  if (userId !== caller.userId) assertManager(caller);
  const countedEvents = await listCountedEvents(context, caller, period);
  const isCounted = isMarkAt(countedEvents);
  const groupTallies = await tallyGroupByEvent(context, isCounted);
  const memberTallies = await tallyMemberByEvent(context, isCounted, userId);
  const [person] = await context.db
    .select({ displayName: users.displayName, membershipId: memberships.id })
    .from(users)
    .leftJoin(memberships, isMembershipIn(caller.groupId))
    .where(eq(users.id, userId));
  if (!person || (!person.membershipId && memberTallies.size === 0))
    throw new NotFoundError('member');

  const rows = countedEvents.flatMap((event) => {
    const groupTally = groupTallies.get(event.eventId);
    const memberTally = memberTallies.get(event.eventId) ?? EMPTY_TALLY;
    return groupTally ? [{ ...event, groupTally, memberTally }] : [];
  });
  return {
    displayName: person.displayName,
    tally: sumTallies([...memberTallies.values()]),
    ...computeRates(rows),
    months: computeMonthlyRates(rows),
    marks: rows.flatMap(({ memberTally, groupTally, ...event }) => {
      const mark = MARKS.find((candidate) => memberTally[candidate] > 0);
      const isNoShow = memberTally.noShow > 0;
      return mark ? [{ ...event, mark, isNoShow, groupRate: getAttendanceRate(groupTally) }] : [];
    }),
  };
}
