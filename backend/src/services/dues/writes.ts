import { and, eq } from 'drizzle-orm';
import { type Context, type Member, runTransaction } from '../../context';
import { charges, duesItems } from '../../db/schema/dues';
import { NotFoundError } from '../../errors';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { lockGroup } from '../groups/lockGroup';
import { notifyUsers } from '../inbox/notifyUsers';

export type ItemRow = typeof duesItems.$inferSelect;
type GroupRow = Awaited<ReturnType<typeof lockGroup>>;

/** What a write returns of each charge, for the audit log and the notification. */
export const affectedChargeColumns = {
  id: charges.id,
  itemId: charges.itemId,
  userId: charges.userId,
};

/** The group's lock serializes dues writes with each other and with changes to the roster. */
export function runDuesWrite<Result>(
  context: Context,
  { groupId }: Member,
  write: (transaction: Context, group: GroupRow) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (transaction) => {
    const result = await write(transaction, await lockGroup(transaction, groupId));
    await broadcastInvalidation(transaction, { groupId }, ['dues']);
    return result;
  });
}

export async function getItem({ db }: Context, groupId: string, itemId: string): Promise<ItemRow> {
  const [item] = await db
    .select()
    .from(duesItems)
    .where(and(eq(duesItems.id, itemId), eq(duesItems.groupId, groupId)));
  if (!item) throw new NotFoundError('item');
  return item;
}

/** The manager who made the change is not told about their own charge. */
export function notifyChargeOwners(
  transaction: Context,
  { userId: actorId, groupId }: Member,
  affectedCharges: { userId: string }[],
  content: { title: string; body: string },
): Promise<void> {
  const userIds = affectedCharges
    .map(({ userId }) => userId)
    .filter((userId) => userId !== actorId);
  return notifyUsers(transaction, userIds, {
    ...content,
    kind: 'dues',
    groupId,
    link: `/groups/${groupId}/dues`,
  });
}
