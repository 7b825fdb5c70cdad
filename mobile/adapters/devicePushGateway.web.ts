import mitt from 'mitt';
import type { PushMessage, PushPermission } from '../src/ports/pushGateway';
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

  function deliver(message: PushMessage): Promise<void> {
    if (readPermission() === 'granted') {
      const notification = new Notification(message.title, {
        body: message.body,
        tag: message.id,
      });
      notification.onshow = () => emitter.emit('receive', message);
      notification.onclick = () => {
        window.focus();
        emitter.emit('open', message);
      };
    }
    return Promise.resolve();
  }

  return {
    register: () => Promise.resolve(),
    permissionState: () => Promise.resolve(readPermission()),
    async requestPermission() {
      if (readPermission() === 'undetermined') await Notification.requestPermission();
    },
    deliver,
    scheduleReminders: createReminderTimers(deliver),
    onReceive: subscribeTo('receive'),
    onOpen: subscribeTo('open'),
  };
};
