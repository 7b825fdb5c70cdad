import { expect, test } from 'vitest';
import { findInstrumentByName } from '../src/music/instruments';
import { groupByPart, suggestPart } from '../src/music/parts';
import { listTemplateParts, PART_TEMPLATE_IDS } from '../src/music/partTemplates';

const orchestraParts = listTemplateParts('orchestra').map((name) => ({
  id: name,
  name,
  instrument: findInstrumentByName(name).id,
}));

test.each(PART_TEMPLATE_IDS)('every part of the %s template has an instrument', (templateId) => {
  expect(listTemplateParts(templateId).filter((name) => !findInstrumentByName(name))).toEqual([]);
});

test.each([
  ['Violin', 'violin 2', 'Violin II'],
  ['Violin', '', 'Violin I'],
  ['Bratsche', '', 'Viola'],
  ['French horn', '3rd', 'Horn'],
  ['Bass trombone', '', 'Trombone'],
  ['Cor anglais', '', 'Oboe'],
  ['Ukulele', '', null],
])('instrument "%s" with part "%s" suggests %s', (instrument, part, expected) => {
  expect(suggestPart(orchestraParts, { instrument, part })).toBe(expected);
});

test('sections follow score order, with unassigned members last', () => {
  const members = [{ part: null }, { part: 'Cello' }, { part: 'Oboe' }];
  expect(groupByPart(orchestraParts, members).map((section) => section.part)).toEqual([
    'Oboe',
    'Cello',
    null,
  ]);
});
