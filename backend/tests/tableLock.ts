import { sql, type Table } from 'drizzle-orm';
import { vi } from 'vitest';
import { server } from './server';

/** Blocks every read and write of `table` while `operation` runs. */
export function runWithTableLock(table: Table, operation: () => Promise<unknown>): Promise<void> {
  return server.context.db.transaction(async (transaction) => {
    await transaction.execute(sql`lock table ${table}`);
    await operation();
  });
}

export async function waitForBlockedQuery(): Promise<void> {
  const query = sql`
    select from pg_stat_activity where datname = current_database() and wait_event = 'relation'`;
  await vi.waitUntil(async () => (await server.context.db.execute(query)).rowCount, 10_000);
}
