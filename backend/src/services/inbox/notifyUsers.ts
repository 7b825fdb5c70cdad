import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { equalsAny, getOnlyRow } from '../../db/queries';
import { users } from '../../db/schema/accounts';
import { inboxItems, notifications } from '../../db/schema/inbox';
import { sendBroadcasts } from '../../realtime/broadcast';
import { scheduleUnreadMail } from './unreadMail';

/**
 * Stores one inbox item for each of `userIds` and delivers it on commit. Call it in the
 * transaction of the change that it reports. The statement count is independent of `userIds`.
 */
export async function notifyUsers(
  transaction: Context,
  userIds: string[],
  content: typeof notifications.$inferInsert,
): Promise<void> {
  if (userIds.length === 0) return;
  const { db, clock } = transaction;
  const { id } = getOnlyRow(
    await db.insert(notifications).values(content).returning({ id: notifications.id }),
  );
  await db.execute(sql`
    insert into ${inboxItems} (notification_id, user_id, created_at, is_muted)
    select ${id}::uuid, ${users.id}, ${clock.now().toISOString()}::timestamptz,
      ${content.kind} = any(${users.mutedKinds})
    from ${users} where ${equalsAny(users.id, userIds)}`);
  await scheduleUnreadMail(transaction, id, content.kind);
  await sendBroadcasts(transaction, { kind: 'notification', notificationId: id });
}
