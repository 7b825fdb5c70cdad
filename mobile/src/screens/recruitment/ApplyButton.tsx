import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { openTab } from '../../navigation/rootNavigationRef';
import { useApplicationStatus } from '../../services/applications';
import { useMyGroups } from '../../services/groups';
import { setActiveGroupId } from '../../stores/preferences';

export function ApplyButton({
  groupId,
  noticeId,
}: {
  groupId: string;
  noticeId?: string;
}): ReactNode {
  const navigation = useNavigation();
  const myGroup = useMyGroups().data?.find(({ id }) => id === groupId);
  const status = useApplicationStatus(groupId, noticeId ?? null);

  function openGroup(): void {
    setActiveGroupId(groupId);
    openTab('Home');
  }

  // A guest can still apply for membership, or to another notice.
  if (myGroup && (!myGroup.isGuest || (noticeId && status === 'accepted')))
    return (
      <Button
        variant="secondary"
        icon="checkmark-circle-outline"
        label={myGroup.isGuest ? 'You’re a guest' : 'You’re a member'}
        onPress={openGroup}
      />
    );
  if (status === 'pending')
    return (
      <Button
        variant="secondary"
        icon="hourglass-outline"
        label="You’ve already applied"
        onPress={() => navigation.navigate('MyApplications', undefined, { pop: true })}
      />
    );
  return (
    <Button
      label={noticeId ? 'Apply' : 'Apply to join'}
      onPress={() => navigation.navigate('Apply', { groupId, noticeId })}
    />
  );
}
