import { useKeyEventListener } from 'expo-key-event';
import { PEDAL_DIRECTIONS } from './pedalKeys';

/** A Bluetooth pedal is a keyboard. A held pedal turns once. */
export function usePedal(isEnabled: boolean, onTurn: (direction: 1 | -1) => void): void {
  useKeyEventListener(
    ({ key, repeat }) => {
      const direction = PEDAL_DIRECTIONS[key];
      if (isEnabled && direction && !repeat) onTurn(direction);
    },
    // Listening takes the keyboard focus, so it starts again after a text field has had it.
    // `repeat` is reported only with `captureModifiers`.
    { listenOnMount: isEnabled, captureModifiers: true },
  );
}
