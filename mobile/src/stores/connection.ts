import { create } from 'zustand';

/** Whether the server answered the last time that the app tried to reach it. */
export const useConnectionStore = create(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isOnline);
}

export function setOnline(isOnline: boolean): void {
  if (useConnectionStore.getState().isOnline !== isOnline)
    useConnectionStore.setState({ isOnline });
}
