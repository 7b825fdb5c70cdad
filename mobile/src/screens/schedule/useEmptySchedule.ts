import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import type { PlaceholderProps } from '../../components/states/Placeholder';

export function useEmptySchedule(group: Group): PlaceholderProps {
  const navigation = useNavigation();
  const placeholder = { icon: 'calendar-outline', title: 'Nothing planned yet' } as const;
  if (group.role !== 'manager') {
    return {
      ...placeholder,
      message: 'Rehearsals and concerts appear here once a manager adds them.',
    };
  }
  return {
    ...placeholder,
    message: 'Add a rehearsal, and your members can say whether they’re coming.',
    action: {
      label: 'Add an event',
      onPress: () => navigation.navigate('NewEvent', { groupId: group.id }),
    },
  };
}
