import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuCard, type MenuItem } from '../../components/MenuCard';
import { useMyDues } from '../../services/dues';
import { formatChargeTotal } from './labels';

/** Links to the user's dues in groups that they have left; nothing when there are none. */
export function FormerGroupDues(): ReactNode {
  const navigation = useNavigation();
  const accounts = useMyDues().data?.filter(({ isMember }) => !isMember) ?? [];
  const items = accounts.map(({ groupId, groupName, charges }): MenuItem => {
    const unpaidTotal = formatChargeTotal(charges.filter(({ status }) => status === 'open'));
    return {
      icon: 'wallet-outline',
      title: groupName,
      subtitle: `${unpaidTotal || 'Nothing'} to pay`,
      onPress: () => navigation.navigate('MyDues', { groupId }),
    };
  });
  return <MenuCard heading="Dues in past groups" items={items} />;
}
