import type { Point } from '@ripieno/core/ink/geometry';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { type GestureTouchEvent, PointerType } from 'react-native-gesture-handler';

type StylusTest = (touchDownEvent: GestureTouchEvent) => boolean;

/** Returns a function that tells whether the pointer that has just landed is a stylus. */
export function useStylusTest(): StylusTest {
  return (event) => event.pointerType === PointerType.STYLUS;
}

type BrowserEventsHook = (
  viewRef: RefObject<View | null>,
  onWheel: (from: Point, to: Point, scale: number) => void,
) => void;

/** In a browser, suppresses its own touch actions and reports a wheel as a pan or zoom. */
export const useBrowserEvents: BrowserEventsHook = () => undefined;
