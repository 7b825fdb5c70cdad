import { useEffect, useEffectEvent, useRef } from 'react';
import type * as Native from './pointerInput';

const WHEEL_PIXELS_PER_DOUBLING = 140;

/** Gesture Handler reports only the first pointer's type, which would be the resting palm's. */
export const useStylusTest: typeof Native.useStylusTest = () => {
  const pointerTypeRef = useRef('');
  useEffect(() => {
    const recordPointerType = (event: PointerEvent): void => {
      pointerTypeRef.current = event.pointerType;
    };
    window.addEventListener('pointerdown', recordPointerType, true);
    return () => window.removeEventListener('pointerdown', recordPointerType, true);
  }, []);
  return () => pointerTypeRef.current === 'pen';
};

export const useBrowserEvents: typeof Native.useBrowserEvents = (viewRef, onWheel) => {
  const handleWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    const { offsetX: x, offsetY: y, deltaX, deltaY } = event;
    // Browsers report a trackpad pinch as a wheel with the control key.
    if (event.ctrlKey) onWheel([x, y], [x, y], 2 ** (-deltaY / WHEEL_PIXELS_PER_DOUBLING));
    else onWheel([x, y], [x - deltaX, y - deltaY], 1);
  });
  useEffect(() => {
    // In a browser, a View's ref is its DOM element.
    const element = viewRef.current as unknown as HTMLElement;
    const controller = new AbortController();
    const options = { passive: false, signal: controller.signal };
    element.addEventListener('wheel', (event) => handleWheel(event), options);
    // The click that follows a tap would land on the sheet or bar that the tap has just opened.
    element.addEventListener('touchstart', (event) => event.preventDefault(), options);
    return () => controller.abort();
  }, [viewRef]);
};
