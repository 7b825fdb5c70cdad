import { del, get, keys, set } from 'idb-keyval';
import type { DeviceStorage } from './deviceStorage';

/** IndexedDB, because AsyncStorage's localStorage holds only about 5 MB. */
export const deviceStorage: DeviceStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys<string>(),
};
