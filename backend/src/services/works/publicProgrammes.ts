import { getRegionKey } from '@ripieno/core/rules/regions';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { programItems } from '../../db/schema/performances';
import { performanceSearch } from '../../db/schema/search';
import { works } from '../../db/schema/works';

/** A condition on `performanceSearch`. An empty `region` means anywhere. */
export function isPublicIn(region: string | undefined): SQL | undefined {
  return and(
    performanceSearch.isListed,
    region ? eq(performanceSearch.regionKey, getRegionKey(region)) : undefined,
  );
}

/** A condition on `works`: a public programme holds the work. */
export function isPubliclyProgrammed(region?: string): SQL {
  return sql`exists (
    select from ${programItems} join ${performanceSearch} using (performance_id)
    where ${programItems.workId} = ${works.id} and ${isPublicIn(region)})`;
}
