import { endpoints } from '@ripieno/core';
import { MARKS } from '@ripieno/core/contracts/attendance';
import { splitIntoChunks } from '@ripieno/core/rules/collections';
import { insertMembers, saveMarks } from '@ripieno/test/support/attendance';
import {
  createEditStamp,
  createEvent,
  createGroup,
  createMember,
  createUser,
} from '@ripieno/test/support/factories';
import { removeMember } from '@ripieno/test/support/members';
import { openSocket } from '@ripieno/test/support/socketClient';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { createReplayArbitrary } from './replay';
import { server } from './server';

let group, oboist, cellist, event;
beforeEach(async () => {
  group = await createGroup(server);
  oboist = await createMember(server, group, { displayName: 'Tom Ellis', part: 'Oboe' });
  cellist = await createMember(server, group, { part: 'Cello' });
  event = await createEvent(server, group);
});

const getRollCall = () =>
  group.manager.call(endpoints.getRollCall, { params: { eventId: event.id } });
const putMarks = (marks, user = group.manager) =>
  user.call(endpoints.saveMarks, { params: { eventId: event.id }, body: { marks } });
const buildEdit = (user, mark) => ({ userId: user.id, mark, ...createEditStamp(server) });
const getMarks = async () =>
  Object.fromEntries((await getRollCall()).marks.map(({ userId, mark }) => [userId, mark]));

test('the roll call shows each member’s answer and reason', async () => {
  await oboist.call(endpoints.saveRsvp, {
    params: { eventId: event.id },
    body: { answer: 'no', reason: 'Night shift', ...createEditStamp(server) },
  });
  expect((await getRollCall()).members).toContainEqual({
    userId: oboist.id,
    displayName: 'Tom Ellis',
    part: 'Oboe',
    answer: 'no',
    reason: 'Night shift',
    isCalled: true,
    hasJoinedLater: false,
  });
});

test('someone who joins after the event is flagged in its open roll call', async () => {
  server.clock.advanceTime({ days: 3 });
  const newcomer = await createMember(server, group);
  const { members } = await getRollCall();
  expect(members.filter((member) => member.hasJoinedLater)).toMatchObject([
    { userId: newcomer.id },
  ]);
});

test('someone who joins after the event is left out of its locked roll call', async () => {
  server.clock.advanceTime({ days: 20 });
  const newcomer = await createMember(server, group);
  const { members } = await getRollCall();
  expect(members.map(({ userId }) => userId)).not.toContain(newcomer.id);
});

test('a member can neither read nor write the roll call', async () => {
  await expect(
    oboist.call(endpoints.getRollCall, { params: { eventId: event.id } }),
  ).rejects.toMatchObject({ status: 403 });
  await expect(putMarks([buildEdit(oboist, 'present')], oboist)).rejects.toMatchObject({
    status: 403,
  });
});

test('rows that are not sent stay unmarked', async () => {
  await putMarks([buildEdit(oboist, 'late')]);
  expect(await getMarks()).toEqual({ [oboist.id]: 'late' });
});

test('a cleared mark is not restored by an older edit that arrives later', async () => {
  const olderEdit = buildEdit(oboist, 'present');
  server.clock.advanceTime({ seconds: 1 });
  await putMarks([buildEdit(oboist, null)]);
  await putMarks([olderEdit]);
  expect(await getMarks()).toEqual({});
});

test('an editedAt in the future does not block later edits', async () => {
  await putMarks([{ ...buildEdit(oboist, 'absent'), editedAt: '2028-01-11T12:00:00Z' }]);
  server.clock.advanceTime({ seconds: 1 });
  await putMarks([buildEdit(oboist, 'late')]);
  expect(await getMarks()).toEqual({ [oboist.id]: 'late' });
});

test('marks are accepted until 14 days after the end, by the time of arrival', async () => {
  const edits = [buildEdit(oboist, 'present'), buildEdit(cellist, 'present')];
  server.clock.setTime(event.endsAt);
  server.clock.advanceTime({ days: 14 });
  await putMarks([edits[0]]);
  server.clock.advanceTime({ seconds: 1 });
  await expect(putMarks([edits[1]])).rejects.toMatchObject({
    status: 422,
    code: 'attendance_locked',
  });
});

