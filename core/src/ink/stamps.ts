import type { InstrumentCategory } from '../music/instruments';
import { sumBy } from '../rules/numbers';

/** Stamps are drawn around the origin, in a box of this height. */
export const STAMP_BOX_SIZE = 20;
export const STAMP_LINE_WIDTH = 1.9;

/** Maps every `x,y` pair of an SVG path that has only absolute commands. */
export function mapPathPoints(path: string, formatPoint: (x: number, y: number) => string): string {
  return path.replace(/(-?[\d.]+),(-?[\d.]+)/g, (_pair, x: string, y: string) =>
    formatPoint(Number(x), Number(y)),
  );
}

const DYNAMIC_LETTERS = {
  p: {
    advance: 12,
    path: 'M-5,-3Q-2,-8 -1,-4L-5,8M-7.5,8L-2,8M-1.5,-2.5C1,-8 6.5,-6 5,-1.5C4,2.5 0,4 -2.5,1',
  },
  m: {
    advance: 17,
    path: 'M-8,-3Q-5,-7.5 -4.5,-4L-6.5,2.5M-5,-2.5C-2,-7 1,-6 0.3,-3.5L-1.5,2.5M0,-2.5C3,-7 6,-6 5.3,-3.5L4,1Q4,3.5 6.5,1',
  },
  f: {
    advance: 9,
    path: 'M7,-8C5,-11 2,-9 1,-4L-1,4C-2,9 -5,11 -7,8M-3,-3.5L4.5,-3.5',
  },
};

function composeDynamic(...letters: (keyof typeof DYNAMIC_LETTERS)[]): string {
  const glyphs = letters.map((letter) => DYNAMIC_LETTERS[letter]);
  let left = -sumBy(glyphs, ({ advance }) => advance) / 2;
  let path = '';
  for (const glyph of glyphs) {
    const centerX = left + glyph.advance / 2;
    path += mapPathPoints(glyph.path, (x, y) => `${x + centerX},${y}`);
    left += glyph.advance;
  }
  return path;
}

/** Centre lines, in toolbar order. The keys are stored with users' ink, so never rename one. */
export const STAMPS = {
  downBow: { label: 'Down-bow', path: 'M-7,7L-7,-6L7,-6L7,7M-7,-4.5L7,-4.5M-7,-3L7,-3' },
  upBow: { label: 'Up-bow', path: 'M-6,-9L0,9L6,-9' },
  finger1: { label: 'Finger 1', path: 'M-3.5,-3.5L1,-7L1,7' },
  finger2: { label: 'Finger 2', path: 'M-4,-3.5C-4,-8.5 4.5,-8.5 4,-3C3.7,0 -2,4 -4,7L4.5,7' },
  finger3: {
    label: 'Finger 3',
    path: 'M-4,-4.5C-2,-9 4.5,-7.5 3.8,-3.5Q3.2,-0.6 -0.5,-0.4Q4.4,-0.2 4.4,3.2C4.2,8 -3,8.5 -4.4,4.4',
  },
  finger4: { label: 'Finger 4', path: 'M2.5,7L2.5,-7L-5,3.5L5,3.5' },
  finger5: {
    label: 'Finger 5',
    path: 'M3.8,-7L-3,-7L-3.8,-0.6C0,-3.5 4.4,-1.5 4.4,2.6C4.2,8 -2.8,8.4 -4.2,4.6',
  },
  finger0: { label: 'Open string', path: 'M0,-7C6,-7 6,7 0,7C-6,7 -6,-7 0,-7' },
  breath: {
    label: 'Breath',
    path: 'M2.5,-3C1,0 -3,-1 -3,-4C-3,-8 3,-8 3,-3Q3,4 -2.5,7M-1.2,-4.6L1,-4.6L0.8,-2.9L-1.2,-2.9',
  },
  spectacles: {
    label: 'Spectacles',
    path: 'M-11,3C-11,-3 -2,-3 -2,3C-2,9 -11,9 -11,3M2,3C2,-3 11,-3 11,3C11,9 2,9 2,3M-2,2Q0,0 2,2M-11,2L-8,-6Q-6.5,-8 -5,-6M11,2L8,-6Q6.5,-8 5,-6',
  },
  sharp: { label: 'Sharp', path: 'M-2.2,-8L-2.2,10M2.2,-10L2.2,8M-5,-2L5,-5M-5,5L5,2' },
  flat: { label: 'Flat', path: 'M-3,-10L-3,9C7,3 5,-4 -3,1.5' },
  natural: { label: 'Natural', path: 'M-3,-10L-3,5L3,3M3,10L3,-5L-3,-3' },
  pianissimo: { label: 'Pianissimo', path: composeDynamic('p', 'p') },
  piano: { label: 'Piano', path: composeDynamic('p') },
  mezzoPiano: { label: 'Mezzo piano', path: composeDynamic('m', 'p') },
  mezzoForte: { label: 'Mezzo forte', path: composeDynamic('m', 'f') },
  forte: { label: 'Forte', path: composeDynamic('f') },
  fortissimo: { label: 'Fortissimo', path: composeDynamic('f', 'f') },
  crescendo: { label: 'Crescendo', path: 'M14,-5L-14,0L14,5' },
  diminuendo: { label: 'Diminuendo', path: 'M-14,-5L14,0L-14,5' },
  accent: { label: 'Accent', path: 'M-6,-3.5L6,0L-6,3.5' },
  caesura: { label: 'Tramlines', path: 'M-7,8L1,-8M-1,8L7,-8' },
  fermata: { label: 'Pause', path: 'M-10,5C-9,-9 9,-9 10,5M-0.7,3.5L0,2.8L0.7,3.5L0,4.2L-0.7,3.5' },
};
export type StampName = keyof typeof STAMPS;

export const STAMP_NAMES = Object.keys(STAMPS) as StampName[];

const BREATHING_CATEGORIES: InstrumentCategory[] = ['voice', 'woodwind', 'brass'];

/** The toolbar order for a score's parts: singers and winds get bowings and fingerings last. */
export function orderStamps(categories: InstrumentCategory[]): StampName[] {
  const needsBreaths = categories.some((category) => BREATHING_CATEGORIES.includes(category));
  if (!needsBreaths || categories.includes('strings')) return STAMP_NAMES;
  const breathIndex = STAMP_NAMES.indexOf('breath');
  return [...STAMP_NAMES.slice(breathIndex), ...STAMP_NAMES.slice(0, breathIndex)];
}
