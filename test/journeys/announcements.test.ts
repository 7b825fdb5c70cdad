import { endpoints } from '@ripieno/core';
import { sendAnnouncement } from '../support/announcements';
import { createGroup, createMember } from '../support/factories';
import { expect, fillField, findText, pressButton, test } from '../support/journey';

let group, member;
test.beforeEach(async ({ server }) => {
  group = await createGroup(server);
  member = await createMember(server, group, { part: 'Viola' });
});

async function listPushes(phone) {
  const lines = (await phone.consoleMessages()).map((message) => message.text());
  return lines.flatMap((line) => /^\[push] delivered (.*)/.exec(line)?.[1] ?? []);
}

async function openHome(openDevice, options = {}) {
  const phone = await openDevice({ user: member, ...options });
  await expect(findText(phone, 'Nothing planned yet')).toBeVisible();
  await phone.waitForLoadState('networkidle');
  return phone;
}

test('with permission, an announcement arrives as a notification and its reading is counted', async ({
  openDevice,
}) => {
  const phone = await openHome(openDevice);
  const managerPhone = await openDevice({
    user: group.manager,
    path: `/groups/${group.id}/manage`,
  });
  await pressButton(managerPhone, 'Announce');
  await fillField(managerPhone, 'Title', 'Violas at seven');
  await fillField(managerPhone, 'Message', 'A short sectional first.');
  await managerPhone.getByRole('checkbox', { name: 'Viola' }).click();
  await pressButton(managerPhone, 'Send to 1 person');

  await pressButton(phone.getByRole('status').filter({ hasText: 'Violas at seven' }), 'Open');
  await expect(phone.getByRole('heading', { name: 'Violas at seven' })).toBeVisible();
  expect(await listPushes(phone)).toEqual(['Violas at seven']);
  await managerPhone.reload();
  await expect(findText(managerPhone, 'Read by 1 of 1')).toBeVisible();
});

test('without permission, an announcement is on Home and a banner offers settings', async ({
  openDevice,
}) => {
  const phone = await openHome(openDevice, { localStorage: { 'dev/pushPermission': 'denied' } });
  await sendAnnouncement(group);
  await expect(phone.getByRole('button', { name: /Bring a pencil.*Unread/ })).toBeVisible();
  expect(await listPushes(phone)).toEqual([]);

  await pressButton(phone, 'Settings');
  await expect(phone.getByRole('dialog', { name: 'Allow notifications' })).toBeVisible();
});

test('what was missed while disconnected arrives once', async ({ openDevice }) => {
  const phone = await openHome(openDevice);
  for (const title of ['First', 'Second']) {
    await phone.setOffline(true);
    await sendAnnouncement(group, { title });
    await phone.setOffline(false);
    await expect.poll(() => listPushes(phone)).toContain(title);
  }
  expect(await listPushes(phone)).toEqual(['First', 'Second']);
});

test('an inbox item opens in its own group', async ({ server, openDevice }) => {
  const choir = await createGroup(server, { name: 'Clifton Voices', type: 'choir' });
  await member.call(endpoints.joinGroup, { body: { code: choir.inviteCode } });
  await sendAnnouncement(choir);
  const phone = await openHome(openDevice);
  await pressButton(phone, /^Bring a pencil/);
  await pressButton(phone, 'Back');
  await expect(phone.getByRole('button', { name: 'Clifton Voices, switch group' })).toBeVisible();
});

test('a switch mutes one kind of notification', async ({ openDevice }) => {
  const phone = await openDevice({ user: member, path: '/profile/notifications' });
  await phone.getByRole('switch', { name: 'Dues' }).click();
  await expect
    .poll(() => member.call(endpoints.getNotificationSettings, {}))
    .toEqual({ mutedKinds: ['dues'], isMailEnabled: true });
});

test('the link in a mail stops mail without signing in', async ({ server, openDevice }) => {
  await sendAnnouncement(group);
  server.clock.advanceTime({ minutes: 10 });
  await server.runDueJobs();
  const [path] = /\/unsubscribe\/\S+/.exec(server.outbox.listMessages(member.email)[0].text);
  const laptop = await openDevice({ path });
  await pressButton(laptop, 'Stop emails');
  await expect(findText(laptop, 'Emails are off')).toBeVisible();
  expect(await member.call(endpoints.getNotificationSettings, {})).toMatchObject({
    isMailEnabled: false,
  });
});
