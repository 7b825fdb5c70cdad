import { existsSync } from 'node:fs';
import { endpoints } from '@ripieno/core';
import { createConcert, insertProgrammeItem } from '@ripieno/test/support/concerts';
import { createGroup, createMember, createUser } from '@ripieno/test/support/factories';
import { listInbox } from '@ripieno/test/support/inbox';
import { removeMember } from '@ripieno/test/support/members';
import { createPdf, uploadScore } from '@ripieno/test/support/scores';
import { createWork } from '@ripieno/test/support/works';
import { describe, expect, test } from 'vitest';
import { getMediaPath } from '../src/media/mediaStore';
import { deleteUnusedFilesJob } from '../src/services/files/unusedFiles';
import { activateMembership } from '../src/services/members/membership';
import { server } from './server';

const getScore = (user, score) =>
  user.call(endpoints.getPartScore, { params: { partScoreId: score.id } });
const updateScore = (group, score, body) =>
  group.manager.call(endpoints.updatePartScore, { params: { partScoreId: score.id }, body });
const removeScore = (group, score) =>
  group.manager.call(endpoints.removePartScore, { params: { partScoreId: score.id } });
const getMyScores = (user, group) => user.call(endpoints.getMyScores, { params: group.params });
const listScoreNames = (works) => works.flatMap((work) => work.scores.map(({ name }) => name));

async function getFileStatus(client, { fileRef }) {
  const response = await client.request(endpoints.getFile, { params: { fileRef } });
  await response.arrayBuffer();
  return response.status;
}

async function listScoreNotifications(user) {
  const items = await listInbox(user);
  return items.filter(({ kind }) => kind === 'score');
}

describe('versions', () => {
  test('a replacement keeps the score’s id and its earlier file', async () => {
    const group = await createGroup(server);
    const original = await uploadScore(group, { pageCount: 6 });
    const replacement = await uploadScore(group, { workId: original.workId, pageCount: 4 });

    expect(replacement).toMatchObject({
      id: original.id,
      pageCount: 4,
      earlierFiles: [{ fileRef: original.fileRef, pageCount: 6 }],
    });
    expect(await getFileStatus(group.manager, original)).toBe(200);
  });

  test('a replacement notifies the players of that part only', async () => {
    const group = await createGroup(server);
    const violinist = await createMember(server, group, { part: 'Violin I' });
    const oboist = await createMember(server, group, { part: 'Oboe' });
    const { id, workId } = await uploadScore(group);
    await uploadScore(group, { workId });

    expect(await listScoreNotifications(violinist)).toMatchObject([{ link: `/scores/${id}` }]);
    expect(await listScoreNotifications(oboist)).toEqual([]);
  });

  test('concurrent uploads of the same file create one score with one version', async () => {
    const group = await createGroup(server);
    const upload = { workId: (await createWork(group)).id, file: await createPdf(2) };
    const [first, second] = await Promise.all([
      uploadScore(group, upload),
      uploadScore(group, upload),
    ]);

    expect(second).toEqual(first);
    expect(first).toMatchObject({ replacedAt: null, earlierFiles: [] });
  });

  test('reverting makes the earlier file current and keeps the later one', async () => {
    const group = await createGroup(server);
    const original = await uploadScore(group);
    const replacement = await uploadScore(group, { workId: original.workId });

    expect(await updateScore(group, original, { fileRef: original.fileRef })).toMatchObject({
      fileRef: original.fileRef,
      earlierFiles: [{ fileRef: replacement.fileRef }],
    });
  });

  test('a score cannot revert to another score’s file', async () => {
    const group = await createGroup(server);
    const score = await uploadScore(group);
    const { fileRef } = await uploadScore(await createGroup(server));

    await expect(updateScore(group, score, { fileRef })).rejects.toMatchObject({ status: 422 });
  });

  test('clean-up deletes old versions, except the last that has a given page', async () => {
    const group = await createGroup(server);
    const longest = await uploadScore(group, { pageCount: 6 });
    const replacements = [];
    for (let index = 0; index < 7; index++) {
      replacements.push(await uploadScore(group, { workId: longest.workId, pageCount: 1 }));
    }
    const isStored = ({ fileRef }) => existsSync(getMediaPath(server.context, fileRef));

    await deleteUnusedFilesJob.run(server.context, null);
    expect(replacements.every(isStored)).toBe(true);

    server.clock.advanceTime({ days: 2 });
    await deleteUnusedFilesJob.run(server.context, null);
    expect([longest, ...replacements].filter((file) => !isStored(file))).toEqual([replacements[0]]);
  });
});

