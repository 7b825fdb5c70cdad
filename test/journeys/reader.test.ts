import { createConcert, insertProgrammeItem } from '../support/concerts';
import { createGroup, createMember } from '../support/factories';
import { expect, fillField, findText, pressButton, selectOption, test } from '../support/journey';
import { createPointers, dragPointer, pinchFingers, tapPointer } from '../support/pointers';
import { findScorePage, waitForScorePage } from '../support/reader';
import { uploadScore } from '../support/scores';
import { createWork } from '../support/works';

const LANDSCAPE_TABLET = { viewport: { width: 1180, height: 820 } };

let group, member, score;
test.beforeEach(async ({ server }) => {
  group = await createGroup(server);
  member = await createMember(server, group, { part: 'Violin I' });
  score = await uploadScore(group, { pageCount: 24 });
});

async function openReader(openDevice, options = {}) {
  const device = await openDevice({ user: member, path: `/scores/${score.id}`, ...options });
  await waitForScorePage(device, 1);
  return device;
}

async function toggleViewSetting(device, name) {
  await pressButton(device, 'View');
  await device.getByRole('switch', { name }).click();
  await pressButton(device, 'Close');
}

const findPrerenderedPage = (device, pageNumber) =>
  device.locator(`[aria-hidden=true][aria-label^="Page ${pageNumber},"] canvas`);

test('twenty pedal presses turn twenty pages, each drawn ahead and framed alike', async ({
  openDevice,
}) => {
  const phone = await openReader(openDevice);
  await pinchFingers(await createPointers(phone), [150, 400], 1.4);
  await expect(findScorePage(phone, 1).locator('canvas')).toHaveJSProperty('width', 1092);
  const firstBox = await waitForScorePage(phone, 1);

  const forwardKeys = ['ArrowRight', 'ArrowDown', 'PageDown', 'Space'];
  for (let pageNumber = 2; pageNumber <= 21; pageNumber++) {
    const picture = await findPrerenderedPage(phone, pageNumber).elementHandle();
    await phone.keyboard.press(forwardKeys[pageNumber % forwardKeys.length]);
    expect(await waitForScorePage(phone, pageNumber)).toEqual(firstBox);
    expect(await picture.evaluate((canvas) => canvas.isConnected)).toBe(true);
  }
});

test('a held pedal turns one page', async ({ openDevice }) => {
  const phone = await openReader(openDevice);
  for (let repeat = 0; repeat < 5; repeat++) await phone.keyboard.down('PageDown');
  await phone.keyboard.up('PageDown');
  await expect(findScorePage(phone, 2)).toBeVisible();
});

test('the space key does not also press the focused button', async ({ openDevice }) => {
  const phone = await openReader(openDevice);
  await pressButton(phone, 'Mark');
  await pressButton(phone, 'Next page');
  await phone.keyboard.press('Space');
  await expect(findScorePage(phone, 3)).toBeVisible();
});

test('a tap at either side turns the page', async ({ openDevice }) => {
  const phone = await openReader(openDevice);
  const { finger } = await createPointers(phone);
  await tapPointer(finger, [360, 400]);
  await expect(findScorePage(phone, 2)).toBeVisible();
  await tapPointer(finger, [30, 400]);
  await expect(findScorePage(phone, 1)).toBeVisible();
});

test('a swipe turns the page', async ({ openDevice }) => {
  const phone = await openReader(openDevice);
  const { finger } = await createPointers(phone);
  await dragPointer(finger, [300, 400], [120, 410], 2);
  await expect(findScorePage(phone, 2)).toBeVisible();
  await dragPointer(finger, [120, 400], [300, 410], 2);
  await expect(findScorePage(phone, 1)).toBeVisible();
});

test('a tap in the middle hides the controls without moving the page', async ({ openDevice }) => {
  const tablet = await openReader(openDevice, LANDSCAPE_TABLET);
  const pageBox = await waitForScorePage(tablet, 1);
  await expect(tablet.getByRole('button', { name: 'Full screen' })).toBeVisible();
  await tapPointer((await createPointers(tablet)).finger, [590, 400]);
  await expect(tablet.getByRole('button', { name: 'Mark' })).toBeHidden();
  expect(await waitForScorePage(tablet, 1)).toEqual(pageBox);
});

test('a wide screen shows two pages and moves on by one', async ({ openDevice }) => {
  const tablet = await openReader(openDevice, LANDSCAPE_TABLET);
  await tablet.keyboard.press('ArrowRight');
  const [left, right] = [await waitForScorePage(tablet, 2), await waitForScorePage(tablet, 3)];
  expect(right.x).toBeGreaterThanOrEqual(left.x + left.width);
});

