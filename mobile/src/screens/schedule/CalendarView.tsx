import { useNavigation } from '@react-navigation/native';
import type { GroupEvent } from '@ripieno/core/contracts/events';
import { formatCount } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { type DayMarker, MonthCalendar } from '../../components/MonthCalendar';
import { useGroupToday } from '../../hooks/useGroupToday';
import { useEvents } from '../../services/events';
import { EventList, type ScheduleViewProps } from './EventList';
import { getEventTone } from './labels';
import { listEventDates, mergeEvents } from './timeline';

function getMonth(isoText: string): string {
  return isoText.slice(0, 7);
}

/** Past and upcoming events, paged until they cover `month`. Both lists are stored for offline use. */
function useEventsThrough(
  groupId: string | null,
  month: string,
  today: string,
): ReturnType<typeof useEvents> {
  const upcoming = useEvents(groupId, 'upcoming');
  const past = useEvents(groupId, 'past');
  const getLastMonth = (events: GroupEvent[] = []): string =>
    getMonth(events.at(-1)?.startsAt ?? today);
  const loadLater = !upcoming.error && getLastMonth(upcoming.data) <= month && upcoming.loadMore;
  const loadEarlier = !past.error && getLastMonth(past.data) >= month && past.loadMore;
  useEffect(() => {
    if (loadLater) loadLater();
    if (loadEarlier) loadEarlier();
  }, [loadLater, loadEarlier]);

  const events = useMemo(() => mergeEvents(upcoming.data, past.data), [upcoming.data, past.data]);
  const { data, error } = month < getMonth(today) ? past : upcoming;
  return {
    data: data && events,
    error,
    refetch: () => Promise.all([upcoming.refetch(), past.refetch()]),
  };
}

function buildMarkers(events: GroupEvent[]): Map<string, DayMarker> {
  const markers = new Map<string, DayMarker>();
  for (const event of events) {
    for (const date of listEventDates(event)) {
      const tones = [...(markers.get(date)?.tones ?? []), getEventTone(event)];
      markers.set(date, { tones, label: formatCount(tones.length, 'event') });
    }
  }
  return markers;
}

export function CalendarView(props: ScheduleViewProps): ReactNode {
  const { activeGroup, groupId } = props;
  const navigation = useNavigation();
  const today = useGroupToday(activeGroup);
  const [month, setMonth] = useState(getMonth(today));
  const [selectedDate, setSelectedDate] = useState<string>();
  const events = useEventsThrough(groupId, month, today);

  const listEventsIn = (datePrefix: string): GroupEvent[] | undefined =>
    events.data?.filter((event) =>
      listEventDates(event).some((date) => date.startsWith(datePrefix)),
    );
  const heading = selectedDate ? formatDate(selectedDate, 'EEEE d MMMM') : 'Whole month';
  const addAction = {
    label: 'Add an event',
    onPress: () => navigation.navigate('NewEvent', { groupId: activeGroup.id, date: selectedDate }),
  };

  function changeMonth(nextMonth: string): void {
    setMonth(nextMonth);
    setSelectedDate(undefined);
  }

  return (
    <EventList
      {...props}
      events={{ ...events, data: listEventsIn(selectedDate ?? month) }}
      getHeading={() => heading}
      emptyHeading={heading}
      empty={{
        icon: 'calendar-outline',
        title: selectedDate ? 'Nothing on this day' : 'Nothing this month',
        message: 'Days with a rehearsal or concert have a dot.',
        action: activeGroup.role === 'manager' ? addAction : undefined,
      }}
      intro={
        <MonthCalendar
          month={month}
          onMonthChange={changeMonth}
          today={today}
          markers={buildMarkers(listEventsIn(month) ?? [])}
          selectedDate={selectedDate}
          onSelectDate={(date) => setSelectedDate(date === selectedDate ? undefined : date)}
        />
      }
    />
  );
}
