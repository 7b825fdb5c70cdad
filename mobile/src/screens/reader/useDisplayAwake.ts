import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

/**
 * Unlike `useKeepAwake`, this requests the lock again in the foreground: a browser releases the
 * lock of a hidden tab.
 */
export function useDisplayAwake(isEnabled: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!isEnabled) return;
    // A device that is low on power may refuse. The reader still works then.
    const requestLock = (): Promise<void> => activateKeepAwakeAsync(tag).catch(() => undefined);
    let lockRequest = requestLock();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') lockRequest = requestLock();
    });
    return () => {
      subscription.remove();
      lockRequest.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    };
  }, [isEnabled, tag]);
}
