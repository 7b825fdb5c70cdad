import type { PartScoreSummary } from '@ripieno/core/contracts/scores';
import { and, eq, gte } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { equalsAny } from '../../db/queries';
import { chairs, performances, programItems } from '../../db/schema/performances';
import { notifyUsers } from '../inbox/notifyUsers';
import { listActiveMembers } from '../members/access';

/** Notifies the members who play from `score`, by their usual part or by an upcoming chair. */
export async function notifyScoreReplaced(
  transaction: Context,
  caller: Member,
  score: PartScoreSummary,
): Promise<void> {
  const { groupId } = caller;
  const upcomingChairs = await transaction.db
    .select({ performanceId: performances.id, userId: chairs.userId })
    .from(performances)
    .innerJoin(
      programItems,
      and(eq(programItems.performanceId, performances.id), eq(programItems.workId, score.workId)),
    )
    .leftJoin(
      chairs,
      and(eq(chairs.programItemId, programItems.id), equalsAny(chairs.part, score.parts)),
    )
    .where(and(eq(performances.groupId, groupId), gte(performances.date, transaction.clock.now())));
  const chairHolderIds = new Set(upcomingChairs.map(({ userId }) => userId));
  const performanceIds = new Set(upcomingChairs.map(({ performanceId }) => performanceId));

  const userIds = (await listActiveMembers(transaction, groupId))
    .filter(
      ({ guestPerformanceId }) => !guestPerformanceId || performanceIds.has(guestPerformanceId),
    )
    .filter(({ userId, part }) => chairHolderIds.has(userId) || score.parts.includes(part ?? ''))
    .map(({ userId }) => userId)
    .filter((userId) => userId !== caller.userId);
  await notifyUsers(transaction, userIds, {
    kind: 'score',
    groupId,
    title: `New file for ${score.workTitle}`,
    body: `${score.name} has been replaced. Your markings are kept; check that they still line up.`,
    link: `/scores/${score.id}`,
  });
}
