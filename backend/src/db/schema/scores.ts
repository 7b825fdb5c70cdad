import type { PageSize } from '@ripieno/core/contracts/scores';
import {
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
import { files } from './files';
import { groups, referencePart } from './groups';
import { works } from './works';

/** Ink refers to these rows, so they are never deleted: removal sets `removedAt`. */
export const partScores = pgTable(
  'part_scores',
  {
    id: defineIdColumn(),
    groupId: defineParentColumn(() => groups.id),
    workId: uuid()
      .notNull()
      .references(() => works.id),
    label: text().notNull(),
    /** The `scoreVersions.version` of the current file, which is always the highest. */
    version: integer().notNull(),
    replacedAt: defineInstantColumn(),
    removedAt: defineInstantColumn(),
  },
  (table) => [index().on(table.groupId, table.workId)],
);

export const partScoreParts = pgTable(
  'part_score_parts',
  {
    partScoreId: defineParentColumn(() => partScores.id),
    groupId: uuid().notNull(),
    part: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.partScoreId, table.part] }),
    index().on(table.groupId, table.part),
    referencePart(table).onDelete('cascade'),
  ],
);

/** The current and earlier files of a score. */
export const scoreVersions = pgTable(
  'score_versions',
  {
    fileId: uuid()
      .primaryKey()
      .references(() => files.id),
    partScoreId: defineParentColumn(() => partScores.id),
    version: integer().notNull(),
    pageCount: integer().notNull(),
    pageSizes: jsonb().$type<PageSize[]>().notNull(),
  },
  (table) => [unique('score_versions_version_unique').on(table.partScoreId, table.version)],
);
