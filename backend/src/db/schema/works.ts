import { integer, jsonb, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, parentColumn } from '../columns';
import { groups } from './groups';

/**
 * `catalogue`: shared by everyone. `group`: private to `ownerGroupId` until a published programme
 * holds it. `history`: unmatched in a history import; shown on that group's pages only.
 */
export const workScope = pgEnum('work_scope', ['catalogue', 'group', 'history']);
export const repertoireStatus = pgEnum('repertoire_status', [
  'considering',
  'rehearsing',
  'performed',
]);

export const works = pgTable('works', {
  id: idColumn(),
  title: text().notNull(),
  composer: text().notNull(),
  catalogNo: text(),
  scope: workScope().notNull(),
  ownerGroupId: uuid().references(() => groups.id),
  durationMinutes: integer(),
  instrumentation: text().notNull().default(''),
});

export const repertoire = pgTable(
  'repertoire',
  {
    groupId: parentColumn(() => groups.id),
    workId: parentColumn(() => works.id),
    status: repertoireStatus().notNull().default('rehearsing'),
    durationMinutes: integer(),
    movements: jsonb()
      .$type<{ title: string; durationMinutes: number | null }[]>()
      .notNull()
      .default([]),
    instrumentation: text().notNull().default(''),
    edition: text().notNull().default(''),
    notes: text().notNull().default(''),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.workId] })],
);
