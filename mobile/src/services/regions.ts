import { endpoints } from '@ripieno/core';
import { getLocales } from 'expo-localization';
import { useApiQuery } from '../offline/queries';

/** Regions that have groups, then the rest of the device's country. Empty while offline. */
export function useRegionNames(): string[] {
  const query = { country: getLocales()[0].regionCode ?? undefined };
  return useApiQuery(endpoints.listRegions, { query }).data?.items.map(({ name }) => name) ?? [];
}
