import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Tally } from '@ripieno/core/contracts/attendance';
import type { GroupEvent } from '@ripieno/core/contracts/events';
import { EMPTY_TALLY } from '@ripieno/core/rules/attendance';
import { hasEnded } from '@ripieno/core/rules/locks';
import { formatDate } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import { useNow } from '../../hooks/useNow';
import { useEventTallies } from '../../services/attendance';
import { useEvents } from '../../services/events';
import { spacing } from '../../theme/tokens';
import { EventList, type ScheduleViewProps } from './EventList';
import { mergeEvents } from './timeline';
import { useEmptySchedule } from './useEmptySchedule';

const EMPTY_PAST = {
  icon: 'time-outline',
  title: 'No past events',
  message: 'Events move here once they end.',
} as const;

function getMonthHeading({ startsAt }: GroupEvent, now: Date): string {
  const isThisYear = startsAt.startsWith(String(now.getFullYear()));
  return formatDate(startsAt, isThisYear ? 'MMMM' : 'MMMM yyyy');
}

function ScheduleShortcuts({ groupId }: { groupId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.shortcuts}>
      <ChipRow>
        <Chip label="I’m away" onPress={() => navigation.navigate('Away')} />
        <Chip
          label="Statistics"
          onPress={() => navigation.navigate('AttendanceStats', { groupId })}
        />
        <Chip label="Subscribe" onPress={() => navigation.navigate('CalendarFeed')} />
      </ChipRow>
    </View>
  );
}

export function UpcomingView(props: ScheduleViewProps): ReactNode {
  const now = useNow();
  const events = useEvents(props.groupId, 'upcoming');
  return (
    <EventList
      {...props}
      events={{ ...events, data: events.data?.filter((event) => !hasEnded(event, now)) }}
      getHeading={(event) => getMonthHeading(event, now)}
      emptyHeading="Coming up"
      empty={useEmptySchedule(props.activeGroup)}
      intro={<ScheduleShortcuts groupId={props.activeGroup.id} />}
    />
  );
}

export function PastView(props: ScheduleViewProps): ReactNode {
  const now = useNow();
  const past = useEvents(props.groupId, 'past');
  // Offline, an event that has just ended exists only in the stored upcoming list.
  const upcoming = useEvents(props.groupId, 'upcoming');
  const endedEvents = mergeEvents(upcoming.data, past.data)
    .filter((event) => hasEnded(event, now))
    .reverse();
  const { activeGroup } = props;
  // Paused under other screens, or every tap of a roll call would refetch the report.
  const isFocused = useIsFocused();
  const tallies = useEventTallies(
    isFocused && activeGroup.role === 'manager' ? activeGroup.id : null,
  );

  function getTally({ id, groupId, isCancelled }: GroupEvent): Tally | undefined {
    if (!tallies || isCancelled || groupId !== activeGroup.id) return undefined;
    return tallies.get(id) ?? EMPTY_TALLY;
  }

  return (
    <EventList
      {...props}
      events={{ ...past, data: endedEvents.length > 0 ? endedEvents : past.data }}
      getHeading={(event) => getMonthHeading(event, now)}
      getTally={getTally}
      emptyHeading="Earlier"
      empty={EMPTY_PAST}
      intro={<ScheduleShortcuts groupId={props.activeGroup.id} />}
    />
  );
}

// The chips' touch targets overlap the gaps around them.
const styles = StyleSheet.create({
  shortcuts: { marginTop: -spacing.xs, marginBottom: -spacing.xs },
});
