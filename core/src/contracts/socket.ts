import { z } from 'zod';
import { markEditSchema } from './attendance';
import { idSchema } from './common';
import { API_PREFIX } from './endpoint';
import { rsvpAnswerSchema, rsvpCountsSchema } from './events';
import { inboxItemSchema } from './inbox';
import { topicSchema } from './topics';

export const SOCKET_PATH = `${API_PREFIX}/socket`;
export const HEARTBEAT_INTERVAL_MS = 25_000;
/** The close code for a session token that is unknown, expired or revoked. */
export const UNAUTHORIZED_CLOSE_CODE = 4401;

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), token: z.string().max(200) }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const serverMessageSchema = z.discriminatedUnion('type', [
  // Sent once, after authentication. Earlier messages are not replayed, so the app refetches.
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('invalidate'), topics: z.array(topicSchema) }),
  z.object({ type: z.literal('rsvpCounts'), eventId: idSchema, rsvpCounts: rsvpCountsSchema }),
  z.object({
    type: z.literal('myAnswer'),
    eventId: idSchema,
    myAnswer: rsvpAnswerSchema.nullable(),
    myReason: z.string(),
  }),
  z.object({ type: z.literal('marks'), eventId: idSchema, marks: z.array(markEditSchema) }),
  z.object({
    type: z.literal('ink'),
    partScoreId: idSchema,
    page: z.number(),
    revision: z.number(),
    clientId: z.string(),
  }),
  z.object({ type: z.literal('inboxItem'), item: inboxItemSchema }),
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;
