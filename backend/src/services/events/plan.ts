import type { PlanItem } from '@ripieno/core/contracts/events';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { equalsAny } from '../../db/queries';
import { repertoire } from '../../db/schema/works';
import { FieldError } from '../../errors';

/** A work of `previousPlan` passes even if it has since left the repertoire. */
export async function assertPlanWorks(
  { db }: Context,
  groupId: string,
  plan: PlanItem[] = [],
  previousPlan: PlanItem[] = [],
): Promise<void> {
  const previousIds = previousPlan.map((item) => item.workId);
  const newIds = plan.flatMap(({ workId }) =>
    workId && !previousIds.includes(workId) ? [workId] : [],
  );
  if (newIds.length === 0) return;
  const isPlanned = and(eq(repertoire.groupId, groupId), equalsAny(repertoire.workId, newIds));
  if ((await db.$count(repertoire, isPlanned)) < new Set(newIds).size) {
    throw new FieldError('plan', 'Choose works from this group’s repertoire.');
  }
}
