import { randomUUID } from 'node:crypto';
import { createDevicePushGateway } from '../adapters/devicePushGateway.web';

const message = { id: randomUUID(), groupId: null, title: 'Coming up', body: '', link: '/inbox' };
const registration = { active: {}, showNotification: jest.fn() };
const serviceWorker = { getRegistration: async () => registration, addEventListener: jest.fn() };

// As in Chrome on Android, `Notification` reports the permission but cannot be constructed.
Object.assign(globalThis, { Notification: { permission: 'granted' } });
Object.defineProperty(globalThis, 'navigator', { value: { serviceWorker } });

test('a message is shown by the service worker', async () => {
  await createDevicePushGateway().deliver(message);
  expect(registration.showNotification).toHaveBeenCalledWith(
    message.title,
    expect.objectContaining({ data: message }),
  );
});

test('a tap that the service worker reports opens the message', () => {
  const handleOpen = jest.fn();
  createDevicePushGateway().onOpen(handleOpen);
  const [, handleWorkerMessage] = serviceWorker.addEventListener.mock.lastCall;
  handleWorkerMessage({ data: message });
  expect(handleOpen).toHaveBeenCalledWith(message);
});

test('dismissing closes the service worker’s notifications', async () => {
  const notification = { close: jest.fn() };
  registration.getNotifications = async () => [notification];
  await createDevicePushGateway().dismissNotifications();
  expect(notification.close).toHaveBeenCalled();
});
