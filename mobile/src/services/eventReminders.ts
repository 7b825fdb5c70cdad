import type { GroupEvent } from '@ripieno/core/contracts/events';
import { getArrivalMs } from '@ripieno/core/rules/clashes';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatDateTime, getWallTime } from '@ripieno/core/rules/wallClock';
import { subMinutes } from 'date-fns/subMinutes';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { toDeviceTime } from '../api/serverClock';
import { type Reminder, usePushGateway } from '../ports/pushGateway';
import { usePreferencesStore } from '../stores/preferences';
import { useEvents } from './events';

function listReminders(
  events: GroupEvent[],
  leadMinutes: number | null,
  clockOffsetMs: number,
): Reminder[] {
  if (leadMinutes === null) return [];
  return events
    .filter((event) => event.isCalled && !event.isCancelled && event.myAnswer === 'yes')
    .sort((first, second) => getArrivalMs(first) - getArrivalMs(second))
    .map((event) => ({
      dueAt: toDeviceTime(subMinutes(getArrivalMs(event), leadMinutes), clockOffsetMs),
      message: {
        id: event.id,
        groupId: event.groupId,
        title: `Coming up: ${event.title}`,
        body: joinDetails(
          formatDateTime(event.startsAt),
          event.callAt && `call ${getWallTime(event.callAt)}`,
          event.venue,
        ),
        link: `/events/${event.id}`,
      },
    }));
}

/** Synchronizes the device's reminders with the user's answers, unsent ones included. */
export function useEventReminders(): void {
  const pushGateway = usePushGateway();
  const events = useEvents(null, 'upcoming').data;
  const leadMinutes = usePreferencesStore((state) => state.reminderLeadMinutes);
  const clockOffsetMs = usePreferencesStore((state) => state.clockOffsetMs);
  const reminders = events && listReminders(events, leadMinutes, clockOffsetMs);

  const syncReminders = useEffectEvent(() => {
    if (!reminders) return;
    void pushGateway.scheduleReminders(
      reminders.filter(({ dueAt }) => dueAt.getTime() > Date.now()),
    );
  });

  // Other members' answers replace the event objects all the time, so the content is compared.
  const fingerprint = JSON.stringify(reminders);
  useEffect(() => syncReminders(), [fingerprint]);

  useEffect(() => {
    // Permission may have been granted in the system settings meanwhile.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') syncReminders();
    });
    return () => subscription.remove();
  }, []);
}
