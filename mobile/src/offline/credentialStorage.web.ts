import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as Native from './credentialStorage';

export const STORAGE_KEY = 'ripieno.session';

/** A browser has no keychain; AsyncStorage is the origin's localStorage. */
export const credentialStorage: typeof Native.credentialStorage = {
  read: () => AsyncStorage.getItem(STORAGE_KEY),
  write: (value) => AsyncStorage.setItem(STORAGE_KEY, value),
  remove: () => AsyncStorage.removeItem(STORAGE_KEY),
};
