import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getExcerpt, markMatches } from '../src/rules/searchMatches';
import { splitSearchWords } from '../src/rules/searchText';

function bracketMatches(text: string, query: string): string {
  return markMatches(text, splitSearchWords(query))
    .map((run) => (run.isMatch ? `[${run.text}]` : run.text))
    .join('');
}

describe('markMatches', () => {
  test.each([
    ['dvor', '[Dvořák], Symphony No. 8'],
    ['dvroak 8', '[Dvořák], Symphony No. [8], Op. 88'],
    ['k626', 'Requiem, [K]. [626]'],
    ['annes', 'St [Anne’s] Hall'],
    ['교향', '말러[교향]곡'],
    ['ぶらーむす', 'ヨハネス・[ブラームス]を中心に'],
  ])('marks "%s" in "%s"', (query, expected) => {
    expect(bracketMatches(expected.replace(/[[\]]/g, ''), query)).toBe(expected);
  });

  test('prefers the typed spelling to a similar word', () => {
    expect(bracketMatches('Bach in Bath', 'bath')).toBe('Bach in [Bath]');
  });

  test('never changes the text', () => {
    const anyText = fc.string({ unit: 'grapheme' });
    fc.assert(
      fc.property(anyText, anyText, (text, query) => {
        const runs = markMatches(text, splitSearchWords(query));
        expect(runs.map((run) => run.text).join('')).toBe(text);
      }),
    );
  });
});

describe('getExcerpt', () => {
  const filler = 'We meet every week. '.repeat(20);

  test('keeps a short text whole', () => {
    expect(getExcerpt('Tea at half time.', ['tea'])).toBe('Tea at half time.');
  });

  test('shows a late match between whole words', () => {
    expect(getExcerpt(`${filler}We tour Norway. ${filler}`, ['norway'])).toMatch(
      /^…(We|meet|every|week\.) .*Norway.* (We|meet|every|week)…$/,
    );
  });
});
