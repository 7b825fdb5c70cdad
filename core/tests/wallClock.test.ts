import { expect, test } from 'vitest';
import { formatDateTime, formatDuration, getOffsetMinutes } from '../src/rules/wallClock';

test('a time is shown at the offset that it carries', () => {
  expect(formatDateTime('2027-01-12T00:30:00+14:00')).toBe('Tue 12 Jan · 00:30');
});

test.each([
  ['2027-01-12T19:30:00+05:45', 345],
  ['2027-01-12T19:30:00-11:00', -660],
])('the offset of %s is %i minutes', (isoText, expected) => {
  expect(getOffsetMinutes(isoText)).toBe(expected);
});

test.each([
  [40, '40 min'],
  [120, '2 h'],
  [102, '1 h 42 min'],
])('%i minutes is "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
