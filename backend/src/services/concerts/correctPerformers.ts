import type { PerformerList } from '@ripieno/core/contracts/performers';
import { hasEnded } from '@ripieno/core/rules/locks';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { users } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/memberships';
import { performances, performers } from '../../db/schema/performances';
import { NotFoundError, RuleError } from '../../errors';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { listParts, resolvePartName } from '../groups/parts';
import { runWithLockedConcert } from './changeConcert';
import { listPerformers } from './performers';
import { finalizeRecords, storePerformers } from './recordPerformers';

interface PerformerParams {
  performanceId: string;
  userId: string;
}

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
    if (concert.isCancelled || !hasEnded(concert, context.clock.now())) {
      throw new RuleError(
        'concert_not_over',
        'Performers can be corrected once the concert has taken place.',
      );
    }
    await storePerformers(transaction, [performanceId]);
    await finalizeRecords(transaction, caller.groupId, [performanceId]);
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
