import { endpoints } from '@ripieno/core';
import {
  createEditStamp,
  createEvent,
  createGroup,
  createMember,
  saveRsvp,
} from '@ripieno/test/support/factories';
import { removeMember } from '@ripieno/test/support/members';
import { openSocket } from '@ripieno/test/support/socketClient';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { createReplayArbitrary } from './replay';
import { server } from './server';

let group, member, event;
beforeEach(async () => {
  group = await createGroup(server);
  member = await createMember(server, group);
  event = await createEvent(server, group);
});

const putRsvp = (body, user = member) =>
  user.call(endpoints.saveRsvp, { params: { eventId: event.id }, body });
const getEvent = (user) => user.call(endpoints.getEvent, { params: { eventId: event.id } });

test('new counts reach other members’ sockets', async () => {
  const socket = await openSocket(server.url, group.manager.token);
  await saveRsvp(server, member, event.id, 'yes');
  const rsvpCounts = { yes: 1, maybe: 0, no: 0, noReply: 1 };
  await expect
    .poll(() => socket.messages)
    .toContainEqual({ type: 'rsvpCounts', eventId: event.id, rsvpCounts });
});

test('answers lock at the start, by the time of arrival', async () => {
  const stamp = createEditStamp(server);
  server.clock.setTime(event.startsAt);
  await expect(putRsvp({ answer: 'yes', ...stamp })).rejects.toMatchObject({
    status: 422,
    code: 'rsvp_locked',
  });
});

test('a repeated clientId succeeds and changes nothing, even after the lock', async () => {
  const stamp = createEditStamp(server);
  await putRsvp({ answer: 'yes', ...stamp });
  server.clock.setTime(event.endsAt);
  expect(await putRsvp({ answer: 'no', ...stamp })).toMatchObject({ myAnswer: 'yes' });
});

test('two users can use the same clientId', async () => {
  const body = { answer: 'yes', ...createEditStamp(server) };
  await putRsvp(body);
  expect((await putRsvp(body, group.manager)).rsvpCounts.yes).toBe(2);
});

test('an editedAt in the future does not block later edits', async () => {
  await putRsvp({ answer: 'yes', clientId: 'fast-clock', editedAt: '2028-01-11T12:00:00Z' });
  server.clock.advanceTime({ seconds: 1 });
  expect(await saveRsvp(server, member, event.id, 'no')).toMatchObject({ myAnswer: 'no' });
});

test('concurrent answers are all counted', async () => {
  const members = await Promise.all(Array.from({ length: 12 }, () => createMember(server, group)));
  await Promise.all(members.map((user) => saveRsvp(server, user, event.id, 'yes')));
  expect((await getEvent(member)).rsvpCounts).toEqual({ yes: 12, maybe: 0, no: 0, noReply: 2 });
});

test('one member’s concurrent changes of mind count once', async () => {
  const answers = ['yes', 'no', 'yes', 'no', 'yes', 'maybe'];
  await Promise.all(answers.map((answer) => saveRsvp(server, member, event.id, answer)));
  expect((await getEvent(member)).rsvpCounts).toEqual({ yes: 0, maybe: 1, no: 0, noReply: 1 });
});

test('a removed member leaves the counts of upcoming events', async () => {
  await saveRsvp(server, member, event.id, 'yes');
  await removeMember(group, member);
  expect((await getEvent(group.manager)).rsvpCounts).toEqual({
    yes: 0,
    maybe: 0,
    no: 0,
    noReply: 1,
  });
});

test('a removed member stays in the counts of past events', async () => {
  await saveRsvp(server, member, event.id, 'yes');
  server.clock.setTime(event.endsAt);
  await removeMember(group, member);
  expect((await getEvent(group.manager)).rsvpCounts.yes).toBe(1);
});

test('answers replayed in any order and any number of times end with the latest edit', async () => {
  const replays = createReplayArbitrary(
    fc.record({ answer: fc.constantFrom('yes', 'maybe', 'no') }),
  );
  const property = fc.asyncProperty(replays, async ({ edits, deliveries }) => {
    const user = await createMember(server, group);
    await Promise.all(deliveries.map((edit) => putRsvp(edit, user)));
    expect((await getEvent(user)).myAnswer).toBe(edits.at(-1).answer);
  });
  await fc.assert(property, { numRuns: 25 });
});
