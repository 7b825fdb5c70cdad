import { REPORT_REASONS } from '@ripieno/core/contracts/moderation';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  real,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn, defineParentColumn } from '../columns';
import { users } from './accounts';
import { files } from './files';
import { groups } from './groups';

export const reportReason = pgEnum('report_reason', REPORT_REASONS);

export const posts = pgTable(
  'posts',
  {
    id: defineIdColumn(),
    authorId: defineParentColumn(() => users.id),
    /** Null for a post to everyone. */
    groupId: uuid().references(() => groups.id, { onDelete: 'cascade' }),
    body: text().notNull(),
    photoRef: uuid().references(() => files.id),
    photoAspectRatio: real(),
    hidden: boolean().notNull().default(false),
    clientId: text().notNull(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.groupId, table.createdAt, table.id),
    // The index above cannot supply the order for `group_id is null`.
    index('posts_public_feed_index')
      .on(table.createdAt, table.id)
      .where(sql`${table.groupId} is null`),
    index().on(table.authorId),
    index('posts_photo_index')
      .on(table.photoRef)
      .where(sql`${table.photoRef} is not null`),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: defineIdColumn(),
    postId: defineParentColumn(() => posts.id),
    authorId: defineParentColumn(() => users.id),
    body: text().notNull(),
    hidden: boolean().notNull().default(false),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.postId, table.createdAt, table.id), index().on(table.authorId)],
);

export const reports = pgTable(
  'reports',
  {
    id: defineIdColumn(),
    postId: defineParentColumn(() => posts.id),
    /** Null when the post itself is reported. */
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    /** A report outlives its reporter's account, so that hidden content stays in the review list. */
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** `commentId` or else `postId`. */
    contentId: uuid().notNull(),
    reason: reportReason().notNull(),
    /** False once a reviewer has restored the content. The reporter cannot report it again. */
    isOpen: boolean().notNull().default(true),
  },
  (table) => [
    unique('reports_reporter_unique').on(table.contentId, table.reporterId),
    index().on(table.postId),
    index().on(table.commentId),
  ],
);

export const blocks = pgTable(
  'blocks',
  { userId: defineParentColumn(() => users.id), blockedUserId: defineParentColumn(() => users.id) },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedUserId] }),
    index().on(table.blockedUserId),
  ],
);
