import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  groupParams,
  idSchema,
  timeOfDaySchema,
} from './common';
import { defineEndpoint } from './endpoint';
import { venueNameSchema } from './events';
import { workSummarySchema } from './works';

export const MAX_HISTORY_MEGABYTES = 5;
export const MAX_PAST_CONCERT_WORKS = 100;

export const pastConcertInputSchema = z.object({
  title: createRequiredTextSchema(120, 'Enter the concert’s title.'),
  date: dateSchema,
  /** `HH:mm` on the group's clock; empty when the time is unknown. */
  time: timeOfDaySchema.default(''),
  venue: venueNameSchema.default(''),
  conductor: createTextSchema(120).default(''),
  workIds: z
    .array(idSchema)
    .max(MAX_PAST_CONCERT_WORKS, `List at most ${MAX_PAST_CONCERT_WORKS} works.`)
    .default([]),
});
export type PastConcertInput = z.infer<typeof pastConcertInputSchema>;

const concertHeadingSchema = z.object({
  title: z.string(),
  date: z.string(),
  time: z.string(),
  venue: z.string(),
  conductor: z.string(),
});
export type ConcertHeading = z.infer<typeof concertHeadingSchema>;

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
const dateOrderSchema = z.enum(DATE_ORDERS);
export type DateOrder = z.infer<typeof dateOrderSchema>;

const previewOptionsSchema = z.object({ dateOrder: dateOrderSchema.optional() });

const importOptionsSchema = previewOptionsSchema.extend({
  /** Comma-separated indexes into the preview's `works`, whose match the manager rejected. */
  rejectedMatches: z
    .string()
    .max(9000)
    .regex(/^[\d,]*$/)
    .optional(),
});
export type HistoryImportOptions = z.infer<typeof importOptionsSchema>;

const historyPreviewSchema = z.object({
  /** Rows are numbered as a spreadsheet numbers them. Any problem blocks the import. */
  problems: z.array(z.object({ rowNumber: z.number(), message: z.string() })),
  /** Set while the dates can be read in several ways. The lists are then empty. */
  dateQuestion: z
    .object({
      rowNumber: z.number(),
      text: z.string(),
      readings: z.array(z.object({ dateOrder: dateOrderSchema, date: z.string() })),
    })
    .nullable(),
  /** The header cells that name no known column. */
  ignoredColumns: z.array(z.string()),
  /** Each distinct work of the file, with the existing work that it is linked to. */
  works: z.array(
    z.object({ composer: z.string(), title: z.string(), match: workSummarySchema.nullable() }),
  ),
  concerts: z.array(
    concertHeadingSchema.extend({
      rowNumber: z.number(),
      /** The history already has this concert, so the import skips it. */
      isDuplicate: z.boolean(),
      workIndexes: z.array(z.number()),
    }),
  ),
});
export type HistoryPreview = z.infer<typeof historyPreviewSchema>;

const HISTORY_TOPICS = ['performances', 'repertoire', 'browse', 'works'] as const;

export const historyEndpoints = {
  createPastConcert: defineEndpoint({
    method: 'POST',
    path: '/groups/:groupId/past-concerts',
    summary: 'Add a past concert to the group’s history',
    access: 'manager',
    topic: 'performances',
    params: groupParams,
    body: pastConcertInputSchema,
    response: z.object({ id: idSchema }),
    invalidates: HISTORY_TOPICS,
  }),
  downloadHistoryTemplate: defineEndpoint({
    method: 'GET',
    path: '/history-template',
    summary: 'Download the CSV template for a history import',
    access: 'user',
    topic: 'performances',
    download: 'text/csv; charset=utf-8',
  }),
  previewHistoryImport: defineEndpoint({
    method: 'POST',
    path: '/groups/:groupId/history-previews',
    summary: 'Read a CSV of past concerts and report what importing it would do',
    access: 'manager',
    topic: 'performances',
    params: groupParams,
    body: previewOptionsSchema,
    upload: { maxMegabytes: MAX_HISTORY_MEGABYTES },
    response: historyPreviewSchema,
  }),
  importHistory: defineEndpoint({
    method: 'POST',
    path: '/groups/:groupId/history-imports',
    summary: 'Import a CSV of past concerts, all or nothing',
    access: 'manager',
    topic: 'performances',
    params: groupParams,
    body: importOptionsSchema,
    upload: { maxMegabytes: MAX_HISTORY_MEGABYTES },
    response: z.object({ addedCount: z.number(), skippedCount: z.number() }),
    invalidates: HISTORY_TOPICS,
  }),
};
