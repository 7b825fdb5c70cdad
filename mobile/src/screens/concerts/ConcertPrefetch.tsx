import type { ReactNode } from 'react';
import { useConcert } from '../../services/concerts';
import { useStageLayout } from '../../services/stage';
import { useUpcomingConcertIds } from './useUpcomingConcertIds';

// Each observed concert is refetched after every change to any of them.
const MAX_PREFETCHED_CONCERTS = 5;

function ConcertObserver({ performanceId }: { performanceId: string }): null {
  useConcert(performanceId);
  useStageLayout(performanceId);
  return null;
}

/** Keeps the pages of the next concerts on the device, whether or not they have been visited. */
export function ConcertPrefetch({ groupId }: { groupId: string }): ReactNode {
  return useUpcomingConcertIds(groupId)
    .slice(0, MAX_PREFETCHED_CONCERTS)
    .map((id) => <ConcertObserver key={id} performanceId={id} />);
}
