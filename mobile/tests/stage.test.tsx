import { randomUUID } from 'node:crypto';
import { endpoints } from '@ripieno/core';
import { createMarker } from '@ripieno/core/music/stage/markers';
import { DEFAULT_STAGE, getStagePlan } from '@ripieno/core/music/stage/plan';
import { getSceneBounds } from '@ripieno/core/music/stage/scene';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { rootNavigationRef } from '../src/navigation/rootNavigationRef';
import { launchApp, restartApp, standIn } from './support/app';
import { buildPage, event, group, user } from './support/records';

/** Pixels a metre. */
const SCALE = 30;

const players = [user, { id: randomUUID(), displayName: 'Zoë Holm' }].map(
  ({ id, displayName }) => ({
    userId: id,
    displayName,
    part: 'Violin II',
    answer: null,
    isGuest: false,
    isActive: true,
    isCalled: true,
  }),
);
const concert = {
  ...event,
  id: randomUUID(),
  eventId: null,
  title: 'Spring Concert',
  conductor: '',
  description: '',
  ticketUrl: '',
  isPublic: false,
  parts: group.parts,
  programme: [],
  players,
};
const layout = {
  performanceId: concert.id,
  stage: DEFAULT_STAGE,
  seats: players.map(({ userId, part }, index) => ({
    ...createMarker(randomUUID(), 'seat', { x: index, y: 4 }),
    userId,
    part,
    rank: index + 1,
  })),
  fixtures: [],
  revision: 1,
  updatedAt: event.startsAt,
  updatedBy: user.id,
};
const bounds = getSceneBounds(getStagePlan(layout), 'conductor');

async function openScreen(name, params = {}) {
  await screen.findByText('Tutti rehearsal');
  act(() => rootNavigationRef.navigate(name, { performanceId: concert.id, ...params }));
}

async function openEditor() {
  await openScreen('ConcertPrep', { tab: 'stage' });
  const size = {
    width: (bounds.maxX - bounds.minX) * SCALE,
    height: (bounds.maxY - bounds.minY) * SCALE,
  };
  fireEvent(await screen.findByLabelText('Stage plan'), 'layout', {
    nativeEvent: { layout: size },
  });
  await screen.findByTestId('seat:Mina Kim');
}

beforeEach(async () => {
  standIn.setResponse(endpoints.getConcert, concert);
  standIn.setResponse(endpoints.listConcertPlayers, buildPage(...players));
  standIn.setResponse(endpoints.getStageLayout, layout);
  standIn.setResponse(endpoints.editStageLayout, layout);
  await launchApp();
});

test('a drag sends the seat as it was seen and as it was dropped', async () => {
  await openEditor();
  const [seat] = layout.seats;
  const start = { x: (seat.x - bounds.minX) * SCALE, y: (-seat.y - bounds.minY) * SCALE };
  fireGestureHandler(getByGestureTestId('stage-pan'), [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    { state: State.END, x: start.x - 2 * SCALE, y: start.y - SCALE },
  ]);

  await waitFor(() =>
    expect(standIn.listRequests(endpoints.editStageLayout)[0]?.body.markers).toEqual([
      { before: seat, after: { ...seat, x: -2, y: 5 } },
    ]),
  );
});

test('the back swipe is disabled only while the editor is open', async () => {
  const listScreensWithoutSwipe = () => screen.UNSAFE_queryAllByProps({ gestureEnabled: false });
  await openEditor();
  expect(listScreensWithoutSwipe()).not.toHaveLength(0);
  fireEvent.press(screen.getByRole('tab', { name: 'Players' }));
  expect(listScreensWithoutSwipe()).toHaveLength(0);
});

test('closing a sheet with a typed value asks before discarding it', async () => {
  await openEditor();
  fireEvent.press(screen.getByText('Stage size'));
  fireEvent.changeText(await screen.findByLabelText(/^Width/), '14');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an edit made offline is still on the plan after a restart', async () => {
  await openEditor();
  standIn.setFault({ kind: 'drop' });
  fireEvent.press(screen.getByText('Piano'));
  await screen.findByText('On this device only');

  await restartApp();
  await openEditor();
  expect(screen.getByTestId('piano')).toBeTruthy();
});

test('the seat and desk partner open offline after a restart', async () => {
  await openScreen('Concert');
  await screen.findByText('Violin II · desk 1, outside');
  standIn.setFault({ kind: 'drop' });

  await restartApp();
  await openScreen('Concert');
  expect(await screen.findByText('Sharing a desk with Zoë Holm')).toBeTruthy();
});
