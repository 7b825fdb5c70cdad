import { PDFDocument } from '@cantoo/pdf-lib';
import { readFile } from 'node:fs/promises';
import { buildStroke, saveInkEdit } from '../support/ink';
import { expect, findText, pressButton, test } from '../support/journey';
import { createMarkingFixture, drawLine } from '../support/marking';
import { findScorePage } from '../support/reader';
import { uploadScore } from '../support/scores';

let group, member, score, listSavedStrokes, openForMarking;
test.beforeEach(async ({ server }) => {
  ({ group, member, score, listSavedStrokes, openForMarking } = await createMarkingFixture(server));
});

const replaceFile = (pageCount) => uploadScore(group, { workId: score.workId, pageCount });

/** Leaves the app's own files reachable, so that it can start. */
const blockApi = (phone) => phone.context().route('**/v1/**', (route) => route.abort());

/** Runs in the page. Keeps a transaction open, so that no later write commits, as on a slow disk. */
function blockIndexedDb() {
  return new Promise((resolve) => {
    indexedDB.open('keyval-store').onsuccess = ({ target }) => {
      const store = target.result.transaction('keyval', 'readwrite').objectStore('keyval');
      function sendNextRequest() {
        store.count().onsuccess = sendNextRequest;
      }
      sendNextRequest();
      store.count().onsuccess = () => resolve();
    };
  });
}

test('acceptance 7: strokes on page 2 survive a restart and a new file', async ({ openDevice }) => {
  const { phone, finger } = await openForMarking(openDevice, 2);
  await drawLine(finger, 300);
  await drawLine(finger, 360);
  await expect.poll(() => listSavedStrokes(2)).toHaveLength(2);

  await phone.reload();
  await expect(findScorePage(phone, 2, 2)).toBeVisible();

  await replaceFile(7);
  await expect(findText(phone, 'page 2 of 7')).toBeVisible();
  await expect(findScorePage(phone, 2, 2)).toBeVisible();
});

test('a stroke survives closing the app right after it, with no connection', async ({
  openDevice,
}) => {
  const { phone, stylus } = await openForMarking(openDevice);
  await blockApi(phone);
  await phone.evaluate(blockIndexedDb);
  await drawLine(stylus);
  await phone.close();

  const reopenedApp = await phone.context().newPage();
  await reopenedApp.goto(`/scores/${score.id}`);
  await expect(findScorePage(reopenedApp, 1, 1)).toBeVisible();

  await phone.context().unrouteAll();
  await reopenedApp.reload();
  await expect.poll(() => listSavedStrokes(1)).toHaveLength(1);
});

test('an unsent stroke is stored although localStorage is full', async ({ openDevice }) => {
  const { phone, stylus } = await openForMarking(openDevice);
  await blockApi(phone);
  await phone.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
    };
  });
  await drawLine(stylus);
  await expect(findScorePage(phone, 1, 1)).toBeVisible();

  const secondTab = await phone.context().newPage();
  await secondTab.goto(`/scores/${score.id}`);
  await expect(findScorePage(secondTab, 1, 1)).toBeVisible();
});

test('a recent score and its saved ink open without a connection', async ({
  server,
  openDevice,
}) => {
  await saveInkEdit(server, member, { partScoreId: score.id, page: 1 }, { add: [buildStroke()] });
  const { phone } = await openForMarking(openDevice);
  await expect(findScorePage(phone, 1, 1)).toBeVisible();

  await blockApi(phone);
  await phone.reload();
  await expect(findScorePage(phone, 1, 1).locator('canvas')).toBeVisible();
});

test('ink reaches another device live', async ({ openDevice }) => {
  const { phone: tablet } = await openForMarking(openDevice);
  const { finger } = await openForMarking(openDevice);
  await drawLine(finger);
  await expect(findScorePage(tablet, 1, 1)).toBeVisible();
});

test('two devices that mark one page offline both keep everything', async ({ openDevice }) => {
  const devices = [await openForMarking(openDevice), await openForMarking(openDevice)];
  for (const { phone } of devices) await phone.setOffline(true);
  for (const [index, { phone, finger }] of devices.entries()) {
    await drawLine(finger, 250 + index * 100);
    await drawLine(finger, 300 + index * 100);
    await expect(findText(phone, 'On device')).toBeVisible();
  }

  for (const { phone } of devices) await phone.setOffline(false);
  for (const { phone } of devices) await expect(findScorePage(phone, 1, 4)).toBeVisible();
});

test('queued ink on page 6 outlives a four-page file and returns with a six-page one', async ({
  openDevice,
}) => {
  const { phone, finger } = await openForMarking(openDevice, 6);
  await phone.setOffline(true);
  await drawLine(finger);
  await pressButton(phone, 'Done');

  await replaceFile(4);
  await phone.setOffline(false);
  await expect(findText(phone, 'Your marks on page 6 of the earlier one are kept')).toBeVisible();
  await pressButton(phone, 'Show');
  await expect(findText(phone, 'Earlier file · page 6 of 6')).toBeVisible();
  await expect(findScorePage(phone, 6, 1).locator('canvas')).toBeVisible();
  await pressButton(phone, 'Open current');

  await replaceFile(6);
  await expect(findText(phone, 'Violin I · page 4 of 6')).toBeVisible();
  await expect(findText(phone, 'The new file is shorter')).toBeHidden();
  await pressButton(phone, 'Pages');
  await pressButton(phone, 'Page 6, marked');
  await expect(findScorePage(phone, 6, 1)).toBeVisible();
  expect(await listSavedStrokes(6)).toHaveLength(1);
});

test('the notice of a shorter file stays dismissed until the next file', async ({
  server,
  openDevice,
}) => {
  await saveInkEdit(server, member, { partScoreId: score.id, page: 6 }, { add: [buildStroke()] });
  await replaceFile(4);
  const phone = await openDevice({ user: member, path: `/scores/${score.id}` });
  const notice = findText(phone, 'The new file is shorter');
  await expect(notice).toBeVisible();
  await phone.evaluate(blockIndexedDb);
  await pressButton(phone, 'Dismiss');
  await expect(notice).toBeHidden();

  await phone.reload();
  await pressButton(phone, 'Pages');
  await expect(findText(phone, 'Marked in an earlier file')).toBeVisible();
  await pressButton(phone, 'Close');
  await expect(notice).toBeHidden();

  await replaceFile(3);
  await expect(notice).toBeVisible();
});

test('a member exports their marked copy', async ({ openDevice }) => {
  const { phone, finger } = await openForMarking(openDevice);
  await drawLine(finger);
  await pressButton(phone, 'Done');
  await pressButton(phone, 'View');
  const downloadPromise = phone.waitForEvent('download');
  await pressButton(phone, 'Export my marked copy');

  const download = await downloadPromise;
  expect(download.suggestedFilename()).toMatch(/Violin I \(marked\)\.pdf$/);
  expect((await PDFDocument.load(await readFile(await download.path()))).getPageCount()).toBe(6);
});
