import AsyncStorage from '@react-native-async-storage/async-storage';
import { endpoints } from '@ripieno/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useQueueStore } from '../src/offline/queueStore';
import { usePreferencesStore } from '../src/stores/preferences';
import { launchApp, pushGateway, restartApp, standIn } from './support/app';
import { buildPage, event } from './support/records';

const pressAnswer = async (name) => fireEvent.press(await screen.findByRole('radio', { name }));
const listSentBodies = () =>
  standIn.listRequests(endpoints.saveRsvp).map((request) => request.body);
const waitForEmptyQueue = () =>
  waitFor(() => expect(useQueueStore.getState().pendingWrites).toEqual([]));

beforeEach(async () => {
  standIn.setResponse(endpoints.saveRsvp, ({ body }) => ({ ...event, myAnswer: body.answer }));
  await launchApp();
  await screen.findByText('Tutti rehearsal');
});

test('a refetch does not undo a pending answer', async () => {
  standIn.setFault({ kind: 'drop' }, endpoints.saveRsvp);
  await pressAnswer('Maybe');
  standIn.setResponse(endpoints.listEvents, buildPage({ ...event, title: 'Renamed' }));
  standIn.dropSockets();

  await screen.findByText('Renamed');
  expect(screen.getByRole('radio', { name: 'Maybe' })).toBeChecked();
});

test('queued writes survive a restart and are sent in order', async () => {
  standIn.setFault({ kind: 'drop' });
  await pressAnswer('Yes');
  await pressAnswer('No');
  await screen.findByText('Offline, 2 changes waiting');
  await restartApp();
  await screen.findByText('Offline, 2 changes waiting');
  standIn.setFault(null);

  await waitForEmptyQueue();
  const [first, second] = listSentBodies().slice(-2);
  expect([first.answer, second.answer]).toEqual(['yes', 'no']);
  expect(Date.parse(second.editedAt)).toBeGreaterThan(Date.parse(first.editedAt));
});

test.each([
  ['a dropped connection', { kind: 'drop' }],
  ['a captive portal', { kind: 'captivePortal' }],
  ['a 429', { kind: 'refuse', status: 429, message: 'Slow down.' }],
  ['a 503', { kind: 'refuse', status: 503, message: 'Unavailable.' }],
])('a write is retried with the same clientId after %s', async (_name, fault) => {
  standIn.setFault(fault, endpoints.saveRsvp);
  await pressAnswer('Yes');
  await waitFor(() => expect(listSentBodies()).not.toEqual([]));
  standIn.setFault(null, endpoints.saveRsvp);

  await waitForEmptyQueue();
  expect(listSentBodies()[1]).toEqual(listSentBodies()[0]);
  expect(useQueueStore.getState().refusedWrites).toEqual([]);
});

test('a refused write is reported and later writes continue', async () => {
  standIn.setFault({ kind: 'refuse', status: 422, message: 'Too late.' }, endpoints.saveRsvp);
  await pressAnswer('Yes');
  await screen.findByText('1 change not saved');
  expect(screen.getByRole('radio', { name: 'Yes' })).not.toBeChecked();

  standIn.setFault(null, endpoints.saveRsvp);
  await pressAnswer('No');
  await waitForEmptyQueue();
  expect(screen.getByRole('radio', { name: 'No' })).toBeChecked();
});

