import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { openNotificationSettings } from '../../navigation/openNotificationSettings';
import { usePushPermission } from '../../services/pushPermission';

export function PermissionBanner(): ReactNode {
  const { permission, requestPermission } = usePushPermission();
  if (permission === 'undetermined') {
    return (
      <Banner
        icon="notifications-outline"
        message="Hear straight away when a rehearsal changes."
        action={{ label: 'Turn on', onPress: requestPermission }}
      />
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message="Notifications are off. Updates still arrive in your inbox."
      action={{ label: 'Settings', onPress: openNotificationSettings }}
    />
  );
}
