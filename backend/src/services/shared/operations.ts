import { min } from 'date-fns/min';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { definePreparedQuery } from '../../db/queries';
import { clientOperations } from '../../db/schema/operations';

const getClaimQuery = definePreparedQuery((db) =>
  db
    .insert(clientOperations)
    .select(
      sql`select ${sql.placeholder('userId')}::uuid, unnest(${sql.placeholder('clientIds')}::text[])`,
    )
    .onConflictDoNothing()
    .returning({ clientId: clientOperations.clientId })
    .prepare('claim_client_ids'),
);

/**
 * Records `clientIds` in the transaction of their effect and returns those not seen before. A
 * concurrent repeat blocks on the primary key until the first transaction ends.
 */
export async function claimClientIds(
  transaction: Context,
  userId: string,
  clientIds: string[],
): Promise<Set<string>> {
  // Sorted, so that overlapping batches take their locks in the same order.
  const values = { userId, clientIds: clientIds.toSorted() };
  const rows = await getClaimQuery(transaction.db).execute(values);
  return new Set(rows.map((row) => row.clientId));
}

/** Returns false when `clientId` is a repeat. */
export async function claimClientId(
  transaction: Context,
  userId: string,
  clientId: string,
): Promise<boolean> {
  return (await claimClientIds(transaction, userId, [clientId])).has(clientId);
}

/** Caps `editedAt` at the time of arrival, so that a fast device clock cannot block later edits. */
export function capEditTime({ clock }: Context, editedAt: string): Date {
  return min([editedAt, clock.now()]);
}
