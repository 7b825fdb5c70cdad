import NetInfo from '@react-native-community/netinfo';
import { endpoints } from '@ripieno/core';
import { screen, waitFor } from '@testing-library/react-native';
import { callApi } from '../src/api/client';
import { queryClient } from '../src/offline/queryClient';
import { useConnectionStore } from '../src/stores/connection';
import { launchApp, standIn } from './support/app';

beforeEach(async () => {
  await launchApp();
  await waitFor(() => expect(standIn.socketCount).toBe(1));
});

test('the offline banner returns after a response that outlived the network', async () => {
  const [handleNetworkChange] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  handleNetworkChange({ isConnected: false });
  await callApi(endpoints.getUser, {});
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(useConnectionStore.getState().isOnline).toBe(true);

  standIn.setFault({ kind: 'drop' });
  standIn.dropSockets();
  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
});
