import { useNavigation } from '@react-navigation/native';
import type { User } from '@ripieno/core/contracts/accounts';
import { joinDetails } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Card, ListCard } from '../../components/Card';
import { toOptions } from '../../components/fields/option';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { ListRow } from '../../components/ListRow';
import { MenuCard } from '../../components/MenuCard';
import { RoundButton } from '../../components/RoundButton';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Column, Row } from '../../components/Stack';
import { ResourceView } from '../../components/states/ResourceView';
import { Text } from '../../components/Text';
import { useMyGroups } from '../../services/groups';
import { useUser } from '../../services/profile';
import { usePreferencesStore } from '../../stores/preferences';
import { GroupLogo } from '../browse/GroupLogo';
import { PerformanceRecordList } from '../concerts/PerformanceRecordList';
import { FormerGroupDues } from '../dues/FormerGroupDues';
import { describeMembership } from '../groups/labels';
import { SignOutButton } from './SignOutButton';

const THEME_OPTIONS = toOptions({ system: 'Automatic', light: 'Light', dark: 'Dark' });

function ProfileCard({ user }: { user: User }): ReactNode {
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={user.displayName} photoRef={user.avatarRef} size={72} />
        <Column gap="none" fills>
          <Text variant="title">{user.displayName}</Text>
          <Text color="secondary">
            {joinDetails(user.instrument, user.part !== user.instrument && user.part, user.region)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

function MyGroups(): ReactNode {
  const navigation = useNavigation();
  const groups = useMyGroups().data ?? [];
  if (groups.length === 0) return null;
  return (
    <>
      <SectionHeading title="Groups" />
      <ListCard>
        {groups.map((group) => (
          <ListRow
            key={group.id}
            leading={<GroupLogo name={group.name} source={group.logoRef} size={40} />}
            title={group.name}
            titleVariant="name"
            subtitle={describeMembership(group)}
            onPress={() => navigation.navigate('Membership', { groupId: group.id })}
          />
        ))}
      </ListCard>
    </>
  );
}

function Settings(): ReactNode {
  const navigation = useNavigation();
  const theme = usePreferencesStore((state) => state.theme);
  return (
    <Column>
      <MenuCard
        heading="My music"
        tone="woodwind"
        items={[
          {
            icon: 'flame-outline',
            title: 'Practice log',
            onPress: () => navigation.navigate('Practice'),
          },
          {
            icon: 'airplane-outline',
            title: 'Dates I’m away',
            onPress: () => navigation.navigate('Away'),
          },
          {
            icon: 'heart-outline',
            title: 'My alerts',
            onPress: () => navigation.navigate('MyAlerts'),
          },
          {
            icon: 'paper-plane-outline',
            title: 'My applications',
            onPress: () => navigation.navigate('MyApplications'),
          },
        ]}
      />
      <MenuCard
        heading="Settings"
        items={[
          {
            icon: 'notifications-outline',
            title: 'Notifications',
            onPress: () => navigation.navigate('NotificationSettings'),
          },
          {
            icon: 'calendar-outline',
            title: 'Calendar and reminders',
            onPress: () => navigation.navigate('CalendarFeed'),
          },
          {
            icon: 'lock-closed-outline',
            title: 'Privacy and account',
            subtitle: 'Your data, devices and account deletion',
            onPress: () => navigation.navigate('Privacy'),
          },
        ]}
      />
      <SectionHeading title="Appearance" />
      <SegmentedTabs
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => usePreferencesStore.setState({ theme: value })}
      />
      <SignOutButton />
    </Column>
  );
}

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollFrame
      header={
        <TitleBar title="Profile">
          <RoundButton
            icon="create-outline"
            label="Edit profile"
            onPress={() => navigation.navigate('ProfileForm')}
          />
        </TitleBar>
      }
    >
      <ResourceView resource={useUser()} skeletonCardCount={1}>
        {(user) => <ProfileCard user={user} />}
      </ResourceView>
      <MyGroups />
      <PerformanceRecordList />
      <FormerGroupDues />
      <Settings />
    </ScrollFrame>
  );
}
