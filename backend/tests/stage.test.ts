import { randomUUID } from 'node:crypto';
import { endpoints } from '@ripieno/core';
import { MAX_MARKER_COUNT } from '@ripieno/core/contracts/stage';
import { createMarker } from '@ripieno/core/music/stage/markers';
import { createConcert, insertProgrammeItem } from '@ripieno/test/support/concerts';
import { createGroup, createMember, createUser } from '@ripieno/test/support/factories';
import { removeMember } from '@ripieno/test/support/members';
import { readPdfText } from '@ripieno/test/support/pdfText';
import { createGuest } from '@ripieno/test/support/recruitment';
import { createStageLayout, readStageLayout } from '@ripieno/test/support/stage';
import { createWork } from '@ripieno/test/support/works';
import { beforeEach, describe, expect, test } from 'vitest';
import { server } from './server';

const NAMES = ['Antonín Dvořák', 'Юлія Шевченко', '김민아'];

let group, concert, players, layout;
beforeEach(async () => {
  group = await createGroup(server);
  players = [];
  for (const displayName of NAMES)
    players.push(await createMember(server, group, { displayName, part: 'Viola' }));
  concert = await createConcert(server, group);
  layout = await createStageLayout(server, group, concert);
});

const sendEdit = (markers, { user = group.manager, clientId = randomUUID() } = {}) =>
  user.call(endpoints.editStageLayout, { params: concert.params, body: { markers, clientId } });
const buildChange = (before, changes) => ({ before, after: { ...before, ...changes } });
const buildAddition = (fields = {}) => ({
  before: null,
  after: { ...createMarker(randomUUID(), 'seat', { x: 0, y: 1 }), ...fields },
});
const readSeats = async (performance = concert) =>
  (await readStageLayout(group, performance)).seats;

describe('editing', () => {
  test('a performance starts with an empty plan', async () => {
    expect(await readStageLayout(group, await createConcert(server, group))).toMatchObject({
      seats: [],
      revision: 0,
      updatedAt: null,
    });
  });

  test('concurrent moves of different seats are all kept', async () => {
    await Promise.all(layout.seats.map((seat, x) => sendEdit([buildChange(seat, { x })])));
    expect((await readSeats()).map(({ x }) => x)).toEqual([0, 1, 2]);
  });

  test('of concurrent moves of one seat, one applies and the others are refused', async () => {
    const results = await Promise.allSettled(
      [5, 6, 7].map((x) => sendEdit([buildChange(layout.seats[0], { x })])),
    );
    expect(results.map(({ reason }) => reason?.status ?? 200).sort()).toEqual([200, 409, 409]);
  });

  test('a conflicting edit changes nothing', async () => {
    const { seats } = await sendEdit([buildChange(layout.seats[2], { x: 5 })]);
    await expect(
      sendEdit(layout.seats.map((seat) => buildChange(seat, { x: 6 }))),
    ).rejects.toMatchObject({ status: 409 });
    expect(await readSeats()).toEqual(seats);
  });

  test('a repeated clientId succeeds without applying again', async () => {
    const [markers, options] = [[buildAddition()], { clientId: randomUUID() }];
    const firstResponse = await sendEdit(markers, options);
    expect(await sendEdit(markers, options)).toEqual(firstResponse);
  });

  test('two players can exchange seats in one edit', async () => {
    const [first, second] = layout.seats;
    const { seats } = await sendEdit([
      buildChange(first, { userId: second.userId }),
      buildChange(second, { userId: first.userId }),
    ]);
    expect(seats.slice(0, 2).map(({ userId }) => userId)).toEqual([second.userId, first.userId]);
  });

  test.each([
    ['a part that the group lacks', { part: 'Kazoo' }],
    ['a position out of range', { x: 1e6 }],
    ['a label that is too long', { label: 'x'.repeat(41) }],
    ['a part on a piano', { kind: 'piano', part: 'Viola' }],
  ])('%s is refused', async (_name, fields) => {
    await expect(sendEdit([buildAddition(fields)])).rejects.toMatchObject({ status: 422 });
  });

  test('a user outside the group cannot be seated', async () => {
    const { id: userId } = await createUser(server);
    await expect(sendEdit([buildAddition({ userId })])).rejects.toMatchObject({ status: 422 });
  });

  test('the number of markers is limited', async () => {
    const additions = Array.from({ length: MAX_MARKER_COUNT }, () => buildAddition());
    await expect(sendEdit(additions)).rejects.toMatchObject({ code: 'plan_full' });
  });
});

