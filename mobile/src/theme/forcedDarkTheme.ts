import { useLayoutEffect } from 'react';
import { create } from 'zustand';

export const useForcedDarkStore = create(() => ({ requestCount: 0 }));

function changeRequestCount(delta: number): void {
  useForcedDarkStore.setState(({ requestCount }) => ({ requestCount: requestCount + delta }));
}

/** Darkens the whole app while `isForced`, including the sheets and toasts outside the screen. */
export function useForcedDarkTheme(isForced: boolean): void {
  useLayoutEffect(() => {
    if (!isForced) return;
    changeRequestCount(1);
    return () => changeRequestCount(-1);
  }, [isForced]);
}
