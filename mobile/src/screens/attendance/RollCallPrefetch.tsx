import type { GroupEvent } from '@ripieno/core/contracts/events';
import type { Group } from '@ripieno/core/contracts/groups';
import { type ReactNode, useEffect } from 'react';
import { useNow } from '../../hooks/useNow';
import { useEvents } from '../../services/events';
import {
  canTakeAttendance,
  removeLockedRollCalls,
  useStoredRollCall,
} from '../../services/rollCall';

const UPCOMING_EVENT_COUNT = 8;
const PAST_EVENT_COUNT = 4;

function StoredRollCall({ eventId }: { eventId: string }): null {
  useStoredRollCall(eventId);
  return null;
}

/** Keeps a manager's nearest roll calls on the device before their screen has been visited. */
export function RollCallPrefetch({ group }: { group: Group }): ReactNode {
  const now = useNow();
  const upcomingEvents = useEvents(group.id, 'upcoming').data ?? [];
  const pastEvents = useEvents(group.id, 'past').data ?? [];
  useEffect(removeLockedRollCalls, []);

  const listOpenIds = (events: GroupEvent[], count: number): string[] =>
    events
      .filter((event) => canTakeAttendance(event, group, now))
      .slice(0, count)
      .map((event) => event.id);
  // An event that has just ended can be in both lists.
  const eventIds = new Set([
    ...listOpenIds(upcomingEvents, UPCOMING_EVENT_COUNT),
    ...listOpenIds(pastEvents, PAST_EVENT_COUNT),
  ]);
  return Array.from(eventIds, (eventId) => <StoredRollCall key={eventId} eventId={eventId} />);
}
