import { useNavigation } from '@react-navigation/native';
import type { EventQuery } from '@ripieno/core/contracts/events';
import type { Group } from '@ripieno/core/contracts/groups';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { type ReactNode, useState } from 'react';
import { toOptions } from '../../components/fields/option';
import { ListFrame } from '../../components/frames/ListFrame';
import { RoundButton } from '../../components/RoundButton';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { TabHeader } from '../../navigation/TabHeader';
import { useEvents } from '../../services/events';
import { ActiveGroupGate } from '../groups/ActiveGroupGate';
import { ScheduleCard } from './ScheduleCard';
import { useEmptySchedule } from './useEmptySchedule';

const PERIOD_OPTIONS = toOptions({ upcoming: 'Upcoming', past: 'Past' });
const EMPTY_PAST = {
  icon: 'time-outline',
  title: 'No past events',
  message: 'Events move here once they end.',
} as const;

function Schedule({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const [period, setPeriod] = useState<EventQuery['period']>('upcoming');
  const events = useEvents(group.id, period);
  const emptyUpcoming = useEmptySchedule(group);
  const addButton = group.role === 'manager' && (
    <RoundButton
      icon="add"
      label="Add event"
      onPress={() => navigation.navigate('NewEvent', { groupId: group.id })}
    />
  );
  return (
    <ListFrame
      header={
        <>
          <TabHeader title="Schedule" action={addButton} />
          <SegmentedTabs options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
        </>
      }
      resource={events}
      getKey={(event) => event.id}
      empty={period === 'upcoming' ? emptyUpcoming : EMPTY_PAST}
      renderItem={(event, index) => {
        const startsMonth =
          events.data?.[index - 1]?.startsAt.slice(0, 7) !== event.startsAt.slice(0, 7);
        return (
          <>
            {startsMonth && <SectionHeading title={formatDate(event.startsAt, 'MMMM yyyy')} />}
            <ScheduleCard event={event} timeZone={group.timeZone} />
          </>
        );
      }}
    />
  );
}

export function ScheduleScreen(): ReactNode {
  return (
    <ActiveGroupGate title="Schedule">{(group) => <Schedule group={group} />}</ActiveGroupGate>
  );
}
