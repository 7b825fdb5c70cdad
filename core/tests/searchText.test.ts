import { describe, expect, test } from 'vitest';
import { getRegionKey } from '../src/rules/regions';
import { isTypoOf, listQueryTokens, splitSearchWords, tokenizeText } from '../src/rules/searchText';

describe('splitSearchWords', () => {
  test.each([
    ['k626', 'K. 626'],
    ['dvorak', 'DVOŘÁK'],
    ['saint saens', 'Saint-Saëns'],
    ['st annes', 'St Anne’s'],
    ['まーらー', 'ﾏｰﾗｰ'],
    ['말', '말ㄹ'],
    ['交響曲第 9 番', '交響曲第９番'],
  ])('reads "%s" and "%s" alike', (first, second) => {
    expect(splitSearchWords(second)).toEqual(splitSearchWords(first));
  });

  test('keeps the letters of other alphabets', () => {
    expect(splitSearchWords('Глинка, Θεοδωράκης')).toEqual(['глинка', 'θεοδωρακης']);
  });

  test('drops the operators of a tsquery', () => {
    expect(splitSearchWords("a' & !b:* \\ <-> (%)")).toEqual(['a', 'b']);
  });
});

test.each(['말러', '교향', '러교향곡', '곡'])(
  'the tokens of a CJK text include those of "%s"',
  (word) => {
    expect(tokenizeText('말러교향곡')).toEqual(expect.arrayContaining(listQueryTokens(word)));
  },
);

describe('isTypoOf', () => {
  test.each([
    ['dvroak', 'dvorak'],
    ['brams', 'brahms'],
    ['motzart', 'mozart'],
    ['sibelios', 'sibelius'],
    ['bethov', 'beethoven'],
    ['tchaikowski', 'tchaikovsky'],
  ])('accepts "%s" for "%s"', (word, token) => expect(isTypoOf(word, token)).toBe(true));

  test.each([
    ['bax', 'bach'],
    ['1812', '1813'],
    ['schubert', 'schumann'],
  ])('refuses "%s" for "%s"', (word, token) => expect(isTypoOf(word, token)).toBe(false));
});

test.each([
  ['Bristol, City of', 'bristol'],
  ['Glasgow City', 'GLASGOW'],
  ['Seoul-teukbyeolsi', 'Seoul'],
  ['Île-de-France', 'ile de france'],
])('"%s" and "%s" are the same region', (first, second) => {
  expect(getRegionKey(first)).toBe(getRegionKey(second));
});
