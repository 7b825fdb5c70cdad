import { Linking } from 'react-native';

export function openNotificationSettings(): Promise<void> {
  return Linking.openSettings();
}
