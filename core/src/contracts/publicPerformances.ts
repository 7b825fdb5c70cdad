import { z } from 'zod';
import { createPageSchema, dateSchema, groupParams, idSchema, timestampSchema } from './common';
import { defineEndpoint } from './endpoint';
import { groupSummarySchema } from './groupPages';
import { performanceParams, programmeItemSchema } from './programmes';
import { searchQuerySchema } from './search';
import { workSummarySchema } from './works';

const performanceBaseSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  title: z.string(),
  /** A wall time of 00:00 means that only the day is known. */
  date: timestampSchema,
  venue: z.string(),
  region: z.string(),
  conductor: z.string(),
});

const performanceSummarySchema = performanceBaseSchema.extend({
  groupName: z.string(),
  works: z.array(workSummarySchema),
});
export type PerformanceSummary = z.infer<typeof performanceSummarySchema>;

const performerSectionSchema = z.object({
  part: z.string().nullable(),
  count: z.number(),
  /** Omits hidden names, and is empty for a signed-out reader. */
  names: z.array(z.string()),
});
export type PerformerSection = z.infer<typeof performerSectionSchema>;

const publicPerformanceSchema = performanceBaseSchema.extend({
  description: z.string(),
  ticketUrl: z.string(),
  isUpcoming: z.boolean(),
  isCancelled: z.boolean(),
  /** Only the group's managers can read a `draft`, and only its members an `unlisted` one. */
  visibility: z.enum(['public', 'unlisted', 'draft']),
  group: groupSummarySchema.pick({
    id: true,
    name: true,
    type: true,
    region: true,
    town: true,
    logoRef: true,
  }),
  programme: z.array(programmeItemSchema),
  performers: z.array(performerSectionSchema),
});
export type PublicPerformance = z.infer<typeof publicPerformanceSchema>;

const performanceQuerySchema = searchQuerySchema.extend({
  /** `upcoming`, the default, lists the soonest first; `past` the latest first. */
  period: z.enum(['upcoming', 'past']).optional(),
  /** The first and last day, inclusive, in each group's own time zone. */
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});
export type PerformanceQuery = z.infer<typeof performanceQuerySchema>;

export const publicPerformanceEndpoints = {
  searchPerformances: defineEndpoint({
    method: 'GET',
    path: '/performances',
    summary: 'Search the published performances of listed groups',
    access: 'public',
    topic: 'browse',
    query: performanceQuerySchema,
    response: createPageSchema(performanceSummarySchema),
  }),
  searchGroupPerformances: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/performances',
    summary: 'Search the published performances of a listed group, or of a group of mine',
    access: 'public',
    topic: 'browse',
    params: groupParams,
    query: performanceQuerySchema,
    response: createPageSchema(performanceSummarySchema),
  }),
  getPerformance: defineEndpoint({
    method: 'GET',
    path: '/performances/:performanceId',
    summary: 'Read a performance’s public page, with its programme and performers',
    access: 'public',
    topic: 'performances',
    params: performanceParams,
    response: publicPerformanceSchema,
  }),
  getPerformanceCalendar: defineEndpoint({
    method: 'GET',
    path: '/performances/:performanceId/calendar',
    summary: 'Download a performance as a calendar entry',
    access: 'public',
    topic: 'performances',
    params: performanceParams,
    download: 'text/calendar; charset=utf-8',
  }),
};
