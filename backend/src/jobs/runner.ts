import { parseCronItems, run, type Runner } from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../context';
import { jobs } from './index';
import { createJobLogger } from './logger';

export function startJobRunner(context: Context, pool: pg.Pool): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency: 2,
    noHandleSignals: true,
    logger: createJobLogger(context.log),
    taskList: Object.fromEntries(
      jobs.map((job) => [
        job.name,
        (payload: unknown) => job.run(context, job.payloadSchema.parse(payload)),
      ]),
    ),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
}
