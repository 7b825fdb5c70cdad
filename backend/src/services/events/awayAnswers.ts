import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { equalsAny } from '../../db/queries';
import { absences, events, rsvps } from '../../db/schema/events';
import { memberships } from '../../db/schema/memberships';
import { getGroupDate } from '../shared/groupTime';
import { isCalledToEvent } from './audience';

/**
 * Makes the stored answers agree with the absences: writes a "no" for each called member who is
 * away, and withdraws those that no absence covers any more. The member's own "no" stays, as does
 * any answer given after the absence was entered. A row keeps the edit stamp of the answer that it
 * replaces, so queued answers still compete only with each other. The caller must hold the events'
 * row locks.
 */
export async function applyAbsences(
  { db, clock }: Context,
  lockedEvents: { id: string; startsAt: Date; timeZone: string }[],
): Promise<void> {
  const openEvents = lockedEvents.filter(({ startsAt }) => startsAt > clock.now());
  const eventIds = openEvents.map(({ id }) => id);
  const dates = openEvents.map(({ startsAt, timeZone }) => getGroupDate(startsAt, timeZone));
  await db.execute(sql`
    with away as (
      select distinct on (dated.event_id, ${absences.userId})
        dated.event_id, ${absences.userId}, ${absences.reason}, ${absences.createdAt}
      from unnest(${sql.param(eventIds)}::uuid[], ${sql.param(dates)}::date[]) as dated (event_id, date)
      join ${events} on ${events.id} = dated.event_id
      join ${memberships} on ${isCalledToEvent}
      join ${absences} on ${absences.userId} = ${memberships.userId}
        and dated.date between ${absences.startsOn} and ${absences.endsOn}
        and (${absences.groupId} is null or ${absences.groupId} = ${events.groupId})
      order by dated.event_id, ${absences.userId}, ${absences.createdAt} desc
    ), withdrawn as (
      delete from ${rsvps}
      where ${equalsAny(rsvps.eventId, eventIds)} and ${rsvps.isAway}
        and (${rsvps.eventId}, ${rsvps.userId}) not in (select event_id, user_id from away)
    )
    insert into ${rsvps} (event_id, user_id, answer, reason, is_away, edited_at, client_id)
    select event_id, user_id, 'no', coalesce(nullif(away.reason, ''), 'Away'), true, 'epoch', ''
    from away left join ${rsvps} using (event_id, user_id)
    where ${rsvps.answer} is null or ${rsvps.isAway}
      or (${rsvps.answer} <> 'no' and ${rsvps.editedAt} < away.created_at)
    on conflict (event_id, user_id) do update
    set (answer, reason, is_away) = ('no', excluded.reason, true)`);
}
