import { ARRANGEMENTS, MARKER_KINDS } from '@ripieno/core/contracts/stage';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn, defineParentColumn } from '../columns';
import { users } from './accounts';
import { parts } from './groups';
import { performances } from './performances';

export const stageArrangement = pgEnum('stage_arrangement', ARRANGEMENTS);
export const stageMarkerKind = pgEnum('stage_marker_kind', MARKER_KINDS);

export const stageLayouts = pgTable('stage_layouts', {
  performanceId: defineParentColumn(() => performances.id).primaryKey(),
  width: doublePrecision().notNull(),
  depth: doublePrecision().notNull(),
  isMeasured: boolean().notNull(),
  arrangement: stageArrangement(),
  revision: integer().notNull(),
  updatedAt: defineInstantColumn().notNull(),
  updatedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
});

/** Rows rather than JSON, so that deleting a user or a part leaves no reference behind. */
export const stageMarkers = pgTable(
  'stage_markers',
  {
    performanceId: defineParentColumn(() => performances.id),
    /** Chosen by the device, so that queued edits can refer to the marker. */
    id: uuid().notNull(),
    kind: stageMarkerKind().notNull(),
    x: doublePrecision().notNull(),
    y: doublePrecision().notNull(),
    width: doublePrecision().notNull(),
    depth: doublePrecision().notNull(),
    rotation: integer().notNull(),
    label: text().notNull(),
    partId: uuid().references(() => parts.id, { onDelete: 'set null' }),
    rank: integer(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [
    primaryKey({ columns: [table.performanceId, table.id] }),
    unique('stage_markers_user_unique').on(table.userId, table.performanceId),
    index().on(table.partId),
  ],
);
