import type { Page, PageQuery } from '@ripieno/core/contracts/common';
import type { InboxItem } from '@ripieno/core/contracts/inbox';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context';
import { definePreparedQuery, equalsAny } from '../../db/queries';
import { groups } from '../../db/schema/groups';
import { inboxItems, notifications } from '../../db/schema/inbox';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { broadcastReadReceipts } from '../announcements/readReceipts';
import { buildPage, decodeCursor, MIN_UUID, timeCursorSchema } from '../shared/pagination';

const DEFAULT_PAGE_SIZE = 50;

interface InboxRow {
  item: typeof inboxItems.$inferSelect;
  notification: typeof notifications.$inferSelect;
  groupName: string | null;
}

const inboxColumns = { item: inboxItems, notification: notifications, groupName: groups.name };

const getInboxQuery = definePreparedQuery((db) =>
  db
    .select(inboxColumns)
    .from(inboxItems)
    .innerJoin(notifications, eq(notifications.id, inboxItems.notificationId))
    .leftJoin(groups, eq(groups.id, notifications.groupId))
    .where(
      and(
        eq(inboxItems.userId, sql.placeholder('userId')),
        sql`(${inboxItems.createdAt}, ${inboxItems.notificationId}) < (${sql.placeholder('cursorTime')}::timestamptz, ${sql.placeholder('cursorId')}::uuid)`,
      ),
    )
    .orderBy(desc(inboxItems.createdAt), desc(inboxItems.notificationId))
    .limit(sql.placeholder('rowLimit'))
    .prepare('list_inbox'),
);

function toInboxItem({ item, notification, groupName }: InboxRow): InboxItem {
  return {
    ...notification,
    groupName,
    isMuted: item.isMuted,
    createdAt: item.createdAt.toISOString(),
    isRead: item.readAt !== null,
  };
}

export async function listInbox(
  { db }: Context,
  userId: string,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<Page<InboxItem>> {
  const [cursorTime, cursorId] = decodeCursor(timeCursorSchema, cursor) ?? ['infinity', MIN_UUID];
  const rows = await getInboxQuery(db).execute({
    userId,
    cursorTime,
    cursorId,
    rowLimit: limit + 1,
  });
  return buildPage(rows, limit, {
    toItem: toInboxItem,
    toKeyset: ({ item }) => [item.createdAt, item.notificationId],
  });
}

/** Each recipient of a notification with their inbox item. */
export async function listDeliveries(
  { db }: Context,
  notificationId: string,
): Promise<{ userId: string; item: InboxItem }[]> {
  const rows = await db
    .select(inboxColumns)
    .from(inboxItems)
    .innerJoin(notifications, eq(notifications.id, inboxItems.notificationId))
    .leftJoin(groups, eq(groups.id, notifications.groupId))
    .where(eq(notifications.id, notificationId));
  return rows.map((row) => ({ userId: row.item.userId, item: toInboxItem(row) }));
}

/** Without `ids`, marks every item. */
export function markInboxRead(context: Context, userId: string, ids?: string[]): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const readItems = await transaction.db
      .update(inboxItems)
      .set({ readAt: context.clock.now() })
      .where(
        and(
          eq(inboxItems.userId, userId),
          isNull(inboxItems.readAt),
          ids && equalsAny(inboxItems.notificationId, ids),
        ),
      )
      .returning({ id: inboxItems.notificationId });
    await broadcastInvalidation(transaction, { userId }, ['inbox']);
    await broadcastReadReceipts(
      transaction,
      readItems.map(({ id }) => id),
    );
  });
}
