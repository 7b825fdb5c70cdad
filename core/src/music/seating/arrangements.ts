import type { Arrangement } from '../../contracts/stage';
import type { InstrumentCategory } from '../instruments';
import { sumBy } from '../stage/geometry';
import type { StageSection } from '../stage/sections';
import type { RowOptions } from './arcs';
import type { SeatingRole } from './roles';

export interface RowRule extends RowOptions {
  /** From the conductor's left. */
  roles: SeatingRole[];
  /** The roles whose principal sits at the right-hand end. */
  reversedRoles?: SeatingRole[];
}

export interface ArrangementRule {
  name: string;
  /** The string sections around the conductor, from the left. */
  strings?: [SeatingRole, SeatingRole, SeatingRole, SeatingRole];
  /** Front to back. Players that no row names sit behind them, and singers stand at the back. */
  rows: RowRule[];
  hasPodium: boolean;
}

// prettier-ignore
const ORCHESTRA_WIND_ROWS: RowRule[] = [
  { roles: ['flute', 'oboe'], reversedRoles: ['flute'], angle: 90, maxAngle: 120, maxWidth: 8.5 },
  { roles: ['clarinet', 'bassoon', 'saxophone'], reversedRoles: ['clarinet'], angle: 90, maxAngle: 120, maxWidth: 10 },
  { roles: ['horn'], reversedRoles: ['horn'], angle: 84, anchor: 'end', maxAngle: 55 },
  { roles: ['soloCornet', 'trumpet', 'flugelhorn', 'trombone', 'euphonium', 'tuba'], reversedRoles: ['trumpet'], angle: 88, anchor: 'start', maxAngle: 70 },
];
// prettier-ignore
const ORCHESTRA_SIDE_ROWS: RowRule[] = [
  // String parts beyond the usual four, such as Violin III.
  { roles: ['firstViolin', 'secondViolin'], angle: 45, maxAngle: 40 },
  { roles: ['viola', 'cello'], angle: 135, maxAngle: 40 },
  { roles: ['keyboard', 'harp'], angle: 42, maxAngle: 45 },
];
// prettier-ignore
const RIGHT_BASS_ROW: RowRule = { roles: ['doubleBass'], reversedRoles: ['doubleBass'], angle: 176, anchor: 'end', maxAngle: 50 };
const LEFT_BASS_ROW: RowRule = { roles: ['doubleBass'], angle: 14, anchor: 'start', maxAngle: 40 };
const PERCUSSION_ROW: RowRule = { roles: ['percussion', 'timpani'], angle: 90, maxAngle: 110 };

// prettier-ignore
export const ARRANGEMENT_RULES: Record<Arrangement, ArrangementRule> = {
  american: {
    name: 'American',
    strings: ['firstViolin', 'secondViolin', 'viola', 'cello'],
    rows: [RIGHT_BASS_ROW, ...ORCHESTRA_WIND_ROWS, ...ORCHESTRA_SIDE_ROWS, PERCUSSION_ROW],
    hasPodium: true,
  },
  german: {
    name: 'German',
    strings: ['firstViolin', 'cello', 'viola', 'secondViolin'],
    rows: [LEFT_BASS_ROW, ...ORCHESTRA_WIND_ROWS, ...ORCHESTRA_SIDE_ROWS, PERCUSSION_ROW],
    hasPodium: true,
  },
  concertBand: {
    name: 'Concert band',
    rows: [
      { roles: ['flute', 'oboe'], angle: 90, maxAngle: 180, maxStretch: 1.4 },
      { roles: ['clarinet', 'bassoon'], angle: 90, maxAngle: 180, maxStretch: 1.4 },
      { roles: ['saxophone', 'horn'], angle: 90, maxAngle: 180, maxStretch: 1.4 },
      { roles: ['soloCornet', 'trumpet', 'flugelhorn', 'trombone', 'euphonium', 'tuba', 'doubleBass'], angle: 90, maxAngle: 180, maxStretch: 1.2 },
      { ...PERCUSSION_ROW, roles: ['keyboard', 'harp', 'percussion', 'timpani'] },
    ],
    hasPodium: true,
  },
  brassBand: {
    name: 'Brass band',
    rows: [
      { roles: ['soloCornet', 'flugelhorn', 'horn', 'euphonium'], angle: 90, maxAngle: 180, maxStretch: 1.4 },
      { roles: ['trumpet'], angle: 0, anchor: 'start', maxAngle: 68 },
      { roles: ['trombone'], reversedRoles: ['trombone'], angle: 180, anchor: 'end', maxAngle: 46 },
      { roles: ['tuba'], angle: 101, maxAngle: 62 },
      PERCUSSION_ROW,
    ],
    hasPodium: true,
  },
  choir: {
    name: 'Choir rows',
    rows: [{ roles: ['keyboard', 'harp'], angle: 0, anchor: 'start', maxAngle: 180 }],
    hasPodium: true,
  },
  choirAndOrchestra: {
    name: 'Choir behind orchestra',
    strings: ['firstViolin', 'secondViolin', 'viola', 'cello'],
    // The percussion moves aside, so that the choir stands directly behind the brass.
    rows: [RIGHT_BASS_ROW, ...ORCHESTRA_WIND_ROWS, ...ORCHESTRA_SIDE_ROWS, { ...PERCUSSION_ROW, angle: 142, maxAngle: 50 }],
    hasPodium: true,
  },
  chamber: {
    name: 'Chamber arc',
    rows: [
      {
        roles: [
          'firstViolin', 'secondViolin', 'flute', 'oboe', 'soloCornet', 'trumpet', 'flugelhorn', 'voice', 'horn', 'tuba',
          'euphonium', 'trombone', 'bassoon', 'clarinet', 'saxophone', 'other', 'viola', 'cello', 'doubleBass',
        ],
        angle: 90, maxAngle: 180, maxStretch: 1.5,
      },
    ],
    hasPodium: false,
  },
};

const MAX_CHAMBER_SEAT_COUNT = 10;
const MAX_ACCOMPANIST_COUNT = 5;

/** The arrangement that suits the instruments and voices of `sections`. */
export function suggestArrangement(sections: StageSection[]): Arrangement {
  const countSeats = (category?: InstrumentCategory): number =>
    sumBy(sections, ({ instrument, players }) =>
      !category || instrument?.category === category ? players.length : 0,
    );
  const playerCount = countSeats() - countSeats('voice');
  if (countSeats('voice') > playerCount && playerCount <= MAX_ACCOMPANIST_COUNT) return 'choir';
  if (countSeats() <= MAX_CHAMBER_SEAT_COUNT) return 'chamber';
  if (countSeats('voice') > 0) return 'choirAndOrchestra';
  if (sections.some(({ instrument }) => instrument?.id === 'violin')) return 'american';
  if (countSeats('woodwind') > 0) return 'concertBand';
  return countSeats('brass') > 0 ? 'brassBand' : 'chamber';
}
