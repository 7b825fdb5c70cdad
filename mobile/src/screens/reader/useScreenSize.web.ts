import { useWindowDimensions } from 'react-native';
import type * as Native from './useScreenSize';

/** In a browser, `useSafeAreaFrame` does not follow a resize or a rotation. */
export const useScreenSize: typeof Native.useScreenSize = useWindowDimensions;
