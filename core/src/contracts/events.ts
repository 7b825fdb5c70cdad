import { z } from 'zod';
import {
  editStampSchema,
  eventParams,
  groupParams,
  groupTimeSchema,
  idSchema,
  pageQuerySchema,
  pageSchema,
  requiredTextSchema,
  textSchema,
  timestampSchema,
} from './common';
import { defineEndpoint } from './endpoint';

export const EVENT_TYPES = ['rehearsal', 'performance'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const EVENT_AUDIENCES = ['everyone', 'parts', 'people'] as const;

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

export const eventSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  type: z.enum(EVENT_TYPES),
  title: z.string(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  callAt: timestampSchema.nullable(),
  venue: z.string(),
  dress: z.string(),
  /** The performance that this event is or, for a rehearsal, prepares. */
  performanceId: idSchema.nullable(),
  isCancelled: z.boolean(),
  rsvpCounts: rsvpCountsSchema,
  myAnswer: rsvpAnswerSchema.nullable(),
});
export type GroupEvent = z.infer<typeof eventSchema>;

export const eventInputSchema = z.object({
  type: z.enum(EVENT_TYPES, 'Choose rehearsal or performance.'),
  title: requiredTextSchema(120, 'Enter a title.'),
  startsAt: groupTimeSchema,
  endsAt: groupTimeSchema,
  callAt: groupTimeSchema.nullish(),
  venue: textSchema(160),
  dress: textSchema(200).optional(),
  /** For a rehearsal: the performance that it prepares. */
  performanceId: idSchema.nullish(),
});
export type EventInput = z.infer<typeof eventInputSchema>;

const eventUpdateSchema = eventInputSchema
  .omit({ type: true })
  .extend({ isCancelled: z.boolean() })
  .partial();
export type EventUpdate = z.infer<typeof eventUpdateSchema>;

const eventQuerySchema = pageQuerySchema.extend({
  /** `upcoming` includes running events; `past` is ordered newest first. */
  period: z.enum(['upcoming', 'past']).default('upcoming'),
});
export type EventQuery = z.infer<typeof eventQuerySchema>;

const rsvpInputSchema = editStampSchema.extend({ answer: rsvpAnswerSchema });
export type RsvpInput = z.infer<typeof rsvpInputSchema>;

const rsvpResultSchema = eventSchema.pick({ myAnswer: true, rsvpCounts: true });
export type RsvpResult = z.infer<typeof rsvpResultSchema>;

export const eventEndpoints = {
  listEvents: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/events',
    summary: 'List a group’s events',
    access: 'member',
    topic: 'events',
    params: groupParams,
    query: eventQuerySchema,
    response: pageSchema(eventSchema),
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
    invalidates: ['events', 'performances'],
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
    invalidates: ['events', 'performances', 'attendance'],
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
