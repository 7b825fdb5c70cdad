import { createGroup } from '../support/factories';
import { chooseFiles, expect, fillField, findText, pressButton, test } from '../support/journey';

const chooseFile = (page, file) => chooseFiles(page, 'Choose a file', file);

const buildCsv = (rows, encoding) => ({
  name: 'seasons.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(['Date;Title;Composer;Work', ...rows].join('\r\n'), encoding),
});

let group, page;
test.beforeEach(async ({ server, openDevice }) => {
  group = await createGroup(server);
  page = await openDevice({ user: group.manager, path: `/groups/${group.id}/history/import` });
});

test('a past concert entered by hand shows on the group’s page', async () => {
  await pressButton(page, 'Add one concert by hand');
  await fillField(page, 'Concert title', 'Northern Light');
  await fillField(page, 'Date', '2024-06-27');
  await pressButton(page, 'Add a work');
  await fillField(page, 'Search works', 'karelia');
  await pressButton(page, /Karelia Suite/);
  await pressButton(page, 'Add to history');
  await expect(findText(page, 'Added to your history')).toBeVisible();

  await page.goto(`/groups/${group.id}`);
  await expect(findText(page, 'Northern Light')).toBeVisible();
});

test('a spreadsheet is imported after a question about its dates', async () => {
  await chooseFile(
    page,
    buildCsv(['03/04/2021;Easter Music;Fauré;Requiem', ';;Ada Marsh;Sea Fret']),
  );
  await pressButton(page, 'Saturday 3 April 2021');
  await expect(findText(page, 'Linked to Fauré, Requiem, Op. 48')).toBeVisible();
  await pressButton(page, 'Import 1 concert');
  await expect(findText(page, '1 concert added to your history')).toBeVisible();

  await page.goto(`/groups/${group.id}`);
  await pressButton(page, /Easter Music/);
  await pressButton(page, 'Edit concert');
  await expect(page.getByRole('tab', { name: 'Programme' })).toBeVisible();
});

test('a bad row is named and blocks the import', async () => {
  await chooseFile(
    page,
    buildCsv(['2021-04-03;Easter;Fauré;Requiem', 'last spring;Gala;Holst;Mars']),
  );
  await expect(findText(page, /“last spring” isn’t a date/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^Import/ })).toBeHidden();
});

test('a file that is not UTF-8 is refused with how to save it', async () => {
  await chooseFile(page, buildCsv(['2021-04-03;Easter;Fauré;Requiem'], 'latin1'));
  await expect(findText(page, /choose Save As, then “CSV UTF-8”/)).toBeVisible();
});

test('the downloaded template can be imported', async () => {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Download the template');
  await chooseFile(page, await (await download).path());
  await expect(page.getByRole('button', { name: 'Import 2 concerts' })).toBeVisible();
});
