import type { MarkEdit, RollCall } from '@ripieno/core/contracts/attendance';
import { isAttendanceLocked } from '@ripieno/core/rules/locks';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { equalsAny } from '../../db/queries';
import { users } from '../../db/schema/accounts';
import { attendance } from '../../db/schema/attendance';
import { rsvps } from '../../db/schema/events';
import { memberships } from '../../db/schema/memberships';
import { listCalledUserIds } from '../events/audience';
import { getEvent } from '../events/readEvents';
import { isMembershipIn, personColumns } from '../members/people';

export async function listMarkEdits(
  { db }: Context,
  eventId: string,
  condition: SQL,
): Promise<MarkEdit[]> {
  const { userId, mark, clientId, editedAt } = attendance;
  const rows = await db
    .select({ userId, mark, clientId, editedAt })
    .from(attendance)
    .where(and(eq(attendance.eventId, eventId), condition));
  return rows.map((row) => ({ ...row, editedAt: row.editedAt.toISOString() }));
}

export async function hasMarks({ db }: Context, eventIds: string[]): Promise<boolean> {
  const isMark = and(equalsAny(attendance.eventId, eventIds), isNotNull(attendance.mark));
  return (await db.$count(attendance, isMark)) > 0;
}

export async function getRollCall(
  context: Context,
  caller: Member,
  eventId: string,
): Promise<RollCall> {
  const { endsAt } = await getEvent(context, caller, eventId);
  const calledUserIds = new Set(await listCalledUserIds(context, eventId));
  const marks = await listMarkEdits(context, eventId, isNotNull(attendance.mark));
  const markedUserIds = new Set(marks.map((mark) => mark.userId));
  const people = await context.db
    .select({
      ...personColumns,
      answer: rsvps.answer,
      reason: rsvps.reason,
      joinedAt: memberships.joinedAt,
    })
    .from(users)
    .leftJoin(memberships, isMembershipIn(caller.groupId))
    .leftJoin(rsvps, and(eq(rsvps.eventId, eventId), eq(rsvps.userId, users.id)))
    .where(equalsAny(users.id, [...calledUserIds, ...markedUserIds]))
    .orderBy(users.displayName, users.id);
  // Someone may attend before they join, so they are listed for as long as they can be marked.
  const isOpen = !isAttendanceLocked(endsAt, context.clock.now());
  const members = people
    .map(({ joinedAt, ...person }) => ({
      ...person,
      isCalled: calledUserIds.has(person.userId),
      hasJoinedLater: joinedAt !== null && joinedAt > new Date(endsAt),
    }))
    .filter(({ userId, hasJoinedLater }) => isOpen || !hasJoinedLater || markedUserIds.has(userId));
  return { endsAt, members, marks };
}
