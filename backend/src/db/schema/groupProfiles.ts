import { AUDITION_POLICIES, GROUP_LEVELS, WEEKDAYS } from '@ripieno/core/contracts/groupPages';
import { index, integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineParentColumn } from '../columns';
import { files } from './files';
import { groups, referencePart } from './groups';

export const groupLevel = pgEnum('group_level', GROUP_LEVELS);
export const auditionPolicy = pgEnum('audition_policy', AUDITION_POLICIES);

/**
 * The editable fields of a group's public page. A group has no row until the page is first saved.
 */
export const groupProfiles = pgTable(
  'group_profiles',
  {
    groupId: defineParentColumn(() => groups.id).primaryKey(),
    town: text().notNull().default(''),
    conductor: text().notNull().default(''),
    foundedYear: integer(),
    rehearsalDays: text({ enum: WEEKDAYS }).array().notNull().default([]),
    rehearsalTime: text().notNull().default(''),
    rehearsalVenue: text().notNull().default(''),
    level: groupLevel(),
    audition: auditionPolicy(),
    fees: text().notNull().default(''),
    website: text().notNull().default(''),
    logoRef: uuid().references(() => files.id),
    coverRef: uuid().references(() => files.id),
  },
  (table) => [index().on(table.logoRef), index().on(table.coverRef)],
);

/** Standing vacancies. The parts of open notices count as vacant too. */
export const groupVacancies = pgTable(
  'group_vacancies',
  { groupId: uuid().notNull(), part: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.groupId, table.part] }),
    referencePart(table).onDelete('cascade'),
  ],
);
