import { endpoints } from '@ripieno/core';
import { setGroupListed } from '@ripieno/test/support/browse';
import { createConcert } from '@ripieno/test/support/concerts';
import { createGroup, createUser } from '@ripieno/test/support/factories';
import { listInbox } from '@ripieno/test/support/inbox';
import { createWork, findWork, publishConcert } from '@ripieno/test/support/works';
import { beforeEach, describe, expect, test } from 'vitest';
import { server } from './server';

let group, follower, newWorld, finlandia;
beforeEach(async () => {
  group = await createGroup(server);
  follower = await createUser(server);
  newWorld = await findWork(server, 'dvorak 9');
  finlandia = await findWork(server, 'finlandia');
  await followWork(follower, newWorld);
});

const followWork = (user, work) =>
  user.call(endpoints.saveWorkAlert, { params: { workId: work.id } });
const addToProgramme = ({ params }, work) =>
  group.manager.call(endpoints.addProgrammeItem, { params, body: { workId: work.id } });
const setPublished = ({ params }, isPublic) =>
  group.manager.call(endpoints.setConcertPublication, { params, body: { isPublic } });

test('an alert names the work and opens the performance', async () => {
  const concert = await publishConcert(server, group, [finlandia, newWorld]);
  expect(await listInbox(follower)).toMatchObject([
    {
      kind: 'alert',
      title: 'Coming up: Dvořák, Symphony No. 9',
      body: 'Harbour Sinfonia · Mon 18 Jan 2027 · Town Hall · Bristol',
      link: `/performances/${concert.id}`,
    },
  ]);
});

test('two favourites in one programme give one alert', async () => {
  await followWork(follower, finlandia);
  await publishConcert(server, group, [finlandia, newWorld]);
  expect(await listInbox(follower)).toHaveLength(1);
});

test('publishing again, even twice at once, gives no second alert', async () => {
  const concert = await publishConcert(server, group, [newWorld]);
  await setPublished(concert, false);
  await Promise.all([setPublished(concert, true), setPublished(concert, true)]);
  expect(await listInbox(follower)).toHaveLength(1);
});

test('a work added later alerts only those not yet told', async () => {
  const otherFollower = await createUser(server);
  await followWork(follower, finlandia);
  await followWork(otherFollower, finlandia);
  await addToProgramme(await publishConcert(server, group, [newWorld]), finlandia);
  expect([await listInbox(follower), await listInbox(otherFollower)]).toMatchObject([
    [{ title: 'Coming up: Dvořák, Symphony No. 9' }],
    [{ title: 'Coming up: Sibelius, Finlandia' }],
  ]);
});

test('a group’s own copy of a followed work alerts too', async () => {
  const ownCopy = await createWork(group, { title: 'Mendip Air' });
  const otherGroup = await createGroup(server);
  const sharedWork = await createWork(otherGroup, { title: 'Mendip Air' });
  await publishConcert(server, otherGroup, [sharedWork]);
  await followWork(follower, sharedWork);
  await publishConcert(server, group, [ownCopy]);
  expect(await listInbox(follower)).toHaveLength(1);
});

test('an unlisted group alerts only once it is listed', async () => {
  await setGroupListed(group, false);
  await publishConcert(server, group, [newWorld]);
  expect(await listInbox(follower)).toEqual([]);
  await setGroupListed(group, true);
  expect(await listInbox(follower)).toHaveLength(1);
});

describe('nobody is alerted by', () => {
  test('a draft', async () => {
    await addToProgramme(await createConcert(server, group), newWorld);
    expect(await listInbox(follower)).toEqual([]);
  });

  test('a past concert', async () => {
    const body = { title: 'Autumn Concert', date: '2026-11-21', workIds: [newWorld.id] };
    await group.manager.call(endpoints.createPastConcert, { params: group.params, body });
    expect(await listInbox(follower)).toEqual([]);
  });

  test('a work whose alert was turned off', async () => {
    await follower.call(endpoints.deleteWorkAlert, { params: { workId: newWorld.id } });
    await publishConcert(server, group, [newWorld]);
    expect(await listInbox(follower)).toEqual([]);
  });
});

test('my alerts give the date of each work’s next performance', async () => {
  const [user, work] = [await createUser(server), await findWork(server, 'bolero')];
  await followWork(user, work);
  await publishConcert(server, group, [work]);
  expect((await user.call(endpoints.listWorkAlerts, {})).items).toMatchObject([
    { id: work.id, nextDate: '2027-01-18' },
  ]);
});

describe('a work’s performances', () => {
  async function listTitles(work, query) {
    const page = await server.anonymous.call(endpoints.listWorkPerformances, {
      params: { workId: work.id },
      query: { limit: 1, ...query },
    });
    const laterTitles = page.nextCursor
      ? await listTitles(work, { ...query, cursor: page.nextCursor })
      : [];
    return [...page.items.map(({ title }) => title), ...laterTitles];
  }

  test('are listed nearest in time first', async () => {
    const work = await findWork(server, 'enigma');
    for (const days of [-9, -2, 9, 2]) {
      await publishConcert(server, group, [work], {
        title: `Day ${days}`,
        hoursFromNow: days * 24,
      });
    }
    expect(await listTitles(work, { period: 'upcoming' })).toEqual(['Day 2', 'Day 9']);
    expect(await listTitles(work, { period: 'past' })).toEqual(['Day -2', 'Day -9']);
  });

  test('leave out drafts and unlisted groups', async () => {
    const work = await findWork(server, 'karelia');
    await addToProgramme(await createConcert(server, group), work);
    await publishConcert(server, await createGroup(server, { isPublic: false }), [work]);
    expect(await listTitles(work, {})).toEqual([]);
  });

  test('decide what a region lists', async () => {
    await publishConcert(server, group, [finlandia, newWorld]);
    await publishConcert(server, await createGroup(server, { region: 'Fife' }), [finlandia], {
      title: 'In Fife',
    });
    const query = { region: 'fife' };
    expect(await listTitles(finlandia, query)).toEqual(['In Fife']);
    expect((await server.anonymous.call(endpoints.searchWorks, { query })).items).toEqual([
      finlandia,
    ]);
    expect((await server.anonymous.call(endpoints.listComposers, { query })).items).toMatchObject([
      { surname: 'Sibelius', workCount: 1 },
    ]);
  });
});
