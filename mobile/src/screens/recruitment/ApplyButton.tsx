import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { openTab } from '../../navigation/rootNavigationRef';
import { useMyGroups } from '../../services/groups';
import { setActiveGroupId } from '../../stores/preferences';
import { useUserId } from '../../stores/session';

/** A signed-out reader signs in first, and then returns to the screen that holds this button. */
export function ApplyButton({
  groupId,
  noticeId,
}: {
  groupId: string;
  noticeId?: string;
}): ReactNode {
  const navigation = useNavigation();
  const isSignedIn = useUserId() !== null;
  const isMember = useMyGroups().data?.some(({ id, isGuest }) => id === groupId && !isGuest);

  function openGroup(): void {
    setActiveGroupId(groupId);
    openTab('Home');
  }

  if (isMember)
    return (
      <Button
        variant="secondary"
        icon="checkmark-circle-outline"
        label="You’re a member"
        onPress={openGroup}
      />
    );
  return (
    <Button
      label={noticeId ? 'Apply' : 'Apply to join'}
      onPress={() =>
        isSignedIn
          ? navigation.navigate('Apply', { groupId, noticeId })
          : navigation.navigate('SignIn')
      }
    />
  );
}
