import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { SectionHeading } from '../../components/SectionHeading';
import { useAnnouncements } from '../../services/announcements';
import { useUnreadItems } from '../../services/inbox';
import { AnnouncementRow } from '../announcements/AnnouncementRow';
import { InboxRow } from '../inbox/InboxRow';

const MAX_ROW_COUNT = 3;

/** The group's pinned and unread announcements; with none of those, its latest. */
export function HomeAnnouncements({ groupId }: { groupId: string }): ReactNode {
  const navigation = useNavigation();
  const unreadIds = useUnreadItems().map(({ id }) => id);
  const announcements = useAnnouncements(groupId).data ?? [];
  if (announcements.length === 0) return null;

  const priorityAnnouncements = announcements.filter(
    ({ id, isPinned }) => isPinned || unreadIds.includes(id),
  );
  const visibleAnnouncements =
    priorityAnnouncements.length > 0
      ? priorityAnnouncements.slice(0, MAX_ROW_COUNT)
      : announcements.slice(0, 1);
  return (
    <>
      <SectionHeading
        title="Announcements"
        action={{
          label: 'See all',
          onPress: () => navigation.navigate('Announcements', { groupId }),
        }}
      />
      <ListCard>
        {visibleAnnouncements.map((announcement) => (
          <AnnouncementRow key={announcement.id} announcement={announcement} />
        ))}
      </ListCard>
    </>
  );
}

/** Unread items from every group, apart from the active group's announcements. */
export function HomeUpdates({ activeGroupId }: { activeGroupId?: string }): ReactNode {
  const navigation = useNavigation();
  const items = useUnreadItems().filter(
    ({ kind, groupId }) => kind !== 'announcement' || groupId !== activeGroupId,
  );
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeading
        title="New for you"
        action={{ label: 'Open inbox', onPress: () => navigation.navigate('Inbox') }}
      />
      <ListCard>
        {items.slice(0, MAX_ROW_COUNT).map((item) => (
          <InboxRow key={item.id} item={item} />
        ))}
      </ListCard>
    </>
  );
}
