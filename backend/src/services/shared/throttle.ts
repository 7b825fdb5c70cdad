import { addMinutes } from 'date-fns/addMinutes';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { throttles } from '../../db/schema/accounts';
import { ThrottledError } from '../../errors';
import { computeSignature } from './signatures';

export interface Throttle {
  name: string;
  maxHits: number;
  windowMinutes: number;
  message: string;
}

/** Counts a hit and refuses with 429 past the limit. Call it outside a transaction. */
export async function consumeThrottle(
  context: Context,
  throttle: Throttle,
  subject: string,
): Promise<void> {
  const now = context.clock.now();
  const isExpired = sql`${throttles.expiresAt} <= ${now.toISOString()}`;
  const rows = await context.db
    .insert(throttles)
    .values({
      keyHash: computeSignature(context, throttle.name, subject),
      hitCount: 1,
      expiresAt: addMinutes(now, throttle.windowMinutes),
    })
    .onConflictDoUpdate({
      target: throttles.keyHash,
      set: {
        hitCount: sql`case when ${isExpired} then 1 else ${throttles.hitCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${throttles.expiresAt} end`,
      },
    })
    .returning({ hitCount: throttles.hitCount });
  if (getOnlyRow(rows).hitCount > throttle.maxHits) {
    throw new ThrottledError(throttle.message);
  }
}

/**
 * Runs `attempt` and counts it only if it throws. The hit is consumed first and refunded on
 * success, so concurrent attempts cannot exceed the limit.
 */
export async function throttleFailures<Result>(
  context: Context,
  throttle: Throttle,
  subject: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await consumeThrottle(context, throttle, subject);
  const result = await attempt();
  await context.db
    .update(throttles)
    .set({ hitCount: sql`${throttles.hitCount} - 1` })
    .where(eq(throttles.keyHash, computeSignature(context, throttle.name, subject)));
  return result;
}
