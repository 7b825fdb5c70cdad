import { expect, test } from 'vitest';
import { computeStreaks, mergePracticeEntries } from '../src/rules/practice';

test.each([
  ['ends today', ['2027-03-01', '2027-02-28', '2027-02-27'], { current: 3, best: 3 }],
  ['ends yesterday', ['2027-02-26', '2027-02-27', '2027-02-28'], { current: 3, best: 3 }],
  ['ended two days ago', ['2027-02-26', '2027-02-27'], { current: 0, best: 2 }],
  ['follows a longer one', ['2026-12-31', '2027-01-01', '2027-03-01'], { current: 1, best: 2 }],
  ['has no entries', [], { current: 0, best: 0 }],
])('a streak that %s', (_name, dates, expected) => {
  expect(computeStreaks(dates, '2027-03-01')).toEqual(expected);
});

test('merging adds minutes, lists a piece once and joins notes', () => {
  const date = '2027-01-11';
  const first = { date, minutes: 30, pieces: 'Scales; Bach, Suite No. 1', note: 'Morning' };
  const second = { date, minutes: 20, pieces: 'Scales', note: 'Evening' };
  expect(mergePracticeEntries(first, second)).toEqual({
    date,
    minutes: 50,
    pieces: first.pieces,
    note: 'Morning\nEvening',
  });
});
