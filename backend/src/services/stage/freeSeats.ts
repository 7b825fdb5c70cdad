import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import { performances } from '../../db/schema/performances';
import { stageMarkers } from '../../db/schema/stage';

/** Empties a user's seats in the group's future performances. The seats keep their part. */
export async function freeFutureSeats(
  { db, clock }: Context,
  groupId: string,
  userId: string,
): Promise<void> {
  const futurePerformanceIds = db
    .select({ id: performances.id })
    .from(performances)
    .where(and(eq(performances.groupId, groupId), gt(performances.date, clock.now())));
  await db
    .update(stageMarkers)
    .set({ userId: null })
    .where(
      and(
        eq(stageMarkers.userId, userId),
        inArray(stageMarkers.performanceId, futurePerformanceIds),
      ),
    );
}
