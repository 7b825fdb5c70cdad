import { joinDetails } from '@ripieno/core/rules/text';
import type { Context, Member } from '../../context';
import { getUser } from '../accounts/profile';
import { notifyUsers } from '../inbox/notifyUsers';
import { listManagerIds } from './access';

/** Call it once the membership has ended. Without `userId`, the notification names nobody. */
export async function notifyManagersOfDeparture(
  transaction: Context,
  { groupId, part, userId }: Pick<Member, 'groupId' | 'part'> & { userId?: string },
): Promise<void> {
  const name = userId ? (await getUser(transaction, userId)).displayName : 'A member';
  await notifyUsers(transaction, await listManagerIds(transaction, groupId), {
    kind: 'membership',
    groupId,
    subjectUserId: userId,
    title: `${name} has left`,
    body: joinDetails(part, 'Any chairs that they had in coming concerts are free.'),
    link: `/groups/${groupId}/members`,
  });
}
