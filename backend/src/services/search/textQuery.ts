import {
  isCjkWord,
  isNumberWord,
  listQueryTokens,
  splitSearchWords,
} from '@ripieno/core/rules/searchText';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context';
import { findCorrections } from './vocabulary';

const MAX_QUERY_WORDS = 12;
const SAME_ENTRY = ' <0> ';

/** One typed word, and the `tsquery` that matches it or its corrections. */
interface QueryTerm {
  word: string;
  tsquery: string;
}

export type TextQuery = QueryTerm[];

/** All words in one entry of the vector; all words, in any entries; or at least one word. */
const SCOPE_OPERATORS = { sameEntry: SAME_ENTRY, anyEntry: ' & ', anyWord: ' | ' };
type MatchScope = keyof typeof SCOPE_OPERATORS;

function formatWord(word: string, isLastWord: boolean): string {
  if (isCjkWord(word)) {
    return listQueryTokens(word)
      .map((token) => (token.length === 1 ? `'${token}':*` : `'${token}'`))
      .join(SAME_ENTRY);
  }
  // "2" must not find No. 25, nor the "b" of "b minor" every word that starts with it.
  const isPrefix = !isNumberWord(word) && (word.length > 1 || isLastWord);
  return isPrefix ? `'${word}':*` : `'${word}'`;
}

/** Splits typed text into words and corrects their typos. Null when nothing was typed. */
export async function parseTextQuery(
  context: Context,
  text: string | undefined,
): Promise<TextQuery | null> {
  if (!text) return null;
  const words = splitSearchWords(text).slice(0, MAX_QUERY_WORDS);
  const corrections = await findCorrections(context, words);
  return words.map((word, index) => {
    const alternatives = [word, ...(corrections.get(word) ?? [])].map((spelling) =>
      spelling
        .split(' ')
        .map((piece) => formatWord(piece, index === words.length - 1))
        .join(SAME_ENTRY),
    );
    return { word, tsquery: `(${alternatives.join(' | ')})` };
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

/** A condition on a `searchVectorColumn`; undefined for a null `query`. */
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
