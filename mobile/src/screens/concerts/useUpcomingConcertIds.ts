import { hasEnded } from '@ripieno/core/rules/locks';
import { useNow } from '../../hooks/useNow';
import { useEvents } from '../../services/events';

/** The performance ids of a group's upcoming concerts, soonest first. It works offline. */
export function useUpcomingConcertIds(groupId: string): string[] {
  const now = useNow();
  // A cached schedule can hold concerts that have since ended.
  return (useEvents(groupId, 'upcoming').data ?? [])
    .filter((event) => event.type === 'performance' && !event.isCancelled && !hasEnded(event, now))
    .flatMap(({ performanceId }) => performanceId ?? []);
}
