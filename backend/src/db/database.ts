import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

/** The connection pool or one transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createPool(connectionString: string, log: FastifyBaseLogger): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    // Compiling one of these short queries takes longer than the time that it saves.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits this hook.
    onConnect: (client) => client.query('set jit = off'),
  });
  // Without these listeners a dropped connection, idle or checked out, would crash the process.
  const logError = (error: Error): void => log.warn(`PostgreSQL connection lost: ${error.message}`);
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export function createDatabase(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

const handlesByClient = new WeakMap<pg.PoolClient, Database>();
const handlesByTransaction = new WeakMap<Database, Database>();

/** A handle that runs queries where `db` does, and outlives it if `db` is a transaction. */
export function getReusableHandle(db: Database): Database {
  return handlesByTransaction.get(db) ?? db;
}

/** `db.transaction`, on a connection whose handle, and so its prepared queries, is reused. */
export async function withTransaction<Result>(
  db: Database,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const pool = '$client' in db ? db.$client : null;
  if (!(pool instanceof pg.Pool)) return db.transaction(operation);

  const client = await pool.connect();
  const handle = handlesByClient.get(client) ?? createDatabase(client);
  handlesByClient.set(client, handle);
  try {
    return await handle.transaction((transaction) => {
      handlesByTransaction.set(transaction, handle);
      return operation(transaction);
    });
  } finally {
    client.release();
  }
}
