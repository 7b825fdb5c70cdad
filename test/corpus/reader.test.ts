import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { endpoints } from '@ripieno/core';
import { getDistance } from '@ripieno/core/ink/geometry';
import sharp from 'sharp';
import { createGroup } from '../support/factories';
import { expect, fillField, findText, pressButton, selectOption, test } from '../support/journey';
import { createPointers, dragPointer, pinchFingers, tapPointer } from '../support/pointers';
import { findScorePage, getScreenPoint, waitForScorePage } from '../support/reader';
import { uploadScore } from '../support/scores';
import { requireCorpusPath } from './corpus';

/** As a fraction of the page: 1 mm across A4. */
const POSITION_TOLERANCE = 0.005;

/** Off-centre on both axes, so that any wrong rotation or mirroring moves them. */
const MARK_POINTS = { red: [0.3, 0.25], blue: [0.7, 0.4], green: [0.4, 0.7] };
const COLOR_CHANNELS = { red: 0, green: 1, blue: 2 };

const AWKWARD_FILES = [
  'page-traits/habibi-rotated.pdf',
  'derived/scan-cropbox-rotate.pdf',
  'derived/scan-owner-password-aes256.pdf',
  'dvorak-american-quartet/sq8885439-Part-Viola.pdf',
];
const MAX_MARKED_PAGES = 4;

let group;
test.beforeEach(async ({ server }) => {
  group = await createGroup(server);
});

async function uploadCorpusFile(path) {
  const content = await readFile(requireCorpusPath(`scores/${path}`));
  return uploadScore(group, { file: new File([content], basename(path)) });
}

/** Exports the manager's marked copy and uploads it as a score of its own, which has no ink. */
async function uploadMarkedCopy(score) {
  const params = { partScoreId: score.id };
  const response = await group.manager.request(endpoints.exportMarkedCopy, { params });
  return uploadScore(group, { file: new File([await response.blob()], 'marked.pdf') });
}

const openScore = (openDevice, score) =>
  openDevice({ user: group.manager, path: `/scores/${score.id}`, deviceScaleFactor: 2 });

/** Counts dark grey pixels, which are the print and never a coloured mark. */
function countPrintedPixels(device, pageNumber) {
  return findScorePage(device, pageNumber)
    .locator('canvas')
    .evaluate((canvas) => {
      const context = new OffscreenCanvas(canvas.width, canvas.height).getContext('2d');
      context.drawImage(canvas, 0, 0);
      const { data } = context.getImageData(0, 0, canvas.width, canvas.height);
      let count = 0;
      for (let offset = 0; offset < data.length; offset += 4) {
        const [red, green, blue, alpha] = data.subarray(offset, offset + 4);
        const isGrey = Math.max(red, green, blue) - Math.min(red, green, blue) < 30;
        if (alpha > 0 && red < 180 && isGrey) count++;
      }
      return count;
    });
}

/** The distance between where the mark in `color` is on a screenshot and where it was drawn. */
async function measureMarkOffset(device, pageNumber, color) {
  const box = await waitForScorePage(device, pageNumber);
  const [expectedX, expectedY] = getScreenPoint(box, MARK_POINTS[color]);
  const clip = {
    x: Math.round(expectedX) - 50,
    y: Math.round(expectedY) - 40,
    width: 100,
    height: 80,
  };
  const screenshot = sharp(await device.screenshot({ clip })).removeAlpha();
  const { data, info } = await screenshot.raw().toBuffer({ resolveWithObject: true });

  const [columns, rows] = [[], []];
  for (let index = 0; index < info.width * info.height; index++) {
    const channels = [...data.subarray(index * 3, index * 3 + 3)];
    const [ownValue] = channels.splice(COLOR_CHANNELS[color], 1);
    if (ownValue - Math.max(...channels) < 30) continue;
    columns.push(index % info.width);
    rows.push(Math.floor(index / info.width));
  }
  const getMiddle = (values) =>
    ((Math.min(...values) + Math.max(...values) + 1) / 2) * (clip.width / info.width);
  return getDistance(MARK_POINTS[color], [
    (clip.x + getMiddle(columns) - box.x) / box.width,
    (clip.y + getMiddle(rows) - box.y) / box.height,
  ]);
}

