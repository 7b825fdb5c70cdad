import type { PushGateway } from '../src/ports/pushGateway';

/** `setTimeout` fires at once when its delay is longer than this. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Reminders for a platform that cannot schedule notifications. They fire only while the app runs. */
export function createReminderTimers(
  deliver: PushGateway['deliver'],
): PushGateway['scheduleReminders'] {
  let timers: ReturnType<typeof setTimeout>[] = [];
  return (reminders) => {
    for (const timer of timers) clearTimeout(timer);
    timers = reminders
      .map(({ message, dueAt }) => ({ message, delayMs: dueAt.getTime() - Date.now() }))
      .filter(({ delayMs }) => delayMs > 0 && delayMs <= MAX_TIMEOUT_MS)
      .map(({ message, delayMs }) => setTimeout(() => void deliver(message), delayMs));
    return Promise.resolve();
  };
}
