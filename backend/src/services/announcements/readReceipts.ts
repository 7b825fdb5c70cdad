import type { ServerMessage } from '@ripieno/core/contracts/socket';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { equalsAny } from '../../db/queries';
import { announcements } from '../../db/schema/announcements';
import { memberships } from '../../db/schema/memberships';
import { type Broadcast, sendBroadcasts } from '../../realtime/broadcast';
import { isActiveMemberOf } from '../members/access';

/** Tells managers to refetch who has read the announcements among `notificationIds`. */
export async function broadcastReadReceipts(
  transaction: Context,
  notificationIds: string[],
): Promise<void> {
  const managers = await transaction.db
    .selectDistinct({ userId: memberships.userId })
    .from(announcements)
    .innerJoin(
      memberships,
      and(isActiveMemberOf(announcements.groupId), eq(memberships.role, 'manager')),
    )
    .where(equalsAny(announcements.id, notificationIds));
  const message: ServerMessage = { type: 'invalidate', topics: ['announcements'] };
  await sendBroadcasts(
    transaction,
    ...managers.map(({ userId }): Broadcast => ({ kind: 'user', userId, message })),
  );
}
