import { randomUUID } from 'node:crypto';
import { endpoints } from '@ripieno/core';
import { MAX_PROGRAMME_ITEMS } from '@ripieno/core/contracts/programmes';
import { createConcert, insertProgrammeItem } from '@ripieno/test/support/concerts';
import { createGroup, createUser } from '@ripieno/test/support/factories';
import { listInbox } from '@ripieno/test/support/inbox';
import { createWork } from '@ripieno/test/support/works';
import { beforeEach, describe, expect, test } from 'vitest';
import { recordPerformersJob } from '../src/services/concerts/recordPerformers';
import { activateMembership } from '../src/services/members/membership';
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
const publishConcert = (isPublic = true) =>
  callAsManager(endpoints.setConcertPublication, { isPublic });
const cancelConcert = () =>
  group.manager.call(endpoints.updateEvent, {
    params: { eventId: concert.eventId },
    body: { isCancelled: true },
  });

async function addWork(details) {
  const work = await createWork(group, details);
  await callAsManager(endpoints.addProgrammeItem, { workId: work.id });
  return (await getConcert()).programme.find((item) => item.work?.id === work.id);
}

describe('a performance and its event', () => {
  const input = {
    title: 'Summer Proms',
    venue: 'Corn Exchange',
    startsAt: '2027-07-03T19:30',
    endsAt: '2027-07-03T21:30',
  };
  const postConcert = (body) =>
    group.manager.call(endpoints.createConcert, {
      params: group.params,
      body: { ...input, ...body },
    });

  test('are created together as a draft', async () => {
    const created = await postConcert({
      callAt: '2027-07-03T17:00',
      dress: 'All black',
      conductor: 'Ada Marsh',
    });
    expect(created).toMatchObject({
      isPublic: false,
      conductor: 'Ada Marsh',
      callAt: '2027-07-03T17:00:00+01:00',
    });
    expect(
      await group.manager.call(endpoints.getEvent, { params: { eventId: created.eventId } }),
    ).toMatchObject({ performanceId: created.id, dress: 'All black' });
  });

  test('are not doubled by a retry', async () => {
    const clientId = randomUUID();
    expect((await postConcert({ clientId })).id).toBe((await postConcert({ clientId })).id);
  });

  test('are edited as one', async () => {
    await callAsManager(endpoints.updateConcert, { title: 'Gala', description: 'With fireworks' });
    expect(await getConcert()).toMatchObject({ title: 'Gala', description: 'With fireworks' });
    expect(
      await group.manager.call(endpoints.getEvent, { params: { eventId: concert.eventId } }),
    ).toMatchObject({ title: 'Gala' });
  });

  test('both stay unchanged when the event’s fields are refused', async () => {
    await expect(
      callAsManager(endpoints.updateConcert, {
        conductor: 'Ada Marsh',
        endsAt: '2020-01-01T10:00',
      }),
    ).rejects.toMatchObject({ status: 422 });
    expect((await getConcert()).conductor).toBe('');
  });

  test('a ticket link without a scheme becomes https', async () => {
    expect((await postConcert({ ticketUrl: 'example.org/tickets' })).ticketUrl).toBe(
      'https://example.org/tickets',
    );
  });

  test.each(['mailto:box@example.org', 'on the door'])(
    'the ticket link "%s" is refused',
    async (ticketUrl) => {
      await expect(postConcert({ ticketUrl })).rejects.toMatchObject({
        fields: { ticketUrl: expect.any(String) },
      });
    },
  );

  test('past concerts are paged newest first', async () => {
    const older = await createConcert(server, group, { hoursFromNow: -500 });
    const newer = await createConcert(server, group, { hoursFromNow: -50 });
    const listPage = (cursor) =>
      group.manager.call(endpoints.listConcerts, {
        params: group.params,
        query: { period: 'past', limit: 1, cursor },
      });
    const firstPage = await listPage();
    expect([firstPage, await listPage(firstPage.nextCursor)]).toMatchObject([
      { items: [{ id: newer.id }] },
      { items: [{ id: older.id }], nextCursor: null },
    ]);
  });

  test('cannot be deleted until cancelled', async () => {
    await expect(callAsManager(endpoints.deleteConcert)).rejects.toMatchObject({
      code: 'concert_in_use',
    });
  });

  test('are deleted together once cancelled', async () => {
    await addWork({ instrumentation: 'str' });
    await publishConcert();
    await cancelConcert();
    await callAsManager(endpoints.deleteConcert);
    await expect(getConcert()).rejects.toMatchObject({ status: 404 });
    expect(
      (await group.manager.call(endpoints.listEvents, { params: group.params, query: {} })).items,
    ).toEqual([]);
  });
});

describe('a guest of one concert', () => {
  let guest, ownConcert;
  beforeEach(async () => {
    guest = await createUser(server);
    ownConcert = await createConcert(server, group);
    await activateMembership(server.context, {
      groupId: group.id,
      userId: guest.id,
      role: 'member',
      part: 'Oboe',
      isGuest: true,
      guestPerformanceId: ownConcert.id,
    });
  });

  test('lists only that concert', async () => {
    expect(
      (await guest.call(endpoints.listConcerts, { params: group.params, query: {} })).items,
    ).toMatchObject([{ id: ownConcert.id }]);
  });

  test.each(['getConcert', 'downloadProgramme'])('gets 404 from %s for another', async (name) => {
    expect((await guest.request(endpoints[name], { params: concert.params })).status).toBe(404);
  });

  test('is not among the players of another', async () => {
    expect((await getConcert()).players).toMatchObject([{ userId: group.manager.id }]);
  });
});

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

describe('publishing', () => {
  const getPublicStatus = async () =>
    (await server.anonymous.request(endpoints.getPerformance, { params: concert.params })).status;

  test('needs a work', async () => {
    await expect(publishConcert()).rejects.toMatchObject({ code: 'empty_programme' });
  });

  test('opens the public page, and unpublishing closes it', async () => {
    await addWork();
    await publishConcert();
    expect(await getPublicStatus()).toBe(200);
    await publishConcert(false);
    expect(await getPublicStatus()).toBe(404);
  });

  test('a work added afterwards alerts its followers', async () => {
    const follower = await createUser(server);
    const [work] = (await follower.call(endpoints.searchWorks, { query: { q: 'coriolan' } })).items;
    await follower.call(endpoints.saveWorkAlert, { params: { workId: work.id } });
    await addWork();
    await publishConcert();
    await callAsManager(endpoints.addProgrammeItem, { workId: work.id });
    expect(await listInbox(follower)).toMatchObject([{ kind: 'alert' }]);
  });
});
