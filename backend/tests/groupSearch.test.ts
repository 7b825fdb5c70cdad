import { endpoints } from '@ripieno/core';
import type { GroupQuery } from '@ripieno/core/contracts/search';
import { createGroupWithPage, publishProgramme } from '@ripieno/test/support/browse';
import { createEvent, createGroup } from '@ripieno/test/support/factories';
import { beforeEach, describe, expect, test } from 'vitest';
import { groups } from '../src/db/schema/groups';
import { reindexExpiredNoticesJob } from '../src/services/browse/expiredNotices';
import { server } from './server';

const searchGroups = (query: GroupQuery) =>
  server.anonymous.call(endpoints.searchGroups, { query });
const findNames = async (query: GroupQuery) =>
  (await searchGroups(query)).items.map(({ name }) => name);
const findMatch = async (q: string) => (await searchGroups({ q })).items[0]?.match;

async function getFacet(name: string, query: GroupQuery) {
  const { items } = await server.anonymous.call(endpoints.listGroupFacets, { query });
  const facet = items.find((item) => item.name === name);
  const counts = Object.fromEntries(facet?.options.map(({ value, count }) => [value, count]) ?? []);
  return { counts, unfilteredCount: facet?.unfilteredCount };
}

beforeEach(async () => {
  await server.context.db.update(groups).set({ isPublic: false });
});

