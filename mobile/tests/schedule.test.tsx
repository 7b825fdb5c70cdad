import { endpoints } from '@ripieno/core';
import { cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { rootNavigationRef } from '../src/navigation/rootNavigationRef';
import { signOut } from '../src/services/session';
import { launchApp, pushGateway, restartApp, standIn } from './support/app';
import { buildPage, event, formatHoursFromNow, group } from './support/records';

const TWO_HOURS_MS = 7_200_000;
const attendedEvent = { ...event, myAnswer: 'yes', address: 'Salisbury Road' };
const expectedReminder = {
  dueAt: new Date(Date.parse(event.startsAt) - TWO_HOURS_MS),
  message: expect.objectContaining({
    title: 'Coming up: Tutti rehearsal',
    link: `/events/${event.id}`,
  }),
};

const waitForReminders = (expected) =>
  waitFor(() => expect(pushGateway.scheduleReminders).toHaveBeenLastCalledWith(expected));

function setEvent(changes) {
  for (const endpoint of [endpoints.listEvents, endpoints.listMyEvents]) {
    standIn.setResponse(endpoint, buildPage({ ...attendedEvent, ...changes }));
  }
  standIn.sendMessage({ type: 'invalidate', topics: ['events'] });
}

beforeEach(async () => {
  setEvent({});
  await launchApp();
  await waitForReminders([expectedReminder]);
});

test('a call time moves the reminder', async () => {
  setEvent({ callAt: expectedReminder.dueAt.toISOString() });
  await waitForReminders([
    { ...expectedReminder, dueAt: new Date(expectedReminder.dueAt - TWO_HOURS_MS) },
  ]);
});

test('a cancellation removes the reminder', async () => {
  setEvent({ isCancelled: true });
  await waitForReminders([]);
});

test('an unsent no removes the reminder', async () => {
  standIn.setFault({ kind: 'drop' }, endpoints.saveRsvp);
  fireEvent.press(await screen.findByRole('radio', { name: 'No' }));
  await waitForReminders([]);
});

test('signing out clears the reminders', async () => {
  await signOut();
  await waitForReminders([]);
});

test('signing out dismisses the notifications that were delivered', async () => {
  await signOut();
  await waitFor(() => expect(pushGateway.dismissNotifications).toHaveBeenCalled());
});

test('closing the app keeps the reminders', async () => {
  await cleanupAsync();
  expect(pushGateway.scheduleReminders).toHaveBeenLastCalledWith([expectedReminder]);
});

test('after a restart with no signal, an event’s address opens the maps app', async () => {
  await screen.findByText('Tutti rehearsal');
  standIn.setFault({ kind: 'drop' });
  await restartApp();
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  fireEvent.press(await screen.findByText('Tutti rehearsal'));
  fireEvent.press(await screen.findByRole('button', { name: 'Map' }));
  expect(Linking.openURL).toHaveBeenCalledWith(
    `maps://?q=${encodeURIComponent('St Anne’s Hall, Salisbury Road')}`,
  );
});

describe('once the next event has started', () => {
  const queryRollCallButton = () => screen.queryByRole('button', { name: 'Take attendance' });

  beforeEach(async () => {
    setEvent({ startsAt: formatHoursFromNow(-1) });
    await waitFor(() => expect(queryRollCallButton()).toBeOnTheScreen());
  });

  test('a manager opens its roll call from Home', () => {
    fireEvent.press(queryRollCallButton());
    expect(rootNavigationRef.getCurrentRoute()).toMatchObject({
      name: 'RollCall',
      params: { eventId: event.id },
    });
  });

  test('Home does not offer a member the roll call', async () => {
    standIn.setResponse(endpoints.listMyGroups, buildPage({ ...group, role: 'member' }));
    standIn.sendMessage({ type: 'invalidate', topics: ['groups'] });
    await waitFor(() => expect(queryRollCallButton()).not.toBeOnTheScreen());
    expect(screen.getByText('Tutti rehearsal')).toBeOnTheScreen();
  });
});
