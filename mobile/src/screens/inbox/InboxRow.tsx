import type { InboxItem } from '@ripieno/core/contracts/inbox';
import { getGroupLabel } from '@ripieno/core/rules/inbox';
import { joinDetails } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { useOpenNotification } from '../../navigation/useOpenNotification';
import { KIND_STYLES } from './kinds';
import { MessageRow } from './MessageRow';

export function InboxRow({ item }: { item: InboxItem }): ReactNode {
  const openNotification = useOpenNotification();
  const { icon, tone } = KIND_STYLES[item.kind];
  return (
    <MessageRow
      icon={icon}
      tone={tone}
      title={item.title}
      body={joinDetails(getGroupLabel(item), item.body)}
      time={item.createdAt}
      isUnread={!item.isRead}
      onPress={() => openNotification(item)}
    />
  );
}
