import { endpoints } from '@ripieno/core';
import { saveMarks } from '@ripieno/test/support/attendance';
import {
  createSeries,
  getEvent,
  listEventNotifications,
  listUpcomingEvents,
  updateEvent,
} from '@ripieno/test/support/events';
import { createEvent, createGroup, createMember, saveRsvp } from '@ripieno/test/support/factories';
import { beforeEach, describe, expect, test } from 'vitest';
import { server } from './server';

let group, member;
beforeEach(async () => {
  group = await createGroup(server);
  member = await createMember(server, group);
});

const listValues = async (field) =>
  (await listUpcomingEvents(member, group)).map((event) => event[field]);
const listDates = (events) => events.map(({ startsAt }) => startsAt.slice(0, 10));
const createConcertOn = (date) =>
  createEvent(server, group, {
    type: 'performance',
    startsAt: `${date}T19:30`,
    endsAt: `${date}T21:30`,
  });

describe('creating a series', () => {
  test.each([
    [
      'Europe/Berlin',
      ['2027-01-12T19:30:00+01:00', '2027-03-30T19:30:00+02:00', '2027-11-02T19:30:00+01:00'],
    ],
    [
      'America/New_York',
      ['2027-01-12T19:30:00-05:00', '2027-03-16T19:30:00-04:00', '2027-11-09T19:30:00-05:00'],
    ],
    [
      'Australia/Sydney',
      ['2027-01-12T19:30:00+11:00', '2027-04-06T19:30:00+10:00', '2027-10-05T19:30:00+11:00'],
    ],
  ])('19:30 stays 19:30 across both clock changes in %s', async (timeZone, expectedChanges) => {
    const events = await createSeries(await createGroup(server, { timeZone }), {
      until: '2027-12-28',
    });
    const starts = events.map((event) => event.startsAt);
    expect(starts.map((time) => time.slice(11, 16))).toEqual(Array(51).fill('19:30'));
    expect(starts.filter((time, index) => time.slice(19) !== starts[index - 1]?.slice(19))).toEqual(
      expectedChanges,
    );
  });

  test('a first event given in UTC repeats on the group’s wall clock', async () => {
    const events = await createSeries(group, {
      startsAt: '2027-03-23T19:30:00Z',
      endsAt: '2027-03-23T21:30:00Z',
      until: '2027-03-30',
    });
    expect(events[1].startsAt).toBe('2027-03-30T19:30:00+01:00');
  });

  test('a fortnightly series includes its last date and omits skipped dates', async () => {
    const events = await createSeries(group, {
      everyWeeks: 2,
      until: '2027-02-23',
      skippedDates: ['2027-02-09'],
    });
    expect(listDates(events)).toEqual(['2027-01-12', '2027-01-26', '2027-02-23']);
  });

  test('the call, the reply-by date and an end after midnight move with each date', async () => {
    const events = await createSeries(group, {
      callAt: '2027-01-12T19:00',
      endsAt: '2027-01-13T00:30',
      replyBy: '2027-01-10',
    });
    expect(events[1]).toMatchObject({
      callAt: '2027-01-19T19:00:00+00:00',
      endsAt: '2027-01-20T00:30:00+00:00',
      replyBy: '2027-01-17',
    });
  });

  test('each concert of a series has its own performance', async () => {
    const events = await createSeries(group, { type: 'performance' });
    expect(new Set(events.map((event) => event.performanceId)).size).toBe(4);
  });

  test('a repeated clientId returns the same series', async () => {
    const [first, second] = await Promise.all(
      [1, 2].map(() => createSeries(group, { clientId: 'term' })),
    );
    expect(second).toEqual(first);
    expect(await listValues('id')).toHaveLength(4);
  });

  test('200 events are allowed', async () => {
    expect(await createSeries(group, { until: '2030-11-05' })).toHaveLength(200);
  });

  test.each([
    ['an end before the start', { endsAt: '2027-01-12T19:00' }, 'endsAt', 'after the start'],
    ['an event of over 14 days', { endsAt: '2027-01-27T19:00' }, 'endsAt', 'at most 14 days'],
    ['a call after the start', { callAt: '2027-01-12T20:00' }, 'callAt', 'after the start'],
    ['a reply-by date after the event', { replyBy: '2027-01-13' }, 'replyBy', 'after the event'],
    ['201 events', { until: '2030-11-12' }, 'until', '201 events'],
    ['a last date before the first', { until: '2027-01-11' }, 'until', 'before the first'],
    ['an interval of 0', { everyWeeks: 0 }, 'everyWeeks', '1 to 4'],
    [
      'skipping every date',
      { until: '2027-01-12', skippedDates: ['2027-01-12'] },
      'skippedDates',
      'at least one',
    ],
    [
      'a time that a later date lacks',
      { startsAt: '2027-03-14T01:30', endsAt: '2027-03-14T04:00', until: '2027-04-04' },
      'startsAt',
      'no 01:30 on Sun 28 Mar',
    ],
    ['an unknown part', { audience: 'parts', audienceParts: ['Kazoo'] }, 'audienceParts', 'Kazoo'],
  ])('%s is refused and creates nothing', async (_name, input, field, message) => {
    await expect(createSeries(group, input)).rejects.toMatchObject({
      status: 422,
      fields: { [field]: expect.stringContaining(message) },
    });
    expect(await listValues('id')).toEqual([]);
  });

  test('dates after the chosen concert are not rehearsals for it', async () => {
    const { performanceId } = await createConcertOn('2027-01-23');
    const events = await createSeries(group, { performanceId });
    expect(events.map((event) => event.performanceId)).toEqual([
      performanceId,
      performanceId,
      null,
      null,
    ]);
  });

  test('an announced series notifies a member once', async () => {
    await createSeries(group, { isAnnounced: true });
    expect(await listEventNotifications(member)).toMatchObject([
      { title: 'New in the schedule: Tutti rehearsal (4 dates)' },
    ]);
  });
});

