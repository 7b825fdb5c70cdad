import { randomUUID } from 'node:crypto';
import { endpoints } from '@ripieno/core';
import { updateEvent } from '@ripieno/test/support/events';
import { createEvent, createGroup, createUser } from '@ripieno/test/support/factories';
import { createNotice } from '@ripieno/test/support/recruitment';
import { beforeEach, expect, test } from 'vitest';
import { server } from './server';

let group;
beforeEach(async () => {
  group = await createGroup(server, { region: randomUUID() });
});

const searchNotices = (query, user = server.anonymous) =>
  user.call(endpoints.searchNotices, { query: { region: group.region, ...query } });
const listFoundParts = async (query) =>
  (await searchNotices(query)).items.flatMap(({ parts }) => parts);
const updateNotice = (notice, body) =>
  group.manager.call(endpoints.updateNotice, { params: { noticeId: notice.id }, body });
const getNotice = (notice) =>
  server.anonymous.call(endpoints.getNotice, { params: { noticeId: notice.id } });

test.each([
  [{ q: 'dvorak' }, ['Violin II']],
  [{ q: 'harbour tuba' }, ['Tuba']],
  [{ kind: 'guest' }, ['Tuba']],
  [{ part: 'Violin' }, ['Violin II']],
  [{ region: 'Elsewhere' }, []],
])('the board filters by %j', async (query, expected) => {
  await createNotice(server, group, { parts: ['Violin II'], description: 'For Dvořák' });
  await createNotice(server, group, { parts: ['Tuba'], kind: 'guest' });
  expect(await listFoundParts(query)).toEqual(expected);
});

test('the user’s instrument comes first, across pages', async () => {
  await createNotice(server, group, { parts: ['Tuba'], deadline: '2027-01-15' });
  await createNotice(server, group, { parts: ['Oboe'], deadline: '2027-03-01' });
  const oboist = await createUser(server, { instrument: 'Oboe' });
  const firstPage = await searchNotices({ limit: 1 }, oboist);
  const secondPage = await searchNotices({ limit: 1, cursor: firstPage.nextCursor }, oboist);
  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { parts: ['Oboe'] },
    { parts: ['Tuba'] },
  ]);
});

test('a notice for trombone needs the instrument of a bass trombonist', async () => {
  await createNotice(server, group, { parts: ['Trombone'] });
  const player = await createUser(server, { instrument: 'Bass trombone' });
  expect((await searchNotices({}, player)).items).toMatchObject([{ needsMyInstrument: true }]);
});

test('the board gives the day of a notice’s event in the group’s time zone', async () => {
  const event = await createEvent(server, group, {
    startsAt: '2027-06-20T00:30',
    endsAt: '2027-06-20T02:00',
  });
  await createNotice(server, group, { kind: 'guest', eventId: event.id });
  expect((await searchNotices({})).items).toMatchObject([{ eventDate: '2027-06-20' }]);
});

test('a closed notice leaves the board and returns when reopened', async () => {
  const notice = await createNotice(server, group);
  await updateNotice(notice, { status: 'closed' });
  expect(await listFoundParts({})).toEqual([]);
  await updateNotice(notice, { status: 'open' });
  expect(await listFoundParts({})).toEqual(['Oboe']);
});

test('reopening needs a deadline that has not passed', async () => {
  const notice = await createNotice(server, group);
  server.clock.advanceTime({ days: 9 });
  await expect(updateNotice(notice, { status: 'open' })).rejects.toHaveProperty('fields.deadline');
});

test('the search excludes an unlisted group’s notice', async () => {
  await createNotice(server, await createGroup(server, { region: group.region, isPublic: false }));
  expect(await listFoundParts({})).toEqual([]);
});

test('an unlisted group’s notice cannot be read by its id', async () => {
  const notice = await createNotice(
    server,
    await createGroup(server, { region: group.region, isPublic: false }),
  );
  await expect(getNotice(notice)).rejects.toMatchObject({ status: 404 });
});

test('a notice shows the dates of its performance but not the title of a draft', async () => {
  const concert = await createEvent(server, group, {
    type: 'performance',
    title: 'Secret',
    hoursFromNow: 72,
  });
  await createEvent(server, group, { performanceId: concert.performanceId });
  await createEvent(server, group);
  const notice = await getNotice(
    await createNotice(server, group, { kind: 'guest', eventId: concert.id }),
  );
  expect(notice.dates.map(({ type }) => type)).toEqual(['rehearsal', 'performance']);
  expect(JSON.stringify(notice)).not.toContain('Secret');
});

test('another group’s event is refused', async () => {
  const event = await createEvent(server, await createGroup(server));
  await expect(createNotice(server, group, { eventId: event.id })).rejects.toHaveProperty(
    'fields.eventId',
  );
});

test.each([
  ['guest', 'closed'],
  ['member', 'open'],
])('cancelling an event leaves its %s notice %s', async (kind, status) => {
  const concert = await createEvent(server, group, { type: 'performance' });
  const notice = await createNotice(server, group, { kind, eventId: concert.id });
  await updateEvent(group, concert.id, { isCancelled: true });
  expect(await getNotice(notice)).toMatchObject({ status });
});

test('a notice leaves out the sectionals of other parts', async () => {
  const concert = await createEvent(server, group, { type: 'performance', hoursFromNow: 72 });
  const sectional = { performanceId: concert.performanceId, audience: 'parts' };
  for (const part of ['Oboe', 'Viola']) {
    await createEvent(server, group, { ...sectional, audienceParts: [part] });
  }
  const notice = await createNotice(server, group, { kind: 'guest', eventId: concert.id });
  const { dates } = await getNotice(notice);
  expect(dates.map(({ type }) => type)).toEqual(['rehearsal', 'performance']);
});
