import { tokenizeText } from '@ripieno/core/rules/searchText';

// PostgreSQL's limits on a tsvector are 256 positions a token, position 16,383 and 1 MB in all.
const MAX_TOKEN_POSITIONS = 255;
const MAX_ENTRIES = 16_383;
const MAX_VECTOR_BYTES = 500_000;

/**
 * Builds a `tsvector` literal. The tokens of one entry, such as one work, share a position, so a
 * query can require its words to be in the same entry. PostgreSQL's own parser is bypassed, because
 * it depends on the database's locale and cannot split CJK text.
 */
export function buildSearchVector(entries: string[]): string {
  const positionsByToken = new Map<string, number[]>();
  let byteCount = 0;
  for (const [index, entry] of entries.slice(0, MAX_ENTRIES).entries()) {
    if (byteCount > MAX_VECTOR_BYTES) break;
    for (const token of new Set(tokenizeText(entry))) {
      const positions = positionsByToken.get(token) ?? [];
      byteCount += positions.length === 0 ? Buffer.byteLength(token) + 10 : 2;
      if (positions.length < MAX_TOKEN_POSITIONS) positions.push(index + 1);
      positionsByToken.set(token, positions);
    }
  }
  return Array.from(
    positionsByToken,
    ([token, positions]) => `'${token}':${positions.join()}`,
  ).join(' ');
}
