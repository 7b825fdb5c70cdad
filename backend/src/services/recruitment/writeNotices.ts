import type { Notice, NoticeInput, NoticeUpdate } from '@ripieno/core/contracts/notices';
import { and, eq, sql } from 'drizzle-orm';
import { type Context, type Member, runTransaction } from '../../context';
import { equalsAny, getOnlyRow } from '../../db/queries';
import { events } from '../../db/schema/events';
import { noticeParts, notices } from '../../db/schema/recruitment';
import { FieldError } from '../../errors';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { reindexGroup } from '../browse/reindexGroup';
import { lockGroup } from '../groups/lockGroup';
import { resolvePartNames } from '../groups/parts';
import { buildSearchVector } from '../search/searchVector';
import { getGroupDayEnd } from '../shared/groupTime';
import { getNoticeRow, toNotice } from './readNotices';

function assertDeadlineNotPast({ clock }: Context, deadline: string, timeZone: string): void {
  if (getGroupDayEnd(deadline, timeZone) <= clock.now()) {
    throw new FieldError('deadline', 'Choose today or a later deadline.');
  }
}

/** Inserts the notice, or replaces the one with `input.id`. Call it under `lockGroup`. */
async function storeNotice(
  transaction: Context,
  { groupId, timeZone }: Member,
  input: NoticeInput & Partial<Pick<Notice, 'id' | 'status'>>,
): Promise<Notice> {
  const { db } = transaction;
  const partNames = await resolvePartNames(transaction, groupId, input.parts, 'parts');
  if (
    input.eventId &&
    (await db.$count(events, and(eq(events.id, input.eventId), eq(events.groupId, groupId)))) === 0
  ) {
    throw new FieldError('eventId', 'Choose one of this group’s events.');
  }
  const row = {
    ...input,
    groupId,
    closesAt: getGroupDayEnd(input.deadline, timeZone),
    tokens: buildSearchVector([input.description, ...partNames]),
  };
  const { id: noticeId } = getOnlyRow(
    await db
      .insert(notices)
      .values(row)
      .onConflictDoUpdate({ target: notices.id, set: row })
      .returning({ id: notices.id }),
  );
  await db.delete(noticeParts).where(eq(noticeParts.noticeId, noticeId));
  if (partNames.length > 0)
    await db.insert(noticeParts).values(partNames.map((part) => ({ noticeId, groupId, part })));
  await reindexGroup(transaction, groupId);
  await broadcastInvalidation(transaction, { groupId }, ['notices']);
  return toNotice(await getNoticeRow(transaction, noticeId));
}

export function createNotice(
  context: Context,
  caller: Member,
  input: NoticeInput,
): Promise<Notice> {
  return runTransaction(context, async (transaction) => {
    assertDeadlineNotPast(context, input.deadline, caller.timeZone);
    await lockGroup(transaction, caller.groupId);
    return storeNotice(transaction, caller, input);
  });
}

export function updateNotice(
  context: Context,
  caller: Member,
  noticeId: string,
  update: NoticeUpdate,
): Promise<Notice> {
  return runTransaction(context, async (transaction) => {
    await lockGroup(transaction, caller.groupId);
    const before = toNotice(await getNoticeRow(transaction, noticeId));
    const after = { ...before, ...update };
    if (after.deadline !== before.deadline || update.status === 'open') {
      assertDeadlineNotPast(context, after.deadline, caller.timeZone);
    }
    return storeNotice(transaction, caller, after);
  });
}

/** Closes the notices that ask for guests at `eventIds`. Call it under `lockGroup`. */
export async function closeGuestNotices(
  transaction: Context,
  groupId: string,
  eventIds: string[],
): Promise<void> {
  const { rowCount } = await transaction.db
    .update(notices)
    .set({ status: 'closed' })
    .where(
      and(
        eq(notices.groupId, groupId),
        eq(notices.kind, 'guest'),
        equalsAny(notices.eventId, eventIds),
      ),
    );
  if (rowCount === 0) return;
  await reindexGroup(transaction, groupId);
  await broadcastInvalidation(transaction, { groupId }, ['notices']);
}

/** Keeps each deadline at the end of its day when the group's time zone changes. */
export async function moveNoticeDeadlines(
  { db }: Context,
  groupId: string,
  timeZone: string,
): Promise<void> {
  const rows = await db
    .select({ id: notices.id, deadline: notices.deadline })
    .from(notices)
    .where(eq(notices.groupId, groupId));
  const noticeIds = rows.map(({ id }) => id);
  const closingTimes = rows.map(({ deadline }) => getGroupDayEnd(deadline, timeZone).toISOString());
  await db.execute(sql`
    update ${notices} set closes_at = moved.closes_at
    from unnest(${sql.param(noticeIds)}::uuid[], ${sql.param(closingTimes)}::timestamptz[])
      as moved(id, closes_at)
    where ${notices.id} = moved.id`);
}
