import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';

/** A manager's two ways to fill in the group's history. */
export function HistoryActions({ groupId }: { groupId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        title="Add a past concert"
        leading={<IconTile icon="add" />}
        onPress={() => navigation.navigate('PastConcertForm', { groupId })}
      />
      <ListRow
        title="Import from a spreadsheet"
        leading={<IconTile icon="grid-outline" />}
        onPress={() => navigation.navigate('HistoryImport', { groupId })}
      />
    </ListCard>
  );
}
