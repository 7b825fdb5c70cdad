import type { NotificationKind } from '@ripieno/core/contracts/inbox';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn, defineParentColumn } from '../columns';
import { files } from './files';

export const users = pgTable('users', {
  id: defineIdColumn(),
  /** Null for the anonymous identities that inherit a deleted account's records. */
  authSubject: text().unique('users_auth_subject_unique'),
  displayName: text().notNull().default(''),
  instrument: text().notNull().default(''),
  part: text().notNull().default(''),
  region: text().notNull().default(''),
  avatarRef: uuid().references(() => files.id),
  isModerator: boolean().notNull().default(false),
  isNamePublic: boolean().notNull().default(true),
  pushToken: text(),
  mutedKinds: text().array().$type<NotificationKind[]>().notNull().default([]),
  isMailEnabled: boolean().notNull().default(true),
  createdAt: defineInstantColumn().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: defineParentColumn(() => users.id),
    lastUsedAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  addressHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: defineInstantColumn().notNull(),
});

/** Fixed-window counters, shared by all server processes. */
export const throttles = pgTable('throttles', {
  keyHash: text().primaryKey(),
  hitCount: integer().notNull(),
  expiresAt: defineInstantColumn().notNull(),
});
