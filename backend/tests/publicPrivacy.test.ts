import { endpoints } from '@ripieno/core';
import { buildUrl, type Endpoint } from '@ripieno/core/contracts/endpoint';
import { findCatalogueWork } from '@ripieno/dev-server/demo/works';
import type { ApiClient } from '@ripieno/test/support/apiClient';
import {
  createGroupWithPage,
  publishProgramme,
  setGroupListed,
} from '@ripieno/test/support/browse';
import { createConcert, type TestConcert } from '@ripieno/test/support/concerts';
import {
  createGroup,
  createMember,
  createUser,
  saveRsvp,
  type TestGroup,
} from '@ripieno/test/support/factories';
import { createWork } from '@ripieno/test/support/works';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { server } from './server';

const SEARCHES = [
  {},
  { q: 'sibelius' },
  { q: 'quillon' },
  { q: 'quilon' },
  { region: 'Quillonshire' },
  { period: 'past' },
  { activity: 'any' },
  { part: 'harp' },
];

const PUBLIC_READS = Object.values<Endpoint>(endpoints).filter(
  ({ access, method }) => access === 'public' && method === 'GET',
);

/** Calls every public read whose path `params` can fill, with every search. Returns the bodies by URL. */
async function readPublicReplies(
  client: ApiClient,
  params: Record<string, string>,
): Promise<Record<string, string>> {
  const work = await findCatalogueWork(server.context, 'sibelius 2');
  const allParams = { workId: work.id, composerId: work.composerId, ...params };
  const replies: Record<string, string> = {};
  for (const endpoint of PUBLIC_READS) {
    if (!Object.keys(endpoint.params?.shape ?? {}).every((name) => name in allParams)) continue;
    for (const query of endpoint.query ? SEARCHES : [{}]) {
      const input = { params: allParams, query, body: undefined };
      replies[buildUrl(endpoint, input)] = await (await client.request(endpoint, input)).text();
    }
  }
  return replies;
}

/** A listed group with a page, a logo, a notice, a past concert and an upcoming one. */
async function createPopulatedGroup(): Promise<{
  group: TestGroup;
  concert: TestConcert;
  fileRef: string;
}> {
  const group = await createGroupWithPage(
    server,
    { name: 'Quillon Players', region: 'Quillonshire' },
    { vacancies: ['Harp'], rehearsalDays: ['sunday'] },
  );
  const file = new File(
    [
      await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
        .png()
        .toBuffer(),
    ],
    'logo.png',
  );
  const { fileRef } = await group.manager.call(endpoints.saveGroupPicture, {
    params: { ...group.params, kind: 'logo' },
    file,
  });
  await group.manager.call(endpoints.createNotice, {
    params: group.params,
    body: { kind: 'member', parts: ['Harp'], deadline: '2027-03-01', description: 'Join us.' },
  });
  await publishProgramme(server, group, ['sibelius 2'], { hoursFromNow: -100 });
  return { group, fileRef, concert: await publishProgramme(server, group, ['sibelius 2']) };
}

describe('an unlisted group', () => {
  test('leaves no trace in any public search, count or suggestion', async () => {
    const visitor = await createUser(server);
    const repliesBefore = await readPublicReplies(visitor, {});
    const { group } = await createPopulatedGroup();
    expect(await readPublicReplies(visitor, {})).not.toEqual(repliesBefore);
    await setGroupListed(group, false);
    expect(await readPublicReplies(visitor, {})).toEqual(repliesBefore);
  });

  test('answers each of its links with "not found"', async () => {
    const { group, concert, fileRef } = await createPopulatedGroup();
    await setGroupListed(group, false);
    const params = { ...group.params, ...concert.params, fileRef };
    const linkReplies = Object.entries(
      await readPublicReplies(await createUser(server), params),
    ).filter(([url]) => Object.values(params).some((id) => url.includes(id)));
    expect(linkReplies.length).toBeGreaterThan(4);
    expect(linkReplies.filter(([, body]) => !body.includes('"not_found"'))).toEqual([]);
  });

  test('stays readable for its members', async () => {
    const { group, concert, fileRef } = await createPopulatedGroup();
    const member = await createMember(server, group);
    await setGroupListed(group, false);
    expect(await member.call(endpoints.getGroupPage, { params: group.params })).toMatchObject({
      isPublic: false,
      concertCount: 1,
    });
    expect(await member.call(endpoints.getPerformance, { params: concert.params })).toMatchObject({
      visibility: 'unlisted',
    });
    expect(
      (
        await member.call(endpoints.searchGroupPerformances, {
          params: group.params,
          query: { q: 'sibelius' },
        })
      ).items,
    ).toHaveLength(1);
    expect((await member.request(endpoints.getFile, { params: { fileRef } })).status).toBe(200);
  });

  test('comes back whole when it is listed again', async () => {
    const { group } = await createPopulatedGroup();
    const repliesBefore = await readPublicReplies(server.anonymous, group.params);
    await setGroupListed(group, false);
    await setGroupListed(group, true);
    expect(await readPublicReplies(server.anonymous, group.params)).toEqual(repliesBefore);
  });
});

