import type { Membership, MemberUpdate } from '@ripieno/core/contracts/members';
import { and, eq } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { memberships } from '../../db/schema/memberships';
import { FieldError } from '../../errors';
import { recordPerformers } from '../concerts/recordPerformers';
import { listParts, resolvePartName } from '../groups/parts';
import { notifyUsers } from '../inbox/notifyUsers';
import { assertManager, isActiveMemberOf } from './access';
import { changeRoster } from './changeRoster';
import { FULL_MEMBER_FIELDS } from './membership';
import { getMembership } from './roster';

async function applyMemberUpdate(
  transaction: Context,
  actor: Member,
  userId: string,
  update: MemberUpdate,
): Promise<void> {
  const { groupId } = actor;
  const before = await getMembership(transaction, groupId, userId);
  const { role = before.role, part = before.part, isGuest = before.isGuest } = update;
  const changesOnlyOwnPart = userId === actor.userId && role === before.role && !before.isGuest;
  if (!changesOnlyOwnPart) assertManager(actor);

  await recordPerformers(transaction, groupId);
  await transaction.db
    .update(memberships)
    .set({
      role,
      part: part && resolvePartName(await listParts(transaction, groupId), part),
      ...((role === 'manager' || !isGuest) && FULL_MEMBER_FIELDS),
    })
    .where(and(isActiveMemberOf(groupId), eq(memberships.userId, userId)));

  if (role === 'manager' && before.role === 'member') {
    await notifyUsers(transaction, [userId], {
      kind: 'membership',
      groupId,
      title: 'You are now a manager',
      body: 'You can plan events, take attendance, prepare concerts and look after dues.',
      link: `/groups/${groupId}/manage`,
    });
  }
}

export async function updateMember(
  context: Context,
  caller: Member,
  userId: string,
  update: MemberUpdate,
): Promise<Membership> {
  await changeRoster(context, caller, ({ transaction, actor }) =>
    applyMemberUpdate(transaction, actor, userId, update),
  );
  return getMembership(context, caller.groupId, userId);
}

/** Promotes `successorId` and demotes the caller in one step. */
export function handOverGroup(
  context: Context,
  caller: Member,
  successorId: string,
): Promise<void> {
  return changeRoster(context, caller, async ({ transaction, actor }) => {
    if (successorId === actor.userId) throw new FieldError('userId', 'Choose another member.');
    await applyMemberUpdate(transaction, actor, successorId, { role: 'manager' });
    await applyMemberUpdate(transaction, actor, actor.userId, { role: 'member' });
  });
}
