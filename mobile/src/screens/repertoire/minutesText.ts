import { durationSchema } from '@ripieno/core/contracts/repertoire';
import { z } from 'zod';

/** A length as typed into a form. Empty means unknown. */
export const minutesTextSchema = z
  .string()
  .transform((text) => (text.trim() ? Number(text) : null))
  .pipe(durationSchema);
