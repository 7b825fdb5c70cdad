import type { ScorePage } from '@ripieno/core/contracts/annotations';
import { useRef, useState } from 'react';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { saveLastPage } from '../../../services/lastPages';
import { findPageIndex, type ReaderPage } from '../readerPages';
import {
  getTurnedPosition,
  normalizePosition,
  type PageLayout,
  type ReadingPosition,
} from './pageLayout';
import {
  getBoundingRect,
  isInView,
  listPositionedPages,
  type PositionedPage,
} from './positionedPages';
import { type FramingControl, useFraming } from './useFraming';

const NEIGHBOUR_DELAY_MS = 60;

export interface Paging {
  positionedPages: PositionedPage[];
  shownPages: PositionedPage[];
  framing: FramingControl;
  canTurn: (direction: 1 | -1) => boolean;
  turnPage: (direction: 1 | -1) => void;
  /** Like `turnPage`, but first shows the rest of a page that is fitted to the width. */
  advanceView: (direction: 1 | -1) => void;
  showPage: (target: ScorePage) => void;
}

/** The position is kept as a part and a page, so it holds while other parts' files load. */
export function usePaging(pages: ReaderPage[], initialPage: ScorePage, layout: PageLayout): Paging {
  const { arrangement, area } = layout;
  const [requested, setRequested] = useState({ ...initialPage, isHalfTurned: false });
  // Two pedal presses can arrive before the first has rendered.
  const requestedRef = useRef(requested);

  function resolvePosition({ isHalfTurned, ...scorePage }: typeof requested): ReadingPosition {
    const index = findPageIndex(pages, scorePage);
    return normalizePosition({ index, isHalfTurned }, arrangement, pages.length);
  }

  const position = resolvePosition(requested);
  const debouncedIndex = useDebouncedValue(position.index, NEIGHBOUR_DELAY_MS);
  const positionedPages = listPositionedPages(pages, position, debouncedIndex, layout);
  const shownPages = positionedPages.filter(({ visibility }) => isInView(visibility));
  const framing = useFraming(area, getBoundingRect(shownPages.map(({ rect }) => rect)));

  function requestPage({ partScoreId, page }: ScorePage, isHalfTurned: boolean): void {
    requestedRef.current = { partScoreId, page, isHalfTurned };
    setRequested(requestedRef.current);
    saveLastPage({ partScoreId, page });
  }

  function turnPage(direction: 1 | -1): void {
    const latestPosition = resolvePosition(requestedRef.current);
    const nextPosition = getTurnedPosition(latestPosition, direction, arrangement, pages.length);
    const page = nextPosition && pages[nextPosition.index];
    if (!page) return;
    const { partScoreId } = requestedRef.current;
    // A part that has been played to its end reopens at its start.
    if (page.partScoreId !== partScoreId) saveLastPage({ partScoreId, page: 1 });
    if (arrangement === 'fitWidth') framing.scrollToEdge(direction === 1 ? 'top' : 'bottom');
    requestPage(page, nextPosition.isHalfTurned);
  }

  return {
    positionedPages,
    shownPages,
    framing,
    turnPage,
    canTurn: (direction) =>
      getTurnedPosition(position, direction, arrangement, pages.length) !== null,
    advanceView(direction) {
      const hasScrolled = arrangement === 'fitWidth' && framing.scrollScreen(direction);
      if (!hasScrolled) turnPage(direction);
    },
    showPage(target) {
      if (arrangement === 'fitWidth') framing.scrollToEdge('top');
      requestPage(target, false);
    },
  };
}
