import type { Arrangement } from '../../contracts/stage';
import { sumBy } from '../../rules/numbers';
import type { InstrumentCategory } from '../instruments';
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
  /** Replaces `rows` on a stage that is too shallow for them. */
  shallowRows?: RowRule[];
  hasPodium: boolean;
}

// prettier-ignore
const ORCHESTRA_ROWS = {
  leftBasses: { roles: ['doubleBass'], angle: 14, anchor: 'start', maxAngle: 40 },
  rightBasses: { roles: ['doubleBass'], reversedRoles: ['doubleBass'], angle: 180, anchor: 'end', maxAngle: 50 },
  frontWoodwind: { roles: ['flute', 'oboe'], reversedRoles: ['flute'], angle: 90, maxAngle: 120, maxWidth: 8.5 },
  backWoodwind: { roles: ['clarinet', 'bassoon', 'saxophone'], reversedRoles: ['clarinet'], angle: 90, maxAngle: 120, maxWidth: 10 },
  horns: { roles: ['horn'], reversedRoles: ['horn'], angle: 84, anchor: 'end', maxAngle: 55 },
  brass: { roles: ['soloCornet', 'trumpet', 'flugelhorn', 'trombone', 'euphonium', 'tuba'], reversedRoles: ['trumpet'], angle: 88, anchor: 'start', maxAngle: 65 },
  // String parts beyond the usual four, such as Violin III.
  otherViolins: { roles: ['firstViolin', 'secondViolin'], angle: 45, maxAngle: 40 },
  otherStrings: { roles: ['viola', 'cello'], angle: 135, maxAngle: 40 },
  keyboards: { roles: ['keyboard', 'harp'], angle: 42, maxAngle: 45 },
  percussion: { roles: ['percussion', 'timpani'], angle: 90, maxAngle: 110 },
} satisfies Record<string, RowRule>;

function createOrchestraRule(
  name: string,
  strings: ArrangementRule['strings'],
  { basses, percussion = ORCHESTRA_ROWS.percussion }: { basses: RowRule; percussion?: RowRule },
): ArrangementRule {
  const { frontWoodwind, backWoodwind, horns, brass } = ORCHESTRA_ROWS;
  const { otherViolins, otherStrings, keyboards } = ORCHESTRA_ROWS;
  const frontRows = [basses, frontWoodwind, backWoodwind];
  const backRows = [otherViolins, otherStrings, keyboards, percussion];
  return {
    name,
    strings,
    rows: [...frontRows, horns, brass, ...backRows],
    shallowRows: [...frontRows, { ...horns, angle: 69 }, { ...brass, angle: 111 }, ...backRows],
    hasPodium: true,
  };
}

// prettier-ignore
export const ARRANGEMENT_RULES: Record<Arrangement, ArrangementRule> = {
  american: createOrchestraRule('American', ['firstViolin', 'secondViolin', 'viola', 'cello'], {
    basses: ORCHESTRA_ROWS.rightBasses,
  }),
  german: createOrchestraRule('German', ['firstViolin', 'cello', 'viola', 'secondViolin'], {
    basses: ORCHESTRA_ROWS.leftBasses,
  }),
  concertBand: {
    name: 'Concert band',
    rows: [
      { roles: ['flute', 'oboe'], angle: 90, maxAngle: 180, maxStretch: 1.4 },
      { roles: ['clarinet', 'bassoon'], angle: 90, maxAngle: 180, maxStretch: 1.4 },
      { roles: ['saxophone', 'horn'], angle: 90, maxAngle: 180, maxStretch: 1.4 },
      { roles: ['soloCornet', 'trumpet', 'flugelhorn', 'trombone', 'euphonium', 'tuba', 'doubleBass'], angle: 90, maxAngle: 180, maxStretch: 1.2 },
      { ...ORCHESTRA_ROWS.percussion, roles: ['keyboard', 'harp', 'percussion', 'timpani'] },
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
      ORCHESTRA_ROWS.percussion,
    ],
    hasPodium: true,
  },
  choir: {
    name: 'Choir rows',
    rows: [{ roles: ['keyboard', 'harp'], angle: 0, anchor: 'start', maxAngle: 180 }],
    hasPodium: true,
  },
  choirAndOrchestra: createOrchestraRule('Choir behind orchestra', ['firstViolin', 'secondViolin', 'viola', 'cello'], {
    basses: ORCHESTRA_ROWS.rightBasses,
    // The percussion moves aside, so that the choir stands directly behind the brass.
    percussion: { ...ORCHESTRA_ROWS.percussion, angle: 38, maxAngle: 50 },
  }),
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
