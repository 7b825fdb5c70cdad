import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { parts } from '../../db/schema/groups';
import { stageMarkers } from '../../db/schema/stage';

/** Puts a user who has no seat in the plan into the first empty seat of `part`, if there is one. */
export async function fillEmptySeat(
  { db }: Context,
  { performanceId, userId, part }: { performanceId: string; userId: string; part: string },
): Promise<void> {
  const isInPlan = eq(stageMarkers.performanceId, performanceId);
  if ((await db.$count(stageMarkers, and(isInPlan, eq(stageMarkers.userId, userId)))) > 0) return;
  const firstEmptySeatId = db
    .select({ id: stageMarkers.id })
    .from(stageMarkers)
    .innerJoin(parts, eq(parts.id, stageMarkers.partId))
    .where(
      and(isInPlan, eq(parts.name, part), isNull(stageMarkers.userId), eq(stageMarkers.label, '')),
    )
    .orderBy(stageMarkers.rank)
    .limit(1);
  await db
    .update(stageMarkers)
    .set({ userId })
    .where(and(isInPlan, inArray(stageMarkers.id, firstEmptySeatId)));
}