test('a repeated clientId succeeds and changes nothing, even after the lock', async () => {
  const edit = buildEdit(oboist, 'present');
  await putMarks([edit]);
  server.clock.advanceTime({ days: 30 });
  expect(await putMarks([{ ...edit, mark: 'absent' }])).toEqual({ marks: [edit], refusal: null });
});

test('a cancelled event takes no marks', async () => {
  await group.manager.call(endpoints.updateEvent, {
    params: { eventId: event.id },
    body: { isCancelled: true },
  });
  await expect(putMarks([buildEdit(oboist, 'present')])).rejects.toMatchObject({
    code: 'event_cancelled',
  });
});

test('those not called are neither listed nor marked', async () => {
  event = await createEvent(server, group, { audience: 'parts', audienceParts: ['Cello'] });
  expect((await getRollCall()).members.map(({ userId }) => userId)).toEqual([cellist.id]);
  await expect(putMarks([buildEdit(oboist, 'absent')])).rejects.toMatchObject({
    status: 422,
    code: 'not_called',
  });
});

test('a member who was removed meanwhile does not lose the other marks of a batch', async () => {
  await removeMember(group, oboist);
  const { refusal } = await putMarks([buildEdit(oboist, 'present'), buildEdit(cellist, 'present')]);
  expect(refusal).toBe('Tom Ellis isn’t called to this event. The other marks were saved.');
  expect(await getMarks()).toEqual({ [cellist.id]: 'present' });
});

test('the refusal of a stranger’s id does not reveal their name', async () => {
  await expect(putMarks([buildEdit(await createUser(server), 'present')])).rejects.toMatchObject({
    status: 422,
    message: 'Only members who are called to this event can be marked.',
  });
});

test('a leaver’s mark stays listed and can be corrected', async () => {
  await putMarks([buildEdit(oboist, 'absent')]);
  await removeMember(group, oboist);
  await putMarks([buildEdit(oboist, 'excused')]);
  expect((await getRollCall()).members).toContainEqual(
    expect.objectContaining({ userId: oboist.id, isCalled: false }),
  );
  expect(await getMarks()).toEqual({ [oboist.id]: 'excused' });
});

test('marks reach a manager’s socket, and a member’s socket learns none of them', async () => {
  const managerSocket = await openSocket(server.url, group.manager.token);
  const memberSocket = await openSocket(server.url, oboist.token);
  const { marks } = await saveMarks(server, group, event.id, {
    [oboist.id]: 'late',
    [cellist.id]: 'absent',
  });
  await expect
    .poll(() => managerSocket.messages)
    .toContainEqual({ type: 'marks', eventId: event.id, marks });
  await expect
    .poll(() => memberSocket.messages)
    .toContainEqual({ type: 'invalidate', topics: ['attendance'] });
  expect(memberSocket.messages.map(({ type }) => type)).not.toContain('marks');
});

test('a batch of 500 marks with the longest clientIds is saved', async () => {
  const people = await insertMembers(server, group, 500);
  const edits = people.map((person) => ({
    ...buildEdit(person, 'present'),
    clientId: person.id.padEnd(100, '"'),
  }));
  expect((await putMarks(edits)).marks).toHaveLength(500);
});

test('marks replayed in any order, batching and number of times end with each latest edit', async () => {
  const replays = createReplayArbitrary(
    fc.record({ memberIndex: fc.nat(2), mark: fc.constantFrom(...MARKS, null) }),
  );
  const property = fc.asyncProperty(
    replays,
    fc.integer({ min: 1, max: 5 }),
    async ({ edits, deliveries }, batchSize) => {
      group = await createGroup(server);
      const people = await insertMembers(server, group, 3);
      event = await createEvent(server, group);

      const marks = deliveries.map((edit) => ({ ...edit, userId: people[edit.memberIndex].id }));
      await Promise.all(splitIntoChunks(marks, batchSize).map((batch) => putMarks(batch)));

      const latestMarks = new Map(
        edits.map(({ memberIndex, mark }) => [people[memberIndex].id, mark]),
      );
      expect(await getMarks()).toEqual(
        Object.fromEntries([...latestMarks].filter(([, mark]) => mark)),
      );
    },
  );
  await fc.assert(property, { numRuns: 25 });
});
