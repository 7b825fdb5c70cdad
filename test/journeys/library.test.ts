import { endpoints } from '@ripieno/core';
import { createConcert, insertProgrammeItem } from '../support/concerts';
import { createGroup } from '../support/factories';
import { chooseFiles, expect, findText, pressButton, test } from '../support/journey';
import { createPdf, uploadScore } from '../support/scores';
import { createWork } from '../support/works';

async function choosePdfs(page, buttonName, files) {
  const payloads = files.map(async (file) => ({
    name: file.name,
    mimeType: 'application/pdf',
    buffer: Buffer.from(await file.arrayBuffer()),
  }));
  await chooseFiles(page, buttonName, await Promise.all(payloads));
}

const createPdfs = (...fileNames) => Promise.all(fileNames.map((name) => createPdf(2, name)));

function openWorkFiles(openDevice, group, workId, options = {}) {
  return openDevice({
    user: group.manager,
    path: `/groups/${group.id}/library/${workId}`,
    ...options,
  });
}

async function listScoreNames(group) {
  const { items } = await group.manager.call(endpoints.listPartScores, {
    params: group.params,
    query: {},
  });
  return items.map(({ name }) => name);
}

test('a librarian uploads a set of parts and assigns the one that has no match', async ({
  server,
  openDevice,
}) => {
  const group = await createGroup(server);
  await createWork(group, { title: 'Harbour Overture' });
  const page = await openDevice({ user: group.manager, path: '/scores' });
  await pressButton(page, 'Upload parts');
  await pressButton(page, /Harbour Overture/);
  await choosePdfs(
    page,
    'Choose PDFs',
    await createPdfs(
      'Oboe I.pdf',
      'Oboe II.pdf',
      'English Horn.pdf',
      'Violino 2.pdf',
      'scan0042.pdf',
    ),
  );

  await expect(findText(page, '1 to choose')).toBeVisible();
  await pressButton(page, /^Choose a part/);
  await page.getByRole('checkbox', { name: 'Viola' }).click();
  await pressButton(page, 'Done');
  expect(await listScoreNames(group)).toEqual([]);

  await pressButton(page, 'Upload 5 files');
  await expect(findText(page, '5 files uploaded.')).toBeVisible({ timeout: 60_000 });
  expect(await listScoreNames(group)).toEqual([
    'Cor anglais',
    'Oboe 1',
    'Oboe 2',
    'Violin II',
    'Viola',
  ]);
});

test('files dropped on the window are matched like chosen ones', async ({ server, openDevice }) => {
  const group = await createGroup(server);
  const page = await openWorkFiles(openDevice, group, (await createWork(group)).id, {
    hasTouch: false,
  });
  const bytes = [...new Uint8Array(await (await createPdf(1)).arrayBuffer())];
  const dataTransfer = await page.evaluateHandle((content) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([new Uint8Array(content)], 'Bratsche.pdf'));
    return transfer;
  }, bytes);
  await findText(page, 'Choose PDFs').dispatchEvent('drop', { dataTransfer });
  await pressButton(page, 'Upload 1 file');

  await expect.poll(() => listScoreNames(group)).toEqual(['Viola']);
});

test('each file has its own progress, refusal and retry', async ({ server, openDevice }) => {
  const group = await createGroup(server);
  const page = await openWorkFiles(openDevice, group, (await createWork(group)).id);
  const files = [...(await createPdfs('Flute.pdf', 'Viola.pdf')), new File(['text'], 'Tuba.pdf')];
  await choosePdfs(page, 'Choose PDFs', files);
  const firstUpload = new Promise((resolve) => page.route('**/part-scores', resolve, { times: 1 }));
  await pressButton(page, 'Upload 3 files');

  await expect(page.getByRole('progressbar', { name: /^Uploading / })).toHaveCount(3);
  await (await firstUpload).abort();
  await expect(findText(page, 'This file is not a PDF.')).toBeVisible();
  expect(await listScoreNames(group)).toEqual(['Viola']);

  await pressButton(page, 'Retry');
  await expect.poll(() => listScoreNames(group)).toEqual(['Flute', 'Viola']);
});

test('two files for the same part are held back until one is left out', async ({
  server,
  openDevice,
}) => {
  const group = await createGroup(server);
  const page = await openWorkFiles(openDevice, group, (await createWork(group)).id);
  await choosePdfs(page, 'Choose PDFs', await createPdfs('Viola.pdf', 'Bratsche.pdf'));
  await expect(findText(page, 'Another file here has the same part.')).toHaveCount(2);

  await pressButton(page, 'Leave out Bratsche.pdf');
  await expect(page.getByRole('button', { name: 'Upload 1 file' })).toBeEnabled();
});

test('a librarian replaces a file and goes back to the earlier one', async ({
  server,
  openDevice,
}) => {
  const group = await createGroup(server);
  const score = await uploadScore(group, { file: await createPdf(6, 'first edition.pdf') });
  const page = await openWorkFiles(openDevice, group, score.workId);
  await pressButton(page, /^Violin I 6 pages/);
  await choosePdfs(page, 'Replace file', [await createPdf(4, 'second edition.pdf')]);
  await expect(findText(page, 'Replaces first edition.pdf.')).toBeVisible();
  await pressButton(page, 'Upload 1 file');

  await pressButton(page, /^Violin I 4 pages/);
  await pressButton(page, 'Use this');
  await pressButton(page, 'Close');
  await expect(page.getByRole('button', { name: /^Violin I 6 pages/ })).toBeVisible();
});

test('a removed file is missing in the grid until it is restored', async ({
  server,
  openDevice,
}) => {
  const group = await createGroup(server);
  const { workId } = await uploadScore(group);
  await insertProgrammeItem(server, await createConcert(server, group), workId, {
    'Violin I': [null],
  });
  const page = await openDevice({ user: group.manager, path: `/groups/${group.id}/library` });
  await pressButton(page, /Complete/);
  await pressButton(page, /^Violin I 3 pages/);
  await pressButton(page, 'Remove');
  await pressButton(page, 'Back');
  await expect(page.getByRole('img', { name: 'Violin I: Missing' })).toBeVisible();

  await pressButton(page, /No files/);
  await pressButton(page, 'Restore');
  await pressButton(page, 'Back');
  await expect(page.getByRole('img', { name: 'Violin I: Has a file' })).toBeVisible();
});
