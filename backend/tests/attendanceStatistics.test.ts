import { memberships } from '@ripieno/backend/db/schema/memberships';
import { endpoints } from '@ripieno/core';
import { saveMarks } from '@ripieno/test/support/attendance';
import {
  createEvent,
  createGroup,
  createMember,
  createUser,
  saveRsvp,
} from '@ripieno/test/support/factories';
import { removeMember } from '@ripieno/test/support/members';
import { eq } from 'drizzle-orm';
import Papa from 'papaparse';
import { beforeEach, describe, expect, test } from 'vitest';
import { server } from './server';

let group, oboist, cellist;
beforeEach(async () => {
  // 05:00 on 12 January in Seoul, where the date is ahead of UTC's.
  server.clock.setTime('2027-01-11T20:00:00Z');
  group = await createGroup(server, { timeZone: 'Asia/Seoul' });
  oboist = await createMember(server, group, { displayName: '=1+1', part: 'Oboe' });
  cellist = await createMember(server, group, { displayName: '김민아', part: 'Cello' });
});

async function createMarkedEvent(oboistMark, cellistMark, input = {}) {
  const event = await createEvent(server, group, { hoursFromNow: 1, ...input });
  await saveMarks(server, group, event.id, { [oboist.id]: oboistMark, [cellist.id]: cellistMark });
  return event;
}

const buildTimes = (date, time = '19:30') => ({
  startsAt: `${date}T${time}`,
  endsAt: `${date}T23:59`,
});
const getReport = (query = {}) =>
  group.manager.call(endpoints.getAttendanceReport, { params: group.params, query });
const getRecord = (subject, caller = subject) =>
  caller.call(endpoints.getMemberAttendance, {
    params: { ...group.params, userId: subject.id },
    query: {},
  });
const updateMembership = (user, changes) =>
  server.context.db.update(memberships).set(changes).where(eq(memberships.userId, user.id));

describe('a member’s record', () => {
  test('the group’s rate pools all marks instead of averaging the members’ rates', async () => {
    await createMarkedEvent('present', 'absent');
    await createMarkedEvent('present', null);
    await createMarkedEvent('late', 'excused');
    expect(await getRecord(cellist)).toMatchObject({ rate: 0, groupRate: 75 });
  });

  test('there is no rate without a mark', async () => {
    await createEvent(server, group, { hoursFromNow: -48 });
    expect(await getRecord(oboist)).toMatchObject({ rate: null, groupRate: null, marks: [] });
  });

  test('the trend follows the group’s calendar months', async () => {
    await createMarkedEvent('absent', 'present', buildTimes('2027-01-31', '23:00'));
    await createMarkedEvent('present', 'present', buildTimes('2027-02-01', '00:30'));
    server.clock.setTime('2027-02-02T00:00:00Z');
    expect((await getRecord(oboist)).months).toEqual([
      { month: '2027-01-01', rate: 0, groupRate: 50 },
      { month: '2027-02-01', rate: 100, groupRate: 100 },
    ]);
  });

  test('only a manager can read another member’s record', async () => {
    await createMarkedEvent('late', 'absent');
    await expect(getRecord(cellist, oboist)).rejects.toMatchObject({ status: 403 });
    expect((await getRecord(cellist, group.manager)).marks).toMatchObject([
      { mark: 'absent', groupRate: 50 },
    ]);
  });

  test('a manager cannot look up someone outside the group', async () => {
    await expect(getRecord(await createUser(server), group.manager)).rejects.toMatchObject({
      status: 404,
    });
  });

  test('a guest’s averages cover only their own performance', async () => {
    await createMarkedEvent(null, 'absent');
    const concert = await createMarkedEvent('present', 'present', { type: 'performance' });
    await updateMembership(oboist, { isGuest: true, guestPerformanceId: concert.performanceId });
    expect((await getRecord(oboist)).groupRate).toBe(100);
  });
});

