import { endpoints } from '@ripieno/core';
import { getEvent, listEventNotifications, updateEvent } from '@ripieno/test/support/events';
import {
  createEditStamp,
  createEvent,
  createGroup,
  createMember,
  createUser,
  saveRsvp,
  signInUser,
} from '@ripieno/test/support/factories';
import { beforeEach, describe, expect, test } from 'vitest';
import { runTransaction } from '../src/context';
import { sendRsvpRemindersJob } from '../src/services/events/reminders';
import { activateMembership } from '../src/services/members/membership';
import { server } from './server';

let group, violist, cellist, oboist;
beforeEach(async () => {
  group = await createGroup(server);
  violist = await createMember(server, group, { part: 'Viola' });
  cellist = await createMember(server, group, { part: 'Cello' });
  oboist = await createMember(server, group, { part: 'Oboe' });
});

const createSectional = (input) =>
  createEvent(server, group, {
    audience: 'parts',
    audienceParts: ['Double bass', 'Cello', 'Viola'],
    ...input,
  });
const getReplies = (user, event) =>
  user.call(endpoints.getEventReplies, { params: { eventId: event.id } });
const saveReason = (user, event, answer, reason) =>
  user.call(endpoints.saveRsvp, {
    params: { eventId: event.id },
    body: { answer, reason, ...createEditStamp(server) },
  });
const countNotifications = async () => {
  const [viola, cello, oboe] = await Promise.all(
    [violist, cellist, oboist].map(listEventNotifications),
  );
  return { violist: viola.length, cellist: cello.length, oboist: oboe.length };
};

describe('audience', () => {
  test('only the chosen parts are counted', async () => {
    expect((await createSectional()).rsvpCounts.noReply).toBe(2);
  });

  test('only the chosen people are called', async () => {
    const event = await createEvent(server, group, {
      audience: 'people',
      audienceUserIds: [oboist.id],
    });
    expect((await getEvent(oboist, event.id)).isCalled).toBe(true);
    expect((await getEvent(violist, event.id)).isCalled).toBe(false);
  });

  test('someone outside the group cannot be called', async () => {
    const audienceUserIds = [(await createUser(server)).id];
    await expect(
      createEvent(server, group, { audience: 'people', audienceUserIds }),
    ).rejects.toMatchObject({ fields: { audienceUserIds: expect.any(String) } });
  });

  test('a member who is not called cannot answer', async () => {
    const event = await createSectional();
    await expect(saveRsvp(server, oboist, event.id, 'yes')).rejects.toMatchObject({
      code: 'not_called',
    });
  });

  test('a cancellation notifies only those called', async () => {
    await updateEvent(group, (await createSectional()).id, { isCancelled: true });
    expect(await countNotifications()).toEqual({ violist: 1, cellist: 1, oboist: 0 });
  });

  test('a new audience notifies those added and those dropped', async () => {
    await updateEvent(group, (await createSectional()).id, {
      audience: 'parts',
      audienceParts: ['Viola', 'Oboe'],
    });
    expect(await listEventNotifications(oboist)).toMatchObject([
      { title: 'You’re now called: Tutti rehearsal' },
    ]);
    expect(await listEventNotifications(cellist)).toMatchObject([
      { title: 'You’re no longer needed: Tutti rehearsal' },
    ]);
    expect(await listEventNotifications(violist)).toEqual([]);
  });
});

