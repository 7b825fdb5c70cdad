import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { endpoints } from '@ripieno/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useKeyEventListener } from 'expo-key-event';
import { AppState, BackHandler } from 'react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { rootNavigationRef } from '../src/navigation/rootNavigationRef';
import { completeSignIn, signOut } from '../src/services/session';
import { expireSession } from '../src/stores/session';
import { launchApp, restartApp, standIn } from './support/app';
import { buildPage, user } from './support/records';
import { score as onePageScore, PDF_CONTENT } from './support/scoreRecords';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const score = {
  ...onePageScore,
  pageCount: 6,
  pageSizes: Array(6).fill(onePageScore.pageSizes[0]),
};

const buildStroke = () => ({ id: randomUUID(), color: '#2563EB', width: 3, points: [[0.5, 0.5]] });
const listPdfProps = () => screen.UNSAFE_getAllByType('Pdf').map(({ props }) => props);
const getPdfFrame = () => screen.getAllByTestId('pdf-frame', { includeHiddenElements: true })[0];
const findPage = (name) => screen.findByRole('img', { name });
const pressKey = (event) => useKeyEventListener.mock.lastCall[0](event);

function setServerInk(revision, strokes) {
  const partScoreId = score.id;
  const annotation = { id: randomUUID(), userId: user.id, updatedAt: user.createdAt };
  standIn.setResponse(endpoints.listInkRevisions, buildPage({ partScoreId, revision }));
  standIn.setResponse(
    endpoints.listAnnotations,
    buildPage({ ...annotation, partScoreId, page: 1, revision, strokes, isOrphaned: false }),
  );
}

function sendStylusEvent(callbackName, x, y) {
  const touches = [{ id: 0, x, y }];
  const event = { allTouches: touches, changedTouches: touches, pointerType: PointerType.STYLUS };
  getByGestureTestId('score').handlers[callbackName](event);
}

function drawLine() {
  sendStylusEvent('onTouchesDown', 80, 320);
  sendStylusEvent('onTouchesUp', 160, 320);
}

async function openReader() {
  await screen.findByRole('tab', { name: 'Scores' });
  act(() => rootNavigationRef.navigate('Reader', { partScoreId: score.id }));
  await findPage(/^Page 1,/);
  fireEvent.press(screen.getByRole('button', { name: 'Mark' }));
  await screen.findByRole('radio', { name: 'Pen' });
}

beforeEach(async () => {
  standIn.setResponse(endpoints.getPartScore, score);
  standIn.setResponse(endpoints.listPartScores, buildPage(score));
  standIn.setResponse(endpoints.saveInkEdit, { revision: 1 });
  standIn.setDownload(endpoints.getFile, PDF_CONTENT);
  jest.spyOn(BackHandler, 'addEventListener');
  await launchApp();
  await openReader();
});

