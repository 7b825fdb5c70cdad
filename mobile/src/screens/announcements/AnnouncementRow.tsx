import { useNavigation } from '@react-navigation/native';
import type { Announcement } from '@ripieno/core/contracts/announcements';
import type { ReactNode } from 'react';
import { useUnreadItems } from '../../services/inbox';
import { MessageRow } from '../inbox/MessageRow';

export function AnnouncementRow({ announcement }: { announcement: Announcement }): ReactNode {
  const navigation = useNavigation();
  const { id, title, body, sentAt, isPinned } = announcement;
  return (
    <MessageRow
      icon={isPinned ? 'pin' : 'megaphone-outline'}
      tone={isPinned ? 'warning' : 'accent'}
      title={title}
      body={body}
      time={sentAt}
      isUnread={useUnreadItems().some((item) => item.id === id)}
      onPress={() => navigation.navigate('Announcement', { announcementId: id })}
    />
  );
}
