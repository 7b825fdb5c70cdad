import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { endpoints } from '@ripieno/core';
import { getEndpointKey } from '@ripieno/core/contracts/endpoint';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { rootNavigationRef } from '../src/navigation/rootNavigationRef';
import { launchApp, restartApp, standIn } from './support/app';
import { buildPage, event, formatHoursFromNow } from './support/records';

const [tom, hana] = ['Tom Ellis', 'Hana Novák'].map((displayName) => ({
  userId: randomUUID(),
  displayName,
  part: 'Violin II',
  answer: null,
  reason: null,
  isCalled: true,
  hasJoinedLater: false,
}));

const endedEvent = { ...event, startsAt: formatHoursFromNow(-3), endsAt: formatHoursFromNow(-1) };

async function countStoredRollCalls() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.includes(getEndpointKey(endpoints.getRollCall))).length;
}

function setPastEvent(pastEvent) {
  standIn.setResponse(endpoints.listEvents, ({ query }) =>
    query.period === 'past' ? buildPage(pastEvent) : buildPage(),
  );
  standIn.setResponse(endpoints.getEvent, pastEvent);
  standIn.setResponse(endpoints.getRollCall, {
    endsAt: pastEvent.endsAt,
    members: [tom, hana],
    marks: [],
  });
}

async function openRollCall() {
  await screen.findByRole('tab', { name: 'Schedule' });
  act(() => rootNavigationRef.navigate('RollCall', { eventId: event.id }));
  await screen.findByText(/of 2 marked/);
}

beforeEach(async () => {
  setPastEvent(endedEvent);
  await launchApp();
  await waitFor(async () => expect(await countStoredRollCalls()).toBe(1));
});

test('the roll call of a rehearsal that has just ended opens offline without an earlier visit', async () => {
  standIn.setFault({ kind: 'drop' });
  await restartApp();
  await openRollCall();
  fireEvent.press(await screen.findByRole('radio', { name: 'Late: Tom Ellis' }));
  expect(await screen.findByText('Offline. 1 mark saved on this device.')).toBeOnTheScreen();
});

test('the refused part of a batch is reported, and the rest stays marked', async () => {
  standIn.setResponse(endpoints.saveMarks, ({ body }) => ({
    marks: body.marks.filter(({ userId }) => userId === hana.userId),
    refusal: 'Tom Ellis isn’t called to this event.',
  }));
  await openRollCall();
  fireEvent.press(screen.getByRole('button', { name: 'Mark everyone present' }));

  await screen.findByText('1 change not saved');
  expect(screen.getByText('1 of 2 marked')).toBeOnTheScreen();
});

test('an older mark from the socket does not replace a newer one', async () => {
  await openRollCall();
  const sendMark = ({ userId }, mark, hoursAgo) =>
    standIn.sendMessage({
      type: 'marks',
      eventId: event.id,
      marks: [{ userId, mark, clientId: mark, editedAt: formatHoursFromNow(-hoursAgo) }],
    });
  sendMark(tom, 'late', 1);
  sendMark(tom, 'absent', 2);
  sendMark(hana, 'present', 1);

  await screen.findByText('2 of 2 marked');
  expect(screen.getByText('1 late')).toBeOnTheScreen();
});

test('a locked roll call is removed from the device', async () => {
  const endsAt = formatHoursFromNow(-15 * 24);
  setPastEvent({ ...event, startsAt: formatHoursFromNow(-15 * 24 - 2), endsAt });
  await openRollCall();
  standIn.sendMessage({ type: 'invalidate', topics: ['events'] });
  await screen.findByText(/Attendance closed/);

  await restartApp();
  await waitFor(async () => expect(await countStoredRollCalls()).toBe(0));
});
