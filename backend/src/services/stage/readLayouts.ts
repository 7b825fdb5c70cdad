import type { Page } from '@ripieno/core/contracts/common';
import type { StageLayout, StageLayoutSummary } from '@ripieno/core/contracts/stage';
import { isSeat } from '@ripieno/core/music/stage/markers';
import { DEFAULT_STAGE } from '@ripieno/core/music/stage/plan';
import { and, count, desc, eq } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { parts } from '../../db/schema/groups';
import { performances } from '../../db/schema/performances';
import { stageLayouts, stageMarkers } from '../../db/schema/stage';
import { NotFoundError } from '../../errors';
import { canSeePerformance } from '../members/access';
import { formatGroupTime } from '../shared/groupTime';
import { buildSinglePage } from '../shared/pagination';

const MAX_LISTED_LAYOUTS = 100;

export async function getStageLayout(
  { db }: Context,
  caller: Member,
  performanceId: string,
): Promise<StageLayout> {
  if (!canSeePerformance(caller, performanceId)) throw new NotFoundError('concert');
  // One statement, so that the markers always belong to the revision.
  const rows = await db
    .select({ layout: stageLayouts, marker: stageMarkers, part: parts.name })
    .from(stageLayouts)
    .leftJoin(stageMarkers, eq(stageMarkers.performanceId, stageLayouts.performanceId))
    .leftJoin(parts, eq(parts.id, stageMarkers.partId))
    .where(eq(stageLayouts.performanceId, performanceId))
    .orderBy(parts.position, stageMarkers.rank, stageMarkers.id);

  const layout = rows[0]?.layout;
  const { width, depth, isMeasured, arrangement } = layout ?? DEFAULT_STAGE;
  const markers = rows.flatMap(({ marker, part }) => (marker ? { ...marker, part } : []));
  return {
    performanceId,
    stage: { width, depth, isMeasured, arrangement },
    seats: markers.filter(isSeat),
    fixtures: markers.filter((marker) => !isSeat(marker)),
    revision: layout?.revision ?? 0,
    updatedAt: layout?.updatedAt.toISOString() ?? null,
    updatedBy: layout?.updatedBy ?? null,
  };
}

export async function listStageLayouts(
  { db }: Context,
  caller: Member,
): Promise<Page<StageLayoutSummary>> {
  const rows = await db
    .select({
      performanceId: performances.id,
      title: performances.title,
      date: performances.date,
      venue: performances.venue,
      seatCount: count(),
    })
    .from(performances)
    .innerJoin(stageMarkers, eq(stageMarkers.performanceId, performances.id))
    .where(and(eq(performances.groupId, caller.groupId), eq(stageMarkers.kind, 'seat')))
    .groupBy(performances.id)
    .orderBy(desc(performances.date))
    .limit(MAX_LISTED_LAYOUTS);
  return buildSinglePage(
    rows
      .filter(({ performanceId }) => canSeePerformance(caller, performanceId))
      .map((row) => ({ ...row, date: formatGroupTime(row.date, caller.timeZone) })),
  );
}
