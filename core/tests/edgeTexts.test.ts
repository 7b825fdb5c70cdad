import { EDGE_TEXTS } from '@ripieno/test/support/edgeValues';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTextSchema } from '../src/contracts/common';
import { guessParts } from '../src/music/guessParts';
import { findInstrumentByName, getInstrument } from '../src/music/instruments';
import { getPartNumber } from '../src/music/parts';
import { planSections } from '../src/music/sectionPlans';
import { parseInstrumentation } from '../src/music/shorthand/parseInstrumentation';
import { normalizeInviteCode } from '../src/rules/inviteCode';
import { listAmountReadings } from '../src/rules/money';
import { getRegionKey } from '../src/rules/regions';
import { getExcerpt, markMatches } from '../src/rules/searchMatches';
import { splitSearchWords, tokenizeText } from '../src/rules/searchText';
import { isSameVenue } from '../src/rules/venues';

const PARAMETERS = { numRuns: 200, examples: EDGE_TEXTS.map((text) => [text]) };

const fragment = fc.oneof(
  fc.constantFrom(...EDGE_TEXTS).map((text) => text.slice(0, 100)),
  fc.constantFrom('2.2.2.2', 'Violin', 'SATB', 'II', '1,000', ' ', '.', '[', '/'),
  fc.string({ unit: 'binary', maxLength: 3 }),
);
const edgeText = fc.array(fragment, { maxLength: 8 }).map((fragments) => fragments.join(''));

const PARSERS: Record<string, (text: string) => unknown> = {
  instrumentation: (text) => planSections(parseInstrumentation(text), []),
  'file name': (text) => guessParts(text, 'orchestra'),
  'instrument name': findInstrumentByName,
  'part number': getPartNumber,
  'invite code': normalizeInviteCode,
  amount: (text) => listAmountReadings(text, 'KWD'),
  region: getRegionKey,
  venue: (text) => isSameVenue(text, 'Town Hall'),
  'search text': tokenizeText,
  'search match': (text) => markMatches(getExcerpt(text), splitSearchWords(text)),
};

test.each(Object.entries(PARSERS))('the %s parser never throws', (_name, parseText) => {
  fc.assert(
    fc.property(edgeText, (text) => {
      expect(() => parseText(text)).not.toThrow();
    }),
    PARAMETERS,
  );
});

test('accepted text has no NUL and no lone surrogate', () => {
  fc.assert(
    fc.property(edgeText, (text) => {
      expect(createTextSchema(5000).parse(text)).not.toMatch(/[\0\p{Surrogate}]/u);
    }),
    PARAMETERS,
  );
});

test.each(['constructor', '__proto__'])('%s names no instrument or part number', (name) => {
  expect([getInstrument(name), findInstrumentByName(name), getPartNumber(name)]).toEqual([
    undefined,
    undefined,
    null,
  ]);
});
