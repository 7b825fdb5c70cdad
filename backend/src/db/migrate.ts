import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { FastifyBaseLogger } from 'fastify';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';
import { createJobLogger } from '../jobs/logger';
import { getResourcePath } from '../resources';
import { createDatabase } from './database';

const MIGRATIONS_DIRECTORY = getResourcePath('migrations');
const MIGRATION_LOCK_ID = 7_474_366;

/** An advisory lock serializes processes that start together, so each migration runs once. */
export async function migrateDatabase(pool: pg.Pool, log: FastifyBaseLogger): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(createDatabase(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool, logger: createJobLogger(log) });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
