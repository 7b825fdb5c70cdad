import type { z } from 'zod';
import { RequestError } from '../errors';

const MAX_REPORTED_ISSUES = 20;
// Collecting an issue for each value of a larger input could block the event loop for seconds.
const MAX_VALUES_FOR_ISSUE_LIST = 20_000;

function countJsonValues(input: unknown): number {
  const values = [input];
  // The loop also visits the values that it appends.
  for (const value of values) {
    if (typeof value !== 'object' || value === null) continue;
    for (const child of Object.values(value)) values.push(child);
  }
  return values.length;
}

/** Parses request input, or refuses it with the first message for each invalid field. */
export function parseInput(schema: z.ZodType, input: unknown): unknown {
  if (countJsonValues(input) > MAX_VALUES_FOR_ISSUE_LIST && !schema.validate(input)) {
    throw new RequestError(
      422,
      'validation',
      'Part of this is too large or isn’t valid. Send less at once.',
    );
  }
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
