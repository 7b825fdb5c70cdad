import { endpoints } from '@ripieno/core';
import {
  createSeries,
  getEvent,
  listUpcomingEvents,
  updateEvent,
} from '@ripieno/test/support/events';
import {
  createEditStamp,
  createEvent,
  createGroup,
  createMember,
  saveRsvp,
} from '@ripieno/test/support/factories';
import { beforeEach, describe, expect, test } from 'vitest';
import { server } from './server';

let group, member;
beforeEach(async () => {
  group = await createGroup(server);
  member = await createMember(server, group);
});

/** By default it covers the second and third event of the default series. */
function createAbsence(input) {
  server.clock.advanceTime({ seconds: 1 });
  return member.call(endpoints.createAbsence, {
    body: { startsOn: '2027-01-19', endsOn: '2027-01-26', ...input },
  });
}
const deleteAbsence = (absence, user = member) =>
  user.call(endpoints.deleteAbsence, { params: { absenceId: absence.id } });
const listAnswers = async (ofGroup = group) =>
  (await listUpcomingEvents(member, ofGroup)).map((event) => event.myAnswer);
const joinGroup = (other) => member.call(endpoints.joinGroup, { body: { code: other.inviteCode } });

test('an absence answers no from its first day to its last, replacing earlier answers', async () => {
  const events = await createSeries(group);
  await saveRsvp(server, member, events[1].id, 'yes');
  await createAbsence();
  expect(await listAnswers()).toEqual([null, 'no', 'no', null]);
});

test('an absence answers events that are added later, with its reason', async () => {
  await createAbsence({ reason: 'Skiing' });
  const events = await createSeries(group);
  expect(await getEvent(member, events[1].id)).toMatchObject({
    myAnswer: 'no',
    myReason: 'Skiing',
    rsvpCounts: { no: 1, noReply: 1 },
  });
});

test('an absence answers the events of a group that is joined later', async () => {
  const otherGroup = await createGroup(server);
  await createSeries(otherGroup);
  await createAbsence();
  await joinGroup(otherGroup);
  expect(await listAnswers(otherGroup)).toEqual([null, 'no', 'no', null]);
});

test('an absence from one group leaves the others alone', async () => {
  const otherGroup = await createGroup(server);
  await joinGroup(otherGroup);
  await createSeries(group);
  await createAbsence({ groupId: otherGroup.id });
  expect(await listAnswers()).toEqual([null, null, null, null]);
});

test('dates are read in the group’s time zone', async () => {
  const sydneyGroup = await createGroup(server, { timeZone: 'Australia/Sydney' });
  await joinGroup(sydneyGroup);
  await createAbsence();
  for (const date of ['2027-01-19', '2027-01-27']) {
    await createEvent(server, sydneyGroup, { startsAt: `${date}T09:00`, endsAt: `${date}T10:00` });
  }
  expect(await listAnswers(sydneyGroup)).toEqual(['no', null]);
});

test('a new time zone answers events by their new date', async () => {
  await createAbsence();
  for (const date of ['2027-01-18', '2027-01-26']) {
    await createEvent(server, group, { startsAt: `${date}T19:30`, endsAt: `${date}T21:30` });
  }
  await group.manager.call(endpoints.updateGroupSettings, {
    params: group.params,
    body: { timeZone: 'Asia/Seoul' },
  });
  expect(await listAnswers()).toEqual(['no', null]);
});

test('a later answer overrides the absence, also after the event is edited', async () => {
  const events = await createSeries(group);
  await createAbsence();
  await saveRsvp(server, member, events[1].id, 'yes');
  await updateEvent(group, events[1].id, { title: 'Tutti' });
  expect(await listAnswers()).toEqual([null, 'yes', 'no', null]);
});

describe('answers given before an absence, in any order of arrival', () => {
  let eventId, absence, writes;
  beforeEach(async () => {
    eventId = (await createSeries(group))[1].id;
    const queueAnswer = (reply) => {
      const body = { ...reply, ...createEditStamp(server) };
      return () => member.call(endpoints.saveRsvp, { params: { eventId }, body });
    };
    writes = {
      no: queueAnswer({ answer: 'no', reason: 'Night shift' }),
      laterYes: queueAnswer({ answer: 'yes' }),
      lastNo: queueAnswer({ answer: 'no', reason: 'Exam' }),
      absence: async () => (absence = await createAbsence({ reason: 'Skiing' })),
    };
  });

  test.each([
    ['laterYes', 'lastNo', 'absence'],
    ['lastNo', 'absence', 'laterYes'],
    ['laterYes', 'absence', 'lastNo'],
    ['absence', 'lastNo', 'laterYes'],
  ])('%s, %s, %s: the member’s own no outlives the absence', async (...order) => {
    for (const name of order) await writes[name]();
    await deleteAbsence(absence);
    expect(await getEvent(member, eventId)).toMatchObject({ myAnswer: 'no', myReason: 'Exam' });
  });

  test.each([
    ['no', 'absence', 'laterYes'],
    ['laterYes', 'absence', 'no'],
    ['absence', 'no', 'laterYes'],
    ['absence', 'laterYes', 'no'],
  ])('%s, %s, %s: the absence replaces the yes', async (...order) => {
    for (const name of order) await writes[name]();
    expect(await getEvent(member, eventId)).toMatchObject({
      myAnswer: 'no',
      myReason: 'Skiing',
      rsvpCounts: { yes: 0, no: 1 },
    });
  });
});

test('events that move out of or into an absence are answered by their new date', async () => {
  const events = await createSeries(group);
  await createAbsence();
  await updateEvent(group, events[0].id, {
    startsAt: '2027-01-20T19:30',
    endsAt: '2027-01-20T21:30',
    scope: 'following',
  });
  expect(await listAnswers()).toEqual(['no', null, null, null]);
});

test('deleting an absence withdraws only the answers that it gave', async () => {
  const events = await createSeries(group);
  const absence = await createAbsence();
  await saveRsvp(server, member, events[2].id, 'no');
  await deleteAbsence(absence);
  expect(await listAnswers()).toEqual([null, null, 'no', null]);
});

test('deleting an absence keeps the answers that another one covers', async () => {
  await createSeries(group);
  await createAbsence({ startsOn: '2027-01-26', endsOn: '2027-02-02' });
  await deleteAbsence(await createAbsence());
  expect(await listAnswers()).toEqual([null, null, 'no', 'no']);
});

test('deleting an absence keeps the answers of events that have started', async () => {
  const events = await createSeries(group);
  const absence = await createAbsence();
  server.clock.setTime(events[1].startsAt);
  await deleteAbsence(absence);
  expect((await getEvent(member, events[1].id)).myAnswer).toBe('no');
});

test('another user cannot delete an absence', async () => {
  await expect(deleteAbsence(await createAbsence(), group.manager)).rejects.toMatchObject({
    status: 404,
  });
});

test('an absence cannot name a group that is not mine', async () => {
  const { id: groupId } = await createGroup(server);
  await expect(createAbsence({ groupId })).rejects.toMatchObject({
    fields: { groupId: expect.any(String) },
  });
});

test.each([
  ['ends before it starts', { endsOn: '2027-01-18' }],
  ['lasts over a year', { endsOn: '2028-02-01' }],
  ['is over', { startsOn: '2027-01-01', endsOn: '2027-01-05' }],
])('an absence that %s is refused', async (_name, input) => {
  await expect(createAbsence(input)).rejects.toMatchObject({
    fields: { endsOn: expect.any(String) },
  });
});
