import { z } from 'zod';
import { playerSchema, sectionSchema } from './chairs';
import { idSchema, pageSchema, timestampSchema } from './common';
import { defineEndpoint } from './endpoint';
import { partSchema } from './groups';
import { performanceParams, programmeItemSchema } from './programmes';

const concertItemSchema = programmeItemSchema.extend({
  /** The length set for this concert; null when `durationMinutes` follows the repertoire. */
  customDurationMinutes: z.number().nullable(),
  /** The movements in the group's repertoire entry. */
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

export const concertEndpoints = {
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
    response: pageSchema(playerSchema),
  }),
};
