import { endpoints } from '@ripieno/core';
import { createEditStamp, createUser } from '@ripieno/test/support/factories';
import { beforeEach, expect, test } from 'vitest';
import { server } from './server';

const date = '2027-01-11';

let user;
beforeEach(async () => {
  user = await createUser(server);
});

const buildEdit = (minutes, fields = {}) => ({
  date,
  minutes,
  ...createEditStamp(server),
  ...fields,
});
const addPractice = (body) => user.call(endpoints.addPractice, { body });
const correctPractice = (body) => user.call(endpoints.correctPractice, { params: { date }, body });
const deletePractice = () =>
  user.call(endpoints.deletePractice, { params: { date }, body: createEditStamp(server) });
const listMinutes = async (reader = user) =>
  (await reader.call(endpoints.listPracticeEntries, {})).items.map(({ minutes }) => minutes);

test('30 and 20 minutes, each replayed, give one entry of 50', async () => {
  const edits = [buildEdit(30), buildEdit(20)];
  await Promise.all([...edits, ...edits, ...edits].reverse().map(addPractice));
  expect(await listMinutes()).toEqual([50]);
});

test.each([0, 1441, 2.5])('%d minutes are refused', async (minutes) => {
  await expect(addPractice(buildEdit(minutes))).rejects.toHaveProperty('fields.minutes');
});

test('a total over 1440 minutes is refused and the entry is kept', async () => {
  await addPractice(buildEdit(1400));
  await expect(addPractice(buildEdit(41))).rejects.toHaveProperty('fields.minutes');
  expect(await listMinutes()).toEqual([1400]);
});

test('a date is refused once it is in the future in every time zone', async () => {
  await expect(addPractice(buildEdit(5, { date: '2027-01-12' }))).resolves.toMatchObject({
    minutes: 5,
  });
  await expect(addPractice(buildEdit(5, { date: '2027-01-13' }))).rejects.toHaveProperty(
    'fields.date',
  );
});

test('a correction replaces the entry', async () => {
  await addPractice(buildEdit(300));
  await correctPractice(buildEdit(30));
  expect(await listMinutes()).toEqual([30]);
});

test('an older correction does not restore a deleted entry', async () => {
  await addPractice(buildEdit(10));
  const olderCorrection = buildEdit(20);
  await deletePractice();
  await correctPractice(olderCorrection);
  expect(await listMinutes()).toEqual([]);
});

test('entries are private', async () => {
  await addPractice(buildEdit(10));
  expect(await listMinutes(await createUser(server))).toEqual([]);
});
