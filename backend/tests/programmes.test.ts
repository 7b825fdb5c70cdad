import { randomUUID } from 'node:crypto';
import { endpoints } from '@ripieno/core';
import { MAX_PROGRAMME_ITEMS } from '@ripieno/core/contracts/programmes';
import { createConcert, insertProgrammeItem } from '@ripieno/test/support/concerts';
import { createGroup } from '@ripieno/test/support/factories';
import { createWork } from '@ripieno/test/support/works';
import { beforeEach, describe, expect, test } from 'vitest';
import { recordPerformersJob } from '../src/services/concerts/recordPerformers';
import { server } from './server';

let group, concert;
beforeEach(async () => {
  group = await createGroup(server);
  concert = await createConcert(server, group);
});

const callAsManager = (endpoint, body, params = {}) =>
  group.manager.call(endpoint, { params: { ...concert.params, ...params }, body });
const getConcert = () => callAsManager(endpoints.getConcert);
const listItemIds = async () => (await getConcert()).programme.map(({ id }) => id);

async function addWork(details) {
  const work = await createWork(group, details);
  await callAsManager(endpoints.addProgrammeItem, { workId: work.id });
  return (await getConcert()).programme.find((item) => item.work?.id === work.id);
}

describe('the programme', () => {
  const movements = [
    { title: 'Allegro', durationMinutes: 7 },
    { title: 'Adagio', durationMinutes: 9 },
    { title: 'Presto', durationMinutes: 4 },
  ];
  const updateItem = async (item, body) => {
    await callAsManager(endpoints.updateProgrammeItem, body, { itemId: item.id });
    return (await getConcert()).programme.find(({ id }) => id === item.id);
  };

  test('takes a work’s length from the repertoire', async () => {
    expect((await addWork({ durationMinutes: 21 })).durationMinutes).toBe(21);
  });

  test('sums the chosen movements', async () => {
    const item = await addWork({ durationMinutes: 21, movements });
    expect(
      (await updateItem(item, { movements: ['2. Adagio', '3. Presto'] })).durationMinutes,
    ).toBe(13);
  });

  test('prefers the length set for this concert', async () => {
    expect(
      (await updateItem(await addWork({ durationMinutes: 21 }), { durationMinutes: 18 }))
        .durationMinutes,
    ).toBe(18);
  });

  test('refuses a movement that the work lacks', async () => {
    await expect(
      updateItem(await addWork({ movements }), { movements: ['4. Finale'] }),
    ).rejects.toMatchObject({ fields: { movements: expect.any(String) } });
  });

  test('adds a new work before the encore', async () => {
    const encore = await updateItem(await addWork(), { isEncore: true });
    const item = await addWork();
    expect(await listItemIds()).toEqual([item.id, encore.id]);
  });

  test('adds nothing for a repeated clientId', async () => {
    const body = { workId: null, clientId: randomUUID() };
    await Promise.all([
      callAsManager(endpoints.addProgrammeItem, body),
      callAsManager(endpoints.addProgrammeItem, body),
    ]);
    expect(await listItemIds()).toHaveLength(1);
  });

  test('is reordered', async () => {
    const itemIds = [(await addWork()).id, (await addWork()).id].reverse();
    await callAsManager(endpoints.orderProgramme, { itemIds });
    expect(await listItemIds()).toEqual(itemIds);
  });

  test('refuses an order that misses an item added meanwhile', async () => {
    const itemIds = [(await addWork()).id];
    await addWork();
    await expect(callAsManager(endpoints.orderProgramme, { itemIds })).rejects.toMatchObject({
      status: 409,
    });
  });

  test('refuses another group’s own work', async () => {
    const work = await createWork(await createGroup(server));
    await expect(
      callAsManager(endpoints.addProgrammeItem, { workId: work.id }),
    ).rejects.toMatchObject({ status: 422 });
  });

  test('refuses to remove an item of another concert', async () => {
    const itemId = await insertProgrammeItem(
      server,
      await createConcert(server, await createGroup(server)),
      null,
    );
    await expect(
      callAsManager(endpoints.removeProgrammeItem, undefined, { itemId }),
    ).rejects.toMatchObject({ status: 404 });
  });

  test('refuses an item beyond the limit', async () => {
    for (let count = 0; count < MAX_PROGRAMME_ITEMS; count++)
      await insertProgrammeItem(server, concert, null);
    await expect(callAsManager(endpoints.addProgrammeItem, { workId: null })).rejects.toMatchObject(
      { code: 'programme_full' },
    );
  });
});

describe('a repertoire entry', () => {
  const getEntry = async () =>
    (await group.manager.call(endpoints.listRepertoire, { params: group.params })).items[0];

  async function finalizeConcert() {
    server.clock.advanceTime({ days: 22 });
    await recordPerformersJob.run(server.context);
  }

  test('changes to rehearsing when its work is programmed', async () => {
    await addWork({ status: 'considering' });
    expect((await getEntry()).status).toBe('rehearsing');
  });

  test('changes to performed when the concert’s record is final', async () => {
    await addWork();
    await finalizeConcert();
    expect((await getEntry()).status).toBe('performed');
  });

  test('stays in rehearsal for a later concert', async () => {
    const { work } = await addWork();
    const laterConcert = await createConcert(server, group, { hoursFromNow: 60 * 24 });
    await insertProgrammeItem(server, laterConcert, work.id);
    await finalizeConcert();
    expect((await getEntry()).status).toBe('rehearsing');
  });

  test.each([
    [null, 6],
    [21, 21],
  ])('of length %s has length %s after a programme sets 6', async (durationMinutes, expected) => {
    const item = await addWork({ durationMinutes });
    await callAsManager(endpoints.updateProgrammeItem, { durationMinutes: 6 }, { itemId: item.id });
    expect((await getEntry()).durationMinutes).toBe(expected);
  });
});
