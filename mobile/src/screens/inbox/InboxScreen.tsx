import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { ListFrame } from '../../components/frames/ListFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { ListRow } from '../../components/ListRow';
import { RoundButton } from '../../components/RoundButton';
import { useOpenNotification } from '../../navigation/useOpenNotification';
import { markInboxRead, useInbox } from '../../services/inbox';

export function InboxScreen(): ReactNode {
  const openNotification = useOpenNotification();
  return (
    <ListFrame
      header={
        <TitleBar title="Inbox">
          <RoundButton
            icon="checkmark-done"
            label="Mark all as read"
            onPress={() => markInboxRead()}
          />
        </TitleBar>
      }
      resource={useInbox()}
      getKey={(item) => item.id}
      empty={{
        icon: 'notifications-outline',
        title: 'All quiet',
        message: 'News from your groups arrives here.',
      }}
      renderItem={(item) => (
        <ListCard>
          <ListRow
            title={item.title}
            subtitle={item.body}
            trailing={item.isRead ? undefined : <Badge label="New" tone="accent" />}
            onPress={() => openNotification(item)}
          />
        </ListCard>
      )}
    />
  );
}
