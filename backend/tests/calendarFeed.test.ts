import { endpoints } from '@ripieno/core';
import { createSeries, updateEvent } from '@ripieno/test/support/events';
import { createEvent, createGroup, createMember } from '@ripieno/test/support/factories';
import { removeMember } from '@ripieno/test/support/members';
import Fastify from 'fastify';
import ICAL from 'ical.js';
import { beforeEach, expect, test } from 'vitest';
import { getLoggerOptions } from '../src/logging';
import { server } from './server';

let group, member, feedUrl;
beforeEach(async () => {
  group = await createGroup(server);
  member = await createMember(server, group, { part: 'Viola' });
  feedUrl = (await member.call(endpoints.createCalendarFeed, {})).url;
});

async function readFeed() {
  const calendar = new ICAL.Component(ICAL.parse(await (await fetch(feedUrl)).text()));
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, location, description, startDate, endDate } = new ICAL.Event(
      component,
    );
    const status = component.getFirstPropertyValue('status');
    return {
      uid,
      sequence,
      summary,
      location,
      description,
      status,
      start: startDate.toString(),
      end: endDate.toString(),
    };
  });
}

test('times are in UTC on both sides of a clock change', async () => {
  await createSeries(group, {
    startsAt: '2027-03-23T19:30',
    endsAt: '2027-03-23T21:30',
    until: '2027-03-30',
  });
  expect(await readFeed()).toMatchObject([
    { start: '2027-03-23T19:30:00Z', end: '2027-03-23T21:30:00Z' },
    { start: '2027-03-30T18:30:00Z', end: '2027-03-30T20:30:00Z' },
  ]);
});

test('a moved event keeps its UID and has a higher sequence', async () => {
  const event = await createEvent(server, group);
  const [{ uid, sequence }] = await readFeed();
  await updateEvent(group, event.id, { startsAt: '2027-01-20T19:00', endsAt: '2027-01-20T21:00' });
  expect(await readFeed()).toMatchObject([
    { uid, sequence: sequence + 1, start: '2027-01-20T19:00:00Z' },
  ]);
});

test('a cancelled event stays in the feed as cancelled', async () => {
  const event = await createEvent(server, group);
  const [{ uid, sequence }] = await readFeed();
  await updateEvent(group, event.id, { isCancelled: true });
  expect(await readFeed()).toMatchObject([
    {
      uid,
      sequence: sequence + 1,
      status: 'CANCELLED',
      summary: 'Cancelled: Tutti rehearsal · Harbour Sinfonia',
    },
  ]);
});

test('long text with separators, line breaks and Hangul survives the round trip', async () => {
  const notes = `Stands, mutes; pencils\nEND:VEVENT\n${'정기 연주회 🎻 '.repeat(30).trim()}`;
  await createEvent(server, group, { notes, address: '1 Mill Lane, Bristol' });
  expect(await readFeed()).toMatchObject([
    {
      description: expect.stringContaining(notes),
      location: 'St Anne’s Hall, 1 Mill Lane, Bristol',
    },
  ]);
});

test('control characters, which iCalendar forbids, are left out', async () => {
  await createEvent(server, group, { notes: 'Bring\u000b stands' });
  expect(await readFeed()).toMatchObject([
    { description: expect.stringContaining('Bring stands') },
  ]);
});

test('events that I am not called to are left out', async () => {
  await createEvent(server, group, { audience: 'parts', audienceParts: ['Oboe'] });
  expect(await readFeed()).toEqual([]);
});

test('a removed member’s feed loses the group’s events at once', async () => {
  await createEvent(server, group);
  await removeMember(group, member);
  expect(await readFeed()).toEqual([]);
});

test('only its owner can read the address again', async () => {
  expect(await member.call(endpoints.getCalendarFeed, {})).toEqual({ url: feedUrl });
  expect(await group.manager.call(endpoints.getCalendarFeed, {})).toEqual({ url: null });
});

test.each([
  ['replaced', endpoints.createCalendarFeed],
  ['turned off', endpoints.deleteCalendarFeed],
])('an address stops working once it is %s', async (_name, endpoint) => {
  await member.call(endpoint, {});
  expect((await fetch(feedUrl)).status).toBe(404);
});

test('the request log holds the path but not the token', async () => {
  const lines = [];
  const app = Fastify({
    logger: { ...getLoggerOptions('info'), stream: { write: (line) => lines.push(line) } },
  });
  const { pathname, search, searchParams } = new URL(feedUrl);
  await app.get(pathname, () => '').inject(pathname + search);
  expect(lines.join()).toContain(pathname);
  expect(lines.join()).not.toContain(searchParams.get('token'));
});
