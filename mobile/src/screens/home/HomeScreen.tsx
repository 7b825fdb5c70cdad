import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import { formatCount } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/Card';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useNow } from '../../hooks/useNow';
import { TabHeader } from '../../navigation/TabHeader';
import { useUser } from '../../services/profile';
import { ActiveGroupGate } from '../groups/ActiveGroupGate';
import { NextEventCard } from '../schedule/NextEventCard';

function useGreeting(): string {
  const hour = useNow().getHours();
  const givenName = useUser().data?.displayName.split(' ')[0];
  const greeting = `Good ${hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening'}`;
  return givenName ? `${greeting}, ${givenName}` : greeting;
}

function GroupHome({ group, title }: { group: Group; title: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollFrame header={<TabHeader title={title} />}>
      <NextEventCard group={group} />
      <ListCard>
        <ListRow
          leading={<IconTile icon="people-outline" />}
          title="Members"
          subtitle={formatCount(group.memberCount, 'member')}
          onPress={() => navigation.navigate('Members', { groupId: group.id })}
        />
      </ListCard>
    </ScrollFrame>
  );
}

export function HomeScreen(): ReactNode {
  const title = useGreeting();
  return (
    <ActiveGroupGate title={title}>
      {(group) => <GroupHome group={group} title={title} />}
    </ActiveGroupGate>
  );
}
