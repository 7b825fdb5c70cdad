import { eq, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema/accounts';
import { attendance } from '../../db/schema/attendance';
import { events, rsvps } from '../../db/schema/events';
import { parts } from '../../db/schema/groups';
import { memberships } from '../../db/schema/memberships';
import { chairs, performances, performers, programItems } from '../../db/schema/performances';
import { isPerformanceEvent, isPerformanceMember } from './readConcerts';

// A type alias, because `db.execute` needs an index signature, which an interface lacks.
export type PerformerRow = {
  userId: string;
  displayName: string;
  /** False when the name must not be shown outside the group. */
  isNamePublic: boolean;
  part: string | null;
};

const performanceChairs = sql`
  ${chairs} join ${programItems} on ${programItems.id} = ${chairs.programItemId}
    and ${programItems.performanceId} = ${performances.id}`;

const hasAttended = sql`${attendance.mark} in ('present', 'late')`;

// An `excused` mark alone does not count as a roll call, but it excludes its member.
const isPerformer = sql`case
  when exists (select from ${attendance} where ${attendance.eventId} = ${events.id} and ${hasAttended})
    then ${hasAttended}
  when ${attendance.mark} is not null then false
  when exists (select from ${performanceChairs} where ${chairs.userId} is not null)
    then main_chair.part is not null and ${rsvps.answer} is distinct from 'no'
  else ${rsvps.answer} = 'yes' and (${isPerformanceMember} or ${performers.userId} is not null)
end`;

/**
 * Selects `performance_id, user_id, part, position` for the `performances` that match `condition`.
 * Until a record is final, it follows the roll call, else the chairs, else the answers, and stored
 * rows only preserve what a later roster change would alter.
 */
export function selectPerformers(condition: SQL): SQL {
  return sql`
    select ${performers.performanceId}, ${performers.userId}, ${performers.part}, ${performers.position}
    from ${performers} join ${performances} on ${performances.id} = ${performers.performanceId}
    where ${performances.arePerformersFinal} and ${condition}
    union all
    select ${performances.id}, ${memberships.userId},
      coalesce(main_chair.part, ${performers.part}, ${memberships.part}), main_chair.position
    from ${performances}
    join ${events} on ${isPerformanceEvent} and not ${events.isCancelled}
    join ${memberships} on ${memberships.groupId} = ${performances.groupId}
    join ${users} on ${users.id} = ${memberships.userId} and ${users.authSubject} is not null
    left join ${attendance} on ${attendance.eventId} = ${events.id} and ${attendance.userId} = ${users.id}
    left join ${rsvps} on ${rsvps.eventId} = ${events.id} and ${rsvps.userId} = ${users.id}
    left join ${performers}
      on ${performers.performanceId} = ${performances.id} and ${performers.userId} = ${users.id}
    left join lateral (
      select ${chairs.part}, min(${chairs.position}) as position
      from ${performanceChairs} where ${chairs.userId} = ${users.id}
      group by ${chairs.part} order by count(*) desc, min(${programItems.position}) limit 1
    ) as main_chair on true
    where not ${performances.arePerformersFinal} and ${condition} and ${isPerformer}`;
}

/** In the order of the group's parts, then by rank. The caller decides who may see the names. */
export async function listPerformers(
  { db }: Context,
  performanceId: string,
): Promise<PerformerRow[]> {
  const { rows } = await db.execute<PerformerRow>(sql`
    select ${users.id} as "userId", ${users.displayName} as "displayName",
      ${users.isNamePublic} as "isNamePublic", performer.part
    from (${selectPerformers(eq(performances.id, performanceId))}) as performer
    join ${users} on ${users.id} = performer.user_id
    join ${performances} on ${performances.id} = performer.performance_id
    left join ${parts} on ${parts.groupId} = ${performances.groupId} and ${parts.name} = performer.part
    order by ${parts.position}, performer.part, performer.position, ${users.displayName}`);
  return rows;
}
