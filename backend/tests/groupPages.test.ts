import { endpoints } from '@ripieno/core';
import type { GroupPageInput } from '@ripieno/core/contracts/groupPages';
import { publishProgramme } from '@ripieno/test/support/browse';
import { createGroup, createMember, type TestGroup } from '@ripieno/test/support/factories';
import { removeMember } from '@ripieno/test/support/members';
import { beforeEach, expect, test } from 'vitest';
import { server } from './server';

let group: TestGroup;

const readPage = () => server.anonymous.call(endpoints.getGroupPage, { params: group.params });
const updatePage = (body: Partial<GroupPageInput>) =>
  group.manager.call(endpoints.updateGroupPage, { params: group.params, body });

beforeEach(async () => {
  group = await createGroup(server, { intro: 'Tea at half time.' });
});

test('a new group has a page', async () => {
  expect(await readPage()).toMatchObject({
    name: 'Harbour Sinfonia',
    intro: 'Tea at half time.',
    memberCount: 1,
    concertCount: 0,
    level: null,
  });
});

test('anyone reads what a manager saves', async () => {
  const page: Partial<GroupPageInput> = {
    intro: 'Big symphonies.',
    region: 'Somerset',
    town: 'Frome',
    conductor: 'Ruth Okafor',
    foundedYear: 1998,
    rehearsalDays: ['tuesday'],
    rehearsalTime: '19:30',
    rehearsalVenue: 'St Anne’s Hall',
    level: 'intermediate',
    audition: 'none',
    fees: '£30 a term',
    website: 'https://example.org/join',
    vacancies: ['Oboe'],
  };
  await updatePage(page);
  expect(await readPage()).toMatchObject(page);
});

test('an edit leaves the fields that it omits', async () => {
  await updatePage({ town: 'Frome', vacancies: ['Oboe'] });
  expect(await updatePage({ fees: 'Free' })).toMatchObject({
    town: 'Frome',
    vacancies: ['Oboe'],
    intro: 'Tea at half time.',
    isPublic: true,
  });
});

test('a website needs no scheme', async () => {
  expect((await updatePage({ website: 'example.org' })).website).toBe('https://example.org');
});

test.each<Partial<GroupPageInput>>([
  { website: 'javascript:alert(1)' },
  { website: 'not a site' },
  { foundedYear: 2028 },
  { foundedYear: 98 },
  { rehearsalTime: '25:00' },
  { vacancies: ['Kazoo'] },
  { region: ' ' },
])('%j is refused beside its field', async (body) => {
  const [field = ''] = Object.keys(body);
  await expect(updatePage(body)).rejects.toMatchObject({
    status: 422,
    fields: { [field]: expect.any(String) },
  });
});

test('a member cannot edit the page', async () => {
  const member = await createMember(server, group);
  await expect(
    member.call(endpoints.updateGroupPage, { params: group.params, body: { fees: 'Free' } }),
  ).rejects.toMatchObject({ status: 403 });
});

test('section sizes count active members in score order', async () => {
  for (const part of ['Cello', 'Oboe', 'Cello']) await createMember(server, group, { part });
  const formerMember = await createMember(server, group, { part: 'Tuba' });
  await removeMember(group, formerMember, formerMember);
  expect((await readPage()).partSizes).toMatchObject([
    { part: 'Oboe', memberCount: 1 },
    { part: 'Cello', memberCount: 2 },
  ]);
});

test('a composer counts once for each past concert', async () => {
  await publishProgramme(server, group, ['coriolan', 'beethoven 5', 'dvorak 8'], {
    hoursFromNow: -900,
  });
  await publishProgramme(server, group, ['dvorak 7'], { hoursFromNow: -100 });
  await publishProgramme(server, group, ['sibelius 2']);
  expect(await readPage()).toMatchObject({
    concertCount: 2,
    composerCount: 2,
    topComposers: [
      { surname: 'Dvořák', concertCount: 2 },
      { surname: 'Beethoven', concertCount: 1 },
    ],
  });
});
