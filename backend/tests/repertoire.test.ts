import { endpoints } from '@ripieno/core';
import { createGroup, createMember } from '@ripieno/test/support/factories';
import { uploadScore } from '@ripieno/test/support/scores';
import { createWork, findWork, publishConcert } from '@ripieno/test/support/works';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { memberships } from '../src/db/schema/memberships';
import { server } from './server';

let group, newWorld;
beforeEach(async () => {
  group = await createGroup(server);
  newWorld = await findWork(server, 'dvorak 9');
});

const addWork = (body, owner = group) =>
  owner.manager.call(endpoints.addRepertoireWork, { params: owner.params, body });
const updateEntry = (workId, body) =>
  group.manager.call(endpoints.updateRepertoireEntry, {
    params: { ...group.params, workId },
    body,
  });
const removeEntry = (workId) =>
  group.manager.call(endpoints.removeRepertoireEntry, { params: { ...group.params, workId } });
const listEntries = async (user = group.manager) =>
  (await user.call(endpoints.listRepertoire, { params: group.params })).items;
const searchCatalogue = async (q) =>
  (await server.anonymous.call(endpoints.searchWorks, { query: { q } })).items;
const listCloseWorks = async (query) =>
  (await group.manager.call(endpoints.listCloseWorks, { params: group.params, query })).items;

test('an entry starts with the catalogue’s length, movements and instrumentation', async () => {
  expect(await addWork({ workId: newWorld.id })).toMatchObject({
    ...newWorld,
    status: 'rehearsing',
  });
});

test('editing an entry leaves the shared work alone', async () => {
  await addWork({ workId: newWorld.id });
  await updateEntry(newWorld.id, { durationMinutes: 50, movements: [], instrumentation: 'str' });
  expect(await findWork(server, 'dvorak 9')).toEqual(newWorld);
});

test('adding a work again keeps its entry', async () => {
  await createWork(group, { title: 'Sea Fret', notes: 'No repeats' });
  await addWork({ title: 'sea  fret', composer: 'Marsh, Ada' });
  expect(await listEntries()).toMatchObject([{ title: 'Sea Fret', notes: 'No repeats' }]);
});

test('a new work needs a composer', async () => {
  await expect(addWork({ title: 'Sea Fret' })).rejects.toMatchObject({
    status: 422,
    fields: { composer: expect.any(String) },
  });
});

test('last played skips future and cancelled concerts', async () => {
  await publishConcert(server, group, [newWorld], { hoursFromNow: -48 });
  await publishConcert(server, group, [newWorld], { hoursFromNow: 480 });
  const { eventId } = await publishConcert(server, group, [newWorld], { hoursFromNow: 1 });
  await group.manager.call(endpoints.updateEvent, {
    params: { eventId },
    body: { isCancelled: true },
  });
  server.clock.advanceTime({ days: 1 });
  expect(await listEntries()).toMatchObject([{ lastPlayedAt: '2027-01-09T12:00:00+00:00' }]);
});

test('a guest sees only the works of their concert', async () => {
  await createWork(group);
  const concert = await publishConcert(server, group, [newWorld]);
  const guest = await createMember(server, group);
  await server.context.db
    .update(memberships)
    .set({ isGuest: true, guestPerformanceId: concert.id })
    .where(eq(memberships.userId, guest.id));
  expect(await listEntries(guest)).toMatchObject([{ id: newWorld.id }]);
});

describe('removing a work', () => {
  test('takes it out of the repertoire', async () => {
    await removeEntry((await createWork(group)).id);
    expect(await listEntries()).toEqual([]);
  });

  test('is refused while a programme holds it', async () => {
    await publishConcert(server, group, [newWorld]);
    await expect(removeEntry(newWorld.id)).rejects.toThrow('Spring Concert');
  });

  test('is refused while it has a file', async () => {
    await expect(removeEntry((await uploadScore(group)).workId)).rejects.toThrow('has files');
  });
});

describe('close matches', () => {
  test('are found despite typos and other word order', async () => {
    const [closest] = await listCloseWorks({ title: 'New Wrold symphony', composer: 'Dvorack' });
    expect(closest.id).toBe(newWorld.id);
  });

  test('leave out another group’s own work', async () => {
    const name = { title: 'Lantern Dance', composer: 'Ada Marsh' };
    await createWork(await createGroup(server), name);
    expect(await listCloseWorks(name)).toEqual([]);
  });
});

describe('a group’s own work', () => {
  test('is not in the catalogue', async () => {
    await createWork(group, { title: 'Quayside Rondo' });
    expect(await searchCatalogue('quayside')).toEqual([]);
  });

  test('has no public page', async () => {
    const params = { workId: (await createWork(group)).id };
    await expect(server.anonymous.call(endpoints.getWork, { params })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('cannot be used by another group', async () => {
    const { id: workId } = await createWork(group);
    await expect(addWork({ workId }, await createGroup(server))).rejects.toMatchObject({
      status: 422,
    });
  });

  test('can be renamed', async () => {
    const { id } = await createWork(group);
    const name = { title: 'Estuary', composer: 'Ben Okri' };
    expect(await updateEntry(id, { name })).toMatchObject({ id, ...name, composerSurname: 'Okri' });
  });

  test('joins the catalogue, with its composer, when a programme is published', async () => {
    const work = await createWork(group, { title: 'Severn Bore', composer: 'Nia Pritchard' });
    await publishConcert(server, group, [work]);
    expect(await searchCatalogue('pritchard severn')).toMatchObject([
      { id: work.id, composerId: expect.any(String) },
    ]);
  });

  test('cannot be renamed once it is shared', async () => {
    const work = await createWork(group);
    await publishConcert(server, group, [work]);
    await expect(
      updateEntry(work.id, { name: { title: 'Other', composer: 'Other' } }),
    ).rejects.toMatchObject({ code: 'shared_work' });
  });

  test('is listed once when two groups publish it together', async () => {
    const owners = [group, await createGroup(server)];
    await Promise.all(
      owners.map(async (owner) =>
        publishConcert(server, owner, [await createWork(owner, { title: 'Mendip Air' })]),
      ),
    );
    expect(await searchCatalogue('mendip')).toHaveLength(1);
  });

  test('stays private when an unlisted group publishes it', async () => {
    const unlistedGroup = await createGroup(server, { isPublic: false });
    await publishConcert(server, unlistedGroup, [
      await createWork(unlistedGroup, { title: 'Cellar Music' }),
    ]);
    expect(await searchCatalogue('cellar music')).toEqual([]);
  });
});
