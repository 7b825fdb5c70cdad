import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { listWorkSetups } from '../src/music/stage/changeovers';
import { getDistance, listOverlappingSeats } from '../src/music/stage/geometry';
import { createMarker, findMarkerAt } from '../src/music/stage/markers';
import { deleteMarkers, moveMarkers, swapSeats, updateMarker } from '../src/music/stage/operations';
import { applyEdit, DEFAULT_STAGE, diffPlans, invertEdit } from '../src/music/stage/plan';
import { buildScene } from '../src/music/stage/scene';
import { copyPlan, seatPlayers } from '../src/music/stage/seatPlayers';
import {
  countEquipment,
  describeNeighbours,
  describeSeat,
  listSeats,
} from '../src/music/stage/seats';
import { listStageSections, listUnseatedPlayers } from '../src/music/stage/sections';
import { buildConcert, buildItem, ENSEMBLES, seatConcert } from './ensembles';

const concert = buildConcert(ENSEMBLES.orchestra);
const plan = seatConcert(concert, 'american');

const findMarker = (userId, { markers } = plan) =>
  markers.find((marker) => marker.userId === userId);
const findSeat = (userId, seats) => seats.find((seat) => seat.userId === userId);
const movePlayer = (userId, x) => moveMarkers(plan, [findMarker(userId).id], { x, y: 0 });
const listUserIds = (sections) =>
  sections.map(({ players }) => players.map((player) => player?.userId ?? null));

describe('concurrent edits', () => {
  const fluteId = findMarker('Flute 1').id;
  const applyConcurrently = (first, second) => applyEdit(first, diffPlans(plan, second));

  test('moves of different seats both apply', () => {
    const merged = applyConcurrently(movePlayer('Flute 1', 1), movePlayer('Oboe 1', 1));
    expect(diffPlans(plan, merged).markers).toHaveLength(2);
  });

  test('a move and a label of one seat both apply', () => {
    const moved = movePlayer('Flute 1', 1);
    const merged = applyConcurrently(moved, updateMarker(plan, fluteId, { label: 'Stool' }));
    expect(findMarker('Flute 1', merged)).toEqual({
      ...findMarker('Flute 1', moved),
      label: 'Stool',
    });
  });

  test.each([
    ['a second move of one seat', movePlayer('Flute 1', 1), movePlayer('Flute 1', 2)],
    ['the deletion of a moved seat', movePlayer('Flute 1', 1), deleteMarkers(plan, [fluteId])],
    ['a move of a deleted seat', deleteMarkers(plan, [fluteId]), movePlayer('Flute 1', 1)],
    ['seating everyone over a move', movePlayer('Flute 1', 1), seatConcert(concert, 'german')],
    [
      'a second seat for one player',
      updateMarker(plan, fluteId, { userId: 'guest' }),
      updateMarker(plan, findMarker('Oboe 1').id, { userId: 'guest' }),
    ],
  ])('%s is a conflict', (_name, first, second) => {
    expect(applyConcurrently(first, second)).toBeNull();
  });

  test('the inverse of an edit restores the plan', () => {
    const germanPlan = seatConcert(concert, 'german');
    const restored = applyEdit(germanPlan, invertEdit(diffPlans(plan, germanPlan)));
    expect(diffPlans(plan, restored)).toBeNull();
  });
});

describe('sections', () => {
  test('a player who said no leaves an empty chair at their rank', () => {
    const trio = buildConcert({ Horn: 3 });
    trio.players[1].answer = 'no';
    expect(listUserIds(listStageSections(trio))).toEqual([['Horn 1', null, 'Horn 3']]);
  });

  test('a player of two parts is seated once', () => {
    const duoConcert = buildConcert({ Viola: 1, Keyboard: 1 });
    const keyboardItem = {
      id: 'sonata',
      sections: [{ part: 'Keyboard', chairs: [{ userId: 'Viola 1' }] }],
    };
    duoConcert.programme = [
      buildItem('One', { Viola: 1 }),
      buildItem('Two', { Viola: 1 }),
      keyboardItem,
    ];
    expect(listUserIds(listStageSections(duoConcert))).toEqual([['Viola 1'], [null]]);
  });

  test('without chairs, the roster is seated without its conductor', () => {
    const roster = { ...buildConcert({ Conductor: 1, Alto: 2 }), programme: [] };
    expect(listUserIds(listStageSections(roster))).toEqual([['Alto 1', 'Alto 2']]);
  });
});

