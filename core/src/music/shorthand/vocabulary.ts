import { foldText } from '../../rules/text';
import {
  getInstrument,
  type InstrumentFamily,
  type InstrumentId,
  INSTRUMENTS,
} from '../instruments';
import type { NamedInstrument } from './types';

/** Publishers' abbreviations that are too short or too rare to be recognised outside shorthand. */
// prettier-ignore
const SHORTHAND_SPELLINGS: [InstrumentId, string][] = [
  ['piccolo', 'ott, klfl, pte fl'],
  ['oboe', 'hb, htb'],
  ["oboe d'amore", 'obdam, oda'],
  ['english horn', 'ehn, eng hn, engl hn, eng horn, engl hr, cor ang, cor angl, c ingl'],
  ['clarinet', 'clt, klar'],
  ['e-flat clarinet', 'eb, e flat'],
  ['basset horn', 'bsthn, basset hn, basset'],
  ['bassoon', 'bssn, bon'],
  ['contrabassoon', 'contra'],
  ['saxophone', 'sx'],
  ['horn', 'hr, fhn'],
  ['trumpet', 'tr, trpt'],
  ['cornet', 'cnet, corn'],
  ['flugelhorn', 'flgn, flhn, flghn'],
  ['trombone', 'pos, trom, tbne'],
  ['euphonium', 'ttba, ttuba, ten tuba'],
  ['tuba', 'tub, tu'],
  ['timpani', 'pk, timb, tym, tymp, timpanist'],
  ['percussion', 'prc, schl, schlg, schlz, batt, percussionist'],
  ['cymbals', 'cymb, cymbal, susp cym, susp cymb'],
  ['triangle', 'trgl'],
  ['drum set', 'kit'],
  ['harp', 'hf, hfe, hpe'],
  ['keyboard', 'kybd, keyb, key, synth'],
  ['piano', 'pfte, klav'],
  ['celesta', 'clst'],
  ['harpsichord', 'hpschd, hpscd, hpchd, hps'],
  ['guitar', 'guit, git'],
  ['violin', 'vio, vno'],
  ['cello', 'vcello'],
];

/** Instruments that no part list starts with. Columns: name, family, further spellings. */
// prettier-ignore
const RARE_INSTRUMENTS: [string, InstrumentFamily, string?][] = [
  ['Heckelphone', 'oboe', 'heck'], ['Sarrusophone', 'bassoon', 'sarr'],
  ['Wagner tuba', 'horn', 'wag tb, wag tuba, wagner tb, wtba, wtuba'],
  ['Ophicleide', 'tuba', 'oph'], ['Cimbasso', 'tuba'], ['Serpent', 'tuba', 'serp'],
  ['Harmonium', 'keyboard', 'harm'],
  ['Accordion', 'other', 'acc, accord'], ['Cimbalom', 'other'], ['Mandolin', 'other', 'mand'],
  ['Banjo', 'other'], ['Bandoneon', 'other'], ['Lute', 'other'], ['Theorbo', 'other'],
  ['Ondes Martenot', 'other', 'ondes'], ['Viola da gamba', 'other', 'gamba'],
  ['Bass drum', 'percussion', 'bd, b dr'], ['Snare drum', 'percussion', 'sd, side drum, snare'],
  ['Tenor drum', 'percussion', 'td'], ['Glockenspiel', 'percussion', 'glock, glsp, glk'],
  ['Xylophone', 'percussion', 'xyl, xylo'], ['Vibraphone', 'percussion', 'vib, vibes'],
  ['Marimba', 'percussion', 'mar'], ['Tambourine', 'percussion', 'tamb'],
  ['Tam-tam', 'percussion', 'tam t, gong'], ['Bells', 'percussion', 't bell, tubular bell, chimes'],
  ['Castanets', 'percussion', 'cast'], ['Wood block', 'percussion', 'wb, wdbl'],
];

