import { useNavigation } from '@react-navigation/native';
import { formatCount, joinDetails } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { MenuCard } from '../../components/MenuCard';
import { useMyApplications } from '../../services/applications';

/** The user's pending applications. */
export function HomeApplications(): ReactNode {
  const navigation = useNavigation();
  const pending = useMyApplications().data?.filter(({ status }) => status === 'pending') ?? [];
  return (
    <MenuCard
      tone="warning"
      items={[
        pending.length > 0 && {
          icon: 'hourglass-outline',
          title: `${formatCount(pending.length, 'application')} pending`,
          subtitle: joinDetails(...new Set(pending.map(({ groupName }) => groupName))),
          onPress: () => navigation.navigate('MyApplications'),
        },
      ]}
    />
  );
}
