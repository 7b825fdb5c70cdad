import { type RefObject, useEffect } from 'react';
import { Keyboard, type View } from 'react-native';
import { useAndroidBack } from '../../hooks/useSystemBack';

/** While mounted, the system's dismiss key calls `onDismiss` instead of leaving the screen. */
export function useModalBehavior({
  onDismiss,
}: {
  panelRef: RefObject<View | null>;
  onDismiss: () => void;
}): void {
  useAndroidBack(onDismiss);
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
}
