import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'ripieno.session';

export const credentialStorage = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(STORAGE_KEY),
  write: (value: string): Promise<void> => SecureStore.setItemAsync(STORAGE_KEY, value),
  remove: (): Promise<void> => SecureStore.deleteItemAsync(STORAGE_KEY),
};
