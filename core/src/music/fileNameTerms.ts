import { foldText } from '../rules/text';
import { KEY_TOKENS, tokenizeFileName } from './fileNameTokens';
import { type Instrument, type InstrumentId, INSTRUMENTS } from './instruments';

export type Term =
  | { kind: 'instrument'; text: string; instrument: Instrument; isAbbreviation: boolean }
  | { kind: 'number'; text: string; value: number; isOrdinal: boolean }
  | { kind: 'conjunction' | 'key' | 'word'; text: string };

const MAX_NAME_TOKENS = 4;
const CONJUNCTIONS = ['and', 'or', 'e', 'ed', 'und', 'u', 'et', 'en', 'y'];
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv'];
const ORDINAL_PATTERNS = [
  /^(1th|first|prim[oai]|erste[rs]?|premiere?s?|eerste)$/,
  /^(2th|second[oaies]?|zweite[rs]?|deuxiemes?|tweede)$/,
  /^(3th|third|terz[oai]|dritte[rs]?|troisiemes?|derde)$/,
  /^(4th|fourth|quart[oai]|vierte[rs]?|quatriemes?|vierde)$/,
];

/** Names that files carry but players and parts do not. */
// prettier-ignore
const FILE_ALIASES: Partial<Record<InstrumentId, string[]>> = {
  conductor: ['score', 'full score', 'partitur', 'partitura', 'partituur', 'conducteur', 'directie', 'direktion'],
  choir: ['vocal score', 'choral score', 'chorpartitur', 'koorpartituur', 'klavierauszug', 'klavieruittreksel', 'chant piano', 'satb'],
  flute: ['dessus de flute', 'flauto traverso', 'traverso', 'querflote'],
  violin: ['dessus de violon', 'violen'],
  viola: ['altviolen'],
  'english horn': ['cor angl', 'cor ang', 'corno ingl', 'corno ingles', 'cors anglais', 'corni inglesi'],
  'bass clarinet': ['bass cl', 'bass clar'],
  'bass trombone': ['bass tbn', 'bass trb'],
  'bass guitar': ['basso elettrico', 'basse electrique', 'guitare basse', 'bassgitarre'],
  tuba: ['tuba bass', 'tuba basse', 'tuba bassa'],
  timpani: ['tympani'],
  percussion: ['bass drum', 'snare drum', 'side drum', 'gran cassa', 'grosse caisse', 'caisse claire', 'grosse trommel', 'kleine trommel', 'tambourine', 'glockenspiel', 'xylophone', 'vibraphone', 'marimba', 'mallets'],
  'double bass': ['bassi', 'contrabassi', 'kontrabasse', 'contrabassen', 'contrabajo'],
};

// prettier-ignore
const FILE_ABBREVIATIONS: Partial<Record<InstrumentId, string[]>> = {
  conductor: ['fs'], 'english horn': ['ehn', 'ehr'], oboe: ['htb'], clarinet: ['klar', 'clt'],
  horn: ['crn', 'hr'], trombone: ['pos'], timpani: ['pk', 'tymp'], percussion: ['percus'],
  violin: ['vno', 'vni'], viola: ['vle'],
};

/** Ignores spaces and doubled letters, which vary between languages and are often misspelt. */
function toNameKey(name: string): string {
  return foldText(name)
    .replace(/[^a-z]/g, '')
    .replace(/(.)\1/g, '$1');
}

const instrumentsByName = new Map<string, Instrument>();
const instrumentsByAbbreviation = new Map<string, Instrument>();
for (const instrument of INSTRUMENTS) {
  const { id, name, aliases, abbreviations } = instrument;
  for (const alias of [id, name, ...aliases, ...(FILE_ALIASES[id] ?? [])]) {
    instrumentsByName.set(toNameKey(alias), instrument);
  }
  for (const abbreviation of [...abbreviations, ...(FILE_ABBREVIATIONS[id] ?? [])]) {
    instrumentsByAbbreviation.set(abbreviation, instrument);
  }
}

function classifyToken(text: string): Term {
  const ordinal = ORDINAL_PATTERNS.findIndex((pattern) => pattern.test(text)) + 1;
  const cardinal = /^[1-8]$/.test(text) ? Number(text) : ROMAN_NUMERALS.indexOf(text) + 1;
  if (ordinal || cardinal) {
    return { kind: 'number', text, value: ordinal || cardinal, isOrdinal: ordinal > 0 };
  }
  if (CONJUNCTIONS.includes(text)) return { kind: 'conjunction', text };
  return { kind: Object.values(KEY_TOKENS).includes(text) ? 'key' : 'word', text };
}

function matchInstrument(tokens: string[]): Term | undefined {
  const text = tokens.join('');
  // Otherwise "Violin I" would be read as the Italian "violini".
  if (!/^[a-z]+$/.test(text) || classifyToken(tokens.at(-1) ?? '').kind !== 'word')
    return undefined;

  const singular = text.replace(/s$/, '');
  const [namedInstrument] = [text, singular, `${text}s`].flatMap(
    (form) => instrumentsByName.get(toNameKey(form)) ?? [],
  );
  // An abbreviation spans tokens only after an initial, as in "B. Cl."
  const canBeAbbreviation = tokens.slice(0, -1).every((token) => token.length === 1);
  const abbreviatedInstrument = canBeAbbreviation
    ? (instrumentsByAbbreviation.get(text) ?? instrumentsByAbbreviation.get(singular))
    : undefined;
  const instrument = namedInstrument ?? abbreviatedInstrument;
  return instrument && { kind: 'instrument', text, instrument, isAbbreviation: !namedInstrument };
}

/** The longest name wins, so that "English horn" is never read as "horn". */
function readTerm(tokens: string[], index: number): { term: Term; tokenCount: number } {
  const maxTokenCount = Math.min(MAX_NAME_TOKENS, tokens.length - index);
  for (let tokenCount = maxTokenCount; tokenCount > 0; tokenCount--) {
    const term = matchInstrument(tokens.slice(index, index + tokenCount));
    if (term) return { term, tokenCount };
  }
  return { term: classifyToken(tokens[index] ?? ''), tokenCount: 1 };
}

export function parseFileName(fileName: string): Term[] {
  const tokens = tokenizeFileName(fileName);
  const terms: Term[] = [];
  for (let index = 0; index < tokens.length;) {
    const { term, tokenCount } = readTerm(tokens, index);
    const isDigitRun = terms.at(-1)?.kind === 'instrument' && '12345678'.includes(term.text);
    // "Horns 34" holds horns 3 and 4.
    terms.push(...(isDigitRun ? [...term.text].map(classifyToken) : [term]));
    index += tokenCount;
  }
  return terms;
}
