import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { Group } from '@ripieno/core/contracts/groups';
import { type ReactNode, useEffect, useState } from 'react';
import { toOptions } from '../../components/fields/option';
import { ScreenFrame } from '../../components/frames/ScreenFrame';
import { RoundButton } from '../../components/RoundButton';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import type { TabRoutes } from '../../navigation/routes';
import { TabHeader } from '../../navigation/TabHeader';
import { useMyGroups } from '../../services/groups';
import { setActiveGroupId, usePreferencesStore } from '../../stores/preferences';
import { ActiveGroupGate } from '../groups/ActiveGroupGate';
import { CalendarView } from './CalendarView';
import { PastView, UpcomingView } from './PeriodViews';

const VIEWS = { upcoming: UpcomingView, calendar: CalendarView, past: PastView };
const VIEW_OPTIONS = toOptions({ upcoming: 'Upcoming', calendar: 'Calendar', past: 'Past' });

function Schedule({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const [viewName, setViewName] = useState<keyof typeof VIEWS>('upcoming');
  const hasSeveralGroups = (useMyGroups().data?.length ?? 0) > 1;
  const showsAllGroups =
    usePreferencesStore((state) => state.scheduleShowsAllGroups) && hasSeveralGroups;
  const ScheduleView = VIEWS[viewName];

  const scopeAction = {
    label: showsAllGroups ? 'Show this group only' : 'Show all my groups',
    onPress: () => usePreferencesStore.setState({ scheduleShowsAllGroups: !showsAllGroups }),
  };
  const addButton = group.role === 'manager' && (
    <RoundButton
      icon="add"
      label="Add event"
      onPress={() => navigation.navigate('NewEvent', { groupId: group.id })}
    />
  );
  return (
    <ScreenFrame
      header={
        <>
          <TabHeader title="Schedule" action={addButton} />
          <SegmentedTabs options={VIEW_OPTIONS} value={viewName} onChange={setViewName} />
        </>
      }
    >
      <ScheduleView
        activeGroup={group}
        groupId={showsAllGroups ? null : group.id}
        scopeAction={hasSeveralGroups ? scopeAction : undefined}
      />
    </ScreenFrame>
  );
}

export function ScheduleScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Schedule'>): ReactNode {
  const linkedGroupId = route.params?.groupId;
  useEffect(() => {
    if (!linkedGroupId) return;
    setActiveGroupId(linkedGroupId);
    navigation.setParams({ groupId: undefined });
  }, [linkedGroupId, navigation]);

  return (
    <ActiveGroupGate title="Schedule">{(group) => <Schedule group={group} />}</ActiveGroupGate>
  );
}
