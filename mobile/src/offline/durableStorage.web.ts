import AsyncStorage from '@react-native-async-storage/async-storage';
import { type DeviceStorage, deviceStorage } from './deviceStorage';

/**
 * Closing a tab aborts its uncommitted IndexedDB transactions. AsyncStorage writes to localStorage
 * synchronously, so it holds a write-ahead copy of each value until the commit.
 */
export const durableStorage: DeviceStorage = {
  getItem: async (key) => (await AsyncStorage.getItem(key)) ?? deviceStorage.getItem(key),

  async setItem(key, value) {
    // A full localStorage must not prevent the write to IndexedDB.
    AsyncStorage.setItem(key, value).catch(() => undefined);
    await deviceStorage.setItem(key, value);
    await AsyncStorage.removeItem(key);
  },

  async removeItem(key) {
    await Promise.all([AsyncStorage.removeItem(key), deviceStorage.removeItem(key)]);
  },

  async getAllKeys() {
    const uncommittedKeys = await AsyncStorage.getAllKeys();
    const committedKeys = await deviceStorage.getAllKeys();
    return [...new Set([...uncommittedKeys, ...committedKeys])];
  },
};
