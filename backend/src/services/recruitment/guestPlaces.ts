import type { Application } from '@ripieno/core/contracts/applications';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { events } from '../../db/schema/events';
import { parts } from '../../db/schema/groups';
import { performances } from '../../db/schema/performances';
import { applications, notices } from '../../db/schema/recruitment';
import { assignGuestToChair } from '../concerts/membershipChairs';
import { callToPerformance } from '../events/audience';
import { refreshUpcomingRsvpCounts } from '../events/rsvpCounts';
import { canSeePerformance, listActiveMembers } from '../members/access';
import { fillEmptySeat } from '../stage/fillEmptySeat';

/** What a guest application asks for. */
export interface GuestPlace {
  performanceId: string | null;
  part: string | null;
}

/** The places in upcoming concerts that the applicant's pending guest applications ask for. */
export function listPendingGuestPlaces(
  { db, clock }: Context,
  { groupId, userId }: Application,
): Promise<GuestPlace[]> {
  return db
    .select({ performanceId: events.performanceId, part: parts.name })
    .from(applications)
    .innerJoin(notices, and(eq(notices.id, applications.noticeId), eq(notices.kind, 'guest')))
    .innerJoin(events, eq(events.id, notices.eventId))
    .innerJoin(performances, eq(performances.id, events.performanceId))
    .leftJoin(parts, eq(parts.id, applications.partId))
    .where(
      and(
        eq(applications.groupId, groupId),
        eq(applications.userId, userId),
        eq(applications.status, 'pending'),
        gt(performances.date, clock.now()),
      ),
    );
}

/** Calls an accepted applicant to each concert that they can see, and gives them a chair and a seat. */
export async function assignGuestPlaces(
  transaction: Context,
  { groupId, userId }: Application,
  places: GuestPlace[],
): Promise<void> {
  if (places.length === 0) return;
  const members = await listActiveMembers(transaction, groupId);
  const member = getOnlyRow(members.filter((row) => row.userId === userId));
  const visiblePlaces = places.flatMap(({ performanceId, part }) =>
    performanceId && canSeePerformance(member, performanceId) ? [{ performanceId, part }] : [],
  );
  for (const { performanceId } of visiblePlaces) {
    await callToPerformance(transaction, performanceId, userId);
  }
  await refreshUpcomingRsvpCounts(transaction, groupId);
  for (const { performanceId, part } of visiblePlaces) {
    if (!part) continue;
    const placement = { groupId, performanceId, userId, part };
    if (await assignGuestToChair(transaction, placement))
      await fillEmptySeat(transaction, placement);
  }
}
