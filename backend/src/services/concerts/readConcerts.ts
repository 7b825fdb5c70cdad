import type { Player } from '@ripieno/core/contracts/chairs';
import type { Page } from '@ripieno/core/contracts/common';
import type { Concert, ConcertQuery, ConcertSummary } from '@ripieno/core/contracts/concerts';
import { listComposers } from '@ripieno/core/music/programme';
import { and, asc, desc, eq, not, or, type SQL, sql } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { users } from '../../db/schema/accounts';
import { events, rsvps } from '../../db/schema/events';
import { memberships } from '../../db/schema/memberships';
import { chairs, performances, programItems } from '../../db/schema/performances';
import { NotFoundError } from '../../errors';
import { isCalledToEvent } from '../events/audience';
import { listParts } from '../groups/parts';
import { canSeePerformance, isActiveMemberOf } from '../members/access';
import { formatGroupTime } from '../shared/groupTime';
import { buildPage, isAfterTimeCursor } from '../shared/pagination';
import { listConcertItems, listProgrammes } from './readProgramme';

const DEFAULT_PAGE_SIZE = 50;

/** The join condition between `performances` and their own `events`, as opposed to rehearsals. */
export const isPerformanceEvent: SQL = sql`(${events.performanceId} = ${performances.id} and ${events.type} = 'performance')`;

/** The join condition between `performances` and the `memberships` that may see them. */
export const isPerformanceMember: SQL<boolean> = sql`(
  ${isActiveMemberOf(performances.groupId)}
  and coalesce(${memberships.guestPerformanceId} = ${performances.id}, true))`;

/** A condition on `performances`, left-joined to `events` by `isPerformanceEvent`. */
export function hasPerformanceEnded({ clock }: Context): SQL {
  return sql`(coalesce(${events.endsAt}, ${performances.date}) <= ${clock.now().toISOString()})`;
}

/** Ordered by seniority with guests last, which is the order in which chairs are filled. */
export function listPlayers({ db }: Context, performanceId: string): Promise<Player[]> {
  const holdsChair = sql`exists (
    select from ${chairs} join ${programItems} on ${programItems.id} = ${chairs.programItemId}
    where ${programItems.performanceId} = ${performances.id} and ${chairs.userId} = ${users.id})`;
  return db
    .select({
      userId: users.id,
      displayName: users.displayName,
      part: memberships.part,
      answer: rsvps.answer,
      isGuest: memberships.isGuest,
      isActive: isPerformanceMember,
      isCalled: sql<boolean>`${isCalledToEvent} is true`,
    })
    .from(performances)
    .innerJoin(memberships, eq(memberships.groupId, performances.groupId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(events, isPerformanceEvent)
    .leftJoin(rsvps, and(eq(rsvps.eventId, events.id), eq(rsvps.userId, users.id)))
    .where(and(eq(performances.id, performanceId), or(isPerformanceMember, holdsChair)))
    .orderBy(memberships.isGuest, memberships.joinedAt, users.displayName, users.id);
}

/** Of other people's answers a member needs only a no, which leaves a seat on the plan empty. */
function maskAnswer(player: Player, caller: Member): Player {
  const isVisible =
    caller.role === 'manager' || player.userId === caller.userId || player.answer === 'no';
  return isVisible ? player : { ...player, answer: null };
}

export async function getConcert(
  context: Context,
  caller: Member,
  performanceId: string,
): Promise<Concert> {
  const [row] = await context.db
    .select({ performance: performances, event: events })
    .from(performances)
    .leftJoin(events, isPerformanceEvent)
    .where(and(eq(performances.id, performanceId), eq(performances.groupId, caller.groupId)));
  if (!row || !canSeePerformance(caller, performanceId)) throw new NotFoundError('concert');

  const { performance, event } = row;
  return {
    ...performance,
    eventId: event?.id ?? null,
    startsAt: formatGroupTime(performance.date, caller.timeZone),
    endsAt: formatGroupTime(event?.endsAt ?? performance.date, caller.timeZone),
    callAt: event?.callAt ? formatGroupTime(event.callAt, caller.timeZone) : null,
    dress: event?.dress ?? '',
    isCancelled: event?.isCancelled ?? false,
    parts: await listParts(context, caller.groupId),
    programme: await listConcertItems(context, performanceId),
    players: (await listPlayers(context, performanceId)).map((player) =>
      maskAnswer(player, caller),
    ),
  };
}

export async function listConcerts(
  context: Context,
  { groupId, guestPerformanceId, timeZone }: Member,
  { period, cursor, limit = DEFAULT_PAGE_SIZE }: ConcertQuery,
): Promise<Page<ConcertSummary>> {
  const isUpcoming = period === 'upcoming';
  const sort = isUpcoming ? asc : desc;
  const rows = await context.db
    .select({ performance: performances, isCancelled: events.isCancelled })
    .from(performances)
    .leftJoin(events, isPerformanceEvent)
    .where(
      and(
        eq(performances.groupId, groupId),
        guestPerformanceId ? eq(performances.id, guestPerformanceId) : undefined,
        isUpcoming ? not(hasPerformanceEnded(context)) : hasPerformanceEnded(context),
        isAfterTimeCursor(
          cursor,
          [performances.date, performances.id],
          isUpcoming ? 'asc' : 'desc',
        ),
      ),
    )
    .orderBy(sort(performances.date), sort(performances.id))
    .limit(limit + 1);

  const programmes = await listProgrammes(
    context,
    rows.map(({ performance }) => performance.id),
  );
  return buildPage(rows, limit, {
    toItem: ({ performance, isCancelled }) => ({
      ...performance,
      startsAt: formatGroupTime(performance.date, timeZone),
      isCancelled: isCancelled ?? false,
      composers: listComposers(programmes.get(performance.id) ?? []),
    }),
    toKeyset: ({ performance }) => [performance.date, performance.id],
  });
}
