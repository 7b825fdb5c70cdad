import type { Marker } from '../../contracts/stage';
import {
  doBoxesOverlap,
  getDistance,
  getMarkerBox,
  GRID_STEP,
  listOffStageMarkers,
  mergeBoxes,
  type Point,
  roundPoint,
  snapToGrid,
} from './geometry';
import type { StagePlan } from './plan';

/** How far `findFreePoint` searches, in grid steps. */
const SEARCH_STEP_COUNT = 28;
const FREE_POINT_MARGIN = 0.05;

export type MarkerChanges = Partial<Omit<Marker, 'id' | 'kind' | 'rank'>>;

function findFreeRank(markers: Marker[], part: string | null): number | null {
  if (part === null) return null;
  const ranks = new Set(markers.filter((marker) => marker.part === part).map(({ rank }) => rank));
  let rank = 1;
  while (ranks.has(rank)) rank++;
  return rank;
}

/** A new `part` gives the seat that part's first free rank. A new player leaves their old seat. */
export function updateMarker(plan: StagePlan, id: string, changes: MarkerChanges): StagePlan {
  const markers = plan.markers.map((marker) => {
    if (marker.id === id) {
      const { part = marker.part } = changes;
      const rank = part === marker.part ? marker.rank : findFreeRank(plan.markers, part);
      return { ...marker, ...changes, rank };
    }
    return changes.userId && marker.userId === changes.userId
      ? { ...marker, userId: null }
      : marker;
  });
  return { ...plan, markers };
}

export function addMarker(plan: StagePlan, marker: Marker): StagePlan {
  const rank = findFreeRank(plan.markers, marker.part);
  return { ...plan, markers: [...plan.markers, { ...marker, rank }] };
}

export function deleteMarkers(plan: StagePlan, ids: string[]): StagePlan {
  return { ...plan, markers: plan.markers.filter(({ id }) => !ids.includes(id)) };
}

export function moveMarkers(plan: StagePlan, ids: string[], offset: Point): StagePlan {
  const markers = plan.markers.map((marker) =>
    ids.includes(marker.id)
      ? { ...marker, ...roundPoint({ x: marker.x + offset.x, y: marker.y + offset.y }) }
      : marker,
  );
  return { ...plan, markers };
}

/** Exchanges two seats. Within one part the ranks stay where they are, and so do the desks. */
export function swapSeats(plan: StagePlan, first: Marker, second: Marker): StagePlan {
  const markers = plan.markers.map((marker) => {
    if (marker.id !== first.id && marker.id !== second.id) return marker;
    const { x, y, part, rank } = marker.id === first.id ? second : first;
    return { ...marker, x, y, rank: part === marker.part ? rank : marker.rank };
  });
  return { ...plan, markers };
}

/** The grid point nearest to `marker` at which it is on the stage and clear of other markers. */
export function findFreePoint({ stage, markers }: StagePlan, marker: Marker): Point {
  const obstacles = markers
    .filter(({ kind }) => kind !== 'riser' || marker.kind === 'riser')
    .map((other) => mergeBoxes([getMarkerBox(other)], FREE_POINT_MARGIN));
  const origin = snapToGrid(marker);
  const offsets = Array.from(
    { length: 2 * SEARCH_STEP_COUNT + 1 },
    (_, index) => (index - SEARCH_STEP_COUNT) * GRID_STEP,
  );
  const isFree = (point: Point): boolean => {
    const candidate = { ...marker, ...point };
    const box = getMarkerBox(candidate);
    return (
      listOffStageMarkers([candidate], stage).length === 0 &&
      !obstacles.some((obstacle) => doBoxesOverlap(obstacle, box))
    );
  };
  const freePoint = offsets
    .flatMap((x) => offsets.map((y) => ({ x: origin.x + x, y: origin.y + y })))
    .sort((first, second) => getDistance(first, origin) - getDistance(second, origin))
    .find(isFree);
  return roundPoint(freePoint ?? origin);
}

export function getStageCentre({ stage }: StagePlan): Point {
  return { x: 0, y: stage.depth / 2 };
}
