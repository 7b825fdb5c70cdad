import { clamp } from '@ripieno/core/rules/numbers';
import type { ScrollView } from 'react-native';

const EDGE_HEIGHT = 64;
const MAX_STEP = 12;
const STEP_INTERVAL_MS = 16;

interface Drag {
  /** The pointer's position in the window. */
  absoluteY: number;
  translationY: number;
  /** Scrolling stops once the dragged view has moved this far from where it started. */
  minTranslationY: number;
  maxTranslationY: number;
  /** Receives `translationY` plus the distance scrolled, after each pointer move and each scroll. */
  onMove: (translationY: number) => void;
}

export interface DragScroller {
  setScrollView: (scrollView: ScrollView | null) => void;
  setOffset: (offsetY: number) => void;
  updateDrag: (drag: Drag) => void;
  /** Returns the distance scrolled during the drag. */
  endDrag: () => number;
}

/** Negative near the top of the viewport and positive near its bottom; larger nearer the edge. */
function getScrollStep(pointerY: number, viewportHeight: number): number {
  const getEdgeDepth = (distance: number): number => clamp(1 - distance / EDGE_HEIGHT, 0, 1);
  return Math.round(MAX_STEP * (getEdgeDepth(viewportHeight - pointerY) - getEdgeDepth(pointerY)));
}

/** Scrolls a scroll view while a drag inside it is held near its top or bottom edge. */
export function createDragScroller(): DragScroller {
  let scrollView: ScrollView | null = null;
  let offsetY = 0;
  let startOffsetY = 0;
  let activeDrag: Drag | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;

  const getTranslationY = (drag: Drag): number => drag.translationY + offsetY - startOffsetY;

  function scrollNearEdge(): void {
    scrollView?.getNativeScrollRef()?.measureInWindow((_left, top, _width, height) => {
      if (!activeDrag) return;
      const step = getScrollStep(activeDrag.absoluteY - top, height);
      const translationY = getTranslationY(activeDrag);
      const canMoveUp = step < 0 && translationY > activeDrag.minTranslationY;
      const canMoveDown = step > 0 && translationY < activeDrag.maxTranslationY;
      if (canMoveUp || canMoveDown) scrollView?.scrollTo({ y: offsetY + step, animated: false });
    });
  }

  return {
    setScrollView(view) {
      scrollView = view;
    },
    setOffset(nextOffsetY) {
      offsetY = nextOffsetY;
      activeDrag?.onMove(getTranslationY(activeDrag));
    },
    updateDrag(drag) {
      if (!activeDrag) {
        startOffsetY = offsetY;
        timer = setInterval(scrollNearEdge, STEP_INTERVAL_MS);
      }
      activeDrag = drag;
      drag.onMove(getTranslationY(drag));
    },
    endDrag() {
      const distance = activeDrag ? offsetY - startOffsetY : 0;
      clearInterval(timer);
      activeDrag = null;
      return distance;
    },
  };
}
