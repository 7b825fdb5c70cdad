import { endpoints } from '@ripieno/core';
import type { PerformanceQuery } from '@ripieno/core/contracts/publicPerformances';
import { publishProgramme } from '@ripieno/test/support/browse';
import { createGroup, type TestGroup } from '@ripieno/test/support/factories';
import ICAL from 'ical.js';
import { beforeEach, describe, expect, test } from 'vitest';
import { performanceSearch } from '../src/db/schema/search';
import { server } from './server';

let group: TestGroup;

/** Reads every page. */
async function findTitles(query: PerformanceQuery): Promise<string[]> {
  const { items, nextCursor } = await server.anonymous.call(endpoints.searchPerformances, {
    query,
  });
  return [
    ...items.map(({ title }) => title),
    ...(nextCursor ? await findTitles({ ...query, cursor: nextCursor }) : []),
  ];
}

async function findHistoryTitles(q: string): Promise<string[]> {
  const { items } = await server.anonymous.call(endpoints.searchGroupPerformances, {
    params: group.params,
    query: { q, period: 'past' },
  });
  return items.map(({ title }) => title);
}

beforeEach(async () => {
  await server.context.db.delete(performanceSearch);
  group = await createGroup(server);
});

test.each(['bohemian', 'corn exch', 'harbour', 'dvorak 8', 'harbour dvroak', 'op88'])(
  '"%s" finds a performance',
  async (q) => {
    await publishProgramme(server, group, ['dvorak 8'], {
      title: 'Bohemian Spring',
      venue: 'Corn Exchange',
    });
    await publishProgramme(server, await createGroup(server, { name: 'Other' }), ['sibelius 2']);
    expect(await findTitles({ q })).toEqual(['Bohemian Spring']);
  },
);

describe('several words', () => {
  beforeEach(async () => {
    await publishProgramme(server, group, ['mozart k618', 'faure requiem'], { title: 'Apart' });
    await publishProgramme(server, group, ['mozart requiem'], { title: 'Together' });
  });

  test('are sought in one work', async () => {
    expect(await findTitles({ q: 'mozart requiem' })).toEqual(['Together']);
  });

  test('may span the programme when no work has them all', async () => {
    expect(await findTitles({ q: 'mozart faure' })).toEqual(['Apart']);
  });
});

describe('periods', () => {
  beforeEach(async () => {
    for (const days of [3, -1, 1, -3, 2, -2]) {
      await publishProgramme(server, group, ['coriolan'], {
        title: `Day ${days}`,
        hoursFromNow: days * 24,
      });
    }
  });

  test('upcoming performances come soonest first', async () => {
    expect(await findTitles({ limit: 2 })).toEqual(['Day 1', 'Day 2', 'Day 3']);
  });

  test('past performances come latest first', async () => {
    expect(await findTitles({ period: 'past', limit: 2 })).toEqual(['Day -1', 'Day -2', 'Day -3']);
  });

  test('a date range includes both of its days', async () => {
    expect(await findTitles({ from: '2027-01-13', to: '2027-01-14' })).toEqual(['Day 2', 'Day 3']);
  });
});

test('a date is the day in the group’s time zone', async () => {
  const seoulGroup = await createGroup(server, { timeZone: 'Asia/Seoul' });
  await publishProgramme(server, seoulGroup, ['coriolan'], {
    title: 'Morning',
    startsAt: '2027-02-02T08:00',
    endsAt: '2027-02-02T10:00',
  });
  expect(await findTitles({ from: '2027-02-02', to: '2027-02-02' })).toEqual(['Morning']);
  expect(await findTitles({ to: '2027-02-01' })).toEqual([]);
});

test('the region filter ignores case and accents', async () => {
  await publishProgramme(server, group, ['coriolan']);
  await publishProgramme(server, await createGroup(server, { region: 'Ynys Môn' }), ['coriolan'], {
    title: 'Island',
  });
  expect(await findTitles({ region: 'ynys mon' })).toEqual(['Island']);
});

test('only upcoming concerts follow the group to a new region', async () => {
  await publishProgramme(server, group, ['coriolan'], { title: 'Before', hoursFromNow: -100 });
  await publishProgramme(server, group, ['coriolan'], { title: 'After' });
  await group.manager.call(endpoints.updateGroupPage, {
    params: group.params,
    body: { region: 'Somerset' },
  });
  expect(await findTitles({ region: 'Somerset' })).toEqual(['After']);
  expect(await findTitles({ region: 'Bristol', period: 'past' })).toEqual(['Before']);
});

test('editing a concert’s event updates the search', async () => {
  const { eventId } = await publishProgramme(server, group, ['coriolan']);
  await group.manager.call(endpoints.updateEvent, { params: { eventId }, body: { title: 'Gala' } });
  expect(await findTitles({ q: 'gala' })).toEqual(['Gala']);
});

test('the search excludes a cancelled concert', async () => {
  const { eventId } = await publishProgramme(server, group, ['coriolan']);
  await group.manager.call(endpoints.updateEvent, {
    params: { eventId },
    body: { isCancelled: true },
  });
  expect(await findTitles({})).toEqual([]);
});

test('the page of a cancelled concert reports the cancellation', async () => {
  const { eventId, params } = await publishProgramme(server, group, ['coriolan']);
  await group.manager.call(endpoints.updateEvent, {
    params: { eventId },
    body: { isCancelled: true },
  });
  expect(await server.anonymous.call(endpoints.getPerformance, { params })).toMatchObject({
    isCancelled: true,
  });
});

describe('a group’s history', () => {
  beforeEach(async () => {
    await publishProgramme(server, group, ['brahms symphony 1', 'sibelius 2'], {
      title: 'Autumn',
      hoursFromNow: -900,
    });
    await publishProgramme(server, await createGroup(server), ['brahms symphony 2'], {
      hoursFromNow: -900,
    });
  });

  test('finds a work that was played', async () => {
    expect(await findHistoryTitles('Sibelius 2')).toEqual(['Autumn']);
  });

  test('does not find a work that only another group played', async () => {
    expect(await findHistoryTitles('Brahms 2')).toEqual([]);
  });
});

test('the calendar entry has the concert’s time, venue and programme', async () => {
  const { params } = await publishProgramme(server, group, ['coriolan'], {
    startsAt: '2027-07-03T19:30',
    endsAt: '2027-07-03T21:45',
  });
  const response = await server.anonymous.request(endpoints.getPerformanceCalendar, { params });
  const entry = new ICAL.Event(
    ICAL.Component.fromString(await response.text()).getFirstSubcomponent('vevent') ?? undefined,
  );
  expect(entry.summary).toBe('Harbour Sinfonia: Spring Concert');
  expect([entry.startDate.toString(), entry.endDate.toString()]).toEqual([
    '2027-07-03T18:30:00Z',
    '2027-07-03T20:45:00Z',
  ]);
  expect(entry.location).toBe('Town Hall, Bristol');
  expect(entry.description).toContain('Coriolan');
});
