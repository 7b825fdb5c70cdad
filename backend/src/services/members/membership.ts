import type { Role } from '@ripieno/core/contracts/groups';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { memberships } from '../../db/schema/memberships';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { refreshUpcomingRsvpCounts } from '../events/rsvpCounts';
import { lockGroup } from '../groups/lockGroup';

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
    'events',
    'rsvps',
    'attendance',
    'performances',
    'stage',
    'scores',
  ]);
}

/** Creates a membership or revives an ended one. An active membership is left as it is. */
export async function activateMembership(
  transaction: Context,
  membership: NewMembership,
): Promise<void> {
  await lockGroup(transaction, membership.groupId);
  const row = {
    isGuest: false,
    guestPerformanceId: null,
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
      setWhere: eq(memberships.status, 'removed'),
    });
  await propagateRosterChange(transaction, membership.groupId);
}
