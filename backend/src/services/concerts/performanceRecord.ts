import type { Page, PageQuery } from '@ripieno/core/contracts/common';
import type { PerformanceRecordEntry } from '@ripieno/core/contracts/performers';
import { listComposers } from '@ripieno/core/music/programme';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { events } from '../../db/schema/events';
import { groups } from '../../db/schema/groups';
import { memberships } from '../../db/schema/memberships';
import { performances } from '../../db/schema/performances';
import { isListedGroup } from '../browse/visibility';
import { formatGroupTime } from '../shared/groupTime';
import { buildPage, isAfterTimeCursor } from '../shared/pagination';
import { selectPerformers } from './performers';
import { hasPerformanceEnded, isPerformanceEvent, isPerformanceMember } from './readConcerts';
import { listProgrammes } from './readProgramme';

const DEFAULT_PAGE_SIZE = 50;

/** The ended performances that a user took part in, in present and former groups, newest first. */
export async function listPerformanceRecord(
  context: Context,
  userId: string,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery = {},
): Promise<Page<PerformanceRecordEntry>> {
  const isAfterCursor = isAfterTimeCursor(cursor, [performances.date, performances.id], 'desc');
  const isInUserGroup = sql`${performances.groupId} in (
    select ${memberships.groupId} from ${memberships} where ${memberships.userId} = ${userId})`;
  const rows = await context.db
    .select({
      performanceId: performances.id,
      groupId: groups.id,
      groupName: groups.name,
      timeZone: groups.timeZone,
      title: performances.title,
      date: performances.date,
      venue: performances.venue,
      part: sql<string | null>`performer.part`,
      access: sql<PerformanceRecordEntry['access']>`case
        when ${memberships.id} is not null then 'member'
        when ${performances.isPublic} and ${isListedGroup} then 'public'
        else 'none' end`,
    })
    .from(performances)
    .innerJoin(
      sql`(${selectPerformers(isInUserGroup)}) as performer`,
      sql`performer.performance_id = ${performances.id} and performer.user_id = ${userId}`,
    )
    .innerJoin(groups, eq(groups.id, performances.groupId))
    .leftJoin(events, isPerformanceEvent)
    .leftJoin(memberships, and(eq(memberships.userId, userId), isPerformanceMember))
    .where(
      sql`${hasPerformanceEnded(context)}
        and ${events.isCancelled} is not true
        and ${isAfterCursor ?? sql`true`}`,
    )
    .orderBy(desc(performances.date), desc(performances.id))
    .limit(limit + 1);

  const programmes = await listProgrammes(
    context,
    rows.map((row) => row.performanceId),
  );
  return buildPage(rows, limit, {
    toItem: ({ timeZone, ...row }) => ({
      ...row,
      date: formatGroupTime(row.date, timeZone),
      composers: listComposers(programmes.get(row.performanceId) ?? []),
    }),
    toKeyset: (row) => [row.date, row.performanceId],
  });
}
