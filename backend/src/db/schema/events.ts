import {
  EVENT_AUDIENCES,
  EVENT_TYPES,
  type PlanItem,
  RSVP_ANSWERS,
} from '@ripieno/core/contracts/events';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn, defineParentColumn } from '../columns';
import { users } from './accounts';
import { groups, referencePart } from './groups';
import { performances } from './performances';

export const eventType = pgEnum('event_type', EVENT_TYPES);
export const eventAudience = pgEnum('event_audience', EVENT_AUDIENCES);
export const rsvpAnswer = pgEnum('rsvp_answer', RSVP_ANSWERS);

export const events = pgTable(
  'events',
  {
    id: defineIdColumn(),
    groupId: defineParentColumn(() => groups.id),
    seriesId: uuid(),
    type: eventType().notNull(),
    title: text().notNull(),
    startsAt: defineInstantColumn().notNull(),
    endsAt: defineInstantColumn().notNull(),
    callAt: defineInstantColumn(),
    replyBy: date(),
    venue: text().notNull(),
    address: text().notNull().default(''),
    dress: text().notNull().default(''),
    notes: text().notNull().default(''),
    plan: jsonb().$type<PlanItem[]>().notNull().default([]),
    performanceId: uuid().references(() => performances.id, { onDelete: 'set null' }),
    audience: eventAudience().notNull().default('everyone'),
    isCancelled: boolean().notNull().default(false),
    cancelReason: text().notNull().default(''),
    /** Counts edits; calendar feeds publish it as SEQUENCE. */
    revision: integer().notNull().default(0),
    /** The clientId of the request that created the event. */
    clientId: text(),
    /** When the automatic reminder to answer is due. */
    remindAt: defineInstantColumn(),
    isReminded: boolean().notNull().default(false),
    nudgedAt: defineInstantColumn(),
    // Denormalized by refreshRsvpCounts, so that reading a schedule aggregates nothing.
    calledCount: integer().notNull().default(0),
    yesCount: integer().notNull().default(0),
    maybeCount: integer().notNull().default(0),
    noCount: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.groupId, table.startsAt, table.id),
    index().on(table.groupId, table.endsAt),
    index().on(table.performanceId),
    uniqueIndex('events_performance_unique')
      .on(table.performanceId)
      .where(sql`${table.type} = 'performance'`),
    check('events_end_after_start', sql`${table.endsAt} > ${table.startsAt}`),
  ],
);

export type EventRow = typeof events.$inferSelect;

/** The parts called to an event whose audience is `parts`. */
export const eventParts = pgTable(
  'event_parts',
  {
    eventId: defineParentColumn(() => events.id),
    groupId: uuid().notNull(),
    part: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.part] }),
    referencePart(table).onDelete('cascade'),
  ],
);

/** The people called to an event whose audience is `people`. */
export const eventPeople = pgTable(
  'event_people',
  { eventId: defineParentColumn(() => events.id), userId: defineParentColumn(() => users.id) },
  (table) => [primaryKey({ columns: [table.eventId, table.userId] })],
);

export const rsvps = pgTable(
  'rsvps',
  {
    eventId: defineParentColumn(() => events.id),
    userId: defineParentColumn(() => users.id),
    answer: rsvpAnswer().notNull(),
    reason: text().notNull().default(''),
    /** Written by applyAbsences, which also withdraws it. */
    isAway: boolean().notNull().default(false),
    editedAt: defineInstantColumn().notNull(),
    clientId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.userId] }), index().on(table.userId)],
);

/** "I'm away": an inclusive range of dates, each read in the time zone of the event's group. */
export const absences = pgTable(
  'absences',
  {
    id: defineIdColumn(),
    userId: defineParentColumn(() => users.id),
    /** Null applies to all of the user's groups. */
    groupId: uuid().references(() => groups.id, { onDelete: 'cascade' }),
    startsOn: date().notNull(),
    endsOn: date().notNull(),
    reason: text().notNull(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId),
    check('absences_end_after_start', sql`${table.endsOn} >= ${table.startsOn}`),
  ],
);

export const calendarFeeds = pgTable('calendar_feeds', {
  userId: defineParentColumn(() => users.id).primaryKey(),
  nonce: uuid().notNull(),
  tokenHash: text().notNull().unique('calendar_feeds_token_unique'),
});
