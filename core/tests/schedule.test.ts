import { describe, expect, test } from 'vitest';
import { findClashes } from '../src/rules/clashes';
import { moveTimeRange } from '../src/rules/timeRange';
import { isSameVenue } from '../src/rules/venues';

describe('isSameVenue', () => {
  test.each([
    ['St Annes Hall', 'St. Anne’s Hall'],
    ['Town Hal', 'Town Hall'],
    ['Christ Chruch', 'Christ Church'],
    ['townhall', 'Town Hall'],
    ['Eglise Saint-Roch', 'Église Saint Roch'],
  ])('%s is a spelling of %s', (first, second) => {
    expect(isSameVenue(first, second)).toBe(true);
  });

  test.each([
    ['Hall A', 'Hall B'],
    ['Room 1012', 'Room 1013'],
    ['East Hall', 'West Hall'],
    ['Church Hall', 'Churchill Hall'],
    ['대극장', '소극장'],
    ['', 'Town Hall'],
  ])('"%s" is a different place from %s', (first, second) => {
    expect(isSameVenue(first, second)).toBe(false);
  });
});

describe('findClashes', () => {
  const buildEvent = (id, start, end, fields) => ({
    id,
    startsAt: `2027-01-12T${start}`,
    endsAt: `2027-01-12T${end}`,
    callAt: null,
    isCalled: true,
    isCancelled: false,
    myAnswer: null,
    ...fields,
  });
  const afternoon = buildEvent('afternoon', '14:00Z', '18:00Z');
  const listClashIds = (event) =>
    findClashes([event, afternoon])
      .get('afternoon')
      ?.map(({ id }) => id) ?? [];

  test('events in different time zones clash by their instants', () => {
    expect(listClashIds(buildEvent('berlin', '18:30+01:00', '20:00+01:00'))).toEqual(['berlin']);
  });

  test('an event that starts as another ends does not clash', () => {
    expect(listClashIds(buildEvent('evening', '18:00Z', '20:00Z'))).toEqual([]);
  });

  test('a call time counts as part of the event', () => {
    expect(
      listClashIds(buildEvent('concert', '19:30Z', '21:30Z', { callAt: '2027-01-12T17:30Z' })),
    ).toEqual(['concert']);
  });

  test.each([{ myAnswer: 'no' }, { isCancelled: true }, { isCalled: false }])(
    'an event with %o does not clash',
    (fields) => {
      expect(listClashIds(buildEvent('other', '15:00Z', '16:00Z', fields))).toEqual([]);
    },
  );
});

describe('moveTimeRange', () => {
  const morning = { startsAt: '08:00', endsAt: '10:00', endDayOffset: 0 };
  const evening = { startsAt: '19:30', endsAt: '21:30', endDayOffset: 0 };
  const overnight = { startsAt: '23:00', endsAt: '01:00', endDayOffset: 1 };

  test.each([
    [evening, morning],
    [evening, overnight],
    [overnight, evening],
  ])('%o keeps its length as %o', (range, expected) => {
    expect(moveTimeRange(range, expected.startsAt)).toEqual(expected);
  });

  test.each(['', '19:00'])('a range from 19:30 to "%s" has no length to keep', (endsAt) => {
    expect(moveTimeRange({ ...evening, endsAt }, '08:00')).toBeNull();
  });
});
