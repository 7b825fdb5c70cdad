import type { Point, Size } from '@ripieno/core/ink/geometry';
import { clamp } from '@ripieno/core/rules/numbers';

const SPREAD_GAP = 6;

export interface Rect extends Size {
  x: number;
  y: number;
}

export type Arrangement = 'single' | 'halfTurns' | 'spread' | 'fitWidth';

export interface PageLayout {
  arrangement: Arrangement;
  /** The part of the screen that pages are fitted into. */
  area: Rect;
  /** Pages are centred on this line where `area` allows, so that a toolbar moves them least. */
  centerY: number;
}

export interface ReadingPosition {
  /** The index of the first page in view. */
  index: number;
  /** The top half already shows the next page. */
  isHalfTurned: boolean;
}

export function containsPoint({ x, y, width, height }: Rect, point: Point): boolean {
  return point[0] >= x && point[0] <= x + width && point[1] >= y && point[1] <= y + height;
}

/** Where a page lies before any zoom. `side` matters only in a spread. */
export function getPageRect(pageSize: Size, side: 'left' | 'right', layout: PageLayout): Rect {
  const { arrangement, area, centerY } = layout;
  const isSpread = arrangement === 'spread';
  const widthScale = (isSpread ? (area.width - SPREAD_GAP) / 2 : area.width) / pageSize.width;
  const scale =
    arrangement === 'fitWidth' ? widthScale : Math.min(widthScale, area.height / pageSize.height);
  const [width, height] = [pageSize.width * scale, pageSize.height * scale];

  const centerX = area.x + area.width / 2;
  const spreadX = side === 'left' ? centerX - SPREAD_GAP / 2 - width : centerX + SPREAD_GAP / 2;
  const maxY = Math.max(area.y, area.y + area.height - height);
  return {
    x: isSpread ? spreadX : centerX - width / 2,
    y: clamp(centerY - height / 2, area.y, maxY),
    width,
    height,
  };
}

function getLastIndex(arrangement: Arrangement, pageCount: number): number {
  return pageCount - (arrangement === 'spread' ? 2 : 1);
}

/** The nearest position that `arrangement` can show. */
export function normalizePosition(
  { index, isHalfTurned }: ReadingPosition,
  arrangement: Arrangement,
  pageCount: number,
): ReadingPosition {
  const lastIndex = getLastIndex(arrangement, pageCount);
  return {
    index: clamp(index, 0, lastIndex),
    isHalfTurned: isHalfTurned && arrangement === 'halfTurns' && index < lastIndex,
  };
}

/** The position after one turn, or null at either end. A spread also moves by one page. */
export function getTurnedPosition(
  { index, isHalfTurned }: ReadingPosition,
  direction: 1 | -1,
  arrangement: Arrangement,
  pageCount: number,
): ReadingPosition | null {
  const step = arrangement === 'halfTurns' ? 0.5 : 1;
  const offset = index + (isHalfTurned ? 0.5 : 0) + direction * step;
  const lastIndex = getLastIndex(arrangement, pageCount);
  if (offset < 0 || offset > lastIndex) return null;
  return { index: Math.floor(offset), isHalfTurned: !Number.isInteger(offset) };
}
