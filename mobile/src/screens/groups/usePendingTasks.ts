import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@ripieno/core/rules/text';
import type { MenuItem } from '../../components/MenuCard';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useManagerSummary } from '../../services/management';

/** The pending tasks of a group's managers, as menu items that open their screens. */
export function usePendingTasks(groupId: string): MenuItem[] {
  const navigation = useNavigation();
  const summary = useRefetchOnFocus(useManagerSummary(groupId)).data;
  if (!summary) return [];

  const {
    pendingApplicationCount,
    guestReviewCount,
    unmarkedEventIds,
    draftConcertCount,
    overdueChargeCount,
  } = summary;
  const [eventId] = unmarkedEventIds;
  const tasks: (MenuItem | false)[] = [
    pendingApplicationCount > 0 && {
      icon: 'person-add-outline',
      title: `${formatCount(pendingApplicationCount, 'application')} to answer`,
      onPress: () => navigation.navigate('Applications', { groupId }),
    },
    eventId !== undefined && {
      icon: 'checkbox-outline',
      title: `${formatCount(unmarkedEventIds.length, 'roll call')} to take`,
      onPress: () => navigation.navigate('RollCall', { eventId }),
    },
    guestReviewCount > 0 && {
      icon: 'people-outline',
      title: `${formatCount(guestReviewCount, 'guest')} to keep or release`,
      onPress: () => navigation.navigate('Members', { groupId }),
    },
    draftConcertCount > 0 && {
      icon: 'ticket-outline',
      title: `${formatCount(draftConcertCount, 'concert')} not published`,
      onPress: () => navigation.navigate('Concerts', { groupId }),
    },
    overdueChargeCount > 0 && {
      icon: 'wallet-outline',
      title: formatCount(overdueChargeCount, 'overdue charge'),
      onPress: () => navigation.navigate('DuesAdmin', { groupId }),
    },
  ];
  return tasks.filter((task) => task !== false);
}
