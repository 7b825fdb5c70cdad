import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { Context, Member, UserCaller } from '../../context';
import { files } from '../../db/schema/files';
import { memberships } from '../../db/schema/memberships';
import { programItems } from '../../db/schema/performances';
import { partScores, scoreVersions } from '../../db/schema/scores';
import { repertoire } from '../../db/schema/works';
import { NotFoundError, NotMemberError, UnauthorizedError } from '../../errors';
import { isActiveMemberOf } from '../members/access';

type Viewer = Pick<Member, 'groupId' | 'guestPerformanceId'>;

export const isScoreFileInUse: SQL = sql`exists (
  select from ${scoreVersions} where ${scoreVersions.fileId} = ${files.id})`;

/**
 * A condition on `partScores`: the work is in the repertoire of the viewer's group and, for a guest
 * tied to a performance, in its programme.
 */
export function isScoreVisibleTo(
  { groupId, guestPerformanceId }: Viewer,
  { includesRemoved = false } = {},
): SQL | undefined {
  const isInRepertoire = sql`exists (
    select from ${repertoire}
    where ${repertoire.groupId} = ${groupId} and ${repertoire.workId} = ${partScores.workId})`;
  const isInGuestProgramme = sql`exists (
    select from ${programItems}
    where ${programItems.performanceId} = ${guestPerformanceId}
      and ${programItems.workId} = ${partScores.workId})`;
  return and(
    eq(partScores.groupId, groupId),
    isInRepertoire,
    includesRemoved ? undefined : isNull(partScores.removedAt),
    guestPerformanceId ? isInGuestProgramme : undefined,
  );
}

export async function assertCanReadScoreFile(
  { db }: Context,
  caller: UserCaller | null,
  fileId: string,
): Promise<void> {
  if (!caller) throw new UnauthorizedError();
  const [row] = await db
    .select({
      partScoreId: partScores.id,
      viewer: { groupId: memberships.groupId, guestPerformanceId: memberships.guestPerformanceId },
    })
    .from(scoreVersions)
    .innerJoin(partScores, eq(partScores.id, scoreVersions.partScoreId))
    .leftJoin(
      memberships,
      and(isActiveMemberOf(partScores.groupId), eq(memberships.userId, caller.userId)),
    )
    .where(eq(scoreVersions.fileId, fileId));
  if (!row) throw new NotFoundError('file');
  if (!row.viewer) throw new NotMemberError();

  const isVisible = and(eq(partScores.id, row.partScoreId), isScoreVisibleTo(row.viewer));
  if ((await db.$count(partScores, isVisible)) === 0) throw new NotFoundError('file');
}
