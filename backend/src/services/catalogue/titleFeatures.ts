import { foldText } from '@ripieno/core/rules/text';

/** What a title says about which work it is, whatever its word order or punctuation. */
export interface TitleFeatures {
  /** For example `op:95` and `b:178`; `op:56/1` for Op. 56 No. 1. */
  catalogNumbers: string[];
  /** The 7 of "Symphony No. 7". */
  number: string | undefined;
  tonic: string | undefined;
  mode: string | undefined;
  /** The significant words outside brackets and quotation marks. */
  mainWords: string[];
  /** `mainWords`, and those of nicknames and remarks. */
  allWords: string[];
  /** The title names a piece of a larger work, as "The Planets: Jupiter" does. */
  isExcerpt: boolean;
}

const CATALOG_PREFIXES =
  'opus|op|kv|k|bwv|hwv|rv|hob|twv|woo|wwv|wab|wq|swv|sv|buxwv|mwv|trv|sz|bb|fp|fs|jb|jw|ms|wd|[abdghjlmpstz]';
const CATALOG_NUMBER = new RegExp(
  `\\b(${CATALOG_PREFIXES})[ .]*((?:[ivx]+[a-z]? ?[:/.] ?)?\\d+(?:[:/-][a-z]?\\d+)*[a-z]{0,3})\\b(?:,? ?(?:no|nr)\\b[ .]*(\\d+))?`,
  'g',
);
const NUMBER = /(?:\b(?:no|nr|n°)|#)[ .]*(\d+)\b|\b(\d+)(?:st|nd|rd|th)\b/;
const NUMBER_AFTER_FORM = /(?<=\b(?:symphony|concerto|suite|quartet|sonata) )(\d{1,3})\b/;
const KEY_WITH_MODE = /\b(?:in )?([a-g])(?:[- ]?(flat|sharp|b|#))? (major|minor|maj|min)\b/;
const KEY_WITHOUT_MODE =
  /(?:\bin|,(?= [a-g][- ](?:flat|sharp))) ([a-g])(?:[- ]?(flat|sharp|b|#))?(?= *(?:,|$|for\b))/;
const REMARK = /\([^()]*\)|\[[^[\]]*\]|["“„][^"“”]*["“”]/g;
const FORM_WORD =
  /\d|\b(concert|sonat|sinfoni|symphon|suite|serenade|duo|trio|qu(ar|in)tet|se[xp]tet|octet|roman[cz]e|rondo|adagio|andante|allegro|variations|music|piece|divertimento)/;
const ARRANGER = /\((?:arr|orch|ed)\b[^()]*\)|\barr\b[^,(]*/g;

// prettier-ignore
const STOP_WORDS = new Set([
  'the', 'a', 'an', 'of', 'and', 'for', 'in', 'on', 'to', 'by', 'from', 'with', 'at',
  'le', 'la', 'les', 'l', 'd', 'de', 'du', 'et', 'il', 'di', 'el', 'der', 'die', 'das', 'ein', 'und',
]);
// prettier-ignore
const NUMBER_WORDS = [
  ['one'], ['two', 'deux', 'zwei'], ['three', 'trois', 'drei'], ['four', 'quatre', 'vier'],
  ['five', 'cinq', 'funf'], ['six', 'sechs'], ['seven', 'sept', 'sieben'], ['eight', 'huit', 'acht'],
];
const ACCIDENTALS: Record<string, string> = { b: 'flat', '#': 'sharp' };
const PREFIX_SPELLINGS: Record<string, string> = { opus: 'op', kv: 'k' };

function listWords(text: string): string[] {
  const words = text.replace(/['’]s\b/g, 's').match(/[\p{L}\p{N}]+/gu) ?? [];
  return words
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) =>
      String(NUMBER_WORDS.findIndex((spellings) => spellings.includes(word)) + 1 || word),
    );
}

function formatCatalogNumber([, prefix = '', value = '', subNumber]: RegExpExecArray): string {
  const normalizedValue = value.replace(/ ?[:/.] ?/g, '/') + (subNumber ? `/${subNumber}` : '');
  return `${PREFIX_SPELLINGS[prefix] ?? prefix}:${normalizedValue}`;
}

/** In "Schelomo, for cello" the scoring is a remark; in "Sonata, for cello" it tells works apart. */
function bracketScoring(text: string): string {
  const [, name = '', scoring, rest] =
    /^([^,]+), ((?:\p{L}+ ){0,2}for [^("“]*)(.*)$/u.exec(text) ?? [];
  const isRemark = scoring && !FORM_WORD.test(name) && !/suite|overture|\bno\b/.test(scoring);
  return isRemark ? `${name} (${scoring}) ${rest}` : text;
}

export function extractTitleFeatures(title: string): TitleFeatures {
  const foldedTitle = foldText(title)
    .replace(/♭/g, ' flat')
    .replace(/♯/g, ' sharp')
    .replace(/\s+/g, ' ')
    .replace(ARRANGER, '');
  const text = bracketScoring(foldedTitle.replace(CATALOG_NUMBER, ','));
  const mainText = text.replace(REMARK, ',');
  const numberMatch = NUMBER.exec(mainText) ?? NUMBER_AFTER_FORM.exec(mainText);
  const keyMatch = KEY_WITH_MODE.exec(mainText) ?? KEY_WITHOUT_MODE.exec(mainText);
  const [keyText = '', letter, accidental = '', mode] = keyMatch ?? [];
  const mainWords = listWords(mainText.replace(keyText, ' ').replace(numberMatch?.[0] ?? '', ' '));
  const remarkWords = listWords(text.match(REMARK)?.join(' ') ?? '');
  return {
    catalogNumbers: Array.from(foldedTitle.matchAll(CATALOG_NUMBER), formatCatalogNumber),
    number: numberMatch?.[1] ?? numberMatch?.[2],
    tonic: letter && letter + (ACCIDENTALS[accidental] ?? accidental),
    mode: mode?.slice(0, 3),
    mainWords: mainWords.length > 0 ? mainWords : remarkWords,
    allWords: [...mainWords, ...remarkWords],
    isExcerpt: /[:;]| [-–—] | from /.test(mainText),
  };
}
