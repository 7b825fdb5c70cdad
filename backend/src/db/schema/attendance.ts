import { MARKS } from '@ripieno/core/contracts/attendance';
import { index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn, defineParentColumn } from '../columns';
import { users } from './accounts';
import { events } from './events';
import { parts } from './groups';

export const attendanceMark = pgEnum('attendance_mark', MARKS);

export const attendance = pgTable(
  'attendance',
  {
    eventId: defineParentColumn(() => events.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null is a cleared mark. The row stays, so that an older edit cannot restore the mark. */
    mark: attendanceMark(),
    /** The member's part when first marked, so that a later move changes no section's total. */
    partId: uuid().references(() => parts.id, { onDelete: 'set null' }),
    recordedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    editedAt: defineInstantColumn().notNull(),
    clientId: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.userId] }),
    index().on(table.userId),
    index().on(table.partId),
    index().on(table.recordedBy),
  ],
);
