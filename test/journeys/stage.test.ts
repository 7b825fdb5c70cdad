import { readFile } from 'node:fs/promises';
import { endpoints } from '@ripieno/core';
import { PHONE_VIEWPORT } from '../support/browser';
import { createConcert, insertProgrammeItem } from '../support/concerts';
import { createGroup, createMember, saveRsvp } from '../support/factories';
import { expect, fillField, findText, pressButton, selectOption, test } from '../support/journey';
import { readPdfText } from '../support/pdfText';
import { createPointers, dragPointer, slidePointer, tapPointer } from '../support/pointers';
import {
  createStageLayout,
  getMarkerPosition,
  getStageEditorPath,
  readStageLayout,
} from '../support/stage';
import { createWork } from '../support/works';

const VIEWPORTS = { phone: PHONE_VIEWPORT, tablet: { width: 1180, height: 820 } };
const PARTS_BY_NAME = {
  'Ada Marsh': 'Violin II',
  'Ben Cole': 'Violin II',
  'Mina Kim': 'Violin II',
  'Zoë Holm': 'Violin II',
  'Omar Aziz': 'Cello',
  'Iris Bauer': 'Flute',
};

let group, concert, members;
test.beforeEach(async ({ server }) => {
  group = await createGroup(server);
  members = {};
  for (const [displayName, part] of Object.entries(PARTS_BY_NAME)) {
    members[displayName] = await createMember(server, group, { displayName, part });
  }
  concert = await createConcert(server, group);
  await createStageLayout(server, group, concert);
});

const readSeat = async (name) =>
  (await readStageLayout(group, concert)).seats.find(({ userId }) => userId === members[name].id);
const getSeatPosition = (page, name) => getMarkerPosition(page, `seat:${name}`);
const getSelection = (page) => page.getByRole('region', { name: 'Selection' });
const waitUntilSaved = (page) => expect(findText(page, /^Saved$/)).toBeVisible();

async function openEditor(openDevice, options = {}) {
  const page = await openDevice({
    user: group.manager,
    path: getStageEditorPath(concert),
    ...options,
  });
  await expect(findText(page, 'AUDIENCE')).toBeVisible();
  return Object.assign(page, { pointers: await createPointers(page) });
}

async function tapSeat(page, name) {
  await tapPointer(page.pointers.finger, await getSeatPosition(page, name));
}

async function dragSeat(page, name, [offsetX, offsetY]) {
  const [x, y] = await getSeatPosition(page, name);
  await dragPointer(page.pointers.finger, [x, y], [x + offsetX, y + offsetY]);
  return [x + offsetX, y + offsetY];
}

async function dragButton(page, name, target) {
  const button = page.getByRole('button', { name, exact: true });
  await button.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await button.boundingBox();
  const start = [x + width / 2, y + height / 2];
  const { finger } = page.pointers;
  await finger.press(start);
  await finger.move([start[0], start[1] - 30]);
  await finger.move(target);
  await finger.lift();
}

/** Moves in several steps, because a pinch is only recognized after its first 30 pixels. */
async function spreadFingers({ finger, secondFinger }, [x, y]) {
  await finger.press([x - 30, y]);
  await secondFinger.press([x + 30, y]);
  await slidePointer(finger, [x - 30, y], [x - 100, y]);
  await slidePointer(secondFinger, [x + 30, y], [x + 100, y]);
  await finger.lift();
  await secondFinger.lift();
}

async function expectPosition(page, testId, [expectedX, expectedY]) {
  await expect
    .poll(async () => {
      const [x, y] = await getMarkerPosition(page, testId);
      return Math.hypot(x - expectedX, y - expectedY);
    })
    .toBeLessThan(2);
}

