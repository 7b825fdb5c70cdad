import { readFile } from 'node:fs/promises';
import { attendance } from '@ripieno/backend/db/schema/attendance';
import { endpoints } from '@ripieno/core';
import { MARKS } from '@ripieno/core/contracts/attendance';
import { eq } from 'drizzle-orm';
import { insertMembers, saveMarks } from '../support/attendance';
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
import { startTapCounter } from '../support/pointers';

let group, event, rollCallPath;
test.beforeEach(async ({ server }) => {
  server.clock.setTime('2027-01-11T12:00:00Z');
  group = await createGroup(server);
  event = await createEvent(server, group, { hoursFromNow: 6 });
  rollCallPath = `/events/${event.id}/attendance`;
});

const listRecords = (server) =>
  server.context.db.select().from(attendance).where(eq(attendance.eventId, event.id));

test('acceptance 5: five offline marks give five records, with no duplicates after a retry', async ({
  server,
  openDevice,
}) => {
  const people = await insertMembers(server, group, 5, 1);
  const phone = await openDevice({ user: group.manager, path: rollCallPath });
  await expect(findText(phone, '0 of 6 marked')).toBeVisible();

  await phone.setOffline(true);
  for (const { displayName } of people) await selectOption(phone, `Present: ${displayName}`);
  await expect(findText(phone, 'Offline. 5 marks saved on this device.')).toBeVisible();
  expect(await listRecords(server)).toEqual([]);

  // The server applies the first write, but its response is lost, so the app sends it again.
  const deliveredBodies = [];
  await phone.route(`**/v1${rollCallPath}`, async (route, request) => {
    if (request.method() !== 'PUT') return route.continue();
    const response = await route.fetch();
    deliveredBodies.push(request.postData());
    return deliveredBodies.length === 1 ? route.abort() : route.fulfill({ response });
  });
  await phone.setOffline(false);

  await expect.poll(() => deliveredBodies).toHaveLength(6);
  expect(deliveredBodies[1]).toBe(deliveredBodies[0]);
  const records = await listRecords(server);
  expect(records.map(({ mark }) => mark)).toEqual(Array(5).fill('present'));
});

test('acceptance 6: present, late, absent and excused give a rate of 66.7%', async ({
  server,
  openDevice,
}) => {
  const member = await createMember(server, group);
  for (const [index, mark] of MARKS.entries()) {
    const { id } = await createEvent(server, group, { hoursFromNow: -24 * (index + 1) });
    await saveMarks(server, group, id, { [member.id]: mark, [group.manager.id]: 'present' });
  }
  const phone = await openDevice({ user: member, path: `/groups/${group.id}/attendance` });
  await expect(findText(phone, /^66\.7%$/)).toBeVisible();
  await expect(findText(phone, 'Group average 85.7%')).toBeVisible();
});

test('a roll call of 80 with five missing takes under 15 taps', async ({ server, openDevice }) => {
  const people = await insertMembers(server, group, 79);
  const phone = await openDevice({ user: group.manager, path: rollCallPath });
  const counter = await startTapCounter(phone);

  await pressButton(phone, 'Search');
  for (const { displayName } of people.slice(-5)) {
    await fillField(phone, 'Name or part', displayName);
    await selectOption(phone, `Absent: ${displayName}`);
    await pressButton(phone, 'Clear search');
  }
  await pressButton(phone, 'Close search');
  await pressButton(phone, 'Mark the other 75 present');

  await expect.poll(() => listRecords(server)).toHaveLength(80);
  expect((await counter.jsonValue()).tapCount).toBeLessThan(15);
});

test('a roll call starts from the answers, including one that has just arrived', async ({
  server,
  openDevice,
}) => {
  const [attendee, absentee] = [
    await createMember(server, group),
    await createMember(server, group),
  ];
  await saveRsvp(server, attendee, event.id, 'yes');
  const phone = await openDevice({ user: group.manager, path: rollCallPath });
  await expect(findText(phone, 'Said yes')).toBeVisible();
  await saveRsvp(server, absentee, event.id, 'no');
  await expect(findText(phone, 'Said no')).toBeVisible();

  await pressButton(phone, 'Fill in from the answers');
  await expect(findText(phone, '1 marked present, 1 excused')).toBeVisible();
  await expect(findText(phone, '2 of 3 marked')).toBeVisible();
});

