import { expect, fillField, findText, pressButton, selectOption, test } from '../support/journey';
import { createMarkingFixture, drawLine } from '../support/marking';
import { dragPointer, pinchFingers, slidePointer, tapPointer } from '../support/pointers';
import { findScorePage, getScreenPoint, waitForScorePage } from '../support/reader';

let listSavedStrokes, openForMarking;
test.beforeEach(async ({ server }) => {
  ({ listSavedStrokes, openForMarking } = await createMarkingFixture(server));
});

test('a palm that lands before the pen neither draws nor moves the page', async ({
  openDevice,
}) => {
  const { phone, pageBox, stylus, finger: palm } = await openForMarking(openDevice);
  await palm.press([340, 500]);
  await drawLine(stylus);
  await slidePointer(palm, [340, 500], [180, 500]);
  await palm.lift();

  await expect(findText(phone, 'Saved')).toBeVisible();
  await expect(findScorePage(phone, 1, 1)).toBeVisible();
  expect(await waitForScorePage(phone, 1)).toEqual(pageBox);
  const [{ points }] = await listSavedStrokes(1);
  expect(getScreenPoint(pageBox, points[0]).map(Math.round)).toEqual([100, 300]);
});

test('once a pen has been used, a hand alone neither draws nor turns the page', async ({
  openDevice,
}) => {
  const { phone, stylus, finger: palm } = await openForMarking(openDevice);
  await drawLine(stylus);
  await tapPointer(palm, [360, 500]);
  await dragPointer(palm, [340, 500], [100, 500]);
  await expect(findScorePage(phone, 1, 1)).toBeVisible();
});

test('a finger draws again when “Stylus only” is turned off', async ({ openDevice }) => {
  const { phone, stylus, finger } = await openForMarking(openDevice);
  await drawLine(stylus);
  await pressButton(phone, 'Stylus only');
  await phone.getByRole('switch', { name: 'Stylus only' }).click();
  await pressButton(phone, 'Close');
  await drawLine(finger, 400);
  await expect(findScorePage(phone, 1, 2)).toBeVisible();
});

test('a dot is kept', async ({ openDevice }) => {
  const { finger } = await openForMarking(openDevice);
  await tapPointer(finger, [195, 300]);
  await expect
    .poll(() => listSavedStrokes(1))
    .toMatchObject([{ points: [[0.5, expect.any(Number)]] }]);
});

test('a cancelled gesture keeps its line and does not join the next', async ({ openDevice }) => {
  const { finger, cancelTouches } = await openForMarking(openDevice);
  await finger.press([100, 300]);
  await slidePointer(finger, [100, 300], [200, 300]);
  await cancelTouches();
  await drawLine(finger, 450);

  await expect.poll(() => listSavedStrokes(1)).toHaveLength(2);
  for (const { points } of await listSavedStrokes(1)) {
    expect(new Set(points.map(([, y]) => y)).size).toBe(1);
  }
});

test('two fingers zoom without drawing, and the page is redrawn sharp', async ({ openDevice }) => {
  const { phone, pageBox, ...pointers } = await openForMarking(openDevice);
  await pinchFingers(pointers, [195, 400], 3);
  await expect(findScorePage(phone, 1, 0).locator('canvas')).toHaveJSProperty(
    'width',
    pageBox.width * 3,
  );
});

test('one undo restores all that a sweep of the eraser removed, and redo removes it again', async ({
  openDevice,
}) => {
  const { phone, finger } = await openForMarking(openDevice);
  for (const y of [300, 340, 500]) await drawLine(finger, y);
  await selectOption(phone, 'Eraser');
  await dragPointer(finger, [150, 260], [150, 380], 1);
  await expect(findScorePage(phone, 1, 1)).toBeVisible();

  await pressButton(phone, 'Undo');
  await expect(findScorePage(phone, 1, 3)).toBeVisible();
  await pressButton(phone, 'Redo');
  await expect(findText(phone, 'Saved')).toBeVisible();
  expect(await listSavedStrokes(1)).toHaveLength(1);
});

test('each tool saves its kind of mark in the chosen colour and size', async ({ openDevice }) => {
  const { phone, finger } = await openForMarking(openDevice);
  await selectOption(phone, 'Blue');
  await pressButton(phone, 'Sizes and stamps');
  await selectOption(phone, 'Bold');
  await pressButton(phone, 'Close');
  await drawLine(finger);
  await selectOption(phone, 'Down-bow');
  await tapPointer(finger, [120, 250]);
  await selectOption(phone, 'Highlighter');
  await drawLine(finger, 400);
  await selectOption(phone, 'Text');
  await tapPointer(finger, [200, 200]);
  await fillField(phone, 'Text to write', 'più mosso');
  await pressButton(phone, 'Add text');

  await expect
    .poll(() => listSavedStrokes(1))
    .toMatchObject([
      { color: '#2563EB', width: 6 },
      { color: '#2563EB', stamp: 'downBow' },
      { color: '#FACC15', isHighlight: true },
      { color: '#2563EB', text: 'più mosso' },
    ]);
});
