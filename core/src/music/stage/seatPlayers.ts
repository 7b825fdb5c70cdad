import type { Player } from '../../contracts/chairs';
import type { Part } from '../../contracts/groups';
import type { Marker, Stage } from '../../contracts/stage';
import type { Staffing } from '../lineup';
import { getPartCategory } from '../parts';
import type { Point } from './geometry';
import { createMarker, SINGER_SIZE } from './markers';
import { addMarker, findFreePoint, getStageCentre, updateMarker } from './operations';
import type { StagePlan } from './plan';
import { listSeats } from './seats';
import { listSectionPlayers, listStageSections, listUnseatedPlayers } from './sections';

/** Gives each of `players` the first vacant seat of their part, where there is one. */
function fillVacantSeats(plan: StagePlan, staffing: Staffing, players: Player[]): StagePlan {
  const vacantSeats = listSeats(plan, staffing).filter(({ name }) => name === '');
  return players.reduce((filledPlan, { userId, part }) => {
    const index = vacantSeats.findIndex((seat) => seat.part === part);
    const [seat] = index === -1 ? [] : vacantSeats.splice(index, 1);
    return seat ? updateMarker(filledPlan, seat.id, { userId }) : filledPlan;
  }, plan);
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
