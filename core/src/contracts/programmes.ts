import { z } from 'zod';
import {
  clientIdSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  okSchema,
} from './common';
import { defineEndpoint } from './endpoint';
import { durationSchema } from './repertoire';
import { workSummarySchema } from './works';

export const MAX_PROGRAMME_ITEMS = 50;
export const MAX_SOLOISTS = 12;

export const PROGRAMME_CHANGE_TOPICS = [
  'performances',
  'repertoire',
  'scores',
  'stage',
  'browse',
] as const;

export const performanceParams = z.object({ performanceId: idSchema });
const itemParams = performanceParams.extend({ itemId: idSchema });

const soloistSchema = z.object({
  name: createRequiredTextSchema(80, 'Enter the soloist’s name.'),
  /** An instrument or a voice. */
  role: createTextSchema(60),
});
export type Soloist = z.infer<typeof soloistSchema>;

/** One line of a printed programme. It holds nothing private. */
export const programmeItemSchema = z.object({
  id: idSchema,
  /** Null for an interval. */
  work: workSummarySchema.nullable(),
  durationMinutes: z.number().nullable(),
  /** The titles of the chosen movements; empty for the whole work. */
  movements: z.array(z.string()),
  soloists: z.array(soloistSchema),
  isEncore: z.boolean(),
});
export type ProgrammeItem = z.infer<typeof programmeItemSchema>;

const newItemSchema = z.object({
  /** Null adds an interval. */
  workId: idSchema.nullable(),
  /** A retry with the same value adds nothing. */
  clientId: clientIdSchema.optional(),
});
export type NewProgrammeItem = z.infer<typeof newItemSchema>;

export const programmeItemFieldsSchema = z.object({
  /** Null follows the repertoire entry. */
  durationMinutes: durationSchema,
  movements: z
    .array(createRequiredTextSchema(200, 'Name the movement.'))
    .max(100, 'Choose at most 100 movements.'),
  soloists: z
    .array(soloistSchema)
    .max(MAX_SOLOISTS, `A work has at most ${MAX_SOLOISTS} soloists.`),
  isEncore: z.boolean(),
});
export type ProgrammeItemUpdate = Partial<z.infer<typeof programmeItemFieldsSchema>>;

const programmeWrite = {
  access: 'manager',
  topic: 'performances',
  response: okSchema,
  invalidates: PROGRAMME_CHANGE_TOPICS,
} as const;

export const programmeEndpoints = {
  addProgrammeItem: defineEndpoint({
    ...programmeWrite,
    method: 'POST',
    path: '/concerts/:performanceId/items',
    summary: 'Add a work or an interval to a programme',
    params: performanceParams,
    body: newItemSchema,
  }),
  updateProgrammeItem: defineEndpoint({
    ...programmeWrite,
    method: 'PATCH',
    path: '/concerts/:performanceId/items/:itemId',
    summary: 'Set an item’s length, movements, soloists or encore mark',
    params: itemParams,
    body: programmeItemFieldsSchema.partial(),
  }),
  removeProgrammeItem: defineEndpoint({
    ...programmeWrite,
    method: 'DELETE',
    path: '/concerts/:performanceId/items/:itemId',
    summary: 'Remove an item and its chairs from a programme',
    params: itemParams,
  }),
  orderProgramme: defineEndpoint({
    ...programmeWrite,
    method: 'PUT',
    path: '/concerts/:performanceId/item-order',
    summary: 'Put all the items of a programme in order',
    params: performanceParams,
    body: z.object({ itemIds: z.array(idSchema).max(MAX_PROGRAMME_ITEMS) }),
  }),
};
