import { annotationSchema } from '@ripieno/core/contracts/annotations';
import { parseJson } from '@ripieno/core/rules/json';
import { sumBy } from '@ripieno/core/rules/numbers';
import type { z } from 'zod';
import { create } from 'zustand';
import { type AccountStorage, createAccountStorage } from './accountStorage';

const inkPageSchema = annotationSchema.pick({ page: true, revision: true, strokes: true });

/** The server's copy of one page's ink. Unsent edits are in the write queue. */
type InkPage = z.infer<typeof inkPageSchema>;
export type InkPages = Record<number, InkPage>;

/** The loaded pages, by part score id and page number. */
export const useInkStore = create<Record<string, InkPages>>(() => ({}));

export interface InkStorage {
  /** Loads a part's pages into `useInkStore`, once, and resolves to their current state. */
  loadPages(partScoreId: string): Promise<InkPages>;
  /** Ignores a page that is no newer than the stored one. */
  storePage(partScoreId: string, inkPage: InkPage): Promise<void>;
  /** The sum of a part's page revisions, read without loading its pages. */
  getRevision(partScoreId: string): Promise<number>;
}

let openStorage: InkStorage | null = null;

function sumRevisions(pages: InkPages): number {
  return sumBy(Object.values(pages), ({ revision }) => revision);
}

function createInkStorage(userId: string): InkStorage {
  const revisionStorage = createAccountStorage(userId, 'cache/inkRevisions', { isDurable: false });
  const getPageStorage = (partScoreId: string): AccountStorage =>
    createAccountStorage(userId, `cache/ink/${partScoreId}`, { isDurable: false });
  const loadPromises = new Map<string, Promise<void>>();

  async function readPages(partScoreId: string): Promise<void> {
    // An unreadable copy counts as empty, and is downloaded again.
    const entries = await getPageStorage(partScoreId)
      .entries()
      .catch(() => []);
    const pages = entries.flatMap(([, text]) => parseJson(inkPageSchema, text) ?? []);
    if (storage !== openStorage) return;
    useInkStore.setState({
      [partScoreId]: Object.fromEntries(pages.map((inkPage) => [inkPage.page, inkPage])),
    });
  }

  const storage: InkStorage = {
    async loadPages(partScoreId) {
      if (!loadPromises.has(partScoreId)) loadPromises.set(partScoreId, readPages(partScoreId));
      await loadPromises.get(partScoreId);
      return useInkStore.getState()[partScoreId] ?? {};
    },

    async storePage(partScoreId, { page, revision, strokes }) {
      await storage.loadPages(partScoreId);
      const previousPages = useInkStore.getState()[partScoreId];
      if (storage !== openStorage || revision <= (previousPages?.[page]?.revision ?? 0)) return;
      const pages = { ...previousPages, [page]: { page, revision, strokes } };
      useInkStore.setState({ [partScoreId]: pages });
      // The server has this page, so a full device loses only the offline copy.
      await Promise.allSettled([
        getPageStorage(partScoreId).setItem(String(page), JSON.stringify(pages[page])),
        revisionStorage.setItem(partScoreId, String(sumRevisions(pages))),
      ]);
    },

    async getRevision(partScoreId) {
      const pages = useInkStore.getState()[partScoreId];
      return pages ? sumRevisions(pages) : Number(await revisionStorage.getItem(partScoreId));
    },
  };
  return storage;
}

/** Call it before a request, so that a response after sign-out reaches no other account. */
export function getInkStorage(): InkStorage {
  if (!openStorage) throw new Error('Ink storage is not available while signed out');
  return openStorage;
}

/** Opens an account's ink. Returns a stop function. */
export function startInkStorage(userId: string): () => void {
  openStorage = createInkStorage(userId);
  return () => {
    openStorage = null;
    useInkStore.setState({}, true);
  };
}
