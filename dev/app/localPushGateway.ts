import AsyncStorage from '@react-native-async-storage/async-storage';
import { createReminderTimers } from '@ripieno/mobile/adapters/reminderTimers';
import { showToast } from '@ripieno/mobile/src/components/overlays/toast';
import type {
  PushGateway,
  PushMessage,
  PushPermission,
} from '@ripieno/mobile/src/ports/pushGateway';
import mitt from 'mitt';

/** Set this storage key to `denied` or `undetermined` to simulate those permission states. */
const PERMISSION_KEY = 'dev/pushPermission';

/** Shows notifications as toasts, and logs each registration and delivery to the console. */
export function createLocalPushGateway(): PushGateway {
  const emitter = mitt<{ receive: PushMessage; open: PushMessage }>();

  async function permissionState(): Promise<PushPermission> {
    const state = await AsyncStorage.getItem(PERMISSION_KEY);
    return state === 'denied' || state === 'undetermined' ? state : 'granted';
  }

  async function deliver(message: PushMessage): Promise<void> {
    if ((await permissionState()) !== 'granted') return;
    console.info(`[push] delivered ${message.title}`);
    showToast(message.title, { label: 'Open', onPress: () => emitter.emit('open', message) });
    emitter.emit('receive', message);
  }

  const replaceTimers = createReminderTimers(deliver);

  return {
    permissionState,
    register(token) {
      console.info(`[push] registered ${token}`);
      return Promise.resolve();
    },
    async requestPermission() {
      if ((await permissionState()) === 'undetermined')
        await AsyncStorage.setItem(PERMISSION_KEY, 'granted');
    },
    deliver,
    scheduleReminders(reminders) {
      console.info(`[push] ${reminders.length} reminders scheduled`);
      return replaceTimers(reminders);
    },
    // Its notifications are toasts, which the app hides itself.
    dismissNotifications: () => Promise.resolve(),
    onReceive(handler) {
      emitter.on('receive', handler);
      return () => emitter.off('receive', handler);
    },
    onOpen(handler) {
      emitter.on('open', handler);
      return () => emitter.off('open', handler);
    },
  };
}
