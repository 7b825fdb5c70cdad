import { readFile } from 'node:fs/promises';
import { createSeries, listEventNotifications, listUpcomingEvents } from '../support/events';
import { createGroup, createMember } from '../support/factories';
import {
  expect,
  fillField,
  findText,
  pressButton,
  selectOption,
  selectTab,
  test,
} from '../support/journey';
import { uploadScore } from '../support/scores';
import { createWork } from '../support/works';

let group, member;
test.beforeEach(async ({ server }) => {
  server.clock.setTime('2027-01-11T12:00:00Z');
  group = await createGroup(server);
  member = await createMember(server, group, { displayName: 'Mina Kim', part: 'Viola' });
});

async function openNewEventForm(openDevice, fields) {
  const phone = await openDevice({ user: group.manager, path: '/schedule' });
  await pressButton(phone, 'Add event');
  for (const [label, value] of Object.entries({
    Title: 'Tutti rehearsal',
    Date: '2027-01-12',
    ...fields,
  })) {
    await fillField(phone, label, value);
  }
  return phone;
}

test('a term runs from the series form to the attendance export', async ({
  server,
  openDevice,
}) => {
  const phone = await openNewEventForm(openDevice, { Venue: 'St Anne’s Hall' });

  await test.step('the secretary plans five Tuesdays and unticks a holiday', async () => {
    await selectOption(phone, 'Weekly');
    await fillField(phone, 'Until', '2027-02-09');
    await phone.getByRole('checkbox', { name: '26 Jan' }).click();
    await pressButton(phone, 'Save 4 events');
    await expect(findText(phone, '19:30 · St Anne’s Hall')).toHaveCount(4);
  });

  const memberPhone = await openDevice({ user: member });
  await test.step('a member answers from Home', async () => {
    await selectOption(memberPhone, 'Yes');
    await expect(findText(phone, '1 yes')).toBeVisible();
  });

  await test.step('the rest of the term moves to a new hall, with one notification', async () => {
    await pressButton(phone, /^Tue 19/i);
    await pressButton(phone, 'Edit event');
    await selectOption(phone, 'This and the 2 after it');
    await fillField(phone, 'Venue', 'Mill Lane School');
    await pressButton(phone, 'Save 3 events');
    await expect(phone).not.toHaveURL(/edit$/);
    await selectTab(memberPhone, 'Schedule');
    await expect(findText(memberPhone, '19:30 · Mill Lane School')).toHaveCount(3);
    const titles = (await listEventNotifications(member)).map(({ title }) => title);
    expect(titles.sort()).toEqual([
      'New in the schedule: Tutti rehearsal (4 dates)',
      'New venue: Tutti rehearsal (3 dates)',
    ]);
  });

  await test.step('the roll is taken after the first rehearsal', async () => {
    server.clock.setTime('2027-01-12T22:00:00Z');
    await phone.goto('/schedule');
    await selectTab(phone, 'Past');
    await expect(findText(phone, 'Attendance not taken')).toBeVisible();
    await pressButton(phone, /^Tue 12/i);
    await pressButton(phone, 'Take attendance');
    await pressButton(phone, 'Mark everyone present');
    await pressButton(phone, 'Done');
    await expect(phone).not.toHaveURL(/attendance$/);
    await expect(findText(phone, '2 of 2 marked')).toBeVisible();
    await pressButton(phone, 'Back');
    await expect(findText(phone, '2 present')).toBeVisible();
  });

  await test.step('the export holds the member’s rate', async () => {
    await pressButton(phone, 'Statistics');
    const download = phone.waitForEvent('download');
    await pressButton(phone, 'Export CSV');
    expect(await readFile(await (await download).path(), 'utf8')).toMatch(/Mina Kim,Viola,.*100/);
  });
});

test('a new group’s first step opens a form of weekly rehearsals', async ({ openDevice }) => {
  const phone = await openDevice({ user: group.manager });
  await pressButton(phone, /^Plan the term/);
  await expect(phone.getByLabel('Title', { exact: true })).toHaveValue('Rehearsal');
  await expect(phone.getByRole('radio', { name: 'Weekly' })).toBeChecked();

  await test.step('the first Save flags every empty field', async () => {
    await fillField(phone, 'Title', '');
    await fillField(phone, 'Date', '2027-01-12');
    await pressButton(phone, 'Save event');
    await expect(phone.getByRole('alert')).toHaveText(['Enter a title.', 'Choose a date.']);
  });
});

test('an end before the start is refused until it is set to the next day', async ({
  openDevice,
}) => {
  const phone = await openNewEventForm(openDevice, { Ends: '00:30' });
  await pressButton(phone, 'Save event');
  await expect(phone.getByRole('alert')).toHaveText('The end must be after the start.');

  await phone.getByRole('switch', { name: 'Ends the next day' }).click();
  await pressButton(phone, 'Save event');
  await pressButton(phone, /^Tue 12/i);
  await expect(findText(phone, '19:30 to Wed 00:30')).toBeVisible();
});

