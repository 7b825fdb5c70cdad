import { type RefObject, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, type View } from 'react-native';

/** While mounted, the system's dismiss key calls `onDismiss` instead of leaving the screen. */
export function useModalBehavior({
  onDismiss,
}: {
  panelRef: RefObject<View | null>;
  onDismiss: () => void;
}): void {
  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
