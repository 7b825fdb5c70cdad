import type { RsvpCounts } from '@ripieno/core/contracts/events';
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { equalsAny } from '../../db/queries';
import { events, rsvps } from '../../db/schema/events';
import { groups } from '../../db/schema/groups';
import { memberships } from '../../db/schema/memberships';
import { isCalledToEvent, isMemberRsvp } from './audience';
import { applyAbsences } from './awayAnswers';

export type StoredCounts = [called: number, yes: number, maybe: number, no: number];

export const storedCounts: SQL<StoredCounts> = sql`array[${events.calledCount}, ${events.yesCount}, ${events.maybeCount}, ${events.noCount}]`;

export function toRsvpCounts([called, yes, maybe, no]: StoredCounts): RsvpCounts {
  return { yes, maybe, no, noReply: called - yes - maybe - no };
}

/** The caller must already hold the events' row locks, so that this statement sees every answer. */
export async function refreshRsvpCounts(transaction: Context, eventIds: string[]): Promise<void> {
  await transaction.db.execute(sql`
    update ${events} set (called_count, yes_count, maybe_count, no_count) = (
      select count(*),
        count(*) filter (where ${rsvps.answer} = 'yes'),
        count(*) filter (where ${rsvps.answer} = 'maybe'),
        count(*) filter (where ${rsvps.answer} = 'no')
      from ${memberships}
      left join ${rsvps} on ${isMemberRsvp}
      where ${isCalledToEvent})
    where ${equalsAny(events.id, eventIds)}`);
}

/** Events that have started keep their counts, so a roster change alters no past total. */
export async function refreshUpcomingRsvpCounts(
  transaction: Context,
  ...groupIds: string[]
): Promise<void> {
  const lockedEvents = await transaction.db
    .select({ id: events.id, startsAt: events.startsAt, timeZone: groups.timeZone })
    .from(events)
    .innerJoin(groups, eq(groups.id, events.groupId))
    .where(and(equalsAny(events.groupId, groupIds), gt(events.startsAt, transaction.clock.now())))
    .orderBy(events.id)
    .for('no key update', { of: events });
  if (lockedEvents.length === 0) return;
  await applyAbsences(transaction, lockedEvents);
  await refreshRsvpCounts(
    transaction,
    lockedEvents.map((event) => event.id),
  );
}
