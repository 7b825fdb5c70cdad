import { expect, test } from 'vitest';
import { groupBy, toggleValues } from '../src/rules/collections';

test('groupBy keeps the input order of keys and items', () => {
  const groups = groupBy(['viola', 'oboe', 'violin'], (name) => name[0]);
  expect([...groups]).toEqual([
    ['v', ['viola', 'violin']],
    ['o', ['oboe']],
  ]);
});

test('toggleValues removes values that are all selected', () => {
  expect(toggleValues([1, 2, 3], [1, 3])).toEqual([2]);
});

test('toggleValues completes a partial selection without duplicates', () => {
  expect(toggleValues([1, 2], [2, 3])).toEqual([1, 2, 3]);
});
