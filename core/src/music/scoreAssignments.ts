import type { ScoreAssignment } from '../contracts/scores';
import { foldText } from '../rules/text';

const MAX_LISTED_PARTS = 4;

export function formatScoreName({ parts, label }: ScoreAssignment): string {
  if (label) return label;
  if (parts.length > MAX_LISTED_PARTS) return `Shared by ${parts.length} parts`;
  return parts.join(', ') || 'No part';
}

/** Within one work, files with equal keys are versions of the same score. */
export function getAssignmentKey({ parts, label }: ScoreAssignment): string {
  return JSON.stringify([[...new Set(parts)].sort(), foldText(label).trim()]);
}
