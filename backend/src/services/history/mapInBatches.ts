import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 50;

/** `Array.map` that yields to the event loop, so that a 5 MB file does not block other requests. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  transform: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    if (index % BATCH_SIZE === 0) await setImmediate();
    results.push(transform(item, index));
  }
  return results;
}