describe('seats', () => {
  const seats = listSeats(plan, concert);

  test.each([
    ['Violin II 3', 'Violin II · desk 2, outside'],
    ['Violin II 4', 'Violin II · desk 2, inside'],
    ['Horn 3', 'Horn · chair 3'],
    ['Tuba 1', 'Tuba'],
  ])('%s is described as "%s"', (userId, expected) => {
    expect(describeSeat(findSeat(userId, seats))).toBe(expected);
  });

  test('singers are numbered by row', () => {
    const choir = buildConcert({ Soprano: 18, Alto: 18 });
    const positions = listSeats(seatConcert(choir, 'choir'), choir).map(({ position }) => position);
    expect(positions.sort()).toEqual([1, 2, 3].flatMap((row) => Array(12).fill(`row ${row}`)));
  });

  test('a string player is told their desk partner', () => {
    expect(describeNeighbours(findSeat('Cello 4', seats), seats)).toBe(
      'Sharing a desk with Cello 3',
    );
  });

  test('strings need a stand for each desk and others one each', () => {
    expect(countEquipment(seats)).toEqual({ chairCount: 70, standCount: 24 + 23, singerCount: 0 });
  });

  test('a player moved away from their desk needs another stand', () => {
    expect(countEquipment(listSeats(movePlayer('Cello 1', -4), concert)).standCount).toBe(48);
  });

  test('a swap within a section exchanges the desks too', () => {
    const swapped = swapSeats(plan, findMarker('Viola 1'), findMarker('Viola 6'));
    expect(findSeat('Viola 6', listSeats(swapped, concert)).position).toBe('desk 1, outside');
  });
});

describe('late changes', () => {
  const largerConcert = buildConcert({ ...ENSEMBLES.orchestra, Viola: 10 });
  const unseatedPlayers = listUnseatedPlayers(plan, listStageSections(largerConcert));

  test('a newcomer gets free floor beside the last seat of their section', () => {
    const seated = seatPlayers(plan, largerConcert, unseatedPlayers, randomUUID);
    expect(getDistance(findMarker('Viola 10', seated), findMarker('Viola 9'))).toBeLessThan(1.2);
    expect(listOverlappingSeats(seated.markers)).toEqual([]);
  });

  test('a copied plan gives a newcomer the seat of someone who is away', () => {
    const players = largerConcert.players.map((player) =>
      player.userId === 'Viola 2' ? { ...player, answer: 'no' } : player,
    );
    const copy = copyPlan(plan, DEFAULT_STAGE, { ...largerConcert, players }, randomUUID);
    const expectedUserIds = plan.markers.map(({ userId }) =>
      userId === 'Viola 2' ? 'Viola 10' : userId,
    );
    expect(copy.markers.map(({ userId }) => userId)).toEqual(expectedUserIds);
  });

  test('a plan that is copied before any chair is filled keeps its names', () => {
    const unfilledConcert = buildConcert(ENSEMBLES.orchestra);
    for (const { chairs } of unfilledConcert.programme[0].sections) chairs.fill({ userId: null });
    const copy = copyPlan(plan, DEFAULT_STAGE, unfilledConcert, randomUUID);
    expect(copy.markers.map(({ userId }) => userId)).toEqual(
      plan.markers.map(({ userId }) => userId),
    );
  });

  test('a copied plan keeps the size of a measured stage', () => {
    const stage = { ...DEFAULT_STAGE, width: 20, isMeasured: true };
    expect(copyPlan(plan, stage, concert, randomUUID).stage.width).toBe(20);
  });
});

describe('changeovers', () => {
  const mixedConcert = buildConcert({ Trombone: 3, 'Violin I': 6 });
  mixedConcert.programme.push(buildItem('Serenade', { 'Violin I': 4 }));
  const seats = listSeats(seatConcert(mixedConcert, 'american'), mixedConcert);
  const [, serenade] = listWorkSetups(seats, mixedConcert);

  test('players without a chair in a work sit it out', () => {
    expect(serenade.unusedSeats.map(({ name }) => name)).toEqual([
      'Trombone 1',
      'Trombone 2',
      'Trombone 3',
      'Violin I 5',
      'Violin I 6',
    ]);
  });

  test('the crew is told the difference to the previous work', () => {
    expect(serenade.changes).toEqual([
      'Trombone: remove 3 chairs and 3 stands',
      'Violin I: remove 2 chairs and 1 stand',
    ]);
  });
});

test('the players’ view is the conductor’s, turned by half a circle', () => {
  const [conductorSeat, playersSeat] = ['conductor', 'players'].map(
    (view) => buildScene(plan, listSeats(plan, concert), { view, labelSize: 0.3 }).seats[0],
  );
  expect([playersSeat.x, playersSeat.y]).toEqual([-conductorSeat.x, -conductorSeat.y]);
});

test('a near miss selects a seat and not the riser below it', () => {
  const markers = ['riser', 'seat'].map((kind) => createMarker(kind, kind, { x: 0, y: 2 }));
  expect(findMarkerAt(markers, { x: 0.5, y: 2 }, 0.3).kind).toBe('seat');
});
