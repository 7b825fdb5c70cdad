import type { z } from 'zod';
import { RequestError } from '../errors';

const MAX_REPORTED_ISSUES = 20;

/** Parses request input, or refuses it with the first message for each invalid field. */
export function parseInput(schema: z.ZodType, input: unknown): unknown {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const messages = new Map<string, string>();
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    const field = issue.path.join('.');
    if (!messages.has(field)) messages.set(field, issue.message);
  }
  const message = [...new Set(messages.values())].join(' ');
  throw new RequestError(422, 'validation', message, Object.fromEntries(messages));
}
