import fc from 'fast-check';
import { expect, test } from 'vitest';
import { guessParts } from '../src/index';
import { findInstrumentByName } from '../src/music/instruments';
import { matchScoreFile } from '../src/music/matchScoreFile';
import { listTemplateParts } from '../src/music/partTemplates';
import { formatScoreName } from '../src/music/scoreAssignments';

function formatGuess(fileName, groupType = 'orchestra') {
  const guess = guessParts(fileName, groupType);
  if (!Array.isArray(guess)) return guess;
  return guess.map(({ instrument, number }) => `${instrument} ${number ?? ''}`.trim()).join(', ');
}

function buildGroup(type, templateId = type) {
  const parts = listTemplateParts(templateId).map((name) => ({
    id: name,
    name,
    instrument: findInstrumentByName(name).id,
  }));
  return { type, parts };
}

test.each([
  ['Egmont - 2nd Violins.pdf', 'violin 2'],
  ['Violin I.pdf', 'violin 1'],
  ['Violino secondo.pdf', 'violin 2'],
  ['2. Klarinette in B.pdf', 'clarinet 2'],
  ['Flöte_1.pdf', 'flute 1'],
  ['1er violon.pdf', 'violin 1'],
  ['2e hobo.pdf', 'oboe 2'],
  ['Altviool.pdf', 'viola'],
  ['IMSLP12345-PMLP06789-Brahms-Op073.Vc.pdf', 'cello'],
  ['finlandiaTpt3.PDF', 'trumpet 3'],
  ['Horn in F 3-4.pdf', 'horn 3, horn 4'],
  ['Posaunen 1-3.pdf', 'trombone 1, trombone 2, trombone 3'],
  ['Corni III e IV in Mi♭.pdf', 'horn 3, horn 4'],
  ['Corno II in B basso.pdf', 'horn 2'],
  ['Flute 2 & Piccolo.pdf', 'flute 2, piccolo'],
  ['Violoncello e Contrabbasso.pdf', 'cello, double bass'],
  ['Bb Bass Clarinet.pdf', 'bass clarinet'],
  ['Clarinet in Eb.pdf', 'e-flat clarinet'],
  ['Eb Bass.pdf', 'e-flat bass'],
  ['Bass Drum.pdf', 'percussion'],
  ['Egmont Partitur.pdf', 'score'],
])('%s holds %s', (fileName, expected) => {
  expect(formatGuess(fileName)).toBe(expected);
});

test.each([
  'English Horn',
  'EnglishHorn',
  'englishhorn',
  'Eng. Hn.',
  'Horn (English)',
  'Cor anglais',
  'Cor_Angl',
  'Corno inglese',
  'Englischhorn',
  'Engelse hoorn',
  'English - Horn',
])('%s is the English horn and not the horn', (name) => {
  expect(formatGuess(`New World - ${name}.pdf`)).toBe('english horn');
});

test.each([
  ['Bruch Violin Concerto No. 1 Oboe.pdf', 'oboe'],
  ['Viola - Horn Concerto 4.pdf', 'viola'],
  ['Concerto for Flute and Harp - Viola.pdf', 'viola'],
  ['The Magic Flute Oboe 1.pdf', 'oboe 1'],
  ['Brahms 2 Viola.pdf', 'viola'],
  ['03 Clarinet.pdf', 'clarinet'],
  ['3 Oboe 1.pdf', 'oboe 1'],
  ['Cello (2).pdf', 'cello'],
  ['Viola_A4.pdf', 'viola'],
  ['Trombone 1 (bass clef).pdf', 'trombone 1'],
  ['Euphonium B.C..pdf', 'euphonium'],
])('the title, index, format or clef in %s is ignored', (fileName, expected) => {
  expect(formatGuess(fileName)).toBe(expected);
});

test.each(['scan0001.pdf', 'Elgar Cello Concerto.pdf', 'Sonata for flute.pdf', 'Hornpipe.pdf', ''])(
  '"%s" names no part',
  (fileName) => {
    expect(formatGuess(fileName)).toBeNull();
  },
);

test.each([
  ['choir', 'alto, bass'],
  ['orchestra', 'viola, double bass'],
])('for a group of type %s, alto and bass mean %s', (groupType, expected) => {
  expect(formatGuess('Requiem - Alto & Bass.pdf', groupType)).toBe(expected);
});

test('no file name throws', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 400 }), (fileName) => {
      expect(() => guessParts(fileName, 'ensemble')).not.toThrow();
    }),
  );
});

test.each([
  ['Violino 2.pdf', { parts: ['Violin II'], label: '' }],
  ['Oboe II.pdf', { parts: ['Oboe'], label: 'Oboe 2' }],
  ['Corni 1 2.pdf', { parts: ['Horn'], label: 'Horn 1 & 2' }],
  ['English horn.pdf', { parts: ['Oboe'], label: 'Cor anglais' }],
  ['Cello-Bass.pdf', { parts: ['Cello', 'Double bass'], label: '' }],
  ['Organo.pdf', { parts: ['Keyboard'], label: 'Organ' }],
  ['Full score.pdf', { parts: ['Conductor'], label: '' }],
  ['Violin.pdf', null],
  ['Alto sax.pdf', null],
])('in an orchestra, %s is assigned %j', (fileName, expected) => {
  expect(matchScoreFile(fileName, buildGroup('orchestra'))).toEqual(expected);
});

test('a choir’s score is assigned to every part', () => {
  expect(matchScoreFile('Ave verum score.pdf', buildGroup('choir'))).toEqual({
    parts: listTemplateParts('choir'),
    label: 'Vocal score',
  });
});

test.each([
  [listTemplateParts('choir'), 'Vocal score'],
  [['Soprano 1', 'Soprano 2', 'Alto', 'Tenor', 'Bass'], 'Vocal score'],
  [['Tenor', 'Bass'], 'Tenor, Bass'],
  [['Violin I', 'Violin II', 'Viola', 'Cello', 'Bass'], 'Shared by 5 parts'],
])('an unnamed file for %j is called %s', (parts, expected) => {
  expect(formatScoreName({ parts, label: '' })).toBe(expected);
});

test('a brass band’s numbered cornet finds its own part', () => {
  expect(matchScoreFile('3rd Bb Cornet.pdf', buildGroup('ensemble', 'brassBand'))).toEqual({
    parts: ['Third cornet'],
    label: '',
  });
});
