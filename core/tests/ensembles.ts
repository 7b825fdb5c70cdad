import { randomUUID } from 'node:crypto';
import { findInstrumentByName } from '../src/music/instruments';
import { seatEveryone } from '../src/music/seating/seatEveryone';
import { DEFAULT_STAGE } from '../src/music/stage/plan';
import { listStageSections } from '../src/music/stage/sections';

// prettier-ignore
export const ENSEMBLES = {
  orchestra: {
    Flute: 3, Oboe: 2, Clarinet: 2, Bassoon: 2, Horn: 4, Trumpet: 3, Trombone: 3, Tuba: 1, Timpani: 1,
    Percussion: 2, 'Violin I': 14, 'Violin II': 12, Viola: 9, Cello: 8, 'Double bass': 4,
  },
  choir: { Soprano: 12, Alto: 10, Tenor: 6, Bass: 8, Accompanist: 1 },
  concertBand: {
    Flute: 8, Oboe: 2, Bassoon: 2, Clarinet: 12, 'Bass clarinet': 1, 'Alto saxophone': 4,
    'Tenor saxophone': 2, Trumpet: 7, Horn: 4, Trombone: 4, Euphonium: 2, Tuba: 2, Timpani: 1, Percussion: 3,
  },
  brassBand: {
    'Soprano cornet': 1, 'Solo cornet': 4, 'Repiano cornet': 1, 'Second cornet': 2, 'Third cornet': 2,
    Flugelhorn: 1, 'Tenor horn': 3, Baritone: 2, Trombone: 2, 'Bass trombone': 1, Euphonium: 2,
    'E♭ bass': 2, 'B♭ bass': 2, Percussion: 3,
  },
  quartet: { 'Violin I': 1, 'Violin II': 1, Viola: 1, Cello: 1 },
};

/** A programme item. A player's id and name are both of the form "Flute 2". */
export function buildItem(title, countsByPart) {
  const sections = Object.entries(countsByPart).map(([part, length]) => ({
    part,
    chairs: Array.from({ length }, (_, index) => ({ userId: `${part} ${index + 1}` })),
  }));
  return { id: title, work: { title }, sections };
}

/** A concert of one work in which every chair is filled. */
export function buildConcert(countsByPart) {
  const item = buildItem('Symphony', countsByPart);
  return {
    parts: Object.keys(countsByPart).map((name) => ({
      name,
      instrument: findInstrumentByName(name)?.id ?? null,
    })),
    programme: [item],
    players: item.sections.flatMap(({ part, chairs }) =>
      chairs.map(({ userId }) => ({
        userId,
        displayName: userId,
        part,
        answer: null,
        isCalled: true,
      })),
    ),
  };
}

/** Without `size`, the stage is unmeasured. */
export function seatConcert(concert, arrangement, size?, markers = []) {
  const stage = { ...DEFAULT_STAGE, ...size, isMeasured: Boolean(size) };
  const sections = listStageSections(concert);
  return seatEveryone({ stage, markers }, { sections, arrangement, createId: randomUUID });
}
