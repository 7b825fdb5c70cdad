import { z } from 'zod';
import { createPageSchema, createTextSchema, dateSchema, editStampSchema } from './common';
import { defineEndpoint } from './endpoint';

const MINUTES_MESSAGE = 'A day’s practice is between 1 and 1,440 minutes.';

export const practiceEntrySchema = z.object({
  /** The day on the user's device. It identifies the entry. */
  date: dateSchema,
  minutes: z.int(MINUTES_MESSAGE).min(1, MINUTES_MESSAGE).max(1440, MINUTES_MESSAGE),
  pieces: createTextSchema(1000).default(''),
  note: createTextSchema(2000).default(''),
});
export type PracticeEntry = z.infer<typeof practiceEntrySchema>;

const storedEntrySchema = z.object({
  id: z.string(),
  date: z.string(),
  minutes: z.number(),
  pieces: z.string(),
  note: z.string(),
  /** The additions in this entry, so that a device does not count an unacknowledged one twice. */
  clientIds: z.array(z.string()),
});
export type StoredPracticeEntry = z.infer<typeof storedEntrySchema>;

const dateParams = z.object({ date: dateSchema });

/** A write responds with the day's entry, which has zero minutes when the day has none. */
export const practiceEndpoints = {
  listPracticeEntries: defineEndpoint({
    method: 'GET',
    path: '/me/practice-entries',
    summary: 'List my practice entries, newest first',
    access: 'user',
    topic: 'practice',
    response: createPageSchema(storedEntrySchema),
  }),
  addPractice: defineEndpoint({
    method: 'POST',
    path: '/me/practice-entries',
    summary: 'Log practice, merging it into the day’s entry',
    access: 'user',
    topic: 'practice',
    body: practiceEntrySchema.extend(editStampSchema.shape),
    response: storedEntrySchema,
  }),
  correctPractice: defineEndpoint({
    method: 'PUT',
    path: '/me/practice-entries/:date',
    summary: 'Replace a day’s entry',
    access: 'user',
    topic: 'practice',
    params: dateParams,
    body: practiceEntrySchema.omit({ date: true }).extend(editStampSchema.shape),
    response: storedEntrySchema,
  }),
  deletePractice: defineEndpoint({
    method: 'DELETE',
    path: '/me/practice-entries/:date',
    summary: 'Delete a day’s entry',
    access: 'user',
    topic: 'practice',
    params: dateParams,
    body: editStampSchema,
    response: storedEntrySchema,
  }),
};
