import { z } from 'zod';
import { HIGHLIGHTER_COLORS, PEN_COLORS } from '../theme/inkColors';

/** Part of the device's preferences. Parsing `{}` gives the defaults. */
export const readerSettingsSchema = z.object({
  fit: z.enum(['page', 'width']).default('page'),
  showsTwoPages: z.boolean().default(true),
  hasHalfTurns: z.boolean().default(false),
  isDimmed: z.boolean().default(false),
  penColor: z.string().default(PEN_COLORS[1].value),
  highlighterColor: z.string().default(HIGHLIGHTER_COLORS[0].value),
  markSize: z.enum(['fine', 'medium', 'bold']).default('medium'),
  /** Null until a stylus has touched a page. */
  isStylusOnly: z.boolean().nullable().default(null),
});
export type ReaderSettings = z.infer<typeof readerSettingsSchema>;
