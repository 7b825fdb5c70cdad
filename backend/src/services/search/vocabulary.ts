import {
  canHaveTypo,
  isCjkWord,
  isTypoOf,
  tokenizeText,
  TYPO_PREFIX_LENGTH,
} from '@ripieno/core/rules/searchText';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { definePreparedQuery } from '../../db/queries';
import { searchVocabulary } from '../../db/schema/search';

export const MAX_COMPLETIONS = 16;
const MAX_CORRECTIONS = 8;
const MIN_CJK_TYPO_LENGTH = 3;
const LAST_CODE_POINT = '\u{10ffff}';

/** A word's start, whole and with each letter deleted. Words one edit apart share such a key. */
function listTypoKeys(word: string): string[] {
  if (!canHaveTypo(word)) return [];
  const letters = Array.from(word).slice(0, TYPO_PREFIX_LENGTH);
  return [letters, ...letters.map((_, index) => letters.toSpliced(index, 1))].map((key) =>
    key.join(''),
  );
}

/** Makes the words of public `texts` available as corrections of mistyped queries. */
export async function addToVocabulary({ db }: Pick<Context, 'db'>, texts: string[]): Promise<void> {
  // Sorted, so that concurrent transactions wait for each other's rows in the same order.
  const tokens = [...new Set([...new Set(texts)].flatMap(tokenizeText))].sort();
  const typoKeys = tokens.map((token) => listTypoKeys(token).join(' '));
  await db.execute(sql`
    insert into ${searchVocabulary} (token, typo_keys)
    select token, string_to_array(typo_keys, ' ')
    from unnest(${sql.param(tokens)}::text[], ${sql.param(typoKeys)}::text[]) as added(token, typo_keys)
    on conflict do nothing`);
}

const getCompletionsQuery = definePreparedQuery((db) =>
  db
    .select({
      token: sql<string>`typed.token`,
      completions: sql<string[]>`array(
        select known.token from ${searchVocabulary} as known
        where known.token >= typed.token and known.token < typed.token || ${LAST_CODE_POINT}
        order by known.token limit ${sql.raw(String(MAX_COMPLETIONS + 1))})`,
    })
    .from(sql`unnest(${sql.placeholder('tokens')}::text[]) as typed(token)`)
    .prepare('list_completions'),
);

/** Maps each of `tokens` to the known tokens that start with it, up to `MAX_COMPLETIONS` + 1. */
export async function findCompletions(
  { db }: Context,
  tokens: string[],
): Promise<Map<string, string[]>> {
  const rows = await getCompletionsQuery(db).execute({ tokens });
  return new Map(rows.map(({ token, completions }) => [token, completions]));
}

/** A CJK word is corrected by leaving out each of its characters in turn. */
function listCjkCorrections(word: string): string[] {
  if (word.length < MIN_CJK_TYPO_LENGTH) return [];
  return Array.from(word, (_, index) => `${word.slice(0, index)} ${word.slice(index + 1)}`.trim());
}

/** Maps each of `unknownWords` to the spellings that it may stand for. */
export async function findCorrections(
  { db }: Context,
  unknownWords: string[],
): Promise<Map<string, string[]>> {
  const typoKeys = unknownWords.flatMap(listTypoKeys);
  const candidates =
    typoKeys.length === 0
      ? []
      : await db
          .select({ token: searchVocabulary.token })
          .from(searchVocabulary)
          .where(sql`${searchVocabulary.typoKeys} && ${sql.param(typoKeys)}`);
  const tokens = candidates.map(({ token }) => token).sort();
  return new Map(
    unknownWords.map((word) => {
      const corrections = isCjkWord(word)
        ? listCjkCorrections(word)
        : tokens.filter((token) => isTypoOf(word, token));
      return [word, corrections.slice(0, MAX_CORRECTIONS)];
    }),
  );
}