describe('changing a series', () => {
  let events;
  beforeEach(async () => {
    events = await createSeries(group);
  });

  const MOVE_TO_WEDNESDAY = { startsAt: '2027-01-20T19:00', endsAt: '2027-01-20T21:00' };
  const updateFollowing = (event, body) =>
    updateEvent(group, event.id, { ...body, scope: 'following' });
  const deleteEvent = (event, scope) =>
    group.manager.call(endpoints.deleteEvent, { params: { eventId: event.id }, query: { scope } });

  test('an edit affects one event by default', async () => {
    await updateEvent(group, events[1].id, { dress: 'Black' });
    expect(await listValues('dress')).toEqual(['', 'Black', '', '']);
  });

  test('a move applies to the event and those following', async () => {
    await updateFollowing(events[1], MOVE_TO_WEDNESDAY);
    expect(await listValues('startsAt')).toEqual([
      '2027-01-12T19:30:00+00:00',
      '2027-01-20T19:00:00+00:00',
      '2027-01-27T19:00:00+00:00',
      '2027-02-03T19:00:00+00:00',
    ]);
  });

  test('a new time holds on both sides of a clock change', async () => {
    const [first, second] = await createSeries(group, {
      startsAt: '2027-03-23T19:30',
      endsAt: '2027-03-23T21:30',
      until: '2027-03-30',
    });
    await updateFollowing(first, { startsAt: '2027-03-23T19:00' });
    expect((await getEvent(member, second.id)).startsAt).toBe('2027-03-30T19:00:00+01:00');
  });

  test('answers survive a move', async () => {
    await saveRsvp(server, member, events[2].id, 'yes');
    await updateFollowing(events[1], MOVE_TO_WEDNESDAY);
    expect(await listValues('myAnswer')).toEqual([null, null, 'yes', null]);
  });

  test('following events keep the fields that were not edited', async () => {
    await updateEvent(group, events[2].id, { notes: 'Bring mutes' });
    await updateFollowing(events[0], { venue: 'Town Hall' });
    expect(await getEvent(member, events[2].id)).toMatchObject({
      venue: 'Town Hall',
      notes: 'Bring mutes',
    });
  });

  test('following events that have started are unchanged', async () => {
    server.clock.setTime('2027-01-20T12:00:00Z');
    await updateFollowing(events[0], { venue: 'Town Hall' });
    expect((await getEvent(member, events[1].id)).venue).toBe('St Anne’s Hall');
  });

  test('cancelled events stay in the schedule', async () => {
    await updateFollowing(events[2], { isCancelled: true });
    expect(await listValues('isCancelled')).toEqual([false, false, true, true]);
  });

  test('choosing a concert for those following stops at its date', async () => {
    const { performanceId } = await createConcertOn('2027-01-30');
    await updateFollowing(events[1], { performanceId });
    const rehearsals = await Promise.all(events.map(({ id }) => getEvent(member, id)));
    expect(rehearsals.map((event) => event.performanceId)).toEqual([
      null,
      performanceId,
      performanceId,
      null,
    ]);
  });

  test('a change to several events notifies a member once', async () => {
    await updateFollowing(events[1], MOVE_TO_WEDNESDAY);
    expect(await listEventNotifications(member)).toMatchObject([
      {
        title: 'New date: Tutti rehearsal (3 dates)',
        body: 'Moved from Tue 19 Jan to Wed 20 Jan · 19:00–21:00 · St Anne’s Hall · and 2 more dates until Wed 3 Feb',
      },
    ]);
  });

  test('a move within the day is announced as a new time', async () => {
    await updateEvent(group, events[0].id, { startsAt: '2027-01-12T19:00' });
    expect(await listEventNotifications(member)).toMatchObject([
      { title: 'New time: Tutti rehearsal', body: 'Tue 12 Jan · 19:00–21:30 · St Anne’s Hall' },
    ]);
  });

  test('deleting those following removes only the cancelled ones', async () => {
    await updateFollowing(events[1], { isCancelled: true });
    await updateEvent(group, events[3].id, { isCancelled: false });
    await deleteEvent(events[1], 'following');
    expect(await listValues('id')).toEqual([events[0].id, events[3].id]);
  });

  test('an event cannot be deleted before it is cancelled', async () => {
    await expect(deleteEvent(events[0])).rejects.toMatchObject({ code: 'event_in_use' });
  });

  test('an event with attendance marks cannot be deleted', async () => {
    await saveMarks(server, group, events[0].id, { [member.id]: 'present' });
    await updateEvent(group, events[0].id, { isCancelled: true });
    await expect(deleteEvent(events[0])).rejects.toMatchObject({ code: 'event_in_use' });
  });
});
