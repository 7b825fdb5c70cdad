import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema, idSchema, okSchema } from './common';
import { defineEndpoint } from './endpoint';
import { rsvpAnswerSchema } from './events';
import { partNameSchema } from './groups';
import { MAX_PROGRAMME_ITEMS, performanceParams } from './programmes';

export const MAX_SHORTHAND_LENGTH = 1000;
export const MAX_SECTION_CHAIRS = 150;
const MAX_ITEM_CHAIRS = 400;
const MAX_ITEM_SECTIONS = 80;
export const MAX_DIVISION_COUNT = 16;

const chairSchema = z.object({
  userId: idSchema.nullable(),
  /** Set when it differs from the part's own instrument, for example "Piccolo" in Flute. */
  instrument: z.string().nullable(),
  doublings: z.array(z.string()),
});
export type Chair = z.infer<typeof chairSchema>;

/** The chairs of one part in one work, principal first. */
export const sectionSchema = z.object({
  part: z.string(),
  /** Everyone on the roster plays, as in a string section or a choir voice. */
  isRosterSized: z.boolean(),
  /** The number of lines that the section divides into, for example 2 for the SS of SSATB. */
  divisionCount: z.number(),
  chairs: z.array(chairSchema),
});
export type Section = z.infer<typeof sectionSchema>;

/** Someone who may play in a performance, or who holds one of its chairs. */
export const playerSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  /** The part on the roster. A chair may give the player another. */
  part: z.string().nullable(),
  /** The answer to the performance's own event. Only managers see another person's yes or maybe. */
  answer: rsvpAnswerSchema.nullable(),
  isGuest: z.boolean(),
  /** False for a former member who holds a chair in a past performance. */
  isActive: z.boolean(),
  /** False when the event calls only other parts or people. */
  isCalled: z.boolean(),
});
export type Player = z.infer<typeof playerSchema>;

const instrumentNameSchema = createRequiredTextSchema(60, 'Name the instrument.');

const sectionPlanSchema = z.object({
  part: partNameSchema,
  /** When true, the roster decides the number of chairs and `chairs` is ignored. */
  isRosterSized: z.boolean(),
  divisionCount: z
    .int()
    .min(1)
    .max(MAX_DIVISION_COUNT, `A part divides into at most ${MAX_DIVISION_COUNT}.`),
  chairs: z
    .array(
      z.object({
        instrument: instrumentNameSchema.nullable(),
        doublings: z.array(instrumentNameSchema).max(10, 'A chair has at most 10 doublings.'),
      }),
    )
    .max(MAX_SECTION_CHAIRS, `A part has at most ${MAX_SECTION_CHAIRS} chairs.`),
});
/** What a work needs of one part, before anyone is assigned. */
export type SectionPlan = z.infer<typeof sectionPlanSchema>;

export const instrumentationInputSchema = z.object({
  itemIds: z.array(idSchema).min(1, 'Choose a work.').max(MAX_PROGRAMME_ITEMS),
  /** Kept as a note; only `sections` decides the chairs. */
  text: createTextSchema(MAX_SHORTHAND_LENGTH),
  sections: z
    .array(sectionPlanSchema)
    .max(MAX_ITEM_SECTIONS, `A work has at most ${MAX_ITEM_SECTIONS} parts.`)
    .refine(
      (sections) => sections.flatMap(({ chairs }) => chairs).length <= MAX_ITEM_CHAIRS,
      `A work has at most ${MAX_ITEM_CHAIRS} chairs.`,
    ),
  /** Adds the parts of `sections` that the group's list lacks, instead of refusing them. */
  addsMissingParts: z.boolean().optional(),
});
export type InstrumentationInput = z.infer<typeof instrumentationInputSchema>;

/** Without `itemId`, a change applies to every work of the programme. */
const scopeSchema = z.object({ itemId: idSchema.optional() });

/** Addresses the chair that `holderId` holds, else the one at `position`, else the first gap. */
const assignmentSchema = scopeSchema.extend({
  part: partNameSchema,
  holderId: idSchema.optional(),
  position: z.int().min(1).max(MAX_ITEM_CHAIRS).optional(),
  /** Null empties the chair. */
  userId: idSchema.nullable(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

const sectionOrderSchema = scopeSchema.extend({
  part: partNameSchema,
  userIds: z.array(idSchema).max(MAX_ITEM_CHAIRS),
});
export type SectionOrder = z.infer<typeof sectionOrderSchema>;

export const CHAIR_CHANGE_TOPICS = ['performances', 'scores', 'stage'] as const;

const chairWrite = {
  access: 'manager',
  topic: 'performances',
  params: performanceParams,
  response: okSchema,
  invalidates: CHAIR_CHANGE_TOPICS,
} as const;

export const chairEndpoints = {
  saveInstrumentation: defineEndpoint({
    ...chairWrite,
    method: 'PUT',
    path: '/concerts/:performanceId/instrumentation',
    summary: 'Set the chairs that works need, keeping the players of the chairs that remain',
    body: instrumentationInputSchema,
    invalidates: [...CHAIR_CHANGE_TOPICS, 'groups', 'repertoire'],
  }),
  fillChairs: defineEndpoint({
    ...chairWrite,
    method: 'POST',
    path: '/concerts/:performanceId/roster-fills',
    summary: 'Fill gaps from the roster by part, skipping those who said no',
    body: scopeSchema,
  }),
  assignChair: defineEndpoint({
    ...chairWrite,
    method: 'POST',
    path: '/concerts/:performanceId/assignments',
    summary: 'Give a chair to a member of any part, or empty it',
    body: assignmentSchema,
  }),
  orderSection: defineEndpoint({
    ...chairWrite,
    method: 'PUT',
    path: '/concerts/:performanceId/section-order',
    summary: 'Rank the players of a part, principal first',
    body: sectionOrderSchema,
  }),
};
