import { index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn, parentColumn } from '../columns';
import { users } from './accounts';
import { events } from './events';

export const attendanceMark = pgEnum('attendance_mark', ['present', 'late', 'absent', 'excused']);

export const attendance = pgTable(
  'attendance',
  {
    eventId: parentColumn(() => events.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null is a cleared mark. The row stays, so that an older edit cannot restore the mark. */
    mark: attendanceMark(),
    recordedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    editedAt: instantColumn().notNull(),
    clientId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.userId] }), index().on(table.userId)],
);
