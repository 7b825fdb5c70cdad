import type { Voicing, WarningHandler } from './types';
import { matchInstrumentName } from './vocabulary';

const VOICES: Record<string, { name: string; line: keyof Voicing }> = {
  S: { name: 'Soprano', line: 'S' },
  MZ: { name: 'Mezzo-soprano', line: 'S' },
  A: { name: 'Alto', line: 'A' },
  CT: { name: 'Countertenor', line: 'A' },
  T: { name: 'Tenor', line: 'T' },
  BAR: { name: 'Baritone', line: 'B' },
  B: { name: 'Bass', line: 'B' },
};

const LETTER = '(?:Bar|Mz|Ct|[SATB])';
const LETTER_LIST = `${LETTER}(?:[ ,.]{0,3}${LETTER}){0,11}`;
const SOLO = '(?:[Ss]olo(?:ist)?s?|[Ss]oli)';
const SOLO_LETTERS_PATTERN = new RegExp(
  `\\b${SOLO}:? ?\\(${LETTER_LIST}\\)|\\b${LETTER_LIST} ${SOLO}\\b|\\b${SOLO}:? ${LETTER}+(?:, ?${LETTER}\\b)*\\b`,
  'g',
);
const VOICING_PATTERN = new RegExp(
  `\\b(?:${LETTER}{2,}|S(?:[ .,]{1,2}[SATB]){2,}|s+a+t*b+|ss+a+|tt+b+)\\b`,
  'g',
);
const CHOIR_PATTERN =
  /\b(?:\d+-(?:voice|part) )?(?:(?:double|mixed|mix|gem|female|women'?s|male|men'?s|children'?s|boys'?)\.? )*(?:chorus|choir|chor|coro|choeur)\b/gi;

function listVoices(letters: string): { name: string; line: keyof Voicing }[] {
  return (letters.toUpperCase().match(/BAR|MZ|CT|[SATB]/g) ?? []).flatMap(
    (letter) => VOICES[letter] ?? [],
  );
}

/** A soprano after a lower voice starts another choir, as in SATBSATB. */
function readVoicings(letters: string): Voicing[] {
  let choir: Voicing = { S: 0, A: 0, T: 0, B: 0 };
  const choirs = [choir];
  for (const { line } of listVoices(letters)) {
    if (line === 'S' && choir.A + choir.T + choir.B > 0) {
      choir = { S: 0, A: 0, T: 0, B: 0 };
      choirs.push(choir);
    }
    choir[line] += 1;
  }
  return choirs;
}

/** The voicing that a choir's description implies. */
function getImpliedLetters(description: string): string {
  if (/female|women/i.test(description)) return 'SA';
  if (/\b(male|men)/i.test(description)) return 'TB';
  return /double/i.test(description) ? 'SATBSATB' : 'SATB';
}

/** Reads "solo violin" or "2 sopranos soli"; null when `phrase` names no one voice or instrument. */
function readNamedSoloists(phrase: string): string[] | null {
  // A brass band's solo cornets are a section.
  if (!/\bsol(o|i|oists?)\b/i.test(phrase) || /solo cornet/i.test(phrase)) return null;
  const [, digits, name = ''] =
    /^(\d?) ?(.*)$/.exec(phrase.replace(/\bsol(o|i|oists?)\b:?/i, '').trim()) ?? [];
  const match = matchInstrumentName(name);
  const fullName = /^mezzo/i.test(name)
    ? 'Mezzo-soprano'
    : match?.length === name.length && match.instrument.name;
  return fullName ? Array<string>(Number(digits || 1)).fill(fullName) : null;
}

interface VoiceReading {
  choirs: Voicing[];
  soloists: string[];
  /** `text` without the choirs and soloists. */
  remainingText: string;
}

export function extractVoices(text: string, addWarning: WarningHandler): VoiceReading {
  const soloists: string[] = [];
  const printedChoirs: Voicing[] = [];
  const impliedChoirs: Voicing[] = [];
  const remainingText = text
    .replace(SOLO_LETTERS_PATTERN, (match) => {
      soloists.push(...listVoices(match.replace(new RegExp(SOLO), '')).map(({ name }) => name));
      return ';';
    })
    .replace(/[\w']+(?:(?:: |[ -])[a-z][\w']*)*/gi, (phrase) => {
      const names = readNamedSoloists(phrase);
      soloists.push(...(names ?? []));
      return names ? ';' : phrase;
    })
    // In `4 sax (SATB)` the letters are sizes of instrument.
    .replace(/(sax(?:ophone)?e?s?|sx|rec(?:order)?s?|tr?bns?|trombones?) ?[([][SATB]+[)\]]/gi, '$1')
    .replace(VOICING_PATTERN, (letters) => {
      printedChoirs.push(...readVoicings(letters));
      return ';';
    })
    .replace(CHOIR_PATTERN, (description) => {
      if (/children|boys/i.test(description))
        addWarning(`“${description}” has no chairs. Add its parts yourself.`);
      else impliedChoirs.push(...readVoicings(getImpliedLetters(description)));
      return ';';
    })
    .replace(/\b(?:a cap+el+a|unaccompanied|unacc|divisi|div)\b/gi, ';')
    .replace(/\([ ;,./+-]*\)/g, '');

  // "Double choir SATB" prints the voicing once for both choirs.
  const isPrintedOnce =
    /\bdouble (mixed )?cho/i.test(text) && printedChoirs.length === 1 && printedChoirs[0]?.S === 1;
  if (isPrintedOnce) printedChoirs.push(...printedChoirs);
  return {
    choirs: printedChoirs.length > 0 ? printedChoirs : impliedChoirs,
    soloists,
    remainingText,
  };
}
