import { endpoints } from '@ripieno/core';
import { createEvent, createGroup, createMember, saveRsvp } from '../support/factories';
import {
  expect,
  findText,
  pressButton,
  selectOption,
  signInByCode,
  test,
} from '../support/journey';

const RSVP_URL = '**/rsvp';

let group, member, event, firstTab;
test.beforeEach(async ({ server, openDevice }) => {
  group = await createGroup(server);
  member = await createMember(server, group);
  event = await createEvent(server, group);
  firstTab = await openDevice({ user: member });
  await expect(findText(firstTab, 'Tutti rehearsal')).toBeVisible();
});

const readAnswer = async (user) =>
  (await user.call(endpoints.getEvent, { params: { eventId: event.id } })).myAnswer;

async function openSecondTab(path = '/') {
  const tab = await firstTab.context().newPage();
  await tab.goto(path);
  return tab;
}

test('a write whose reply was lost after the commit does not undo a later edit', async ({
  server,
}) => {
  const sentBodies = [];
  await firstTab.route(RSVP_URL, async (route) => {
    sentBodies.push(route.request().postData());
    if (sentBodies.length > 1) return route.continue();
    await route.fetch();
    await saveRsvp(server, member, event.id, 'maybe');
    await route.abort('connectionreset');
  });
  await selectOption(firstTab, 'Yes');

  await expect(firstTab.getByRole('radio', { name: 'Maybe' })).toBeChecked();
  expect(sentBodies).toEqual([sentBodies[0], sentBodies[0]]);
  expect(await readAnswer(member)).toBe('maybe');
});

test('a tab shows and sends what a closed tab left unsent offline', async () => {
  const secondTab = await openSecondTab();
  await expect(findText(secondTab, 'Tutti rehearsal')).toBeVisible();
  await firstTab.setOffline(true);
  await selectOption(secondTab, 'Yes');
  await expect(firstTab.getByRole('radio', { name: 'Yes' })).toBeChecked();
  await secondTab.close();

  await firstTab.setOffline(false);
  await expect.poll(() => readAnswer(member)).toBe('yes');
});

test('a tab sends the write that another tab had in flight when it closed', async () => {
  const secondTab = await openSecondTab();
  await secondTab.route(RSVP_URL, () => undefined);
  await Promise.all([secondTab.waitForRequest(RSVP_URL), selectOption(secondTab, 'Yes')]);
  await Promise.all([
    firstTab.waitForResponse(RSVP_URL),
    secondTab.close({ runBeforeUnload: true }),
  ]);
  expect(await readAnswer(member)).toBe('yes');
});

test('two tabs that replay one queue end with the latest edit', async () => {
  const secondTab = await openSecondTab();
  await expect(findText(secondTab, 'Tutti rehearsal')).toBeVisible();
  await firstTab.setOffline(true);
  await selectOption(firstTab, 'Yes');
  await selectOption(secondTab, 'Maybe');
  await expect(findText(firstTab, 'Offline, 2 changes waiting')).toBeVisible();

  await firstTab.setOffline(false);
  await expect.poll(() => readAnswer(member)).toBe('maybe');
  for (const tab of [firstTab, secondTab]) {
    await expect(findText(tab, /changes? waiting/)).toBeHidden();
    await expect(tab.getByRole('radio', { name: 'Maybe' })).toBeChecked();
  }
});

test('a tab follows an offline sign-out, and a different sign-in, in another tab', async ({
  server,
}) => {
  const otherMember = await createMember(server, group, { displayName: 'Zoë Marín' });
  const secondTab = await openSecondTab('/profile');
  await secondTab.getByRole('button', { name: 'Sign out', exact: true }).waitFor();
  await firstTab.setOffline(true);
  await pressButton(secondTab, 'Sign out');
  await expect(firstTab.getByRole('button', { name: 'Send code' })).toBeVisible();

  await firstTab.setOffline(false);
  await signInByCode(secondTab, server, otherMember.email);
  await expect(firstTab.getByRole('heading', { name: /Zoë/ })).toBeVisible();
  await selectOption(firstTab, 'Yes');
  await expect.poll(() => readAnswer(otherMember)).toBe('yes');
  expect(await readAnswer(member)).toBeNull();
});
