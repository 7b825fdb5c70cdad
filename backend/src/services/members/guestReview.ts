import { formatCount } from '@ripieno/core/rules/text';
import { and, eq, inArray, lt, not, or } from 'drizzle-orm';
import { z } from 'zod';
import { type Context, runTransaction } from '../../context';
import { events } from '../../db/schema/events';
import { memberships } from '../../db/schema/memberships';
import type { Job } from '../../jobs/job';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { notifyUsers } from '../inbox/notifyUsers';
import { listManagerIds } from './access';

async function requestGuestReviews(transaction: Context): Promise<void> {
  const { db, clock } = transaction;
  const finishedPerformanceIds = db
    .select({ id: events.performanceId })
    .from(events)
    .where(
      and(eq(events.type, 'performance'), or(lt(events.endsAt, clock.now()), events.isCancelled)),
    );
  const guests = await db
    .update(memberships)
    .set({ isGuestReviewDue: true })
    .where(
      and(
        eq(memberships.status, 'active'),
        not(memberships.isGuestReviewDue),
        inArray(memberships.guestPerformanceId, finishedPerformanceIds),
      ),
    )
    .returning({ groupId: memberships.groupId });

  for (const groupId of new Set(guests.map((guest) => guest.groupId))) {
    const guestCount = guests.filter((guest) => guest.groupId === groupId).length;
    await notifyUsers(transaction, await listManagerIds(transaction, groupId), {
      kind: 'membership',
      groupId,
      title: `Keep or release ${formatCount(guestCount, 'guest')}`,
      body: 'The concert that they joined for is over or cancelled.',
      link: `/groups/${groupId}/members`,
    });
    await broadcastInvalidation(transaction, { groupId }, ['members']);
  }
}

/** Periodic rather than scheduled for each guest, so that it follows a concert that has moved. */
export const requestGuestReviewsJob: Job = {
  name: 'request_guest_reviews',
  schedule: '23 * * * *',
  payloadSchema: z.unknown(),
  run: (context) => runTransaction(context, requestGuestReviews),
};
