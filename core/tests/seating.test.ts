import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ARRANGEMENTS, markerSchema } from '../src/contracts/stage';
import { INSTRUMENTS } from '../src/music/instruments';
import { suggestArrangement } from '../src/music/seating/arrangements';
import { describeFit } from '../src/music/stage/fit';
import {
  getCentroid,
  getDistance,
  getMarkerBox,
  listOverlappingSeats,
} from '../src/music/stage/geometry';
import { createMarker, isSeat } from '../src/music/stage/markers';
import { listSeats } from '../src/music/stage/seats';
import { listStageSections } from '../src/music/stage/sections';
import { buildConcert, ENSEMBLES, seatConcert } from './ensembles';

/** Metres. About two rows, or the gap between two percussionists on a stretched arc. */
const MAX_SECTION_GAP = 3;

const PART_WEIGHTS = [
  ...Object.values(ENSEMBLES),
  { ...ENSEMBLES.orchestra, ...ENSEMBLES.choir, Harp: 1 },
  Object.fromEntries(
    [...INSTRUMENTS.slice(1).map(({ name }) => name), 'Violin II', 'Violin III', 'Kazoo'].map(
      (name) => [name, 1],
    ),
  ),
];

/** 2 to 250 players, drawn from some or all parts of an ensemble in proportion to their sizes. */
const concertArbitrary = fc
  .tuple(fc.constantFrom(...PART_WEIGHTS), fc.integer({ min: 2, max: 250 }))
  .chain(([weights, playerCount]) => {
    const entries = Object.entries(weights);
    return fc
      .oneof(fc.constant(entries), fc.subarray(entries, { minLength: 1 }))
      .chain((chosen) => {
        const parts = chosen.flatMap(([part, weight]) => Array(weight).fill(part));
        return fc.array(fc.constantFrom(...parts), {
          minLength: playerCount,
          maxLength: playerCount,
        });
      });
  })
  .map((parts) =>
    parts.reduce((counts, part) => ({ ...counts, [part]: (counts[part] ?? 0) + 1 }), {}),
  );

const stageSizeArbitrary = fc.option(
  fc.record({ width: fc.integer({ min: 2, max: 40 }), depth: fc.integer({ min: 2, max: 25 }) }),
  { nil: undefined },
);

const SAMPLE_INPUTS = fc.sample(fc.tuple(concertArbitrary, stageSizeArbitrary), 100);

function isConnected(seats, maxGap) {
  const visitedSeats = new Set([seats[0]]);
  for (const seat of visitedSeats) {
    for (const other of seats) if (getDistance(seat, other) <= maxGap) visitedSeats.add(other);
  }
  return visitedSeats.size === seats.length;
}

