import { eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { definePreparedQuery, equalsAny } from '../../db/queries';
import { events } from '../../db/schema/events';
import { groupVacancies } from '../../db/schema/groupProfiles';
import { groups, parts } from '../../db/schema/groups';
import { noticeParts, notices } from '../../db/schema/recruitment';
import { isNoticeOpen } from '../recruitment/readNotices';

type VacantPartRow = {
  groupId: string;
  part: string;
  key: string;
  isGuest: boolean;
  date: string | null;
};

/**
 * The relation `vacant`: standing vacancies and the parts of open notices. `key` is the part's
 * instrument, so that a violinist finds both Violin I and Violin II.
 */
export function selectVacantParts(now: Placeholder | string): SQL {
  return sql`(
    select source.*, ${parts.position}, coalesce(${parts.instrument}, ${parts.name}) as key
    from (
      select ${groupVacancies.groupId}, ${groupVacancies.part}, false as is_guest, null::uuid as event_id
      from ${groupVacancies}
      union all
      select ${notices.groupId}, ${noticeParts.part}, ${notices.kind} = 'guest', ${notices.eventId}
      from ${notices} join ${noticeParts} on ${noticeParts.noticeId} = ${notices.id}
      where ${isNoticeOpen(now)}
    ) as source
    join ${parts} on ${parts.groupId} = source.group_id and ${parts.name} = source.part
  ) as vacant`;
}

const getVacantPartsQuery = definePreparedQuery((db) => {
  const partOrder = sql`vacant.group_id, vacant.position, vacant.part`;
  return db
    .selectDistinctOn([partOrder], {
      groupId: sql<string>`vacant.group_id`,
      part: sql<string>`vacant.part`,
      key: sql<string>`vacant.key`,
      isGuest: sql<boolean>`vacant.is_guest`,
      date: sql<
        string | null
      >`to_char(${events.startsAt} at time zone ${groups.timeZone}, 'YYYY-MM-DD')`,
    })
    .from(selectVacantParts(sql.placeholder('now')))
    .leftJoin(events, sql`${events.id} = vacant.event_id and vacant.is_guest`)
    .leftJoin(groups, eq(groups.id, events.groupId))
    .where(equalsAny(sql`vacant.group_id`, sql.placeholder('groupIds')))
    .orderBy(partOrder, sql`vacant.is_guest`, events.startsAt)
    .prepare('list_vacant_parts');
});

/** Each part once, in score order. A lasting vacancy hides a guest notice for the same part. */
export function listVacantParts(
  { db, clock }: Context,
  groupIds: string[],
): Promise<VacantPartRow[]> {
  return getVacantPartsQuery(db).execute({ groupIds, now: clock.now().toISOString() });
}
