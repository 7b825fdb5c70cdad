import type { Arrangement } from '../../contracts/stage';
import type { InstrumentFamily, InstrumentId } from '../instruments';
import { getPartNumber } from '../parts';
import { sharesDesks, type StageSection } from '../stage/sections';

/** What decides where a section sits: its family, or its instrument where that matters. */
export type SeatingRole =
  | Exclude<InstrumentFamily, 'strings'>
  | 'firstViolin'
  | 'secondViolin'
  | 'viola'
  | 'cello'
  | 'doubleBass'
  | 'soloCornet'
  | 'flugelhorn'
  | 'euphonium';

export interface SeatingSection extends StageSection {
  role: SeatingRole;
  playersPerDesk: 1 | 2;
  /** The metres of arc that one desk takes. */
  deskWidth: number;
}

const ROLES_BY_INSTRUMENT: Partial<Record<InstrumentId, SeatingRole>> = {
  viola: 'viola',
  cello: 'cello',
  violone: 'doubleBass',
  'double bass': 'doubleBass',
  recorder: 'flute',
  'solo cornet': 'soloCornet',
  flugelhorn: 'flugelhorn',
  'baritone horn': 'euphonium',
  euphonium: 'euphonium',
};

export const STRING_DESK_WIDTH = 1.75;
const DEFAULT_PLAYER_WIDTH = 0.8;
const PLAYER_WIDTHS: Partial<Record<SeatingRole, number>> = {
  firstViolin: STRING_DESK_WIDTH / 2,
  secondViolin: STRING_DESK_WIDTH / 2,
  viola: STRING_DESK_WIDTH / 2,
  cello: STRING_DESK_WIDTH / 2,
  doubleBass: 1.1,
  horn: 0.9,
  trombone: 0.9,
  tuba: 1.1,
  timpani: 2.2,
  percussion: 1.5,
  harp: 1.5,
  keyboard: 2,
};

function getSeatingRole({ part, instrument }: StageSection): SeatingRole {
  if (!instrument) return 'other';
  const role = ROLES_BY_INSTRUMENT[instrument.id];
  if (role) return role;
  if (instrument.family !== 'strings') return instrument.family;
  return (getPartNumber(part) ?? 1) === 1 ? 'firstViolin' : 'secondViolin';
}

export function createSeatingSection(
  section: StageSection,
  arrangement: Arrangement,
): SeatingSection {
  const role = getSeatingRole(section);
  const playersPerDesk = sharesDesks(section.instrument, section.players.length, arrangement)
    ? 2
    : 1;
  const deskWidth = playersPerDesk * (PLAYER_WIDTHS[role] ?? DEFAULT_PLAYER_WIDTH);
  return { ...section, role, playersPerDesk, deskWidth };
}
