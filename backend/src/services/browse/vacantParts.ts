import { type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { equalsAny } from '../../db/queries';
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
export function selectVacantParts(now: string): SQL {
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

/** Each part once, in score order. A lasting vacancy hides a guest notice for the same part. */
export async function listVacantParts(
  { db, clock }: Context,
  groupIds: string[],
): Promise<VacantPartRow[]> {
  const { rows } = await db.execute<VacantPartRow>(sql`
    select distinct on (vacant.group_id, vacant.position, vacant.part)
      vacant.group_id as "groupId", vacant.part, vacant.key, vacant.is_guest as "isGuest",
      (select to_char(${events.startsAt} at time zone ${groups.timeZone}, 'YYYY-MM-DD')
        from ${events} join ${groups} on ${groups.id} = ${events.groupId}
        where ${events.id} = vacant.event_id and vacant.is_guest) as date
    from ${selectVacantParts(clock.now().toISOString())}
    where ${equalsAny(sql`vacant.group_id`, groupIds)}
    order by vacant.group_id, vacant.position, vacant.part, vacant.is_guest, date`);
  return rows;
}
