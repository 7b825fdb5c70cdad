import { randomUUID } from 'node:crypto';
import { endpoints } from '@ripieno/core';
import { createConcert } from '@ripieno/test/support/concerts';
import { createGroup, createUser } from '@ripieno/test/support/factories';
import { listInbox } from '@ripieno/test/support/inbox';
import { createWork } from '@ripieno/test/support/works';
import { beforeEach, describe, expect, test } from 'vitest';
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

  test('keep an edit that precedes the retry', async () => {
    const body = { clientId: randomUUID(), conductor: 'Ada Marsh' };
    const { id } = await postConcert(body);
    await callAsManager(endpoints.updateConcert, { conductor: 'Ben Cole' }, { performanceId: id });
    expect((await postConcert(body)).conductor).toBe('Ben Cole');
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
