import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { ListFrame } from '../../components/frames/ListFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { RoundButton } from '../../components/RoundButton';
import { markInboxRead, useInbox } from '../../services/inbox';
import { InboxRow } from './InboxRow';
import { PermissionBanner } from './PermissionBanner';

export function InboxScreen(): ReactNode {
  const navigation = useNavigation();
  const inbox = useInbox();
  const hasUnreadItems = inbox.data?.some((item) => !item.isRead);
  return (
    <ListFrame
      header={
        <>
          <TitleBar title="Inbox" subtitle="All your groups">
            {hasUnreadItems && (
              <RoundButton
                icon="checkmark-done"
                label="Mark all as read"
                onPress={() => markInboxRead()}
              />
            )}
            <RoundButton
              icon="settings-outline"
              label="Notification settings"
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          </TitleBar>
          <PermissionBanner />
        </>
      }
      resource={inbox}
      getKey={(item) => item.id}
      empty={{
        icon: 'notifications-outline',
        title: 'All quiet',
        message: 'Announcements, changes of plan and alerts for your favourite works arrive here.',
      }}
      renderItem={(item) => (
        <ListCard>
          <InboxRow item={item} />
        </ListCard>
      )}
    />
  );
}
