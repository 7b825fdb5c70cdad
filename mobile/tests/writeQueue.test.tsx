import AsyncStorage from '@react-native-async-storage/async-storage';
import { endpoints } from '@ripieno/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useQueueStore } from '../src/offline/queueStore';
import { launchApp, restartApp, standIn } from './support/app';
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
  await screen.findByText('Offline, 2 waiting');
  await restartApp();
  await screen.findByText('Offline, 2 waiting');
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

test('a write that a full device cannot store is reported and still sent', async () => {
  standIn.setFault({ kind: 'drop' }, endpoints.saveRsvp);
  const button = await screen.findByRole('radio', { name: 'Yes' });
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  fireEvent.press(button);
  await screen.findByText(/This device is full/);

  standIn.setFault(null, endpoints.saveRsvp);
  await waitForEmptyQueue();
  expect(button).toBeChecked();
});
