import { groupBy } from '@ripieno/core/rules/collections';
import { foldText } from '@ripieno/core/rules/text';

export interface ComposerName {
  name: string;
  surname: string;
  /** Other spellings, each written as "Surname, Given names". */
  aliases: string[];
}

interface NameForm {
  surnameWords: string[];
  givenWords: string[];
  generation: string | undefined;
}

const IGNORED_WORDS = new Set(['sir', 'dame', 'dr', 'van', 'von', 'de', 'da', 'di', 'des']);
const GENERATIONS = new Map([
  ['i', 'elder'],
  ['sr', 'elder'],
  ['snr', 'elder'],
  ['vater', 'elder'],
  ['ii', 'younger'],
  ['jr', 'younger'],
  ['jnr', 'younger'],
  ['sohn', 'younger'],
]);

/** Turns "Bartok [Bartók],  Béla (1881–1945)" into the name "Béla Bartok" and its surname. */
export function parseComposerName(text: string): Omit<ComposerName, 'aliases'> {
  const [first = text, ...others] = text
    .replace(/\[[^[\]]*\]|\([^()]*\)/g, ' ')
    .split(',')
    .map((segment) => segment.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
  const isGeneration = (word: string): boolean => GENERATIONS.has(foldText(word).replace('.', ''));
  const givenNames = others.filter((segment) => !isGeneration(segment));
  // "Holst, arr. Smith" and "Shand, Terry & Eaton, Jimmy" are not one inverted name.
  if (givenNames.length > 1 || /^(arr|orch|ed)\b/i.test(givenNames[0] ?? '')) {
    return { name: [first, ...others].join(', '), surname: first };
  }
  if (givenNames.length === 1) {
    return {
      name: [...givenNames, first, ...others.filter(isGeneration)].join(' '),
      surname: first,
    };
  }
  const surname = first.split(' ').findLast((word) => !isGeneration(word)) ?? first;
  return { name: [first, ...others].join(' '), surname };
}

function splitName(name: string): { words: string[]; generation: string | undefined } {
  const words = (foldText(name.replace(/\bv\./, 'van')).match(/\p{L}+/gu) ?? []).filter(
    (word) => !IGNORED_WORDS.has(word),
  );
  const generation = GENERATIONS.get(words.at(-1) ?? '');
  return { words: generation ? words.slice(0, -1) : words, generation };
}

/** Removes the differences between common transliterations: Rachmaninoff, Rakhmaninov. */
function normalizeSpelling(word: string): string {
  return word
    .replace(/[yj]/g, 'i')
    .replace(/w|ff$/g, 'v')
    .replace(/ph/g, 'f')
    .replace(/kh/g, 'ch')
    .replace(/([aou])e/g, '$1')
    .replace(/(.)\1/g, '$1');
}

function isSameGivenName(first: string, second: string): boolean {
  if (first.length === 1 || second.length === 1) return first[0] === second[0];
  const toStem = (word: string): string => normalizeSpelling(word).replace(/[ei]+$/, '');
  return toStem(first) === toStem(second);
}

function listNameForms(composer: ComposerName): NameForm[] {
  return [composer, ...composer.aliases.map(parseComposerName)].map(({ name, surname }) => {
    const { words, generation } = splitName(name);
    const surnameWords = splitName(surname).words;
    const givenWords = words.filter((word) => !surnameWords.includes(word));
    return { surnameWords: surnameWords.map(normalizeSpelling), givenWords, generation };
  });
}

function fitsNameForm(typedName: ReturnType<typeof splitName>, form: NameForm): boolean {
  const spellings = typedName.words.map(normalizeSpelling);
  return (
    form.surnameWords.every((word) => spellings.includes(word)) &&
    (!typedName.generation || !form.generation || typedName.generation === form.generation) &&
    typedName.words
      .filter((word) => !form.surnameWords.includes(normalizeSpelling(word)))
      .every((word) => form.givenWords.some((given) => isSameGivenName(word, given)))
  );
}

/**
 * Returns a lookup of the composers that a typed name can mean. "Bach" gives several; "J. S. Bach"
 * one; "P. D. Q. Bach" none, because every typed given name or initial must fit.
 */
export function createComposerLookup<Composer extends ComposerName>(
  composers: Composer[],
): (text: string) => Composer[] {
  const entries = composers.flatMap((composer) =>
    listNameForms(composer).map((form) => ({ composer, form })),
  );
  const entriesBySurname = groupBy(entries, ({ form }) => form.surnameWords[0] ?? '');
  return (text) => {
    const typedName = splitName(parseComposerName(text).name);
    const matches = typedName.words
      .flatMap((word) => entriesBySurname.get(normalizeSpelling(word)) ?? [])
      .filter(({ form }) => fitsNameForm(typedName, form))
      .map(({ composer }) => composer);
    // Schumann is not Schuman when the spelling says which.
    const exactMatches = matches.filter(({ surname }) =>
      splitName(surname).words.every((word) => typedName.words.includes(word)),
    );
    return [...new Set(exactMatches.length > 0 ? exactMatches : matches)];
  };
}
