import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

/** The connection pool or one transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createPool(connectionString: string, log: FastifyBaseLogger): pg.Pool {
  const pool = new pg.Pool({ connectionString });
  // Without these listeners a dropped connection, idle or checked out, would crash the process.
  const logError = (error: Error): void => log.warn(`PostgreSQL connection lost: ${error.message}`);
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export function createDatabase(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}