describe('a guest tied to a performance', () => {
  let guest, concert, otherEvent;
  beforeEach(async () => {
    guest = await createUser(server);
    concert = await createEvent(server, group, { type: 'performance' });
    otherEvent = await createEvent(server, group);
    const membership = {
      groupId: group.id,
      userId: guest.id,
      role: 'member',
      part: 'Harp',
      isGuest: true,
      guestPerformanceId: concert.performanceId,
    };
    await runTransaction(server.context, (transaction) =>
      activateMembership(transaction, membership),
    );
  });

  test('has only its events in the merged schedule', async () => {
    expect((await guest.call(endpoints.listMyEvents, { query: {} })).items).toMatchObject([
      { id: concert.id },
    ]);
  });

  test('cannot read the replies of another event', async () => {
    await expect(getReplies(guest, otherEvent)).rejects.toMatchObject({ status: 404 });
  });

  test('cannot answer another event', async () => {
    await expect(saveRsvp(server, guest, otherEvent.id, 'yes')).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('replies by part', () => {
  test('parts come in score order, with those that nobody plays', async () => {
    const event = await createSectional();
    await saveRsvp(server, violist, event.id, 'maybe');
    expect((await getReplies(oboist, event)).parts).toMatchObject([
      { part: 'Viola', rsvpCounts: { yes: 0, maybe: 1, no: 0, noReply: 0 } },
      { part: 'Cello', rsvpCounts: { yes: 0, maybe: 0, no: 0, noReply: 1 } },
      { part: 'Double bass', rsvpCounts: { yes: 0, maybe: 0, no: 0, noReply: 0 } },
    ]);
  });

  test('parts add up to the event’s counts, including members with no part', async () => {
    const event = await createEvent(server, group);
    await saveRsvp(server, violist, event.id, 'no');
    const { rsvpCounts } = await saveRsvp(server, group.manager, event.id, 'yes');
    const { parts } = await getReplies(oboist, event);
    for (const [key, expected] of Object.entries(rsvpCounts)) {
      expect(parts.reduce((sum, part) => sum + part.rsvpCounts[key], 0)).toBe(expected);
    }
  });

  test('a manager sees names and reasons', async () => {
    const event = await createSectional();
    await saveReason(violist, event, 'no', 'Night shift');
    expect((await getReplies(group.manager, event)).parts[0].members).toEqual([
      { userId: violist.id, displayName: violist.displayName, answer: 'no', reason: 'Night shift' },
    ]);
  });

  test('another member sees neither names nor reasons', async () => {
    const event = await createSectional();
    await saveReason(violist, event, 'no', 'Night shift');
    const responses = JSON.stringify([
      await getReplies(cellist, event),
      await getEvent(cellist, event.id),
    ]);
    expect(responses).not.toContain('Night shift');
    expect(responses).not.toContain(violist.id);
  });

  test('a yes has no reason', async () => {
    expect(await saveReason(violist, await createSectional(), 'yes', 'Night shift')).toMatchObject({
      myReason: '',
    });
  });
});

describe('nudges', () => {
  const sendNudge = (event) =>
    group.manager.call(endpoints.sendNudge, { params: { eventId: event.id } });

  test('a nudge reaches only those called who have not replied', async () => {
    const event = await createSectional();
    await saveRsvp(server, violist, event.id, 'maybe');
    expect(await sendNudge(event)).toEqual({ recipientCount: 1 });
    expect(await countNotifications()).toEqual({ violist: 0, cellist: 1, oboist: 0 });
  });

  test('a second nudge within an hour is refused', async () => {
    const event = await createSectional();
    await sendNudge(event);
    server.clock.advanceTime({ minutes: 59 });
    await expect(sendNudge(event)).rejects.toMatchObject({ code: 'recently_nudged' });
  });

  test('a cancelled event cannot be nudged', async () => {
    const event = await updateEvent(group, (await createSectional()).id, { isCancelled: true });
    await expect(sendNudge(event)).rejects.toMatchObject({ code: 'event_cancelled' });
  });
});

describe('the automatic reminder', () => {
  let event;
  beforeEach(async () => {
    event = await createSectional({ startsAt: '2027-01-19T19:30', endsAt: '2027-01-19T21:30' });
    await saveRsvp(server, violist, event.id, 'yes');
  });

  async function countRemindersAt(time) {
    server.clock.setTime(time);
    await server.runDueJobs();
    return (await listEventNotifications(cellist)).filter(({ kind }) => kind === 'reminder').length;
  }

  test('is due at 10:00 two days before the event', async () => {
    expect(await countRemindersAt('2027-01-17T09:59:00Z')).toBe(0);
    expect(await countRemindersAt('2027-01-17T10:00:00Z')).toBe(1);
  });

  test.each([
    ['forward', '2027-03-30', '2027-03-28T08:59:00Z', '2027-03-28T09:00:00Z'],
    ['back', '2027-11-02', '2027-10-31T09:59:00Z', '2027-10-31T10:00:00Z'],
  ])('is due at 10:00 on the day the clocks go %s', async (_direction, date, earlyAt, dueAt) => {
    await updateEvent(group, event.id, { startsAt: `${date}T19:30`, endsAt: `${date}T21:30` });
    server.clock.setTime(earlyAt);
    cellist = await signInUser(server, cellist.email);
    expect(await countRemindersAt(earlyAt)).toBe(0);
    expect(await countRemindersAt(dueAt)).toBe(1);
  });

  test('is due at 10:00 in the group’s new time zone', async () => {
    await group.manager.call(endpoints.updateGroupSettings, {
      params: group.params,
      body: { timeZone: 'Europe/Berlin' },
    });
    expect(await countRemindersAt('2027-01-17T08:59:00Z')).toBe(0);
    expect(await countRemindersAt('2027-01-17T09:00:00Z')).toBe(1);
  });

  test('is due the day before a reply-by date', async () => {
    await updateEvent(group, event.id, { replyBy: '2027-01-14' });
    expect(await countRemindersAt('2027-01-13T10:00:00Z')).toBe(1);
  });

  test('reaches only those called who have not replied, once, when it runs late and twice', async () => {
    server.clock.setTime('2027-01-19T12:00:00Z');
    await Promise.all([
      server.runDueJobs(),
      sendRsvpRemindersJob.run(server.context, group.params),
    ]);
    expect(await countNotifications()).toEqual({ violist: 0, cellist: 1, oboist: 0 });
  });

  test('follows an event that has moved', async () => {
    await updateEvent(group, event.id, {
      startsAt: '2027-01-26T19:30',
      endsAt: '2027-01-26T21:30',
    });
    expect(await countRemindersAt('2027-01-17T10:00:00Z')).toBe(0);
    expect(await countRemindersAt('2027-01-24T10:00:00Z')).toBe(1);
  });

  test('is sent for each later event in turn', async () => {
    await createSectional({ startsAt: '2027-01-26T19:30', endsAt: '2027-01-26T21:30' });
    expect(await countRemindersAt('2027-01-17T10:00:00Z')).toBe(1);
    expect(await countRemindersAt('2027-01-24T10:00:00Z')).toBe(2);
  });

  test('is not sent for a cancelled event', async () => {
    await updateEvent(group, event.id, { isCancelled: true });
    expect(await countRemindersAt('2027-01-17T10:00:00Z')).toBe(0);
  });

  test('is not sent once answers have closed', async () => {
    expect(await countRemindersAt(event.startsAt)).toBe(0);
  });
});
