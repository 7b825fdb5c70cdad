import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Context } from '@ripieno/backend/context';
import { getOnlyRow } from '@ripieno/backend/db/queries';
import { jobs } from '@ripieno/backend/jobs/index';
import { buildServer } from '@ripieno/backend/server';
import { readSettings } from '@ripieno/backend/settings';
import { dropDatabase, ensureDatabase, getDatabaseUrl } from '@ripieno/dev-server/databases';
import { createOutbox, type Outbox } from '@ripieno/dev-server/outbox';
import { sql } from 'drizzle-orm';
import { type ApiClient, createApiClient } from './apiClient';
import { createTestClock, type TestClock } from './testClock';

export interface TestServer {
  url: string;
  context: Context;
  clock: TestClock;
  outbox: Outbox;
  /** A signed-out client. */
  anonymous: ApiClient;
  /** Runs the queued jobs that are due by the test clock. No job runs otherwise. */
  runDueJobs(): Promise<void>;
  /** Closes the server and keeps its data. */
  close(): Promise<void>;
  /** Closes the server and deletes its data. */
  stop(): Promise<void>;
}

async function runDueJobs(context: Context): Promise<void> {
  const { rows } = await context.db.execute<{ name: string; payload: unknown }>(sql`
    select due.task_identifier as name, completed.payload
    from (
      select id, task_identifier, run_at from graphile_worker.jobs
      where run_at <= ${context.clock.now().toISOString()} order by run_at, id offset 0
    ) as due, graphile_worker.complete_jobs(array[due.id]) as completed`);
  for (const { name, payload } of rows) {
    const job = getOnlyRow(jobs.filter((candidate) => candidate.name === name));
    await job.run(context, job.payloadSchema.parse(payload));
  }
  // A job can enqueue others.
  if (rows.length > 0) await runDueJobs(context);
}

/** Starts the real server on loopback, with its own database and media. Port 0 picks a free one. */
export async function startTestServer(
  environment: NodeJS.ProcessEnv = {},
  port = 0,
): Promise<TestServer> {
  const databaseName = `ripieno_test_${randomUUID().slice(0, 8)}`;
  await ensureDatabase(databaseName, process.env.TEMPLATE_DATABASE);
  const settings = readSettings({
    DATABASE_URL: getDatabaseUrl(databaseName),
    PUBLIC_URL: 'http://127.0.0.1',
    APP_SECRET: randomUUID(),
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'ripieno-media-')),
    LOG_LEVEL: 'error',
    ...environment,
  });
  const clock = createTestClock();
  const outbox = createOutbox();
  const { mailSender, smsSender } = outbox;
  const { app, context } = await buildServer({ settings, clock, mailSender, smsSender });
  const url = await app.listen({ host: '127.0.0.1', port });
  settings.publicUrl = url;

  return {
    url,
    context,
    clock,
    outbox,
    anonymous: createApiClient(url),
    runDueJobs: () => runDueJobs(context),
    close: () => app.close(),
    async stop() {
      app.server.closeAllConnections();
      await app.close();
      await dropDatabase(databaseName);
      await rm(settings.mediaDirectory, { recursive: true });
    },
  };
}
