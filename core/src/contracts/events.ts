import { z } from 'zod';
import {
  clientIdSchema,
  createPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  editStampSchema,
  eventParams,
  groupParams,
  groupTimeSchema,
  idSchema,
  okSchema,
  outputIdSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { defineEndpoint } from './endpoint';
import { partNameSchema } from './groups';

export const EVENT_TYPES = ['rehearsal', 'performance'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const EVENT_AUDIENCES = ['everyone', 'parts', 'people'] as const;
export type EventAudience = (typeof EVENT_AUDIENCES)[number];

export const MAX_EVENT_DAYS = 14;
export const MAX_PLAN_ITEMS = 20;

export const RSVP_ANSWERS = ['yes', 'maybe', 'no'] as const;
export const rsvpAnswerSchema = z.enum(RSVP_ANSWERS, 'Answer yes, maybe or no.');
export type RsvpAnswer = z.infer<typeof rsvpAnswerSchema>;

/** The four counts add up to the members called to the event. */
export const rsvpCountsSchema = z.object({
  yes: z.number(),
  maybe: z.number(),
  no: z.number(),
  noReply: z.number(),
});
export type RsvpCounts = z.infer<typeof rsvpCountsSchema>;

const planItemSchema = z.object({
  /** `HH:mm` on the group's wall clock. */
  time: z.string().nullable(),
  /** Null for an item that is not a work, such as a break. */
  workId: idSchema.nullable(),
  title: z.string(),
  note: z.string(),
});
export type PlanItem = z.infer<typeof planItemSchema>;

const eventSchema = z.object({
  id: outputIdSchema,
  groupId: outputIdSchema,
  /** Shared by the events that were created as one series. */
  seriesId: outputIdSchema.nullable(),
  type: z.enum(EVENT_TYPES),
  title: z.string(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  callAt: timestampSchema.nullable(),
  /** The date by which managers ask for answers. Answers stay open until the start. */
  replyBy: z.string().meta({ format: 'date' }).nullable(),
  venue: z.string(),
  address: z.string(),
  dress: z.string(),
  notes: z.string(),
  plan: z.array(planItemSchema),
  audience: z.enum(EVENT_AUDIENCES),
  audienceParts: z.array(z.string()),
  /** The performance that this event is or, for a rehearsal, prepares. */
  performanceId: outputIdSchema.nullable(),
  isCancelled: z.boolean(),
  cancelReason: z.string(),
  rsvpCounts: rsvpCountsSchema,
  /** Whether the caller is in the event's audience. */
  isCalled: z.boolean(),
  myAnswer: rsvpAnswerSchema.nullable(),
  myReason: z.string(),
});
export type GroupEvent = z.infer<typeof eventSchema>;

export const planItemInputSchema = z.object({
  time: z.iso.time({ precision: -1, error: 'Choose a time.' }).nullable().default(null),
  workId: idSchema.nullable().default(null),
  title: createRequiredTextSchema(200, 'Choose a work, or say what happens.'),
  note: createTextSchema(200).default(''),
});

export const venueNameSchema = createTextSchema(200);

export const eventInputSchema = z.object({
  type: z.enum(EVENT_TYPES, 'Choose rehearsal or performance.'),
  title: createRequiredTextSchema(120, 'Enter a title.'),
  startsAt: groupTimeSchema,
  endsAt: groupTimeSchema,
  callAt: groupTimeSchema.nullish(),
  replyBy: dateSchema.nullish(),
  venue: venueNameSchema,
  address: createTextSchema(200).optional(),
  dress: createTextSchema(200).optional(),
  notes: createTextSchema(2000).optional(),
  plan: z
    .array(planItemInputSchema)
    .max(MAX_PLAN_ITEMS, `A plan holds at most ${MAX_PLAN_ITEMS} items.`)
    .optional(),
  /** `parts` needs `audienceParts`, and `people` needs `audienceUserIds`. */
  audience: z.enum(EVENT_AUDIENCES, 'Choose who is called.').optional(),
  audienceParts: z.array(partNameSchema).max(200, 'Choose at most 200 parts.').optional(),
  audienceUserIds: z.array(idSchema).max(1000, 'Choose at most 1,000 people.').optional(),
  /** For a rehearsal: the performance that it prepares. */
  performanceId: idSchema.nullish(),
  /** Tells those called about the new event. */
  isAnnounced: z.boolean().optional(),
  /** A retry with the same value returns what the first request created. */
  clientId: clientIdSchema.optional(),
});
export type EventInput = z.infer<typeof eventInputSchema>;

const INTERVAL_MESSAGE = 'Repeat every 1 to 4 weeks.';

const eventSeriesInputSchema = eventInputSchema.extend({
  everyWeeks: z.int(INTERVAL_MESSAGE).min(1, INTERVAL_MESSAGE).max(4, INTERVAL_MESSAGE),
  /** Inclusive. */
  until: dateSchema,
  skippedDates: z.array(dateSchema).max(200, 'Leave out at most 200 dates.').optional(),
});
export type EventSeriesInput = z.infer<typeof eventSeriesInputSchema>;

/** `following` extends a change to the later events of the same series. */
const eventScopeSchema = z.enum(['event', 'following']);
export type EventScope = z.infer<typeof eventScopeSchema>;

export const eventUpdateSchema = eventInputSchema
  .omit({ type: true, isAnnounced: true, clientId: true })
  .extend({
    isCancelled: z.boolean(),
    cancelReason: createTextSchema(200),
    scope: eventScopeSchema,
    /** Overrides the server's guess at whether the venue has changed or was only respelled. */
    isNewVenue: z.boolean(),
  })
  .partial();
export type EventUpdate = z.infer<typeof eventUpdateSchema>;

const eventQuerySchema = pageQuerySchema.extend({
  /** `upcoming` includes running events; `past` is ordered newest first. */
  period: z.enum(['upcoming', 'past']).default('upcoming'),
});
export type EventQuery = z.infer<typeof eventQuerySchema>;

const venueSchema = eventSchema.pick({ venue: true, address: true });
export type Venue = z.infer<typeof venueSchema>;

export const rsvpReasonSchema = createTextSchema(200);

const rsvpInputSchema = editStampSchema.extend({
  answer: rsvpAnswerSchema,
  /** Kept with `maybe` and `no`. Only managers can read it. */
  reason: rsvpReasonSchema.optional(),
});
export type RsvpInput = z.infer<typeof rsvpInputSchema>;

const rsvpResultSchema = eventSchema.pick({ myAnswer: true, myReason: true, rsvpCounts: true });
export type RsvpResult = z.infer<typeof rsvpResultSchema>;

/** The reads that any change to an event can affect. */
export const EVENT_CHANGE_TOPICS = [
  'events',
  'rsvps',
  'performances',
  'attendance',
  'scores',
  'browse',
] as const;

export const eventEndpoints = {
  listEvents: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/events',
    summary: 'List a group’s events',
    access: 'member',
    topic: 'events',
    params: groupParams,
    query: eventQuerySchema,
    response: createPageSchema(eventSchema),
  }),
  listMyEvents: defineEndpoint({
    method: 'GET',
    path: '/me/events',
    summary: 'List the events of all my groups',
    access: 'user',
    topic: 'events',
    query: eventQuerySchema,
    response: createPageSchema(eventSchema),
  }),
  listVenues: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/venues',
    summary: 'List the venues of a group’s events, most used first',
    access: 'manager',
    topic: 'events',
    params: groupParams,
    response: createPageSchema(venueSchema),
  }),
  createEvent: defineEndpoint({
    method: 'POST',
    path: '/groups/:groupId/events',
    summary: 'Add an event',
    access: 'manager',
    topic: 'events',
    params: groupParams,
    body: eventInputSchema,
    response: eventSchema,
    invalidates: EVENT_CHANGE_TOPICS,
  }),
  createEventSeries: defineEndpoint({
    method: 'POST',
    path: '/groups/:groupId/event-series',
    summary: 'Add an event that repeats until a date',
    access: 'manager',
    topic: 'events',
    params: groupParams,
    body: eventSeriesInputSchema,
    response: createPageSchema(eventSchema),
    invalidates: EVENT_CHANGE_TOPICS,
  }),
  getEvent: defineEndpoint({
    method: 'GET',
    path: '/events/:eventId',
    summary: 'Read an event',
    access: 'member',
    topic: 'events',
    params: eventParams,
    response: eventSchema,
  }),
  updateEvent: defineEndpoint({
    method: 'PATCH',
    path: '/events/:eventId',
    summary: 'Edit, cancel or reinstate an event',
    access: 'manager',
    topic: 'events',
    params: eventParams,
    body: eventUpdateSchema,
    response: eventSchema,
    invalidates: EVENT_CHANGE_TOPICS,
  }),
  deleteEvent: defineEndpoint({
    method: 'DELETE',
    path: '/events/:eventId',
    summary: 'Remove a cancelled rehearsal from the schedule',
    access: 'manager',
    topic: 'events',
    params: eventParams,
    query: z.object({ scope: eventScopeSchema.default('event') }),
    response: okSchema,
    invalidates: EVENT_CHANGE_TOPICS,
  }),
  saveRsvp: defineEndpoint({
    method: 'PUT',
    path: '/events/:eventId/rsvp',
    summary: 'Answer yes, maybe or no',
    access: 'member',
    topic: 'rsvps',
    params: eventParams,
    body: rsvpInputSchema,
    response: rsvpResultSchema,
  }),
};