describe('a draft', () => {
  test('changes no public reply', async () => {
    const group = await createGroup(server);
    const repliesBefore = await readPublicReplies(server.anonymous, group.params);
    const works = [
      await createWork(group, { title: 'Quillon Overture' }),
      await findCatalogueWork(server.context, 'sibelius 2'),
    ];
    for (const hoursFromNow of [-100, 100]) {
      const { params } = await createConcert(server, group, {
        title: 'Quillon Night',
        hoursFromNow,
      });
      for (const work of works)
        await group.manager.call(endpoints.addProgrammeItem, { params, body: { workId: work.id } });
    }
    expect(await readPublicReplies(server.anonymous, group.params)).toEqual(repliesBefore);
  });

  test('is what an unpublished concert becomes again', async () => {
    const group = await createGroup(server);
    const repliesBefore = await readPublicReplies(server.anonymous, group.params);
    const { params } = await publishProgramme(server, group, ['sibelius 2']);
    await group.manager.call(endpoints.setConcertPublication, {
      params,
      body: { isPublic: false },
    });
    expect(await readPublicReplies(server.anonymous, group.params)).toEqual(repliesBefore);
  });

  test('opens for managers only', async () => {
    const group = await createGroup(server);
    const { params } = await createConcert(server, group);
    expect(await group.manager.call(endpoints.getPerformance, { params })).toMatchObject({
      visibility: 'draft',
    });
    for (const client of [
      server.anonymous,
      await createMember(server, group),
      (await createGroup(server)).manager,
    ]) {
      expect((await client.request(endpoints.getPerformance, { params })).status).toBe(404);
      expect((await client.request(endpoints.getPerformanceCalendar, { params })).status).toBe(404);
    }
  });
});

describe('people', () => {
  async function createConcertWithPerformers() {
    const { group, concert } = await createPopulatedGroup();
    const namedMember = await createMember(server, group, {
      displayName: 'Shown Oboist',
      part: 'Oboe',
    });
    const hiddenMember = await createMember(server, group, {
      displayName: 'Hidden Oboist',
      part: 'Oboe',
      isNamePublic: false,
    });
    for (const member of [namedMember, hiddenMember])
      await saveRsvp(server, member, concert.eventId, 'yes');
    return { group, namedMember, hiddenMember, params: { ...group.params, ...concert.params } };
  }

  test('a signed-in reader sees public names and counts hidden ones', async () => {
    const { params } = await createConcertWithPerformers();
    const { performers } = await (
      await createUser(server)
    ).call(endpoints.getPerformance, { params });
    expect(performers).toEqual([{ part: 'Oboe', count: 2, names: ['Shown Oboist'] }]);
  });

  test('a signed-out reader sees head-counts and no name anywhere', async () => {
    const { params } = await createConcertWithPerformers();
    const { performers } = await server.anonymous.call(endpoints.getPerformance, { params });
    expect(performers).toEqual([{ part: 'Oboe', count: 2, names: [] }]);
    expect(JSON.stringify(await readPublicReplies(server.anonymous, params))).not.toContain(
      'Oboist',
    );
  });

  test('no public reply holds a hidden name, user id, address or invite code', async () => {
    const { group, namedMember, hiddenMember, params } = await createConcertWithPerformers();
    const secrets = [
      hiddenMember.displayName,
      group.inviteCode,
      ...[namedMember, hiddenMember, group.manager].flatMap(({ id, email }) => [id, email]),
    ];
    for (const client of [server.anonymous, await createUser(server), group.manager]) {
      const text = JSON.stringify(await readPublicReplies(client, params));
      expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
    }
  });
});
