import type { Page } from '@ripieno/core/contracts/common';
import type { Venue } from '@ripieno/core/contracts/events';
import { and, count, desc, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { events } from '../../db/schema/events';
import { buildSinglePage } from '../shared/pagination';

const MAX_VENUE_COUNT = 100;

/** Each venue comes with the address of its latest event that has one. */
export async function listVenues({ db }: Context, groupId: string): Promise<Page<Venue>> {
  return buildSinglePage(
    await db
      .select({
        venue: events.venue,
        address: sql<string>`(array_agg(${events.address} order by ${events.address} = '', ${events.startsAt} desc))[1]`,
      })
      .from(events)
      .where(and(eq(events.groupId, groupId), ne(events.venue, '')))
      .groupBy(events.venue)
      .orderBy(desc(count()), events.venue)
      .limit(MAX_VENUE_COUNT),
  );
}
