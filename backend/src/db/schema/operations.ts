import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { defineParentColumn } from '../columns';
import { users } from './accounts';

/** The clientIds whose effect has been committed. */
export const clientOperations = pgTable(
  'client_operations',
  { userId: defineParentColumn(() => users.id), clientId: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.clientId] })],
);
