import type { Context } from '../context';
import { listDeliveries } from '../services/inbox/inbox';
import { canSeePerformance, listActiveMembers } from '../services/members/access';
import type { TaskTracker } from '../taskTracker';
import type { Broadcast } from './broadcast';
import type { ConnectionRegistry } from './connections';

type MembersByGroup = Map<string, Awaited<ReturnType<typeof listActiveMembers>>>;

/** Recipients are resolved at delivery, so a removed member receives no further message. */
async function deliverBroadcast(
  context: Context,
  connections: ConnectionRegistry,
  membersByGroup: MembersByGroup,
  broadcast: Broadcast,
): Promise<void> {
  if (connections.isEmpty) return;
  switch (broadcast.kind) {
    case 'group': {
      const { groupId, performanceId, message } = broadcast;
      const members = membersByGroup.get(groupId) ?? (await listActiveMembers(context, groupId));
      membersByGroup.set(groupId, members);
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

/**
 * Returns a function that delivers broadcasts in commit order. Those that arrive during a delivery
 * form the next batch, which reads each group's members once. With a query for every broadcast,
 * deliveries would fall ever further behind the concurrent writes that share the pool.
 */
export function createDeliveryQueue(
  context: Context,
  connections: ConnectionRegistry,
  tasks: TaskTracker,
): (broadcast: Broadcast) => void {
  const nextBatch: Broadcast[] = [];
  let lastDelivery = Promise.resolve();

  async function deliverBatch(): Promise<void> {
    const membersByGroup: MembersByGroup = new Map();
    try {
      for (const broadcast of nextBatch.splice(0))
        await deliverBroadcast(context, connections, membersByGroup, broadcast);
    } catch (error) {
      context.log.error({ err: error }, 'Broadcast delivery failed');
      connections.closeAll();
    }
  }

  return (broadcast) => {
    nextBatch.push(broadcast);
    if (nextBatch.length === 1) lastDelivery = tasks.trackTask(lastDelivery.then(deliverBatch));
  };
}
