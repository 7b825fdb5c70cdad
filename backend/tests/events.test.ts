import { endpoints } from '@ripieno/core';
import { createEvent, createGroup, createMember } from '@ripieno/test/support/factories';
import { listInbox } from '@ripieno/test/support/inbox';
import { openSocket } from '@ripieno/test/support/socketClient';
import { createWork } from '@ripieno/test/support/works';
import { beforeEach, describe, expect, test } from 'vitest';
import { server } from './server';

let group, member;
beforeEach(async () => {
  group = await createGroup(server);
  member = await createMember(server, group);
});

const updateEvent = (event, body, user = group.manager) =>
  user.call(endpoints.updateEvent, { params: { eventId: event.id }, body });
const listEvents = (query) => member.call(endpoints.listEvents, { params: group.params, query });

describe('event times', () => {
  test('a time without an offset is the group’s wall clock', async () => {
    const event = await createEvent(server, group, {
      startsAt: '2027-07-06T19:30',
      endsAt: '2027-07-06T20:00:00Z',
    });
    expect(event).toMatchObject({
      startsAt: '2027-07-06T19:30:00+01:00',
      endsAt: '2027-07-06T21:00:00+01:00',
    });
  });

  test('a time that the clock change skips is refused', async () => {
    const times = { startsAt: '2027-03-28T01:30', endsAt: '2027-03-28T04:00' };
    await expect(createEvent(server, group, times)).rejects.toMatchObject({
      fields: { startsAt: expect.stringContaining('There is no 01:30') },
    });
  });

  test('a time that occurs twice is its first occurrence', async () => {
    const event = await createEvent(server, group, {
      startsAt: '2027-10-31T01:30',
      endsAt: '2027-10-31T04:00',
    });
    expect(event.startsAt).toBe('2027-10-31T01:30:00+01:00');
  });

  test('a call moves with the start', async () => {
    const event = await createEvent(server, group, { callAt: '2027-01-12T11:15' });
    const moved = await updateEvent(event, { startsAt: '2027-01-12T10:00' });
    expect(moved.callAt).toBe('2027-01-12T09:15:00+00:00');
  });

  test('an update cannot move the start past the end', async () => {
    const event = await createEvent(server, group);
    await expect(updateEvent(event, { startsAt: '2027-02-01T10:00' })).rejects.toMatchObject({
      fields: { endsAt: 'The end must be after the start.' },
    });
  });
});

