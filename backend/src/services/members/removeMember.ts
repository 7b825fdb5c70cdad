import { topicSchema } from '@ripieno/core/contracts/topics';
import { and, eq } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { memberships } from '../../db/schema/memberships';
import { NotFoundError } from '../../errors';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { releaseFutureChairs } from '../concerts/membershipChairs';
import { recordPerformers } from '../concerts/recordPerformers';
import { deleteUnreadGroupItems } from '../inbox/inbox';
import { notifyUsers } from '../inbox/notifyUsers';
import { freeFutureSeats } from '../stage/freeSeats';
import { assertManager, isActiveMemberOf } from './access';
import { changeRoster } from './changeRoster';
import { notifyManagersOfDeparture } from './departureNotifications';

/** Every operation that ends a membership calls this. Call it under `lockGroup`. */
export async function endMembership(
  transaction: Context,
  { groupId, userId }: { groupId: string; userId: string },
  blockedInviteCode: string | null = null,
): Promise<void> {
  await recordPerformers(transaction, groupId);
  const { rowCount } = await transaction.db
    .update(memberships)
    .set({ status: 'removed', blockedInviteCode })
    .where(and(isActiveMemberOf(groupId), eq(memberships.userId, userId)));
  if (rowCount === 0) throw new NotFoundError('member');
  await releaseFutureChairs(transaction, groupId, userId);
  await freeFutureSeats(transaction, groupId, userId);
  await deleteUnreadGroupItems(transaction, groupId, userId);
  await broadcastInvalidation(transaction, { userId }, topicSchema.options);
}

export function removeMember(context: Context, caller: Member, userId: string): Promise<void> {
  return changeRoster(context, caller, async ({ transaction, group, actor }) => {
    if (userId === actor.userId) {
      await endMembership(transaction, actor);
      return notifyManagersOfDeparture(transaction, actor);
    }

    assertManager(actor);
    const isGuest =
      (await transaction.db.$count(
        memberships,
        and(isActiveMemberOf(group.id), eq(memberships.userId, userId), memberships.isGuest),
      )) > 0;
    await endMembership(transaction, { groupId: group.id, userId }, group.inviteCode);
    await notifyUsers(transaction, [userId], {
      kind: 'membership',
      title: isGuest
        ? `Your time as a guest of ${group.name} has ended`
        : `You are no longer in ${group.name}`,
      body: 'Your markings, dues record and performance history stay yours.',
      link: '/profile',
    });
  });
}
