import { z } from 'zod';
import { idSchema, requiredTextSchema, textSchema } from './common';

export const performanceParams = z.object({ performanceId: idSchema });

const soloistSchema = z.object({
  name: requiredTextSchema(80, 'Enter the soloist’s name.'),
  /** An instrument or a voice. */
  role: textSchema(60),
});
export type Soloist = z.infer<typeof soloistSchema>;

/** One line of a printed programme. It holds nothing private. */
export const programmeItemSchema = z.object({
  id: idSchema,
  /** Null for an interval. */
  work: z
    .object({
      id: idSchema,
      title: z.string(),
      composer: z.string(),
      catalogNo: z.string().nullable(),
    })
    .nullable(),
  durationMinutes: z.number().nullable(),
  /** The titles of the chosen movements; empty for the whole work. */
  movements: z.array(z.string()),
  soloists: z.array(soloistSchema),
  isEncore: z.boolean(),
});
export type ProgrammeItem = z.infer<typeof programmeItemSchema>;
