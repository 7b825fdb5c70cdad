import { expect, test } from 'vitest';
import { getGroupLabel } from '../src/rules/inbox';

test.each([
  ['Bring a pencil', 'Clifton Voices'],
  ['Welcome to Clifton Voices', null],
])('the group label of "%s" is %s', (title, expected) => {
  expect(getGroupLabel({ title, groupName: 'Clifton Voices' })).toBe(expected);
});
