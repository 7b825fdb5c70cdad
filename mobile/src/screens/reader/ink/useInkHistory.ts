import type { Stroke } from '@ripieno/core/contracts/annotations';
import { type UndoControls, useUndoHistory } from '../../../hooks/useUndoHistory';
import { saveInkEdit } from '../../../services/ink';
import { formatPartName, type ReaderPage } from '../readerPages';

/** What one gesture did. */
interface InkChange {
  page: ReaderPage;
  added: Stroke[];
  erased: Stroke[];
}

export interface InkHistory extends UndoControls {
  applyChange: (change: InkChange) => void;
}

function saveChange({ page, added, erased }: InkChange): void {
  const edit = { add: added, erase: erased.map(({ id }) => id) };
  saveInkEdit(page, edit, formatPartName(page.part.score));
}

/** Undo and redo are ordinary edits. `onRevisit` gets their page, which may be out of view. */
export function useInkHistory(onRevisit: (page: ReaderPage) => void): InkHistory {
  const { recordChange, ...controls } = useUndoHistory<InkChange>((change, direction) => {
    const { page, added, erased } = change;
    saveChange(direction === 'undo' ? { page, added: erased, erased: added } : change);
    onRevisit(page);
    return true;
  });

  return {
    ...controls,
    applyChange(change) {
      saveChange(change);
      recordChange(change);
    },
  };
}
