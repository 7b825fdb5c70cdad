import { z } from 'zod';
import {
  createPageSchema,
  idSchema,
  okSchema,
  pageQuerySchema,
  personSchema,
  timestampSchema,
} from './common';
import { defineEndpoint } from './endpoint';
import { partNameSchema } from './groups';
import { performanceParams } from './programmes';

const performerParams = performanceParams.extend({ userId: idSchema });

export type Performer = z.infer<typeof personSchema>;

const performerListSchema = z.object({
  performers: z.array(personSchema),
  /** The group's other present and former members, whom a correction can add. */
  candidates: z.array(personSchema),
  /** True once the list no longer follows the roll call, the chairs or the answers. */
  isFinal: z.boolean(),
});
export type PerformerList = z.infer<typeof performerListSchema>;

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
  getPerformerList: defineEndpoint({
    method: 'GET',
    path: '/concerts/:performanceId/performers',
    summary: 'Read who took part in a performance',
    access: 'manager',
    topic: 'attendance',
    params: performanceParams,
    response: performerListSchema,
  }),
  savePerformer: defineEndpoint({
    method: 'PUT',
    path: '/concerts/:performanceId/performers/:userId',
    summary: 'Add a performer to a past performance, or correct their part',
    access: 'manager',
    topic: 'performances',
    params: performerParams,
    body: z.object({ part: partNameSchema.nullable() }),
    response: okSchema,
    invalidates: ['attendance', 'performances', 'browse'],
  }),
  removePerformer: defineEndpoint({
    method: 'DELETE',
    path: '/concerts/:performanceId/performers/:userId',
    summary: 'Take a performer off a past performance',
    access: 'manager',
    topic: 'performances',
    params: performerParams,
    response: okSchema,
    invalidates: ['attendance', 'performances', 'browse'],
  }),
  downloadProgramme: defineEndpoint({
    method: 'GET',
    path: '/concerts/:performanceId/programme.pdf',
    summary: 'Download the printed programme with its performers',
    access: 'member',
    topic: 'performances',
    params: performanceParams,
    download: 'application/pdf',
  }),
  listPerformanceRecord: defineEndpoint({
    method: 'GET',
    path: '/me/performances',
    summary: 'List the performances that I took part in, newest first',
    access: 'user',
    topic: 'performances',
    query: pageQuerySchema,
    response: createPageSchema(performanceRecordEntrySchema),
  }),
};
