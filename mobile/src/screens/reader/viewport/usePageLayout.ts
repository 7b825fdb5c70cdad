import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ReaderSettings } from '../../../stores/readerSettings';
import { WIDE_BREAKPOINT } from '../../../theme/tokens';
import { useReaderSettings } from '../settings';
import type { Arrangement, PageLayout } from './pageLayout';

export function useFitsTwoPages(): boolean {
  const { width, height } = useSafeAreaFrame();
  return width >= WIDE_BREAKPOINT && width > height;
}

function getArrangement(settings: ReaderSettings, canSpread: boolean): Arrangement {
  if (settings.fit === 'width') return 'fitWidth';
  if (settings.showsTwoPages && canSpread) return 'spread';
  return settings.hasHalfTurns ? 'halfTurns' : 'single';
}

/** Pages fill the safe area, less the heights of the bars that must not cover them. */
export function usePageLayout(
  pageCount: number,
  barHeights: { top: number; bottom: number } | null,
): PageLayout {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const canSpread = useFitsTwoPages() && pageCount > 1;
  const top = Math.max(insets.top, barHeights?.top ?? 0);
  const bottom = Math.max(insets.bottom, barHeights?.bottom ?? 0);
  return {
    arrangement: getArrangement(useReaderSettings(), canSpread),
    area: {
      x: insets.left,
      y: top,
      width: width - insets.left - insets.right,
      height: Math.max(1, height - top - bottom),
    },
    centerY: (insets.top + height - insets.bottom) / 2,
  };
}