test('a series of over 200 events is refused beside its last date', async ({ openDevice }) => {
  const phone = await openNewEventForm(openDevice);
  await selectOption(phone, 'Weekly');
  await fillField(phone, 'Until', '2032-01-01');
  await pressButton(phone, 'Save event');
  await expect(findText(phone, 'Check the marked fields.')).toBeVisible();
  await expect(phone.getByRole('alert')).toContainText('A series holds at most 200.');
  expect(await listUpcomingEvents(member, group)).toEqual([]);
});

test('a time that the clock change skips is refused beside its field', async ({ openDevice }) => {
  const phone = await openNewEventForm(openDevice, { Date: '2027-03-28', Starts: '01:30' });
  await expect(phone.getByLabel('Ends', { exact: true })).toHaveValue('03:30');
  await pressButton(phone, 'Save event');
  await expect(phone.getByRole('alert')).toContainText('There is no 01:30 on Sun 28 Mar');
});

test('a remembered venue brings its address, which opens a map', async ({ openDevice }) => {
  await createSeries(group, { address: 'Salisbury Road', until: '2027-01-12' });
  const phone = await openNewEventForm(openDevice, { Date: '2027-01-14' });
  await pressButton(phone, 'St Anne’s Hall');
  await pressButton(phone, 'Save event');
  await pressButton(phone, /^Thu 14/i);

  await phone.evaluate(() => void (window.open = (url) => void (window.openedUrl = url)));
  await pressButton(phone, 'Map');
  const openedUrl = new URL(await phone.evaluate(() => window.openedUrl));
  expect(openedUrl.searchParams.get('query')).toBe('St Anne’s Hall, Salisbury Road');
});

test('typing another venue clears the remembered address', async ({ openDevice }) => {
  await createSeries(group, { address: 'Salisbury Road' });
  const phone = await openNewEventForm(openDevice);
  await pressButton(phone, 'St Anne’s Hall');
  await fillField(phone, 'Venue', 'Town Hall');
  await expect(phone.getByLabel('Address (optional)')).toHaveValue('');
});

test('a work in the rehearsal plan opens the member’s own part', async ({ openDevice }) => {
  const work = await createWork(group, { title: 'Harbour Overture' });
  const score = await uploadScore(group, { workId: work.id, part: 'Viola' });
  const phone = await openNewEventForm(openDevice);
  await pressButton(phone, 'Add a work');
  await pressButton(phone, /Harbour Overture/);
  await fillField(phone, 'From (optional)', '19:45');
  await pressButton(phone, 'Done');
  await pressButton(phone, 'Save event');

  const memberPhone = await openDevice({ user: member, path: '/schedule' });
  await pressButton(memberPhone, /^Tue 12/i);
  await pressButton(memberPhone, /^19:45.*Harbour Overture.*Open my part/);
  await expect(memberPhone).toHaveURL(new RegExp(`/scores/${score.id}`));
});

test('a sectional asks nothing of the other sections', async ({ openDevice }) => {
  const phone = await openNewEventForm(openDevice, { Title: 'Sectional' });
  await selectOption(phone, 'Some parts');
  await phone.getByRole('checkbox', { name: 'All brass' }).click();
  await pressButton(phone, 'Save event');

  const memberPhone = await openDevice({ user: member, path: '/schedule' });
  await expect(findText(memberPhone, 'Brass')).toBeVisible();
  await expect(memberPhone.getByRole('radio')).toHaveCount(0);
});

test('a copy keeps the chosen people', async ({ openDevice }) => {
  const phone = await openNewEventForm(openDevice);
  await selectOption(phone, 'Some people');
  await pressButton(phone, 'People called');
  await phone.getByRole('checkbox', { name: 'Mina Kim' }).click();
  await pressButton(phone, 'Done');
  await pressButton(phone, 'Save event');

  await pressButton(phone, /^Tue 12/i);
  await pressButton(phone, 'Manage this event');
  await pressButton(phone, 'Copy to another date');
  await fillField(phone, 'Date', '2027-01-15');
  await pressButton(phone, 'Save event');
  const expected = { audience: 'people', isCalled: true, rsvpCounts: { noReply: 1 } };
  await expect.poll(() => listUpcomingEvents(member, group)).toMatchObject([expected, expected]);
});

test('the rest of a term is cancelled and then removed', async ({ openDevice }) => {
  await createSeries(group);
  const phone = await openDevice({ user: group.manager, path: '/schedule' });
  await pressButton(phone, /^Tue 19/i);
  for (const verb of ['Cancel', 'Remove']) {
    await pressButton(phone, 'Manage this event');
    await pressButton(phone, `${verb} event`);
    await selectOption(phone, 'This and the 2 after it');
    await pressButton(phone, `${verb} 3 events`);
  }
  await expect(findText(phone, '19:30 · St Anne’s Hall')).toHaveCount(1);
});
