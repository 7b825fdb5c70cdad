import { endpoints } from '@ripieno/core';
import { createEvent, createGroup, createMember } from '../support/factories';
import { expect, fillField, findText, pressButton, selectOption, test } from '../support/journey';

let group, member;
test.beforeEach(async ({ server }) => {
  group = await createGroup(server);
  member = await createMember(server, group);
});

test('acceptance 4: a member’s yes raises the count on the manager’s device', async ({
  server,
  openDevice,
}) => {
  await createEvent(server, group);
  const managerPhone = await openDevice({ user: group.manager, path: '/schedule' });
  await expect(findText(managerPhone, '0 yes')).toBeVisible();

  await selectOption(await openDevice({ user: member }), 'Yes');
  await expect(findText(managerPhone, '1 yes')).toBeVisible();
});

test('a manager abroad adds an event in the group’s time', async ({ openDevice }) => {
  const phone = await openDevice({
    user: group.manager,
    path: '/schedule',
    timezoneId: 'Asia/Seoul',
  });
  await pressButton(phone, 'Add event');
  await fillField(phone, 'Title', 'String sectional');
  await fillField(phone, 'Date', '2099-07-07');
  await fillField(phone, 'Venue', 'Mill Lane School');
  await pressButton(phone, 'Save event');
  await expect(findText(phone, '19:30 (London time) · Mill Lane School')).toBeVisible();
});

test('a cancellation reaches a member as a notification that opens the event', async ({
  server,
  openDevice,
}) => {
  const event = await createEvent(server, group);
  const phone = await openDevice({ user: member });
  await expect(findText(phone, 'Tutti rehearsal')).toBeVisible();

  const managerPhone = await openDevice({ user: group.manager, path: `/events/${event.id}` });
  await pressButton(managerPhone, 'Manage this event');
  await pressButton(managerPhone, 'Cancel event');
  await pressButton(managerPhone.getByRole('dialog'), 'Cancel event');

  await pressButton(
    phone.getByRole('status').filter({ hasText: 'Cancelled: Tutti rehearsal' }),
    'Open',
  );
  await expect(findText(phone, 'This event is cancelled.')).toBeVisible();
});

test('an offline answer that arrives after the start is listed as not saved', async ({
  server,
  openDevice,
}) => {
  const event = await createEvent(server, group);
  const phone = await openDevice({ user: member });
  await expect(findText(phone, 'Tutti rehearsal')).toBeVisible();

  await phone.setOffline(true);
  await selectOption(phone, 'Yes');
  await expect(findText(phone, 'Offline, 1 change waiting')).toBeVisible();
  server.clock.setTime(event.startsAt);
  await phone.setOffline(false);
  await pressButton(phone, 'Review');

  await expect(findText(phone, 'Your “yes” for Tutti rehearsal')).toBeVisible();
  await expect(findText(phone, 'Answers closed when this event started.')).toBeVisible();
  expect(await member.call(endpoints.getEvent, { params: { eventId: event.id } })).toMatchObject({
    myAnswer: null,
  });
});
