import { z } from 'zod';
import { createPageSchema, idSchema, okSchema, timestampSchema } from './common';
import { defineEndpoint } from './endpoint';
import { searchQuerySchema } from './search';

export const WORK_GENRES = ['orchestral', 'vocal', 'band', 'chamber', 'stage', 'keyboard'] as const;
export type WorkGenre = (typeof WORK_GENRES)[number];

export const PERIODS = [
  'medieval',
  'renaissance',
  'baroque',
  'classical',
  'romantic',
  'modern',
  'contemporary',
] as const;
export type Period = (typeof PERIODS)[number];

const movementSchema = z.object({ title: z.string(), durationMinutes: z.number().nullable() });
export type Movement = z.infer<typeof movementSchema>;

/** What names a work in a programme or a list. */
export const workSummarySchema = z.object({
  id: idSchema,
  /** Includes the nickname, in quotation marks. */
  title: z.string(),
  composer: z.string(),
  composerSurname: z.string(),
  catalogNo: z.string().nullable(),
});
export type WorkSummary = z.infer<typeof workSummarySchema>;

export const workSchema = workSummarySchema.extend({
  /** Null while the composer is not in the shared index. */
  composerId: idSchema.nullable(),
  subtitle: z.string(),
  genre: z.enum(WORK_GENRES).nullable(),
  durationMinutes: z.number().nullable(),
  /** Publishers' shorthand or a voicing; empty when unknown. */
  instrumentation: z.string(),
  movements: z.array(movementSchema),
});
export type Work = z.infer<typeof workSchema>;

const composerSchema = z.object({
  id: idSchema,
  name: z.string(),
  surname: z.string(),
  birthYear: z.number().nullable(),
  deathYear: z.number().nullable(),
  period: z.enum(PERIODS).nullable(),
  workCount: z.number(),
  genres: z.array(z.enum(WORK_GENRES)),
});
export type Composer = z.infer<typeof composerSchema>;

const workDetailSchema = workSchema.extend({
  /** False for a work that shows only on one group's pages. It cannot have alerts. */
  isInCatalogue: z.boolean(),
});
export type WorkDetail = z.infer<typeof workDetailSchema>;

const workAlertSchema = workSchema.extend({
  /** The day of the next public performance. */
  nextDate: z.string().nullable(),
});
export type WorkAlert = z.infer<typeof workAlertSchema>;

const workPerformanceSchema = z.object({
  id: idSchema,
  title: z.string(),
  date: timestampSchema,
  venue: z.string(),
  region: z.string(),
  groupName: z.string(),
});
export type WorkPerformance = z.infer<typeof workPerformanceSchema>;

// In both queries, `region` keeps what a public performance in that region includes.
const workQuerySchema = searchQuerySchema.extend({
  composerId: idSchema.optional(),
  genre: z.enum(WORK_GENRES).optional(),
});
export type WorkQuery = z.infer<typeof workQuerySchema>;

const composerQuerySchema = searchQuerySchema.extend({ period: z.enum(PERIODS).optional() });
export type ComposerQuery = z.infer<typeof composerQuerySchema>;

const workPerformanceQuerySchema = searchQuerySchema
  .omit({ q: true })
  .extend({ period: z.enum(['upcoming', 'past']).default('upcoming') });
export type WorkPerformanceQuery = z.infer<typeof workPerformanceQuerySchema>;

const workParams = z.object({ workId: idSchema });

export const workEndpoints = {
  searchWorks: defineEndpoint({
    method: 'GET',
    path: '/works',
    summary: 'Search the catalogue by composer, title, nickname or catalogue number',
    access: 'public',
    topic: 'works',
    query: workQuerySchema,
    response: createPageSchema(workSchema),
  }),
  getWork: defineEndpoint({
    method: 'GET',
    path: '/works/:workId',
    summary: 'Read a work',
    access: 'public',
    topic: 'works',
    params: workParams,
    response: workDetailSchema,
  }),
  listWorkPerformances: defineEndpoint({
    method: 'GET',
    path: '/works/:workId/performances',
    summary: 'List the public performances of a work, nearest in time first',
    access: 'public',
    topic: 'browse',
    params: workParams,
    query: workPerformanceQuerySchema,
    response: createPageSchema(workPerformanceSchema),
  }),
  listComposers: defineEndpoint({
    method: 'GET',
    path: '/composers',
    summary: 'List or search the composers by surname',
    access: 'public',
    topic: 'works',
    query: composerQuerySchema,
    response: createPageSchema(composerSchema),
  }),
  getComposer: defineEndpoint({
    method: 'GET',
    path: '/composers/:composerId',
    summary: 'Read a composer',
    access: 'public',
    topic: 'works',
    params: z.object({ composerId: idSchema }),
    response: composerSchema,
  }),
  listWorkAlerts: defineEndpoint({
    method: 'GET',
    path: '/me/work-alerts',
    summary: 'List the works that I have an alert on',
    access: 'user',
    topic: 'alerts',
    response: createPageSchema(workAlertSchema),
  }),
  saveWorkAlert: defineEndpoint({
    method: 'PUT',
    path: '/me/work-alerts/:workId',
    summary: 'Turn on my alert for a catalogue work',
    access: 'user',
    topic: 'alerts',
    params: workParams,
    response: okSchema,
    invalidates: ['alerts'],
  }),
  deleteWorkAlert: defineEndpoint({
    method: 'DELETE',
    path: '/me/work-alerts/:workId',
    summary: 'Turn off my alert for a work',
    access: 'user',
    topic: 'alerts',
    params: workParams,
    response: okSchema,
    invalidates: ['alerts'],
  }),
};
