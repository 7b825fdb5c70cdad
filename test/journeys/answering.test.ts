import { endpoints } from '@ripieno/core';
import { createSeries, getEvent } from '../support/events';
import { createEvent, createGroup, createMember, saveRsvp } from '../support/factories';
import {
  expect,
  fillField,
  findText,
  pressButton,
  selectOption,
  selectTab,
  test,
} from '../support/journey';

let group, member, events;
test.beforeEach(async ({ server }) => {
  server.clock.setTime('2027-01-11T12:00:00Z');
  group = await createGroup(server);
  member = await createMember(server, group, { displayName: 'Tom Ellis', part: 'Oboe' });
  events = await createSeries(group, { notes: 'Bring a mute.' });
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test(`a device in ${timezoneId} shows the group’s dates`, async ({ server, openDevice }) => {
    await createEvent(server, group, {
      title: 'Early sectional',
      startsAt: '2027-01-12T08:00',
      endsAt: '2027-01-12T09:00',
      replyBy: '2027-01-11',
    });
    const phone = await openDevice({ user: member, timezoneId });
    await expect(findText(phone, 'Tue 12 Jan · 08:00–09:00 (London time)')).toBeVisible();
    await expect(findText(phone, 'Tomorrow')).toBeVisible();

    await selectTab(phone, 'Schedule');
    await selectTab(phone, 'Calendar');
    await expect(phone.getByRole('button', { name: 'Monday 11 January, today' })).toBeVisible();
    await pressButton(phone, 'Tuesday 12 January, 2 events');
    await expect(phone.getByRole('button', { name: /^Tue 12 .*\(London time\)/i })).toHaveCount(2);
    await expect(findText(phone, 'Reply today')).toBeVisible();
  });

  test(`time away entered in ${timezoneId} answers the group’s dates`, async ({
    server,
    openDevice,
  }) => {
    await saveRsvp(server, member, events[1].id, 'yes');
    server.clock.advanceTime({ minutes: 1 });
    const phone = await openDevice({ user: member, path: '/schedule', timezoneId });
    await pressButton(phone, 'I’m away');
    await pressButton(phone, 'Add dates');
    await fillField(phone, 'First day', '2027-01-12');
    await fillField(phone, 'Last day', '2027-01-19');
    await expect(findText(phone, 'This replaces your yes for Tue 19 Jan.')).toBeVisible();
    await pressButton(phone, 'Save dates');
    await expect(findText(phone, 'Tue 12 Jan to Tue 19 Jan 2027')).toBeVisible();
    await pressButton(phone, 'Back');
    await expect(phone.getByRole('radio', { name: 'No', checked: true })).toHaveCount(2);
  });
}

test('a manager sees the empty part and the reason for a no', async ({ openDevice }) => {
  const managerPhone = await openDevice({ user: group.manager, path: `/events/${events[0].id}` });
  const phone = await openDevice({ user: member });
  await selectOption(phone, 'No');
  await pressButton(phone, 'Add a reason');
  await fillField(phone, 'Reason', 'Night shift');
  await pressButton(phone, 'Save reason');

  await expect(findText(managerPhone, 'No yes from Oboe')).toBeVisible();
  await pressButton(managerPhone, 'Oboe: 0 yes · 0 maybe · 1 no');
  await expect(findText(managerPhone, '“Night shift”')).toBeVisible();
});

test('a nudge reaches a member who has not replied', async ({ openDevice }) => {
  const phone = await openDevice({ user: member });
  await expect(findText(phone, 'Tutti rehearsal')).toBeVisible();
  const managerPhone = await openDevice({ user: group.manager, path: `/events/${events[0].id}` });
  await pressButton(managerPhone, 'Nudge 1 to reply');
  await expect(
    phone.getByRole('status').filter({ hasText: 'Are you coming? Tutti rehearsal' }),
  ).toBeVisible();
  await expect(managerPhone.getByRole('button', { name: 'Nudge 1 to reply' })).toBeDisabled();
});

async function createClashingEvent(server) {
  const choir = await createGroup(server, { name: 'Quay Singers', type: 'choir' });
  await member.call(endpoints.joinGroup, { body: { code: choir.inviteCode } });
  await createEvent(server, choir, {
    title: 'Choir practice',
    startsAt: '2027-01-12T20:00',
    endsAt: '2027-01-12T21:00',
  });
}

test('Home shows the next event’s clash', async ({ server, openDevice }) => {
  await createClashingEvent(server);
  const phone = await openDevice({ user: member });
  await expect(findText(phone, 'Clashes with Choir practice')).toBeVisible();
});

test('all my groups shows a clash until one side is declined', async ({ server, openDevice }) => {
  await createClashingEvent(server);
  const phone = await openDevice({ user: member, path: '/schedule' });
  await pressButton(phone, 'Show all my groups');
  // The choice is a device preference, so it outlives a restart.
  await phone.reload();
  await expect(findText(phone, 'Show this group only')).toBeVisible();
  await expect(findText(phone, 'Clashes with Choir practice (Quay Singers)')).toBeVisible();

  await selectOption(
    phone.getByRole('radiogroup', { name: 'Your answer for Choir practice' }),
    'No',
  );
  await expect(findText(phone, 'Clashes with')).toHaveCount(0);
});

test('an event that was never opened is read and answered offline', async ({ openDevice }) => {
  const phone = await openDevice({ user: member, path: '/schedule' });
  await expect(findText(phone, 'Tutti rehearsal')).toHaveCount(4);
  await phone.setOffline(true);
  await pressButton(phone, /^Tue 19/i);
  await expect(findText(phone, 'Bring a mute.')).toBeVisible();
  await selectOption(phone, 'Maybe');

  await phone.setOffline(false);
  await expect.poll(async () => (await getEvent(member, events[1].id)).myAnswer).toBe('maybe');
});

test('the copied calendar link serves my events until it is turned off', async ({ openDevice }) => {
  const phone = await openDevice({ user: member, path: '/schedule' });
  await pressButton(phone, 'Subscribe');
  await pressButton(phone, 'Create my link');
  await pressButton(phone, /^Copy the link/);
  await expect(findText(phone, 'Link copied')).toBeVisible();
  const url = await phone.evaluate(() => navigator.clipboard.readText());
  expect(await (await fetch(url)).text()).toContain('SUMMARY:Tutti rehearsal');

  await pressButton(phone, 'Turn the link off');
  await pressButton(phone.getByRole('dialog'), 'Turn the link off');
  await expect(findText(phone, 'Create my link')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});
