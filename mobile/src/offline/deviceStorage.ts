import AsyncStorage from '@react-native-async-storage/async-storage';

export interface DeviceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Android limits a value to about 2 MB, so store many small values rather than one large one. */
export const deviceStorage: DeviceStorage = AsyncStorage;
