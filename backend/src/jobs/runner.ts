import { parseCronItems, run, type Runner } from 'graphile-worker';
import type pg from 'pg';
import type { Context } from '../context';
import { jobs } from './index';
import { createJobLogger } from './logger';

const RESTART_DELAY_MS = 1000;

function createRunner(context: Context, pool: pg.Pool): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency: 2,
    noHandleSignals: true,
    // Without batching, a failure to record a job's outcome is an unhandled rejection, which ends
    // the process. With it, only the runner stops.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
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

/** Runs jobs until `stop`, and replaces a runner that a database outage has stopped. */
export async function startJobRunner(
  context: Context,
  pool: pg.Pool,
): Promise<{ stop(): Promise<void> }> {
  let runner: Runner | null = null;
  let restartTimer: NodeJS.Timeout | undefined;
  let lastRestart = Promise.resolve();
  let isStopped = false;

  function scheduleRestart(failedPoolIds: string[]): void {
    if (isStopped) return;
    restartTimer = setTimeout(() => {
      lastRestart = restartRunner(failedPoolIds);
    }, RESTART_DELAY_MS);
  }

  async function startRunner(): Promise<void> {
    const failedPoolIds: string[] = [];
    runner = await createRunner(context, pool);
    runner.events.on('pool:fatalError', ({ workerPool }) => failedPoolIds.push(workerPool.id));
    runner.events.once('stop', () => (runner = null));
    void runner.promise.then(() => scheduleRestart(failedPoolIds));
  }

  async function restartRunner(failedPoolIds: string[]): Promise<void> {
    try {
      // The interrupted jobs would otherwise stay locked for four hours.
      await pool.query('select graphile_worker.force_unlock_workers($1)', [failedPoolIds]);
      await startRunner();
    } catch (error) {
      context.log.warn(`Job runner restart failed: ${String(error)}`);
      scheduleRestart(failedPoolIds);
    }
  }

  await startRunner();
  return {
    async stop() {
      isStopped = true;
      clearTimeout(restartTimer);
      await lastRestart;
      await runner?.stop();
    },
  };
}
