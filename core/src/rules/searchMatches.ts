import { isCjkWord, isNumberWord, isTypoOf, splitSearchWords } from './searchText';

const EXCERPT_LENGTH = 110;
const EXCERPT_LEAD_LENGTH = 30;

function startsWord(queryWord: string, word: string): boolean {
  if (isCjkWord(queryWord)) return word.includes(queryWord);
  return isNumberWord(queryWord) ? word === queryWord : word.startsWith(queryWord);
}

/** Keeps the `queryWords` that `text` contains as typed. */
export function listExactMatches(text: string, queryWords: string[]): string[] {
  const words = splitSearchWords(text);
  return queryWords.filter((queryWord) => words.some((word) => startsWord(queryWord, word)));
}

/** Scores 2 for each of `queryWords` that `text` contains as typed, and 1 for each typo. */
export function scoreMatch(text: string, queryWords: string[]): number {
  const words = splitSearchWords(text);
  return queryWords.reduce((score, queryWord) => {
    if (words.some((word) => startsWord(queryWord, word))) return score + 2;
    return words.some((word) => isTypoOf(queryWord, word)) ? score + 1 : score;
  }, 0);
}

interface TextRun {
  text: string;
  isMatch: boolean;
}

/** Splits unfolded text into words, single CJK characters and what lies between them. */
function splitUnits(text: string): { text: string; word: string }[] {
  const units = text.match(/\p{Nd}+|(?:(?![\u3000-\ud7ff])[\p{L}\p{M}])+(?:['’]s\b)?|[^]/gu) ?? [];
  return units.map((unit) => ({
    text: unit,
    word: unit === ' ' ? '' : splitSearchWords(unit).join(''),
  }));
}

function findMatchIndexes(words: string[], queryWord: string): number[] {
  const indexes = [...words.keys()];
  if (isCjkWord(queryWord)) {
    return indexes
      .filter((start) => words.slice(start, start + queryWord.length).join('') === queryWord)
      .flatMap((start) => indexes.slice(start, start + queryWord.length));
  }
  const exactIndexes = indexes.filter((index) => startsWord(queryWord, words[index] ?? ''));
  return exactIndexes.length > 0
    ? exactIndexes
    : indexes.filter((index) => isTypoOf(queryWord, words[index] ?? ''));
}

/** Splits `text` into runs that join up to it again, and marks those that match `queryWords`. */
export function markMatches(text: string, queryWords: string[]): TextRun[] {
  if (queryWords.length === 0) return [{ text, isMatch: false }];
  const units = splitUnits(text);
  const words = units.map(({ word }) => word);
  const matchIndexes = new Set(
    queryWords.flatMap((queryWord) => findMatchIndexes(words, queryWord)),
  );
  const runs: TextRun[] = [];
  for (const [index, unit] of units.entries()) {
    const isMatch = matchIndexes.has(index);
    const lastRun = runs.at(-1);
    if (lastRun?.isMatch === isMatch) lastRun.text += unit.text;
    else runs.push({ text: unit.text, isMatch });
  }
  return runs;
}

/** About two lines of `text` around its first match, or from its start. Cuts fall between words. */
export function getExcerpt(text: string, queryWords: string[] = []): string {
  const line = text.replace(/\s+/g, ' ');
  const [firstRun, secondRun] = markMatches(line, queryWords);
  const leadLength = firstRun && secondRun?.isMatch ? Array.from(firstRun.text).length : 0;
  const characters = Array.from(line);
  const start = leadLength > EXCERPT_LENGTH / 2 ? leadLength - EXCERPT_LEAD_LENGTH : 0;
  let excerpt = characters.slice(start, start + EXCERPT_LENGTH).join('');
  if (start > 0) excerpt = `…${excerpt.replace(/^\S{0,20} /, '')}`;
  return start + EXCERPT_LENGTH < characters.length
    ? `${excerpt.replace(/[.,]? \S{0,20}$/, '')}…`
    : excerpt;
}
