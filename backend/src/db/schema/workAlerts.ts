import { index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { parentColumn } from '../columns';
import { users } from './accounts';
import { performances } from './performances';
import { works } from './works';

export const workAlerts = pgTable(
  'work_alerts',
  { userId: parentColumn(() => users.id), workId: parentColumn(() => works.id) },
  (table) => [primaryKey({ columns: [table.userId, table.workId] }), index().on(table.workId)],
);

/** The primary key is what makes an alert fire once per user and performance. */
export const sentWorkAlerts = pgTable(
  'sent_work_alerts',
  { performanceId: parentColumn(() => performances.id), userId: parentColumn(() => users.id) },
  (table) => [
    primaryKey({ columns: [table.performanceId, table.userId] }),
    index().on(table.userId),
  ],
);
