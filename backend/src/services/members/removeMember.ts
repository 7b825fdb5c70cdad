import { and, eq } from 'drizzle-orm';
import { type Context, type Member, runTransaction } from '../../context';
import { memberships } from '../../db/schema/memberships';
import { NotFoundError, RuleError } from '../../errors';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { lockGroup } from '../groups/lockGroup';
import { assertManager, isActiveMemberOf, listActiveMembers } from './access';
import { propagateRosterChange } from './membership';

/** Call after the change and under `lockGroup`; the refusal rolls the change back. */
async function assertManagerRemains(transaction: Context, groupId: string): Promise<void> {
  const members = await listActiveMembers(transaction, groupId);
  if (!members.some((member) => member.role === 'manager')) {
    throw new RuleError(
      'last_manager',
      'A group needs a manager. Make someone else a manager first.',
    );
  }
}

export async function removeMember(
  context: Context,
  caller: Member,
  userId: string,
): Promise<void> {
  const { groupId } = caller;
  const isLeaving = userId === caller.userId;
  if (!isLeaving) assertManager(caller);

  await runTransaction(context, async (transaction) => {
    const group = await lockGroup(transaction, groupId);
    const { rowCount } = await transaction.db
      .update(memberships)
      .set({ status: 'removed', blockedInviteCode: isLeaving ? null : group.inviteCode })
      .where(and(isActiveMemberOf(groupId), eq(memberships.userId, userId)));
    if (rowCount === 0) throw new NotFoundError('member');
    await assertManagerRemains(transaction, groupId);
    await propagateRosterChange(transaction, groupId);
    await broadcastInvalidation(transaction, { userId }, ['groups']);
  });
}
