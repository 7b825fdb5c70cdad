import { APPLICATION_STATUSES } from '@ripieno/core/contracts/applications';
import { NOTICE_KINDS, NOTICE_STATUSES } from '@ripieno/core/contracts/notices';
import { sql } from 'drizzle-orm';
import {
  date,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn, defineParentColumn } from '../columns';
import { defineSearchVectorColumn } from '../searchColumns';
import { users } from './accounts';
import { events } from './events';
import { groups, parts, referencePart } from './groups';

export const noticeKind = pgEnum('notice_kind', NOTICE_KINDS);
export const noticeStatus = pgEnum('notice_status', NOTICE_STATUSES);
export const applicationStatus = pgEnum('application_status', APPLICATION_STATUSES);

export const notices = pgTable(
  'notices',
  {
    id: defineIdColumn(),
    groupId: defineParentColumn(() => groups.id),
    kind: noticeKind().notNull(),
    eventId: uuid().references(() => events.id, { onDelete: 'set null' }),
    deadline: date().notNull(),
    /** The end of `deadline` in the group's time zone. */
    closesAt: defineInstantColumn().notNull(),
    description: text().notNull(),
    tokens: defineSearchVectorColumn().notNull().default(''),
    status: noticeStatus().notNull().default('open'),
  },
  (table) => [index().on(table.groupId), index().on(table.closesAt)],
);

export const noticeParts = pgTable(
  'notice_parts',
  {
    noticeId: defineParentColumn(() => notices.id),
    groupId: uuid().notNull(),
    part: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.noticeId, table.part] }),
    referencePart(table).onDelete('cascade'),
  ],
);

export const applications = pgTable(
  'applications',
  {
    id: defineIdColumn(),
    groupId: defineParentColumn(() => groups.id),
    noticeId: uuid().references(() => notices.id, { onDelete: 'cascade' }),
    userId: defineParentColumn(() => users.id),
    partId: uuid().references(() => parts.id, { onDelete: 'set null' }),
    message: text().notNull(),
    status: applicationStatus().notNull().default('pending'),
    reply: text().notNull().default(''),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.groupId, table.status),
    index().on(table.userId),
    // One pending application for each notice, and one general application for each group.
    uniqueIndex('applications_pending_unique')
      .on(table.userId, sql`coalesce(${table.noticeId}, ${table.groupId})`)
      .where(sql`${table.status} = 'pending'`),
  ],
);
