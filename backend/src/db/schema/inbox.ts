import { NOTIFICATION_KINDS } from '@ripieno/core/contracts/inbox';
import { index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, parentColumn } from '../columns';
import { users } from './accounts';
import { groups } from './groups';

export const notificationKind = pgEnum('notification_kind', NOTIFICATION_KINDS);

/** The content of a notification, stored once for all of its recipients. */
export const notifications = pgTable('notifications', {
  id: idColumn(),
  kind: notificationKind().notNull(),
  groupId: uuid().references(() => groups.id, { onDelete: 'cascade' }),
  title: text().notNull(),
  body: text().notNull(),
  link: text().notNull(),
});

export const inboxItems = pgTable(
  'inbox_items',
  {
    notificationId: parentColumn(() => notifications.id),
    userId: parentColumn(() => users.id),
    createdAt: instantColumn().notNull(),
    readAt: instantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.notificationId, table.userId] }),
    index().on(table.userId, table.createdAt, table.notificationId),
  ],
);
