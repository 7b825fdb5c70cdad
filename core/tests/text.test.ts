import { expect, test } from 'vitest';
import { createTextSchema } from '../src/contracts/common';
import { foldText, getInitials, matchesQuery } from '../src/rules/text';

test.each([
  ['Dvořák', 'dvorak'],
  ['Lutosławski', 'lutoslawski'],
  ['말러', '말러'],
  ['ドヴォルザーク', 'ドヴォルザーク'],
])('foldText(%s) is %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('a query matches in any word order', () => {
  expect(matchesQuery('Hana Novák', 'novak ha')).toBe(true);
});

test('initials come from the first and last word', () => {
  expect(getInitials(' élodie van der Berg ')).toBe('ÉB');
});

test('text limits count an emoji as one character', () => {
  expect(createTextSchema(2).safeParse('🎻🎺').success).toBe(true);
  expect(createTextSchema(2).safeParse('🎻🎺🥁').success).toBe(false);
});

test('text loses only the characters that PostgreSQL cannot store', () => {
  expect(createTextSchema(10).parse('a\0b\ud800🎻')).toBe('ab🎻');
});
