import { endpoints } from '@ripieno/core';
import { callApi } from '../src/api/client';
import { usePreferencesStore } from '../src/stores/preferences';
import './support/app';

const HOUR_MS = 3_600_000;

test('a response that is handled after a suspension does not change the clock offset', async () => {
  const response = callApi(endpoints.getUser, {}, { token: 'token' });
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + HOUR_MS);
  await response.finally(() => nowSpy.mockRestore());
  expect(usePreferencesStore.getState().clockOffsetMs).toBe(0);
});
