import { index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { defineParentColumn } from '../columns';
import { users } from './accounts';
import { performances } from './performances';
import { works } from './works';

export const workAlerts = pgTable(
  'work_alerts',
  { userId: defineParentColumn(() => users.id), workId: defineParentColumn(() => works.id) },
  (table) => [primaryKey({ columns: [table.userId, table.workId] }), index().on(table.workId)],
);

/** The primary key is what makes an alert fire once per user and performance. */
export const sentWorkAlerts = pgTable(
  'sent_work_alerts',
  {
    performanceId: defineParentColumn(() => performances.id),
    userId: defineParentColumn(() => users.id),
  },
  (table) => [
    primaryKey({ columns: [table.performanceId, table.userId] }),
    index().on(table.userId),
  ],
);
