import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, parentColumn } from '../columns';
import { users } from './accounts';
import { groups, referencePart } from './groups';
import { works } from './works';

/** `title`, `date` and `venue` mirror the performance's event. Imported history has no event. */
export const performances = pgTable(
  'performances',
  {
    id: idColumn(),
    groupId: parentColumn(() => groups.id),
    title: text().notNull(),
    date: instantColumn().notNull(),
    venue: text().notNull(),
    region: text().notNull(),
    conductor: text().notNull().default(''),
    description: text().notNull().default(''),
    ticketUrl: text().notNull().default(''),
    /** Published. It is visible outside the group only while the group is listed too. */
    isPublic: boolean().notNull().default(false),
  },
  (table) => [index().on(table.groupId, table.date)],
);

export const programItems = pgTable(
  'program_items',
  {
    id: idColumn(),
    performanceId: parentColumn(() => performances.id),
    /** Null for an interval. */
    workId: uuid().references(() => works.id),
    position: integer().notNull(),
  },
  (table) => [index().on(table.performanceId, table.position), index().on(table.workId)],
);

/** One player needed for one programme item; `userId` is null while the chair is empty. */
export const chairs = pgTable(
  'chairs',
  {
    id: idColumn(),
    programItemId: parentColumn(() => programItems.id),
    groupId: uuid().notNull(),
    part: text().notNull(),
    /** The rank within the part, from 1 for the principal. */
    position: integer().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.programItemId), index().on(table.userId), referencePart(table)],
);
