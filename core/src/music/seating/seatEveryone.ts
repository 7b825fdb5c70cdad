import { type Arrangement, type Marker, MAX_STAGE_LENGTH, type Stage } from '../../contracts/stage';
import { clamp, sumBy } from '../../rules/numbers';
import { roundUpToHalfMetre } from '../stage/fit';
import {
  type Box,
  getBoxSize,
  getMarkerBox,
  listOffStageMarkers,
  mergeBoxes,
  type Point,
  roundPoint,
  type Size,
} from '../stage/geometry';
import { createMarker, isSeat, SINGER_SIZE } from '../stage/markers';
import type { StagePlan } from '../stage/plan';
import type { StageSection } from '../stage/sections';
import { ARRANGEMENT_RULES } from './arrangements';
import { listRowCounts } from './choirRows';
import { positionSections } from './positionSections';
import { createSeatingSection, type SeatingSection } from './roles';

/** The usual spacing, then the closest at which markers still cannot overlap. */
const SPACING_FACTORS = [1, 0.92];
const EDGE_MARGIN = 0.6;
const MIN_UNMEASURED_SIZE: Size = { width: 6, depth: 4 };

interface SeatingRequest {
  sections: StageSection[];
  arrangement: Arrangement;
  createId: () => string;
}

/** The seats have no ids yet, because most candidate layouts are discarded. */
function createSeats(pointsBySection: Map<SeatingSection, Point[]>, spacing: number): Marker[] {
  return Array.from(pointsBySection).flatMap(([{ part, role, players }, points]) =>
    points.map(({ x, y }, index) => ({
      ...createMarker('', 'seat', { x: x * spacing, y: y * spacing }),
      ...(role === 'voice' && SINGER_SIZE),
      part,
      rank: index + 1,
      userId: players[index]?.userId ?? null,
    })),
  );
}

function sizeStageAround(box: Box): Size {
  const getLength = (metres: number, min: number): number =>
    clamp(roundUpToHalfMetre(metres + 2 * EDGE_MARGIN), min, MAX_STAGE_LENGTH);
  return {
    width: getLength(2 * Math.max(-box.minX, box.maxX), MIN_UNMEASURED_SIZE.width),
    depth: getLength(box.maxY - box.minY, MIN_UNMEASURED_SIZE.depth),
  };
}

/** Moves `markers` near the front edge, with the conductor as close to the centre line as fits. */
function fitToStage(markers: Marker[], currentStage: Stage): StagePlan {
  const box = mergeBoxes(markers.map(getMarkerBox));
  const stage = { ...currentStage, ...(!currentStage.isMeasured && sizeStageAround(box)) };
  const { width, depth } = getBoxSize(box);
  const centringX = -(box.minX + box.maxX) / 2;
  const maxOffsetX = Math.max(0, (stage.width - width) / 2 - EDGE_MARGIN);
  const offset = {
    x: clamp(0, centringX - maxOffsetX, centringX + maxOffsetX),
    y: clamp((stage.depth - depth) / 2, 0, EDGE_MARGIN) - box.minY,
  };
  return {
    stage,
    markers: markers.map((marker) => ({
      ...marker,
      ...roundPoint({ x: marker.x + offset.x, y: marker.y + offset.y }),
    })),
  };
}

/**
 * Replaces the seats of `plan` and positions its podium; other fixtures stay. On a measured stage
 * it tries shallower rows and closer spacing, and keeps the layout that fits best.
 */
export function seatEveryone(
  plan: StagePlan,
  { sections: stageSections, arrangement, createId }: SeatingRequest,
): StagePlan {
  if (stageSections.length === 0) return plan;
  const rule = ARRANGEMENT_RULES[arrangement];
  const sections = stageSections.map((section) => createSeatingSection(section, arrangement));
  const singerCount = sumBy(sections, ({ role, players }) =>
    role === 'voice' ? players.length : 0,
  );
  const origin = { x: 0, y: 0 };
  const podium =
    plan.markers.find(({ kind }) => kind === 'podium') ??
    createMarker(createId(), 'podium', origin);
  const podiums = rule.hasPodium ? [{ ...podium, ...origin }] : [];

  const rules = rule.shallowRows ? [rule, { ...rule, rows: rule.shallowRows }] : [rule];
  const placements = listRowCounts(singerCount).flatMap((rowCount) =>
    rules.map((variant) => positionSections(sections, variant, rowCount)),
  );
  const { stage, markers } = SPACING_FACTORS.flatMap((spacing) =>
    placements.map((placement) => {
      const layout = fitToStage([...podiums, ...createSeats(placement, spacing)], plan.stage);
      return { ...layout, offStageCount: listOffStageMarkers(layout.markers, layout.stage).length };
    }),
  ).reduce((best, layout) => (layout.offStageCount < best.offStageCount ? layout : best));

  return {
    stage: { ...stage, arrangement },
    markers: [
      ...plan.markers.filter((marker) => !isSeat(marker) && marker !== podium),
      ...markers.map((marker) => (isSeat(marker) ? { ...marker, id: createId() } : marker)),
    ],
  };
}
