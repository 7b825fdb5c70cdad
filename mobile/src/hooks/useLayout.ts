import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, spacing, WIDE_BREAKPOINT, WIDE_COLUMN_WIDTH } from '../theme/tokens';

const LARGE_FONT_SCALE = 1.3;
const NARROW_BREAKPOINT = 375;
/** Below this width, seven touch targets fit side by side only without the usual margins. */
export const COMPACT_BREAKPOINT = 360;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < NARROW_BREAKPOINT;
}

export function useIsCompactWindow(): boolean {
  return useWindowDimensions().width < COMPACT_BREAKPOINT;
}

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= WIDE_BREAKPOINT;
}

/** The horizontal padding that centres a screen's column and clears the side insets. */
export function useGutter(isWide = false): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.max(
    spacing.lg,
    left,
    right,
    (width - (isWide ? WIDE_COLUMN_WIDTH : COLUMN_WIDTH)) / 2,
  );
}

/** The padding that lets scrolling content clear the tab bar or the home indicator. */
export function useBottomClearance(): number {
  const { bottom } = useSafeAreaInsets();
  return (useContext(BottomTabBarHeightContext) ?? bottom) + spacing.xl;
}
