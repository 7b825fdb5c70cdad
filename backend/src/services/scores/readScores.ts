import type { Page } from '@ripieno/core/contracts/common';
import type { PartScore, PartScoreSummary } from '@ripieno/core/contracts/scores';
import { formatScoreName } from '@ripieno/core/music/scoreAssignments';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { files } from '../../db/schema/files';
import { parts } from '../../db/schema/groups';
import { partScoreParts, partScores, scoreVersions } from '../../db/schema/scores';
import { works } from '../../db/schema/works';
import { NotFoundError, RequestError } from '../../errors';
import { assertManager } from '../members/access';
import { formatGroupTime } from '../shared/groupTime';
import { buildSinglePage } from '../shared/pagination';
import { isScoreVisibleTo } from './scoreAccess';
import { isCurrentVersion } from './scoreVersions';

const REMOVED_SCORE_MESSAGE =
  'A manager has removed this part. Your markings are kept, and come back if it is restored.';

const fileColumns = {
  fileRef: files.id,
  fileName: files.fileName,
  byteCount: files.byteCount,
  uploadedAt: files.createdAt,
  pageCount: scoreVersions.pageCount,
};

/** The scores that meet `condition`, by work and then in score order. */
async function selectScores(
  { db }: Context,
  timeZone: string,
  condition: SQL | undefined,
): Promise<PartScoreSummary[]> {
  const assignedParts = db
    .select({
      names: sql<string[] | null>`array_agg(${parts.name} order by ${parts.position})`.as('names'),
      firstPosition: sql<number | null>`min(${parts.position})`.as('first_position'),
    })
    .from(partScoreParts)
    .innerJoin(
      parts,
      and(eq(parts.groupId, partScoreParts.groupId), eq(parts.name, partScoreParts.part)),
    )
    .where(eq(partScoreParts.partScoreId, partScores.id))
    .as('assigned_parts');
  const rows = await db
    .select({
      ...fileColumns,
      score: partScores,
      workTitle: works.title,
      composer: works.composer,
      composerSurname: works.composerSurname,
      catalogNo: works.catalogNo,
      partNames: assignedParts.names,
    })
    .from(partScores)
    .innerJoin(works, eq(works.id, partScores.workId))
    .innerJoin(scoreVersions, isCurrentVersion)
    .innerJoin(files, eq(files.id, scoreVersions.fileId))
    .crossJoinLateral(assignedParts)
    .where(condition)
    .orderBy(
      works.composerSurname,
      works.title,
      works.id,
      assignedParts.firstPosition,
      partScores.label,
    );

  return rows.map(({ score, partNames, uploadedAt, ...row }) => {
    const assignment = { parts: partNames ?? [], label: score.label };
    return {
      ...row,
      ...assignment,
      id: score.id,
      groupId: score.groupId,
      workId: score.workId,
      part: assignment.parts[0] ?? '',
      name: formatScoreName(assignment),
      uploadedAt: formatGroupTime(uploadedAt, timeZone),
      replacedAt: score.replacedAt && formatGroupTime(score.replacedAt, timeZone),
      isRemoved: score.removedAt !== null,
    };
  });
}

export async function listPartScores(
  context: Context,
  caller: Member,
  { workId, status }: { workId?: string; status?: 'current' | 'all' },
): Promise<Page<PartScoreSummary>> {
  const includesRemoved = status === 'all';
  if (includesRemoved) assertManager(caller);
  const condition = and(
    isScoreVisibleTo(caller, { includesRemoved }),
    workId ? eq(partScores.workId, workId) : undefined,
  );
  return buildSinglePage(await selectScores(context, caller.timeZone, condition));
}

export async function getPartScore(
  context: Context,
  caller: Member,
  partScoreId: string,
  { includesRemoved = false } = {},
): Promise<PartScore> {
  const [summary] = await selectScores(
    context,
    caller.timeZone,
    and(eq(partScores.id, partScoreId), isScoreVisibleTo(caller, { includesRemoved: true })),
  );
  if (!summary) throw new NotFoundError('score');
  if (summary.isRemoved && !includesRemoved)
    throw new RequestError(404, 'not_found', REMOVED_SCORE_MESSAGE);

  const rows = await context.db
    .select({ ...fileColumns, pageSizes: scoreVersions.pageSizes })
    .from(scoreVersions)
    .innerJoin(files, eq(files.id, scoreVersions.fileId))
    .where(eq(scoreVersions.partScoreId, partScoreId))
    .orderBy(desc(scoreVersions.version));
  const scoreFiles = rows.map((row) => ({
    ...row,
    uploadedAt: formatGroupTime(row.uploadedAt, caller.timeZone),
  }));
  return { ...summary, ...getOnlyRow(scoreFiles), earlierFiles: scoreFiles.slice(1) };
}

/** Maps each work id to the names of the parts that have a file for it. */
export async function listPartsWithFiles(
  { db }: Context,
  groupId: string,
): Promise<Map<string, string[]>> {
  const rows = await db
    .select({
      workId: partScores.workId,
      partNames: sql<string[]>`array_agg(distinct ${partScoreParts.part})`,
    })
    .from(partScores)
    .innerJoin(partScoreParts, eq(partScoreParts.partScoreId, partScores.id))
    .where(isScoreVisibleTo({ groupId, guestPerformanceId: null }))
    .groupBy(partScores.workId);
  return new Map(rows.map(({ workId, partNames }) => [workId, partNames]));
}
