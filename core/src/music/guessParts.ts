import type { GroupType } from '../contracts/groups';
import { parseFileName, type Term } from './fileNameTerms';
import { KEY_TOKENS, SEPARATOR_TOKEN } from './fileNameTokens';
import type { InstrumentId } from './instruments';

export interface GuessedPart {
  instrument: InstrumentId;
  number: number | null;
}

/** An instrument in a file name, with the numbers and transposition that belong to it. */
type Mention = Extract<Term, { kind: 'instrument' }> & { numbers: number[]; key?: string };

/** Consecutive instruments, numbers, keys and conjunctions, and the words around them. */
interface Phrase {
  terms: Term[];
  previousWords: string;
  nextWord: string;
}

const MAX_FILE_NAME_LENGTH = 255;

const GENRES = 'conc|concert\\w*|konzert|sonat\\w+|duo|duet|trio|quartet\\w*|quintet\\w*|voluntary';
const GENRE_PATTERN = new RegExp(`^(${GENRES})$`);
const GENRE_FOR_PATTERN = new RegExp(`\\b(${GENRES})\\b[^|]* (for|per|fur|fuer|pour|voor)( two)?$`);

// prettier-ignore
const BASS_LINE_INSTRUMENTS: InstrumentId[] = [
  'cello', 'double bass', 'bass', 'violone', 'bassoon', 'continuo', 'organ', 'harpsichord',
];

const TRANSPOSED_INSTRUMENTS: Record<string, InstrumentId> = {
  [`clarinet ${KEY_TOKENS.eFlat}`]: 'e-flat clarinet',
  [`cornet ${KEY_TOKENS.eFlat}`]: 'soprano cornet',
  [`bass ${KEY_TOKENS.eFlat}`]: 'e-flat bass',
  [`bass ${KEY_TOKENS.bFlat}`]: 'b-flat bass',
};

function splitPhrases(terms: Term[]): Phrase[] {
  const phrases: Phrase[] = [];
  let phrase: Phrase = { terms: [], previousWords: SEPARATOR_TOKEN, nextWord: '' };
  for (const term of terms) {
    if (term.kind === 'word') {
      phrases.push({ ...phrase, nextWord: term.text });
      phrase = { terms: [], previousWords: `${phrase.previousWords} ${term.text}`, nextWord: '' };
    } else {
      phrase.terms.push(term);
    }
  }
  return [...phrases, phrase];
}

/** "Violin Concerto" and "Sonata for flute" name the work, not the part. */
function isWorkTitle({ terms, previousWords, nextWord }: Phrase): boolean {
  const precedesGenre = terms.at(-1)?.kind === 'instrument' && GENRE_PATTERN.test(nextWord);
  return precedesGenre || GENRE_FOR_PATTERN.test(previousWords);
}

/** Without a conjunction, "Cello Bass" is a combined part but "Anvil Chorus Oboe" is not. */
function canShareFile({ instrument: first }: Mention, { instrument: second }: Mention): boolean {
  if (first.id === 'choir') return false;
  const isBassLine = [first, second].every(({ id }) => BASS_LINE_INSTRUMENTS.includes(id));
  return isBassLine || (first.category === second.category && first.category !== 'other');
}

function listMentions({ terms, previousWords }: Phrase): Mention[] {
  // A cardinal before the instrument is otherwise part of the title, as in "Brahms 2 Viola".
  const acceptsLeadingCardinal = previousWords.endsWith(SEPARATOR_TOKEN);
  let mentions: Mention[] = [];
  let leadingNumbers: number[] = [];
  let leadingKey: string | undefined;

  for (const [index, term] of terms.entries()) {
    const lastMention = mentions.at(-1);
    if (term.kind === 'instrument') {
      // "Violin 1 score" is the violin's part.
      if (lastMention && term.text === 'score') continue;
      const mention = { ...term, numbers: leadingNumbers, key: leadingKey };
      const isJoined = terms[index - 1]?.kind === 'conjunction' || leadingNumbers.length > 0;
      const isCombined = lastMention && (isJoined || canShareFile(lastMention, mention));
      mentions = isCombined ? [...mentions, mention] : [mention];
      leadingNumbers = [];
      leadingKey = undefined;
    } else if (term.kind === 'key') {
      if (lastMention) lastMention.key = term.text;
      else leadingKey = term.text;
    } else if (term.kind === 'number') {
      const precedesInstrument = term.isOrdinal && terms[index + 1]?.kind === 'instrument';
      const hasTrailingNumber = terms.at(-1)?.kind === 'number';
      if (lastMention && !precedesInstrument) lastMention.numbers.push(term.value);
      else if (term.isOrdinal || acceptsLeadingCardinal) {
        // In "3 Oboe 1", the first number only sorts the files.
        if (!hasTrailingNumber) leadingNumbers.push(term.value);
      }
    }
  }
  return mentions;
}

function resolveInstrument({ instrument, text, key }: Mention, isVocal: boolean): InstrumentId {
  const transposedInstrument = TRANSPOSED_INSTRUMENTS[`${instrument.id} ${key}`];
  if (isVocal && instrument.family === 'voice') return instrument.id;
  if (transposedInstrument) return transposedInstrument;
  if (instrument.id === 'bass') return 'double bass';
  // The French name of the viola.
  return /^altos?$/.test(text) ? 'viola' : instrument.id;
}

/**
 * Reads the parts that a file holds from its name: a list of instruments, `score` for a full score,
 * or null when the name does not say. `groupType` decides whether "alto" and "bass" are voices.
 */
export function guessParts(fileName: string, groupType: GroupType): GuessedPart[] | 'score' | null {
  const candidates = splitPhrases(parseFileName(fileName.slice(-MAX_FILE_NAME_LENGTH)))
    .filter((phrase) => !isWorkTitle(phrase))
    .map(listMentions)
    .filter((mentions) => mentions.length > 0);
  // A bare abbreviation may be an editor's initials, so it counts only when nothing else is found.
  const strongCandidates = candidates.filter((mentions) =>
    mentions.some(({ isAbbreviation, numbers }) => !isAbbreviation || numbers.length > 0),
  );
  const mentions = strongCandidates.at(-1) ?? candidates.at(-1);
  if (!mentions) return null;
  if (mentions.some(({ instrument }) => instrument.id === 'conductor')) return 'score';

  const isVocal =
    groupType === 'choir' ||
    mentions.some(({ instrument }) => instrument.id === 'soprano' || instrument.id === 'tenor');
  const parts = mentions.flatMap((mention) => {
    const instrument = resolveInstrument(mention, isVocal);
    const numbers = mention.numbers.length > 0 ? mention.numbers : [null];
    return numbers.map((number) => ({ instrument, number }));
  });
  return [...new Map(parts.map((part) => [JSON.stringify(part), part])).values()];
}
