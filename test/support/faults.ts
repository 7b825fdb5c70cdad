import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { runAdminQuery } from '@ripieno/dev-server/databases';
import { sql, type Table } from 'drizzle-orm';
import { ROOT_DIRECTORY } from '../../scripts/expoCli';
import { type ReleaseServer, startReleaseServer } from './releaseServer';
import type { TestServer } from './testServer';

const POLL_INTERVAL_MS = 20;

/** Runs the production entry from source as a second process on `server`'s database and media. */
export async function startSecondProcess(
  { context: { settings } }: TestServer,
  environment: NodeJS.ProcessEnv = {},
): Promise<ReleaseServer> {
  // A killed process leaves its temporary files, which are then deleted with the media directory.
  const temporaryDirectory = join(settings.mediaDirectory, 'tmp');
  await mkdir(temporaryDirectory, { recursive: true });
  return startReleaseServer(settings, {
    directory: join(ROOT_DIRECTORY, 'backend'),
    nodeArguments: ['--import', 'tsx', 'main.ts'],
    environment: {
      APP_SECRET: settings.secret,
      WEB_DIR: '',
      TMPDIR: temporaryDirectory,
      ...environment,
    },
  });
}

/** Blocks writes to `table` while `operation` runs, and reads too unless `mode` is `share`. */
export function runWithTableLock(
  { context }: TestServer,
  table: Table,
  operation: () => Promise<unknown>,
  mode: 'access exclusive' | 'share' = 'access exclusive',
): Promise<void> {
  return context.db.transaction(async (transaction) => {
    await transaction.execute(sql`lock table ${table} in ${sql.raw(mode)} mode`);
    await operation();
  });
}

export async function waitForBlockedQuery({ context }: TestServer): Promise<void> {
  const query = sql`
    select from pg_stat_activity where datname = current_database() and wait_event = 'relation'`;
  while ((await context.db.execute(query)).rowCount === 0) await sleep(POLL_INTERVAL_MS);
}

/**
 * Blocks the request of `sendRequest` at its write to `table`, in the middle of its transaction,
 * and then calls `interrupt`. Rejects if the request ends before that write.
 */
export function interruptRequest(
  server: TestServer,
  table: Table,
  sendRequest: () => Promise<unknown>,
  interrupt: () => Promise<unknown>,
): Promise<void> {
  async function interruptBlockedRequest(): Promise<void> {
    const request = sendRequest().then(() => {
      throw new Error('The request succeeded without writing to the locked table');
    });
    await Promise.race([request, waitForBlockedQuery(server)]);
    await interrupt();
  }
  return runWithTableLock(server, table, interruptBlockedRequest, 'share');
}

/** Drops and refuses the connections of `server`'s database, and no other, while `operation` runs. */
export async function runDuringDatabaseOutage(
  { context }: TestServer,
  operation: () => Promise<unknown> = () => Promise.resolve(),
): Promise<void> {
  const databaseName = new URL(context.settings.databaseUrl).pathname.slice(1);
  await runAdminQuery(`alter database ${databaseName} allow_connections false`);
  try {
    await runAdminQuery(
      `select pg_terminate_backend(pid, 10000) from pg_stat_activity
       where datname = $1 and backend_type = 'client backend'`,
      [databaseName],
    );
    await operation();
  } finally {
    await runAdminQuery(`alter database ${databaseName} allow_connections true`);
  }
}
