import type { Arrangement, Marker } from '../../contracts/stage';
import { sumBy } from '../../rules/numbers';
import { getRotationVector, listOffStageMarkers, ORIGIN, type Point } from '../stage/geometry';
import { createMarker, isSeat, SINGER_SIZE } from '../stage/markers';
import type { StagePlan } from '../stage/plan';
import type { StageSection } from '../stage/sections';
import { ARRANGEMENT_RULES } from './arrangements';
import { listRowCounts } from './choirRows';
import { positionSections } from './positionSections';
import { createSeatingSection, type SeatingSection } from './roles';
import { addLayout } from './stagePlacement';

/** The usual spacing, then the closest at which markers still cannot overlap. */
const SPACING_FACTORS = [1, 0.92];
/** From a piano's keyboard to the centre of its player's seat. */
const PIANIST_DISTANCE = 0.45;

interface SeatingRequest {
  sections: StageSection[];
  arrangement: Arrangement;
  createId: () => string;
}

function scalePoint({ x, y }: Point, factor: number): Point {
  return { x: x * factor, y: y * factor };
}

/** The seats have no ids yet, because most candidate layouts are discarded. */
function createSeats(pointsBySection: Map<SeatingSection, Point[]>, spacing: number): Marker[] {
  return Array.from(pointsBySection).flatMap(([{ part, role, players }, points]) =>
    points.map((point, index) => ({
      ...createMarker('', 'seat', scalePoint(point, spacing)),
      ...(role === 'voice' && SINGER_SIZE),
      part,
      rank: index + 1,
      userId: players[index]?.userId ?? null,
    })),
  );
}

/** Puts a sole pianist or accompanist at the keyboard of the first piano among `fixtures`. */
function positionPianist(
  sections: SeatingSection[],
  fixtures: Marker[],
): Map<SeatingSection, Point[]> {
  const piano = fixtures.find(({ kind }) => kind === 'piano');
  const section = sections.find(({ instrument }) => instrument?.id === 'piano');
  if (!piano || section?.players.length !== 1) return new Map();
  const { cos, sin } = getRotationVector(piano);
  const distance = piano.depth / 2 + PIANIST_DISTANCE;
  return new Map([[section, [{ x: piano.x - sin * distance, y: piano.y - cos * distance }]]]);
}

/**
 * Replaces the seats of `plan` and positions its podium, clear of its pianos and harps. On a
 * measured stage it tries shallower rows and closer spacing, and keeps the layout that fits best.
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
  const podium =
    plan.markers.find(({ kind }) => kind === 'podium') ??
    createMarker(createId(), 'podium', ORIGIN);
  const podiums = rule.hasPodium ? [{ ...podium, ...ORIGIN }] : [];
  const fixtures = plan.markers.filter((marker) => !isSeat(marker) && marker !== podium);
  const pianistPoints = positionPianist(sections, fixtures);
  const otherSections = sections.filter((section) => !pianistPoints.has(section));
  const basePlan = {
    stage: { ...plan.stage, arrangement },
    markers: [...fixtures, ...createSeats(pianistPoints, 1)],
  };

  const rules = rule.shallowRows ? [rule, { ...rule, rows: rule.shallowRows }] : [rule];
  const { stage, markers } = SPACING_FACTORS.flatMap((spacing) =>
    listRowCounts(singerCount).flatMap((rowCount) =>
      rules.map((variant) =>
        addLayout(basePlan, (isObstructed) => {
          const pointsBySection = positionSections(otherSections, variant, rowCount, (point) =>
            isObstructed(scalePoint(point, spacing)),
          );
          return [...podiums, ...createSeats(pointsBySection, spacing)];
        }),
      ),
    ),
  )
    .map((layout) => ({
      ...layout,
      offStageCount: listOffStageMarkers(layout.markers, layout.stage).length,
    }))
    .reduce((best, layout) => (layout.offStageCount < best.offStageCount ? layout : best));

  return {
    stage,
    markers: markers.map((marker) => (isSeat(marker) ? { ...marker, id: createId() } : marker)),
  };
}
