import type { Soloist } from '@ripieno/core/contracts/programmes';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn, defineParentColumn } from '../columns';
import { users } from './accounts';
import { groups, referencePart } from './groups';
import { works } from './works';

/** `title`, `date` and `venue` mirror the performance's event. Imported history has no event. */
export const performances = pgTable(
  'performances',
  {
    id: defineIdColumn(),
    groupId: defineParentColumn(() => groups.id),
    title: text().notNull(),
    date: defineInstantColumn().notNull(),
    venue: text().notNull(),
    region: text().notNull(),
    conductor: text().notNull().default(''),
    description: text().notNull().default(''),
    ticketUrl: text().notNull().default(''),
    /** Published. It is visible outside the group only while the group is listed too. */
    isPublic: boolean().notNull().default(false),
    performersFinalizedAt: defineInstantColumn(),
    /**
     * When true, `performers` is the record and no longer follows marks, chairs or answers. Moving
     * the performance to a later date, as after a mistyped year, reopens the record.
     */
    arePerformersFinal: boolean()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(performers_finalized_at >= date, false)`),
  },
  (table) => [index().on(table.groupId, table.date)],
);

export const programItems = pgTable(
  'program_items',
  {
    id: defineIdColumn(),
    performanceId: defineParentColumn(() => performances.id),
    /** Null for an interval. */
    workId: uuid().references(() => works.id),
    position: integer().notNull(),
    /** Overrides the length that follows from the repertoire entry. */
    durationMinutes: integer(),
    /** The titles of the chosen movements; empty for the whole work. */
    movements: jsonb().$type<string[]>().notNull().default([]),
    soloists: jsonb().$type<Soloist[]>().notNull().default([]),
    isEncore: boolean().notNull().default(false),
    /** The shorthand or note that the chairs were made from. */
    instrumentation: text().notNull().default(''),
  },
  (table) => [index().on(table.performanceId, table.position), index().on(table.workId)],
);

/**
 * One player needed for one programme item; `userId` is null while the chair is empty. A holder who
 * says no keeps the chair, which counts as a gap until the answer or the holder changes.
 */
export const chairs = pgTable(
  'chairs',
  {
    programItemId: defineParentColumn(() => programItems.id),
    groupId: uuid().notNull(),
    part: text().notNull(),
    /** The rank within the part, from 1 for the principal. */
    position: integer().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Set when it differs from the part's own instrument, for example "Piccolo" in Flute. */
    instrument: text(),
    doublings: jsonb().$type<string[]>().notNull().default([]),
    // These two describe the section. Its chairs are always written together, so they agree.
    isRosterSized: boolean().notNull().default(false),
    divisionCount: integer().notNull().default(1),
  },
  (table) => [
    primaryKey({ columns: [table.programItemId, table.part, table.position] }),
    unique('chairs_player_unique').on(table.userId, table.programItemId),
    referencePart(table),
  ],
);

/** Who took part in a past performance. Read it through `services/concerts/performers.ts`. */
export const performers = pgTable(
  'performers',
  {
    performanceId: defineParentColumn(() => performances.id),
    userId: defineParentColumn(() => users.id),
    /** The part's name at the time. It has no foreign key, so that it outlives the part. */
    part: text(),
    /** The rank within the part; null for a performer who held no chair. */
    position: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.performanceId, table.userId] }),
    index().on(table.userId),
  ],
);
