import { NOTIFICATION_KINDS } from '@ripieno/core/contracts/inbox';
import { boolean, index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn, defineParentColumn } from '../columns';
import { users } from './accounts';
import { groups } from './groups';

export const notificationKind = pgEnum('notification_kind', NOTIFICATION_KINDS);

/** The content of a notification, stored once for all of its recipients. */
export const notifications = pgTable('notifications', {
  id: defineIdColumn(),
  kind: notificationKind().notNull(),
  groupId: uuid().references(() => groups.id, { onDelete: 'cascade' }),
  /** The user whom the text names or quotes. The notification is deleted with their account. */
  subjectUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  title: text().notNull(),
  body: text().notNull(),
  link: text().notNull(),
});

export const inboxItems = pgTable(
  'inbox_items',
  {
    notificationId: defineParentColumn(() => notifications.id),
    userId: defineParentColumn(() => users.id),
    createdAt: defineInstantColumn().notNull(),
    isMuted: boolean().notNull().default(false),
    readAt: defineInstantColumn(),
    mailedAt: defineInstantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.notificationId, table.userId] }),
    index().on(table.userId, table.createdAt, table.notificationId),
  ],
);
