import { z } from 'zod';
import { idSchema, pageQuerySchema, pageSchema, timestampSchema } from './common';
import { defineEndpoint } from './endpoint';

const performanceRecordEntrySchema = z.object({
  performanceId: idSchema,
  groupId: idSchema,
  groupName: z.string(),
  title: z.string(),
  date: timestampSchema,
  venue: z.string(),
  part: z.string().nullable(),
  composers: z.array(z.string()),
  /** The page that the user may open: the group's own, the public one, or none. */
  access: z.enum(['member', 'public', 'none']),
});
export type PerformanceRecordEntry = z.infer<typeof performanceRecordEntrySchema>;

export const performerEndpoints = {
  listPerformanceRecord: defineEndpoint({
    method: 'GET',
    path: '/me/performances',
    summary: 'List the performances that I took part in, newest first',
    access: 'user',
    topic: 'performances',
    query: pageQuerySchema,
    response: pageSchema(performanceRecordEntrySchema),
  }),
};
