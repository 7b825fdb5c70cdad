import { confirmAction } from '../components/overlays/confirm';
import type * as Native from './openNotificationSettings';

/** A page cannot open the browser's settings, so it says where they are. */
export const openNotificationSettings: typeof Native.openNotificationSettings = async () => {
  const isConfirmed = await confirmAction({
    title: 'Allow notifications',
    message:
      'Open the site settings from the icon beside the address bar, set Notifications to Allow, and then reload.',
    confirmLabel: 'Reload',
    isDestructive: false,
  });
  if (isConfirmed) window.location.reload();
};