function expectMarkPosition(device, pageNumber, color) {
  return expect
    .poll(() => measureMarkOffset(device, pageNumber, color), `${color} on page ${pageNumber}`)
    .toBeLessThan(POSITION_TOLERANCE);
}

async function drawRedLine(device, stylus, pageNumber) {
  await selectOption(device, 'Pen');
  await selectOption(device, 'Red');
  const [x, y] = getScreenPoint(await waitForScorePage(device, pageNumber), MARK_POINTS.red);
  await dragPointer(stylus, [x - 8, y - 8], [x + 8, y + 8]);
  return [x, y];
}

async function addStampAndText(device, stylus, pageNumber) {
  const box = await waitForScorePage(device, pageNumber);
  await selectOption(device, 'Blue');
  await selectOption(device, 'Up-bow');
  await tapPointer(stylus, getScreenPoint(box, MARK_POINTS.blue));
  await selectOption(device, 'Green');
  await selectOption(device, 'Text');
  await tapPointer(stylus, getScreenPoint(box, MARK_POINTS.green));
  await fillField(device, 'Text to write', 'SOLO');
  await pressButton(device, 'Add text');
}

test('every PDF draws a first page that is not blank', async ({ openDevice }) => {
  test.slow();
  const manifest = JSON.parse(await readFile(requireCorpusPath('scores/manifest.json'), 'utf8'));
  const device = await openDevice({ user: group.manager, deviceScaleFactor: 2 });
  for (const { path } of manifest) {
    await device.goto(`/scores/${(await uploadCorpusFile(path)).id}`);
    await waitForScorePage(device, 1);
    expect.soft(await countPrintedPixels(device, 1), path).toBeGreaterThan(100);
  }
});

for (const path of AWKWARD_FILES) {
  test(`ink stays on its spot through zoom and resize: ${path}`, async ({ openDevice }) => {
    const score = await uploadCorpusFile(path);
    const device = await openScore(openDevice, score);
    const phoneViewport = device.viewportSize();
    const pointers = await createPointers(device);
    await pressButton(device, 'Mark');

    for (let page = 1; page <= Math.min(score.pageCount, MAX_MARKED_PAGES); page++) {
      const center = await drawRedLine(device, pointers.stylus, page);
      await pinchFingers(pointers, center, 2.5);
      await expectMarkPosition(device, page, 'red');
      await pinchFingers(pointers, center, 0.3);
      await device.setViewportSize({ width: 760, height: 1024 });
      await expectMarkPosition(device, page, 'red');

      // The picture fills the box that the ink is measured against, without being stretched.
      const { width, height } = await waitForScorePage(device, page);
      const canvas = findScorePage(device, page).locator('canvas');
      const pictureRatio = await canvas.evaluate((element) => element.width / element.height);
      expect(pictureRatio).toBeCloseTo(width / height, 2);

      await device.setViewportSize(phoneViewport);
      await device.keyboard.press('PageDown');
    }
  });

  test(`the exported PDF has each mark where it was on screen: ${path}`, async ({ openDevice }) => {
    const score = await uploadCorpusFile(path);
    const device = await openScore(openDevice, score);
    const { stylus } = await createPointers(device);
    await pressButton(device, 'Mark');
    const printedPixelCounts = new Map();
    for (let page = 1; page <= Math.min(score.pageCount, MAX_MARKED_PAGES); page++) {
      await drawRedLine(device, stylus, page);
      await addStampAndText(device, stylus, page);
      printedPixelCounts.set(page, await countPrintedPixels(device, page));
      await device.keyboard.press('PageDown');
    }
    await expect(findText(device, 'Saved')).toBeVisible();

    await device.goto(`/scores/${(await uploadMarkedCopy(score)).id}`);
    for (const [page, printedPixelCount] of printedPixelCounts) {
      for (const color of Object.keys(MARK_POINTS)) await expectMarkPosition(device, page, color);
      expect((await countPrintedPixels(device, page)) / printedPixelCount).toBeCloseTo(1, 1);
      await device.keyboard.press('PageDown');
    }
  });
}
