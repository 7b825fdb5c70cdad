import { useState } from 'react';

const MAX_UNDO_COUNT = 200;

export interface UndoControls {
  canUndo: boolean;
  canRedo: boolean;
  undoChange: () => void;
  redoChange: () => void;
}

interface UndoHistory<Change> extends UndoControls {
  /** Adds a change that the caller has already applied. */
  recordChange: (change: Change) => void;
}

/** `replayChange` returns false when the change no longer applies, which drops it. */
export function useUndoHistory<Change>(
  replayChange: (change: Change, direction: 'undo' | 'redo') => boolean,
): UndoHistory<Change> {
  const [undoStack, setUndoStack] = useState<Change[]>([]);
  const [redoStack, setRedoStack] = useState<Change[]>([]);

  return {
    canUndo: undoStack.length > 0,
    canRedo: redoStack.length > 0,
    recordChange(change) {
      setUndoStack((changes) => [...changes, change].slice(-MAX_UNDO_COUNT));
      setRedoStack([]);
    },
    undoChange() {
      const change = undoStack.at(-1);
      setUndoStack(undoStack.slice(0, -1));
      if (change && replayChange(change, 'undo')) setRedoStack([...redoStack, change]);
    },
    redoChange() {
      const change = redoStack.at(-1);
      setRedoStack(redoStack.slice(0, -1));
      if (change && replayChange(change, 'redo')) setUndoStack([...undoStack, change]);
    },
  };
}
