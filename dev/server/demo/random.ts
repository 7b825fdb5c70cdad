import { hash } from 'node:crypto';

/** A number in [0, 1) that depends only on `key`, so that every demo database looks the same. */
export function getStableRandom(key: string): number {
  return hash('sha1', key, 'buffer').readUInt32BE() / 2 ** 32;
}

/** Chooses the first value whose cumulative share exceeds the key's number; null past the sum. */
export function chooseWeightedValue<Value>(key: string, shares: [Value, number][]): Value | null {
  let remainder = getStableRandom(key);
  for (const [value, share] of shares) {
    remainder -= share;
    if (remainder < 0) return value;
  }
  return null;
}
