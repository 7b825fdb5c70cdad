import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ReaderSettings } from '../../../stores/readerSettings';
import { WIDE_BREAKPOINT } from '../../../theme/tokens';
import { useReaderSettings } from '../settings';
import { useScreenSize } from '../useScreenSize';
import type { Arrangement, PageLayout } from './pageLayout';

/** Below this height, as on a phone held sideways, a whole page is too small to read. */
const MIN_WHOLE_PAGE_HEIGHT = 480;

type ScreenShape = 'short' | 'wide' | 'regular';

export function useScreenShape(): ScreenShape {
  const { width, height } = useScreenSize();
  if (width <= height) return 'regular';
  if (height < MIN_WHOLE_PAGE_HEIGHT) return 'short';
  return width >= WIDE_BREAKPOINT ? 'wide' : 'regular';
}

function getArrangement(
  settings: ReaderSettings,
  shape: ScreenShape,
  pageCount: number,
): Arrangement {
  if (settings.fit === 'width' || shape === 'short') return 'fitWidth';
  if (settings.showsTwoPages && shape === 'wide' && pageCount > 1) return 'spread';
  return settings.hasHalfTurns ? 'halfTurns' : 'single';
}

/** Pages fill the safe area, less the heights of the bars that must not cover them. */
export function usePageLayout(
  pageCount: number,
  barHeights: { top: number; bottom: number } | null,
): PageLayout {
  const { width, height } = useScreenSize();
  const insets = useSafeAreaInsets();
  const top = Math.max(insets.top, barHeights?.top ?? 0);
  const bottom = Math.max(insets.bottom, barHeights?.bottom ?? 0);
  return {
    arrangement: getArrangement(useReaderSettings(), useScreenShape(), pageCount),
    area: {
      x: insets.left,
      y: top,
      width: width - insets.left - insets.right,
      height: Math.max(1, height - top - bottom),
    },
    centerY: (insets.top + height - insets.bottom) / 2,
  };
}
