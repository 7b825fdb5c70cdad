import { type Marker, MAX_STAGE_LENGTH, type Stage } from '../../contracts/stage';
import { clamp } from '../../rules/numbers';
import { roundUpToHalfMetre } from '../stage/fit';
import {
  type Box,
  getBoxSize,
  getDistanceToMarker,
  getMarkerBox,
  GRID_STEP,
  isSolid,
  mergeBoxes,
  ORIGIN,
  type Point,
  roundPoint,
  type Size,
} from '../stage/geometry';
import type { StagePlan } from '../stage/plan';
import type { ObstacleTest } from './arcs';

const EDGE_MARGIN = 0.6;
/** From the centre of a seat or the podium to the outline of an obstacle. */
const OBSTACLE_CLEARANCE = 0.65;
const MIN_UNMEASURED_SIZE: Size = { width: 6, depth: 4 };

/** An unmeasured stage takes the size that `markers` need. */
function fitStage(stage: Stage, markers: Marker[]): Stage {
  if (stage.isMeasured) return stage;
  const box = mergeBoxes(
    markers.filter(({ kind }) => kind !== 'text').map(getMarkerBox),
    EDGE_MARGIN,
  );
  const getLength = (metres: number, min: number): number =>
    clamp(roundUpToHalfMetre(metres), min, MAX_STAGE_LENGTH);
  return {
    ...stage,
    width: getLength(2 * Math.max(-box.minX, box.maxX), MIN_UNMEASURED_SIZE.width),
    depth: getLength(box.maxY, MIN_UNMEASURED_SIZE.depth),
  };
}

/** Puts `box` near the front edge, with its origin as close to the centre line as fits. */
function getConductorPoint(box: Box, stage: Stage): Point {
  if (!stage.isMeasured) return { x: 0, y: EDGE_MARGIN - box.minY };
  const { width, depth } = getBoxSize(box);
  const centringX = -(box.minX + box.maxX) / 2;
  const maxOffsetX = Math.max(0, (stage.width - width) / 2 - EDGE_MARGIN);
  return {
    x: clamp(0, centringX - maxOffsetX, centringX + maxOffsetX),
    y: clamp((stage.depth - depth) / 2, 0, EDGE_MARGIN) - box.minY,
  };
}

/** Adds a layout around the markers of a plan. `createMarkers` works relative to the conductor. */
export function addLayout(
  { stage, markers: fixedMarkers }: StagePlan,
  createMarkers: (isObstructed: ObstacleTest) => Marker[],
): StagePlan {
  const obstacles = fixedMarkers.filter(isSolid);
  const unobstructedMarkers = createMarkers(() => false);
  const conductor = getConductorPoint(mergeBoxes(unobstructedMarkers.map(getMarkerBox)), stage);
  const toStagePoint = ({ x, y }: Point): Point => ({ x: conductor.x + x, y: conductor.y + y });
  const isObstructed: ObstacleTest = (point) =>
    obstacles.some(
      (obstacle) => getDistanceToMarker(toStagePoint(point), obstacle) < OBSTACLE_CLEARANCE,
    );

  // A piano where the conductor would stand is a soloist's, so everyone moves behind it.
  while (isObstructed(ORIGIN)) conductor.y += GRID_STEP;
  const newMarkers = obstacles.length > 0 ? createMarkers(isObstructed) : unobstructedMarkers;
  const markers = [
    ...fixedMarkers,
    ...newMarkers.map((marker) => ({ ...marker, ...roundPoint(toStagePoint(marker)) })),
  ];
  return { stage: fitStage(stage, markers), markers };
}
