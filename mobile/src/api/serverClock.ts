import { usePreferencesStore } from '../stores/preferences';

// Differences below this are network latency rather than a wrong device clock.
const OFFSET_TOLERANCE_MS = 1000;

/** The device's time, corrected by the last known offset to the server's clock. */
export function getServerNow(): Date {
  return new Date(Date.now() + usePreferencesStore.getState().clockOffsetMs);
}

export function recordServerTime(serverTimeMs: number): void {
  if (Math.abs(serverTimeMs - getServerNow().getTime()) > OFFSET_TOLERANCE_MS) {
    usePreferencesStore.setState({ clockOffsetMs: serverTimeMs - Date.now() });
  }
}
