import { z } from 'zod';
import { pageQuerySchema, pageSchema, textSchema } from './common';
import { defineEndpoint } from './endpoint';

/** The query that every public search takes. An empty `q` or `region` filters nothing. */
export const searchQuerySchema = pageQuerySchema.extend({
  q: textSchema(100).optional(),
  region: textSchema(80).optional(),
});

export const searchEndpoints = {
  listRegions: defineEndpoint({
    method: 'GET',
    path: '/regions',
    summary: 'List the regions that have listed groups, then the other regions of a country',
    access: 'public',
    topic: 'browse',
    query: z.object({ country: textSchema(3).toUpperCase().optional() }),
    response: pageSchema(z.object({ name: z.string() })),
  }),
};
