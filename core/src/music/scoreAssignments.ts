import type { ScoreAssignment } from '../contracts/scores';
import { foldText } from '../rules/text';
import { findInstrumentByName } from './instruments';

export const VOCAL_SCORE_LABEL = 'Vocal score';
const MAX_LISTED_PARTS = 4;

/** A majority, because a choir also lists its accompanist and conductor. */
export function isMostlyVocal(partNames: string[]): boolean {
  const voices = partNames.filter((name) => findInstrumentByName(name)?.category === 'voice');
  return voices.length > partNames.length / 2;
}

export function formatScoreName({ parts, label }: ScoreAssignment): string {
  if (label) return label;
  if (parts.length <= MAX_LISTED_PARTS) return parts.join(', ') || 'No part';
  return isMostlyVocal(parts) ? VOCAL_SCORE_LABEL : `Shared by ${parts.length} parts`;
}

/** Within one work, files with equal keys are versions of the same score. */
export function getAssignmentKey({ parts, label }: ScoreAssignment): string {
  return JSON.stringify([[...new Set(parts)].sort(), foldText(label).trim()]);
}