describe('the schedule', () => {
  test('pages continue without gaps when events share a start', async () => {
    const events = await Promise.all([1, 2, 3].map(() => createEvent(server, group)));
    const firstPage = await listEvents({ limit: 2 });
    const secondPage = await listEvents({ limit: 2, cursor: firstPage.nextCursor });
    const listedIds = [...firstPage.items, ...secondPage.items].map((event) => event.id);
    expect(listedIds).toEqual(events.map((event) => event.id).sort());
    expect(secondPage.nextCursor).toBeNull();
  });

  test('an event is upcoming until it ends', async () => {
    await createEvent(server, group, { title: 'Running', hoursFromNow: -1 });
    await createEvent(server, group, { title: 'Ended', hoursFromNow: -3 });
    expect((await listEvents({ period: 'upcoming' })).items).toMatchObject([{ title: 'Running' }]);
    expect((await listEvents({ period: 'past' })).items).toMatchObject([{ title: 'Ended' }]);
  });

  test('a running event of the greatest length is still upcoming', async () => {
    await createEvent(server, group, { startsAt: '2026-12-28T12:01', endsAt: '2027-01-11T12:01' });
    expect((await listEvents({})).items).toHaveLength(1);
  });

  test('my merged schedule orders all my groups’ events and keeps each group’s time', async () => {
    const berlinGroup = await createGroup(server, { timeZone: 'Europe/Berlin' });
    await member.call(endpoints.joinGroup, { body: { code: berlinGroup.inviteCode } });
    await createEvent(server, group, { hoursFromNow: 48 });
    await createEvent(server, berlinGroup);
    await createEvent(server, await createGroup(server));
    expect((await member.call(endpoints.listMyEvents, { query: {} })).items).toMatchObject([
      { startsAt: '2027-01-12T13:00:00+01:00' },
      { startsAt: '2027-01-13T12:00:00+00:00' },
    ]);
  });

  test('a venue is remembered with the last address that it was given', async () => {
    await createEvent(server, group, { address: 'Old Road' });
    await createEvent(server, group, { address: 'Salisbury Road', hoursFromNow: 48 });
    await createEvent(server, group, { hoursFromNow: 72 });
    const { items } = await group.manager.call(endpoints.listVenues, { params: group.params });
    expect(items).toEqual([{ venue: 'St Anne’s Hall', address: 'Salisbury Road' }]);
  });

  test('a new venue does not inherit the previous address', async () => {
    const event = await createEvent(server, group, { address: 'Salisbury Road' });
    expect((await updateEvent(event, { venue: 'Town Hall' })).address).toBe('');
  });

  test('a plan cannot hold a work from outside the repertoire', async () => {
    const { id: workId, title } = await createWork(await createGroup(server));
    await expect(createEvent(server, group, { plan: [{ workId, title }] })).rejects.toMatchObject({
      fields: { plan: expect.any(String) },
    });
  });

  test('correcting a past event does not recount it against today’s roster', async () => {
    const event = await createEvent(server, group, { hoursFromNow: -48 });
    await createMember(server, group);
    expect((await updateEvent(event, { title: 'Tutti' })).rsvpCounts).toEqual(event.rsvpCounts);
  });

  test('a member cannot edit an event', async () => {
    const event = await createEvent(server, group);
    await expect(updateEvent(event, { title: 'Pub' }, member)).rejects.toMatchObject({
      status: 403,
    });
  });

  test('a rehearsal cannot belong to another group’s performance', async () => {
    const { performanceId } = await createEvent(server, await createGroup(server), {
      type: 'performance',
    });
    await expect(createEvent(server, group, { performanceId })).rejects.toMatchObject({
      status: 422,
    });
  });
});

describe('change notifications', () => {
  test('a cancellation is stored in the inbox and sent over the socket', async () => {
    const event = await createEvent(server, group);
    const socket = await openSocket(server.url, member.token);
    await updateEvent(event, { isCancelled: true });
    const [item] = await listInbox(member);
    expect(item).toMatchObject({
      title: 'Cancelled: Tutti rehearsal',
      link: `/events/${event.id}`,
      isRead: false,
    });
    await expect
      .poll(() => socket.messages)
      .toContainEqual(expect.objectContaining({ type: 'inboxItem', item }));
  });

  test('a new title notifies nobody', async () => {
    await updateEvent(await createEvent(server, group), { title: 'Tutti' });
    expect(await listInbox(member)).toEqual([]);
  });

  test('a respelled venue notifies nobody', async () => {
    const event = await createEvent(server, group, { venue: 'St Annes Hal' });
    await updateEvent(event, { venue: 'St Anne’s Hall' });
    expect(await listInbox(member)).toEqual([]);
  });

  test('a manager can declare a similar name to be a new venue', async () => {
    const event = await createEvent(server, group, { venue: 'St Mary’s' });
    await updateEvent(event, { venue: 'St Mark’s', isNewVenue: true });
    expect(await listInbox(member)).toMatchObject([{ title: 'New venue: Tutti rehearsal' }]);
  });

  test('an item can be marked as read', async () => {
    await updateEvent(await createEvent(server, group), { venue: 'Town Hall' });
    await member.call(endpoints.markInboxRead, { body: {} });
    expect(await listInbox(member)).toMatchObject([
      { title: 'New venue: Tutti rehearsal', isRead: true },
    ]);
  });
});
