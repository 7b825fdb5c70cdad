import AsyncStorage from '@react-native-async-storage/async-storage';
import { endpoints } from '@ripieno/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { confirmAction } from '../src/components/overlays/confirm';
import { showToast } from '../src/components/overlays/toast';
import { closeAccount } from '../src/services/session';
import { useBrowseStore } from '../src/stores/browse';
import { launchApp, pushGateway, restartApp, standIn } from './support/app';
import { user } from './support/records';

async function requestCode() {
  await launchApp({ isSignedIn: false });
  fireEvent.changeText(await screen.findByLabelText('Email'), user.authSubject);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function signIn() {
  standIn.setResponse(endpoints.sendSignInCode, { ok: true });
  standIn.setResponse(endpoints.createSession, { token: 'secret-token', user });
  await requestCode();
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '123 456');
  await screen.findByText(/Good \w+, Mina/);
}

test('signing in puts the token in the secure store', async () => {
  await signIn();
  expect(await SecureStore.getItemAsync('ripieno.session')).toContain('secret-token');
  expect(standIn.listRequests(endpoints.getUser)[0].token).toBe('secret-token');
});

test('a signed-out search survives signing in, but not signing out', async () => {
  // Launching would close the previous test's account, and clear the search with it.
  await closeAccount();
  const search = { text: 'oboe', noticeFilters: { part: 'Oboe' } };
  useBrowseStore.setState(search);
  await signIn();
  expect(useBrowseStore.getState()).toMatchObject(search);
  await act(closeAccount);
  expect(useBrowseStore.getState()).toEqual(useBrowseStore.getInitialState());
});

test('closing an account dismisses its toast and its confirmation', async () => {
  await launchApp();
  await screen.findByText('Tutti rehearsal');
  act(() => {
    showToast('Tom Penny has applied');
    void confirmAction({ title: 'Remove Tom Penny?', message: '', confirmLabel: 'Remove' });
  });
  expect(screen.getAllByText(/Tom Penny/, { includeHiddenElements: true })).toHaveLength(2);
  await act(closeAccount);
  expect(screen.queryAllByText(/Tom Penny/, { includeHiddenElements: true })).toHaveLength(0);
});

test('a slow server shows a spinner and then times out', async () => {
  standIn.setFault({ kind: 'delay', delayMs: 16_000 }, endpoints.sendSignInCode);
  await requestCode();
  expect(await screen.findByLabelText('Working')).toBeOnTheScreen();
  expect(await screen.findByText(/Can’t reach Ripieno/, {}, { timeout: 40_000 })).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(user.authSubject);
});

test('the installation is registered with the push gateway and the server', async () => {
  await launchApp();
  await waitFor(() => expect(standIn.listRequests(endpoints.updateUser)).toHaveLength(1));
  expect(pushGateway.register).toHaveBeenCalledWith(
    standIn.listRequests(endpoints.updateUser)[0].body.pushToken,
  );
});

test('the app stays signed in and opens from its cache when the server is unreachable', async () => {
  await launchApp();
  await screen.findByText('Tutti rehearsal');
  standIn.setFault({ kind: 'drop' });
  await restartApp();
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Tutti rehearsal')).toBeOnTheScreen();
});

test('a 401 returns to sign-in', async () => {
  standIn.setFault({ kind: 'refuse', status: 401, message: 'Please sign in again.' });
  await launchApp();
  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('signing out clears the token and the cache', async () => {
  await launchApp();
  await screen.findByText('Tutti rehearsal');
  fireEvent.press(screen.getByRole('button', { name: 'Profile' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).sort()).toEqual(['lastServerTime', 'preferences']),
  );
  expect(await SecureStore.getItemAsync('ripieno.session')).toBeNull();
});
