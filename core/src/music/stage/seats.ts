import type { Player } from '../../contracts/chairs';
import type { Marker } from '../../contracts/stage';
import { sumBy } from '../../rules/numbers';
import { formatCount, joinDetails } from '../../rules/text';
import type { Instrument } from '../instruments';
import { indexPlayers, type Staffing } from '../lineup';
import { getPartCategory, getPartInstrument, groupByPart } from '../parts';
import { getDistance } from './geometry';
import { isSeat } from './markers';
import type { StagePlan } from './plan';
import { sharesDesks } from './sections';

/** Players further apart than this, in metres, cannot read from one stand. */
const MAX_DESK_WIDTH = 1.6;
/** In seat widths. */
const MAX_NEIGHBOUR_DISTANCE = 1.8;

/** A seat marker with everything that is derived from the plan and the performance. */
export interface Seat extends Marker {
  instrument: Instrument | undefined;
  player: Player | undefined;
  /** The player's name or else the label; empty for a vacant seat, or one whose player said no. */
  name: string;
  /** For example "desk 2, outside", "chair 3" or "row 2". */
  position: string | null;
  isAtDesk: boolean;
  /** The id of the seat that shares this one's stand. */
  partnerId: string | null;
}

export interface Equipment {
  chairCount: number;
  standCount: number;
  /** Singers need neither a chair nor a stand. */
  singerCount: number;
}

/** Row numbers by marker id. They come from the geometry, so they stay right after a drag. */
function numberRows(singers: Marker[]): Map<string, number> {
  const rowsById = new Map<string, number>();
  for (const singer of [...singers].sort((first, second) => first.y - second.y)) {
    const rowsInFront = singers
      .filter(({ x, y }) => Math.abs(x - singer.x) <= 1.1 && singer.y - y > 0.45)
      .map(({ id }) => rowsById.get(id) ?? 0);
    rowsById.set(singer.id, Math.max(0, ...rowsInFront) + 1);
  }
  return rowsById;
}

function findDeskPartner(seat: Marker, section: Marker[]): Marker | undefined {
  const rank = seat.rank ?? 0;
  const partnerRank = rank % 2 === 1 ? rank + 1 : rank - 1;
  return section.find(
    (other) => other.rank === partnerRank && getDistance(seat, other) <= MAX_DESK_WIDTH,
  );
}

function formatRank(rank: number, isAtDesk: boolean): string {
  if (!isAtDesk) return `chair ${rank}`;
  return `desk ${Math.ceil(rank / 2)}, ${rank % 2 === 1 ? 'outside' : 'inside'}`;
}

/** The seats of `plan` in score order, principal first. */
export function listSeats({ stage, markers }: StagePlan, { parts, players }: Staffing): Seat[] {
  const playersById = indexPlayers(players);
  const seats = markers
    .filter(isSeat)
    .sort((first, second) => (first.rank ?? 0) - (second.rank ?? 0));
  const singers = seats.filter(({ part }) => getPartCategory(parts, part) === 'voice');
  const rowsById = numberRows(stage.arrangement === 'chamber' ? [] : singers);

  return groupByPart(parts, seats).flatMap(({ part, items: section }) => {
    const instrument = getPartInstrument(parts, part);
    const isAtDesk = sharesDesks(instrument, section.length, stage.arrangement);
    const isRanked = section.length > 1 && instrument?.family !== 'voice';
    return section.map((seat) => {
      const player = playersById.get(seat.userId);
      const row = rowsById.get(seat.id);
      const rankText = isRanked && seat.rank ? formatRank(seat.rank, isAtDesk) : null;
      return {
        ...seat,
        instrument,
        player,
        name: player?.answer === 'no' ? '' : (player?.displayName ?? seat.label),
        position: row ? `row ${row}` : rankText,
        isAtDesk,
        partnerId: isAtDesk ? (findDeskPartner(seat, section)?.id ?? null) : null,
      };
    });
  });
}

/** Formats "Violin II · desk 2, outside". */
export function describeSeat({ part, position, player, label }: Seat): string {
  return joinDetails(part, position, player && label);
}

/** Names the desk partner or, without one, the nearest two people. */
export function describeNeighbours(seat: Seat, seats: Seat[]): string | null {
  const partnerName = seats.find(({ id }) => id === seat.partnerId)?.name;
  if (partnerName) return `Sharing a desk with ${partnerName}`;
  const names = seats
    .filter((other) => other !== seat && other.name !== '')
    .filter((other) => getDistance(seat, other) <= MAX_NEIGHBOUR_DISTANCE * seat.width)
    .sort((first, second) => getDistance(seat, first) - getDistance(seat, second))
    .slice(0, 2)
    .map(({ name }) => name);
  return names.length > 0 ? `Next to ${names.join(' and ')}` : null;
}

export function countEquipment(seats: Seat[]): Equipment {
  const seatIds = new Set<string | null>(seats.map(({ id }) => id));
  const chairs = seats.filter(({ instrument }) => instrument?.family !== 'voice');
  const readers = chairs.filter(({ instrument }) => instrument?.family !== 'keyboard');
  return {
    chairCount: chairs.length,
    standCount: Math.ceil(sumBy(readers, ({ partnerId }) => (seatIds.has(partnerId) ? 0.5 : 1))),
    singerCount: seats.length - chairs.length,
  };
}

/** Formats the positive counts, for example "58 chairs · 38 stands". */
export function formatEquipment(
  { chairCount, standCount, singerCount }: Equipment,
  separator = ' · ',
): string {
  return Object.entries({ chair: chairCount, stand: standCount, singer: singerCount })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(separator);
}
