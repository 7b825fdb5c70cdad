import { foldText } from '../rules/text';

/** Stands for a dash between spaces, and for removed text that separates its neighbours. */
export const SEPARATOR_TOKEN = '|';
/** Transpositions. E♭ and B♭ are kept apart, because they identify some band instruments. */
export const KEY_TOKENS = { eFlat: '@eb', bFlat: '@bb', other: '@key' };

const NOTE_NAMES = '(?:[a-h]|do|ut|re|mi|fa|sol|la|si)b?|as|des|fis|cis';
const MODE_NAMES = 'major|minor|dur|moll|maggiore|minore|majeur|mineur|groot|klein';
const NUMBERED_TERMS =
  'no|nr|n|op|opus|k|kv|bwv|hwv|rv|hob|woo|mvt|mov|movement|satz|deel|act|v|version|rev|' +
  'sym\\w*|sinfon\\w*|concert\\w*|konzert|suite|sonat\\w*|quartet\\w*|serenade|dance';

type Replacement = [pattern: RegExp, replacement: string];

const CASED_REPLACEMENTS: Replacement[] = [
  [/( ?\(\d+\))?\.pdf$/i, ''],
  [/IMSLP\d+|PMLP\d+|(WIMA|SIBLEY\d*)\.[\w.]+/gi, ' - '],
  [/[\u0300-\u036f]/g, ''],
  [/♭/g, 'b'],
  [/[\s_(-]A[345](?![\da-z])/g, ' '],
  [/(^|[\s_-])([1-4])\.(?!\d)/g, '$1$2th '],
  [/([a-z])([A-Z])/g, '$1 $2'],
  [/([A-Z])([A-Z][a-z])/g, '$1 $2'],
];

const FOLDED_REPLACEMENTS: Replacement[] = [
  [/[\s_][-–—]+[\s_]|--/g, ` ${SEPARATOR_TOKEN} `],
  [/[&+]/g, ' and '],
  [/[^a-z\d|]+/g, ' '],
  [/([a-z])(\d)/g, '$1 $2'],
  [/(\d)([a-z])/g, '$1 $2'],
  [/\b([1-4]) (st|nd|rd|th|d|er|ere|eme|te|ste|de|mo)\b/g, '$1th'],
  [new RegExp(`\\b(${NUMBERED_TERMS}) (\\d+|[ivx]+)\\b`, 'g'), '$1'],
  [new RegExp(`\\b(${NOTE_NAMES})( flat| sharp)? (${MODE_NAMES})\\b`, 'g'), '$3'],
  [/\b((in|en) )?(e ?flat|eb|es|mi ?b(emol(le)?)?)\b/g, KEY_TOKENS.eFlat],
  [/\b((in|en) )?(b ?flat|bb|bes|si ?b(emol(le)?)?)\b/g, KEY_TOKENS.bFlat],
  [new RegExp(`\\b(in|en) (${NOTE_NAMES})\\b`, 'g'), KEY_TOKENS.other],
  [/\bengl?(ish|isch|isches)?[ |]*(horn|hrn|hn)\b|\bhorn english ?$/g, 'english horn'],
  [/\b(treble|alto|tenor|bass?) ?(clef|schlussel|sleutel)\b|\bscore and parts\b/g, ''],
  // In a band, "B.C." is the bass clef and not the continuo.
  [/\b((?:bariton|euph|trombon|tuba)\w*(?: \d| @\w+)*) b ?c\b/g, '$1'],
  // Elsewhere "db" is the double bass.
  [/\bdb (piccolo|flute)|(piccolo|flute) (?:in )?db\b/g, '$1$2'],
  [/magic flute|zauber ?floe?te|flauto magico|flute enchantee/g, SEPARATOR_TOKEN],
  // Moves the key out of a compound name, as in "Solo B♭ Cornet".
  [/\b(solo|soprano|repiano|alto|tenor|baritone|bass) (@\w+) (?=cornet|sax|horn|clar)/g, '$2 $1 '],
  // "Horn in B♭ basso" names the horn's octave, not a second instrument.
  [/\b((?:horn|hoorn|cor)\w*(?: \w{1,3}){0,3} @\w+) (alto|basso)\b/g, '$1'],
];

function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce((result, [pattern, value]) => result.replace(pattern, value), text);
}

/** Rewrites "1-4" as "1 2 3 4". */
function expandRanges(text: string): string {
  return text.replace(/(\D)([1-7])-([2-8])(?!\d)/g, (match, prefix: string, first, last) => {
    const digits = [...'12345678'].slice(Number(first) - 1, Number(last));
    return digits.length > 1 ? prefix + digits.join(' ') : match;
  });
}

/** Splits a file name into folded words and numbers, without its catalogue and opus numbers. */
export function tokenizeFileName(fileName: string): string[] {
  const casedText = applyReplacements(fileName.normalize('NFD'), CASED_REPLACEMENTS);
  // The French and Dutch ordinal "2e" must be read before digits are split from letters.
  const foldedText = foldText(expandRanges(casedText)).replace(/([1-4])e(?![a-z\d])/g, '$1th');
  return applyReplacements(foldedText, FOLDED_REPLACEMENTS).split(' ').filter(Boolean);
}
