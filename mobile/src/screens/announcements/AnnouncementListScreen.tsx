import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { SearchField } from '../../components/fields/SearchField';
import { ListFrame } from '../../components/frames/ListFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useAnnouncements } from '../../services/announcements';
import { GroupGate } from '../groups/GroupGate';
import { AnnouncementRow } from './AnnouncementRow';

const TITLE = 'Announcements';

function AnnouncementList({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  return (
    <ListFrame
      header={
        <>
          <TitleBar title={TITLE} subtitle={group.name} />
          <SearchField label="Search announcements" value={searchText} onChange={setSearchText} />
        </>
      }
      footer={
        group.role === 'manager' && (
          <Button
            label="New announcement"
            onPress={() => navigation.navigate('NewAnnouncement', { groupId: group.id })}
          />
        )
      }
      resource={useAnnouncements(group.id, query)}
      getKey={({ id }) => id}
      empty={
        query
          ? {
              icon: 'search-outline',
              title: 'Nothing matches',
              message: 'Try another word from the title or the text.',
            }
          : {
              icon: 'megaphone-outline',
              title: 'No announcements yet',
              message: 'What the managers send to the group is kept here.',
            }
      }
      renderItem={(announcement) => (
        <ListCard>
          <AnnouncementRow announcement={announcement} />
        </ListCard>
      )}
    />
  );
}

export function AnnouncementListScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title={TITLE}>
      {(group) => <AnnouncementList group={group} />}
    </GroupGate>
  );
}