for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
  test(`a dragged seat is saved where it was dropped, on a ${deviceName}`, async ({
    openDevice,
  }) => {
    const page = await openEditor(openDevice, { viewport });
    const dropPosition = await dragSeat(page, 'Iris Bauer', [60, 10]);
    await expectPosition(page, 'seat:Iris Bauer', dropPosition);
    await waitUntilSaved(page);
    await page.reload();
    await expectPosition(page, 'seat:Iris Bauer', dropPosition);
  });

  test(`a newcomer and a piano are dragged onto the stage, on a ${deviceName}`, async ({
    server,
    openDevice,
  }) => {
    await createMember(server, group, { displayName: 'Lena Ortiz', part: 'Oboe' });
    const page = await openEditor(openDevice, { viewport });
    const [x, y] = await getSeatPosition(page, 'Omar Aziz');
    await dragButton(page, 'Seat Lena Ortiz', [x, y - 70]);
    await expectPosition(page, 'seat:Lena Ortiz', [x, y - 70]);
    await dragButton(page, 'Piano', [x - 60, y - 50]);
    await expectPosition(page, 'piano', [x - 60, y - 50]);
  });
}

test('dropping a seat on another swaps them, which can be undone and redone', async ({
  openDevice,
}) => {
  const page = await openEditor(openDevice);
  await dragPointer(
    page.pointers.finger,
    await getSeatPosition(page, 'Mina Kim'),
    await getSeatPosition(page, 'Ben Cole'),
  );
  await expect(getSelection(page)).toContainText('Violin II · desk 1, inside');
  await pressButton(page, 'Undo');
  await expect(getSelection(page)).toContainText('Violin II · desk 2, outside');
  await pressButton(page, 'Redo');
  await waitUntilSaved(page);
  expect((await readSeat('Mina Kim')).rank).toBe(2);
});

test('a selected section moves as one in the players’ view', async ({ openDevice }) => {
  const page = await openEditor(openDevice);
  await selectOption(page, 'Players’ view');
  await tapSeat(page, 'Mina Kim');
  await pressButton(page, 'Section');
  const [x, y] = await getSeatPosition(page, 'Ada Marsh');
  await dragSeat(page, 'Mina Kim', [30, -20]);
  await expect(page.getByTestId('seat:Ada Marsh')).toHaveCount(1);
  await expectPosition(page, 'seat:Ada Marsh', [x + 30, y - 20]);
});

test('a drag snaps to the grid after a pinch', async ({ openDevice }) => {
  const page = await openEditor(openDevice);
  await page.getByRole('switch', { name: 'Snap to grid' }).click();
  await spreadFingers(page.pointers, await getSeatPosition(page, 'Ben Cole'));
  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
  await dragSeat(page, 'Ben Cole', [70, 30]);
  await expect
    .poll(async () => {
      const { x, y } = await readSeat('Ben Cole');
      return [x, y].every((metres) => Number.isInteger(metres * 4));
    })
    .toBe(true);
});

test('a drag on the floor pans a zoomed plan', async ({ openDevice }) => {
  const page = await openEditor(openDevice);
  await pressButton(page, 'Zoom in');
  const [x, y] = await getSeatPosition(page, 'Ben Cole');
  await dragPointer(page.pointers.finger, [x + 120, y], [x + 40, y], 10);
  await expect.poll(async () => (await getSeatPosition(page, 'Ben Cole'))[0]).toBeLessThan(x - 60);
  expect((await readStageLayout(group, concert)).revision).toBe(1);
});

test('a seat is added, labelled and moved by taps alone', async ({ openDevice }) => {
  const page = await openEditor(openDevice);
  await pressButton(page, 'Seat');
  await pressButton(page, 'Label');
  await pressButton(page.getByRole('dialog'), /^Player/);
  await selectOption(page, /Iris Bauer/);
  await pressButton(page, 'Done');
  await expect(findText(page, '1 empty')).toBeVisible();

  await pressButton(page, 'Move');
  const [x, y] = await getSeatPosition(page, 'Omar Aziz');
  await tapPointer(page.pointers.finger, [x, y - 80]);
  await expectPosition(page, 'seat:Iris Bauer', [x, y - 80]);
});

test('a stage that is too small is reported', async ({ openDevice }) => {
  const page = await openEditor(openDevice);
  await pressButton(page, /^Stage size/);
  await fillField(page, 'Width (m)', '2,5');
  await fillField(page, 'Depth (m)', '3');
  await pressButton(page, 'Done');
  await pressButton(page, 'Seat everyone');
  await expect(findText(page, 'Doesn’t fit 2.5 × 3 m')).toBeVisible();
  await expect(findText(page, /seats are off the stage/)).toBeVisible();
});

