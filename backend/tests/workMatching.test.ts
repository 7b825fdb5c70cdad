import { expect, test } from 'vitest';
import { createComposerLookup, parseComposerName } from '../src/services/catalogue/composerNames';
import { createWorkMatcher } from '../src/services/catalogue/matchWork';
import { formatArchiveTitle } from '../src/services/history/archiveTitles';

const lookUpComposers = createComposerLookup(
  [
    'Bach, Johann Sebastian',
    'Bach, Johann Christian',
    'Beethoven, Ludwig van',
    'Pärt, Arvo',
    'Rachmaninoff, Sergei',
    'Schuman, William',
    'Schumann, Robert',
    'Strauss, Johann, I',
    'Strauss, Johann, II',
    'Vaughan Williams, Ralph',
  ].map((name) => ({ ...parseComposerName(name), aliases: [] })),
);

test.each([
  ['BEETHOVEN,  Ludwig  van (1770-1827)', ['Ludwig van Beethoven']],
  ['L. v. Beethoven', ['Ludwig van Beethoven']],
  ['J.S. Bach', ['Johann Sebastian Bach']],
  ['Bach', ['Johann Sebastian Bach', 'Johann Christian Bach']],
  ['Paert [Pärt], Arvo', ['Arvo Pärt']],
  ['Sergey Rakhmaninov', ['Sergei Rachmaninoff']],
  ['Johann Strauss Jr.', ['Johann Strauss II']],
  ['Schumann', ['Robert Schumann']],
  ['Clara Schumann', []],
  ['Bach, P.D.Q.', []],
  ['John Williams', []],
  ['???', []],
])('the composer "%s" means %j', (text, expectedNames) => {
  expect(lookUpComposers(text).map(({ name }) => name)).toEqual(expectedNames);
});

const findWork = createWorkMatcher([
  { id: 'first', title: 'Symphony No. 1 in C major', catalogNo: 'Op. 21' },
  {
    id: 'third',
    title: 'Symphony No. 3 in E-flat major “Eroica”',
    catalogNo: 'Op. 55',
    otherTitles: ['Eroica Symphony'],
  },
  { id: 'violin', title: 'Violin Concerto in D major', catalogNo: 'Op. 61' },
  { id: 'overture', title: 'Egmont Overture', catalogNo: 'Op. 84' },
  { id: 'quartet', title: 'String Quartet in F major', catalogNo: 'Op. 18 No. 1' },
  { id: 'firstSet', title: 'Slavonic Dances', catalogNo: 'Op. 46' },
  { id: 'secondSet', title: 'Slavonic Dances', catalogNo: 'Op. 72' },
  { id: 'planets', title: 'The Planets', catalogNo: 'Op. 32' },
  { id: 'shanties', title: 'Three Shanties' },
  { id: 'sonata', title: 'Sonata, for cello' },
]);

test.each([
  ['Symphony no.1', 'first'],
  ['Symphony 3 in Eb', 'third'],
  ['3rd Symphony', 'third'],
  ['Eroica Symphony', 'third'],
  ['CONCERTO, VIOLIN, D MAJOR, OP.61', 'violin'],
  ['Overture to Egmont', 'overture'],
  ['Quartet, Opus 18, No. 1', 'quartet'],
  ['Slavonic Dances op 72', 'secondSet'],
  ['3 Shanties', 'shanties'],
  ['Planets, for large orchestra', 'planets'],
])('"%s" is linked', (title, expectedId) => {
  expect(findWork({ title })?.id).toBe(expectedId);
});

test.each([
  ['another number', 'Symphony No. 7'],
  ['no number', 'Symphony'],
  ['another key', 'Violin Concerto in D minor'],
  ['another opus', 'Violin Concerto, Op. 77'],
  ['another soloist', 'Piano Concerto in D major'],
  ['another work of the opus', 'String Quartet, Op. 18 No. 2'],
  ['the whole of which the catalogue has a part', 'Egmont, Op. 84'],
  ['one movement', 'The Planets, Op. 32: Jupiter'],
  ['two equal candidates', 'Slavonic Dances'],
  ['another scoring of a generic title', 'Sonata, for violin'],
  ['no words', '?'],
])('a title with %s is not linked', (_reason, title) => {
  expect(findWork({ title })).toBeUndefined();
});

test.each([
  ['BARD, THE, OP. 64', 'The Bard, Op. 64'],
  ['SYMPHONY NO. 7 IN A MAJOR', 'Symphony No. 7 in A major'],
  ["SORCERER'S APPRENTICE (ARR. Smith)", "Sorcerer's Apprentice (Arr. Smith)"],
  ['Ave verum corpus', 'Ave verum corpus'],
])('the archive title "%s" is shown as "%s"', (title, expected) => {
  expect(formatArchiveTitle(title)).toBe(expected);
});
