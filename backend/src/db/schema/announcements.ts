import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn, defineParentColumn } from '../columns';
import { defineSearchVectorColumn } from '../searchColumns';
import { users } from './accounts';
import { groups, referencePart } from './groups';

export const announcements = pgTable(
  'announcements',
  {
    id: defineIdColumn(),
    groupId: defineParentColumn(() => groups.id),
    title: text().notNull(),
    body: text().notNull(),
    tokens: defineSearchVectorColumn().notNull(),
    /** Stored, so that deleting an announcement's last part cannot open it to everyone. */
    isForEveryone: boolean().notNull(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    clientId: text().notNull(),
    sentAt: defineInstantColumn().notNull(),
    isPinned: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.groupId, table.isPinned, table.sentAt, table.id),
    index().on(table.authorId, table.clientId),
    uniqueIndex('announcements_pinned_unique')
      .on(table.groupId)
      .where(sql`${table.isPinned}`),
  ],
);

export const announcementParts = pgTable(
  'announcement_parts',
  {
    announcementId: defineParentColumn(() => announcements.id),
    groupId: uuid().notNull(),
    part: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.announcementId, table.part] }),
    referencePart(table).onDelete('cascade'),
  ],
);
