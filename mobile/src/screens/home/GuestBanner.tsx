import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';

export function GuestBanner({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const joinAction = {
    label: 'Ask to join',
    onPress: () => navigation.navigate('Apply', { groupId: group.id }),
  };
  return (
    <Banner
      icon="ticket-outline"
      message="You’re a guest in this group."
      action={group.isPublic ? joinAction : undefined}
    />
  );
}
