import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { parseInstrumentation } from '@ripieno/core';
import { expect, test } from '../support/journey';
import { requireCorpusPath } from './corpus';

const WOODWIND_FAMILIES = ['flute', 'oboe', 'clarinet', 'bassoon'];
// prettier-ignore
const COUNTED_FAMILIES = [
  ...WOODWIND_FAMILIES, 'horn', 'trumpet', 'trombone', 'tuba',
  'saxophone', 'timpani', 'percussion', 'harp', 'keyboard', 'other',
];

const readCorpus = () =>
  JSON.parse(readFileSync(requireCorpusPath('instrumentation.json'), 'utf8'));

function matchesCount(count, expected = 0) {
  if (expected === 'unspecified') return count > 0;
  return typeof expected === 'number'
    ? count === expected
    : count >= expected.min && count <= expected.max;
}

function isReadCorrectly({ text, expected }) {
  const { chairs, strings, choirs, soloists } = parseInstrumentation(text);
  const countSoloists = (letter) => soloists.filter((name) => name.startsWith(letter)).length;
  return (
    COUNTED_FAMILIES.every((family) =>
      matchesCount(chairs.filter((chair) => chair.family === family).length, expected[family]),
    ) &&
    isDeepStrictEqual(strings, expected.strings ?? null) &&
    isDeepStrictEqual(choirs, expected.choirs ?? choirs) &&
    Object.entries(expected.soloVoices ?? {}).every(
      ([letter, count]) => countSoloists(letter) === count,
    )
  );
}

const isSilent = ({ text }) => parseInstrumentation(text).warnings.length === 0;

test('at least 95% of printed shorthand lines give their listed head-counts', () => {
  const { examples } = readCorpus();
  const correctCount = examples.filter(isReadCorrectly).length;
  console.log(`Shorthand: ${correctCount} of ${examples.length} lines give the listed head-counts`);
  expect(correctCount / examples.length).toBeGreaterThanOrEqual(0.95);
});

test('no shorthand line is misread without a warning', () => {
  expect(
    readCorpus().examples.filter((example) => !isReadCorrectly(example) && isSilent(example)),
  ).toEqual([]);
});

test('every awkward or self-contradicting line warns', () => {
  expect(readCorpus().awkward.filter(isSilent)).toEqual([]);
});

test('lines without wind figures give no woodwind chairs', () => {
  const lines = readCorpus().awkward.filter(({ problem }) =>
    /not produce woodwind|no chairs/.test(problem),
  );
  const woodwindByLine = lines.map(({ text }) =>
    parseInstrumentation(text).chairs.filter(({ family }) => WOODWIND_FAMILIES.includes(family)),
  );
  expect(lines).not.toEqual([]);
  expect(woodwindByLine.flat()).toEqual([]);
});
