import { boolean, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn, defineParentColumn } from '../columns';
import { defineSearchVectorColumn, defineSortKeyColumn } from '../searchColumns';
import { groups } from './groups';
import { performances } from './performances';

// Every search would scan a GIN index's list of pending entries, so these indexes keep none.
const GIN_OPTIONS = { fastupdate: 'off' };

/** Every token of public text. It only corrects queries and is never sent to a client. */
export const searchVocabulary = pgTable(
  'search_vocabulary',
  { token: defineSortKeyColumn().primaryKey(), typoKeys: text().array().notNull() },
  (table) => [index().using('gin', table.typoKeys).with(GIN_OPTIONS)],
);

/** One row for each listed group, written only by `reindexGroup`. */
export const groupSearch = pgTable(
  'group_search',
  {
    groupId: defineParentColumn(() => groups.id).primaryKey(),
    sortName: defineSortKeyColumn().notNull(),
    regionKey: text().notNull(),
    nameTokens: defineSearchVectorColumn().notNull(),
    /** The name and profile as the first entry, then one entry for each programmed work. */
    tokens: defineSearchVectorColumn().notNull(),
  },
  (table) => [
    index().on(table.sortName, table.groupId),
    index().on(table.regionKey, table.sortName),
    index().using('gin', table.nameTokens).with(GIN_OPTIONS),
    index().using('gin', table.tokens).with(GIN_OPTIONS),
  ],
);

/** One row for each published performance that is not cancelled, written only by `reindexGroup`. */
export const performanceSearch = pgTable(
  'performance_search',
  {
    performanceId: defineParentColumn(() => performances.id).primaryKey(),
    groupId: uuid().notNull(),
    /** False for an unlisted group, whose members can still search its history. */
    isListed: boolean().notNull(),
    date: defineInstantColumn().notNull(),
    /** The day of `date` in the group's time zone. */
    localDate: date().notNull(),
    regionKey: text().notNull(),
    /** One entry for each work, each with the performance's title, venue and group. */
    tokens: defineSearchVectorColumn().notNull(),
  },
  (table) => [
    index().on(table.date, table.performanceId),
    index().on(table.groupId, table.date),
    index().on(table.regionKey, table.date),
    index().using('gin', table.tokens).with(GIN_OPTIONS),
  ],
);
