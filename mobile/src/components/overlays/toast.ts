import Toast from 'react-native-toast-message';
import type { BannerProps } from '../Banner';
import type { ButtonAction } from '../Button';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

/** Confirms what just happened. `action` is typically "Undo". */
export function showToast(message: string, action?: ButtonAction): void {
  const props: BannerProps = {
    icon: 'checkmark-circle-outline',
    message,
    action: action && {
      label: action.label,
      onPress() {
        Toast.hide();
        return action.onPress();
      },
    },
  };
  Toast.show({
    type: 'banner',
    props,
    visibilityTime: action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

export function showErrorToast(message: string): void {
  const props: BannerProps = { icon: 'alert-circle-outline', message };
  Toast.show({ type: 'banner', props, visibilityTime: LONG_DURATION_MS });
}
