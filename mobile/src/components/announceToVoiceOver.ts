import { AccessibilityInfo, Platform } from 'react-native';

/** iOS has no live regions, which announce the same text on Android and in browsers. */
export function announceToVoiceOver(message: string): void {
  if (Platform.OS !== 'ios') return;
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
