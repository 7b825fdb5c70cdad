import type { ManagerSummary } from '@ripieno/core/contracts/management';
import { ATTENDANCE_EDIT_DAYS } from '@ripieno/core/rules/locks';
import { subHours } from 'date-fns/subHours';
import { and, between, eq, gt, inArray, isNotNull, lt, not, notExists } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { attendance } from '../../db/schema/attendance';
import { charges, duesItems } from '../../db/schema/dues';
import { events } from '../../db/schema/events';
import { memberships } from '../../db/schema/memberships';
import { performances } from '../../db/schema/performances';
import { applications } from '../../db/schema/recruitment';
import { repertoire } from '../../db/schema/works';
import { isActiveMemberOf } from '../members/access';
import { getGroupDate } from '../shared/groupTime';

export async function getManagerSummary(
  { db, clock }: Context,
  { groupId, timeZone }: Member,
): Promise<ManagerSummary> {
  const now = clock.now();
  const isLiveEvent = and(eq(events.groupId, groupId), not(events.isCancelled));
  const marks = db
    .select()
    .from(attendance)
    .where(and(eq(attendance.eventId, events.id), isNotNull(attendance.mark)));
  const unmarkedEvents = await db
    .select({ id: events.id })
    .from(events)
    .where(
      and(
        isLiveEvent,
        between(events.endsAt, subHours(now, ATTENDANCE_EDIT_DAYS * 24), now),
        notExists(marks),
      ),
    )
    .orderBy(events.startsAt);
  const itemIds = db
    .select({ id: duesItems.id })
    .from(duesItems)
    .where(eq(duesItems.groupId, groupId));
  const draftIds = db
    .select({ id: performances.id })
    .from(performances)
    .where(not(performances.isPublic));

  return {
    unmarkedEventIds: unmarkedEvents.map(({ id }) => id),
    pendingApplicationCount: await db.$count(
      applications,
      and(eq(applications.groupId, groupId), eq(applications.status, 'pending')),
    ),
    guestReviewCount: await db.$count(
      memberships,
      and(isActiveMemberOf(groupId), memberships.isGuestReviewDue),
    ),
    draftConcertCount: await db.$count(
      events,
      and(
        isLiveEvent,
        eq(events.type, 'performance'),
        gt(events.startsAt, now),
        inArray(events.performanceId, draftIds),
      ),
    ),
    overdueChargeCount: await db.$count(
      charges,
      and(
        inArray(charges.itemId, itemIds),
        eq(charges.status, 'open'),
        lt(charges.dueDate, getGroupDate(now, timeZone)),
      ),
    ),
    hasEvents: (await db.$count(events, eq(events.groupId, groupId))) > 0,
    hasRepertoire: (await db.$count(repertoire, eq(repertoire.groupId, groupId))) > 0,
    hasPerformances: (await db.$count(performances, eq(performances.groupId, groupId))) > 0,
  };
}
