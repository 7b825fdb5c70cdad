import { endpoints } from '@ripieno/core';
import type { GroupEvent } from '@ripieno/core/contracts/events';
import type { MyScores, MyWork, PartScore, PartScoreSummary } from '@ripieno/core/contracts/scores';
import { hasEnded } from '@ripieno/core/rules/locks';
import { useMemo } from 'react';
import { UnreachableError } from '../api/errors';
import { type Resource, useApiQuery } from '../offline/queries';

/** The works of one event: the listed works or, without any, a whole programme. */
export interface MusicSelection {
  performanceId?: string | null;
  workIds?: string[];
}

export function useMyScores(groupId: string | undefined): Resource<MyScores> {
  return useApiQuery(endpoints.getMyScores, groupId ? { params: { groupId } } : null, {
    isStored: true,
  });
}

export function usePartScore(partScoreId: string): Resource<PartScore> {
  return useApiQuery(endpoints.getPartScore, { params: { partScoreId } }, { isStored: true });
}

/** The works of the member's usual part, then those of each programme; a work may recur. */
export function listMyWorks({ works, programmes }: MyScores): MyWork[] {
  return [...works, ...programmes.flatMap((programme) => programme.works)];
}

/** The member's own scores of a work while `workScores` is unreachable and uncached; else empty. */
export function useFallbackScores(
  groupId: string,
  workId: string,
  workScores: Resource<PartScoreSummary[]>,
): PartScoreSummary[] {
  const myScores = useMyScores(groupId).data;
  const isUnreachable = !workScores.data && workScores.error instanceof UnreachableError;
  if (!myScores || !isUnreachable) return [];
  const scores = listMyWorks(myScores)
    .filter(({ id }) => id === workId)
    .flatMap((work) => work.scores);
  return [...new Map(scores.map((score) => [score.id, score])).values()];
}

/** In playing order. Within a programme, the member's chair takes precedence over their part. */
export function selectMyWorks(
  { works, programmes }: MyScores,
  { performanceId, workIds = [] }: MusicSelection,
): MyWork[] {
  const programmeWorks =
    programmes.find((programme) => programme.performanceId === performanceId)?.works ?? [];
  const candidates = [...programmeWorks, ...works];
  const selectedIds = new Set(workIds.length > 0 ? workIds : programmeWorks.map(({ id }) => id));
  return [...selectedIds].flatMap((workId) => candidates.find(({ id }) => id === workId) ?? []);
}

export function selectEventWorks(myScores: MyScores, event: GroupEvent): MyWork[] {
  const workIds = event.plan.flatMap(({ workId }) => workId ?? []);
  return selectMyWorks(myScores, { performanceId: event.performanceId, workIds });
}

/** The member's scores for `event`, in playing order; empty until they have loaded. */
export function useEventScores(event: GroupEvent | undefined): PartScoreSummary[] {
  const myScores = useMyScores(event?.groupId).data;
  return useMemo(
    () =>
      (myScores && event ? selectEventWorks(myScores, event) : []).flatMap(({ scores }) => scores),
    [myScores, event],
  );
}

/** The upcoming events in which the member plays at least one work. */
export function listPlayedEvents(
  myScores: MyScores,
  events: GroupEvent[],
  now: Date,
): GroupEvent[] {
  return events.filter(
    (event) =>
      event.isCalled &&
      !event.isCancelled &&
      !hasEnded(event, now) &&
      selectEventWorks(myScores, event).some(({ scores }) => scores.length > 0),
  );
}
