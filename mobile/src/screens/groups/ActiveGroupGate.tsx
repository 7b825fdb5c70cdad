import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import { Fragment, type ReactNode } from 'react';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { HeroCard } from '../../components/HeroCard';
import { MenuCard } from '../../components/MenuCard';
import { Text } from '../../components/Text';
import { openTab } from '../../navigation/rootNavigationRef';
import { TabHeader } from '../../navigation/TabHeader';
import { useActiveGroup } from '../../services/groups';

function VisitorActions(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <HeroCard>
        <Text variant="display" color="onSolid" role="heading">
          Find your seat
        </Text>
        <Text color="onSolid">
          Once you’re in a group, its rehearsals, your parts and its concerts are all here.
        </Text>
      </HeroCard>
      <MenuCard
        items={[
          {
            icon: 'key-outline',
            title: 'Enter code',
            subtitle: 'Join with an invitation',
            onPress: () => navigation.navigate('JoinGroup'),
          },
          {
            icon: 'add',
            tone: 'woodwind',
            title: 'Create group',
            subtitle: 'An orchestra, choir or ensemble',
            onPress: () => navigation.navigate('CreateGroup'),
          },
          {
            icon: 'compass-outline',
            tone: 'warning',
            title: 'Browse',
            subtitle: 'Groups and concerts near you',
            onPress: () => openTab('Browse'),
          },
        ]}
      />
    </>
  );
}

/** For a tab that needs a group. Without one, it renders the join, create and browse actions. */
export function ActiveGroupGate({
  title,
  visitorContent,
  children,
}: {
  title: string;
  /** Rendered after the join, create and browse actions. */
  visitorContent?: ReactNode;
  children: (group: Group) => ReactNode;
}): ReactNode {
  const group = useActiveGroup();
  if (group.data) return <Fragment key={group.data.id}>{children(group.data)}</Fragment>;
  return (
    <DetailFrame header={<TabHeader title={title} />} resource={group}>
      {() => (
        <>
          <VisitorActions />
          {visitorContent}
        </>
      )}
    </DetailFrame>
  );
}
