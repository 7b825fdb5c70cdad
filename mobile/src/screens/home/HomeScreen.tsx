import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import type { ReactNode } from 'react';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { MenuCard } from '../../components/MenuCard';
import { Row } from '../../components/Stack';
import { useIsNarrowWindow } from '../../hooks/useLayout';
import { useNow } from '../../hooks/useNow';
import { TabHeader } from '../../navigation/TabHeader';
import { useUser } from '../../services/profile';
import { refreshAll } from '../../services/sync';
import { AttendanceTile } from '../attendance/AttendanceTile';
import { NextConcertCard } from '../concerts/NextConcertCard';
import { DuesTile } from '../dues/DuesTile';
import { ActiveGroupGate } from '../groups/ActiveGroupGate';
import { usePendingTasks } from '../groups/usePendingTasks';
import { PermissionBanner } from '../inbox/PermissionBanner';
import { PracticeTile } from '../practice/PracticeTile';
import { NextEventCard } from '../schedule/NextEventCard';
import { FirstSteps } from './FirstSteps';
import { GuestBanner } from './GuestBanner';
import { HomeApplications } from './HomeApplications';
import { HomeAnnouncements, HomeUpdates } from './HomeInbox';

function useGreeting(): string {
  const hour = useNow().getHours();
  const givenName = useUser().data?.displayName.split(' ')[0];
  const period = hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening';
  // The longer greeting would take a second line of the fixed header.
  const greeting = useIsNarrowWindow() ? 'Hello' : `Good ${period}`;
  return givenName ? `${greeting}, ${givenName}` : greeting;
}

function ManagerSection({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const count = usePendingTasks(group.id).length;
  return (
    <>
      <MenuCard
        items={[
          {
            icon: 'grid-outline',
            title: 'Manage the group',
            count,
            onPress: () => navigation.navigate('Manage', { groupId: group.id }),
          },
        ]}
      />
      <FirstSteps group={group} />
    </>
  );
}

function GroupHome({ group, title }: { group: Group; title: string }): ReactNode {
  const navigation = useNavigation();
  const groupId = group.id;
  return (
    <ScrollFrame header={<TabHeader title={title} />} onRefresh={refreshAll}>
      <NextEventCard group={group} />
      <Row wraps align="stretch">
        <PracticeTile />
        <AttendanceTile group={group} />
        <DuesTile group={group} />
      </Row>
      {group.role === 'manager' && <ManagerSection group={group} />}
      {group.isGuest && <GuestBanner group={group} />}
      <PermissionBanner />
      <HomeAnnouncements groupId={groupId} />
      <NextConcertCard group={group} />
      <HomeUpdates activeGroupId={groupId} />
      <MenuCard
        heading={group.name}
        items={[
          {
            icon: 'people-outline',
            title: 'Members',
            onPress: () => navigation.navigate('Members', { groupId }),
          },
          {
            icon: 'musical-notes-outline',
            title: 'Repertoire',
            onPress: () => navigation.navigate('Repertoire', { groupId }),
          },
          {
            icon: 'globe-outline',
            title: 'Group page and history',
            onPress: () => navigation.navigate('GroupPage', { groupId }),
          },
        ]}
      />
    </ScrollFrame>
  );
}

export function HomeScreen(): ReactNode {
  const title = useGreeting();
  return (
    <ActiveGroupGate
      title={title}
      visitorContent={
        <>
          <HomeUpdates />
          <HomeApplications />
        </>
      }
    >
      {(group) => <GroupHome group={group} title={title} />}
    </ActiveGroupGate>
  );
}
