import { z } from 'zod';
import {
  clientIdSchema,
  createPageSchema,
  createTextSchema,
  groupParams,
  idSchema,
  timestampSchema,
} from './common';
import { defineEndpoint } from './endpoint';
import { partNameSchema } from './groups';
import { performanceParams } from './programmes';

export const MAX_MARKER_COUNT = 600;
const MIN_STAGE_LENGTH = 2;
export const MAX_STAGE_LENGTH = 80;
export const MAX_COORDINATE = 100;

export const ARRANGEMENTS = [
  'american',
  'german',
  'concertBand',
  'brassBand',
  'choir',
  'chamber',
  'choirAndOrchestra',
] as const;
export type Arrangement = (typeof ARRANGEMENTS)[number];

export const MARKER_KINDS = [
  'seat',
  'podium',
  'piano',
  'harp',
  'percussion',
  'riser',
  'text',
] as const;
export type MarkerKind = (typeof MARKER_KINDS)[number];

const stageViewSchema = z.enum(['conductor', 'players']);
export type StageView = z.infer<typeof stageViewSchema>;

function createMetresSchema(min: number, max: number): z.ZodNumber {
  const message = `Enter ${min} to ${max} metres.`;
  return z.number(message).min(min, message).max(max, message);
}

/**
 * A seat or a fixture. Lengths are in metres. The origin is the middle of the stage's front edge;
 * `x` grows to the conductor's right and `y` away from the audience.
 */
export const markerSchema = z.object({
  id: idSchema,
  kind: z.enum(MARKER_KINDS),
  x: createMetresSchema(-MAX_COORDINATE, MAX_COORDINATE),
  y: createMetresSchema(-MAX_COORDINATE, MAX_COORDINATE),
  width: createMetresSchema(0.3, 30),
  depth: createMetresSchema(0.3, 30),
  /** Degrees, clockwise from above. */
  rotation: z.int().min(0).max(359),
  /** Free text. A member's name is never stored here, but looked up by `userId`. */
  label: createTextSchema(40),
  part: partNameSchema.nullable(),
  /** The chair number within `part`, from 1 for the principal. */
  rank: z.int().min(1).max(MAX_MARKER_COUNT).nullable(),
  userId: idSchema.nullable(),
});
export type Marker = z.infer<typeof markerSchema>;

export const stageSchema = z.object({
  width: createMetresSchema(MIN_STAGE_LENGTH, MAX_STAGE_LENGTH),
  depth: createMetresSchema(MIN_STAGE_LENGTH, MAX_STAGE_LENGTH),
  /** False until a manager enters the venue's size. Until then, seating resizes the stage. */
  isMeasured: z.boolean(),
  arrangement: z.enum(ARRANGEMENTS).nullable(),
});
export type Stage = z.infer<typeof stageSchema>;

const stageLayoutSchema = z.object({
  performanceId: idSchema,
  stage: stageSchema,
  seats: z.array(markerSchema),
  fixtures: z.array(markerSchema),
  /** The number of edits applied; 0 for a performance without a plan. */
  revision: z.number(),
  updatedAt: timestampSchema.nullable(),
  updatedBy: idSchema.nullable(),
});
export type StageLayout = z.infer<typeof stageLayoutSchema>;

/** A null `before` adds the marker and a null `after` deletes it. */
const markerChangeSchema = z
  .object({ before: markerSchema.nullable(), after: markerSchema.nullable() })
  .refine(
    ({ before, after }) =>
      before && after ? before.id === after.id && before.kind === after.kind : before !== after,
    'A change needs a marker, and cannot alter its id or kind.',
  )
  .refine(
    ({ after }) => !after || after.kind === 'seat' || (after.userId ?? after.part) === null,
    'Only a seat can have a player or a part.',
  );

/** `before` is what the editor saw, which lets the server detect a concurrent edit. */
const stageEditSchema = z.object({
  stage: z.object({ before: stageSchema, after: stageSchema }).optional(),
  markers: z.array(markerChangeSchema).max(2 * MAX_MARKER_COUNT),
});
export type StageEdit = z.infer<typeof stageEditSchema>;

const layoutSummarySchema = z.object({
  performanceId: idSchema,
  title: z.string(),
  date: timestampSchema,
  venue: z.string(),
  seatCount: z.number(),
});
export type StageLayoutSummary = z.infer<typeof layoutSummarySchema>;

export const stageEndpoints = {
  getStageLayout: defineEndpoint({
    method: 'GET',
    path: '/concerts/:performanceId/stage-layout',
    summary: 'Read the stage plan of a performance',
    access: 'member',
    topic: 'stage',
    params: performanceParams,
    response: stageLayoutSchema,
  }),
  editStageLayout: defineEndpoint({
    method: 'PATCH',
    path: '/concerts/:performanceId/stage-layout',
    summary: 'Apply one edit to a stage plan, unless it conflicts with another',
    access: 'manager',
    topic: 'stage',
    params: performanceParams,
    body: stageEditSchema.extend({ clientId: clientIdSchema }),
    response: stageLayoutSchema,
  }),
  printStageLayout: defineEndpoint({
    method: 'GET',
    path: '/concerts/:performanceId/stage-layout.pdf',
    summary: 'Download a stage plan with names, chairs and stands',
    access: 'member',
    topic: 'stage',
    params: performanceParams,
    query: z.object({ view: stageViewSchema.default('conductor') }),
    download: 'application/pdf',
  }),
  listStageLayouts: defineEndpoint({
    method: 'GET',
    path: '/groups/:groupId/stage-layouts',
    summary: 'List the latest 100 performances of a group that have a stage plan',
    access: 'manager',
    topic: 'stage',
    params: groupParams,
    response: createPageSchema(layoutSummarySchema),
  }),
};
