import { useEffect, useState } from 'react';
import { getServerNow } from '../api/serverClock';
import { usePreferencesStore } from '../stores/preferences';

const TICK_INTERVAL_MS = 15_000;

/** The server's time, refreshed often enough for locks and relative dates. */
export function useNow(): Date {
  const [now, setNow] = useState(getServerNow);
  useEffect(() => {
    const refreshNow = (): void => setNow(getServerNow());
    const timer = setInterval(refreshNow, TICK_INTERVAL_MS);
    const unsubscribe = usePreferencesStore.subscribe(refreshNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return now;
}
