import { endpoints } from '@ripieno/core';
import { createEvent, createGroup, createMember, createUser } from '../support/factories';
import {
  expect,
  fillField,
  findText,
  pressButton,
  selectOption,
  selectTab,
  signInByCode,
  test,
} from '../support/journey';

test('acceptance 1: creating a group makes the user its manager and shows its code', async ({
  server,
  openDevice,
}) => {
  const user = await createUser(server);
  const phone = await openDevice({ user });
  await pressButton(phone, /^Create group/);
  await fillField(phone, 'Group name', 'City Winds');
  await selectOption(phone, 'Ensemble');
  await fillField(phone, 'Region', 'Bristol');
  await pressButton(phone, 'Create group');

  await expect(phone.getByTestId('invite-code')).toHaveText(/^[A-Z\d]{8}$/);
  await pressButton(phone, 'Copy code');
  const inviteCode = await phone.evaluate(() => navigator.clipboard.readText());
  expect((await user.call(endpoints.listMyGroups, {})).items).toMatchObject([
    { name: 'City Winds', role: 'manager', inviteCode, timeZone: 'Europe/London', currency: 'GBP' },
  ]);
});

test('acceptance 2: a second user joins by code, is in the roster and sees the schedule', async ({
  server,
  openDevice,
}) => {
  const group = await createGroup(server, { name: 'City Winds' });
  await createEvent(server, group, { title: 'First read-through' });
  const managerPhone = await openDevice({
    user: group.manager,
    path: `/groups/${group.id}/members`,
  });
  const phone = await openDevice({
    user: await createUser(server, { displayName: 'Anouk Visser' }),
  });

  await pressButton(phone, /^Enter code/);
  await fillField(phone, 'Invite code', group.inviteCode.toLowerCase().replace(/^..../, '$&-'));
  await selectOption(phone, 'Oboe');
  await pressButton(phone, 'Join group');
  await selectTab(phone, 'Schedule');

  await expect(findText(phone, 'First read-through')).toBeVisible();
  await expect(findText(managerPhone, 'Anouk Visser')).toBeVisible();
  await expect(managerPhone.getByRole('heading', { name: 'Oboe' })).toBeVisible();
});

test('acceptance 3: an expired code is not valid and creates no membership', async ({
  server,
  openDevice,
}) => {
  const group = await createGroup(server);
  server.clock.advanceTime({ days: 31 });
  const user = await createUser(server);
  const phone = await openDevice({ user, path: '/join' });
  await fillField(phone, 'Invite code', group.inviteCode);

  await expect(findText(phone, 'Code not valid')).toBeVisible();
  await expect(findText(phone, 'Ask a manager for the current code')).toBeVisible();
  expect((await user.call(endpoints.listMyGroups, {})).items).toEqual([]);
});

test('the group switcher changes the active group and the role', async ({ server, openDevice }) => {
  const orchestra = await createGroup(server);
  const choir = await createGroup(server, { name: 'Clifton Voices', type: 'choir' });
  await orchestra.manager.call(endpoints.joinGroup, { body: { code: choir.inviteCode } });
  const phone = await openDevice({ user: orchestra.manager, path: '/schedule' });
  await expect(phone.getByRole('button', { name: 'Add event' })).toBeVisible();

  await pressButton(phone, /switch group/);
  await selectOption(phone, /Clifton Voices/);
  await expect(phone.getByRole('button', { name: 'Clifton Voices, switch group' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Add event' })).toBeHidden();
});

test('a removed member loses the group at once', async ({ server, openDevice }) => {
  const group = await createGroup(server);
  const member = await createMember(server, group);
  const phone = await openDevice({ user: member });
  await expect(phone.getByRole('button', { name: /switch group/ })).toBeVisible();

  const managerPhone = await openDevice({
    user: group.manager,
    path: `/groups/${group.id}/members`,
  });
  await pressButton(managerPhone, new RegExp(member.displayName));
  await pressButton(managerPhone, 'Remove from group');
  await pressButton(managerPhone, 'Remove member');
  await expect(findText(phone, 'Find your seat')).toBeVisible();
});

test('an invite link needs no typing after sign-in', async ({ server, openDevice }) => {
  const group = await createGroup(server);
  const managerPhone = await openDevice({
    user: group.manager,
    path: `/groups/${group.id}/invite`,
  });
  await pressButton(managerPhone, /^Share a link/);
  await expect(findText(managerPhone, 'Link copied')).toBeVisible();
  const phone = await openDevice({
    path: await managerPhone.evaluate(() => navigator.clipboard.readText()),
  });
  await signInByCode(phone, server, (await createUser(server)).email);
  await pressButton(phone, 'Join group');
  await expect(phone.getByRole('button', { name: `${group.name}, switch group` })).toBeVisible();
});

test('the last manager hands the group over and then leaves', async ({ server, openDevice }) => {
  const group = await createGroup(server);
  const successor = await createMember(server, group);
  const path = `/groups/${group.id}/membership`;
  const phone = await openDevice({ user: group.manager, path });
  await pressButton(phone, 'Hand over the group');
  await selectOption(phone, new RegExp(successor.displayName));
  await pressButton(phone, 'Hand over');
  await expect(findText(phone, 'Nothing planned yet')).toBeVisible();
  await phone.goto(path);
  await pressButton(phone, 'Leave group');
  await pressButton(phone, 'Leave');

  await expect(findText(phone, 'Find your seat')).toBeVisible();
  expect((await successor.call(endpoints.listMyGroups, {})).items).toMatchObject([
    { role: 'manager', memberCount: 1 },
  ]);
});

test('a sole member renames the group and then dissolves it', async ({ server, openDevice }) => {
  const group = await createGroup(server);
  const phone = await openDevice({ user: group.manager, path: `/groups/${group.id}/manage` });
  await pressButton(phone, 'Settings');
  await fillField(phone, 'Group name', 'Short-lived Band');
  await pressButton(phone, 'Save settings');
  await pressButton(phone, 'Settings');
  await pressButton(phone, 'Hand over, leave or dissolve');
  await pressButton(phone, 'Dissolve group');
  await pressButton(phone.getByRole('dialog', { name: 'Dissolve Short-lived Band?' }), 'Dissolve');
  await expect(findText(phone, 'Find your seat')).toBeVisible();
});
