import type { Group } from '@ripieno/core/contracts/groups';
import type { Membership } from '@ripieno/core/contracts/members';
import { confirmAction } from '../../components/overlays/confirm';
import { openTab } from '../../navigation/rootNavigationRef';
import { dissolveGroup } from '../../services/management';
import { handOverGroup, removeMember, updateMember } from '../../services/members';

const MANAGER_RIGHTS =
  'Managers see everyone’s attendance, dues and reasons for absence, and can change events, music and members. They never see anyone’s markings or practice.';

export async function confirmRoleChange({
  groupId,
  userId,
  displayName,
  role,
}: Membership): Promise<void> {
  const isPromotion = role === 'member';
  const isConfirmed = await confirmAction({
    title: `Make ${displayName} ${isPromotion ? 'a manager' : 'an ordinary member'}?`,
    message: MANAGER_RIGHTS,
    confirmLabel: isPromotion ? 'Make manager' : 'Make ordinary member',
    isDestructive: false,
  });
  if (isConfirmed)
    await updateMember(groupId, userId, { role: isPromotion ? 'manager' : 'member' });
}

export async function confirmSteppingDown({ groupId, userId }: Membership): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Step down as manager?',
    message: 'You stay in the group as an ordinary member. Only another manager can undo this.',
    confirmLabel: 'Step down',
  });
  if (!isConfirmed) return;
  await updateMember(groupId, userId, { role: 'member' });
  openTab('Home');
}

export async function confirmHandover({ groupId, userId, displayName }: Membership): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Hand over to ${displayName}?`,
    message: `They become a manager, and you an ordinary member. ${MANAGER_RIGHTS}`,
    confirmLabel: 'Hand over',
  });
  if (!isConfirmed) return;
  await handOverGroup(groupId, userId);
  openTab('Home');
}

export async function confirmRemoval({
  groupId,
  userId,
  displayName,
  isGuest,
}: Membership): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `${isGuest ? 'Release' : 'Remove'} ${displayName}?`,
    message:
      'They lose the schedule, the music and their chairs at once, and can’t rejoin with the current code. Any unpaid dues stay on record.',
    confirmLabel: isGuest ? 'Release guest' : 'Remove member',
  });
  if (isConfirmed) await removeMember(groupId, userId);
}

export async function confirmLeaving(group: Group, userId: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Leave ${group.name}?`,
    message:
      'You lose its schedule, its music and your chairs. Your markings and performance history are kept, and any unpaid dues stay on record.',
    confirmLabel: 'Leave',
  });
  if (!isConfirmed) return;
  await removeMember(group.id, userId);
  openTab('Home');
}

export async function confirmDissolution(group: Group): Promise<void> {
  const isConfirmed = await confirmAction({
    title: `Dissolve ${group.name}?`,
    message:
      'Its schedule, music and public page close for good. Past members keep their markings, dues record and performance history.',
    confirmLabel: 'Dissolve',
  });
  if (!isConfirmed) return;
  await dissolveGroup(group.id);
  openTab('Home');
}
