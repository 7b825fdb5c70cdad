import { create } from 'zustand';

export type BrowseSegment = 'performances' | 'works' | 'groups' | 'recruitment';

interface BrowseState {
  segment: BrowseSegment;
  /** The search text and the region apply to every segment. */
  text: string;
  region: string | undefined;
}

/** Lives outside the screen, so that a search survives going back and signing in. */
export const useBrowseStore = create<BrowseState>(() => ({
  segment: 'groups',
  text: '',
  region: undefined,
}));
