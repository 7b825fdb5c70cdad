import { isAttendanceLocked } from '@ripieno/core/rules/locks';
import { and, eq, lte, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import { type Context, runTransaction } from '../../context';
import { equalsAny } from '../../db/queries';
import { events } from '../../db/schema/events';
import { performances, performers } from '../../db/schema/performances';
import type { Job } from '../../jobs/job';
import { lockGroup } from '../groups/lockGroup';
import { selectPerformers } from './performers';
import { isPerformanceEvent } from './readConcerts';
import { markWorksPerformed } from './repertoireUpdates';

/** Makes the stored rows equal to the current performers. It leaves a final record as it is. */
export async function storePerformers(
  transaction: Context,
  performanceIds: string[],
): Promise<void> {
  await transaction.db.execute(sql`
    with current_performers as (${selectPerformers(equalsAny(performances.id, performanceIds))}),
    removed as (
      delete from ${performers}
      where ${equalsAny(performers.performanceId, performanceIds)}
        and (performance_id, user_id) not in (select performance_id, user_id from current_performers)
    )
    insert into ${performers} (performance_id, user_id, part, position) select * from current_performers
    on conflict (performance_id, user_id) do update set part = excluded.part, position = excluded.position`);
}

/** A record becomes final once, which is when its works change to "performed". */
export async function finalizeRecords(
  transaction: Context,
  groupId: string,
  performanceIds: string[],
): Promise<void> {
  const rows = await transaction.db
    .update(performances)
    .set({ performersFinalizedAt: transaction.clock.now() })
    .where(and(equalsAny(performances.id, performanceIds), not(performances.arePerformersFinal)))
    .returning({ id: performances.id });
  const finalizedIds = rows.map(({ id }) => id);
  if (finalizedIds.length > 0) await markWorksPerformed(transaction, groupId, finalizedIds);
}

/** The performances that have started and whose record is not final. */
function listOpenRecords(
  { db, clock }: Context,
  groupId?: string,
): Promise<{ id: string; groupId: string; endsAt: Date }[]> {
  return db
    .select({ id: performances.id, groupId: performances.groupId, endsAt: events.endsAt })
    .from(performances)
    .innerJoin(events, isPerformanceEvent)
    .where(
      and(
        groupId ? eq(events.groupId, groupId) : undefined,
        lte(events.startsAt, clock.now()),
        not(events.isCancelled),
        not(performances.arePerformersFinal),
      ),
    );
}

/**
 * Stores the performers of a group's recent performances, and makes each record final once its roll
 * call is locked. Call it under `lockGroup` before a roster change, which then alters no history.
 */
export async function recordPerformers(transaction: Context, groupId: string): Promise<void> {
  const records = await listOpenRecords(transaction, groupId);
  if (records.length === 0) return;
  const lockedRecords = records.filter(({ endsAt }) =>
    isAttendanceLocked(endsAt, transaction.clock.now()),
  );
  await storePerformers(
    transaction,
    records.map(({ id }) => id),
  );
  await finalizeRecords(
    transaction,
    groupId,
    lockedRecords.map(({ id }) => id),
  );
}

export const recordPerformersJob: Job = {
  name: 'record_performers',
  schedule: '41 * * * *',
  payloadSchema: z.unknown(),
  async run(context) {
    const groupIds = new Set((await listOpenRecords(context)).map(({ groupId }) => groupId));
    for (const groupId of groupIds) {
      await runTransaction(context, async (transaction) => {
        await lockGroup(transaction, groupId);
        await recordPerformers(transaction, groupId);
      });
    }
  },
};
