import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseInstrumentation } from '../src/index';

const WIND_FAMILIES = [
  'flute',
  'oboe',
  'clarinet',
  'bassoon',
  'horn',
  'trumpet',
  'trombone',
  'tuba',
];
const OTHER_FAMILIES = ['saxophone', 'timpani', 'percussion', 'harp', 'keyboard', 'other'];

/** Formats the head-counts as "2222 4231 timpani:1". */
function formatCounts(text) {
  const { chairs } = parseInstrumentation(text);
  const countFamily = (family) => chairs.filter((chair) => chair.family === family).length;
  const winds = WIND_FAMILIES.map(countFamily);
  const others = OTHER_FAMILIES.filter(countFamily).map(
    (family) => `${family}:${countFamily(family)}`,
  );
  return [winds.slice(0, 4).join(''), winds.slice(4).join(''), ...others].join(' ');
}

const listFlutes = (text) =>
  parseInstrumentation(text)
    .chairs.filter(({ family }) => family === 'flute')
    .map(({ name, doublings }) => [name, ...doublings].join('/'));

describe('head-counts', () => {
  // prettier-ignore
  test.each([
    ['4[1.2.3/pic2.pic1] 3[1.2.Eh] 2 2 — 8[5-8/Wag tb] 4[2tp, 2crt] 3 1 — 2tmp+4 — 2hp — pf/cel, org — str', '4322 8431 timpani:2 percussion:4 harp:2 keyboard:2'],
    ['*3 *3 =3 2 — 4 3 3 1 — tmp+3 — str', '3332 4331 timpani:1 percussion:3'],
    ['0 2 0 1 — 0 3 0 0 — tmp — cnt — str', '0201 0300 timpani:1 keyboard:1'],
    ['2.picc.2.corA.2.bcl.2.dbn-4.3.3.1-timp.perc(3):cel/tam-t/hi-hat-harp-strings', '3333 4331 timpani:1 percussion:3 harp:1'],
    ['3(=picc).2(=ca).2.2 - 4331 - perc(2): vib, timp - pno(=cel) - strings', '3222 4331 percussion:2 keyboard:1'],
    ['afl.1.bcl.1 - 2.0.0.0 - str', '1111 2000'],
    ['2.2.2.asax.2 - 4.2.2crt.3.1 - str', '2222 4431 saxophone:1'],
    ['2(pic)2(ca)22/4231/timp.2perc/hp.pf(cel)/str', '2222 4231 timpani:1 percussion:2 harp:1 keyboard:1'],
    ['2+pic.2+ca.2.2/4.3.2+btbn.1/hp/pf/org/str', '3322 4331 harp:1 keyboard:2'],
    ['4.3.2+btbn.1/timp', '0000 4331 timpani:1'],
    ['2 (2. auch Picc.) · 2 · Engl. Hr. · 2 · 2 - 4 · 2 · 3 · 1 - P. S. (Trgl. · Beck.) (2 Spieler) - Hfe. - Str.', '2322 4231 timpani:1 percussion:2 harp:1'],
    ['2+1.2d1.2.2: 4.2+2.3.1: Timp.Perc(2): Harp: Str', '3222 4431 timpani:1 percussion:2 harp:1'],
    ['2-2-2-2, 4-2-3-1, timp, str', '2222 4231 timpani:1'],
    ['2222 4231 T+2 str', '2222 4231 timpani:1 percussion:2'],
    ['2 2 2 2 4 2 3 1 timp str', '2222 4231 timpani:1'],
    ['2 2 2 2 - 4 2 3 1 - tmp+2 hp str', '2222 4231 timpani:1 percussion:2 harp:1'],
    ['2222 4231 2 hp str', '2222 4231 harp:2'],
    ['2 2 2 2 - 2 2 pf str', '2222 2200 keyboard:1'],
    ['2222-4231-perc(2):glsp/xyl.pft-timp-asax', '2222 4231 saxophone:1 timpani:1 percussion:2 keyboard:1'],
    ['2.2.2.2 - 2.2 - timp - str', '2222 2200 timpani:1'],
    ['4.4.4.4 - 10.6.4.1 - str', '4444 10641'],
    ['3.3.3.3 – 3sax – 4.3.3.1 – mandolin', '3333 4331 saxophone:3 other:1'],
    ['piccolo, 2 flutes, 2 clarinets in A, 4 horns, timpani, triangle and strings', '3020 4000 timpani:1 percussion:1'],
    ['2 Flöten, 2 Oboen, 2 Hörner, Pauken, Streicher', '2200 2000 timpani:1'],
    ['fl/picc, cl/bcl, vn/va, vc, pf', '1010 0000 keyboard:1'],
    ['Eb clarinet, Bb bass clarinet, 2 E-flat alto saxophones, 2 F horns, 2 Bb basses', '0020 2002 saxophone:2'],
    ['wind quintet', '1111 1000'],
    ['pf solo; 1 2 0 2 — 2 2 0 0 — str', '1202 2200'],
  ])('%s', (text, expected) => {
    expect([formatCounts(text), parseInstrumentation(text).warnings]).toEqual([expected, []]);
  });
});

