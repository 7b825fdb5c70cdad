import type { Point } from '@ripieno/core/ink/geometry';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { DEFAULT_FRAMING, type Framing, limitFraming, moveFraming } from './framing';
import type { Rect } from './pageLayout';
import type { FramingGesture } from './pointerGestures';

/** Long enough that the steps of a wheel zoom cause one redraw. */
const COMMIT_DEBOUNCE_MS = 80;
/** The rest of the screen overlaps, so that a system cut by its edge is seen whole. */
const SCROLL_FRACTION = 0.75;

export interface FramingControl {
  /** Updated during a gesture without a React render. */
  animatedFraming: SharedValue<Framing>;
  /** The zoom at which pages are drawn. It changes when a gesture ends. */
  committedZoom: number;
  getFraming: () => Framing;
  startGesture: () => FramingGesture;
  setZoom: (zoom: number) => void;
  /** Scrolls by most of a screen. Returns false when the page's edge was in view already. */
  scrollScreen: (direction: 1 | -1) => boolean;
  /** Shows that edge of the content of the next render. */
  scrollToEdge: (edge: 'top' | 'bottom') => void;
}

/** The zoom and pan of `content` within `area`. A page turn leaves them as they are. */
export function useFraming(area: Rect, content: Rect): FramingControl {
  const framingRef = useRef(DEFAULT_FRAMING);
  const commitTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const animatedFraming = useSharedValue(DEFAULT_FRAMING);
  const [committedZoom, setCommittedZoom] = useState(1);

  function setFraming(requested: Framing): Framing {
    const previous = framingRef.current;
    const framing = limitFraming(requested, area, content);
    if (framing.zoom !== previous.zoom || framing.x !== previous.x || framing.y !== previous.y) {
      framingRef.current = framing;
      animatedFraming.set(framing);
    }
    return framing;
  }

  function commitZoom(): void {
    clearTimeout(commitTimerRef.current);
    commitTimerRef.current = setTimeout(
      () => setCommittedZoom(framingRef.current.zoom),
      COMMIT_DEBOUNCE_MS,
    );
  }

  // Any render may have changed the limits.
  useLayoutEffect(() => void setFraming(framingRef.current));
  useEffect(() => () => clearTimeout(commitTimerRef.current), []);

  return {
    animatedFraming,
    committedZoom,
    getFraming: () => framingRef.current,

    startGesture() {
      const initial = framingRef.current;
      return {
        move: (from, to, scale) => setFraming(moveFraming(initial, from, to, scale)).x - initial.x,
        commit: commitZoom,
        discard: () => void setFraming(initial),
      };
    },

    setZoom(zoom) {
      const center: Point = [area.x + area.width / 2, area.y + area.height / 2];
      const scale = zoom / framingRef.current.zoom;
      setCommittedZoom(setFraming(moveFraming(framingRef.current, center, center, scale)).zoom);
    },

    scrollScreen(direction) {
      const initial = framingRef.current;
      const y = initial.y - direction * area.height * SCROLL_FRACTION;
      return Math.abs(setFraming({ ...initial, y }).y - initial.y) >= 1;
    },

    scrollToEdge(edge) {
      framingRef.current = { ...framingRef.current, y: edge === 'top' ? Infinity : -Infinity };
    },
  };
}
