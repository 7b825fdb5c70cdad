import { z } from 'zod';
import { chairEndpoints, playerSchema, sectionSchema } from './chairs';
import {
  createPageSchema,
  createTextSchema,
  groupParams,
  idSchema,
  okSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import { defineEndpoint } from './endpoint';
import { EVENT_CHANGE_TOPICS, eventInputSchema, eventUpdateSchema } from './events';
import { partSchema } from './groups';
import {
  performanceParams,
  PROGRAMME_CHANGE_TOPICS,
  programmeEndpoints,
  programmeItemSchema,
} from './programmes';

const concertItemSchema = programmeItemSchema.extend({
  /** The length set for this concert; null when `durationMinutes` follows the repertoire. */
  customDurationMinutes: z.number().nullable(),
  /** The movements in the group's repertoire entry, each title with its number. */
  availableMovements: z.array(
    z.object({ title: z.string(), durationMinutes: z.number().nullable() }),
  ),
  /** The item's own shorthand or, while it has no chairs, that of the repertoire entry. */
  instrumentation: z.string(),
  /** In the order of the group's parts. */
  sections: z.array(sectionSchema),
});
export type ConcertItem = z.infer<typeof concertItemSchema>;

/** A performance together with its event, as the group's own members see it. */
const concertSchema = z.object({
  /** The performance's id. */
  id: idSchema,
  groupId: idSchema,
  /** Null for a past concert that was entered as history. */
  eventId: idSchema.nullable(),
  title: z.string(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  callAt: timestampSchema.nullable(),
  venue: z.string(),
  dress: z.string(),
  conductor: z.string(),
  description: z.string(),
  ticketUrl: z.string(),
  isPublic: z.boolean(),
  isCancelled: z.boolean(),
  parts: z.array(partSchema),
  programme: z.array(concertItemSchema),
  players: z.array(playerSchema),
});
export type Concert = z.infer<typeof concertSchema>;

const concertSummarySchema = concertSchema
  .pick({ id: true, title: true, startsAt: true, venue: true, isPublic: true, isCancelled: true })
  .extend({ composers: z.array(z.string()) });
export type ConcertSummary = z.infer<typeof concertSummarySchema>;

const concertQuerySchema = pageQuerySchema.extend({
  /** `upcoming` includes a running concert; `past` is ordered newest first. */
  period: z.enum(['upcoming', 'past']).default('upcoming'),
});
export type ConcertQuery = z.infer<typeof concertQuerySchema>;

const ticketUrlSchema = createTextSchema(500)
  .overwrite((url) => (url === '' || /^[a-z]+:/i.test(url) ? url : `https://${url}`))
  .refine(
    (url) => url === '' || /^https?:\/\/[^\s/@]+\.[^\s/@]+(\/\S*)?$/i.test(url),
    'Enter a web address, such as example.org/tickets.',
  );

export const concertInputSchema = eventInputSchema
  .pick({
    title: true,
    startsAt: true,
    endsAt: true,
    callAt: true,
    venue: true,
    address: true,
    dress: true,
    isAnnounced: true,
    clientId: true,
  })
  .extend({
    conductor: createTextSchema(120).optional(),
    description: createTextSchema(4000).optional(),
    ticketUrl: ticketUrlSchema.optional(),
  });
export type ConcertInput = z.infer<typeof concertInputSchema>;

const concertUpdateSchema = concertInputSchema
  .omit({ isAnnounced: true, clientId: true })
  .extend({ isNewVenue: eventUpdateSchema.shape.isNewVenue })
  .partial();
export type ConcertUpdate = z.infer<typeof concertUpdateSchema>;

export const concertEndpoints = {
  ...programmeEndpoints,
  ...chairEndpoints,
  listConcerts: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/concerts',
    summary: 'List my group’s performances, drafts included',
    access: 'member',
    topic: 'performances',
    params: groupParams,
    query: concertQuerySchema,
    response: createPageSchema(concertSummarySchema),
  }),
  createConcert: defineEndpoint({
    method: 'POST',
    path: '/groups/:groupId/concerts',
    summary: 'Create a draft performance with its event',
    access: 'manager',
    topic: 'performances',
    params: groupParams,
    body: concertInputSchema,
    response: concertSchema,
    invalidates: EVENT_CHANGE_TOPICS,
  }),
  updateConcert: defineEndpoint({
    method: 'PATCH',
    path: '/concerts/:performanceId',
    summary: 'Edit a performance and its event as one',
    access: 'manager',
    topic: 'performances',
    params: performanceParams,
    body: concertUpdateSchema,
    response: okSchema,
    invalidates: [...EVENT_CHANGE_TOPICS, ...PROGRAMME_CHANGE_TOPICS],
  }),
  deleteConcert: defineEndpoint({
    method: 'DELETE',
    path: '/concerts/:performanceId',
    summary: 'Delete a cancelled performance with its event, or one that was entered as history',
    access: 'manager',
    topic: 'performances',
    params: performanceParams,
    response: okSchema,
    invalidates: [...EVENT_CHANGE_TOPICS, ...PROGRAMME_CHANGE_TOPICS],
  }),
  setConcertPublication: defineEndpoint({
    method: 'PUT',
    path: '/concerts/:performanceId/publication',
    summary: 'Publish or unpublish a performance',
    access: 'manager',
    topic: 'performances',
    params: performanceParams,
    body: z.object({ isPublic: z.boolean() }),
    response: okSchema,
    invalidates: [...PROGRAMME_CHANGE_TOPICS, 'works'],
  }),
  getConcert: defineEndpoint({
    method: 'GET',
    path: '/concerts/:performanceId',
    summary: 'Read one of my group’s performances with its programme and chairs',
    access: 'member',
    topic: 'performances',
    params: performanceParams,
    response: concertSchema,
  }),
  listConcertPlayers: defineEndpoint({
    method: 'GET',
    path: '/concerts/:performanceId/players',
    summary: 'List who may play in a performance, with their current answers',
    access: 'manager',
    topic: 'rsvps',
    params: performanceParams,
    response: createPageSchema(playerSchema),
  }),
};
