import { readFile } from 'node:fs/promises';
import { programItems } from '@ripieno/backend/db/schema/performances';
import { importOpenOpus } from '@ripieno/backend/services/catalogue/openOpus';
import { endpoints } from '@ripieno/core';
import { formatWorkTitle } from '@ripieno/core/music/workTitles';
import { createGroup } from '../support/factories';
import { expect, test } from '../support/journey';
import { requireCorpusPath } from './corpus';

const readDump = () => readFile(requireCorpusPath('catalogue/openopus-dump.json'), 'utf8');

async function buildHistoryUpload(group) {
  const csv = await readFile(requireCorpusPath('concerts/three-seasons.csv'));
  return { params: group.params, body: {}, file: new File([csv], 'three-seasons.csv') };
}

// These read a title independently of the matcher.
const readNumber = (title) => /^[^(]*?No\. +(\d+)/.exec(title.replace(/Op\..*/, ''))?.[1];
const listOpusNumbers = (title) =>
  Array.from(title.matchAll(/\b(?:Op|K|BWV|D) ?\.? ?(\d+)/g), (match) => match[1]);

function isContradiction({ title, match }) {
  const linkedTitle = formatWorkTitle(match);
  const [number, linkedNumber] = [title, linkedTitle].map(readNumber);
  const [opusNumbers, linkedOpusNumbers] = [title, linkedTitle].map(listOpusNumbers);
  return (
    (number && linkedNumber && number !== linkedNumber) ||
    (opusNumbers.length > 0 &&
      linkedOpusNumbers.length > 0 &&
      !opusNumbers.some((opus) => linkedOpusNumbers.includes(opus)))
  );
}

test('a second Open Opus import adds nothing', async ({ server }) => {
  const { addedWorkCount, repeatedWorkCount, merges } = await importOpenOpus(
    server.context,
    await readDump(),
  );
  console.log(
    `Open Opus: ${addedWorkCount} added, ${repeatedWorkCount} repeated, ${merges.length} merged`,
  );
  expect(await importOpenOpus(server.context, await readDump())).toMatchObject({
    addedWorkCount: 0,
    addedComposerCount: 0,
  });
});

test('the Open Opus import does not double well-known starter works', async ({ server }) => {
  await importOpenOpus(server.context, await readDump());
  for (const q of [
    'dvorak new world',
    'mozart requiem k626',
    'beethoven op 67',
    'lark ascending',
    'bach bwv 245',
    'haydn symphony 104',
    'coriolan',
  ]) {
    expect(
      (await server.anonymous.call(endpoints.searchWorks, { query: { q } })).items,
      q,
    ).toHaveLength(1);
  }
});

test('three seasons import as 143 concerts with every row kept', async ({ server }) => {
  const group = await createGroup(server, { timeZone: 'America/New_York' });
  const upload = await buildHistoryUpload(group);
  const rowCount = (await upload.file.text()).trim().split('\n').length - 1;

  expect(await group.manager.call(endpoints.importHistory, upload)).toEqual({
    addedCount: 143,
    skippedCount: 0,
  });
  expect(await group.manager.call(endpoints.importHistory, upload)).toEqual({
    addedCount: 0,
    skippedCount: 143,
  });
  expect(await server.context.db.$count(programItems)).toBe(rowCount);
});

test('no link of the three seasons contradicts its title’s numbers', async ({ server }) => {
  await importOpenOpus(server.context, await readDump());
  const group = await createGroup(server);
  const { works, concerts } = await group.manager.call(
    endpoints.previewHistoryImport,
    await buildHistoryUpload(group),
  );
  const linkedWorks = works.filter(({ match }) => match);
  const rows = concerts.flatMap(({ workIndexes }) => workIndexes.map((index) => works[index]));
  console.log(
    `Linked ${linkedWorks.length} of ${works.length} works, in ${rows.filter(({ match }) => match).length} of ${rows.length} rows`,
  );

  expect(linkedWorks.length).toBeGreaterThan(works.length * 0.6);
  expect(linkedWorks.filter(isContradiction)).toEqual([]);
});
