import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { groups } from '../../db/schema/groups';

/**
 * Serializes changes to a group's roster and schedule until the transaction ends. Take this lock
 * before any event or performance lock, so that transactions cannot deadlock.
 */
export async function lockGroup(
  transaction: Context,
  groupId: string,
): Promise<typeof groups.$inferSelect> {
  return getOnlyRow(
    await transaction.db.select().from(groups).where(eq(groups.id, groupId)).for('no key update'),
  );
}
