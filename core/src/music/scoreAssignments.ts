import type { ScoreAssignment } from '../contracts/scores';
import { foldText } from '../rules/text';

export function formatScoreName({ parts, label }: ScoreAssignment): string {
  return label || parts.join(', ') || 'No part';
}

/** Within one work, files with equal keys are versions of the same score. */
export function getAssignmentKey({ parts, label }: ScoreAssignment): string {
  return JSON.stringify([[...new Set(parts)].sort(), foldText(label).trim()]);
}
