import { endpoints } from '@ripieno/core';
import type { GroupEvent } from '@ripieno/core/contracts/events';
import type { MyScores, PartScoreSummary } from '@ripieno/core/contracts/scores';
import { differenceInDays } from 'date-fns/differenceInDays';
import { useEffect, useEffectEvent } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { getBackoffDelayMs } from '../api/backoff';
import { getServerNow } from '../api/serverClock';
import { retainGroupFiles, setPinned, setUpcomingScores } from '../offline/fileCache';
import { findCachedFile, MAX_CACHE_BYTES, useFileCacheStore } from '../offline/fileCacheStore';
import { prefetchStoredQuery } from '../offline/queries';
import { listCachedResponses } from '../offline/queryClient';
import { useIsOnline } from '../stores/connection';
import { useEvents } from './events';
import { useMyGroups } from './groups';
import { usePartScores } from './library';
import { cacheScoreFile } from './scoreFiles';
import { listPlayedEvents, selectEventWorks, useMyScores } from './scores';

const PREFETCH_HORIZON_DAYS = 60;
// Bounded, because on a full device every attempt downloads the whole file and then fails.
const MAX_RETRY_COUNT = 4;
const NEW_FILE_DAYS = 30;

export interface ScoreStatus {
  isCached: boolean;
  isDownloading: boolean;
  isPinned: boolean;
  /** Replaced recently, and not yet opened on this device. */
  isNew: boolean;
}

export function useScoreStatus({ id, fileRef, replacedAt }: PartScoreSummary): ScoreStatus {
  const isRecentlyReplaced =
    replacedAt !== null && differenceInDays(getServerNow(), replacedAt) < NEW_FILE_DAYS;
  return useFileCacheStore(
    useShallow((state) => {
      const cachedFile = findCachedFile(state, fileRef);
      return {
        isCached: cachedFile !== undefined,
        isDownloading: state.downloadingRefs.includes(fileRef),
        isPinned: state.pins.some(({ partScoreId }) => partScoreId === id),
        isNew: isRecentlyReplaced && !cachedFile?.openedAt,
      };
    }),
  );
}

export function useCachedScoreCount(scores: PartScoreSummary[]): number {
  return useFileCacheStore(
    (state) => scores.filter(({ fileRef }) => findCachedFile(state, fileRef)).length,
  );
}

export function useHasCachedScores(): boolean {
  return useFileCacheStore(({ files }) => files.length > 0);
}

/** `useScorePrefetch` downloads a pinned score and keeps it current. */
export function setScorePinned({ id, groupId }: PartScoreSummary, isPinned: boolean): void {
  setPinned({ partScoreId: id, groupId }, isPinned);
}

function hasCurrentDetails({ id, fileRef }: PartScoreSummary): boolean {
  return listCachedResponses(endpoints.getPartScore).some(
    (score) => score.id === id && score.fileRef === fileRef,
  );
}

/** The file comes last, so that a score shown as ready offline has all that the reader needs. */
async function prefetchScore(score: PartScoreSummary): Promise<void> {
  if (!hasCurrentDetails(score)) {
    await prefetchStoredQuery(endpoints.getPartScore, { params: { partScoreId: score.id } });
  }
  if (hasCurrentDetails(score)) await cacheScoreFile(score);
}

/** Downloads one score at a time, retrying failures, until the returned function is called. */
function startPrefetch(scores: PartScoreSummary[]): () => void {
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function prefetchScores(retryCount: number): Promise<void> {
    for (const score of scores) {
      await prefetchScore(score).catch(() => undefined);
      if (isStopped) return;
    }
    const isComplete = scores.every(({ fileRef }) =>
      findCachedFile(useFileCacheStore.getState(), fileRef),
    );
    if (isComplete || retryCount === MAX_RETRY_COUNT) return;
    retryTimer = setTimeout(
      () => void prefetchScores(retryCount + 1),
      getBackoffDelayMs(retryCount),
    );
  }

  void prefetchScores(0);
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
  };
}

/** The scores of the next event and of those within the horizon, soonest first, up to the cap. */
function listUpcomingScores(myScores: MyScores, events: GroupEvent[]): PartScoreSummary[] {
  const now = getServerNow();
  const scores = listPlayedEvents(myScores, events, now)
    .filter(
      (event, index) =>
        index === 0 || differenceInDays(event.startsAt, now) < PREFETCH_HORIZON_DAYS,
    )
    .flatMap((event) => selectEventWorks(myScores, event))
    .flatMap((work) => work.scores);
  const uniqueScores = [...new Map(scores.map((score) => [score.id, score])).values()];
  let totalBytes = 0;
  return uniqueScores.filter(({ byteCount }) => (totalBytes += byteCount) <= MAX_CACHE_BYTES);
}

/** Keeps a group's pinned scores, and the member's scores for its upcoming events, on the device. */
export function useScorePrefetch(groupId: string): void {
  const isOnline = useIsOnline();
  const myScores = useMyScores(groupId).data;
  const events = useEvents(groupId, 'upcoming').data;
  const pinnedIds = useFileCacheStore(
    useShallow(({ pins }) =>
      pins.filter((pin) => pin.groupId === groupId).map((pin) => pin.partScoreId),
    ),
  );
  // Any part can be pinned, not only the member's own.
  const groupScores = usePartScores(pinnedIds.length > 0 ? groupId : undefined).data ?? [];

  const upcomingScores = myScores && events ? listUpcomingScores(myScores, events) : [];
  const scores = [...upcomingScores, ...groupScores.filter(({ id }) => pinnedIds.includes(id))];
  const fileRefsKey = scores.map(({ fileRef }) => fileRef).join();

  const restartPrefetch = useEffectEvent(() => {
    setUpcomingScores(
      groupId,
      upcomingScores.map(({ id }) => id),
    );
    return isOnline ? startPrefetch(scores) : undefined;
  });
  useEffect(() => restartPrefetch(), [fileRefsKey, isOnline]);
}

/** Deletes a group's files from the device once the user is no longer a member. */
export function useFormerGroupCleanup(): void {
  const groups = useMyGroups().data;
  useEffect(() => {
    if (groups) void retainGroupFiles(groups.map(({ id }) => id));
  }, [groups]);
}
