import type { Concert } from '@ripieno/core/contracts/concerts';
import { MAX_MARKER_COUNT, type StageEdit } from '@ripieno/core/contracts/stage';
import {
  applyEdit,
  diffPlans,
  invertEdit,
  PLAN_FULL_MESSAGE,
  type StagePlan,
} from '@ripieno/core/music/stage/plan';
import { useState } from 'react';
import { showErrorToast } from '../../components/overlays/toast';
import { saveStageEdit } from '../../services/stage';

const MAX_UNDO_COUNT = 100;

interface HistoryEntry {
  edit: StageEdit;
  description: string;
}

export interface EditHistory {
  /** Saves the difference to the current plan as one undo step. `description` is a gerund phrase. */
  commitPlan: (plan: StagePlan, description: string) => void;
  canUndo: boolean;
  canRedo: boolean;
  undoEdit: () => void;
  redoEdit: () => void;
}

/** Undo sends the inverse of the user's own edit, so it never reverts another manager's work. */
export function useEditHistory(concert: Concert, plan: StagePlan): EditHistory {
  const [undoStack, setUndoStack] = useState<HistoryEntry[]>([]);
  const [redoStack, setRedoStack] = useState<HistoryEntry[]>([]);

  /** Returns false when the plan has changed in a way that conflicts with `edit`. */
  function replayEdit(edit: StageEdit, description: string): boolean {
    const isApplicable = applyEdit(plan, edit) !== null;
    if (isApplicable) saveStageEdit(concert, edit, description);
    else showErrorToast('That part of the plan has changed since, so this step was skipped.');
    return isApplicable;
  }

  return {
    canUndo: undoStack.length > 0,
    canRedo: redoStack.length > 0,
    commitPlan(nextPlan, description) {
      if (nextPlan.markers.length > MAX_MARKER_COUNT) return showErrorToast(PLAN_FULL_MESSAGE);
      const edit = diffPlans(plan, nextPlan);
      if (!edit) return;
      saveStageEdit(concert, edit, description);
      setUndoStack([...undoStack, { edit, description }].slice(-MAX_UNDO_COUNT));
      setRedoStack([]);
    },
    undoEdit() {
      const entry = undoStack.at(-1);
      setUndoStack(undoStack.slice(0, -1));
      if (entry && replayEdit(invertEdit(entry.edit), `the undo of ${entry.description}`)) {
        setRedoStack([...redoStack, entry]);
      }
    },
    redoEdit() {
      const entry = redoStack.at(-1);
      setRedoStack(redoStack.slice(0, -1));
      if (entry && replayEdit(entry.edit, entry.description)) setUndoStack([...undoStack, entry]);
    },
  };
}
