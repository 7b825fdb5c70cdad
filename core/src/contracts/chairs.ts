import { z } from 'zod';
import { idSchema } from './common';
import { rsvpAnswerSchema } from './events';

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
  /** The answer to the performance's own event. */
  answer: rsvpAnswerSchema.nullable(),
  isGuest: z.boolean(),
  /** False for a former member who holds a chair in a past performance. */
  isActive: z.boolean(),
});
export type Player = z.infer<typeof playerSchema>;
