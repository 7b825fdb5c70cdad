import {
  type Marker,
  MAX_MARKER_COUNT,
  type StageEdit,
  type StageLayout,
} from '@ripieno/core/contracts/stage';
import { applyEdit, getStagePlan, PLAN_FULL_MESSAGE } from '@ripieno/core/music/stage/plan';
import { and, eq } from 'drizzle-orm';
import { type Context, type Member, runTransaction } from '../../context';
import { equalsAny } from '../../db/queries';
import { stageLayouts, stageMarkers } from '../../db/schema/stage';
import { ConflictError, FieldError, RuleError } from '../../errors';
import { listPlayers } from '../concerts/readConcerts';
import { lockGroup } from '../groups/lockGroup';
import { listParts, resolvePartName } from '../groups/parts';
import { sendBroadcasts } from '../../realtime/broadcast';
import { claimClientId } from '../shared/operations';
import { getStageLayout } from './readLayouts';

/** A former member keeps a seat that they already have in a past performance. */
async function assertSeatedUsersEligible(
  transaction: Context,
  layout: StageLayout,
  markers: Marker[],
): Promise<void> {
  const players = await listPlayers(transaction, layout.performanceId);
  const allowedUserIds = new Set([...players, ...layout.seats].map(({ userId }) => userId));
  if (markers.some(({ userId }) => userId !== null && !allowedUserIds.has(userId))) {
    throw new FieldError('userId', 'Someone on this plan is not in the group for this concert.');
  }
}

/** Deletes before it inserts, so that two players can exchange seats under the unique constraint. */
async function replaceMarkers(
  transaction: Context,
  { groupId, performanceId }: { groupId: string; performanceId: string },
  changedIds: Set<string>,
  markers: Marker[],
): Promise<void> {
  const parts = await listParts(transaction, groupId);
  const partIdsByName = new Map(parts.map(({ id, name }) => [name, id]));
  const rows = markers
    .filter(({ id }) => changedIds.has(id))
    .map(({ part, ...marker }) => ({
      ...marker,
      performanceId,
      partId: part === null ? null : partIdsByName.get(resolvePartName(parts, part)),
    }));
  await transaction.db
    .delete(stageMarkers)
    .where(
      and(
        eq(stageMarkers.performanceId, performanceId),
        equalsAny(stageMarkers.id, [...changedIds]),
      ),
    );
  if (rows.length > 0) await transaction.db.insert(stageMarkers).values(rows);
}

export function editStageLayout(
  context: Context,
  caller: Member,
  performanceId: string,
  { clientId, ...edit }: StageEdit & { clientId: string },
): Promise<StageLayout> {
  const { groupId, userId } = caller;
  return runTransaction(context, async (transaction) => {
    // Serializes edits with each other and with removals, which free seats.
    await lockGroup(transaction, groupId);
    const layout = await getStageLayout(transaction, caller, performanceId);
    if (!(await claimClientId(transaction, userId, clientId))) return layout;

    const plan = applyEdit(getStagePlan(layout), edit);
    if (!plan) {
      throw new ConflictError(
        'Someone else changed the same part of the stage plan first, so their change was kept.',
      );
    }
    if (plan.markers.length > MAX_MARKER_COUNT) throw new RuleError('plan_full', PLAN_FULL_MESSAGE);
    await assertSeatedUsersEligible(transaction, layout, plan.markers);

    const changedIds = new Set(
      edit.markers.flatMap(({ before, after }) => (before ?? after)?.id ?? []),
    );
    await replaceMarkers(transaction, { groupId, performanceId }, changedIds, plan.markers);
    const row = {
      ...plan.stage,
      revision: layout.revision + 1,
      updatedAt: transaction.clock.now(),
      updatedBy: userId,
    };
    await transaction.db
      .insert(stageLayouts)
      .values({ performanceId, ...row })
      .onConflictDoUpdate({ target: stageLayouts.performanceId, set: row });
    await sendBroadcasts(transaction, {
      kind: 'group',
      groupId,
      performanceId,
      message: { type: 'invalidate', topics: ['stage'] },
    });
    return getStageLayout(transaction, caller, performanceId);
  });
}