describe('the managers’ report', () => {
  test('an event with no roll call counts for nothing', async () => {
    await createMarkedEvent('present', 'absent');
    const expected = await getReport();
    await createEvent(server, group, { hoursFromNow: -48 });
    await createMarkedEvent(null, null);
    expect(await getReport()).toEqual(expected);
  });

  test('marks count only from the event’s day in the group’s time', async () => {
    await createMarkedEvent('present', null, buildTimes('2027-01-12', '23:30'));
    await createMarkedEvent('absent', null, buildTimes('2027-01-13', '00:00'));
    expect((await getReport({ to: '2027-12-31' })).tally).toMatchObject({ present: 1, absent: 0 });
    expect((await getRecord(oboist)).rate).toBe(100);

    server.clock.setTime('2027-01-13T00:00:00+09:00');
    expect((await getRecord(oboist)).rate).toBe(50);
  });

  test('a cancelled event’s marks are left out', async () => {
    const event = await createMarkedEvent('absent', 'absent');
    await group.manager.call(endpoints.updateEvent, {
      params: { eventId: event.id },
      body: { isCancelled: true },
    });
    expect(await getReport()).toMatchObject({ events: [], tally: { absent: 0 } });
  });

  test('a leaver changes no past total', async () => {
    await createMarkedEvent('absent', 'present', { hoursFromNow: -48 });
    const before = await getReport();
    await removeMember(group, oboist, oboist);
    const members = before.members.map((member) => ({
      ...member,
      isActive: member.userId !== oboist.id,
    }));
    expect(await getReport()).toEqual({ ...before, members });
  });

  test('a change of part leaves past marks with the earlier section', async () => {
    await createMarkedEvent('absent', 'present');
    await updateMembership(oboist, { part: 'Cello' });
    expect((await getReport()).sections).toMatchObject([
      { part: 'Oboe', tally: { absent: 1, present: 0 } },
      { part: 'Cello', tally: { absent: 0, present: 1 } },
    ]);
  });

  test('a period includes its first and last day in the group’s time', async () => {
    await createMarkedEvent('absent', null, buildTimes('2027-01-11', '23:30'));
    await createMarkedEvent('present', null, buildTimes('2027-01-12', '00:00'));
    await createMarkedEvent('present', null, buildTimes('2027-01-13', '23:30'));
    await createMarkedEvent('absent', null, buildTimes('2027-01-14', '00:00'));
    server.clock.setTime('2027-01-15T00:00:00Z');
    const { tally } = await getReport({ from: '2027-01-12', to: '2027-01-13' });
    expect(tally).toMatchObject({ present: 2, absent: 0 });
  });

  test('a period that ends before it starts is refused', async () => {
    await expect(getReport({ from: '2027-01-12', to: '2027-01-11' })).rejects.toMatchObject({
      status: 422,
      fields: { to: 'The last day can’t be before the first.' },
    });
  });

  test.each([
    ['yes', 'absent', 1],
    ['yes', 'excused', 0],
    ['yes', null, 0],
    ['maybe', 'absent', 0],
  ])('the answer %s with the mark %s counts as %i no-shows', async (answer, mark, expected) => {
    const event = await createMarkedEvent(mark, 'absent');
    await saveRsvp(server, oboist, event.id, answer);
    expect((await getReport()).tally.noShow).toBe(expected);
  });

  test('missed rehearsals count absences and excuses at that concert’s rehearsals only', async () => {
    const { performanceId } = await createMarkedEvent('absent', 'absent', { type: 'performance' });
    await createMarkedEvent('absent', 'present', { performanceId });
    await createMarkedEvent('excused', 'late', { performanceId });
    await createMarkedEvent('absent', 'absent');
    const { members } = await group.manager.call(endpoints.getMissedRehearsals, {
      params: { performanceId },
    });
    expect(members).toMatchObject([{ userId: oboist.id, tally: { absent: 1, excused: 1 } }]);
  });

  test('the grid holds no marks of another group’s event', async () => {
    const event = await createMarkedEvent('present', 'late');
    const getGrid = ({ manager, params }) =>
      manager.call(endpoints.getAttendanceGrid, { params, query: { eventId: event.id } });
    expect((await getGrid(group)).marks).toHaveLength(2);
    expect((await getGrid(await createGroup(server))).marks).toEqual([]);
  });
});

describe('the export', () => {
  async function exportRows(table) {
    const response = await group.manager.request(endpoints.exportAttendance, {
      params: group.params,
      query: { table },
    });
    return Papa.parse(await response.text(), { header: true, skipEmptyLines: true }).data;
  }

  beforeEach(async () => {
    await createMarkedEvent('present', 'absent', buildTimes('2027-01-12'));
    await createMarkedEvent('absent', null, buildTimes('2027-01-19'));
    server.clock.setTime('2027-01-20T00:00:00Z');
  });

  test('a member’s row holds their totals and their mark at each event', async () => {
    expect(await exportRows('members')).toContainEqual({
      Name: '김민아',
      Part: 'Cello',
      Membership: 'Current',
      'Rate (%)': '0',
      Present: '0',
      Late: '0',
      Absent: '1',
      Excused: '0',
      'Absent after a yes': '0',
      '2027-01-12 Tutti rehearsal': 'Absent',
      '2027-01-19 Tutti rehearsal': '',
    });
  });

  test('a name that looks like a formula stays text', async () => {
    expect((await exportRows('members')).map((row) => row.Name)).toContain("'=1+1");
  });

  test('events are listed oldest first, in the group’s time', async () => {
    expect(await exportRows('events')).toMatchObject([
      { Date: '2027-01-12', Time: '19:30', 'Rate (%)': '50' },
      { Date: '2027-01-19', Time: '19:30', 'Rate (%)': '0' },
    ]);
  });
});