test('each page is a single-page view of the local file', () => {
  const source = { uri: expect.stringMatching(/^file:\/\//) };
  expect(listPdfProps()).toMatchObject(
    [3, 2, 1].map((page) => ({ page, source, singlePage: true, spacing: 0, trustAllCerts: false })),
  );
});

test('a turn does not render the native view of the page drawn ahead again', async () => {
  const propsBeforeTurn = listPdfProps().find(({ page }) => page === 2);
  pressKey({ key: 'PageDown' });
  await findPage(/^Page 2,/);
  expect(listPdfProps().find(({ page }) => page === 2)).toBe(propsBeforeTurn);
});

describe('when iOS has loaded a page', () => {
  const completeLoad = () => act(() => listPdfProps()[0].onLoadComplete());

  test('its view is resized, which fits it to that page', () => {
    expect(getPdfFrame()).toHaveStyle({ paddingBottom: 1 });
    completeLoad();
    expect(getPdfFrame()).not.toHaveStyle({ paddingBottom: 1 });
  });

  test('no native prop changes, which would load it again', () => {
    const expectedProps = JSON.stringify(listPdfProps()[0]);
    completeLoad();
    expect(JSON.stringify(listPdfProps()[0])).toBe(expectedProps);
  });
});

test('the native views are created again after another screen has covered the reader', () => {
  act(() => rootNavigationRef.navigate('NotSaved'));
  expect(screen.UNSAFE_queryAllByType('Pdf')).toEqual([]);
  act(() => rootNavigationRef.goBack());
  expect(listPdfProps()).toHaveLength(3);
});

test('Android’s back gesture ends marking and keeps the reader open', async () => {
  const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;
  expect(handleBackPress()).toBe(true);
  expect(await screen.findByRole('button', { name: 'Mark' })).toBeOnTheScreen();
});

test('presses that arrive together each turn a page, and a held key does not', async () => {
  pressKey({ key: 'PageDown' });
  pressKey({ key: 'PageDown' });
  pressKey({ key: 'PageDown', repeat: true });
  expect(await findPage(/^Page 3,/)).toBeOnTheScreen();
});

test('the display stays awake until the reader closes', async () => {
  const [tag] = activateKeepAwakeAsync.mock.lastCall;
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(tag);
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledWith(tag));
});

test('a stroke is sent alone, in fractions of the page, and the page is not read again', async () => {
  drawLine();
  await waitFor(() => expect(standIn.listRequests(endpoints.saveInkEdit)).toHaveLength(1));
  await screen.findByText('Saved');

  const [{ body }] = standIn.listRequests(endpoints.saveInkEdit);
  expect(body.add.map(({ points }) => points.flat())).toEqual([[0.25, 0.5, 0.5, 0.5]]);
  expect(standIn.listRequests(endpoints.listAnnotations)).toEqual([]);
});

test('a mark made immediately after a tool change uses the new tool', async () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Up-bow' }));
  drawLine();
  await waitFor(() => expect(standIn.listRequests(endpoints.saveInkEdit)).toHaveLength(1));

  const [{ body }] = standIn.listRequests(endpoints.saveInkEdit);
  expect(body.add).toMatchObject([{ stamp: 'upBow' }]);
});

test('a mark made immediately after a turn lands on the new page', async () => {
  act(() => pressKey({ key: 'PageDown' }));
  drawLine();
  expect(await findPage('Page 2, 1 mark')).toBeOnTheScreen();
});

test('a line in progress is saved when the app leaves the foreground', async () => {
  sendStylusEvent('onTouchesDown', 80, 320);
  sendStylusEvent('onTouchesMove', 160, 320);
  for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
  expect(await findPage('Page 1, 1 mark')).toBeOnTheScreen();
});

test('a line in progress when the session expires is sent after the next sign-in', async () => {
  sendStylusEvent('onTouchesDown', 80, 320);
  sendStylusEvent('onTouchesMove', 160, 320);
  expireSession('token');
  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  await completeSignIn({ token: 'new-token', user });
  await waitFor(() => expect(standIn.listRequests(endpoints.saveInkEdit)).toHaveLength(1));
});

test('a skipped revision brings in the other device’s strokes', async () => {
  standIn.setResponse(endpoints.saveInkEdit, ({ body }) => {
    setServerInk(2, [buildStroke(), ...body.add]);
    return { revision: 2 };
  });
  drawLine();
  expect(await findPage('Page 1, 2 marks')).toBeOnTheScreen();
});

test('a refused stroke is reported in the reader', async () => {
  standIn.setFault({ kind: 'refuse', status: 422, message: 'Page full.' }, endpoints.saveInkEdit);
  drawLine();
  fireEvent.press(await screen.findByRole('button', { name: 'Not saved' }));
  expect(await screen.findByText(/Your mark on page 1 of/)).toBeOnTheScreen();
});

describe('with ink that another device saved during an outage', () => {
  beforeEach(async () => {
    setServerInk(1, [buildStroke()]);
    standIn.dropSockets();
    await findPage('Page 1, 1 mark');
  });

  test('stored and unsent ink both open after an offline restart', async () => {
    standIn.setFault({ kind: 'drop' });
    drawLine();
    await screen.findByText('On device');
    await restartApp();
    await openReader();
    expect(await findPage('Page 1, 2 marks')).toBeOnTheScreen();
  });

  test('signing out removes the stored ink', async () => {
    const pageKey = `account/${user.id}/cache/ink/${score.id}/1`;
    expect(await AsyncStorage.getAllKeys()).toContain(pageKey);
    await signOut();
    expect(await AsyncStorage.getAllKeys()).not.toContain(pageKey);
  });
});
