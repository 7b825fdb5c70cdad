import { getGroupDate } from '@ripieno/backend/services/shared/groupTime';
import { endpoints } from '@ripieno/core';
import { shiftDate } from '@ripieno/core/rules/wallClock';
import { DEVICE_TIME_ZONE } from '../support/browser';
import { createEditStamp, createEvent, createGroup, createUser } from '../support/factories';
import { expect, fillField, findText, pressButton, test } from '../support/journey';
import { waitForScorePage } from '../support/reader';
import { uploadScore } from '../support/scores';
import { createWork } from '../support/works';

const listEntries = async (user) => (await user.call(endpoints.listPracticeEntries, {})).items;

async function logPractice(server, user, daysAgo) {
  const date = shiftDate(getGroupDate(server.clock.now(), DEVICE_TIME_ZONE), -daysAgo);
  await user.call(endpoints.addPractice, {
    body: { date, minutes: 25, pieces: 'Scales', ...createEditStamp(server) },
  });
}

test('acceptance 10: three consecutive days and none today are a current streak of 3', async ({
  server,
  openDevice,
}) => {
  const user = await createUser(server);
  for (const daysAgo of [1, 2, 3]) await logPractice(server, user, daysAgo);
  const phone = await openDevice({ user, path: '/practice' });
  await expect(findText(phone, 'Current streak').locator('..')).toContainText('3 days');
});

test('a usual day is logged offline in two taps', async ({ server, openDevice }) => {
  const { manager: user } = await createGroup(server);
  await logPractice(server, user, 1);
  const phone = await openDevice({ user });
  await pressButton(phone, /1 day\s*Practice streak/);
  await phone.setOffline(true);
  await pressButton(phone, 'Log practice');
  await pressButton(phone, 'Save');
  await expect(findText(phone, 'Current streak').locator('..')).toContainText('2 days');

  await phone.setOffline(false);
  await expect
    .poll(() => listEntries(user))
    .toMatchObject([{ minutes: 25, pieces: 'Scales' }, { minutes: 25 }]);
});

test('an entry is corrected and then deleted', async ({ server, openDevice }) => {
  const user = await createUser(server);
  await logPractice(server, user, 0);
  const phone = await openDevice({ user, path: '/practice' });
  await pressButton(phone, /^Scales/);
  await fillField(phone, 'Minutes', '70');
  await pressButton(phone, 'Save');
  await expect.poll(() => listEntries(user)).toMatchObject([{ minutes: 70 }]);

  await pressButton(phone, /^Scales/);
  await pressButton(phone, 'Delete entry');
  await expect.poll(() => listEntries(user)).toEqual([]);
});

/** Spends five minutes in the reader as the group's manager, and closes it. */
async function readScore(openDevice, group) {
  const work = await createWork(group, { composer: 'Ada Obi', title: 'Elegy' });
  const score = await uploadScore(group, { workId: work.id });
  const phone = await openDevice({ user: group.manager, isSingleUse: true });
  await phone.clock.install();
  await phone.goto(`/scores/${score.id}`);
  await waitForScorePage(phone, 1);
  for (let minute = 0; minute < 5; minute++) await phone.clock.fastForward('01:00');
  await pressButton(phone, 'Back');
  return phone;
}

test('the reader offers to log the time spent with a part', async ({ server, openDevice }) => {
  const group = await createGroup(server);
  const phone = await readScore(openDevice, group);
  await expect(findText(phone, 'Log as practice')).toBeVisible();
  // Under the fake clock, a toast that is still sliding in can pass Playwright's stability check.
  await phone.clock.runFor(1000);
  await pressButton(phone, 'Log as practice');
  await expect
    .poll(() => listEntries(group.manager))
    .toMatchObject([{ minutes: 5, pieces: 'Obi, Elegy' }]);
});

test('the reader does not offer a rehearsal as practice', async ({ server, openDevice }) => {
  const group = await createGroup(server);
  await createEvent(server, group, { hoursFromNow: 1 });
  server.clock.advanceTime({ minutes: 70 });
  const phone = await readScore(openDevice, group);
  await expect(findText(phone, 'Practice streak')).toBeVisible();
  expect(await findText(phone, 'Log as practice').count()).toBe(0);
});
