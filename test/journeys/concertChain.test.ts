import { readFile } from 'node:fs/promises';
import { endpoints } from '@ripieno/core';
import { PHONE_VIEWPORT } from '../support/browser';
import { createConcert } from '../support/concerts';
import { createGroup, createMember } from '../support/factories';
import { expect, findText, test } from '../support/journey';
import { readPdfText } from '../support/pdfText';
import { createPointers, slidePointer, startTapCounter } from '../support/pointers';

const TAP_LIMIT = 25;
const VIEWPORTS = { phone: PHONE_VIEWPORT, tablet: { width: 820, height: 1180 } };

// prettier-ignore
const ORCHESTRA_OF_70 = {
  Flute: 3, Oboe: 2, Clarinet: 2, Bassoon: 2, Horn: 4, Trumpet: 3, Trombone: 3, Tuba: 1, Timpani: 1,
  Percussion: 3, 'Violin I': 13, 'Violin II': 12, Viola: 9, Cello: 8, 'Double bass': 4,
};
const CHOIR_OF_70 = { Soprano: 24, Alto: 20, Tenor: 12, Bass: 14 };

async function createRoster(server, group, countsByPart) {
  const members = [];
  for (const [part, count] of Object.entries(countsByPart)) {
    members.push(
      ...(await Promise.all(
        Array.from({ length: count }, () => createMember(server, group, { part })),
      )),
    );
  }
  return members;
}

async function openEmptyConcert(server, openDevice, group, viewport) {
  const concert = await createConcert(server, group);
  const page = await openDevice({
    user: group.manager,
    path: `/concerts/${concert.id}/prepare`,
    viewport,
  });
  return { concert, page, counter: await startTapCounter(page) };
}

const tapButton = (scope, name) => scope.getByRole('button', { name }).first().tap();
const tapTab = (page, name) => page.getByRole('tab', { name, exact: true }).tap();

/** Types without touching the field, which the app must have focused itself. */
async function typeIntoField(page, label, text) {
  await expect(page.getByLabel(label)).toBeFocused();
  await page.keyboard.insertText(text);
}

async function addWork(page, query, title) {
  await tapButton(page, 'Add a work');
  await typeIntoField(page, 'Search works', query);
  await tapButton(page.getByRole('dialog'), title);
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function pasteShorthand(page, workLabel, shorthand, expectedPreview) {
  await tapButton(page, `Add the instrumentation ${workLabel}`);
  await typeIntoField(page, 'Shorthand or voicing', shorthand);
  await expect(findText(page.getByRole('dialog'), expectedPreview).first()).toBeVisible();
  await tapButton(page, 'Save instrumentation');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

async function dragFinger(page, source, target) {
  const { finger } = await createPointers(page);
  const start = await getCenter(source);
  const end = await getCenter(target);
  await finger.press(start);
  await slidePointer(finger, start, end, 12);
  // A finger that lifts while moving starts a fling, and Chromium consumes the next tap to stop it.
  await page.waitForTimeout(200);
  await finger.lift();
}

const getHandle = (page, label) => page.getByRole('button', { name: `Reorder ${label}` });

async function swapSeats(page, first, second) {
  const [firstSeat, secondSeat] = [first, second].map(({ displayName }) =>
    page.getByTestId(`seat:${displayName}`),
  );
  const [targetX] = await getCenter(secondSeat);
  await dragFinger(page, firstSeat, secondSeat);
  await expect.poll(async () => (await getCenter(firstSeat))[0]).toBeCloseTo(targetX, 0);
}

async function printPdf(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, buttonName),
  ]);
  return readPdfText(await readFile(await download.path()));
}

const listMissingNames = (members, text) =>
  members.map(({ displayName }) => displayName).filter((name) => !text.includes(name));

async function listComposerOrder(group, concert) {
  const { programme } = await group.manager.call(endpoints.getConcert, { params: concert.params });
  return programme.map(({ work }) => work?.composerSurname ?? 'interval');
}