/** A size combines with every spelling of its instruments: `btpt`, `bass trbn`, `Bassklar.` */
// prettier-ignore
const SIZES: [string, string, InstrumentId[]][] = [
  ['Piccolo', 'pic, picc', ['trumpet']],
  ['E-flat', 'eb, es', ['clarinet']],
  ['Soprano', 's, sop', ['saxophone']],
  ['Alto', 'a, alt', ['flute', 'clarinet', 'saxophone', 'trombone']],
  ['Tenor', 't, ten', ['saxophone', 'trombone']],
  ['Baritone', 'b, bar, bari', ['saxophone']],
  ['Bass', 'b, bs', ['flute', 'oboe', 'clarinet', 'saxophone', 'trumpet', 'trombone', 'guitar']],
  ['Contrabass', 'cb, db, kb', ['clarinet', 'trombone']],
  ['Contra', 'c, d, k, kontra', ['bassoon']],
  ['Electric', 'e, el, elec', ['guitar', 'piano', 'organ']],
];

function toLookupKey(text: string): string {
  return foldText(text)
    .replace(/♭/g, 'b')
    .replace(/[^a-z]/g, '');
}

export function toNamedInstrument(id: InstrumentId): NamedInstrument {
  const entry = getInstrument(id);
  return { instrument: id, name: entry?.name ?? id, family: entry?.family ?? 'other' };
}

function buildVocabulary(): Map<string, NamedInstrument> {
  const entries = new Map<string, NamedInstrument>();
  // The first meaning of a spelling wins.
  function addSpellings(spellings: string[], instrument: NamedInstrument): void {
    for (const key of spellings.map(toLookupKey)) {
      if (key && !entries.has(key)) entries.set(key, instrument);
    }
  }

  for (const { id, name, abbreviations, aliases } of INSTRUMENTS) {
    addSpellings([id, name, ...abbreviations, ...aliases], toNamedInstrument(id));
  }
  for (const [id, spellings] of SHORTHAND_SPELLINGS)
    addSpellings(spellings.split(','), toNamedInstrument(id));
  for (const [name, family, spellings = ''] of RARE_INSTRUMENTS) {
    addSpellings([name, ...spellings.split(',')], { instrument: null, name, family });
  }
  for (const [spelling, { instrument, family }] of Array.from(entries)) {
    for (const [size, prefixes, ids] of SIZES) {
      if (!instrument || !ids.includes(instrument)) continue;
      const name = `${size} ${instrument}`;
      addSpellings(
        [size, ...prefixes.split(',')].map((prefix) => prefix + spelling),
        entries.get(toLookupKey(name)) ?? { instrument: null, name, family },
      );
    }
  }
  return entries;
}

// Built on first use, because this module is loaded at start-up on both sides.
let vocabulary: Map<string, NamedInstrument> | undefined;

const MAX_NAME_WORD_COUNT = 4;

interface NameMatch {
  instrument: NamedInstrument;
  length: number;
  isPlural: boolean;
}

/** Matches the longest instrument name at the start of `text`. */
export function matchInstrumentName(text: string): NameMatch | null {
  vocabulary ??= buildVocabulary();
  const phrase = /^[a-z]+(?:(?:\. ?|[ '-])[a-z]+)*/i.exec(text)?.[0] ?? '';
  const wordEnds = Array.from(phrase.matchAll(/[a-z]+/gi), (word) => word.index + word[0].length);
  for (const length of wordEnds.slice(0, MAX_NAME_WORD_COUNT).reverse()) {
    const key = toLookupKey(phrase.slice(0, length));
    const singular = key.endsWith('s')
      ? vocabulary.get(key.replace(/(ss)es$|s$/, '$1'))
      : undefined;
    const instrument = vocabulary.get(key) ?? singular;
    if (instrument)
      return { instrument, length, isPlural: instrument === singular && !key.endsWith('ss') };
  }
  return null;
}
