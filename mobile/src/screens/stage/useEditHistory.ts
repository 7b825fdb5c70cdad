import type { Concert } from '@ripieno/core/contracts/concerts';
import { MAX_MARKER_COUNT, type StageEdit } from '@ripieno/core/contracts/stage';
import {
  applyEdit,
  diffPlans,
  invertEdit,
  PLAN_FULL_MESSAGE,
  type StagePlan,
} from '@ripieno/core/music/stage/plan';
import { showErrorToast } from '../../components/overlays/toast';
import { type UndoControls, useUndoHistory } from '../../hooks/useUndoHistory';
import { saveStageEdit } from '../../services/stage';

interface HistoryEntry {
  edit: StageEdit;
  description: string;
}

export interface EditHistory extends UndoControls {
  /** Saves the difference to the current plan as one undo step. `description` is a gerund phrase. */
  commitPlan: (plan: StagePlan, description: string) => void;
}

/** Undo sends the inverse of the user's own edit, so it never reverts another manager's work. */
export function useEditHistory(concert: Concert, plan: StagePlan): EditHistory {
  /** Returns false when the plan has changed in a way that conflicts with `edit`. */
  function replayEdit(edit: StageEdit, description: string): boolean {
    const isApplicable = applyEdit(plan, edit) !== null;
    if (isApplicable) saveStageEdit(concert, edit, description);
    else showErrorToast('That part of the plan has changed since, so this step was skipped.');
    return isApplicable;
  }

  const { recordChange, ...controls } = useUndoHistory<HistoryEntry>(
    ({ edit, description }, direction) =>
      direction === 'undo'
        ? replayEdit(invertEdit(edit), `the undo of ${description}`)
        : replayEdit(edit, description),
  );

  return {
    ...controls,
    commitPlan(nextPlan, description) {
      if (nextPlan.markers.length > MAX_MARKER_COUNT) return showErrorToast(PLAN_FULL_MESSAGE);
      const edit = diffPlans(plan, nextPlan);
      if (!edit) return;
      saveStageEdit(concert, edit, description);
      recordChange({ edit, description });
    },
  };
}