describe('assignments', () => {
  test('one file serves several parts', async () => {
    const group = await createGroup(server);
    const bassist = await createMember(server, group, { part: 'Double bass' });
    const { workId } = await uploadScore(group, { part: ['double bass', 'Cello'] });
    await uploadScore(group, { workId, part: 'Viola' });

    expect(listScoreNames((await getMyScores(bassist, group)).works)).toEqual([
      'Cello, Double bass',
    ]);
  });

  test('a score moves to another part with its id', async () => {
    const group = await createGroup(server);
    const score = await uploadScore(group);

    expect(await updateScore(group, score, { parts: ['Violin II'] })).toMatchObject({
      id: score.id,
      name: 'Violin II',
    });
  });

  test('a score cannot take the parts and label of another', async () => {
    const group = await createGroup(server);
    const score = await uploadScore(group);
    await uploadScore(group, { workId: score.workId, part: 'Viola' });

    await expect(updateScore(group, score, { parts: ['Viola'] })).rejects.toMatchObject({
      fields: {
        label: expect.stringMatching(/^Viola already has a file.*move or remove the other/),
      },
    });
  });

  test('the library lists the parts that a programmed work needs and has', async () => {
    const group = await createGroup(server);
    await createWork(group, { composer: 'Aaron Able' });
    const { workId } = await uploadScore(group, { part: 'Oboe' });
    const concert = await createConcert(server, group);
    await insertProgrammeItem(server, concert, workId, { Horn: [null], Oboe: [null, null] });

    const { items } = await group.manager.call(endpoints.listLibraryWorks, {
      params: group.params,
    });
    expect(items).toMatchObject([
      { id: workId, isProgrammed: true, neededParts: ['Horn', 'Oboe'], partsWithFiles: ['Oboe'] },
      { isProgrammed: false, partsWithFiles: [] },
    ]);
  });

  test('a work without chairs needs the parts of its instrumentation', async () => {
    const group = await createGroup(server);
    await createMember(server, group, { part: 'Flute' });
    await createWork(group, { instrumentation: 'string quartet' });

    const { items } = await group.manager.call(endpoints.listLibraryWorks, {
      params: group.params,
    });
    expect(items[0].neededParts).toEqual(['Violin I', 'Violin II', 'Viola', 'Cello']);
  });
});

describe('chairs', async () => {
  const group = await createGroup(server);
  const { id: workId } = await createWork(group);
  for (const label of ['Oboe 1', 'Oboe 2', 'Cor anglais']) {
    await uploadScore(group, { workId, part: 'Oboe', label });
  }
  await uploadScore(group, { workId, part: 'Viola' });

  async function listProgrammeScores(player, holdersByPart) {
    const concert = await createConcert(server, group);
    await insertProgrammeItem(server, concert, workId, holdersByPart);
    const { programmes } = await getMyScores(player, group);
    return listScoreNames(
      programmes.find(({ performanceId }) => performanceId === concert.id).works,
    );
  }

  test('without a chair, a player gets every file of their part', async () => {
    const oboist = await createMember(server, group, { part: 'Oboe' });
    expect(await listProgrammeScores(oboist, {})).toEqual(['Cor anglais', 'Oboe 1', 'Oboe 2']);
  });

  test('the second oboe gets the second line', async () => {
    const oboist = await createMember(server, group, { part: 'Oboe' });
    const scoreNames = await listProgrammeScores(oboist, { Oboe: [null, oboist.id] });
    expect(scoreNames).toEqual(['Oboe 2', 'Cor anglais']);
  });

  test('a violinist on a viola chair gets the viola part', async () => {
    const violinist = await createMember(server, group, { part: 'Violin II' });
    expect(await listProgrammeScores(violinist, { Viola: [violinist.id] })).toEqual(['Viola']);
  });
});

describe('removal', () => {
  test('a removed score and its file are hidden from members', async () => {
    const group = await createGroup(server);
    const member = await createMember(server, group, { part: 'Violin I' });
    const score = await uploadScore(group);
    await removeScore(group, score);

    expect((await getMyScores(member, group)).works).toEqual([]);
    expect(await getFileStatus(member, score)).toBe(404);
  });

  test('reading a removed score says that it was removed and that markings are kept', async () => {
    const group = await createGroup(server);
    const score = await uploadScore(group);
    await removeScore(group, score);

    await expect(getScore(await createMember(server, group), score)).rejects.toMatchObject({
      status: 404,
      message: expect.stringContaining('removed this part. Your markings are kept'),
    });
  });

  test('undoing a removal restores the score unchanged', async () => {
    const group = await createGroup(server);
    const score = await uploadScore(group);
    await removeScore(group, score);

    expect(await updateScore(group, score, { isRemoved: false })).toEqual(score);
  });

  test('an upload after a removal revives the score’s id', async () => {
    const group = await createGroup(server);
    const score = await uploadScore(group);
    await removeScore(group, score);

    expect((await uploadScore(group, { workId: score.workId })).id).toBe(score.id);
  });
});

describe('access', async () => {
  const group = await createGroup(server);
  const score = await uploadScore(group);

  test('a file needs a session and a membership', async () => {
    expect(await getFileStatus(server.anonymous, score)).toBe(401);
    expect(await getFileStatus((await createGroup(server)).manager, score)).toBe(403);
  });

  test('a member cannot upload', async () => {
    const member = await createMember(server, group);
    await expect(
      uploadScore({ ...group, manager: member }, { workId: score.workId }),
    ).rejects.toMatchObject({ status: 403 });
  });

  test('a removed member loses the files at once', async () => {
    const member = await createMember(server, group);
    expect(await getFileStatus(member, score)).toBe(200);

    await removeMember(group, member);
    expect(await getFileStatus(member, score)).toBe(403);
  });

  test('a guest gets only the scores of their performance', async () => {
    const concert = await createConcert(server, group);
    const programmedScore = await uploadScore(group);
    await insertProgrammeItem(server, concert, programmedScore.workId);
    const guest = await createUser(server);
    await activateMembership(server.context, {
      groupId: group.id,
      userId: guest.id,
      role: 'member',
      part: 'Violin I',
      isGuest: true,
      guestPerformanceId: concert.id,
    });

    expect((await getMyScores(guest, group)).works).toMatchObject([{ id: programmedScore.workId }]);
    expect(await getFileStatus(guest, programmedScore)).toBe(200);
    expect(await getFileStatus(guest, score)).toBe(404);
    await expect(getScore(guest, score)).rejects.toMatchObject({ status: 404 });
  });
});
