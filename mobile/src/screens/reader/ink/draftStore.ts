import type { Stroke } from '@ripieno/core/contracts/annotations';
import { create } from 'zustand';
import type { Rect } from '../viewport/pageLayout';

interface DraftState {
  /** The mark under the pointer, and where its page is on the screen. */
  draft: { stroke: Stroke; pageRect: Rect } | null;
  /** The strokes that the eraser has touched and will erase when it lifts. */
  erasedStrokes: ReadonlySet<Stroke>;
}

/** Outside React state, so that a pointer move renders one small component. */
export const useDraftStore = create<DraftState>(() => ({ draft: null, erasedStrokes: new Set() }));

export function clearDraft(): void {
  useDraftStore.setState(useDraftStore.getInitialState());
}
