import AsyncStorage from '@react-native-async-storage/async-storage';
import { endpoints } from '@ripieno/core';
import { StandInServer } from '@ripieno/test/standInServer';
import { timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure, render } from '@testing-library/react-native';
import { App } from '../../src/App';
import { credentialStorage } from '../../src/offline/credentialStorage';
import { closeAccount } from '../../src/services/session';
import { useConnectionStore } from '../../src/stores/connection';
import { deviceFiles } from './blobUtil';
import { buildPage, event, group, user } from './records';

configure({ asyncUtilTimeout: 20_000 });

// Node warns about a longer delay, which occurs when a test sets the clock back a year.
const MAX_DELAY_MS = 2 ** 31 - 1;

// An unused query is garbage-collected by a ten-minute timer, which must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, Math.min(delayMs, MAX_DELAY_MS)).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

/** By default it answers for one manager with one group and one event. */
export const standIn = new StandInServer();

export const pushGateway = {
  register: jest.fn(async () => {}),
  permissionState: jest.fn(async () => 'granted'),
  requestPermission: jest.fn(async () => {}),
  deliver: jest.fn(async () => {}),
  scheduleReminders: jest.fn(async () => {}),
  dismissNotifications: jest.fn(async () => {}),
  onReceive: jest.fn(() => () => {}),
  onOpen: jest.fn(() => () => {}),
};

beforeAll(async () => {
  process.env.EXPO_PUBLIC_API_URL = await standIn.start();
});

beforeEach(() => {
  // Responses arrive over a real connection at any moment, so updates cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  standIn.reset();
  standIn.setResponse(endpoints.getUser, user);
  standIn.setResponse(endpoints.updateUser, user);
  standIn.setResponse(endpoints.listMyGroups, buildPage(group));
  standIn.setResponse(endpoints.listEvents, buildPage(event));
  useConnectionStore.setState({ isOnline: true });
});

afterEach(async () => {
  await cleanupAsync();
  await closeAccount();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

afterAll(() => standIn.stop());

export async function launchApp({ isSignedIn = true } = {}) {
  if (isSignedIn)
    await credentialStorage.write(JSON.stringify({ token: 'token', userId: user.id }));
  render(<App pushGateway={pushGateway} />);
}

/** Discards everything in memory and launches again from what the device has stored. */
export async function restartApp() {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const storedFiles = [...deviceFiles];
  await cleanupAsync();
  await closeAccount();
  await AsyncStorage.multiSet(storedEntries);
  for (const [path, content] of storedFiles) deviceFiles.set(path, content);
  await launchApp();
}
