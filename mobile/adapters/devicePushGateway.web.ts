import mitt from 'mitt';
import { type PushMessage, pushMessageSchema, type PushPermission } from '../src/ports/pushGateway';
import type * as Native from './devicePushGateway';
import { createReminderTimers } from './reminderTimers';

function readPermission(): PushPermission {
  // Safari on iOS has no Notification API outside installed web apps.
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const createDevicePushGateway: typeof Native.createDevicePushGateway = () => {
  const emitter = mitt<{ receive: PushMessage; open: PushMessage }>();
  const subscribeTo = (type: 'receive' | 'open') => (handler: (message: PushMessage) => void) => {
    emitter.on(type, handler);
    return (): void => emitter.off(type, handler);
  };

  // Absent on an insecure origin.
  const serviceWorker = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  // `notificationClick.js` posts the message of a notification that was tapped.
  serviceWorker?.addEventListener('message', ({ data }) => {
    const message = pushMessageSchema.safeParse(data);
    if (message.success) emitter.emit('open', message.data);
  });

  async function deliver(message: PushMessage): Promise<void> {
    if (readPermission() !== 'granted') return;
    const options = { body: message.body, tag: message.id, icon: '/icon-192.png', data: message };
    const registration = await serviceWorker?.getRegistration();
    // On phones the `Notification` constructor throws, and only a service worker can notify.
    if (!registration?.active) return;
    await registration.showNotification(message.title, options);
    emitter.emit('receive', message);
  }

  return {
    register: () => Promise.resolve(),
    permissionState: () => Promise.resolve(readPermission()),
    async requestPermission() {
      if (readPermission() === 'undetermined') await Notification.requestPermission();
    },
    deliver,
    scheduleReminders: createReminderTimers(deliver),
    async dismissNotifications() {
      const registration = await serviceWorker?.getRegistration();
      if (readPermission() !== 'granted' || !registration) return;
      for (const notification of await registration.getNotifications()) notification.close();
    },
    onReceive: subscribeTo('receive'),
    onOpen: subscribeTo('open'),
  };
};
