import { useEvents } from '../../services/events';

/** The performance ids of a group's upcoming concerts, soonest first. It works offline. */
export function useUpcomingConcertIds(groupId: string): string[] {
  return (useEvents(groupId, 'upcoming').data ?? []).flatMap(
    ({ type, isCancelled, performanceId }) =>
      type === 'performance' && !isCancelled && performanceId ? [performanceId] : [],
  );
}
