import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../context';

export interface Job<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A crontab expression in UTC, for a job that runs periodically. */
  schedule?: string;
  /** May run late or more than once, so it must be idempotent. A rejection retries it. */
  run(context: Context, payload: Payload): Promise<void>;
}

/** Enqueues in the caller's transaction. A pending job with the same `jobKey` is replaced. */
export async function enqueueJob<Payload>(
  { db, clock }: Context,
  job: Job<Payload>,
  payload: Payload,
  { runAt = clock.now(), jobKey = null }: { runAt?: Date; jobKey?: string | null } = {},
): Promise<void> {
  await db.execute(sql`
    select graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      run_at => ${runAt.toISOString()}, job_key => ${jobKey}
    )`);
}
