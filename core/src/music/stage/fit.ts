import { formatCount } from '../../rules/text';
import { formatSize, getBoxSize, getMarkerBox, listOffStageMarkers, mergeBoxes } from './geometry';
import { isSeat } from './markers';
import type { StagePlan } from './plan';

interface StageFit {
  /** For example "Fits 16 × 11 m". */
  summary: string;
  /** Null when every marker is on the stage. */
  warning: string | null;
}

export function roundUpToHalfMetre(metres: number): number {
  return Math.ceil(metres * 2) / 2;
}

/** Reports "Fits" only for a stage that a manager has measured. */
export function describeFit({ stage, markers }: StagePlan): StageFit {
  const stageSize = formatSize(stage);
  if (markers.length === 0) return { summary: `Stage ${stageSize}`, warning: null };
  const offStage = listOffStageMarkers(markers, stage);
  if (offStage.length === 0) {
    return { summary: `${stage.isMeasured ? 'Fits' : 'Needs'} ${stageSize}`, warning: null };
  }

  const boxes = markers.filter(({ kind }) => kind !== 'text').map(getMarkerBox);
  const { width, depth } = getBoxSize(mergeBoxes(boxes, 0.01));
  const size = formatSize({ width: roundUpToHalfMetre(width), depth: roundUpToHalfMetre(depth) });
  const noun = offStage.every(isSeat) ? 'seat' : 'item';
  const subject = formatCount(offStage.length, `${noun} is`, `${noun}s are`);
  return {
    summary: `Doesn’t fit ${stageSize}`,
    warning: `${subject} off the stage. This plan takes up ${size}.`,
  };
}
