import { expect, test } from 'vitest';
import {
  EMPTY_TALLY,
  formatRate,
  getAttendanceRate,
  selectLatestMarks,
} from '../src/rules/attendance';

test.each([
  [{ present: 1, late: 1, absent: 1, excused: 1 }, '66.7%'],
  [{ present: 3, excused: 9 }, '100.0%'],
  [{ absent: 2 }, '0.0%'],
  [{ present: 23, absent: 57 }, '28.8%'],
  [{ excused: 2 }, '—'],
  [{}, '—'],
])('the rate of %o is %s', (counts, expected) => {
  expect(formatRate(getAttendanceRate({ ...EMPTY_TALLY, ...counts }))).toBe(expected);
});

test('the latest mark is chosen by instant, whatever the offset', () => {
  const earlierEdit = {
    userId: 'a',
    mark: 'absent',
    clientId: '2',
    editedAt: '2027-01-11T19:00:00+09:00',
  };
  const laterEdit = { userId: 'a', mark: 'late', clientId: '1', editedAt: '2027-01-11T11:00:00Z' };
  expect(selectLatestMarks([laterEdit, earlierEdit])).toEqual([laterEdit]);
});

test('the greater clientId breaks a tie', () => {
  const first = { userId: 'a', mark: 'absent', clientId: '1', editedAt: '2027-01-11T11:00:00Z' };
  const second = { ...first, mark: null, clientId: '2' };
  expect(selectLatestMarks([second, first])).toEqual([second]);
});
