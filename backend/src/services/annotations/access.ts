import { and, eq } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { memberships } from '../../db/schema/memberships';
import { partScores } from '../../db/schema/scores';
import { NotFoundError, NotMemberError } from '../../errors';
import { getPartScore } from '../scores/readScores';

/** Former members pass too, because they keep their own ink. */
export async function assertCanReadOwnInk(
  { db }: Context,
  userId: string,
  partScoreId: string,
): Promise<void> {
  const [row] = await db
    .select({ status: memberships.status })
    .from(partScores)
    .leftJoin(
      memberships,
      and(eq(memberships.groupId, partScores.groupId), eq(memberships.userId, userId)),
    )
    .where(eq(partScores.id, partScoreId));
  if (!row) throw new NotFoundError('score');
  if (!row.status) throw new NotMemberError();
}

/** A score that a manager has removed still accepts the edits in a device's write queue. */
export async function assertCanAnnotate(
  context: Context,
  caller: Member,
  partScoreId: string,
): Promise<void> {
  if (caller.guestPerformanceId === null) return;
  await getPartScore(context, caller, partScoreId, { includesRemoved: true });
}
