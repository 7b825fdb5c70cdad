import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseInstrumentation } from '../src/index';
import {
  applySectionPlans,
  assignChair,
  fillSections,
  listHolderIds,
  orderSection,
} from '../src/music/chairAssignment';
import { findInstrumentByName } from '../src/music/instruments';
import { buildLineup } from '../src/music/lineup';
import { listTemplateParts } from '../src/music/partTemplates';
import { buildRunningOrder } from '../src/music/programme';
import { planSections } from '../src/music/sectionPlans';

const buildParts = (names) =>
  names.map((name) => ({ id: name, name, instrument: findInstrumentByName(name)?.id ?? null }));
const parts = buildParts(listTemplateParts('orchestra'));
const buildPlayer = (userId, part, answer = 'yes') => ({
  userId,
  displayName: userId,
  part,
  answer,
  isGuest: false,
  isActive: true,
  isCalled: true,
});
const buildSection = (part, userIds, isRosterSized = false) => ({
  part,
  isRosterSized,
  divisionCount: 1,
  chairs: userIds.map((userId) => ({ userId, instrument: null, doublings: [] })),
});
const getHolders = (sections) =>
  Object.fromEntries(
    sections.map(({ part, chairs }) => [part, chairs.map(({ userId }) => userId)]),
  );
const planText = (text, partNames) =>
  planSections(parseInstrumentation(text), partNames ? buildParts(partNames) : parts);
const fillWork = (sections, players, otherSections = []) =>
  fillSections(sections, { parts, players, programme: [{ id: 'other', sections: otherSections }] });

describe('mapping shorthand to parts', () => {
  test('an auxiliary instrument is a labelled chair of its family’s part', () => {
    expect(planText('2 fl, picc')).toMatchObject([
      {
        part: 'Flute',
        chairs: [{ instrument: null }, { instrument: null }, { instrument: 'Piccolo' }],
      },
    ]);
  });

  test('numbered parts take one chair each and the last takes the rest', () => {
    expect(planText('3 hn', ['Horn 1', 'Horn 2']).map(({ chairs }) => chairs.length)).toEqual([
      1, 2,
    ]);
  });

  test('a choir’s accompanist covers the organ', () => {
    expect(planText('org', listTemplateParts('choir'))).toMatchObject([
      { part: 'Accompanist', chairs: [{ instrument: 'Organ' }] },
    ]);
  });

  test('an instrument without a part names a new one', () => {
    expect(planText('asax')).toMatchObject([{ part: 'Saxophone' }]);
  });

  test('a voice divides unless the group has a part for each line', () => {
    expect(planText('SSAA', ['Soprano 1', 'Soprano 2', 'Alto'])).toMatchObject([
      { part: 'Soprano 1', isRosterSized: true, divisionCount: 1 },
      { part: 'Soprano 2', isRosterSized: true, divisionCount: 1 },
      { part: 'Alto', isRosterSized: true, divisionCount: 2 },
    ]);
  });
});

describe('filling from the roster', () => {
  test('a yes is preferred to a maybe', () => {
    const players = [buildPlayer('ann', 'Oboe', 'maybe'), buildPlayer('bo', 'Oboe')];
    expect(getHolders(fillWork([buildSection('Oboe', [null])], players))).toEqual({ Oboe: ['bo'] });
  });

  test('players keep the order that they have in other works', () => {
    const players = [buildPlayer('ann', 'Oboe'), buildPlayer('bo', 'Oboe')];
    const sections = fillWork([buildSection('Oboe', [null, null])], players, [
      buildSection('Oboe', ['bo', 'ann']),
    ]);
    expect(getHolders(sections)).toEqual({ Oboe: ['bo', 'ann'] });
  });

  test('a roster-sized section loses those who said no and gains newcomers', () => {
    const players = [
      buildPlayer('ann', 'Viola', 'no'),
      buildPlayer('bo', 'Viola'),
      buildPlayer('cy', 'Viola'),
      buildPlayer('di', 'Viola'),
    ];
    expect(getHolders(fillWork([buildSection('Viola', ['ann', 'cy'], true)], players))).toEqual({
      Viola: ['cy', 'bo', 'di'],
    });
  });
});

