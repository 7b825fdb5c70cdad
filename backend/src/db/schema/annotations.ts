import type { Stroke } from '@ripieno/core/contracts/annotations';
import { integer, jsonb, pgTable, primaryKey, text, unique } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn, defineParentColumn } from '../columns';
import { users } from './accounts';
import { partScores } from './scores';

/** One user's ink on one page. Its row lock serializes the edits of that page. */
export const annotations = pgTable(
  'annotations',
  {
    id: defineIdColumn(),
    userId: defineParentColumn(() => users.id),
    partScoreId: defineParentColumn(() => partScores.id),
    page: integer().notNull(),
    revision: integer().notNull(),
    updatedAt: defineInstantColumn().notNull(),
  },
  (table) => [unique('annotations_page_unique').on(table.userId, table.partScoreId, table.page)],
);

export const strokes = pgTable(
  'strokes',
  {
    annotationId: defineParentColumn(() => annotations.id),
    strokeId: text().notNull(),
    /** Null once erased. The row stays, so that an older edit cannot restore the stroke. */
    content: jsonb().$type<Stroke>(),
    pointCount: integer().notNull(),
    /** The index within its edit, which keeps that edit's strokes in order. */
    position: integer().notNull(),
    editedAt: defineInstantColumn().notNull(),
    clientId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.annotationId, table.strokeId] })],
);

export const bookmarks = pgTable(
  'bookmarks',
  {
    userId: defineParentColumn(() => users.id),
    partScoreId: defineParentColumn(() => partScores.id),
    page: integer().notNull(),
    /** Null once removed. */
    name: text(),
    editedAt: defineInstantColumn().notNull(),
    clientId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.partScoreId, table.page] })],
);
