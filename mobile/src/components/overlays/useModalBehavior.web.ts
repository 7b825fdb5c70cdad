import { createFocusTrap } from 'focus-trap';
import { useEffect, useEffectEvent } from 'react';
import type * as Native from './useModalBehavior';

/** Keeps keyboard focus inside the panel, and dismisses it on Escape. */
export const useModalBehavior: typeof Native.useModalBehavior = ({ panelRef, onDismiss }) => {
  const handleEscape = useEffectEvent(() => {
    onDismiss();
    return false;
  });
  useEffect(() => {
    // In a browser, a View's ref is its DOM element.
    const panel = panelRef.current as unknown as HTMLElement;
    const trap = createFocusTrap(panel, {
      initialFocus: panel.contains(document.activeElement) ? false : panel,
      fallbackFocus: panel,
      allowOutsideClick: true,
      preventScroll: true,
      delayInitialFocus: false,
      escapeDeactivates: () => handleEscape(),
    }).activate();
    return () => void trap.deactivate();
  }, [panelRef]);
};
