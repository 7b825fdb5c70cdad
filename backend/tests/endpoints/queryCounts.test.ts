import { endpoints } from '@ripieno/core';
import { sendAnnouncement } from '@ripieno/test/support/announcements';
import { saveMarks } from '@ripieno/test/support/attendance';
import { createComment, createPost } from '@ripieno/test/support/community';
import { insertProgrammeItem } from '@ripieno/test/support/concerts';
import { sendBill } from '@ripieno/test/support/dues';
import {
  createEditStamp,
  createEvent,
  createGroup,
  createMember,
  createUser,
  saveRsvp,
  type TestUser,
} from '@ripieno/test/support/factories';
import { applyToGroup, createNotice } from '@ripieno/test/support/recruitment';
import { uploadScore } from '@ripieno/test/support/scores';
import { createStageLayout } from '@ripieno/test/support/stage';
import { createWork, publishConcert } from '@ripieno/test/support/works';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { server } from '../server';
import { ENDPOINT_CASES } from './cases/index';
import { createFixture } from './fixture';

const fixture = await createFixture(server);
const { group, manager, member, secondMember, visitor, draftConcert, publicConcert } = fixture;

async function addGroupRows(player: TestUser, index: number): Promise<void> {
  const rehearsal = await createEvent(server, group, {
    hoursFromNow: 6,
    performanceId: draftConcert.id,
    venue: `Hall ${index}`,
  });
  for (const eventId of [rehearsal.id, fixture.eventId]) {
    await saveRsvp(server, player, eventId, 'yes');
    await saveMarks(server, group, eventId, { [player.id]: 'absent', [secondMember.id]: 'late' });
  }
  await sendBill(server, group, [member, player]);
  const itemParams = { ...group.params, itemId: fixture.charge.itemId };
  await manager.call(endpoints.extendBill, {
    params: itemParams,
    body: { ...fixture.charge, userIds: [player.id], ...createEditStamp(server) },
  });
  await manager.call(endpoints.correctDuesItem, {
    params: itemParams,
    body: { item: `Term ${index}` },
  });
  await sendAnnouncement(group);
  await createNotice(server, group);
  await applyToGroup(await createUser(server), group);
  await createComment(player, fixture.postId);
  const post = await createPost(player, group.params);
  await secondMember.call(endpoints.reportContent, { body: { postId: post.id } });
}

async function addMusicRows(player: TestUser, index: number): Promise<void> {
  const work = await createWork(group);
  const pastConcert = await publishConcert(server, group, [work], { hoursFromNow: -24 * index });
  await saveMarks(server, group, pastConcert.eventId, { [member.id]: 'present' });
  const concert = await publishConcert(server, group, [fixture.catalogueWork]);
  for (const target of [concert, draftConcert, publicConcert]) {
    await insertProgrammeItem(server, target, work.id, { 'Violin I': [member.id, player.id] });
  }
  await createStageLayout(server, group, concert);
  await member.call(endpoints.saveWorkAlert, { params: { workId: work.id } });
  const score = await uploadScore(group, { workId: fixture.work.id, label: `Desk ${index}` });
  for (const partScoreId of [score.id, fixture.score.id]) {
    const params = { partScoreId, page: index };
    const stroke = { id: 'stroke-1', color: '#DC2626', width: 3, points: [[0.5, 0.5]] };
    await member.call(endpoints.saveInkEdit, {
      params,
      body: { add: [stroke], ...createEditStamp(server) },
    });
    await member.call(endpoints.saveBookmark, {
      params,
      body: { name: 'Coda', ...createEditStamp(server) },
    });
  }
}

async function addPersonalRows(index: number): Promise<void> {
  const otherGroup = await createGroup(server, { region: `Region ${index}` });
  await member.call(endpoints.joinGroup, { body: { code: otherGroup.inviteCode } });
  await createEvent(server, otherGroup);
  await sendBill(server, otherGroup, [member]);
  await applyToGroup(visitor, otherGroup);
  await member.call(endpoints.setUserBlocked, {
    params: { userId: otherGroup.manager.id },
    body: { isBlocked: true },
  });
  await member.call(endpoints.createAbsence, {
    body: { startsOn: `2027-09-0${index}`, endsOn: '2027-09-30' },
  });
  await member.call(endpoints.addPractice, {
    body: { date: `2027-01-0${index}`, minutes: 30, ...createEditStamp(server) },
  });
}

/** `index` is a different digit from 1 to 9 for each call. */
async function addRows(index: number): Promise<void> {
  const player = await createMember(server, group, { part: 'Violin I' });
  await addGroupRows(player, index);
  await addMusicRows(player, index);
  await addPersonalRows(index);
}

async function countReadQueries(): Promise<Record<string, number>> {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  const queryCounts: Record<string, number> = {};
  for (const { name, endpoint, buildInput, allowedCallers } of ENDPOINT_CASES) {
    if (endpoint.method !== 'GET') continue;
    for (const kind of allowedCallers) {
      querySpy.mockClear();
      const response = await fixture[kind].request(endpoint, buildInput(fixture));
      await response.arrayBuffer();
      expect(response.status, `${name} as ${kind}`).toBe(200);
      queryCounts[`${name} as ${kind}`] = querySpy.mock.calls.length;
    }
  }
  querySpy.mockRestore();
  return queryCounts;
}

test('no read runs more queries when it has more rows', { timeout: 180_000 }, async () => {
  await addRows(1);
  const initialCounts = await countReadQueries();
  await addRows(2);
  await addRows(3);
  await createStageLayout(server, group, draftConcert);
  expect(initialCounts['getConcert as member']).toBeGreaterThan(0);
  for (const [read, queryCount] of Object.entries(await countReadQueries())) {
    expect.soft(queryCount, read).toBeLessThanOrEqual(initialCounts[read]);
  }
});
