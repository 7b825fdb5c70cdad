import * as Notifications from 'expo-notifications';
import { createDevicePushGateway } from '../adapters/devicePushGateway';
import { createReminderTimers } from '../adapters/reminderTimers';

const mockDevice = { isGranted: true, canAskAgain: true, pendingIds: [] };

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => {},
  getPermissionsAsync: async () => ({
    granted: mockDevice.isGranted,
    canAskAgain: mockDevice.canAskAgain,
    status: mockDevice.isGranted ? 'granted' : 'denied',
  }),
  requestPermissionsAsync: async () => void (mockDevice.isGranted = true),
  cancelAllScheduledNotificationsAsync: async () => void (mockDevice.pendingIds = []),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) =>
    mockDevice.pendingIds.push(identifier),
  ),
}));

const HOUR_MS = 3_600_000;

const buildReminder = (hoursFromNow) => ({
  dueAt: new Date(Date.now() + hoursFromNow * HOUR_MS),
  message: { id: String(hoursFromNow), groupId: null, title: 'Coming up', body: '', link: '/' },
});

describe('the device gateway', () => {
  let gateway;
  beforeEach(() => {
    Object.assign(mockDevice, { isGranted: true, canAskAgain: true, pendingIds: [] });
    gateway = createDevicePushGateway();
  });

  test('reads Android’s “denied” before the first prompt as undetermined', async () => {
    mockDevice.isGranted = false;
    expect(await gateway.permissionState()).toBe('undetermined');
  });

  test('reports a denial once the system no longer prompts', async () => {
    Object.assign(mockDevice, { isGranted: false, canAskAgain: false });
    expect(await gateway.permissionState()).toBe('denied');
  });

  test('schedules a reminder for its date', async () => {
    const reminder = buildReminder(1);
    await gateway.scheduleReminders([reminder]);
    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
      content: { data: reminder.message, sound: true },
      trigger: { type: 'date', date: reminder.dueAt },
    });
  });

  test('schedules only the earliest 64 reminders', async () => {
    const hours = Array.from({ length: 100 }, (_, index) => index + 1);
    await gateway.scheduleReminders(hours.map(buildReminder));
    expect(mockDevice.pendingIds).toEqual(hours.slice(0, 64).map(String));
  });

  test('skips a reminder that is already due', async () => {
    await gateway.scheduleReminders([buildReminder(0), buildReminder(1)]);
    expect(mockDevice.pendingIds).toEqual(['1']);
  });

  test('leaves nothing when it is cleared during an earlier call', async () => {
    await Promise.all([
      gateway.scheduleReminders([buildReminder(1)]),
      gateway.scheduleReminders([]),
    ]);
    expect(mockDevice.pendingIds).toEqual([]);
  });

  test('schedules the reminders once permission is granted', async () => {
    mockDevice.isGranted = false;
    await gateway.scheduleReminders([buildReminder(1)]);
    expect(mockDevice.pendingIds).toEqual([]);
    await gateway.requestPermission();
    expect(mockDevice.pendingIds).toEqual(['1']);
  });
});

describe('reminder timers', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('deliver only the due reminders of the latest list', async () => {
    const deliver = jest.fn();
    const scheduleReminders = createReminderTimers(deliver);
    await scheduleReminders([buildReminder(1)]);
    await scheduleReminders([buildReminder(2), buildReminder(3), buildReminder(24 * 60)]);
    jest.advanceTimersByTime(2 * HOUR_MS);
    expect(deliver.mock.calls).toEqual([[buildReminder(2).message]]);
  });
});
