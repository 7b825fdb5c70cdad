import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInMinute } from 'date-fns/constants';
import { usePreferencesStore } from '../stores/preferences';

// Differences below this are network latency rather than a wrong device clock.
const OFFSET_TOLERANCE_MS = 1000;
// Apart from the preferences, because every response changes it.
const STORAGE_KEY = 'lastServerTime';

let lastServerTimeMs = 0;

function getCorrectedTimeMs(): number {
  return Date.now() + usePreferencesStore.getState().clockOffsetMs;
}

/**
 * The device's time, corrected by the last known offset to the server's clock. It is never before
 * the last response: an edit would lose to older ones if the clock was set back while offline.
 */
export function getServerNow(): Date {
  return new Date(Math.max(getCorrectedTimeMs(), lastServerTimeMs));
}

/** What the device's clock reads at `serverTime`. The offset is rounded to whole minutes. */
export function toDeviceTime(serverTime: Date, clockOffsetMs: number): Date {
  const offsetMinutes = Math.round(clockOffsetMs / millisecondsInMinute);
  return new Date(serverTime.getTime() - offsetMinutes * millisecondsInMinute);
}

export function recordServerTime(serverTimeMs: number): void {
  lastServerTimeMs = serverTimeMs;
  AsyncStorage.setItem(STORAGE_KEY, String(serverTimeMs)).catch(() => undefined);
  if (Math.abs(serverTimeMs - getCorrectedTimeMs()) > OFFSET_TOLERANCE_MS) {
    usePreferencesStore.setState({ clockOffsetMs: serverTimeMs - Date.now() });
  }
}

export async function restoreServerTime(): Promise<void> {
  lastServerTimeMs = Number(await AsyncStorage.getItem(STORAGE_KEY).catch(() => null));
}
