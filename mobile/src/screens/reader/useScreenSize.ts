import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** The size of the root view, including the area under the system bars. */
export function useScreenSize(): { width: number; height: number } {
  return useSafeAreaFrame();
}