describe('when device storage fails', () => {
  const implementations = Object.fromEntries(
    ['getItem', 'setItem', 'removeItem'].map((name) => [
      name,
      AsyncStorage[name].getMockImplementation(),
    ]),
  );
  const failMethod = (name) =>
    AsyncStorage[name].mockRejectedValue(new Error('database or disk is full'));
  function restoreStorage() {
    for (const [name, implementation] of Object.entries(implementations))
      AsyncStorage[name].mockImplementation(implementation);
  }
  afterEach(restoreStorage);

  async function answerOnFullDevice() {
    standIn.setFault({ kind: 'drop' }, endpoints.saveRsvp);
    failMethod('setItem');
    await pressAnswer('Yes');
    await screen.findByText(/This device is full/);
  }

  test('a write that cannot be stored is reported and still sent', async () => {
    await answerOnFullDevice();
    standIn.setFault(null, endpoints.saveRsvp);
    await waitForEmptyQueue();
    expect(screen.getByRole('radio', { name: 'Yes' })).toBeChecked();
  });

  test('a write is stored once space is freed, and survives a restart', async () => {
    await answerOnFullDevice();
    restoreStorage();
    await waitFor(() => expect(useQueueStore.getState().isStorageFull).toBe(false));
    await restartApp();
    expect(await screen.findByRole('radio', { name: 'Yes' })).toBeChecked();
  });

  test('a sent write that cannot be deleted does not block later writes', async () => {
    failMethod('removeItem');
    await pressAnswer('Yes');
    await pressAnswer('No');
    await waitForEmptyQueue();
    expect(listSentBodies()).toMatchObject([{ answer: 'yes' }, { answer: 'no' }]);
  });

  test('cached values that Android cannot read back lose neither the session nor the queue', async () => {
    standIn.setFault({ kind: 'drop' }, endpoints.saveRsvp);
    await pressAnswer('Yes');
    await waitFor(() => expect(listSentBodies()).not.toEqual([]));
    AsyncStorage.getItem.mockImplementation(async (key) => {
      if (key.includes('/cache/')) throw new Error('Row too big to fit into CursorWindow');
      return implementations.getItem(key);
    });
    await restartApp();
    expect(await screen.findByRole('radio', { name: 'Yes' })).toBeChecked();
  });
});

const YEAR_MS = 365 * 24 * 3600 * 1000;

describe.each([
  ['ahead', YEAR_MS],
  ['behind', -YEAR_MS],
])('with the device clock a year %s', (_direction, errorMs) => {
  const getTrueTimeMs = Date.now;
  const misadjustClock = () => (Date.now = () => getTrueTimeMs() + errorMs);
  afterEach(() => {
    Date.now = getTrueTimeMs;
    usePreferencesStore.setState({ clockOffsetMs: 0 });
  });

  async function sendAnswer(name) {
    await pressAnswer(name);
    await waitForEmptyQueue();
    return Date.parse(listSentBodies().at(-1).editedAt);
  }

  test('an edit carries the server’s time once a response has arrived', async () => {
    misadjustClock();
    await sendAnswer('Yes');
    const editTimeMs = await sendAnswer('No');
    expect((editTimeMs - getTrueTimeMs()) / YEAR_MS).toBeCloseTo(0);
  });

  test('an edit after an offline restart is still later than the edit that it replaces', async () => {
    const firstEditTimeMs = await sendAnswer('Yes');
    standIn.setFault({ kind: 'drop' });
    misadjustClock();
    // Reloaded modules have no in-memory state, so they read device storage.
    await jest.isolateModulesAsync(async () => {
      await jest.requireActual('../src/api/serverClock').restoreServerTime();
      const { editedAt } = jest.requireActual('../src/offline/editStamps').createEditStamp();
      expect(Date.parse(editedAt)).toBeGreaterThanOrEqual(firstEditTimeMs);
    });
  });

  test('a reminder is due when the device’s clock reaches the right moment', async () => {
    misadjustClock();
    standIn.setResponse(endpoints.listMyEvents, buildPage({ ...event, myAnswer: 'yes' }));
    await restartApp();
    const leadMs = usePreferencesStore.getState().reminderLeadMinutes * 60_000;
    const dueAt = new Date(Date.parse(event.startsAt) - leadMs + errorMs);
    await waitFor(() =>
      expect(pushGateway.scheduleReminders).toHaveBeenLastCalledWith([
        expect.objectContaining({ dueAt }),
      ]),
    );
  });
});
