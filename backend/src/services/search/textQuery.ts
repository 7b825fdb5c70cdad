import {
  isCjkWord,
  isNumberWord,
  listQueryTokens,
  splitSearchWords,
} from '@ripieno/core/rules/searchText';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context';
import { findCompletions, findCorrections, MAX_COMPLETIONS } from './vocabulary';

const MAX_QUERY_WORDS = 12;
const SAME_ENTRY = ' <0> ';

/** One typed word, and the `tsquery` that matches it, its synonym or its corrections. */
interface QueryTerm {
  word: string;
  synonym: string | undefined;
  tsquery: string;
}

export type TextQuery = QueryTerm[];

/** All words in one entry of the vector; all words, in any entries; or at least one word. */
const SCOPE_OPERATORS = { sameEntry: SAME_ENTRY, anyEntry: ' & ', anyWord: ' | ' };
type MatchScope = keyof typeof SCOPE_OPERATORS;

export interface ParseOptions {
  /**
   * Set when every searched token is in the vocabulary. A prefix is then replaced by its few
   * completions, which PostgreSQL both estimates and looks up far better than a prefix.
   */
  isVocabularyComplete?: boolean;
  /** A synonym matches in addition to the typed word. */
  findSynonym?: (word: string) => string | undefined;
}

/** A lone CJK character is a prefix, because the index holds it as the start of a bigram. */
function formatExactText(text: string): string {
  return text
    .split(' ')
    .flatMap(listQueryTokens)
    .map((token) => (token.length === 1 && isCjkWord(token) ? `'${token}':*` : `'${token}'`))
    .join(SAME_ENTRY);
}

function formatWord(word: string, isLastWord: boolean, completions: string[] = []): string {
  // "2" must not find No. 25, nor the "b" of "b minor" every word that starts with it.
  if (isCjkWord(word) || isNumberWord(word) || (word.length === 1 && !isLastWord)) {
    return formatExactText(word);
  }
  if (completions.length === 0 || completions.length > MAX_COMPLETIONS) return `'${word}':*`;
  return `(${completions.map((token) => `'${token}'`).join(' | ')})`;
}

/** Splits typed text into words and corrects their typos. Null when nothing was typed. */
export async function parseTextQuery(
  context: Context,
  text: string | undefined,
  { isVocabularyComplete, findSynonym }: ParseOptions = {},
): Promise<TextQuery | null> {
  if (!text) return null;
  const words = splitSearchWords(text).slice(0, MAX_QUERY_WORDS);
  const completions = await findCompletions(context, words.flatMap(listQueryTokens));
  const unknownWords = words.filter((word) =>
    listQueryTokens(word).some((token) => completions.get(token)?.length === 0),
  );
  const corrections = await findCorrections(context, unknownWords);
  return words.map((word, index) => {
    const isLastWord = index === words.length - 1;
    const alternatives = [
      formatWord(word, isLastWord, isVocabularyComplete ? completions.get(word) : undefined),
      ...(corrections.get(word) ?? []).map(formatExactText),
    ];
    const synonym = findSynonym?.(word);
    if (synonym) alternatives.push(formatExactText(synonym));
    return { word, synonym, tsquery: `(${alternatives.join(' | ')})` };
  });
}

/** A number always stays with the word before it, so "Brahms 2" never finds Sibelius's No. 2. */
export function formatTsquery(query: TextQuery, scope: MatchScope): string {
  return query
    .map(({ word, tsquery }, index) => {
      if (index === 0) return tsquery;
      return (isNumberWord(word) ? SAME_ENTRY : SCOPE_OPERATORS[scope]) + tsquery;
    })
    .join('');
}

/** A condition on a `tsvector` column; undefined for a null `query`. */
export function matchesText(
  vector: SQLWrapper,
  query: TextQuery | null,
  scope: MatchScope = 'anyEntry',
): SQL | undefined {
  if (!query) return undefined;
  return query.length === 0
    ? sql`false`
    : sql`${vector} @@ ${formatTsquery(query, scope)}::tsquery`;
}
