import { z } from 'zod';
import { idSchema, pageQuerySchema, pageSchema, textSchema } from './common';
import { defineEndpoint } from './endpoint';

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

const workQuerySchema = pageQuerySchema.extend({
  q: textSchema(100).optional(),
  /** Keeps the works that a public performance in this region includes. */
  region: textSchema(80).optional(),
  composerId: idSchema.optional(),
  genre: z.enum(WORK_GENRES).optional(),
});
export type WorkQuery = z.infer<typeof workQuerySchema>;

export const workEndpoints = {
  searchWorks: defineEndpoint({
    method: 'GET',
    path: '/works',
    summary: 'Search the catalogue by composer, title, nickname or catalogue number',
    access: 'public',
    topic: 'works',
    query: workQuerySchema,
    response: pageSchema(workSchema),
  }),
};
