import { sql } from 'drizzle-orm';
import { check, date, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn, defineParentColumn } from '../columns';
import { users } from './accounts';

export const practiceEntries = pgTable(
  'practice_entries',
  {
    id: defineIdColumn(),
    userId: defineParentColumn(() => users.id),
    date: date().notNull(),
    /** Zero is a deleted entry. The row stays, so that an older correction cannot restore it. */
    minutes: integer().notNull(),
    pieces: text().notNull(),
    note: text().notNull(),
    /** The additions that have been merged into this entry. */
    clientIds: text().array().notNull().default([]),
    /** The stamp of the latest edit. */
    editedAt: defineInstantColumn().notNull(),
    clientId: text().notNull(),
  },
  (table) => [
    unique('practice_entries_date_unique').on(table.userId, table.date),
    check('practice_entries_minutes_in_day', sql`${table.minutes} between 0 and 1440`),
  ],
);
