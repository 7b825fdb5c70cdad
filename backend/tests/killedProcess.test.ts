import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { endpoints } from '@ripieno/core';
import { createApiClient } from '@ripieno/test/support/apiClient';
import { insertMembers } from '@ripieno/test/support/attendance';
import { sendBill } from '@ripieno/test/support/dues';
import { createEditStamp, createGroup } from '@ripieno/test/support/factories';
import { interruptRequest, startSecondProcess } from '@ripieno/test/support/faults';
import { createPdf, uploadScore } from '@ripieno/test/support/scores';
import { createWork } from '@ripieno/test/support/works';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { charges } from '../src/db/schema/dues';
import { files } from '../src/db/schema/files';
import { inboxItems } from '../src/db/schema/inbox';
import { practiceEntries } from '../src/db/schema/practice';
import { partScoreParts, partScores } from '../src/db/schema/scores';
import { getMediaPath } from '../src/media/mediaStore';
import { deleteUnusedFilesJob } from '../src/services/files/unusedFiles';
import { server } from './server';

// `remoteGroup` is `group` with a manager who calls the process that is killed.
let group, remoteGroup, secondProcess;
beforeEach(async () => {
  server.clock.setTime(null);
  [group, secondProcess] = await Promise.all([createGroup(server), startSecondProcess(server)]);
  remoteGroup = { ...group, manager: createApiClient(secondProcess.url, group.manager.token) };
});
afterEach(() => secondProcess.stop('SIGKILL'));

const killAtWrite = (table, sendRequest) =>
  interruptRequest(server, table, sendRequest, () => secondProcess.stop('SIGKILL'));

test('a replay that is killed halfway and repeated counts each write once', async () => {
  const writes = Array.from({ length: 10 }, () => ({
    body: { date: '2026-01-05', minutes: 10, ...createEditStamp(server) },
  }));
  async function replayWrites({ manager }, inputs) {
    for (const input of inputs) await manager.call(endpoints.addPractice, input);
  }
  await replayWrites(remoteGroup, writes.slice(0, 5));
  await killAtWrite(practiceEntries, () => replayWrites(remoteGroup, writes.slice(5)));

  await replayWrites(group, writes);
  const { items } = await group.manager.call(endpoints.listPracticeEntries, {});
  expect(items).toMatchObject([{ minutes: 100 }]);
});

test('a bulk bill that is killed bills nobody, and its retries bill and notify everyone once', async () => {
  const members = await insertMembers(server, group, 60);
  const input = { clientId: randomUUID() };
  const countRows = () =>
    Promise.all([charges, inboxItems].map((table) => server.context.db.$count(table)));
  await killAtWrite(inboxItems, () => sendBill(server, remoteGroup, members, input));
  expect(await countRows()).toEqual([0, 0]);

  await sendBill(server, group, members, input);
  await sendBill(server, group, members, input);
  expect(await countRows()).toEqual([60, 60]);
});

test('an upload that is killed and repeated leaves one score and one file', async () => {
  const { context } = server;
  const input = { workId: (await createWork(group)).id, file: await createPdf(2) };
  await killAtWrite(partScoreParts, () => uploadScore(remoteGroup, input));
  const [orphanedFile] = await context.db.select().from(files);

  const { fileRef } = await uploadScore(group, input);
  server.clock.advanceTime({ days: 2 });
  await deleteUnusedFilesJob.run(context);

  const download = await group.manager.request(endpoints.getFile, { params: { fileRef } });
  expect(Buffer.from(await download.arrayBuffer())).toEqual(
    Buffer.from(await input.file.arrayBuffer()),
  );
  expect(await context.db.$count(partScores)).toBe(1);
  expect(existsSync(getMediaPath(context, orphanedFile.id))).toBe(false);
});
