import { endpoints } from '@ripieno/core';
import type { PracticeEntry, StoredPracticeEntry } from '@ripieno/core/contracts/practice';
import { mergePracticeEntries } from '@ripieno/core/rules/practice';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatDate, formatDuration } from '@ripieno/core/rules/wallClock';
import { format } from 'date-fns/format';
import { useMemo } from 'react';
import { getServerNow } from '../api/serverClock';
import { createEditStamp } from '../offline/editStamps';
import { type Resource, useApiQuery } from '../offline/queries';
import { updateCachedResponses } from '../offline/queryClient';
import { usePendingInputs } from '../offline/queueStore';
import { enqueueWrite, type WriteHandler } from '../offline/writeQueue';

/** Practice is dated in the device's time zone. */
export function getDeviceDate(now = getServerNow()): string {
  return format(now, 'yyyy-MM-dd');
}

/** The stored entries with the unsent edits applied, in no particular order. */
export function usePracticeEntries(): Resource<PracticeEntry[]> {
  const resource = useApiQuery(endpoints.listPracticeEntries, {}, { isStored: true });
  const additions = usePendingInputs(endpoints.addPractice);
  const corrections = usePendingInputs(endpoints.correctPractice);
  const deletions = usePendingInputs(endpoints.deletePractice);
  const storedEntries = resource.data?.items;

  const data = useMemo(() => {
    if (!storedEntries) return undefined;
    const mergedClientIds = new Set(storedEntries.flatMap((entry) => entry.clientIds));
    const edits = [
      ...additions.map(({ body }) => ({ ...body, isAddition: true })),
      ...corrections.map(({ params, body }) => ({ ...params, ...body, isAddition: false })),
      ...deletions.map(({ params, body }) => ({
        ...params,
        ...body,
        minutes: 0,
        isAddition: false,
      })),
    ]
      .filter(({ clientId }) => !mergedClientIds.has(clientId))
      .sort((first, second) => Date.parse(first.editedAt) - Date.parse(second.editedAt));

    const entriesByDate = new Map<string, PracticeEntry>(
      storedEntries.map((entry) => [entry.date, entry]),
    );
    for (const { isAddition, ...edit } of edits) {
      const existing = isAddition ? entriesByDate.get(edit.date) : undefined;
      entriesByDate.set(
        edit.date,
        mergePracticeEntries(existing, { pieces: '', note: '', ...edit }),
      );
    }
    return [...entriesByDate.values()].filter(({ minutes }) => minutes > 0);
  }, [storedEntries, additions, corrections, deletions]);
  return { ...resource, data };
}

function describeEntry({ date, minutes, pieces, note }: PracticeEntry): string {
  return joinDetails(`Practice on ${formatDate(date)}`, formatDuration(minutes), pieces, note);
}

export function addPractice(entry: PracticeEntry): void {
  enqueueWrite(
    endpoints.addPractice,
    { body: { ...entry, ...createEditStamp() } },
    describeEntry(entry),
  );
}

export function correctPractice(entry: PracticeEntry): void {
  const { date, minutes, pieces, note } = entry;
  enqueueWrite(
    endpoints.correctPractice,
    { params: { date }, body: { minutes, pieces, note, ...createEditStamp() } },
    describeEntry(entry),
  );
}

export function deletePractice(date: string): void {
  enqueueWrite(
    endpoints.deletePractice,
    { params: { date }, body: createEditStamp() },
    `Deleting the practice of ${formatDate(date)}`,
  );
}

function cacheEntry(_input: unknown, entry: StoredPracticeEntry): void {
  updateCachedResponses(endpoints.listPracticeEntries, {}, (page) => ({
    ...page,
    items: [entry, ...page.items.filter(({ date }) => date !== entry.date)],
  }));
}

export const practiceWriteHandlers: WriteHandler[] = [
  endpoints.addPractice,
  endpoints.correctPractice,
  endpoints.deletePractice,
].map((endpoint) => ({ endpoint, applyResult: cacheEntry }));
