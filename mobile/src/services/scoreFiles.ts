import type { PartScore, PartScoreSummary, ScoreFile } from '@ripieno/core/contracts/scores';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { isRefusal } from '../api/errors';
import { cacheFile, openCachedFile } from '../offline/fileCache';
import type { OpenFile } from '../offline/fileStore';
import type { Resource } from '../offline/queries';
import { useConnectionStore } from '../stores/connection';

interface LocalScoreFile extends ScoreFile {
  uri: string;
  /** The current file could not be downloaded, and this is an earlier one from the cache. */
  isOutdated: boolean;
}

interface OpenResult {
  requestKey: string;
  data?: LocalScoreFile;
  error?: Error;
}

export function cacheScoreFile(
  score: PartScoreSummary,
  { fileRef, byteCount }: Pick<ScoreFile, 'fileRef' | 'byteCount'> = score,
): Promise<void> {
  return cacheFile({ fileRef, byteCount, partScoreId: score.id, groupId: score.groupId });
}

async function openOrDownloadFile(score: PartScore, file: ScoreFile): Promise<OpenFile> {
  const cachedFile = await openCachedFile(file.fileRef);
  if (cachedFile) return cachedFile;
  await cacheScoreFile(score, file);
  const downloadedFile = await openCachedFile(file.fileRef);
  if (!downloadedFile) throw new Error(`File ${file.fileRef} is missing after its download`);
  return downloadedFile;
}

async function openScoreFile(
  score: PartScore,
  fileRef: string,
): Promise<LocalScoreFile & OpenFile> {
  const earlierFile = score.earlierFiles.find((file) => file.fileRef === fileRef);
  const file = earlierFile ?? score;
  try {
    return { ...file, ...(await openOrDownloadFile(score, file)), isOutdated: false };
  } catch (error) {
    if (earlierFile || isRefusal(error)) throw error;
    for (const fallbackFile of score.earlierFiles) {
      const openFile = await openCachedFile(fallbackFile.fileRef);
      if (openFile) return { ...fallbackFile, ...openFile, isOutdated: true };
    }
    throw error;
  }
}

/**
 * Opens the current file of `score`, or the earlier one named by `fileRef`, from the device. It is
 * downloaded first if need be. `data.uri` is valid until the hook's input changes or it unmounts.
 */
export function useScoreFile(score: PartScore, fileRef = score.fileRef): Resource<LocalScoreFile> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<OpenResult>();
  const requestKey = `${fileRef}/${attemptCount}`;
  // A refetched `score` with the same file must not reopen the document.
  const openRequestedFile = useEffectEvent(() => openScoreFile(score, fileRef));

  useEffect(() => {
    let isCurrent = true;
    const openPromise = openRequestedFile();
    openPromise.then(
      (data) => isCurrent && setResult({ requestKey, data }),
      (error: Error) => isCurrent && setResult({ requestKey, error }),
    );
    return () => {
      isCurrent = false;
      setResult(undefined);
      openPromise.then((file) => file.close()).catch(() => undefined);
    };
  }, [requestKey]);

  const refetch = useCallback(() => Promise.resolve(setAttemptCount((count) => count + 1)), []);
  const { data, error = null } = result?.requestKey === requestKey ? result : {};

  // An outdated copy is not swapped on reconnection, because someone may be playing from it.
  useEffect(() => {
    if (!error) return;
    return useConnectionStore.subscribe(({ isOnline }) => {
      if (isOnline) void refetch();
    });
  }, [error, refetch]);

  return { data, error, refetch };
}
