import type { EventInput } from '@ripieno/core/contracts/events';
import { and, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { equalsAny } from '../../db/queries';
import { eventParts, eventPeople, events, rsvps } from '../../db/schema/events';
import { memberships } from '../../db/schema/memberships';
import { FieldError } from '../../errors';
import { resolvePartNames } from '../groups/parts';
import { isActiveMemberOf, listActiveMembers } from '../members/access';

/** The join condition between `events` and the `memberships` that may read them. */
export const canSeeEvent: SQL = sql`(
  ${isActiveMemberOf(events.groupId)}
  and (${memberships.guestPerformanceId} is null
    or ${memberships.guestPerformanceId} = ${events.performanceId}))`;

/** The join condition between `events` and the `memberships` that are called to them. */
export const isCalledToEvent: SQL = sql`(
  ${canSeeEvent}
  and case ${events.audience}
    when 'everyone' then true
    when 'parts' then exists (
      select from ${eventParts}
      where ${eventParts.eventId} = ${events.id} and ${eventParts.part} = ${memberships.part})
    when 'people' then exists (
      select from ${eventPeople}
      where ${eventPeople.eventId} = ${events.id} and ${eventPeople.userId} = ${memberships.userId})
  end)`;

/** The join condition for the row of `rsvps` that a membership has for an event. */
export const isMemberRsvp: SQL = sql`(${rsvps.eventId} = ${events.id} and ${rsvps.userId} = ${memberships.userId})`;

/** The members who are called to at least one of the events. */
export async function listCalledUserIds({ db }: Context, ...eventIds: string[]): Promise<string[]> {
  const rows = await db
    .selectDistinct({ userId: memberships.userId })
    .from(events)
    .innerJoin(memberships, and(equalsAny(events.id, eventIds), isCalledToEvent));
  return rows.map((row) => row.userId);
}

async function insertCalledParts(
  transaction: Context,
  groupId: string,
  eventIds: string[],
  names: string[],
): Promise<void> {
  if (names.length === 0) throw new FieldError('audienceParts', 'Choose at least one part.');
  const parts = await resolvePartNames(transaction, groupId, names, 'audienceParts');
  await transaction.db.execute(sql`
    insert into ${eventParts} (event_id, group_id, part)
    select event_id, ${groupId}::uuid, part
    from unnest(${sql.param(eventIds)}::uuid[]) as event_id, unnest(${sql.param(parts)}::text[]) as part`);
}

async function insertCalledPeople(
  transaction: Context,
  groupId: string,
  eventIds: string[],
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) throw new FieldError('audienceUserIds', 'Choose at least one person.');
  const members = await listActiveMembers(transaction, groupId);
  const memberIds = new Set(members.map((member) => member.userId));
  if (!userIds.every((userId) => memberIds.has(userId))) {
    throw new FieldError('audienceUserIds', 'Choose only current members of this group.');
  }
  await transaction.db.execute(sql`
    insert into ${eventPeople} (event_id, user_id)
    select distinct event_id, user_id
    from unnest(${sql.param(eventIds)}::uuid[]) as event_id, unnest(${sql.param(userIds)}::uuid[]) as user_id`);
}

/** Adds the user to those called to a performance's own event, if it calls chosen people. */
export async function callToPerformance(
  { db }: Context,
  performanceId: string,
  userId: string,
): Promise<void> {
  await db.execute(sql`
    insert into ${eventPeople} (event_id, user_id)
    select ${events.id}, ${userId}::uuid from ${events}
    where ${events.performanceId} = ${performanceId}
      and ${events.type} = 'performance' and ${events.audience} = 'people'
    on conflict do nothing`);
}

/** Replaces the parts or people called to the events. Without `audience` it changes nothing. */
export async function saveAudience(
  transaction: Context,
  groupId: string,
  eventIds: string[],
  { audience, audienceParts = [], audienceUserIds = [] }: Partial<EventInput>,
): Promise<void> {
  if (!audience) {
    if (audienceParts.length + audienceUserIds.length === 0) return;
    throw new FieldError('audience', 'Choose who is called.');
  }
  await transaction.db.delete(eventParts).where(equalsAny(eventParts.eventId, eventIds));
  await transaction.db.delete(eventPeople).where(equalsAny(eventPeople.eventId, eventIds));
  if (audience === 'parts') await insertCalledParts(transaction, groupId, eventIds, audienceParts);
  if (audience === 'people') {
    await insertCalledPeople(transaction, groupId, eventIds, audienceUserIds);
  }
}
