import type { MarkEdit, RollCall } from '@ripieno/core/contracts/attendance';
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

export async function getRollCall(
  context: Context,
  caller: Member,
  eventId: string,
): Promise<RollCall> {
  const { endsAt } = await getEvent(context, caller, eventId);
  const calledUserIds = new Set(await listCalledUserIds(context, eventId));
  const marks = await listMarkEdits(context, eventId, isNotNull(attendance.mark));
  const people = await context.db
    .select({ ...personColumns, answer: rsvps.answer, reason: rsvps.reason })
    .from(users)
    .leftJoin(memberships, isMembershipIn(caller.groupId))
    .leftJoin(rsvps, and(eq(rsvps.eventId, eventId), eq(rsvps.userId, users.id)))
    .where(equalsAny(users.id, [...calledUserIds, ...marks.map((mark) => mark.userId)]))
    .orderBy(users.displayName, users.id);
  const members = people.map((person) => ({
    ...person,
    isCalled: calledUserIds.has(person.userId),
  }));
  return { endsAt, members, marks };
}
