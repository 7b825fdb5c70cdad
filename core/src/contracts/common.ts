import { z } from 'zod';
import { countCharacters, sanitizeText } from '../rules/text';

export const idSchema = z.guid('This is not a valid id.').toLowerCase();

/** An id in a long, frequently read list, where checking the format of every one is measurable. */
export const outputIdSchema = z.string().meta({ format: 'uuid' });

export const groupParams = z.object({ groupId: idSchema });
export const eventParams = z.object({ eventId: idSchema });

/** User-typed text of at most `maxLength` characters, sanitized and trimmed. It may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  const message = `Use at most ${maxLength.toLocaleString('en')} characters.`;
  // Unicode normalization is quadratic in a run of combining marks, so huge input must not reach it.
  const maxRawLength = Math.max(4 * maxLength, 1000);
  return z
    .string('Fill this in.')
    .refine((text) => text.length <= maxRawLength, { error: message, abort: true })
    .overwrite(sanitizeText)
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, message)
    .meta({ maxLength });
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

function isSupportedYear(isoText: string): boolean {
  return isoText >= '1800' && isoText < '2200';
}

const YEAR_MESSAGE = 'Choose a year from 1800 to 2199.';

/** A calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date('Choose a date.').refine(isSupportedYear, YEAR_MESSAGE);

/** `HH:mm`, or empty for no time. */
export const timeOfDaySchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d)?$/, 'Choose a time.');

/** An input time: an instant with an offset or, without one, the group's wall clock. */
export const groupTimeSchema = z.iso
  .datetime({ offset: true, local: true, error: 'Choose a date and a time.' })
  .refine(isSupportedYear, YEAR_MESSAGE);

/** An output time in ISO 8601. Event and performance times carry the group's offset. */
export const timestampSchema = z.string().meta({ format: 'date-time' });

export const clientIdSchema = z
  .string()
  .regex(/^[!-~]{1,100}$/, 'clientId must be 1 to 100 printable ASCII characters.');

/** The fields that make a queued write idempotent and orderable. */
export const editStampSchema = z.object({
  clientId: clientIdSchema,
  editedAt: z.iso.datetime({ offset: true }).refine(isSupportedYear, YEAR_MESSAGE),
});
export type EditStamp = z.infer<typeof editStampSchema>;

/** A present or former member in a list. */
export const personSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  part: z.string().nullable(),
});

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(500).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The response of a write with no result. It has a body so that a captive portal cannot pass. */
export const okSchema = z.object({ ok: z.literal(true) });

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  /** Messages by field path, for example `{ "endsAt": "…" }`. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