test('another concert’s plan is copied and printed', async ({ server, openDevice }) => {
  concert = await createConcert(server, group, { title: 'Summer Concert', hoursFromNow: 900 });
  const page = await openEditor(openDevice);
  await pressButton(page, 'Copy another concert’s plan');
  await pressButton(page, /^Spring Concert/);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Print stage plan');
  expect(await readPdfText(await readFile(await (await download).path()))).toMatch(
    /Summer Concert.*6 chairs · 4 stands.*Mina Kim/,
  );
});

test('stepping through the works shows who sits out', async ({ server, openDevice }) => {
  const cello = { Cello: [members['Omar Aziz'].id] };
  for (const holders of [{ ...cello, Flute: [members['Iris Bauer'].id] }, cello]) {
    await insertProgrammeItem(server, concert, (await createWork(group)).id, holders);
  }
  const page = await openEditor(openDevice);
  await pressButton(page, 'Next work');
  await pressButton(page, 'Next work');
  await expect(findText(page, 'Flute: remove 1 chair and 1 stand')).toBeVisible();
  await expect(findText(page, 'Flute: Iris Bauer')).toBeVisible();
});

test('two managers keep their separate edits, and a conflicting one is reported', async ({
  openDevice,
}) => {
  const deputy = members['Ada Marsh'];
  await group.manager.call(endpoints.updateMember, {
    params: { ...group.params, userId: deputy.id },
    body: { role: 'manager' },
  });
  const managerPage = await openEditor(openDevice);
  const deputyPage = await openEditor(openDevice, { user: deputy });

  await deputyPage.setOffline(true);
  await expect(findText(deputyPage, /^Offline/)).toBeVisible();
  // The offline banner resizes the canvas; this waits until the seat is stable.
  await deputyPage.getByTestId('seat:Iris Bauer').scrollIntoViewIfNeeded();
  await dragSeat(deputyPage, 'Iris Bauer', [90, 0]);
  await tapSeat(deputyPage, 'Omar Aziz');
  await pressButton(deputyPage, 'Clear');
  const flautistPosition = await dragSeat(managerPage, 'Iris Bauer', [50, 10]);
  await expect(getSelection(managerPage)).toContainText('Iris Bauer');
  await waitUntilSaved(managerPage);
  await deputyPage.setOffline(false);

  await expect(findText(managerPage, 'Not seated · 1')).toBeVisible();
  await expectPosition(managerPage, 'seat:Iris Bauer', flautistPosition);
  await expect(findText(managerPage, 'Last changed by Ada Marsh')).toBeVisible();
  await pressButton(deputyPage, 'Review');
  await expect(
    findText(deputyPage, 'Stage plan for Spring Concert: moving Iris Bauer'),
  ).toBeVisible();
});

test('a member finds their desk and taps a seat to see who has it', async ({ openDevice }) => {
  const page = await openDevice({ user: members['Mina Kim'], path: `/concerts/${concert.id}` });
  await expect(findText(page, 'Violin II · desk 2, outside')).toBeVisible();
  await expect(findText(page, 'Sharing a desk with Zoë Holm')).toBeVisible();
  await pressButton(page, 'Open the plan');
  await expect(findText(page.getByRole('dialog'), 'AUDIENCE')).toBeVisible();
  await tapPointer((await createPointers(page)).finger, await getSeatPosition(page, 'Omar Aziz'));
  await expect(findText(page.getByRole('dialog'), 'Omar Aziz')).toBeVisible();
});

test('a member’s seat follows their answer', async ({ server, openDevice }) => {
  const member = members['Mina Kim'];
  const page = await openDevice({ user: member, path: `/concerts/${concert.id}` });
  await expect(findText(page, 'Violin II · desk 2, outside')).toBeVisible();
  await saveRsvp(server, member, concert.eventId, 'no');
  await expect(findText(page, 'You said no to this concert')).toBeVisible();
  await selectOption(page, 'Yes');
  await expect(findText(page, 'Violin II · desk 2, outside')).toBeVisible();
});
