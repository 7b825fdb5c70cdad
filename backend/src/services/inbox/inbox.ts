import type { Page, PageQuery } from '@ripieno/core/contracts/common';
import type { InboxItem } from '@ripieno/core/contracts/inbox';
import { and, desc, eq, inArray, isNotNull, isNull, ne, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import { type Context, runTransaction } from '../../context';
import {
  type ColumnValues,
  defineColumnarQuery,
  getCell,
  type RowSelection,
  toIsoText,
} from '../../db/columnarQuery';
import { equalsAny } from '../../db/queries';
import { groups } from '../../db/schema/groups';
import { inboxItems, notifications } from '../../db/schema/inbox';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { broadcastReadReceipts } from '../announcements/readReceipts';
import { buildPage, decodeCursor, MIN_UUID, timeCursorSchema } from '../shared/pagination';

const DEFAULT_PAGE_SIZE = 50;

interface Delivery {
  userId: string;
  item: InboxItem;
}

const inboxColumns: Record<keyof InboxItem, SQLWrapper> = {
  id: notifications.id,
  kind: notifications.kind,
  groupId: notifications.groupId,
  groupName: groups.name,
  title: notifications.title,
  body: notifications.body,
  link: notifications.link,
  createdAt: toIsoText(inboxItems.createdAt),
  isRead: isNotNull(inboxItems.readAt),
  isMuted: inboxItems.isMuted,
};

function joinInboxTables(selection: RowSelection): PgSelect {
  return selection
    .from(inboxItems)
    .innerJoin(notifications, eq(notifications.id, inboxItems.notificationId))
    .leftJoin(groups, eq(groups.id, notifications.groupId))
    .$dynamic();
}

function toInboxItem(columns: ColumnValues<InboxItem>, index: number): InboxItem {
  return {
    id: getCell(columns.id, index),
    kind: getCell(columns.kind, index),
    groupId: getCell(columns.groupId, index),
    groupName: getCell(columns.groupName, index),
    title: getCell(columns.title, index),
    body: getCell(columns.body, index),
    link: getCell(columns.link, index),
    createdAt: getCell(columns.createdAt, index),
    isRead: getCell(columns.isRead, index),
    isMuted: getCell(columns.isMuted, index),
  };
}

const readInboxPage = defineColumnarQuery<InboxItem>({
  name: 'list_inbox',
  columns: inboxColumns,
  buildQuery: (selection) =>
    joinInboxTables(selection)
      .where(
        and(
          eq(inboxItems.userId, sql.placeholder('userId')),
          sql`(${inboxItems.createdAt}, ${inboxItems.notificationId}) < (${sql.placeholder('cursorTime')}::timestamptz, ${sql.placeholder('cursorId')}::uuid)`,
        ),
      )
      .orderBy(desc(inboxItems.createdAt), desc(inboxItems.notificationId))
      .limit(sql.placeholder('rowLimit')),
  toItem: toInboxItem,
});

const readDeliveries = defineColumnarQuery<InboxItem & { userId: string }, Delivery>({
  name: 'list_deliveries',
  columns: { ...inboxColumns, userId: inboxItems.userId },
  buildQuery: (selection) =>
    joinInboxTables(selection).where(eq(notifications.id, sql.placeholder('notificationId'))),
  toItem: (columns, index) => ({
    userId: getCell(columns.userId, index),
    item: toInboxItem(columns, index),
  }),
});

export async function listInbox(
  { db }: Context,
  userId: string,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<Page<InboxItem>> {
  const [cursorTime, cursorId] = decodeCursor(timeCursorSchema, cursor) ?? ['infinity', MIN_UUID];
  const rows = await readInboxPage(db, { userId, cursorTime, cursorId, rowLimit: limit + 1 });
  return buildPage(rows, limit, {
    toItem: (item) => item,
    toKeyset: ({ createdAt, id }) => [createdAt, id],
  });
}

/** Each recipient of a notification with their inbox item. */
export function listDeliveries({ db }: Context, notificationId: string): Promise<Delivery[]> {
  return readDeliveries(db, { notificationId });
}

/**
 * Deletes the unread items that a former member can no longer open; their dues stay readable.
 * Marking the items as read would forge read receipts.
 */
export async function deleteUnreadGroupItems(
  { db }: Context,
  groupId: string,
  userId: string,
): Promise<void> {
  const notificationIds = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(eq(notifications.groupId, groupId), ne(notifications.kind, 'dues')));
  await db
    .delete(inboxItems)
    .where(
      and(
        eq(inboxItems.userId, userId),
        isNull(inboxItems.readAt),
        inArray(inboxItems.notificationId, notificationIds),
      ),
    );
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
