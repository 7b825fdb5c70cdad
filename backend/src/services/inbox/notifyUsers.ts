import { and, inArray, ne, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { equalsAny, getOnlyRow } from '../../db/queries';
import { users } from '../../db/schema/accounts';
import { inboxItems, notifications } from '../../db/schema/inbox';
import { memberships } from '../../db/schema/memberships';
import { sendBroadcasts } from '../../realtime/broadcast';
import { isActiveMemberOf } from '../members/access';
import { scheduleUnreadMail } from './unreadMail';

type NotificationContent = typeof notifications.$inferInsert;

/**
 * Stores one inbox item for each row of `users` that satisfies `isRecipient`, and delivers it on
 * commit. Call it in the transaction of the change that it reports.
 */
async function notifyMatchingUsers(
  transaction: Context,
  isRecipient: SQL,
  content: NotificationContent,
): Promise<void> {
  const { db, clock } = transaction;
  const { id } = getOnlyRow(
    await db.insert(notifications).values(content).returning({ id: notifications.id }),
  );
  await db.execute(sql`
    insert into ${inboxItems} (notification_id, user_id, created_at, is_muted)
    select ${id}::uuid, ${users.id}, ${clock.now().toISOString()}::timestamptz,
      ${content.kind} = any(${users.mutedKinds})
    from ${users} where ${isRecipient}`);
  await scheduleUnreadMail(transaction, id, content.kind);
  await sendBroadcasts(transaction, { kind: 'notification', notificationId: id });
}

/** `notifyMatchingUsers` for a list of ids. */
export async function notifyUsers(
  transaction: Context,
  userIds: string[],
  content: NotificationContent,
): Promise<void> {
  if (userIds.length === 0) return;
  await notifyMatchingUsers(transaction, equalsAny(users.id, userIds), content);
}

/** Notifies a group's active members except the author. `filter` is a condition on `memberships`. */
export function notifyOtherMembers(
  transaction: Context,
  { authorId, filter }: { authorId: string; filter: SQL | undefined },
  content: NotificationContent & { groupId: string },
): Promise<void> {
  const recipientIds = transaction.db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(isActiveMemberOf(content.groupId), ne(memberships.userId, authorId), filter));
  return notifyMatchingUsers(transaction, inArray(users.id, recipientIds), content);
}
