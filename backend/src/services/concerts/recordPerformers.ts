import type { PerformerList } from '@ripieno/core/contracts/performers';
import { isAttendanceLocked } from '@ripieno/core/rules/locks';
import { and, eq, isNotNull, lte, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import { type Context, type Member, runTransaction } from '../../context';
import { equalsAny } from '../../db/queries';
import { users } from '../../db/schema/accounts';
import { events } from '../../db/schema/events';
import { memberships } from '../../db/schema/memberships';
import { performances, performers } from '../../db/schema/performances';
import { NotFoundError, RuleError } from '../../errors';
import type { Job } from '../../jobs/job';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { lockGroup } from '../groups/lockGroup';
import { listParts, resolvePartName } from '../groups/parts';
import { runWithLockedConcert } from './changeConcert';
import { listPerformers, selectPerformers } from './performers';
import { isPerformanceEvent } from './readConcerts';

interface PerformerParams {
  performanceId: string;
  userId: string;
}

/** Makes the stored rows equal to the current performers. It leaves a final record as it is. */
async function storePerformers(transaction: Context, performanceIds: string[]): Promise<void> {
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

async function markFinal(transaction: Context, performanceIds: string[]): Promise<void> {
  await transaction.db
    .update(performances)
    .set({ performersFinalizedAt: transaction.clock.now() })
    .where(equalsAny(performances.id, performanceIds));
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
  await markFinal(
    transaction,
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

export async function getPerformerList(
  context: Context,
  { groupId }: Member,
  performanceId: string,
): Promise<PerformerList> {
  const currentPerformers = await listPerformers(context, performanceId);
  const performerIds = new Set(currentPerformers.map(({ userId }) => userId));
  const people = await context.db
    .select({ userId: users.id, displayName: users.displayName, part: memberships.part })
    .from(memberships)
    .innerJoin(users, and(eq(users.id, memberships.userId), isNotNull(users.authSubject)))
    .where(eq(memberships.groupId, groupId))
    .orderBy(users.displayName);
  const finalCount = await context.db.$count(
    performances,
    and(eq(performances.id, performanceId), eq(performances.arePerformersFinal, true)),
  );
  return {
    performers: currentPerformers,
    candidates: people.filter(({ userId }) => !performerIds.has(userId)),
    isFinal: finalCount > 0,
  };
}

/** A correction makes the record final, so that no later roll call or job undoes it. */
function correctRecord(
  context: Context,
  caller: Member,
  performanceId: string,
  correct: (transaction: Context) => Promise<void>,
): Promise<void> {
  return runWithLockedConcert(context, caller, performanceId, async (transaction, concert) => {
    if (concert.isCancelled || new Date(concert.endsAt) > context.clock.now()) {
      throw new RuleError(
        'concert_not_over',
        'Performers can be corrected once the concert has taken place.',
      );
    }
    await storePerformers(transaction, [performanceId]);
    await markFinal(transaction, [performanceId]);
    await correct(transaction);
    await broadcastInvalidation(transaction, { groupId: caller.groupId }, [
      'attendance',
      'performances',
    ]);
  });
}

export function savePerformer(
  context: Context,
  caller: Member,
  { performanceId, userId }: PerformerParams,
  partName: string | null,
): Promise<void> {
  return correctRecord(context, caller, performanceId, async (transaction) => {
    const isMembership = and(
      eq(memberships.groupId, caller.groupId),
      eq(memberships.userId, userId),
    );
    if ((await transaction.db.$count(memberships, isMembership)) === 0)
      throw new NotFoundError('member');
    const part =
      partName && resolvePartName(await listParts(transaction, caller.groupId), partName);
    await transaction.db
      .insert(performers)
      .values({ performanceId, userId, part })
      .onConflictDoUpdate({
        target: [performers.performanceId, performers.userId],
        set: { part, position: null },
        setWhere: sql`${performers.part} is distinct from excluded.part`,
      });
  });
}

export function removePerformer(
  context: Context,
  caller: Member,
  { performanceId, userId }: PerformerParams,
): Promise<void> {
  return correctRecord(context, caller, performanceId, async ({ db }) => {
    await db
      .delete(performers)
      .where(and(eq(performers.performanceId, performanceId), eq(performers.userId, userId)));
  });
}
