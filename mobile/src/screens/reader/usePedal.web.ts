import { useEffect, useEffectEvent } from 'react';
import { PEDAL_DIRECTIONS } from './pedalKeys';
import type * as Native from './usePedal';

export const usePedal: typeof Native.usePedal = (isEnabled, onTurn) => {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const direction = PEDAL_DIRECTIONS[event.code];
    if (!direction || event.altKey || event.ctrlKey || event.metaKey) return;
    // The key must neither scroll nor press the button that has the focus.
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) onTurn(direction);
  });
  useEffect(() => {
    if (!isEnabled) return;
    const forwardKeyDown = (event: KeyboardEvent): void => handleKeyDown(event);
    window.addEventListener('keydown', forwardKeyDown, true);
    return () => window.removeEventListener('keydown', forwardKeyDown, true);
  }, [isEnabled]);
};
