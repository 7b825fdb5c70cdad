import { endpoints } from '@ripieno/core';
import { createEvent, createGroup, createMember, createUser } from '../support/factories';
import {
  expect,
  fillField,
  findText,
  pressButton,
  selectOption,
  selectTab,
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
  await pressButton(managerPhone, `Remove ${member.displayName}`);
  await pressButton(managerPhone, 'Remove member');
  await expect(findText(phone, 'Find your seat')).toBeVisible();
});
