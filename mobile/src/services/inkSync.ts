import { endpoints } from '@ripieno/core';
import type { ServerMessage } from '@ripieno/core/contracts/socket';
import { applyInkEdits } from '@ripieno/core/ink/edits';
import { callApi } from '../api/client';
import { getInkStorage, type InkStorage } from '../offline/inkStorage';
import { selectPendingInputs, useQueueStore } from '../offline/queueStore';
import type { WriteHandler } from '../offline/writeQueue';

/** Stores the server's copy of one `page` or, without it, of all the part's marked pages. */
async function downloadInk(storage: InkStorage, partScoreId: string, page?: number): Promise<void> {
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await callApi(endpoints.listAnnotations, {
      params: { partScoreId },
      query: { page, cursor },
    });
    for (const annotation of items) await storage.storePage(partScoreId, annotation);
    cursor = nextCursor ?? undefined;
  } while (cursor);
}

let lastTask = Promise.resolve();

/**
 * Runs tasks one at a time, so that a burst of messages causes few downloads. The `syncInk` of the
 * next connection recovers from a task that fails.
 */
function scheduleTask(task: (storage: InkStorage) => Promise<void>): void {
  const storage = getInkStorage();
  lastTask = lastTask.then(() => task(storage)).catch(() => undefined);
}

/** Downloads the ink of every part that has changed, so that all of it opens offline. */
export function syncInk(): void {
  scheduleTask(async (storage) => {
    const { items } = await callApi(endpoints.listInkRevisions, {});
    for (const { partScoreId, revision } of items) {
      const isStale = revision > (await storage.getRevision(partScoreId));
      if (isStale) await downloadInk(storage, partScoreId);
    }
  });
}

export function handleInkMessage(message: Extract<ServerMessage, { type: 'ink' }>): void {
  const { partScoreId, page, revision, clientId } = message;
  const pendingInputs = selectPendingInputs(useQueueStore.getState(), endpoints.saveInkEdit);
  // The socket message for this device's own edit can arrive before the HTTP response.
  if (pendingInputs.some(({ body }) => body.clientId === clientId)) return;
  scheduleTask(async (storage) => {
    const storedPage = (await storage.loadPages(partScoreId))[page];
    if (revision > (storedPage?.revision ?? 0)) await downloadInk(storage, partScoreId, page);
  });
}

export const inkWriteHandler: WriteHandler<typeof endpoints.saveInkEdit> = {
  endpoint: endpoints.saveInkEdit,
  async applyResult({ params: { partScoreId, page }, body }, { revision }) {
    const storage = getInkStorage();
    const storedPage = (await storage.loadPages(partScoreId))[page] ?? { revision: 0, strokes: [] };
    // Any other revision means that an edit of another device came in between.
    if (revision !== storedPage.revision + 1) return downloadInk(storage, partScoreId, page);
    const strokes = applyInkEdits(storedPage.strokes, [body]);
    return storage.storePage(partScoreId, { page, revision, strokes });
  },
};
