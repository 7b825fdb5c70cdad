import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { type PushGateway, type PushHandler, pushMessageSchema } from '../src/ports/pushGateway';

const CHANNEL_ID = 'updates';

/** Android shows its permission prompt only once a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Group updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function forwardMessage(notification: Notifications.Notification, handler: PushHandler): void {
  const message = pushMessageSchema.safeParse(notification.request.content.data);
  if (message.success) handler(message.data);
}

export function createDevicePushGateway(): PushGateway {
  // Without a handler, the system hides notifications while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  return {
    register: ensureChannel,
    permissionState: async () => (await Notifications.getPermissionsAsync()).status,
    async requestPermission() {
      await ensureChannel();
      await Notifications.requestPermissionsAsync();
    },
    async deliver(message) {
      if (!(await Notifications.getPermissionsAsync()).granted) return;
      await Notifications.scheduleNotificationAsync({
        identifier: message.id,
        content: { title: message.title, body: message.body, data: message },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    },
    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        forwardMessage(notification, handler),
      );
      return () => subscription.remove();
    },
    onOpen(handler) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        forwardMessage(response.notification, handler);
      }
      // A tap that launched the app happened before any listener existed.
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
