import { BYTES_PER_MEGABYTE, sumBy } from '@ripieno/core/rules/numbers';
import { z } from 'zod';
import { create } from 'zustand';

export const MAX_CACHE_BYTES = 500 * BYTES_PER_MEGABYTE;

export const cachedFileSchema = z.object({
  fileRef: z.string(),
  partScoreId: z.string(),
  groupId: z.string(),
  byteCount: z.number(),
  /** Epoch milliseconds; null for a file that was prefetched and never opened. */
  openedAt: z.number().nullable(),
});
export type CachedFile = z.infer<typeof cachedFileSchema>;

export const pinSchema = z.object({ partScoreId: z.string(), groupId: z.string() });
export type Pin = z.infer<typeof pinSchema>;

/** The part of the state that outlives a restart. */
export interface FileIndex {
  files: CachedFile[];
  pins: Pin[];
}

interface FileCacheState extends FileIndex {
  downloadingRefs: string[];
  /** Has an entry for each viewer of a file, so it may hold duplicates. */
  openRefs: string[];
  /** By group id, the scores of the events that are prefetched. */
  upcomingScoreIds: Record<string, string[]>;
}

export const useFileCacheStore = create<FileCacheState>(() => ({
  files: [],
  pins: [],
  downloadingRefs: [],
  openRefs: [],
  upcomingScoreIds: {},
}));

export function findCachedFile({ files }: FileIndex, fileRef: string): CachedFile | undefined {
  return files.find((file) => file.fileRef === fileRef);
}

/**
 * The files to delete so that `incomingBytes` more fit under the cap, least recently opened first.
 * Pinned, upcoming and open files are never chosen, even if the cache then exceeds its cap.
 */
export function selectEvictions(state: FileCacheState, incomingBytes: number): CachedFile[] {
  const retainedScoreIds = new Set([
    ...state.pins.map((pin) => pin.partScoreId),
    ...Object.values(state.upcomingScoreIds).flat(),
  ]);
  const candidates = state.files
    .filter((file) => !retainedScoreIds.has(file.partScoreId))
    .filter((file) => !state.openRefs.includes(file.fileRef))
    .sort((first, second) => (first.openedAt ?? 0) - (second.openedAt ?? 0));

  let totalBytes = incomingBytes + sumBy(state.files, ({ byteCount }) => byteCount);
  const evictions: CachedFile[] = [];
  for (const file of candidates) {
    if (totalBytes <= MAX_CACHE_BYTES) break;
    evictions.push(file);
    totalBytes -= file.byteCount;
  }
  return evictions;
}
