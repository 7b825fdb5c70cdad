import type { RepertoireEntry } from '@ripieno/core/contracts/repertoire';
import { formatWorkTitle } from '@ripieno/core/music/workTitles';
import {
  isNumberWord,
  listQueryTokens,
  splitSearchWords,
  tokenizeText,
} from '@ripieno/core/rules/searchText';
import { STATUS_OPTIONS } from './statuses';

/** Matches words as the catalogue search does, but on the device. Current works come first. */
export function filterRepertoire(entries: RepertoireEntry[], text: string): RepertoireEntry[] {
  const queryTokens = splitSearchWords(text).flatMap(listQueryTokens);
  function isMatch(entry: RepertoireEntry): boolean {
    const tokens = tokenizeText(`${entry.composer} ${formatWorkTitle(entry)}`);
    return queryTokens.every((typed) =>
      isNumberWord(typed)
        ? tokens.includes(typed)
        : tokens.some((token) => token.startsWith(typed)),
    );
  }
  const matches = queryTokens.length > 0 ? entries.filter(isMatch) : entries;
  return STATUS_OPTIONS.flatMap(({ value }) => matches.filter(({ status }) => status === value));
}