describe.each(ARRANGEMENTS)('%s, for 2 to 250 players on any stage', (arrangement) => {
  // Generating and seating a concert costs far more than a check, so the properties share samples.
  const samples = SAMPLE_INPUTS.map(([countsByPart, size]) => {
    const concert = buildConcert(countsByPart);
    const plan = seatConcert(concert, arrangement, size);
    return { countsByPart, size, concert, plan, seats: plan.markers.filter(isSeat) };
  });

  function assertProperty(check) {
    for (const sample of samples) {
      expect(() => check(sample), JSON.stringify([sample.countsByPart, sample.size])).not.toThrow();
    }
  }

  test('seats each player once', () =>
    assertProperty(({ concert, seats }) => {
      const listUserIds = (items) => items.map(({ userId }) => userId).sort();
      expect(listUserIds(seats)).toEqual(listUserIds(concert.players));
    }));

  test('overlaps no markers', () =>
    assertProperty(({ plan: { markers } }) => {
      const getRadius = (marker) =>
        (isSeat(marker) ? marker.width : Math.hypot(marker.width, marker.depth)) / 2;
      const overlapping = markers.filter((marker, index) =>
        markers
          .slice(0, index)
          .some((other) => getDistance(marker, other) < getRadius(marker) + getRadius(other)),
      );
      expect(overlapping).toEqual([]);
    }));

  test('keeps clear of a piano in any position', () => {
    const pianoArbitrary = fc.record({
      x: fc.integer({ min: -8, max: 8 }),
      y: fc.integer({ min: 1, max: 12 }),
      rotation: fc.constantFrom(0, 45, 90),
    });
    fc.assert(
      fc.property(
        concertArbitrary,
        stageSizeArbitrary,
        pianoArbitrary,
        (countsByPart, size, placement) => {
          const piano = { ...createMarker('piano', 'piano', placement), ...placement };
          const plan = seatConcert(buildConcert(countsByPart), arrangement, size, [piano]);
          expect(listOverlappingSeats(plan.markers)).toEqual([]);
        },
      ),
      { numRuns: 30 },
    );
  });

  test('keeps each section together', () =>
    assertProperty(({ concert, seats }) => {
      const splitParts = concert.parts.filter(
        ({ name }) =>
          !isConnected(
            seats.filter(({ part }) => part === name),
            MAX_SECTION_GAP,
          ),
      );
      expect(splitParts).toEqual([]);
    }));

  test('pairs every string player but an odd last one', () =>
    assertProperty(({ concert, plan }) => {
      const unpairedParts = listSeats(plan, concert)
        .filter(({ isAtDesk, partnerId }) => isAtDesk && !partnerId)
        .map(({ part }) => part);
      expect(unpairedParts).toEqual([...new Set(unpairedParts)]);
    }));

  test('warns exactly when a marker is off the stage', () =>
    assertProperty(({ plan }) => {
      const isOnStage = ({ x, y, width, depth }) =>
        Math.abs(x) + width / 2 <= plan.stage.width / 2 + 0.007 &&
        y - depth / 2 >= -0.007 &&
        y + depth / 2 <= plan.stage.depth + 0.007;
      expect(describeFit(plan).warning === null).toBe(plan.markers.every(isOnStage));
    }));

  test('stays within the limits of the API', () =>
    assertProperty(({ plan }) => {
      const isValid = (marker) => markerSchema.safeParse({ ...marker, userId: null }).success;
      expect(plan.markers.every(isValid)).toBe(true);
    }));
});

function seatEnsemble(countsByPart, arrangement, size?) {
  const plan = seatConcert(buildConcert(countsByPart), arrangement, size);
  const podium = plan.markers.find(({ kind }) => kind === 'podium');
  const findSeat = (userId) => plan.markers.find((marker) => marker.userId === userId);
  const getCentre = (part) => getCentroid(plan.markers.filter((marker) => marker.part === part));
  const getAngle = ({ x, y }) => Math.atan2(y - podium.y, podium.x - x);
  const sortFromLeft = (parts) =>
    [...parts]
      .sort()
      .sort((first, second) => getAngle(getCentre(first)) - getAngle(getCentre(second)));
  const sortFromFront = (parts) =>
    [...parts].sort().sort((first, second) => getCentre(first).y - getCentre(second).y);
  return { plan, findSeat, getCentre, sortFromLeft, sortFromFront };
}

test.each([
  ['american', ENSEMBLES.orchestra, ['Violin I', 'Violin II', 'Viola', 'Cello']],
  ['american', ENSEMBLES.orchestra, ['Horn', 'Trumpet', 'Trombone', 'Tuba', 'Double bass']],
  ['german', ENSEMBLES.orchestra, ['Violin I', 'Double bass', 'Cello', 'Viola', 'Violin II']],
  ['brassBand', ENSEMBLES.brassBand, ['Solo cornet', 'Tenor horn', 'Baritone', 'Euphonium']],
  ['choir', ENSEMBLES.choir, ['Soprano', 'Alto', 'Tenor', 'Bass']],
])('%s orders its sections from the left (%#)', (arrangement, ensemble, expectedParts) => {
  expect(seatEnsemble(ensemble, arrangement).sortFromLeft(expectedParts)).toEqual(expectedParts);
});

