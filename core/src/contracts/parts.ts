import { z } from 'zod';
import { getInstrument } from '../music/instruments';
import { createRequiredTextSchema, groupParams, idSchema, okSchema } from './common';
import { defineEndpoint } from './endpoint';
import { partSchema } from './groups';

export const MAX_PART_COUNT = 100;

export const partInputSchema = z.object({
  // Links join part names with a vertical bar.
  name: createRequiredTextSchema(60, 'Name the part.').regex(/^[^|]*$/, 'Leave out the “|”.'),
  /** An id of the instrument table. Omitted: the instrument that the name suggests. */
  instrument: z
    .string()
    .refine((id) => getInstrument(id), 'Choose an instrument from the list.')
    .nullish(),
});
export type PartInput = z.infer<typeof partInputSchema>;

const partParams = groupParams.extend({ partId: idSchema });
const PART_TOPICS = ['groups', 'members', 'scores', 'events', 'performances', 'stage'] as const;

export const partEndpoints = {
  createPart: defineEndpoint({
    method: 'POST',
    path: '/groups/:groupId/parts',
    summary: 'Add a part to the group’s list, in score order',
    access: 'manager',
    topic: 'groups',
    params: groupParams,
    body: partInputSchema,
    response: partSchema,
    invalidates: PART_TOPICS,
  }),
  updatePart: defineEndpoint({
    method: 'PUT',
    path: '/groups/:groupId/parts/:partId',
    summary: 'Rename a part everywhere, or change its instrument',
    access: 'manager',
    topic: 'groups',
    params: partParams,
    body: partInputSchema,
    response: partSchema,
    invalidates: PART_TOPICS,
  }),
  deletePart: defineEndpoint({
    method: 'DELETE',
    path: '/groups/:groupId/parts/:partId',
    summary: 'Delete a part, moving its players to another part or to none',
    access: 'manager',
    topic: 'groups',
    params: partParams,
    query: z.object({ replacementId: idSchema.optional() }),
    response: okSchema,
    invalidates: PART_TOPICS,
  }),
  reorderParts: defineEndpoint({
    method: 'PUT',
    path: '/groups/:groupId/part-order',
    summary: 'Put all of the group’s parts in a new order',
    access: 'manager',
    topic: 'groups',
    params: groupParams,
    body: z.object({ partIds: z.array(idSchema).max(MAX_PART_COUNT) }),
    response: okSchema,
    invalidates: PART_TOPICS,
  }),
};
