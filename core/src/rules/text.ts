/** Counts Unicode code points, so that an emoji is one character in the app and on the server. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/**
 * Removes NUL and lone surrogates, which PostgreSQL cannot store, composes accents, and undoes the
 * CRLF line breaks of multipart encoding.
 */
export function sanitizeText(text: string): string {
  return text
    .replace(/[\0\ud800-\udfff]/gu, '')
    .replace(/\r\n/g, '\n')
    .normalize('NFC');
}

// Latin letters that have no Unicode decomposition.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/** Removes case, accents and width differences. Hangul and kana stay composed. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđðþı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC');
}

/** True when every word of `query` occurs in `text`, ignoring case, accents and word order. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}

/** The first letters of the first and last word, in upper case. */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  return (letters.length > 1 ? [letters[0], letters.at(-1)] : letters).join('').toUpperCase();
}

/** Formats "1 part" or "3 parts". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty values with a middle dot. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function matchesNameOrPart(
  person: { displayName: string; part: string | null },
  query: string,
): boolean {
  return matchesQuery(`${person.displayName} ${person.part ?? ''}`, query);
}
