import { json } from 'node:stream/consumers';
import { endpoints } from '@ripieno/core';
import {
  createEvent,
  createGroup,
  createMember,
  createUser,
  readSignInCode,
} from '../support/factories';
import {
  expect,
  fillField,
  findText,
  pressButton,
  selectOption,
  signInByCode,
  test,
} from '../support/journey';

// These tests reuse addresses, and sign-in codes are throttled.
test.use({ isServerShared: false });

test('a new user signs in by mail, enters a profile and lands on Home', async ({
  server,
  openDevice,
}) => {
  const phone = await openDevice();
  await signInByCode(phone, server, 'Zoe@Example.org');
  await fillField(phone, 'Your name', 'Zoë Marín');
  await pressButton(phone, 'Violin');
  await pressButton(phone, 'Violin II');
  await pressButton(phone, 'Continue');

  await expect(phone.getByRole('heading', { level: 1 })).toHaveText(/Good \w+, Zoë/);
  for (const name of ['Enter code', 'Create group', 'Browse']) {
    await expect(phone.getByRole('button', { name })).toBeVisible();
  }
});

test('a user signs in by text message', async ({ server, openDevice }) => {
  const phone = await openDevice();
  await pressButton(phone, 'Use my mobile instead');
  await fillField(phone, 'Mobile number', '+44 7700 900123');
  await pressButton(phone, 'Send code');
  await expect(findText(phone, 'Enter your code')).toBeVisible();
  await fillField(phone, 'Sign-in code', readSignInCode(server, '+447700900123'));
  await expect(findText(phone, 'Tell us what you play')).toBeVisible();
});

test('a link that needs an account opens after sign-in', async ({ server, openDevice }) => {
  const group = await createGroup(server);
  const event = await createEvent(server, group, { title: 'Dress rehearsal' });
  const phone = await openDevice({ path: `/events/${event.id}` });
  await signInByCode(phone, server, group.manager.email);
  await expect(phone.getByRole('heading', { name: 'Dress rehearsal' })).toBeVisible();
});

test('a user edits their profile', async ({ server, openDevice }) => {
  const phone = await openDevice({ user: await createUser(server), path: '/profile' });
  await pressButton(phone, 'Edit profile');
  await fillField(phone, 'Your name', '김민아');
  await pressButton(phone, 'Save profile');
  await expect(findText(phone, '김민아')).toBeVisible();
});

test('leaving a changed form asks first', async ({ server, openDevice }) => {
  const phone = await openDevice({ user: await createUser(server), path: '/profile/edit' });
  await fillField(phone, 'Your name', 'Unsaved');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'Keep editing');
  await expect(phone.getByLabel('Your name')).toHaveValue('Unsaved');
});

test('a 401 returns to sign-in and keeps the queue for the same user', async ({
  server,
  openDevice,
}) => {
  const group = await createGroup(server);
  const member = await createMember(server, group);
  const event = await createEvent(server, group);
  const phone = await openDevice({ user: member });
  await expect(findText(phone, 'Tutti rehearsal')).toBeVisible();

  await phone.setOffline(true);
  await selectOption(phone, 'Yes');
  await member.call(endpoints.deleteSession, {});
  await phone.setOffline(false);
  await signInByCode(phone, server, member.email);

  await expect
    .poll(() => group.manager.call(endpoints.getEvent, { params: { eventId: event.id } }))
    .toMatchObject({ rsvpCounts: { yes: 1 } });
});

test('another account on the same device neither sees nor sends unsent work', async ({
  server,
  openDevice,
}) => {
  const group = await createGroup(server);
  const event = await createEvent(server, group);
  const tablet = await openDevice({ user: await createMember(server, group) });
  await expect(findText(tablet, 'Tutti rehearsal')).toBeVisible();

  await tablet.setOffline(true);
  await selectOption(tablet, 'Yes');
  await pressButton(tablet, 'Profile');
  await pressButton(tablet, 'Sign out');
  await pressButton(tablet, 'Sign out anyway');
  await tablet.setOffline(false);
  await signInByCode(tablet, server, group.manager.email);

  await expect(tablet.getByRole('radio', { name: 'Yes' })).not.toBeChecked();
  const { rsvpCounts } = await group.manager.call(endpoints.getEvent, {
    params: { eventId: event.id },
  });
  expect(rsvpCounts.yes).toBe(0);
});

test('a user downloads their data and deletes their account', async ({ server, openDevice }) => {
  const user = await createUser(server);
  const phone = await openDevice({ user, path: '/profile/delete' });
  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    pressButton(phone, 'Download my data first'),
  ]);
  expect(await json(await download.createReadStream())).toMatchObject({
    profile: { authSubject: user.email },
  });

  await pressButton(phone, 'Delete my account');
  await pressButton(phone, 'Delete for good');
  await expect(phone.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Back' })).toBeHidden();
  await expect(user.call(endpoints.getUser, {})).rejects.toMatchObject({ status: 401 });
});