describe('access', () => {
  test('a member cannot edit', async () => {
    await expect(sendEdit([buildAddition()], { user: players[0] })).rejects.toMatchObject({
      status: 403,
    });
  });

  test.each(['getStageLayout', 'printStageLayout'])(
    '%s hides a plan from another concert’s guest',
    async (name) => {
      const guest = await createGuest(
        server,
        group,
        (await createConcert(server, group, { hoursFromNow: 500 })).eventId,
      );
      const response = await guest.request(endpoints[name], { params: concert.params });
      expect(response.status).toBe(404);
    },
  );

  test('only the group’s own performances with seats are offered for copying', async () => {
    await createConcert(server, group);
    const { items } = await group.manager.call(endpoints.listStageLayouts, {
      params: group.params,
    });
    expect(items).toMatchObject([{ performanceId: concert.id, seatCount: 3 }]);
  });
});

describe('changes to the group', () => {
  test('removal frees a future seat and keeps its part', async () => {
    await removeMember(group, { id: layout.seats[0].userId });
    expect((await readSeats())[0]).toEqual({ ...layout.seats[0], userId: null });
  });

  test('removal keeps a past seat', async () => {
    server.clock.setTime('2027-02-01T12:00:00Z');
    await removeMember(group, { id: layout.seats[0].userId });
    expect(await readSeats()).toEqual(layout.seats);
  });

  test('a move queued before a removal does not seat the player again', async () => {
    await removeMember(group, { id: layout.seats[0].userId });
    const { seats } = await sendEdit([buildChange(layout.seats[0], { x: 2 })]);
    expect(seats[0]).toMatchObject({ x: 2, userId: null });
  });

  test('a deleted account leaves neither id nor name in a past plan', async () => {
    const [player] = players;
    server.clock.setTime('2027-02-01T12:00:00Z');
    await player.call(endpoints.deleteAccount, {});
    expect(JSON.stringify(await readStageLayout(group, concert))).not.toMatch(
      new RegExp(`${player.id}|${player.displayName}`),
    );
  });

  test('seats follow a renamed part', async () => {
    const partId = group.parts.find(({ name }) => name === 'Viola').id;
    await group.manager.call(endpoints.updatePart, {
      params: { ...group.params, partId },
      body: { name: 'Bratsche' },
    });
    expect((await readSeats())[0].part).toBe('Bratsche');
  });
});

describe('the PDF', () => {
  async function readPlanText() {
    const response = await players[0].request(endpoints.printStageLayout, {
      params: concert.params,
    });
    return readPdfText(await response.arrayBuffer());
  }

  test('prints accented, Cyrillic and Korean names', async () => {
    const text = await readPlanText();
    for (const name of NAMES) expect(text).toContain(name);
  });

  test('counts chairs and stands', async () => {
    expect(await readPlanText()).toContain('3 chairs · 2 stands');
  });

  test('lists what the crew changes between works', async () => {
    const userIds = layout.seats.map(({ userId }) => userId);
    for (const holderIds of [userIds, userIds.slice(0, 2)]) {
      await insertProgrammeItem(server, concert, (await createWork(group)).id, {
        Viola: holderIds,
      });
    }
    expect(await readPlanText()).toContain('Viola: remove 1 chair and 1 stand');
  });

  test('words the first work as the opening set-up', async () => {
    const userIds = layout.seats.map(({ userId }) => userId);
    for (const holderIds of [userIds.slice(0, 2), userIds]) {
      await insertProgrammeItem(server, concert, (await createWork(group)).id, {
        Viola: holderIds,
      });
    }
    expect(await readPlanText()).toMatch(
      /Opening set-up:\s*Viola: start without 1 chair and 1 stand/,
    );
  });

  test('of an empty plan lists who is not seated', async () => {
    await sendEdit(
      [...layout.seats, ...layout.fixtures].map((before) => ({ before, after: null })),
    );
    expect(await readPlanText()).toContain('Not seated');
  });
});
