import type { Stroke } from '@ripieno/core/contracts/annotations';
import { useState } from 'react';
import { saveInkEdit } from '../../../services/ink';
import { formatPartName, type ReaderPage } from '../readerPages';

const MAX_UNDO_STEPS = 200;

/** What one gesture did. */
interface InkChange {
  page: ReaderPage;
  added: Stroke[];
  erased: Stroke[];
}

export interface InkHistory {
  canUndo: boolean;
  canRedo: boolean;
  applyChange: (change: InkChange) => void;
  undo: () => void;
  redo: () => void;
}

function saveChange({ page, added, erased }: InkChange): void {
  const edit = { add: added, erase: erased.map(({ id }) => id) };
  saveInkEdit(page, edit, formatPartName(page.part.score));
}

/** Undo and redo are ordinary edits. `onRevisit` gets their page, which may be out of view. */
export function useInkHistory(onRevisit: (page: ReaderPage) => void): InkHistory {
  const [undoStack, setUndoStack] = useState<InkChange[]>([]);
  const [redoStack, setRedoStack] = useState<InkChange[]>([]);
  return {
    canUndo: undoStack.length > 0,
    canRedo: redoStack.length > 0,

    applyChange(change) {
      saveChange(change);
      setUndoStack((changes) => [...changes, change].slice(-MAX_UNDO_STEPS));
      setRedoStack([]);
    },

    undo() {
      const change = undoStack.at(-1);
      if (!change) return;
      saveChange({ page: change.page, added: change.erased, erased: change.added });
      setUndoStack(undoStack.slice(0, -1));
      setRedoStack([...redoStack, change]);
      onRevisit(change.page);
    },

    redo() {
      const change = redoStack.at(-1);
      if (!change) return;
      saveChange(change);
      setUndoStack([...undoStack, change]);
      setRedoStack(redoStack.slice(0, -1));
      onRevisit(change.page);
    },
  };
}
