import type { Role } from '@ripieno/core/contracts/groups';
import { and, eq, or } from 'drizzle-orm';
import type { Context } from '../../context';
import { memberships } from '../../db/schema/memberships';
import { applications } from '../../db/schema/recruitment';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { refreshUpcomingRsvpCounts } from '../events/rsvpCounts';
import { lockGroup } from '../groups/lockGroup';

export const FULL_MEMBER_FIELDS = {
  isGuest: false,
  guestPerformanceId: null,
  isGuestReviewDue: false,
};

interface NewMembership {
  groupId: string;
  userId: string;
  role: Role;
  part: string | null;
  isGuest?: boolean;
  guestPerformanceId?: string | null;
}

/** Call after any change to who is in a group or which part they play, under `lockGroup`. */
export async function propagateRosterChange(transaction: Context, groupId: string): Promise<void> {
  await refreshUpcomingRsvpCounts(transaction, groupId);
  await broadcastInvalidation(transaction, { groupId }, [
    'groups',
    'members',
    'applications',
    'events',
    'rsvps',
    'attendance',
    'dues',
    'performances',
    'stage',
    'scores',
  ]);
}

/**
 * Creates a membership, or replaces an ended one or a guest's; a full member is left as they are.
 * The user's pending applications to the group are settled.
 */
export async function activateMembership(
  transaction: Context,
  membership: NewMembership,
): Promise<void> {
  await lockGroup(transaction, membership.groupId);
  const row = {
    ...FULL_MEMBER_FIELDS,
    ...membership,
    status: 'active' as const,
    blockedInviteCode: null,
    joinedAt: transaction.clock.now(),
  };
  await transaction.db
    .insert(memberships)
    .values(row)
    .onConflictDoUpdate({
      target: [memberships.groupId, memberships.userId],
      set: row,
      setWhere: or(eq(memberships.status, 'removed'), memberships.isGuest),
    });
  await transaction.db
    .update(applications)
    .set({ status: 'accepted' })
    .where(
      and(
        eq(applications.groupId, membership.groupId),
        eq(applications.userId, membership.userId),
        eq(applications.status, 'pending'),
      ),
    );
  await propagateRosterChange(transaction, membership.groupId);
}