test('at page width the pedal shows the rest of a page before it turns', async ({ openDevice }) => {
  const tablet = await openReader(openDevice, LANDSCAPE_TABLET);
  await pressButton(tablet, 'View');
  await selectOption(tablet, 'Page width');
  await pressButton(tablet, 'Close');

  await tablet.keyboard.press('PageDown');
  await tablet.keyboard.press('PageDown');
  await expect
    .poll(() => waitForScorePage(tablet, 1).then(({ y, height }) => y + height))
    .toBeCloseTo(820, 0);
  await tablet.keyboard.press('PageDown');
  await expect.poll(() => waitForScorePage(tablet, 2)).toMatchObject({ y: 0, width: 1180 });
});

test('a phone turned sideways fits the page to its width', async ({ openDevice }) => {
  const phone = await openReader(openDevice);
  await phone.setViewportSize({ width: 844, height: 390 });
  await expect.poll(() => waitForScorePage(phone, 1)).toMatchObject({ width: 844 });
});

test('a half turn shows the top of the next page over the bottom of this one', async ({
  openDevice,
}) => {
  const phone = await openReader(openDevice);
  await toggleViewSetting(phone, 'Half-page turns');
  await phone.keyboard.press('PageDown');
  const [top, bottom] = [await waitForScorePage(phone, 2), await waitForScorePage(phone, 1)];
  expect(top.y + top.height).toBeCloseTo(bottom.y, 0);

  await phone.keyboard.press('PageDown');
  await expect(findScorePage(phone, 1)).toBeHidden();
});

test('the last page and the dim-stage setting are remembered', async ({ openDevice }) => {
  const phone = await openReader(openDevice);
  await pressButton(phone, 'Pages');
  await pressButton(phone, 'Page 17');
  await toggleViewSetting(phone, 'Dim stage');

  await phone.reload();
  await expect(findScorePage(phone, 17)).toBeVisible();
  await pressButton(phone, 'View');
  await expect(phone.getByRole('switch', { name: 'Dim stage' })).toBeChecked();
});

test('a named bookmark leads to its page on another device', async ({ openDevice }) => {
  const phone = await openReader(openDevice);
  await pressButton(phone, 'Next page');
  await pressButton(phone, 'Pages');
  await pressButton(phone, 'Bookmark page 2');
  await fillField(phone, 'Bookmark name', 'Letter C');
  await pressButton(phone, 'Save bookmark');

  const tablet = await openReader(openDevice);
  await pressButton(tablet, 'Pages');
  await pressButton(tablet, /^Letter C/);
  await expect(findScorePage(tablet, 2)).toBeVisible();
});

test('from an event, the pedal plays through the programme, which then reopens at its start', async ({
  server,
  openDevice,
}) => {
  const overture = await createWork(group, { title: 'Harbour Overture' });
  const overtureScore = await uploadScore(group, { workId: overture.id, pageCount: 2 });
  const concert = await createConcert(server, group);
  await insertProgrammeItem(server, concert, overture.id);
  await insertProgrammeItem(server, concert, score.workId);

  const path = `/scores/${overtureScore.id}?eventId=${concert.eventId}`;
  const phone = await openReader(openDevice, { path });
  await expect(findPrerenderedPage(phone, 1)).toBeAttached();
  await phone.keyboard.press('PageDown');
  await phone.keyboard.press('PageDown');
  await pressButton(phone, 'Show controls');
  await expect(phone.getByRole('heading', { name: score.workTitle })).toBeVisible();
  await expect(findText(phone, 'page 1 of 24')).toBeVisible();

  await pressButton(phone, 'Back');
  await pressButton(phone, /ready offline/);
  await expect(findText(phone, /page 1 of 2$/)).toBeVisible();
});

test('after the renderer has failed to load, reopening the part draws it', async ({
  openDevice,
}) => {
  const phone = await openDevice({ user: member, path: '/scores', serviceWorkers: 'block' });
  await phone.context().route('**/pdf.worker.min.mjs', (route) => route.abort());
  await pressButton(phone, new RegExp(`^${score.workTitle}`));
  await expect(findScorePage(phone, 1)).toContainText('This page couldn’t be drawn');

  await phone.context().unrouteAll();
  await pressButton(phone, 'Back');
  await pressButton(phone, new RegExp(`^${score.workTitle}`));
  await expect(findScorePage(phone, 1).locator('canvas')).toBeVisible();
});

test('reading and turning pages writes nothing to the part', async ({ openDevice }) => {
  const phone = await openDevice({ user: member });
  const methods = new Set();
  phone.on('request', (request) => {
    if (request.url().includes('/part-scores/')) methods.add(request.method());
  });
  await phone.goto(`/scores/${score.id}`);
  await waitForScorePage(phone, 1);
  await dragPointer((await createPointers(phone)).stylus, [300, 400], [120, 400], 2);
  await waitForScorePage(phone, 2);
  expect([...methods]).toEqual(['GET']);
});
