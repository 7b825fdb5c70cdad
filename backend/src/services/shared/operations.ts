import { min } from 'date-fns/min';
import type { Context } from '../../context';
import { clientOperations } from '../../db/schema/operations';

/**
 * Records `clientIds` in the transaction of their effect and returns those not seen before. A
 * concurrent repeat blocks on the primary key until the first transaction ends.
 */
export async function claimClientIds(
  transaction: Context,
  userId: string,
  clientIds: string[],
): Promise<Set<string>> {
  const rows = await transaction.db
    .insert(clientOperations)
    // Sorted, so that overlapping batches take their locks in the same order.
    .values(clientIds.toSorted().map((clientId) => ({ userId, clientId })))
    .onConflictDoNothing()
    .returning({ clientId: clientOperations.clientId });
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
