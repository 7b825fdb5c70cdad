import { randomUUID } from 'node:crypto';
import { endpoints } from '@ripieno/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { Linking } from 'react-native';
import { rootNavigationRef } from '../src/navigation/rootNavigationRef';
import { launchApp, pushGateway, standIn } from './support/app';
import { event } from './support/records';

test('a link to the server opens its screen', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(`${process.env.EXPO_PUBLIC_API_URL}/join/ABCD2345`);
  await launchApp();
  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('ABCD2345');
});

test('an open sheet does not cover the screen that a notification opens', async () => {
  standIn.setResponse(endpoints.getEvent, event);
  await launchApp();
  fireEvent.press(await screen.findByRole('button', { name: /switch group/ }));
  await screen.findByText('Your groups');

  const [openNotification] = pushGateway.onOpen.mock.lastCall;
  act(() => openNotification({ id: event.id, groupId: null, link: `/events/${event.id}` }));

  await screen.findByText('Who is called');
  expect(screen.queryByText('Your groups')).toBeNull();
});

test('a photo’s light status bar does not apply to a screen that covers it', async () => {
  const listStatusBarStyles = () =>
    screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.style);
  await launchApp();
  await screen.findByRole('tab', { name: 'Home' });
  act(() => rootNavigationRef.navigate('Photo', { fileRef: randomUUID() }));
  expect(listStatusBarStyles()).toContain('light');

  act(() => rootNavigationRef.navigate('Inbox'));
  expect(listStatusBarStyles()).toEqual(['dark']);
});
