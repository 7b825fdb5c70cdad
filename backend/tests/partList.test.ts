import { endpoints } from '@ripieno/core';
import { createConcert, insertProgrammeItem } from '@ripieno/test/support/concerts';
import { createEvent, createGroup, createMember } from '@ripieno/test/support/factories';
import { uploadScore } from '@ripieno/test/support/scores';
import { createWork } from '@ripieno/test/support/works';
import { beforeEach, expect, test } from 'vitest';
import { listPerformers } from '../src/services/concerts/performers';
import { server } from './server';

let group, violist;
beforeEach(async () => {
  group = await createGroup(server, { partTemplate: 'strings' });
  violist = await createMember(server, group, { part: 'Viola' });
});

const getPartId = (name) => group.parts.find((part) => part.name === name).id;
const getMyGroup = async () => (await violist.call(endpoints.listMyGroups, {})).items[0];
const listPartNames = async () => (await getMyGroup()).parts.map(({ name }) => name);
const createPart = (name) =>
  group.manager.call(endpoints.createPart, { params: group.params, body: { name } });
const reorderParts = (parts) =>
  group.manager.call(endpoints.reorderParts, {
    params: group.params,
    body: { partIds: parts.map(({ id }) => id) },
  });
const deleteViola = (replacementId) =>
  group.manager.call(endpoints.deletePart, {
    params: { ...group.params, partId: getPartId('Viola') },
    query: { replacementId },
  });

async function seatViolist() {
  const concert = await createConcert(server, group);
  await insertProgrammeItem(server, concert, (await createWork(group)).id, { Viola: [violist.id] });
  return concert;
}

test('new parts take their place in score order', async () => {
  for (const name of ['Narrator', 'Violin III', 'Oboe']) await createPart(name);
  expect(await listPartNames()).toEqual([
    'Conductor',
    'Oboe',
    'Violin I',
    'Violin II',
    'Violin III',
    'Viola',
    'Cello',
    'Double bass',
    'Narrator',
  ]);
});

test('a name that differs only in case is refused', async () => {
  await expect(createPart('VIOLA')).rejects.toThrow('already a part called “Viola”');
});

test('a new name reaches the part’s members', async () => {
  await group.manager.call(endpoints.updatePart, {
    params: { ...group.params, partId: getPartId('Viola') },
    body: { name: 'Bratsche' },
  });
  expect((await getMyGroup()).part).toBe('Bratsche');
});

test('a new order is kept', async () => {
  const reversedParts = group.parts.toReversed();
  await reorderParts(reversedParts);
  expect((await getMyGroup()).parts).toEqual(reversedParts);
});

test('an order that misses a newly added part is refused', async () => {
  await createPart('Harp');
  await expect(reorderParts(group.parts)).rejects.toMatchObject({ status: 409 });
});

test('deleting a part moves its members to the replacement', async () => {
  await deleteViola(getPartId('Cello'));
  expect((await getMyGroup()).part).toBe('Cello');
});

test('another group’s part cannot be the replacement', async () => {
  const otherGroup = await createGroup(server);
  await expect(deleteViola(otherGroup.parts[0].id)).rejects.toMatchObject({ status: 404 });
});

test('a part with chairs in a coming concert cannot be deleted', async () => {
  await seatViolist();
  await expect(deleteViola()).rejects.toThrow('“Spring Concert” has chairs for Viola');
});

test('a part with a coming sectional of its own cannot be deleted', async () => {
  await createEvent(server, group, { audience: 'parts', audienceParts: ['Viola'] });
  await expect(deleteViola()).rejects.toThrow('calls only Viola');
});

test('a part with a file of its own cannot be deleted', async () => {
  await uploadScore(group, { part: 'Viola' });
  await expect(deleteViola()).rejects.toThrow('has a file for Viola');
});

test('a past concert keeps the performers of a deleted part', async () => {
  const concert = await seatViolist();
  server.clock.advanceTime({ days: 30 });
  await deleteViola();
  expect(await listPerformers(server.context, concert.id)).toMatchObject([
    { userId: violist.id, part: 'Viola' },
  ]);
});
