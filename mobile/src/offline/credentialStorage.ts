import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'ripieno.session';
// By default iOS refuses to read the keychain while locked, and restores it to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const credentialStorage = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(STORAGE_KEY),
  write: (value: string): Promise<void> => SecureStore.setItemAsync(STORAGE_KEY, value, OPTIONS),
  remove: (): Promise<void> => SecureStore.deleteItemAsync(STORAGE_KEY),
};
