import { and, eq, gt, isNull, not, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { eventParts, events } from '../../db/schema/events';
import { chairs, performances, programItems } from '../../db/schema/performances';
import { noticeParts, notices } from '../../db/schema/recruitment';
import { partScoreParts, partScores } from '../../db/schema/scores';
import { works } from '../../db/schema/works';
import { RuleError } from '../../errors';
import { isNoticeOpen } from '../recruitment/readNotices';

/** Refuses when deleting `part` would empty a concert's section, a sectional, a file or an open notice. */
export async function assertPartUnused(
  { db, clock }: Context,
  groupId: string,
  part: string,
): Promise<void> {
  // Until its performers are final, a concert's record of who played depends on its chairs.
  const [concert] = await db
    .select({ title: performances.title })
    .from(chairs)
    .innerJoin(programItems, eq(programItems.id, chairs.programItemId))
    .innerJoin(performances, eq(performances.id, programItems.performanceId))
    .where(
      and(
        eq(performances.groupId, groupId),
        eq(chairs.part, part),
        eq(performances.arePerformersFinal, false),
      ),
    )
    .limit(1);
  if (concert) {
    throw new RuleError(
      'part_in_use',
      `“${concert.title}” has chairs for ${part}. Remove them, or wait until two weeks after the concert.`,
    );
  }

  const [sectional] = await db
    .select({ title: events.title })
    .from(events)
    .innerJoin(eventParts, eq(eventParts.eventId, events.id))
    .where(
      and(eq(events.groupId, groupId), gt(events.endsAt, clock.now()), not(events.isCancelled)),
    )
    .groupBy(events.id)
    .having(sql`every(${eventParts.part} = ${part})`)
    .limit(1);
  if (sectional) {
    const message = `“${sectional.title}” calls only ${part}. Change who is called, or cancel it first.`;
    throw new RuleError('part_in_use', message);
  }

  const [score] = await db
    .select({ title: works.title })
    .from(partScores)
    .innerJoin(partScoreParts, eq(partScoreParts.partScoreId, partScores.id))
    .innerJoin(works, eq(works.id, partScores.workId))
    .where(and(eq(partScores.groupId, groupId), isNull(partScores.removedAt)))
    .groupBy(partScores.id, works.id)
    .having(sql`every(${partScoreParts.part} = ${part})`)
    .limit(1);
  if (score) {
    const message = `“${score.title}” has a file for ${part} alone. Give it to another part or remove it first.`;
    throw new RuleError('part_in_use', message);
  }

  const [notice] = await db
    .select({ id: notices.id })
    .from(notices)
    .innerJoin(noticeParts, eq(noticeParts.noticeId, notices.id))
    .where(
      and(
        eq(notices.groupId, groupId),
        eq(noticeParts.part, part),
        isNoticeOpen(clock.now().toISOString()),
      ),
    )
    .limit(1);
  if (notice)
    throw new RuleError('part_in_use', `An open notice asks for ${part}. Close it first.`);
}
