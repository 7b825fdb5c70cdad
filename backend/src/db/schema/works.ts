import { REPERTOIRE_STATUSES } from '@ripieno/core/contracts/repertoire';
import { type Movement, PERIODS, WORK_GENRES } from '@ripieno/core/contracts/works';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineParentColumn } from '../columns';
import { defineSearchVectorColumn, defineSortKeyColumn } from '../searchColumns';
import { groups } from './groups';

/**
 * `catalogue`: shared by everyone. `group`: private to `ownerGroupId` until a public programme
 * holds it. `history`: shown on that group's pages, but kept out of the catalogue.
 */
export const workScope = pgEnum('work_scope', ['catalogue', 'group', 'history']);
export const workGenre = pgEnum('work_genre', WORK_GENRES);
export const composerPeriod = pgEnum('composer_period', PERIODS);
export const repertoireStatus = pgEnum('repertoire_status', REPERTOIRE_STATUSES);

export const composers = pgTable('composers', {
  id: defineIdColumn(),
  name: text().notNull(),
  surname: text().notNull(),
  aliases: text().array().notNull().default([]),
  birthYear: integer(),
  deathYear: integer(),
  period: composerPeriod(),
  /** The folded surname and name. */
  sortKey: defineSortKeyColumn().notNull().unique('composers_sort_key_unique'),
  tokens: defineSearchVectorColumn().notNull(),
});

/** Rows are built by `buildWorkRow`, which derives `identityKey`, `sortKey` and `tokens`. */
export const works = pgTable(
  'works',
  {
    id: defineIdColumn(),
    title: text().notNull(),
    subtitle: text().notNull().default(''),
    /** Translations and other titles of the whole work, for searching and matching. */
    otherTitles: text().array().notNull().default([]),
    catalogNo: text(),
    composer: text().notNull(),
    composerSurname: text().notNull(),
    composerId: uuid().references(() => composers.id),
    scope: workScope().notNull(),
    ownerGroupId: uuid().references(() => groups.id),
    genre: workGenre(),
    durationMinutes: integer(),
    instrumentation: text().notNull().default(''),
    movements: jsonb().$type<Movement[]>().notNull().default([]),
    /** Search results with a lower rank come first. */
    searchRank: integer().notNull(),
    /** Equal for works whose composer and title differ only in case, accents or punctuation. */
    identityKey: text().notNull(),
    sortKey: defineSortKeyColumn().notNull(),
    tokens: defineSearchVectorColumn().notNull(),
  },
  (table) => [
    uniqueIndex('works_catalogue_identity_unique')
      .on(table.identityKey)
      .where(sql`${table.scope} = 'catalogue'`),
    index().on(table.identityKey),
    index().on(table.composerId, table.sortKey),
    index().on(table.ownerGroupId),
    index().on(table.searchRank, table.sortKey, table.id),
    index().using('gin', table.tokens).with({ fastupdate: 'off' }),
  ],
);

export const repertoire = pgTable(
  'repertoire',
  {
    groupId: defineParentColumn(() => groups.id),
    workId: defineParentColumn(() => works.id),
    status: repertoireStatus().notNull().default('rehearsing'),
    durationMinutes: integer(),
    movements: jsonb().$type<Movement[]>().notNull().default([]),
    instrumentation: text().notNull().default(''),
    edition: text().notNull().default(''),
    notes: text().notNull().default(''),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.workId] })],
);

/** The versions of the starter catalogue that have been merged into this database. */
export const starterCatalogueVersions = pgTable('starter_catalogue_versions', {
  checksum: text().primaryKey(),
});
