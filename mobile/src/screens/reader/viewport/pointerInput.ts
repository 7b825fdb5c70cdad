import type { Point } from '@ripieno/core/ink/geometry';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { type GestureTouchEvent, PointerType } from 'react-native-gesture-handler';

type StylusTest = (touchDownEvent: GestureTouchEvent) => boolean;

/** Returns a function that tells whether the pointer that has just landed is a stylus. */
export function useStylusTest(): StylusTest {
  return (event) => event.pointerType === PointerType.STYLUS;
}

type WheelHook = (
  viewRef: RefObject<View | null>,
  onWheel: (from: Point, to: Point, scale: number) => void,
) => void;

/** Reports a mouse wheel or trackpad as a pan or zoom. Phones have neither. */
export const useWheel: WheelHook = () => undefined;
