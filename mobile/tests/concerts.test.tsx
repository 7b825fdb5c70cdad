import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { endpoints } from '@ripieno/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { rootNavigationRef } from '../src/navigation/rootNavigationRef';
import { deleteAbsence } from '../src/services/absences';
import { launchApp, restartApp, standIn } from './support/app';
import { buildPage, event, group, user } from './support/records';

const buildItem = (composerSurname, title) => ({
  id: randomUUID(),
  work: {
    id: randomUUID(),
    title,
    composer: `Ada ${composerSurname}`,
    composerSurname,
    catalogNo: null,
  },
  durationMinutes: 10,
  customDurationMinutes: null,
  movements: [],
  availableMovements: [],
  soloists: [],
  isEncore: false,
  instrumentation: '',
  sections: [],
});

const [overture, suite] = [
  buildItem('Marsh', 'Harbour Overture'),
  buildItem('Wren', 'River Suite'),
];
const concert = {
  ...event,
  id: randomUUID(),
  eventId: event.id,
  title: 'Spring Concert',
  dress: 'White tie',
  conductor: '',
  description: '',
  ticketUrl: '',
  isPublic: false,
  parts: group.parts,
  programme: [overture, suite],
  players: [
    {
      userId: user.id,
      displayName: user.displayName,
      part: user.part,
      answer: 'yes',
      isGuest: false,
      isActive: true,
      isCalled: true,
    },
  ],
};
const concertEvent = { ...event, type: 'performance', performanceId: concert.id };

async function openScreen(name) {
  await screen.findByRole('tab', { name: 'Schedule' });
  act(() => rootNavigationRef.navigate(name, { performanceId: concert.id }));
  await screen.findByText('River Suite');
}

const listTitles = () =>
  screen.getAllByText(/^(Harbour Overture|River Suite)$/).map(({ props }) => props.children);

beforeEach(async () => {
  standIn.setResponse(endpoints.listEvents, buildPage(concertEvent));
  standIn.setResponse(endpoints.getConcert, concert);
  await launchApp();
});

test('a concert page that was never visited opens after a restart without a connection', async () => {
  await waitFor(async () => {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).toContain(suite.id);
  });
  standIn.setFault({ kind: 'drop' });
  await restartApp();
  await openScreen('Concert');
  expect(screen.getByText('White tie')).toBeOnTheScreen();
});

test('Home omits a concert that has ended but is still in the upcoming list', async () => {
  await screen.findByRole('heading', { name: 'Next concert' });
  const times = { startsAt: '2020-01-14T19:30:00+00:00', endsAt: '2020-01-14T21:30:00+00:00' };
  standIn.setResponse(endpoints.listEvents, buildPage({ ...concertEvent, ...times }));
  standIn.sendMessage({ type: 'invalidate', topics: ['events'] });
  await screen.findByText('Nothing coming up for you');
  expect(screen.queryByRole('heading', { name: 'Next concert' })).not.toBeOnTheScreen();
});

test('removing an absence refetches the open concert, whose players carry their answers', async () => {
  standIn.setResponse(endpoints.deleteAbsence, { ok: true });
  await openScreen('Concert');
  standIn.setResponse(endpoints.getConcert, { ...concert, dress: 'All black' });
  await deleteAbsence(randomUUID());
  expect(await screen.findByText('All black')).toBeOnTheScreen();
});

test('dragging a work’s handle sends the new order', async () => {
  standIn.setResponse(endpoints.orderProgramme, { ok: true });
  await openScreen('ConcertPrep');
  fireGestureHandler(getByGestureTestId('reorder:Marsh, Harbour Overture'), [
    { translationY: 0 },
    { translationY: 80 },
  ]);
  await waitFor(() =>
    expect(standIn.listRequests(endpoints.orderProgramme)).toMatchObject([
      { body: { itemIds: [suite.id, overture.id] } },
    ]),
  );
});

test('an order that cannot be saved is reported and put back', async () => {
  await openScreen('ConcertPrep');
  standIn.setFault({ kind: 'drop' }, endpoints.orderProgramme);
  fireEvent.press(screen.getByRole('button', { name: 'Reorder Wren, River Suite' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Move Wren, River Suite up' }));
  await screen.findByText(/Can’t reach Ripieno/);
  await waitFor(() => expect(listTitles()).toEqual(['Harbour Overture', 'River Suite']));
});
