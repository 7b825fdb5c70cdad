import type { Venue } from '../contracts/events';
import { foldText } from './text';

/** In shorter words one letter is usually the point: "Hall A" and "Hall B". */
const MIN_MISSPELLED_LENGTH = 4;

function splitWords(venue: string): string[] {
  return foldText(venue)
    .replace(/['’.]/g, '')
    .split(/[\s,()–-]+/)
    .filter(Boolean);
}

/** True when the words are equal, or one letter was added, dropped, changed or swapped. */
function isSameWord(first: string, second: string): boolean {
  if (first === second) return true;
  if (/\d/.test(first + second)) return false;
  if (Math.max(first.length, second.length) < MIN_MISSPELLED_LENGTH) return false;

  let index = 0;
  while (first[index] === second[index]) index++;
  const firstRest = first.slice(index);
  const secondRest = second.slice(index);
  return (
    firstRest === secondRest.slice(1) ||
    firstRest.slice(1) === secondRest ||
    firstRest.slice(1) === secondRest.slice(1) ||
    firstRest === secondRest.charAt(1) + secondRest.charAt(0) + secondRest.slice(2)
  );
}

/** Guesses whether two names are spellings of one venue. */
export function isSameVenue(first: string, second: string): boolean {
  const firstWords = splitWords(first);
  const secondWords = splitWords(second);
  if (firstWords.join('') === secondWords.join('')) return true;
  return (
    firstWords.length === secondWords.length &&
    firstWords.every((word, index) => isSameWord(word, secondWords[index] ?? ''))
  );
}

/** A venue and its address as one line that a maps app can search for. */
export function formatPlace({ venue, address }: Venue): string {
  return [venue, address].filter(Boolean).join(', ');
}
