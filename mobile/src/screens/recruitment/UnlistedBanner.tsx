import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';

export function UnlistedBanner({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  if (group.isPublic) return null;
  return (
    <Banner
      tone="warning"
      icon="eye-off-outline"
      message="Nobody can see your notices while the group is unlisted."
      action={{
        label: 'Change',
        onPress: () => navigation.navigate('GroupPageForm', { groupId: group.id }),
      }}
    />
  );
}