for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
  test(`an orchestra of 70 gets from an empty concert to a named plan in under 25 taps on a ${deviceName}`, async ({
    server,
    openDevice,
  }) => {
    const group = await createGroup(server);
    const members = await createRoster(server, group, ORCHESTRA_OF_70);
    const { concert, page, counter } = await openEmptyConcert(server, openDevice, group, viewport);

    await addWork(page, 'finlandia', 'Finlandia, Op. 26');
    await addWork(page, 'karelia', 'Karelia Suite');
    await addWork(page, 'dvorak 9', 'From the New World');
    await tapButton(page, 'Add an interval');
    await dragFinger(page, getHandle(page, 'Interval'), getHandle(page, 'Dvořák'));
    await expect
      .poll(() => listComposerOrder(group, concert))
      .toEqual(['Sibelius', 'Sibelius', 'interval', 'Dvořák']);

    await tapTab(page, 'Players');
    await pasteShorthand(
      page,
      'Sibelius, Finlandia',
      '2 2 2 2 — 4 3 3 1 — tmp+1 — str',
      '67 chairs',
    );
    await pasteShorthand(
      page,
      'Sibelius, Karelia',
      'picc.2.2(II=corA).2.2-4.3.3.1-timp.perc(3)-strings',
      '2nd doubles cor anglais',
    );
    await tapButton(page, 'Fill from roster');
    await expect(findText(page, '70 of 70 chairs filled')).toBeVisible();

    await tapTab(page, 'Stage');
    await tapButton(page, 'Seat everyone');
    await swapSeats(page, members[0], members.at(-1));
    expect(listMissingNames(members, await printPdf(page, 'Print stage plan'))).toEqual([]);
    const { tapCount } = await counter.jsonValue();
    console.log(`Orchestra on a ${deviceName}: ${tapCount} taps`);
    expect(tapCount).toBeLessThan(TAP_LIMIT);

    await tapTab(page, 'Publish');
    await expect(findText(page, 'Everyone is seated')).toBeVisible();
    expect(listMissingNames(members, await printPdf(page, 'Print programme'))).toEqual([]);
  });

  test(`a choir of 70 gets from an empty concert to a named plan in under 25 taps on a ${deviceName}`, async ({
    server,
    openDevice,
  }) => {
    const group = await createGroup(server, { name: 'Harbour Voices', type: 'choir' });
    const members = await createRoster(server, group, CHOIR_OF_70);
    const { concert, page, counter } = await openEmptyConcert(server, openDevice, group, viewport);

    await addWork(page, 'tallis if ye love me', 'If ye love me');
    await addWork(page, 'bruckner locus', 'Locus iste');
    await tapButton(page, 'Add a work');
    await tapButton(page, 'Add a new work');
    for (const [label, text] of Object.entries({
      Composer: 'Ada Marsh',
      Title: 'Harbour Lights',
    })) {
      await page.getByLabel(label, { exact: true }).tap();
      await page.keyboard.insertText(text);
    }
    await tapButton(page, 'Add as a new work');
    await expect(page.getByRole('dialog')).toBeHidden();
    await dragFinger(page, getHandle(page, 'Tallis'), getHandle(page, 'Marsh'));
    await expect
      .poll(() => listComposerOrder(group, concert))
      .toEqual(['Bruckner', 'Marsh', 'Tallis']);

    await tapTab(page, 'Players');
    await pasteShorthand(page, 'Marsh', 'SSAATTBB', 'Divides in 2');
    await tapButton(page, 'Fill from roster');
    await expect(findText(page, '70 of 70 chairs filled')).toBeVisible();

    await tapTab(page, 'Stage');
    await tapButton(page, 'Seat everyone');
    await swapSeats(page, members[0], members.at(-1));
    expect(listMissingNames(members, await printPdf(page, 'Print stage plan'))).toEqual([]);
    const { tapCount } = await counter.jsonValue();
    console.log(`Choir on a ${deviceName}: ${tapCount} taps`);
    expect(tapCount).toBeLessThan(TAP_LIMIT);
  });
}
