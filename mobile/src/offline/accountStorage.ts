import { deviceStorage } from './deviceStorage';
import { durableStorage } from './durableStorage';

export interface AccountStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  entries(): Promise<[key: string, value: string][]>;
  clear(): Promise<void>;
}

/**
 * Sign-out clears `cache` and everything below it. `queue` persists until the same user signs in
 * again.
 */
type Namespace = 'queue' | 'cache' | `cache/${string}`;

/**
 * The part of device storage that belongs to one account and one `namespace`. A durable write
 * blocks a browser's main thread, so large copies of server data turn `isDurable` off.
 */
export function createAccountStorage(
  userId: string,
  namespace: Namespace,
  { isDurable = true }: { isDurable?: boolean } = {},
): AccountStorage {
  const storage = isDurable ? durableStorage : deviceStorage;
  const prefix = `account/${userId}/${namespace}/`;
  const getItem = (key: string): Promise<string | null> => storage.getItem(prefix + key);
  const removeItem = (key: string): Promise<void> => storage.removeItem(prefix + key);

  async function listKeys(): Promise<string[]> {
    const allKeys = await storage.getAllKeys();
    return allKeys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  return {
    getItem,
    removeItem,
    setItem: (key, value) => storage.setItem(prefix + key, value),
    async entries() {
      const keys = await listKeys();
      // Android stores a value over 2 MB but cannot read it. It must not hide the other entries.
      const values = await Promise.all(keys.map((key) => getItem(key).catch(() => null)));
      return keys.flatMap((key, index): [string, string][] =>
        values[index] ? [[key, values[index]]] : [],
      );
    },
    async clear() {
      await Promise.all((await listKeys()).map(removeItem));
    },
  };
}
