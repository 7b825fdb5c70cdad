import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { useMyDues } from '../../services/dues';
import { formatChargeTotal } from './labels';

/** Links to the user's dues in groups that they have left; nothing when there are none. */
export function FormerGroupDues(): ReactNode {
  const navigation = useNavigation();
  const accounts = useMyDues().data?.filter(({ isMember }) => !isMember) ?? [];
  if (accounts.length === 0) return null;
  return (
    <>
      <SectionHeading title="Dues in past groups" />
      <ListCard>
        {accounts.map(({ groupId, groupName, charges }) => {
          const unpaidTotal = formatChargeTotal(charges.filter(({ status }) => status === 'open'));
          return (
            <ListRow
              key={groupId}
              leading={<IconTile icon="wallet-outline" />}
              title={groupName}
              subtitle={unpaidTotal ? `${unpaidTotal} to pay` : 'Nothing to pay'}
              onPress={() => navigation.navigate('MyDues', { groupId })}
            />
          );
        })}
      </ListCard>
    </>
  );
}
