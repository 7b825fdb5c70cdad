import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { eventParts, eventPeople, events } from '../../db/schema/events';
import { memberships } from '../../db/schema/memberships';
import { isActiveMemberOf } from '../members/access';

/** The join condition between `events` and the `memberships` that are called to them. */
export const isCalledToEvent: SQL = sql`(
  ${isActiveMemberOf(events.groupId)}
  and (${memberships.guestPerformanceId} is null
    or ${memberships.guestPerformanceId} = ${events.performanceId})
  and case ${events.audience}
    when 'everyone' then true
    when 'parts' then exists (
      select from ${eventParts}
      where ${eventParts.eventId} = ${events.id} and ${eventParts.part} = ${memberships.part})
    when 'people' then exists (
      select from ${eventPeople}
      where ${eventPeople.eventId} = ${events.id} and ${eventPeople.userId} = ${memberships.userId})
  end)`;

export async function listCalledUserIds({ db }: Context, eventId: string): Promise<string[]> {
  const rows = await db
    .select({ userId: memberships.userId })
    .from(events)
    .innerJoin(memberships, and(eq(events.id, eventId), isCalledToEvent));
  return rows.map((row) => row.userId);
}