describe('assigning a chair', () => {
  const players = [buildPlayer('ann', 'Viola'), buildPlayer('bo', 'Viola')];

  test('two players of one section swap', () => {
    const sections = assignChair(
      [buildSection('Viola', ['ann', 'bo'])],
      { part: 'Viola', position: 1, userId: 'bo' },
      players,
    );
    expect(getHolders(sections)).toEqual({ Viola: ['bo', 'ann'] });
  });

  test('a roster-sized section closes up behind a player who takes another part', () => {
    const before = [buildSection('Viola', ['ann', 'bo'], true), buildSection('Keyboard', [null])];
    expect(getHolders(assignChair(before, { part: 'Keyboard', userId: 'ann' }, players))).toEqual({
      Viola: ['bo'],
      Keyboard: ['ann'],
    });
  });

  test('a later fill does not bring back a tutti player who sits out', () => {
    const sections = assignChair(
      [buildSection('Viola', ['ann', 'bo'], true)],
      { part: 'Viola', holderId: 'ann', userId: null },
      players,
    );
    expect(getHolders(fillWork(sections, players))).toEqual({ Viola: ['bo'] });
  });
});

test('no sequence of edits gives a player two chairs in one work', () => {
  const partNames = ['Flute', 'Viola', 'Cello'];
  const players = Array.from({ length: 7 }, (_value, index) =>
    buildPlayer(`p${index}`, partNames[index % 3], index === 4 ? 'no' : 'yes'),
  );
  const part = fc.constantFrom(...partNames);
  const userId = fc.constantFrom(...players.map((player) => player.userId));
  const edit = fc.oneof(
    fc.constant((sections) => fillWork(sections, players)),
    fc
      .constantFrom('2 fl, str', 'fl, 2 va, vc')
      .map((text) => (sections) => applySectionPlans(sections, planText(text), players)),
    fc.tuple(part, fc.array(userId)).map(
      ([name, userIds]) =>
        (sections) =>
          orderSection(sections, name, userIds),
    ),
    fc
      .record(
        {
          part,
          userId: fc.option(userId),
          holderId: userId,
          position: fc.integer({ min: 1, max: 3 }),
          itemId: fc.constant('item'),
        },
        { requiredKeys: ['part', 'userId'] },
      )
      .map((assignment) => (sections) => assignChair(sections, assignment, players) ?? sections),
  );
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 20 }), (edits) => {
      let sections = applySectionPlans([], planText('2 fl, str'), players);
      for (const applyEdit of edits) {
        sections = applyEdit(sections);
        expect(new Set(listHolderIds(sections)).size).toBe(listHolderIds(sections).length);
      }
    }),
    { numRuns: 500 },
  );
});

test('a programme needs the largest number of each part, not the sum', () => {
  const programme = [
    { id: 'overture', sections: [buildSection('Horn', [null, null])] },
    { id: 'symphony', sections: [buildSection('Horn', ['ann', null, null, null])] },
  ];
  expect(buildLineup({ parts, programme, players: [buildPlayer('ann', 'Horn')] })).toMatchObject([
    { part: 'Horn', neededCount: 4, gapPositions: [2, 3, 4] },
  ]);
});

describe('running order', () => {
  const buildOrder = (...lengths) =>
    buildRunningOrder({
      startsAt: '2027-07-03T23:00:00+09:00',
      programme: lengths.map((durationMinutes) => ({ durationMinutes })),
    });

  test('the finish is on the group’s wall clock, also past midnight', () => {
    expect(buildOrder(45, 20, 10)).toMatchObject({
      totalMinutes: 75,
      finishesAt: '2027-07-04T00:15',
    });
  });

  test('times are unknown after an item without a length', () => {
    expect(buildOrder(10, null, 5).timedItems.map(({ startsAt }) => startsAt)).toEqual([
      '2027-07-03T23:00',
      '2027-07-03T23:10',
      null,
    ]);
  });
});