describe('text', () => {
  test.each([
    ['LANSDOWN', { kind: 'name', text: 'Lansdown Strings' }],
    ['lansd', { kind: 'name', text: 'Lansdown Strings' }],
    ['landsown', { kind: 'name', text: 'Lansdown Strings' }],
    ['frome', { kind: 'location', text: 'Frome, Somerset' }],
    ['viola', { kind: 'vacancy', text: 'Viola' }],
    ['violists', { kind: 'vacancy', text: 'Viola' }],
    ['cafe', { kind: 'intro', text: 'We meet above the café.' }],
  ])('"%s" finds a group by its page and says why', async (q, match) => {
    await createGroupWithPage(
      server,
      { name: 'Lansdown Strings', region: 'Somerset', intro: 'We meet above the café.' },
      { town: 'Frome', vacancies: ['Viola'] },
    );
    expect(await findMatch(q)).toEqual(match);
  });

  test.each(['dvorak', 'DVOŘÁK', 'dvor', 'dvroak', 'dvorzak', 'dvorak 8', 'bristol dvorak'])(
    '"%s" finds a group by a work that it played',
    async (q) => {
      await publishProgramme(server, await createGroup(server), ['coriolan', 'dvorak 8'], {
        hoursFromNow: -48,
      });
      expect(await findMatch(q)).toEqual({
        kind: 'pastWork',
        text: 'Dvořák, Symphony No. 8',
        date: '2027-01-09T12:00:00+00:00',
      });
    },
  );

  test('a whole question finds the group that answers it', async () => {
    const page = { rehearsalDays: ['tuesday'], vacancies: ['Oboe'] };
    const group = await createGroupWithPage(server, { name: 'Avon Players' }, page);
    await publishProgramme(server, group, ['dvorak 8']);
    await createGroupWithPage(server, { name: 'Frome Winds' }, page);
    const q = 'Who near me rehearses on Tuesdays, plays Dvořák and needs an oboe?';
    expect(await findNames({ q })).toEqual(['Avon Players']);
  });

  test.each(['Twelve Cellists', 'Play for Fun', 'Sing With Me'])(
    'the name "%s" is found although it reads like a question',
    async (name) => {
      await createGroup(server, { name });
      expect(await findMatch(name)).toEqual({ kind: 'name', text: name });
    },
  );

  test('a catalogue number finds a work that a group will play', async () => {
    await publishProgramme(server, await createGroup(server), ['mozart requiem']);
    expect(await findMatch('k626')).toMatchObject({
      kind: 'upcomingWork',
      text: expect.stringContaining('K. 626'),
    });
  });

  test.each([
    ['말러', '한강 오케스트라'],
    ['케스', '한강 오케스트라'],
    ['한', '한강 오케스트라'],
    ['오캐스트라', '한강 오케스트라'],
    ['交響', '多摩川市民交響楽団'],
    ['ぶらーむす', '多摩川市民交響楽団'],
  ])('"%s" finds %s', async (q, name) => {
    await createGroup(server, { name: '한강 오케스트라', intro: '구스타프말러를 연주합니다.' });
    await createGroup(server, {
      name: '多摩川市民交響楽団',
      intro: '主にブラームスを演奏します。',
    });
    expect(await findNames({ q })).toEqual([name]);
  });

  test('a name match ranks first', async () => {
    await publishProgramme(server, await createGroup(server, { name: 'Avon Players' }), [
      'sibelius 2',
    ]);
    await createGroup(server, { name: 'West Sibelius Society' });
    expect(await findNames({ q: 'sibelius' })).toEqual(['West Sibelius Society', 'Avon Players']);
  });

  test('words in one work rank above the same words apart', async () => {
    await publishProgramme(server, await createGroup(server, { name: 'Apart' }), [
      'mozart k618',
      'faure requiem',
    ]);
    await publishProgramme(server, await createGroup(server, { name: 'Together' }), [
      'mozart requiem',
    ]);
    expect(await findNames({ q: 'mozart requiem' })).toEqual(['Together', 'Apart']);
  });

  test('a number does not match in another composer’s work', async () => {
    await publishProgramme(server, await createGroup(server), ['brahms symphony 1', 'sibelius 2']);
    expect(await findNames({ q: 'brahms 2' })).toEqual([]);
  });

  test('a correctly spelled word is not treated as a typo', async () => {
    await createGroup(server, { name: 'Bath Players' });
    await createGroup(server, { name: 'Bach Players' });
    expect(await findNames({ q: 'bath' })).toEqual(['Bath Players']);
  });

  test.each(['%', "' & !(:*", '\\', '🎻', 'z'.repeat(100), '𠮷 𝒜𝒜𝒜𝒜𝒜'])(
    '"%s" finds nothing',
    async (q) => {
      await createGroup(server);
      expect(await findNames({ q })).toEqual([]);
    },
  );

  test('pages cover every rank once, in order', async () => {
    for (const name of ['Reed C', 'Reed A', 'Reed B']) await createGroup(server, { name });
    for (const name of ['Élan', 'Zest', 'The Dales'])
      await createGroup(server, { name, intro: 'Reed players' });
    const names: string[] = [];
    let cursor: string | undefined;
    do {
      const page = await searchGroups({ q: 'reed', limit: 2, cursor });
      names.push(...page.items.map(({ name }) => name));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(names).toEqual(['Reed A', 'Reed B', 'Reed C', 'The Dales', 'Élan', 'Zest']);
  });
});

describe('filters', () => {
  beforeEach(async () => {
    await createGroupWithPage(
      server,
      { name: 'Riverside' },
      {
        rehearsalDays: ['tuesday'],
        level: 'intermediate',
        audition: 'none',
        vacancies: ['Oboe', 'Violin I', 'Violin II'],
      },
    );
    await createGroupWithPage(
      server,
      { name: 'Harbour' },
      {
        rehearsalDays: ['monday', 'friday'],
        level: 'advanced',
        audition: 'required',
        vacancies: ['Oboe'],
      },
    );
    await createGroupWithPage(
      server,
      { name: 'Ancoats', type: 'choir', region: 'Manchester' },
      { rehearsalDays: ['tuesday'] },
    );
  });

  test.each<[GroupQuery, string[]]>([
    [{ region: 'bristol, city of' }, ['Harbour', 'Riverside']],
    [{ type: 'choir' }, ['Ancoats']],
    [{ day: 'friday' }, ['Harbour']],
    [{ level: 'advanced' }, ['Harbour']],
    [{ audition: 'none' }, ['Riverside']],
    [{ part: 'violin' }, ['Riverside']],
    [{ region: 'Bristol', day: 'tuesday', part: 'oboe' }, ['Riverside']],
    [{ q: 'oboe bristol tuesdays' }, ['Riverside']],
    [{ q: 'choir' }, ['Ancoats']],
    [{ q: '', region: '' }, ['Ancoats', 'Harbour', 'Riverside']],
  ])('%j keeps %j', async (query, names) => {
    expect(await findNames(query)).toEqual(names);
  });

  test('a facet applies the other filters but not its own', async () => {
    expect(await getFacet('day', { region: 'Bristol', day: 'monday' })).toEqual({
      counts: { monday: 1, tuesday: 1, friday: 1 },
      unfilteredCount: 2,
    });
  });

  test('a facet applies the search text', async () => {
    expect((await getFacet('region', { q: 'ancoats' })).counts).toEqual({ Manchester: 1 });
  });

  test('a group that wants two violin parts counts once', async () => {
    expect((await getFacet('part', {})).counts).toEqual({ oboe: 2, violin: 1 });
  });

  test('the facets of an empty result show which filter to drop', async () => {
    const query: GroupQuery = { region: 'Bristol', part: 'oboe', day: 'sunday' };
    expect((await getFacet('day', query)).unfilteredCount).toBe(2);
    expect((await getFacet('region', query)).unfilteredCount).toBe(0);
  });
});

describe('an open notice', () => {
  beforeEach(async () => {
    const group = await createGroup(server);
    const event = await createEvent(server, group, { type: 'performance', hoursFromNow: 26 * 24 });
    await group.manager.call(endpoints.createNotice, {
      params: group.params,
      body: {
        kind: 'guest',
        parts: ['Harp'],
        eventId: event.id,
        deadline: '2027-01-20',
        description: 'One concert.',
      },
    });
  });

  test('makes its part wanted', async () => {
    expect((await searchGroups({ part: 'harp', q: 'harp' })).items[0]?.vacantParts).toEqual([
      { part: 'Harp', key: 'harp', isGuest: true, date: '2027-02-06' },
    ]);
  });

  test('leaves the part filter when its deadline ends', async () => {
    server.clock.setTime('2027-01-21T00:00:00Z');
    expect(await findNames({ part: 'harp' })).toEqual([]);
  });

  test('leaves the searched text after its deadline', async () => {
    server.clock.setTime('2027-01-21T00:01:00Z');
    await reindexExpiredNoticesJob.run(server.context, null);
    expect(await findNames({ q: 'harp' })).toEqual([]);
  });
});

describe('activity', () => {
  beforeEach(async () => {
    await createGroup(server, { name: 'Dormant' });
    await createEvent(server, await createGroup(server, { name: 'Stopped' }), { hoursFromNow: 24 });
    await createEvent(server, await createGroup(server, { name: 'Recent' }), {
      hoursFromNow: 60 * 24,
    });
    await createEvent(server, await createGroup(server, { name: 'Planning' }), {
      hoursFromNow: 400 * 24,
    });
    server.clock.setTime('2027-08-11T12:00:00Z');
    await createGroup(server, { name: 'New' });
  });

  test('only active groups show by default', async () => {
    expect(await findNames({})).toEqual(['New', 'Planning', 'Recent']);
  });

  test('dormant groups show on request', async () => {
    expect(await findNames({ activity: 'any' })).toHaveLength(5);
  });

  test('the activity facet counts both kinds', async () => {
    expect((await getFacet('activity', {})).counts).toEqual({ active: 3, dormant: 2 });
  });
});

test('regions in use come before the country’s list, without duplicates', async () => {
  await createGroup(server, { region: 'Glasgow' });
  const { items } = await server.anonymous.call(endpoints.listRegions, {
    query: { country: 'gb' },
  });
  const names = items.map(({ name }) => name);
  expect(names[0]).toBe('Glasgow');
  expect(names).toContain('Edinburgh');
  expect(names).not.toContain('Glasgow City');
});
