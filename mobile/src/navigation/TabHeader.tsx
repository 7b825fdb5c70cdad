import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Avatar } from '../components/Avatar';
import { RoundButton } from '../components/RoundButton';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useUnreadItems } from '../services/inbox';
import { useUser } from '../services/profile';
import { MIN_TARGET_SIZE } from '../theme/tokens';
import { GroupSwitcher } from './GroupSwitcher';

function InboxButton(): ReactNode {
  const navigation = useNavigation();
  const unreadCount = useUnreadItems().length;
  return (
    <RoundButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
      hasDot={unreadCount > 0}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}

/** The header of a tab. `action`, a round button, takes the place of the inbox button. */
export function TabHeader({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const user = useUser().data;
  return (
    <Row>
      <Column gap="none" align="flex-start" fills>
        <GroupSwitcher />
        <Text variant="title" role="heading" aria-level={1} numberOfLines={2}>
          {title}
        </Text>
      </Column>
      {action || <InboxButton />}
      <Touchable aria-label="Profile" onPress={() => navigation.navigate('Profile')}>
        <Avatar name={user?.displayName ?? ''} photoRef={user?.avatarRef} size={MIN_TARGET_SIZE} />
      </Touchable>
    </Row>
  );
}
