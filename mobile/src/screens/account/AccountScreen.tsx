import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Card, ListCard } from '../../components/Card';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { ListRow } from '../../components/ListRow';
import { RoundButton } from '../../components/RoundButton';
import { SectionHeading } from '../../components/SectionHeading';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useMyGroups } from '../../services/groups';
import { useUser } from '../../services/profile';
import { describeMembership } from '../groups/labels';
import { SignOutButton } from './SignOutButton';

export function AccountScreen(): ReactNode {
  const navigation = useNavigation();
  const groups = useMyGroups().data ?? [];
  return (
    <DetailFrame
      header={
        <TitleBar title="Profile">
          <RoundButton
            icon="create-outline"
            label="Edit profile"
            onPress={() => navigation.navigate('ProfileForm')}
          />
        </TitleBar>
      }
      resource={useUser()}
    >
      {(user) => (
        <>
          <Card>
            <Column gap="xs" align="center">
              <Avatar name={user.displayName} size={80} />
              <Text variant="title" isCentered>
                {user.displayName}
              </Text>
              <Text color="secondary" isCentered>
                {joinDetails(user.instrument, user.region)}
              </Text>
            </Column>
          </Card>
          {groups.length > 0 && (
            <>
              <SectionHeading title="Groups" />
              <ListCard>
                {groups.map((group) => (
                  <ListRow
                    key={group.id}
                    leading={<Avatar name={group.name} />}
                    title={group.name}
                    titleVariant="name"
                    subtitle={describeMembership(group)}
                    onPress={() => navigation.navigate('Membership', { groupId: group.id })}
                  />
                ))}
              </ListCard>
            </>
          )}
          <SignOutButton />
        </>
      )}
    </DetailFrame>
  );
}