test('undoing “mark the others present” keeps the marks made before and after it', async ({
  server,
  openDevice,
}) => {
  const [first, second] = await insertMembers(server, group, 4, 1);
  const phone = await openDevice({ user: group.manager, path: rollCallPath });
  await selectOption(phone, `Present: ${first.displayName}`);
  await pressButton(phone, 'Mark the other 4 present');
  await selectOption(phone, `Late: ${second.displayName}`);
  await pressButton(phone, 'Undo');

  await expect(findText(phone, '2 of 5 marked')).toBeVisible();
  await expect
    .poll(() => group.manager.call(endpoints.getAttendanceReport, { params: group.params }))
    .toMatchObject({ tally: { present: 1, late: 1 } });
});

test('a mark made on one device appears on another', async ({ openDevice }) => {
  const phone = await openDevice({ user: group.manager, path: rollCallPath });
  const tablet = await openDevice({ user: group.manager, path: rollCallPath });
  await expect(findText(tablet, '0 of 1 marked')).toBeVisible();
  await selectOption(phone, `Late: ${group.manager.displayName}`);
  await expect(findText(tablet, '1 late')).toBeVisible();
});

test('after 14 days the roll call is read-only', async ({ server, openDevice }) => {
  await saveMarks(server, group, event.id, { [group.manager.id]: 'late' });
  server.clock.advanceTime({ days: 16 });
  const phone = await openDevice({ user: group.manager, path: rollCallPath });
  await expect(findText(phone, 'Attendance closed 14 days after this event.')).toBeVisible();
  await expect(phone.getByRole('radio')).toHaveCount(0);
});

test.describe('a manager’s statistics', () => {
  let phone;
  test.beforeEach(async ({ server, openDevice }) => {
    const member = await createMember(server, group, { displayName: 'Zoë Young', part: 'Oboe' });
    const { performanceId } = await createEvent(server, group, { type: 'performance' });
    for (const date of ['2027-01-12', '2027-01-19']) {
      const { id } = await createEvent(server, group, {
        performanceId,
        startsAt: `${date}T19:30`,
        endsAt: `${date}T21:30`,
      });
      await saveRsvp(server, member, id, 'yes');
      await saveMarks(server, group, id, { [member.id]: 'absent', [group.manager.id]: 'present' });
    }
    server.clock.setTime('2027-01-20T12:00:00Z');
    phone = await openDevice({ user: group.manager, path: `/groups/${group.id}/attendance` });
  });

  test('name who missed a concert’s rehearsals and who said yes without coming', async () => {
    await expect(phone.getByRole('button', { name: /Zoë Young.*Missed 2 of 2/ })).toBeVisible();
    await pressButton(phone, /Zoë Young.*2 times/);
    await expect(findText(phone, 'Tue 19 Jan 2027 · said yes')).toBeVisible();
  });

  test('sort members by rate, with their absences in view', async () => {
    await selectTab(phone, 'Members');
    await pressButton(phone, 'Sort by Rate, ascending');
    await expect(phone.getByRole('rowheader').first()).toContainText('Zoë Young');
    await expect(phone.getByRole('columnheader', { name: 'Absent' })).toBeInViewport({ ratio: 1 });
  });

  test('show the grid for the chosen dates', async () => {
    await selectTab(phone, 'Grid');
    await expect(phone.getByRole('img', { name: 'Absent' })).toHaveCount(2);
    await selectOption(phone, 'Dates');
    await fillField(phone, 'First day', '2027-01-13');
    await fillField(phone, 'Last day', '2027-01-19');
    await pressButton(phone, 'Show these dates');
    await expect(phone.getByRole('img', { name: 'Absent' })).toHaveCount(1);
  });

  test('export a CSV file', async () => {
    const [download] = await Promise.all([
      phone.waitForEvent('download'),
      pressButton(phone, 'Export CSV'),
    ]);
    expect(await readFile(await download.path(), 'utf8')).toContain(
      'Zoë Young,Oboe,Current,0,0,0,2,0,2,Absent,Absent',
    );
  });
});
