import { formatCount } from '../../rules/text';
import type { NamedInstrument, Note, ParsedChair, WarningHandler } from './types';
import { matchInstrumentName } from './vocabulary';

const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII'];
const RANK = '(?:[IV]+(?![A-Za-z])|\\d(?!\\d)(?:st|nd|rd|th)?(?![A-Za-z]))';
const RANK_RANGE_PATTERN = new RegExp(`^(${RANK})(?:-(${RANK}))?`);
const FILLER_PATTERN =
  /^(?:[ .,;:=/+()]+|(?:also|auch|anche|aussi|dbl|doubl(?:es|ing|e)|on stage)\b)/i;

export function createChairs(instrument: NamedInstrument, count: number): ParsedChair[] {
  return Array.from({ length: count }, () => ({ ...instrument, doublings: [] }));
}

function parseRank(text: string): number {
  return ROMAN_NUMERALS.indexOf(text) + 1 || parseInt(text, 10);
}

/**
 * Reads a Daniels list, which names every chair: `1.2/pic.pic` or `2tp, 2crt`. Null for a note that
 * names only some, such as `3/pic` or `5-8/Wag tb`.
 */
function readChairList(note: Note, base: NamedInstrument): ParsedChair[] | null {
  const isList = note.isSquare
    ? !/^[2-9]\/|^\d-\d|=/.test(note.text)
    : /^1[.,/]\S/.test(note.text) && !/[= ]/.test(note.text);
  if (!isList) return null;

  const toInstrument = (text: string): NamedInstrument =>
    matchInstrumentName(text)?.instrument ?? { ...base, name: text };
  return note.text.split(/[.,]/).flatMap((entry) => {
    const [first = '', ...doubledNames] = entry.split('/').map((name) => name.trim());
    if (!first) return [];
    const [, digits, name] = /^(\d{0,2}) ?(.*)$/.exec(first) ?? [];
    const doublings = doubledNames.map((text) =>
      /^\d+$/.test(text) ? base.name : toInstrument(text).name,
    );
    const chairs = name
      ? createChairs(toInstrument(name), Number(digits || 1))
      : createChairs(base, 1);
    // A size on its own, as in `3sx[alto, tenor, bass]`, would otherwise be read as a voice.
    return chairs.map((chair) => ({ ...(chair.family === 'voice' ? base : chair), doublings }));
  });
}

/** Applies `III=picc`, `2. auch Picc.`, `pic` or `2pic` to `chairs`. False if any of it is unclear. */
function applyDoublings(note: Note, chairs: ParsedChair[]): boolean {
  let remainingText = note.text;
  let ranks: number[] = [];
  let hasUnusedRanks = false;
  // A leading plus may mean further players.
  if (remainingText.startsWith('+')) return false;

  while (remainingText) {
    const filler = FILLER_PATTERN.exec(remainingText);
    const range = RANK_RANGE_PATTERN.exec(remainingText) ?? /^(?:both|all)\b/i.exec(remainingText);
    if (filler) {
      remainingText = remainingText.slice(filler[0].length);
    } else if (range) {
      const first = parseRank(range[1] ?? '1');
      const last = parseRank(range[2] ?? range[1] ?? String(chairs.length));
      if (!(first >= 1 && last <= chairs.length)) return false;
      if (!hasUnusedRanks) ranks = [];
      for (let rank = first; rank <= last; rank++) ranks.push(rank);
      hasUnusedRanks = true;
      remainingText = remainingText.slice(range[0].length);
    } else {
      const digits = /^[1-9]?/.exec(remainingText)?.[0] ?? '';
      const name = matchInstrumentName(remainingText.slice(digits.length));
      const playerCount = Number(digits || 1);
      if (!name || playerCount > chairs.length) return false;
      const players =
        ranks.length > 0
          ? chairs.filter((_chair, index) => ranks.includes(index + 1))
          : chairs.slice(-playerCount);
      if (players.some((chair) => !canDouble(chair, name.instrument))) return false;
      for (const chair of players) chair.doublings.push(name.instrument.name);
      hasUnusedRanks = false;
      remainingText = remainingText.slice(digits.length + name.length);
    }
  }
  return !hasUnusedRanks;
}

/**
 * A doubling from another family, such as cor anglais in the flutes, suggests a misplaced figure.
 */
function canDouble(chair: ParsedChair, { family }: NamedInstrument): boolean {
  const isSpecialist = ['flute', 'oboe', 'clarinet', 'bassoon', 'strings', 'voice'].includes(
    family,
  );
  return family === chair.family || chair.family === 'saxophone' || !isSpecialist;
}

/** Makes `count` chairs and applies the token's brackets, which never change their number. */
export function readChairs(
  token: { text: string; notes: Note[] },
  base: NamedInstrument,
  count: number,
  addWarning: WarningHandler,
): ParsedChair[] {
  let chairs = createChairs(base, count);
  // A substitute, as in `2BstHns(sub2Cls)`, is neither a player nor a doubling.
  for (const note of token.notes.filter(({ text }) => !/^(sub|or )/i.test(text))) {
    const listedChairs = readChairList(note, base);
    if (listedChairs?.length === count) {
      chairs = listedChairs;
    } else if (listedChairs) {
      addWarning(
        `“${token.text}” says ${formatCount(count, 'player')} but lists ${listedChairs.length}.`,
      );
    } else if (!applyDoublings(note, chairs)) {
      addWarning(`Couldn’t read the brackets in “${token.text}”. Check its players and doublings.`);
    }
  }
  const misplacedChair = chairs.find(
    ({ family }) => family !== base.family && family !== 'saxophone',
  );
  if (misplacedChair)
    addWarning(`“${token.text}” lists ${misplacedChair.name} under ${base.name}.`);
  return chairs;
}
