import { integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../columns';

export const fileKind = pgEnum('file_kind', ['score', 'groupPicture', 'avatar', 'postPhoto']);

/** An immutable file of the media store. `id` is the API's `fileRef`. */
export const files = pgTable('files', {
  id: defineIdColumn(),
  kind: fileKind().notNull(),
  mediaType: text().notNull(),
  fileName: text().notNull(),
  byteCount: integer().notNull(),
  sha256: text().notNull(),
  createdAt: defineInstantColumn().notNull(),
});
export type StoredFile = typeof files.$inferSelect;
