import { foldText } from './text';

// Hiragana, the long vowel mark, Han and Hangul. Katakana is folded to hiragana first.
const CJK_RANGES = '\\u3005\\u3041-\\u3096\\u30fc\\u3400-\\u9fff\\uac00-\\ud7a3';
const CJK_PATTERN = new RegExp(`[${CJK_RANGES}]`);
const CJK_RUN_PATTERN = new RegExp(`[${CJK_RANGES}]+`, 'g');
const KATAKANA_OFFSET = 0x60;

export function isCjkWord(word: string): boolean {
  return CJK_PATTERN.test(word);
}

export function isNumberWord(word: string): boolean {
  return /^\d/.test(word);
}

/**
 * Splits text into folded runs of letters, of digits and of CJK characters, so that "k626" and
 * "K. 626" give the same words. A word has at most 40 characters.
 */
export function splitSearchWords(text: string): string[] {
  const foldedText = foldText(text)
    .replace(/[\u30a1-\u30f6]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
    )
    // A Korean keyboard shows a lone jamo until its syllable is complete.
    .replace(/[\u1100-\u11ff]/g, '')
    .replace(/['’]s\b/g, 's')
    .replace(CJK_RUN_PATTERN, ' $& ');
  return foldedText.match(/\d{1,40}|\p{L}[\p{L}\p{M}]{0,39}/gu) ?? [];
}

/** One token starts at each character of a CJK word: a bigram, or the last character alone. */
function listWordTokens(word: string): string[] {
  return isCjkWord(word) ? Array.from(word, (_, index) => word.slice(index, index + 2)) : [word];
}

/** The tokens under which `text` is indexed. */
export function tokenizeText(text: string): string[] {
  return splitSearchWords(text).flatMap(listWordTokens);
}

/** The tokens that a text must all have in order to match the query word `word`. */
export function listQueryTokens(word: string): string[] {
  const tokens = listWordTokens(word);
  return tokens.length > 1 ? tokens.slice(0, -1) : tokens;
}

/** An edit inserts, deletes, replaces or swaps letters. */
function isWithinEdits(word: string, token: string, maxEdits: number, isPrefix: boolean): boolean {
  if (isPrefix ? token.startsWith(word) : token === word) return true;
  if (maxEdits === 0 || word.length - token.length > maxEdits) return false;
  let index = 0;
  while (word[index] === token[index]) index++;
  const [wordRest, tokenRest] = [word.slice(index), token.slice(index)];
  const edits: [string, string][] = [
    [wordRest, tokenRest.slice(1)],
    [wordRest.slice(1), tokenRest],
    [wordRest.slice(1), tokenRest.slice(1)],
    [wordRest.charAt(1) + wordRest.charAt(0) + wordRest.slice(2), tokenRest],
  ];
  return edits.some((edit) => isWithinEdits(...edit, maxEdits - 1, isPrefix));
}

/** From this length, a mistyped word may also be unfinished. */
export const TYPO_PREFIX_LENGTH = 6;

export function canHaveTypo(word: string): boolean {
  return word.length >= 4 && !isNumberWord(word) && !isCjkWord(word);
}

/** Allows one edit, or two in a word of nine letters or more. */
export function isTypoOf(word: string, token: string): boolean {
  const maxEdits = word.length >= 9 ? 2 : 1;
  return (
    canHaveTypo(word) && isWithinEdits(word, token, maxEdits, word.length >= TYPO_PREFIX_LENGTH)
  );
}
