import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuCard } from '../../../components/MenuCard';

/** The manager's actions that add past concerts: the form and the CSV import. */
export function HistoryActions({ groupId }: { groupId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <MenuCard
      items={[
        {
          icon: 'add',
          title: 'Add a past concert',
          onPress: () => navigation.navigate('PastConcertForm', { groupId }),
        },
        {
          icon: 'grid-outline',
          title: 'Import from a spreadsheet',
          onPress: () => navigation.navigate('HistoryImport', { groupId }),
        },
      ]}
    />
  );
}
