import { createConcert, insertProgrammeItem } from '../support/concerts';
import { createEvent, createGroup, createMember } from '../support/factories';
import { expect, fillField, findText, pressButton, selectTab, test } from '../support/journey';
import { removeMember } from '../support/members';
import { uploadScore } from '../support/scores';
import { createWork } from '../support/works';

const FILE_URL = '**/v1/files/*';

async function uploadWork(group, title, input = {}) {
  return uploadScore(group, { workId: (await createWork(group, { title })).id, ...input });
}

/** A first violinist whose group has one work, "Nocturne", with a part for them. */
async function createViolinist(server) {
  const group = await createGroup(server);
  const user = await createMember(server, group, { part: 'Violin I' });
  return { group, user, score: await uploadWork(group, 'Nocturne') };
}

const findScoreRows = (page) => page.getByRole('button', { name: /Marsh · / });
const findFirstPage = (page) => page.getByRole('img', { name: /^Page 1,/ }).locator('canvas');

function countCachedFiles(page) {
  return page.evaluate(async () => {
    const awaitRequest = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitRequest(indexedDB.open('ripieno-files'));
    return awaitRequest(database.transaction('files').objectStore('files').count());
  });
}

test('Scores lists the next rehearsal’s music, then the concert’s by chair, then the rest', async ({
  server,
  openDevice,
}) => {
  const { group, user } = await createViolinist(server);
  const rhapsody = await uploadWork(group, 'Rhapsody', { part: 'Viola' });
  const waltz = await uploadWork(group, 'Waltz');
  await uploadWork(group, 'Fanfare', { part: 'Trumpet' });
  await insertProgrammeItem(server, await createConcert(server, group), rhapsody.workId, {
    Viola: [user.id],
  });
  await createEvent(server, group, {
    plan: [{ time: null, workId: waltz.workId, title: 'Waltz', note: '' }],
  });

  const page = await openDevice({ user, path: '/scores' });
  await expect(findScoreRows(page)).toHaveText([/Waltz/, /Rhapsody.*Viola/, /Nocturne/]);
});

test('search ignores case and accents', async ({ server, openDevice }) => {
  const { group, user } = await createViolinist(server);
  await uploadWork(group, 'Élégie');
  const page = await openDevice({ user, path: '/scores' });

  await fillField(page, 'Search scores', 'elegie');
  await expect(findScoreRows(page)).toHaveText([/Élégie/]);
});

test('a concert’s part downloads ahead and opens offline', async ({ server, openDevice }) => {
  const { group, user, score } = await createViolinist(server);
  await insertProgrammeItem(server, await createConcert(server, group), score.workId);
  const page = await openDevice({ user, path: '/scores' });
  await expect(findText(page, 'Your part is ready offline')).toBeVisible();
  await expect
    .poll(() => page.workers()[0]?.evaluate(() => 'pdfjsWorker' in globalThis))
    .toBe(true);

  await page.setOffline(true);
  await pressButton(page, /^Your part is ready offline/);
  await expect(findFirstPage(page)).toBeVisible();

  await pressButton(page, 'Back');
  await selectTab(page, 'All parts');
  await pressButton(page, /^Nocturne/);
  await expect(page.getByRole('button', { name: /^Violin I.*Ready offline/ })).toBeVisible();
});

test('a recently opened part opens after a restart without the server', async ({
  server,
  openDevice,
}) => {
  const { user } = await createViolinist(server);
  const page = await openDevice({ user, path: '/scores' });
  await pressButton(page, /^Nocturne.*Not downloaded/);
  await expect(findFirstPage(page)).toBeVisible();

  await page.route('**/v1/**', (route) => route.abort());
  await page.goto('/scores');
  await pressButton(page, /^Nocturne.*Ready offline/);
  await expect(findFirstPage(page)).toBeVisible();
});

test('a pinned part of another section stays current on the device', async ({
  server,
  openDevice,
}) => {
  const { group, user } = await createViolinist(server);
  const { workId } = await uploadWork(group, 'Fanfare', { part: 'Trumpet' });
  const page = await openDevice({ user, path: '/scores' });
  await selectTab(page, 'All parts');
  await pressButton(page, /^Fanfare/);
  await pressButton(page, 'Pin Fanfare, Trumpet');
  await expect(findText(page, 'Ready offline · Pinned')).toBeVisible();

  await uploadScore(group, { workId, part: 'Trumpet', pageCount: 5 });
  await expect(page.getByRole('button', { name: /^Trumpet 5 pages.*Ready offline/ })).toBeVisible();
  await page.setOffline(true);
  await pressButton(page, /^Trumpet 5 pages/);
  await expect(findText(page, 'page 1 of 5')).toBeVisible();
});

test('a replaced file is marked as new until it is opened', async ({ server, openDevice }) => {
  const { group, user, score } = await createViolinist(server);
  const page = await openDevice({ user, path: '/scores' });
  await expect(findScoreRows(page)).not.toContainText('New');

  await uploadScore(group, { workId: score.workId });
  await pressButton(page, /^Nocturne.*New/);
  await expect(findFirstPage(page)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(findScoreRows(page)).not.toContainText('New');
});

test('a truncated download of a replacement opens the cached copy', async ({
  server,
  openDevice,
}) => {
  const { group, user, score } = await createViolinist(server);
  const page = await openDevice({ user, path: `/scores/${score.id}` });
  await expect(findFirstPage(page)).toBeVisible();

  await page.route(FILE_URL, (route) =>
    route.fulfill({ body: '%PDF-1.7', headers: { 'x-server-time': String(Date.now()) } }),
  );
  await uploadScore(group, { workId: score.workId, pageCount: 5 });
  await expect(findText(page, 'This is your saved copy.')).toBeVisible();
  await expect(findText(page, 'page 1 of 3')).toBeVisible();
  await expect(findFirstPage(page)).toBeVisible();
});

test('a failed download with no cached copy offers a retry', async ({ server, openDevice }) => {
  const { user } = await createViolinist(server);
  const page = await openDevice({ user, path: '/scores' });
  await page.route(FILE_URL, (route) =>
    route.fulfill({
      status: 500,
      json: { code: 'internal', message: 'Please try again.' },
      headers: { 'x-server-time': String(Date.now()) },
    }),
  );
  await pressButton(page, /^Nocturne/);
  await expect(findText(page, 'This didn’t load')).toBeVisible();

  await page.unroute(FILE_URL);
  await pressButton(page, 'Try again');
  await expect(findFirstPage(page)).toBeVisible();
});

test('a removed member’s device deletes the group’s files', async ({ server, openDevice }) => {
  const { group, user, score } = await createViolinist(server);
  const page = await openDevice({ user, path: `/scores/${score.id}` });
  await expect(findFirstPage(page)).toBeVisible();
  expect(await countCachedFiles(page)).toBe(1);

  await removeMember(group, user);
  await expect(findText(page, 'You are not a member of this group.')).toBeVisible();
  await expect.poll(() => countCachedFiles(page)).toBe(0);
});
