import type { Player } from '../../contracts/chairs';
import type { Part } from '../../contracts/groups';
import type { Marker, Stage } from '../../contracts/stage';
import type { Staffing } from '../lineup';
import { getPartCategory } from '../parts';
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
import { createMarker, SINGER_SIZE } from './markers';
import type { StagePlan } from './plan';
import { listSeats } from './seats';
import { listSectionPlayers, listStageSections, listUnseatedPlayers } from './sections';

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

/** Gives each of `players` the first vacant seat of their part, where there is one. */
function fillVacantSeats(plan: StagePlan, staffing: Staffing, players: Player[]): StagePlan {
  const vacantSeats = listSeats(plan, staffing).filter(({ name }) => name === '');
  return players.reduce((filledPlan, { userId, part }) => {
    const index = vacantSeats.findIndex((seat) => seat.part === part);
    const [seat] = index === -1 ? [] : vacantSeats.splice(index, 1);
    return seat ? updateMarker(filledPlan, seat.id, { userId }) : filledPlan;
  }, plan);
}

export function getStageCentre({ stage }: StagePlan): Point {
  return { x: 0, y: stage.depth / 2 };
}

export function createPlayerSeat(
  id: string,
  { userId, part }: Player,
  parts: Part[],
  point: Point,
): Marker {
  const isSinger = getPartCategory(parts, part) === 'voice';
  return { ...createMarker(id, 'seat', point), ...(isSinger && SINGER_SIZE), userId, part };
}

/** Seats `players` without moving anyone: in vacant seats, then in new ones beside their sections. */
export function seatPlayers(
  plan: StagePlan,
  staffing: Staffing,
  players: Player[],
  createId: () => string,
): StagePlan {
  return players.reduce(
    (current, player) => {
      if (current.markers.some(({ userId }) => userId === player.userId)) return current;
      const [lastSeat] = current.markers
        .filter(({ part }) => part !== null && part === player.part)
        .sort((first, second) => (second.rank ?? 0) - (first.rank ?? 0));
      const seat = createPlayerSeat(
        createId(),
        player,
        staffing.parts,
        lastSeat ?? getStageCentre(plan),
      );
      return addMarker(current, { ...seat, ...findFreePoint(current, seat) });
    },
    fillVacantSeats(plan, staffing, players),
  );
}

/**
 * Adapts another performance's plan. A player with the same part in both keeps their seat, and a
 * measured `currentStage` keeps its size.
 */
export function copyPlan(
  source: StagePlan,
  currentStage: Stage,
  staffing: Staffing,
  createId: () => string,
): StagePlan {
  const sections = listStageSections(staffing);
  const players = listSectionPlayers(sections);
  const markers = source.markers.map((marker) => {
    const playsAgain = players.some(
      ({ userId, part }) => userId === marker.userId && part === marker.part,
    );
    return { ...marker, id: createId(), userId: playsAgain ? marker.userId : null };
  });
  const { arrangement } = source.stage;
  const plan = {
    stage: currentStage.isMeasured ? { ...currentStage, arrangement } : source.stage,
    markers,
  };
  return fillVacantSeats(plan, staffing, listUnseatedPlayers(plan, sections));
}
