import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import type { ReactNode } from 'react';
import { MenuCard } from '../../components/MenuCard';
import { useManagerSummary } from '../../services/management';

/** For a manager. Each step disappears once it has been done. */
export function FirstSteps({ group: { id: groupId, memberCount } }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const summary = useManagerSummary(groupId).data;
  if (!summary) return null;
  return (
    <MenuCard
      heading="First steps"
      tone="woodwind"
      items={[
        memberCount === 1 && {
          icon: 'qr-code-outline',
          title: 'Invite your members',
          subtitle: 'By code, link or poster',
          onPress: () => navigation.navigate('Invite', { groupId }),
        },
        !summary.hasEvents && {
          icon: 'calendar-outline',
          title: 'Plan the term',
          subtitle: 'Every week’s rehearsal in one form',
          onPress: () => navigation.navigate('NewEvent', { groupId, repeat: 'weekly' }),
        },
        !summary.hasRepertoire && {
          icon: 'musical-notes-outline',
          title: 'Add your music',
          subtitle: 'Choose works and upload their parts',
          onPress: () => navigation.navigate('Repertoire', { groupId }),
        },
        !summary.hasPerformances && {
          icon: 'ticket-outline',
          title: 'Prepare a concert',
          subtitle: 'Programme, players and stage plan',
          onPress: () => navigation.navigate('NewConcert', { groupId }),
        },
      ]}
    />
  );
}