describe('doublings', () => {
  test.each(['3[1.2.3/pic]', '3(III=picc)', '3(pic)', '3d1', '3/pic', '3 (3rd doubling piccolo)'])(
    '%s adds nobody',
    (flutes) => {
      expect(listFlutes(`${flutes}, 2, 2, 2 - 4, 2, 3, 1`)).toEqual([
        'Flute',
        'Flute',
        'Flute/Piccolo',
      ]);
    },
  );

  test.each(['3[1.2.pic]', '2.picc', '2+pic', '2+1'])('%s has a separate player', (flutes) => {
    expect(listFlutes(`${flutes}.2.2.2 - 4.2.3.1`)).toEqual(['Flute', 'Flute', 'Piccolo']);
  });

  test('each doubling goes to the ranks before it', () => {
    expect(listFlutes('3(I,III=picc,III=afl).2.2.2-4.2.3.1')).toEqual([
      'Flute/Piccolo',
      'Flute',
      'Flute/Piccolo/Alto flute',
    ]);
  });
});

describe('strings', () => {
  test.each([
    ['str', 'unspecified'],
    ['strings(14.12.10.8.6)', [14, 12, 10, 8, 6]],
    ['str (6.5.4.3.2 desks)', [12, 10, 8, 6, 4]],
    ['1111 1110 pf str(11111)', [1, 1, 1, 1, 1]],
    ['2 2 2 2 — 4 2 3 1 — 12 10 8 6 4', [12, 10, 8, 6, 4]],
    ['2.2.2.2: 2.2.0.0: Str (9-8-7-6-5)', 'unspecified'],
    ['string quartet', [1, 1, 1, 1, 0]],
    ['3 vn, va, vc, bass', [2, 1, 1, 1, 1]],
    ['2222/4231', null],
  ])('%s', (text, expected) => {
    expect(parseInstrumentation(text).strings).toEqual(expected);
  });
});

describe('voices', () => {
  test.each([
    ['SSAATTBB', ['2222']],
    ['ssatb', ['2111']],
    ['S.A.T.B. and organ', ['1111']],
    ['SATB/SATB', ['1111', '1111']],
    ['double choir SATB', ['1111', '1111']],
    ['TTBarB a cappella', ['0022']],
    ['women’s chorus', ['1100']],
    ['SATB soli, SAB choir', ['1101']],
  ])('%s', (text, expected) => {
    expect(parseInstrumentation(text).choirs.map(({ S, A, T, B }) => `${S}${A}${T}${B}`)).toEqual(
      expected,
    );
  });

  test('soloists take no chair', () => {
    expect(parseInstrumentation('S, Bar soli, solo violin')).toMatchObject({
      chairs: [],
      soloists: ['Soprano', 'Baritone', 'Violin'],
    });
  });
});

describe('warnings', () => {
  test.each([
    ['2[1.2.Eh] 2 2 2 — 4 2 3 1', 'says 2 players but lists 3'],
    ['2(III=picc).2.2.2-2.2.0.0', 'Couldn’t read the brackets'],
    ['2(ca).2.2.2/2.2.0.0', 'Couldn’t read the brackets'],
    ['1d2, 2, 2, 2 - 4, 2, 3, 1', 'more doublings than players'],
    ['2.2.2.2.2 - 4.2.3.1', 'doesn’t fit the order flute'],
    ['2.2.2 - 4.2.3.1', 'doesn’t fit the order flute'],
    ['2.2.2.2 - 4.2.2.3.1', 'doesn’t fit the order horn'],
    ['4.3.3.1 - timp', 'could also be brass'],
    ['3.2.2.2 / 4.2.3.1 / Tp.', 'on top of the figures'],
    ['2222/4231/3 timpani', 'drums or players'],
    ['2222/4231/perc', 'number of percussionists'],
    ['2222/4231/perc(2-3)', 'more than one number'],
    ['2222/4231/opt hp', 'marked “opt”'],
    ['2fl/picc.2ob/2hn/str', 'could be a separate player'],
    ['4hn, 2tp, 3tb', 'Couldn’t read “3tb”'],
    ['flutes, str', 'doesn’t say how many'],
    ['str[no vn]', 'Remove the sections'],
    ['soprano, piano', 'soloist or a section'],
    ['2222/4231/theremin', 'Couldn’t read “theremin”'],
  ])('%s', (text, expected) => {
    expect(parseInstrumentation(text).warnings).toEqual([expect.stringContaining(expected)]);
  });

  test.each(['revised 1893', 'hire parts, ask Jo', '플루트 2, 현악'])(
    'the note "%s" makes no chairs',
    (text) => {
      expect(parseInstrumentation(text)).toMatchObject({
        chairs: [],
        warnings: [expect.any(String)],
      });
    },
  );
});

test('no text makes the parser throw', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      ...'0123[]()/+-.,:= —',
      'pic',
      'str',
      'perc',
      'tmp',
      'SATB',
      'solo',
      'III',
      'd',
    ),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 40, size: 'max' }), (fragments) => {
      expect(parseInstrumentation(fragments.join('')).chairs).toBeInstanceOf(Array);
    }),
    { numRuns: 2000 },
  );
});
