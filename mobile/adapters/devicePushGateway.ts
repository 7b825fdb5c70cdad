import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import {
  type PushGateway,
  type PushHandler,
  type PushMessage,
  type PushPermission,
  pushMessageSchema,
  type Reminder,
} from '../src/ports/pushGateway';

const CHANNEL_ID = 'updates';
/** iOS keeps only this many pending notifications for an app. */
const MAX_REMINDER_COUNT = 64;
/** iOS rounds a trigger down to the second and rejects one that is not in the future. */
const MIN_REMINDER_DELAY_MS = 2000;

/** Android shows its permission prompt only once a channel exists. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Group updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** `status` is not used, because Android 13 reports `denied` before the user has been asked. */
async function readPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function forwardMessage(notification: Notifications.Notification, handler: PushHandler): void {
  const message = pushMessageSchema.safeParse(notification.request.content.data);
  if (message.success) handler(message.data);
}

async function scheduleMessage(
  message: PushMessage,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: message.id,
    content: { title: message.title, body: message.body, data: message, sound: true },
    trigger,
  });
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if ((await readPermission()) !== 'granted') return;
  for (const { message, dueAt } of reminders.slice(0, MAX_REMINDER_COUNT)) {
    if (dueAt.getTime() < Date.now() + MIN_REMINDER_DELAY_MS) continue;
    await scheduleMessage(message, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: dueAt,
      channelId: CHANNEL_ID,
    });
  }
}

export function createDevicePushGateway(): PushGateway {
  let latestReminders: Reminder[] = [];
  let lastReplacement = Promise.resolve();

  /** Replacements run in turn, so that an earlier one cannot add reminders after a sign-out. */
  function scheduleReminders(reminders: Reminder[]): Promise<void> {
    latestReminders = reminders;
    const runReplacement = (): Promise<void> => replaceReminders(reminders);
    lastReplacement = lastReplacement.then(runReplacement, runReplacement);
    return lastReplacement;
  }

  // Without a handler, the system hides notifications while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner for a silent notification.
        shouldPlaySound: Platform.OS === 'android',
        shouldSetBadge: false,
      }),
  });

  return {
    register: ensureChannel,
    permissionState: readPermission,
    async requestPermission() {
      await ensureChannel();
      await Notifications.requestPermissionsAsync();
      await scheduleReminders(latestReminders);
    },
    scheduleReminders,
    dismissNotifications: Notifications.dismissAllNotificationsAsync,
    async deliver(message) {
      if ((await readPermission()) !== 'granted') return;
      await scheduleMessage(message, Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null);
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
