import type { ReaderPage } from '../readerPages';
import { getPageRect, type PageLayout, type ReadingPosition, type Rect } from './pageLayout';

const NEXT_PAGE_COUNT = 2;
const PREVIOUS_PAGE_COUNT = 1;

/** `ahead` and `behind` are drawn but not in view. */
export type Visibility = 'whole' | 'topHalf' | 'bottomHalf' | 'ahead' | 'behind';

export interface PositionedPage {
  page: ReaderPage;
  rect: Rect;
  visibility: Visibility;
}

export function isInView(visibility: Visibility): boolean {
  return visibility !== 'ahead' && visibility !== 'behind';
}

/** The part of a page's `rect` that shows. */
export function getClipRect(rect: Rect, visibility: Visibility): Rect {
  const height = rect.height / 2;
  if (visibility === 'topHalf') return { ...rect, height };
  return visibility === 'bottomHalf' ? { ...rect, y: rect.y + height, height } : rect;
}

export function getBoundingRect(rects: Rect[]): Rect {
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  const right = Math.max(...rects.map((rect) => rect.x + rect.width));
  const bottom = Math.max(...rects.map((rect) => rect.y + rect.height));
  return { x, y, width: right - x, height: bottom - y };
}

function getVisibility(offset: number, isHalfTurned: boolean, shownCount: number): Visibility {
  if (offset < 0) return 'behind';
  if (isHalfTurned && offset <= 1) return offset === 0 ? 'bottomHalf' : 'topHalf';
  return offset < shownCount ? 'whole' : 'ahead';
}

/**
 * The pages in view and the neighbours of `debouncedIndex`, in page order. `debouncedIndex` lags
 * behind the position, so that drawing a new neighbour never delays the turn itself.
 */
export function listPositionedPages(
  pages: ReaderPage[],
  position: ReadingPosition,
  debouncedIndex: number,
  layout: PageLayout,
): PositionedPage[] {
  const shownCount = layout.arrangement === 'spread' ? 2 : 1;
  return pages.flatMap((page, index) => {
    const offset = index - position.index;
    const visibility = getVisibility(offset, position.isHalfTurned, shownCount);
    const isNeighbour =
      index >= debouncedIndex - PREVIOUS_PAGE_COUNT &&
      index < debouncedIndex + shownCount + NEXT_PAGE_COUNT;
    if (!isInView(visibility) && !isNeighbour) return [];
    return {
      page,
      visibility,
      rect: getPageRect(page.size, offset > 0 ? 'right' : 'left', layout),
    };
  });
}
