import { z } from 'zod';
import { createPageSchema, createTextSchema, pageQuerySchema, timestampSchema } from './common';
import { defineEndpoint } from './endpoint';
import { AUDITION_POLICIES, GROUP_LEVELS, groupSummarySchema, WEEKDAYS } from './groupPages';
import { groupTypeSchema } from './groups';

export const SEARCH_PAGE_SIZE = 20;

/** The query that every public search takes. An empty `q` or `region` filters nothing. */
export const searchQuerySchema = pageQuerySchema.extend({
  q: createTextSchema(100).optional(),
  region: createTextSchema(100).optional(),
});

export const GROUP_FILTER_NAMES = [
  'region',
  'part',
  'type',
  'day',
  'level',
  'audition',
  'activity',
] as const;
export type GroupFilterName = (typeof GROUP_FILTER_NAMES)[number];

const groupQuerySchema = searchQuerySchema.extend({
  /** An id of the instrument table, or the name of a part that has none. */
  part: createTextSchema(60).optional(),
  type: groupTypeSchema.optional(),
  day: z.enum(WEEKDAYS).optional(),
  level: z.enum(GROUP_LEVELS).optional(),
  audition: z.enum(AUDITION_POLICIES).optional(),
  /** Defaults to `active`. */
  activity: z.enum(['active', 'dormant', 'any']).optional(),
});
export type GroupQuery = z.infer<typeof groupQuerySchema>;

/** Why a group matched the search text. */
const groupMatchSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['name', 'location', 'vacancy', 'day', 'type', 'intro']),
    text: z.string(),
  }),
  z.object({ kind: z.enum(['pastWork', 'upcomingWork']), text: z.string(), date: timestampSchema }),
]);
export type GroupMatch = z.infer<typeof groupMatchSchema>;

const groupResultSchema = groupSummarySchema.extend({
  isActive: z.boolean(),
  introExcerpt: z.string(),
  /** Null without search text. */
  match: groupMatchSchema.nullable(),
});
export type GroupResult = z.infer<typeof groupResultSchema>;

/** A filter's counts, with the search text and all other filters applied. */
const facetSchema = z.object({
  name: z.enum(GROUP_FILTER_NAMES),
  /** The number of groups that are found without this filter. */
  unfilteredCount: z.number(),
  options: z.array(z.object({ value: z.string(), count: z.number() })),
});
export type GroupFacet = z.infer<typeof facetSchema>;

export const searchEndpoints = {
  searchGroups: defineEndpoint({
    method: 'GET',
    path: '/groups',
    summary: 'Search listed groups by name, introduction, town and the music that they play',
    access: 'public',
    topic: 'browse',
    query: groupQuerySchema,
    response: createPageSchema(groupResultSchema),
  }),
  listGroupFacets: defineEndpoint({
    method: 'GET',
    path: '/group-facets',
    summary: 'Count the groups behind each filter value of a search',
    access: 'public',
    topic: 'browse',
    query: groupQuerySchema.omit({ cursor: true, limit: true }),
    response: createPageSchema(facetSchema),
  }),
  listRegions: defineEndpoint({
    method: 'GET',
    path: '/regions',
    summary: 'List the regions that have listed groups, then the other regions of a country',
    access: 'public',
    topic: 'browse',
    query: z.object({ country: createTextSchema(3).toUpperCase().optional() }),
    response: createPageSchema(z.object({ name: z.string() })),
  }),
};
