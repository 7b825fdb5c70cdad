import type {
  Annotation,
  AnnotationQuery,
  InkRevision,
  Stroke,
} from '@ripieno/core/contracts/annotations';
import type { Page } from '@ripieno/core/contracts/common';
import { and, desc, eq, gt, max, type SQL, sql, sum } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { annotations, strokes } from '../../db/schema/annotations';
import { partScores, scoreVersions } from '../../db/schema/scores';
import { isCurrentVersion } from '../scores/scoreVersions';
import { buildPage, buildSinglePage, decodeCursor } from '../shared/pagination';
import { assertCanReadOwnInk } from './access';

const DEFAULT_LIMIT = 50;

const strokesInDrawingOrder = sql<Stroke[]>`(
  select coalesce(json_agg(${strokes.content}
    order by ${strokes.editedAt}, ${strokes.clientId} collate "C", ${strokes.position}), '[]')
  from ${strokes}
  where ${strokes.annotationId} = ${annotations.id} and ${strokes.content} is not null)`;

interface AnnotationFilter {
  userId: string;
  partScoreId: string;
  condition?: SQL;
  limit: number;
}

/** In page order. */
export async function selectAnnotations(
  { db }: Context,
  { userId, partScoreId, condition, limit }: AnnotationFilter,
): Promise<Annotation[]> {
  const rows = await db
    .select({
      annotation: annotations,
      pageStrokes: strokesInDrawingOrder,
      pageCount: scoreVersions.pageCount,
    })
    .from(annotations)
    .innerJoin(partScores, eq(partScores.id, annotations.partScoreId))
    .innerJoin(scoreVersions, isCurrentVersion)
    .where(and(eq(annotations.userId, userId), eq(annotations.partScoreId, partScoreId), condition))
    .orderBy(annotations.page)
    .limit(limit);
  return rows.map(({ annotation, pageStrokes, pageCount }) => ({
    ...annotation,
    strokes: pageStrokes,
    isOrphaned: annotation.page > pageCount,
    updatedAt: annotation.updatedAt.toISOString(),
  }));
}

export async function listAnnotations(
  context: Context,
  userId: string,
  partScoreId: string,
  { page, cursor, limit = DEFAULT_LIMIT }: AnnotationQuery,
): Promise<Page<Annotation>> {
  await assertCanReadOwnInk(context, userId, partScoreId);
  const previousPage = decodeCursor(z.int32(), cursor) ?? 0;
  const condition = page ? eq(annotations.page, page) : gt(annotations.page, previousPage);
  const rows = await selectAnnotations(context, {
    userId,
    partScoreId,
    condition,
    limit: limit + 1,
  });
  return buildPage(rows, limit, { toItem: (row) => row, toKeyset: (row) => row.page });
}

export async function listInkRevisions(
  { db }: Context,
  userId: string,
): Promise<Page<InkRevision>> {
  const rows = await db
    .select({
      partScoreId: annotations.partScoreId,
      revision: sum(annotations.revision).mapWith(Number),
    })
    .from(annotations)
    .where(eq(annotations.userId, userId))
    .groupBy(annotations.partScoreId)
    .orderBy(desc(max(annotations.updatedAt)));
  return buildSinglePage(rows);
}
