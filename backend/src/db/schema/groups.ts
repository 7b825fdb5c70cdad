import { GROUP_TYPES } from '@ripieno/core/contracts/groups';
import {
  type AnyPgColumn,
  boolean,
  foreignKey,
  type ForeignKeyBuilder,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn, defineParentColumn } from '../columns';

export const groupType = pgEnum('group_type', GROUP_TYPES);

export const groups = pgTable('groups', {
  id: defineIdColumn(),
  name: text().notNull(),
  type: groupType().notNull(),
  region: text().notNull(),
  intro: text().notNull(),
  isPublic: boolean().notNull(),
  timeZone: text().notNull(),
  currency: text().notNull(),
  inviteCode: text().notNull().unique('groups_invite_code_unique'),
  codeExpiresAt: defineInstantColumn().notNull(),
  createdAt: defineInstantColumn().notNull(),
  archivedAt: defineInstantColumn(),
});

export const parts = pgTable(
  'parts',
  {
    id: defineIdColumn(),
    groupId: defineParentColumn(() => groups.id),
    name: text().notNull(),
    instrument: text(),
    position: integer().notNull(),
  },
  (table) => [unique('parts_name_unique').on(table.groupId, table.name)],
);

/** Constrains a table's `part` to the group's part list. Renaming the part cascades. */
export function referencePart(table: {
  groupId: AnyPgColumn;
  part: AnyPgColumn;
}): ForeignKeyBuilder {
  return foreignKey({
    columns: [table.groupId, table.part],
    foreignColumns: [parts.groupId, parts.name],
  }).onUpdate('cascade');
}
