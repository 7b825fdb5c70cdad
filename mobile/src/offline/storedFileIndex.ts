import { parseJson } from '@ripieno/core/rules/json';
import type { z } from 'zod';
import type { AccountStorage } from './accountStorage';
import { cachedFileSchema, type FileIndex, pinSchema } from './fileCacheStore';

/** Each file and pin has its own key, so that two browser tabs do not overwrite each other's. */
function toEntries({ files, pins }: FileIndex): Map<string, object> {
  return new Map<string, object>([
    ...files.map((file) => [`file/${file.fileRef}`, file] as const),
    ...pins.map((pin) => [`pin/${pin.partScoreId}`, pin] as const),
  ]);
}

export async function readFileIndex(storage: AccountStorage): Promise<FileIndex> {
  const entries = await storage.entries();
  const parseValues = <Value>(prefix: string, schema: z.ZodType<Value>): Value[] =>
    entries
      .filter(([key]) => key.startsWith(prefix))
      .flatMap(([, text]) => parseJson(schema, text) ?? []);
  return { files: parseValues('file/', cachedFileSchema), pins: parseValues('pin/', pinSchema) };
}

/** Never rejects: a file whose entry was not written is deleted at the next launch, as unlisted. */
export async function writeIndexChanges(
  storage: AccountStorage,
  previousIndex: FileIndex,
  index: FileIndex,
): Promise<void> {
  const previousEntries = toEntries(previousIndex);
  const entries = toEntries(index);
  const removedKeys = [...previousEntries.keys()].filter((key) => !entries.has(key));
  const changedEntries = [...entries].filter(([key, value]) => previousEntries.get(key) !== value);
  await Promise.allSettled([
    ...removedKeys.map((key) => storage.removeItem(key)),
    ...changedEntries.map(([key, value]) => storage.setItem(key, JSON.stringify(value))),
  ]);
}
