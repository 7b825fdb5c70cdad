import Toast from 'react-native-toast-message';
import { announceToVoiceOver } from '../announceToVoiceOver';
import type { BannerProps } from '../Banner';
import type { ButtonAction } from '../Button';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

function showBanner(props: BannerProps, visibilityTime: number): void {
  Toast.show({ type: 'banner', props, visibilityTime });
  announceToVoiceOver(props.message);
}

export function hideToast(): void {
  Toast.hide();
}

/** Confirms what just happened. `action` is typically "Undo". */
export function showToast(message: string, action?: ButtonAction): void {
  const props: BannerProps = {
    icon: 'checkmark-circle-outline',
    message,
    action: action && {
      label: action.label,
      onPress() {
        hideToast();
        return action.onPress();
      },
    },
  };
  showBanner(props, action ? LONG_DURATION_MS : SHORT_DURATION_MS);
}

export function showErrorToast(message: string): void {
  showBanner({ icon: 'alert-circle-outline', message }, LONG_DURATION_MS);
}
