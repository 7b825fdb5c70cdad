import { endpoints } from '@ripieno/core';
import type { InkEdit, ScorePage, Stroke } from '@ripieno/core/contracts/annotations';
import { type EndpointInput, getEndpointKey } from '@ripieno/core/contracts/endpoint';
import { applyInkEdits } from '@ripieno/core/ink/edits';
import { splitIntoChunks } from '@ripieno/core/rules/collections';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { shareDownload } from '../api/shareDownload';
import { createEditStamp } from '../offline/editStamps';
import { getInkStorage, useInkStore } from '../offline/inkStorage';
import { type QueuedWrite, selectPendingInputs, useQueueStore } from '../offline/queueStore';
import { enqueueWrite } from '../offline/writeQueue';

/** Keeps a request of the longest strokes below the server's body limit of 1 MB. */
const MAX_STROKES_PER_WRITE = 20;
const NO_STROKES: Stroke[] = [];

type InkInput = EndpointInput<typeof endpoints.saveInkEdit>;

function usePendingEdits(isIncluded: (scorePage: ScorePage) => boolean): InkInput[] {
  return useQueueStore(
    useShallow((state) =>
      selectPendingInputs(state, endpoints.saveInkEdit).filter(({ params }) => isIncluded(params)),
    ),
  );
}

function applyPendingEdits(strokes: Stroke[] | undefined, inputs: InkInput[]): Stroke[] {
  const edits = inputs.map(({ body }) => body);
  return applyInkEdits(strokes ?? NO_STROKES, edits);
}

export function isSamePage(first: ScorePage, second: ScorePage): boolean {
  return first.partScoreId === second.partScoreId && first.page === second.page;
}

/** A page's strokes, with unsent edits. The array keeps its identity until that page changes. */
export function usePageStrokes(scorePage: ScorePage): Stroke[] {
  const { partScoreId, page } = scorePage;
  useEffect(() => void getInkStorage().loadPages(partScoreId), [partScoreId]);
  const strokes = useInkStore((state) => state[partScoreId]?.[page]?.strokes);
  const inputs = usePendingEdits((params) => isSamePage(params, scorePage));
  return useMemo(() => applyPendingEdits(strokes, inputs), [strokes, inputs]);
}

/** The current value of `usePageStrokes`, for an event handler. */
export function getPageStrokes(scorePage: ScorePage): Stroke[] {
  const inputs = selectPendingInputs(useQueueStore.getState(), endpoints.saveInkEdit);
  return applyPendingEdits(
    useInkStore.getState()[scorePage.partScoreId]?.[scorePage.page]?.strokes,
    inputs.filter(({ params }) => isSamePage(params, scorePage)),
  );
}

/** The numbers of a part's pages that have ink, ascending, from `firstPage` on. */
export function useMarkedPages(partScoreId: string, firstPage = 1): number[] {
  const storedPages = useInkStore(
    useShallow((state) =>
      Object.values(state[partScoreId] ?? {}).filter(({ page }) => page >= firstPage),
    ),
  );
  const inputs = usePendingEdits(
    (params) => params.partScoreId === partScoreId && params.page >= firstPage,
  );
  return useMemo(() => {
    const strokesByPage = new Map(storedPages.map(({ page, strokes }) => [page, strokes]));
    const pages = new Set([...strokesByPage.keys(), ...inputs.map(({ params }) => params.page)]);
    return [...pages]
      .filter((page) => {
        const pageInputs = inputs.filter(({ params }) => params.page === page);
        return applyPendingEdits(strokesByPage.get(page), pageInputs).length > 0;
      })
      .sort((first, second) => first - second);
  }, [storedPages, inputs]);
}

export function useHasUnsentInk(partScoreId: string): boolean {
  return usePendingEdits((params) => params.partScoreId === partScoreId).length > 0;
}

export function useInkStatus(): 'saved' | 'unsent' | 'storageFull' | 'refused' {
  return useQueueStore(({ pendingWrites, refusedWrites, isStorageFull }) => {
    const inkEndpointKey = getEndpointKey(endpoints.saveInkEdit);
    const isInkWrite = ({ endpointKey }: QueuedWrite): boolean => endpointKey === inkEndpointKey;
    if (refusedWrites.some(isInkWrite)) return 'refused';
    if (!pendingWrites.some(isInkWrite)) return 'saved';
    return isStorageFull ? 'storageFull' : 'unsent';
  });
}

/** `partName` names the part in the "Not saved" list. */
export function saveInkEdit(
  { partScoreId, page }: ScorePage,
  { add, erase }: Required<InkEdit>,
  partName: string,
): void {
  const enqueueEdit = (edit: Required<InkEdit>, action: string): void =>
    enqueueWrite(
      endpoints.saveInkEdit,
      { params: { partScoreId, page }, body: { ...edit, ...createEditStamp() } },
      `${action} on page ${page} of ${partName}`,
    );
  if (erase.length > 0) enqueueEdit({ add: [], erase }, 'What you erased');
  for (const strokes of splitIntoChunks(add, MAX_STROKES_PER_WRITE)) {
    enqueueEdit({ add: strokes, erase: [] }, 'Your mark');
  }
}

/** The copy holds the marks that have reached the server. */
export function shareMarkedCopy(partScoreId: string, partName: string): Promise<void> {
  const input = { params: { partScoreId } };
  return shareDownload(endpoints.exportMarkedCopy, input, `${partName} (marked).pdf`);
}
