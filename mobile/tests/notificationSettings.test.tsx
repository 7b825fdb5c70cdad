import { endpoints } from '@ripieno/core';
import { act, screen } from '@testing-library/react-native';
import { rootNavigationRef } from '../src/navigation/rootNavigationRef';
import { launchApp, standIn } from './support/app';

test('no View has a string child, which React Native cannot render', async () => {
  standIn.setResponse(endpoints.getNotificationSettings, { isMailEnabled: true, mutedKinds: [] });
  await launchApp();
  await screen.findByRole('tab', { name: 'Home' });
  act(() => rootNavigationRef.navigate('NotificationSettings'));
  await screen.findByText('Email me what I miss');

  const stringChildren = screen.root
    .findAllByType('View')
    .flatMap(({ children }) => children.filter((child) => typeof child === 'string'));
  expect(stringChildren).toEqual([]);
});
