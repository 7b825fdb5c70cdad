import type { Page } from '@ripieno/core/contracts/common';
import { getRegionKey, shortenRegionName } from '@ripieno/core/rules/regions';
import { count, desc } from 'drizzle-orm';
import type { Context } from '../../context';
import { groups } from '../../db/schema/groups';
import { buildSinglePage } from '../shared/pagination';
import { isListedGroup } from './visibility';

const MAX_USED_REGIONS = 500;

async function listCountryRegions(countryCode: string | undefined): Promise<string[]> {
  const { default: countries } = await import('country-region-data/data.json', {
    with: { type: 'json' },
  });
  const country = countries.find(({ countryShortCode }) => countryShortCode === countryCode);
  return country?.regions.map(({ name }) => shortenRegionName(name)) ?? [];
}

export async function listRegions(
  { db }: Context,
  countryCode: string | undefined,
): Promise<Page<{ name: string }>> {
  const usedRegions = await db
    .select({ name: groups.region })
    .from(groups)
    .where(isListedGroup)
    .groupBy(groups.region)
    .orderBy(desc(count()), groups.region)
    .limit(MAX_USED_REGIONS);
  const regionsByKey = new Map<string, { name: string }>();
  for (const name of [
    ...usedRegions.map(({ name }) => name),
    ...(await listCountryRegions(countryCode)),
  ]) {
    const key = getRegionKey(name);
    if (!regionsByKey.has(key)) regionsByKey.set(key, { name });
  }
  return buildSinglePage([...regionsByKey.values()]);
}
