import type { Context } from '../context';
import { listDeliveries } from '../services/inbox/inbox';
import { canSeePerformance, listActiveMembers } from '../services/members/access';
import type { Broadcast } from './broadcast';
import type { ConnectionRegistry } from './connections';

/** Recipients are resolved at delivery, so a removed member receives no further message. */
export async function deliverBroadcast(
  context: Context,
  connections: ConnectionRegistry,
  broadcast: Broadcast,
): Promise<void> {
  if (connections.isEmpty) return;
  switch (broadcast.kind) {
    case 'group': {
      const { groupId, performanceId, message } = broadcast;
      const members = await listActiveMembers(context, groupId);
      const userIds = members
        .filter((member) => performanceId === undefined || canSeePerformance(member, performanceId))
        .map((member) => member.userId);
      return connections.sendToUsers(userIds, message);
    }
    case 'user':
      return connections.sendToUsers([broadcast.userId], broadcast.message);
    case 'notification':
      for (const { userId, item } of await listDeliveries(context, broadcast.notificationId)) {
        connections.sendToUsers([userId], { type: 'inboxItem', item });
      }
      return;
    case 'sessionRevoked':
      return connections.closeSession(broadcast);
  }
}