test('a choir stands behind the strings, woodwind and brass', () => {
  const { sortFromFront } = seatEnsemble(
    { ...ENSEMBLES.orchestra, ...ENSEMBLES.choir },
    'choirAndOrchestra',
  );
  const expectedParts = ['Viola', 'Oboe', 'Bassoon', 'Trumpet', 'Tenor'];
  expect(sortFromFront(expectedParts)).toEqual(expectedParts);
});

test('a small inner string section skips no arc beside a large outer one', () => {
  const { plan } = seatEnsemble({ Flute: 81, 'Violin I': 17, 'Violin II': 5 }, 'american');
  const secondViolins = plan.markers.filter(({ part }) => part === 'Violin II');
  expect(isConnected(secondViolins, MAX_SECTION_GAP)).toBe(true);
});

test('woodwind principals meet in the middle', () => {
  const { findSeat } = seatEnsemble(ENSEMBLES.orchestra, 'american');
  expect(getDistance(findSeat('Flute 1'), findSeat('Oboe 1'))).toBeLessThan(1);
  expect(getDistance(findSeat('Clarinet 1'), findSeat('Bassoon 1'))).toBeLessThan(1);
});

test.each(['american', 'german'])('%s puts the odd chair nearer to the audience', (arrangement) => {
  const { findSeat } = seatEnsemble(ENSEMBLES.orchestra, arrangement);
  for (const part of ['Violin I', 'Violin II', 'Viola', 'Cello']) {
    expect(findSeat(`${part} 3`).y).toBeLessThan(findSeat(`${part} 4`).y);
  }
});

test('an orchestra of 70 closes up to fit 16 × 9 m', () => {
  const { plan } = seatEnsemble(ENSEMBLES.orchestra, 'american', { width: 16, depth: 9 });
  expect(describeFit(plan)).toEqual({ summary: 'Fits 16 × 9 m', warning: null });
});

test('the conductor stands behind a piano at the front of the stage', () => {
  const piano = createMarker('piano', 'piano', { x: 0, y: 1.25 });
  const { markers } = seatConcert(buildConcert(ENSEMBLES.orchestra), 'american', undefined, [
    piano,
  ]);
  const podium = markers.find(({ kind }) => kind === 'podium');
  expect(getMarkerBox(podium).minY).toBeGreaterThan(getMarkerBox(piano).maxY);
});

test('an accompanist sits at the keyboard of a placed piano', () => {
  const piano = { ...createMarker('piano', 'piano', { x: -3, y: 1.5 }), rotation: 90 };
  const { markers } = seatConcert(buildConcert(ENSEMBLES.choir), 'choir', undefined, [piano]);
  expect(markers.filter(({ part }) => part === 'Accompanist')).toMatchObject([
    { x: -4.45, y: 1.5 },
  ]);
});

test('an unmeasured stage stays large enough for its fixtures', () => {
  const harp = createMarker('harp', 'harp', { x: 5, y: 7 });
  const plan = seatConcert(buildConcert(ENSEMBLES.quartet), 'chamber', undefined, [harp]);
  expect(describeFit(plan).warning).toBeNull();
});

test('a choir takes more rows on a narrow stage', () => {
  const { plan } = seatEnsemble(ENSEMBLES.choir, 'choir', { width: 6, depth: 8 });
  expect(describeFit(plan).warning).toBeNull();
});

test.each([
  ['american', ENSEMBLES.orchestra],
  ['choir', ENSEMBLES.choir],
  ['concertBand', ENSEMBLES.concertBand],
  ['brassBand', ENSEMBLES.brassBand],
  ['chamber', ENSEMBLES.quartet],
  ['choirAndOrchestra', { ...ENSEMBLES.orchestra, ...ENSEMBLES.choir }],
])('%s is suggested for its ensemble', (expected, ensemble) => {
  expect(suggestArrangement(listStageSections(buildConcert(ensemble)))).toBe(expected);
});
