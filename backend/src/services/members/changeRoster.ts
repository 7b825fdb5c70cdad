import { type Context, type Member, runTransaction } from '../../context';
import type { groups } from '../../db/schema/groups';
import { NotMemberError, RuleError } from '../../errors';
import { lockGroup } from '../groups/lockGroup';
import { listActiveMembers, listManagerIds } from './access';
import { propagateRosterChange } from './membership';

interface LockedRoster {
  transaction: Context;
  group: typeof groups.$inferSelect;
  /** The caller as of the lock: a concurrent request may have changed their role. */
  actor: Member;
}

/** Runs `change` under the group's lock, and rolls it back if it leaves the group without a manager. */
export function changeRoster(
  context: Context,
  caller: Member,
  change: (roster: LockedRoster) => Promise<void>,
): Promise<void> {
  const { groupId } = caller;
  return runTransaction(context, async (transaction) => {
    const group = await lockGroup(transaction, groupId);
    const members = await listActiveMembers(transaction, groupId);
    const current = members.find(({ userId }) => userId === caller.userId);
    if (!current) throw new NotMemberError();

    await change({ transaction, group, actor: { ...caller, ...current } });
    if ((await listManagerIds(transaction, groupId)).length === 0) {
      throw new RuleError(
        'last_manager',
        'A group needs a manager. Make someone else a manager first.',
      );
    }
    await propagateRosterChange(transaction, groupId);
  });
}
