import type { MarkEdit, SavedMarks } from '@ripieno/core/contracts/attendance';
import type { ServerMessage } from '@ripieno/core/contracts/socket';
import { selectLatestMarks } from '@ripieno/core/rules/attendance';
import { splitIntoChunks } from '@ripieno/core/rules/collections';
import { ATTENDANCE_EDIT_DAYS, isAttendanceLocked } from '@ripieno/core/rules/locks';
import { and, eq, sql } from 'drizzle-orm';
import { type Context, type Member, runTransaction } from '../../context';
import { equalsAny, isLaterEdit } from '../../db/queries';
import { users } from '../../db/schema/accounts';
import { attendance } from '../../db/schema/attendance';
import { parts } from '../../db/schema/groups';
import { memberships } from '../../db/schema/memberships';
import { RuleError } from '../../errors';
import { type Broadcast, sendBroadcasts } from '../../realtime/broadcast';
import { listCalledUserIds } from '../events/audience';
import { lockEvent } from '../events/lockEvents';
import { listActiveMembers } from '../members/access';
import { isMembershipIn } from '../members/people';
import { capEditTime, claimClientIds } from '../shared/operations';
import { listMarkEdits } from './rollCall';

// Keeps a message under the NOTIFY payload limit with the longest clientIds.
const MARKS_PER_MESSAGE = 20;

/**
 * Those called, and those who already have a row: a former member's mark can still be corrected.
 */
async function findMarkableUserIds(
  transaction: Context,
  eventId: string,
  userIds: string[],
): Promise<Set<string>> {
  const calledUserIds = await listCalledUserIds(transaction, eventId);
  const marks = await listMarkEdits(transaction, eventId, equalsAny(attendance.userId, userIds));
  return new Set([...calledUserIds, ...marks.map((mark) => mark.userId)]);
}

/** Names only people who have belonged to the group, because `userIds` is the caller's input. */
async function describeUncalled(
  { db }: Context,
  groupId: string,
  userIds: string[],
): Promise<string> {
  const people = await db
    .select({ displayName: users.displayName })
    .from(users)
    .innerJoin(memberships, isMembershipIn(groupId))
    .where(equalsAny(users.id, userIds))
    .orderBy(users.displayName);
  if (people.length === 0) return 'Only members who are called to this event can be marked.';
  const names = new Intl.ListFormat('en-GB').format(people.map((person) => person.displayName));
  return `${names} ${people.length === 1 ? 'isn’t' : 'aren’t'} called to this event.`;
}

function assertRollCallOpen(event: { isCancelled: boolean; endsAt: Date }, now: Date): void {
  if (event.isCancelled) throw new RuleError('event_cancelled', 'This event has been cancelled.');
  if (isAttendanceLocked(event.endsAt, now)) {
    const message = `Attendance closed ${ATTENDANCE_EDIT_DAYS} days after this event.`;
    throw new RuleError('attendance_locked', message);
  }
}

async function upsertMarks(
  transaction: Context,
  caller: Member,
  eventId: string,
  edits: MarkEdit[],
): Promise<void> {
  const memberParts = await transaction.db
    .select({ userId: memberships.userId, partId: parts.id })
    .from(memberships)
    .innerJoin(parts, and(eq(parts.groupId, memberships.groupId), eq(parts.name, memberships.part)))
    .where(eq(memberships.groupId, caller.groupId));
  const partIds = new Map(memberParts.map(({ userId, partId }) => [userId, partId]));
  const cappedEdits = edits.map((edit) => ({
    ...edit,
    editedAt: capEditTime(transaction, edit.editedAt).toISOString(),
  }));
  // One statement cannot upsert the same row twice.
  const rows = selectLatestMarks(cappedEdits).map((edit) => ({
    ...edit,
    eventId,
    partId: partIds.get(edit.userId),
    recordedBy: caller.userId,
    editedAt: new Date(edit.editedAt),
  }));
  await transaction.db
    .insert(attendance)
    .values(rows)
    .onConflictDoUpdate({
      target: [attendance.eventId, attendance.userId],
      set: {
        mark: sql`excluded.mark`,
        recordedBy: sql`excluded.recorded_by`,
        editedAt: sql`excluded.edited_at`,
        clientId: sql`excluded.client_id`,
      },
      setWhere: isLaterEdit(attendance),
    });
}

/** Only managers receive the marks. A member who was marked is told to refetch their own record. */
async function broadcastMarks(
  transaction: Context,
  groupId: string,
  eventId: string,
  marks: MarkEdit[],
): Promise<void> {
  const markedUserIds = new Set(marks.map((mark) => mark.userId));
  const managerMessages = splitIntoChunks(marks, MARKS_PER_MESSAGE).map((chunk): ServerMessage => ({
    type: 'marks',
    eventId,
    marks: chunk,
  }));
  const members = await listActiveMembers(transaction, groupId);
  const broadcasts = members.flatMap(({ userId, role }): Broadcast[] => {
    if (role === 'manager')
      return managerMessages.map((message) => ({ kind: 'user', userId, message }));
    if (!markedUserIds.has(userId)) return [];
    return [{ kind: 'user', userId, message: { type: 'invalidate', topics: ['attendance'] } }];
  });
  await sendBroadcasts(transaction, ...broadcasts);
}

/** A mark for someone who is not called is reported in `refusal`, and the others are still saved. */
export function saveMarks(
  context: Context,
  caller: Member,
  eventId: string,
  edits: MarkEdit[],
): Promise<SavedMarks> {
  const userIds = edits.map((edit) => edit.userId);
  return runTransaction(context, async (transaction) => {
    const event = await lockEvent(transaction, eventId);
    const markableUserIds = await findMarkableUserIds(transaction, eventId, userIds);
    const validEdits = edits.filter((edit) => markableUserIds.has(edit.userId));
    const uncalledUserIds = userIds.filter((userId) => !markableUserIds.has(userId));
    const refusal =
      uncalledUserIds.length > 0
        ? await describeUncalled(transaction, caller.groupId, uncalledUserIds)
        : null;
    if (refusal && validEdits.length === 0) throw new RuleError('not_called', refusal);

    const clientIds = validEdits.map((edit) => edit.clientId);
    const newClientIds = await claimClientIds(transaction, caller.userId, clientIds);
    const newEdits = validEdits.filter((edit) => newClientIds.has(edit.clientId));
    if (newEdits.length > 0) {
      assertRollCallOpen(event, context.clock.now());
      await upsertMarks(transaction, caller, eventId, newEdits);
    }

    const marks = await listMarkEdits(transaction, eventId, equalsAny(attendance.userId, userIds));
    await broadcastMarks(transaction, caller.groupId, eventId, marks);
    return { marks, refusal: refusal && `${refusal} The other marks were saved.` };
  });
}
