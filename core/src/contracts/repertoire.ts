import { z } from 'zod';
import {
  createPageSchema,
  createRequiredTextSchema,
  createTextSchema,
  groupParams,
  idSchema,
  okSchema,
  timestampSchema,
} from './common';
import { defineEndpoint } from './endpoint';
import { workSchema } from './works';

export const REPERTOIRE_STATUSES = ['considering', 'rehearsing', 'performed'] as const;
const statusSchema = z.enum(REPERTOIRE_STATUSES);
export type RepertoireStatus = z.infer<typeof statusSchema>;

export const MAX_MOVEMENT_COUNT = 80;

/** A work as one group has it: length, movements and instrumentation are the group's own. */
const repertoireEntrySchema = workSchema.extend({
  status: statusSchema,
  edition: z.string(),
  notes: z.string(),
  lastPlayedAt: timestampSchema.nullable(),
  /** True while the work is the group's own, so that it may still be renamed. */
  isOwnWork: z.boolean(),
});
export type RepertoireEntry = z.infer<typeof repertoireEntrySchema>;

export const workNameSchema = z.object({
  title: createRequiredTextSchema(200, 'Enter the title.'),
  composer: createRequiredTextSchema(120, 'Enter the composer, or “Traditional”.'),
  catalogNo: createTextSchema(60).nullish(),
});
export type WorkName = z.infer<typeof workNameSchema>;

const repertoireAdditionSchema = workNameSchema
  .partial()
  .extend({ workId: idSchema.optional(), status: statusSchema.optional() });
export type RepertoireAddition = z.infer<typeof repertoireAdditionSchema>;

const DURATION_MESSAGE = 'Enter whole minutes from 1 to 600.';
export const durationSchema = z
  .int(DURATION_MESSAGE)
  .min(1, DURATION_MESSAGE)
  .max(600, DURATION_MESSAGE)
  .nullable();

export const movementInputSchema = z.object({
  title: createRequiredTextSchema(120, 'Name the movement.'),
  durationMinutes: durationSchema,
});

export const repertoireDetailsSchema = z.object({
  status: statusSchema,
  durationMinutes: durationSchema,
  movements: z
    .array(movementInputSchema)
    .max(MAX_MOVEMENT_COUNT, `List at most ${MAX_MOVEMENT_COUNT} movements.`),
  instrumentation: createTextSchema(1000),
  edition: createTextSchema(200),
  notes: createTextSchema(4000),
});

const repertoireUpdateSchema = repertoireDetailsSchema.extend({ name: workNameSchema }).partial();
export type RepertoireUpdate = z.infer<typeof repertoireUpdateSchema>;

const entryParams = groupParams.extend({ workId: idSchema });

export const repertoireEndpoints = {
  listRepertoire: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/works',
    summary: 'List a group’s repertoire by composer',
    access: 'member',
    topic: 'repertoire',
    params: groupParams,
    response: createPageSchema(repertoireEntrySchema),
  }),
  listCloseWorks: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/close-works',
    summary: 'List the existing works that a new title may duplicate, closest first',
    access: 'manager',
    topic: 'works',
    params: groupParams,
    query: workNameSchema,
    response: createPageSchema(workSchema),
  }),
  addRepertoireWork: defineEndpoint({
    method: 'POST',
    path: '/groups/:groupId/works',
    summary: 'Add a work to the repertoire, by workId or by title and composer',
    access: 'manager',
    topic: 'repertoire',
    params: groupParams,
    body: repertoireAdditionSchema,
    response: repertoireEntrySchema,
    invalidates: ['repertoire', 'scores'],
  }),
  updateRepertoireEntry: defineEndpoint({
    method: 'PATCH',
    path: '/groups/:groupId/works/:workId',
    summary: 'Change a repertoire entry, or rename a work that is the group’s own',
    access: 'manager',
    topic: 'repertoire',
    params: entryParams,
    body: repertoireUpdateSchema,
    response: repertoireEntrySchema,
    invalidates: ['repertoire', 'scores', 'performances'],
  }),
  removeRepertoireEntry: defineEndpoint({
    method: 'DELETE',
    path: '/groups/:groupId/works/:workId',
    summary: 'Take a work that no programme or file uses out of the repertoire',
    access: 'manager',
    topic: 'repertoire',
    params: entryParams,
    response: okSchema,
    invalidates: ['repertoire', 'scores'],
  }),
};
