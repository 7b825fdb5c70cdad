import type { Venue } from '../contracts/events';
import { isTypoOf, splitSearchWords } from './searchText';

function isSameWord(first: string, second: string): boolean {
  if (first === second) return true;
  // isTypoOf also accepts an unfinished word, which would equate "Church" with "Churchill".
  const hasSimilarLength = Math.abs(first.length - second.length) <= 1;
  return hasSimilarLength && (isTypoOf(first, second) || isTypoOf(second, first));
}

/** Guesses whether two names are spellings of one venue. "Hall A" and "Hall B" are not. */
export function isSameVenue(first: string, second: string): boolean {
  const firstWords = splitSearchWords(first);
  const secondWords = splitSearchWords(second);
  if (firstWords.join('') === secondWords.join('')) return true;
  return (
    firstWords.length === secondWords.length &&
    firstWords.every((word, index) => isSameWord(word, secondWords[index] ?? ''))
  );
}

/** A venue and its address as one line that a maps app can search for. */
export function formatLocation({ venue, address }: Venue): string {
  return [venue, address].filter(Boolean).join(', ');
}
