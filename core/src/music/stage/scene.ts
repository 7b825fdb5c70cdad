import type { Marker, StageView } from '../../contracts/stage';
import type { InstrumentCategory } from '../instruments';
import {
  type Box,
  createBox,
  getCentroid,
  getDistance,
  getMarkerBox,
  mergeBoxes,
  ORIGIN,
  type Point,
  projectPoint,
} from './geometry';
import { estimateTextWidth, getMarkerLayer, isSeat, MARKER_NAMES } from './markers';
import type { StagePlan } from './plan';
import type { Seat } from './seats';
import { type Label, positionSectionLabels } from './sectionLabels';

const STAND_DISTANCE = 0.55;
const STAND_WIDTH = 0.36;
const SCENE_MARGIN = 0.15;
const SCALE_BAR_INSET = 0.4;

export const VIEW_NAMES: Record<StageView, string> = {
  conductor: 'Conductor’s view',
  players: 'Players’ view',
};

/** Neighbouring sections of one category take successive colours. All carry white text. */
const CATEGORY_COLORS: Record<InstrumentCategory, [string, ...string[]]> = {
  strings: ['#4338CA', '#7C3AED', '#2563EB', '#0369A1', '#334155'],
  woodwind: ['#0F766E', '#15803D', '#0E7490', '#4D7C0F'],
  brass: ['#B45309', '#C2410C', '#854D0E'],
  percussion: ['#BE185D', '#9F1239'],
  voice: ['#7C3AED', '#A21CAF', '#2563EB', '#1E3A8A'],
  other: ['#475569'],
};

export interface SceneSeat extends Seat {
  color: string;
}

interface Segment {
  from: Point;
  to: Point;
}

interface SceneStand extends Segment {
  /** The seats that read from the stand. */
  seatIds: string[];
}

/** What the screen and the PDF draw. Lengths are in metres, and y grows downwards. */
export interface StageScene {
  view: StageView;
  bounds: Box;
  floor: Box;
  /** Lowest layer first. */
  fixtures: Marker[];
  seats: SceneSeat[];
  /** Only the stands of string desks are drawn. */
  stands: SceneStand[];
  scaleBar: Segment;
  /** Positioned by their centres. */
  labels: Label[];
  audienceLabel: Label;
  labelSize: number;
}

function colorSeats(seats: Seat[]): SceneSeat[] {
  const partsByCategory = new Map<InstrumentCategory, (string | null)[]>();
  return seats.map((seat) => {
    const category = seat.instrument?.category ?? 'other';
    const parts = partsByCategory.get(category) ?? [];
    if (!parts.includes(seat.part)) parts.push(seat.part);
    partsByCategory.set(category, parts);
    const colors = CATEGORY_COLORS[category];
    return { ...seat, color: colors[parts.indexOf(seat.part) % colors.length] ?? colors[0] };
  });
}

/** One stand for each desk, between its players and `focus`. */
function positionStands(seats: Seat[], focus: Point): SceneStand[] {
  return seats.flatMap((seat) => {
    const partner = seats.find(({ id }) => id === seat.partnerId);
    if (!seat.isAtDesk || (partner && partner.id < seat.id)) return [];
    const desk = partner ? [seat, partner] : [seat];
    const centre = getCentroid(desk);
    const distance = getDistance(centre, focus) || 1;
    const forward = { x: (focus.x - centre.x) / distance, y: (focus.y - centre.y) / distance };
    const getEnd = (side: number): Point => ({
      x: centre.x + forward.x * STAND_DISTANCE + (side * forward.y * STAND_WIDTH) / 2,
      y: centre.y + forward.y * STAND_DISTANCE - (side * forward.x * STAND_WIDTH) / 2,
    });
    return { seatIds: desk.map(({ id }) => id), from: getEnd(-1), to: getEnd(1) };
  });
}

/** Captions lie on the audience's side of a fixture, because seats may cover the fixture itself. */
function positionCaptions(fixtures: Marker[], fontSize: number): Label[] {
  return fixtures
    .filter(({ kind }) => kind !== 'text')
    .map((fixture) => ({
      x: fixture.x,
      y: getMarkerBox(fixture).minY - 0.7 * fontSize,
      text: fixture.label || (fixture.kind === 'podium' ? 'Conductor' : MARKER_NAMES[fixture.kind]),
    }));
}

function positionScaleBar({ stage }: StagePlan, fontSize: number): Segment & { caption: Label } {
  const length = stage.width >= 10 ? 2 : 1;
  const from = { x: SCALE_BAR_INSET - stage.width / 2, y: stage.depth - SCALE_BAR_INSET };
  return {
    from,
    to: { ...from, x: from.x + length },
    caption: { x: from.x + length / 2, y: from.y - fontSize, text: `${length} m` },
  };
}

function projectBox({ minX, maxX, minY, maxY }: Box, view: StageView): Box {
  return view === 'conductor'
    ? { minX, maxX, minY: -maxY, maxY: -minY }
    : { minX: -maxX, maxX: -minX, minY, maxY };
}

function getFloorBox({ stage }: StagePlan): Box {
  return createBox({ x: 0, y: stage.depth / 2 }, stage);
}

/** The depth of the strip in front of the stage that holds the word "Audience". */
function getAudienceDepth({ stage }: StagePlan): number {
  return 0.06 * Math.max(stage.width, stage.depth);
}

function getPlanBox(plan: StagePlan): Box {
  const box = mergeBoxes([getFloorBox(plan), ...plan.markers.map(getMarkerBox)], SCENE_MARGIN);
  return { ...box, minY: box.minY - getAudienceDepth(plan) };
}

/** The `bounds` of the scene, which a caller needs in order to choose its `labelSize`. */
export function getSceneBounds(plan: StagePlan, view: StageView): Box {
  return projectBox(getPlanBox(plan), view);
}

/** `seats` are those of `plan`. `labelSize` is the font size of labels, in metres. */
export function buildScene(
  plan: StagePlan,
  seats: Seat[],
  { view, labelSize }: { view: StageView; labelSize: number },
): StageScene {
  const bounds = getPlanBox(plan);
  const fixtures = plan.markers
    .filter((marker) => !isSeat(marker))
    .sort((first, second) => getMarkerLayer(first) - getMarkerLayer(second));
  const stands = positionStands(seats, fixtures.find(({ kind }) => kind === 'podium') ?? ORIGIN);
  const scaleBar = positionScaleBar(plan, labelSize);
  const captions = [...positionCaptions(fixtures, labelSize), scaleBar.caption];
  const obstacles = [
    ...plan.markers.filter(({ kind }) => kind !== 'riser').map(getMarkerBox),
    ...stands.map(({ from, to }) =>
      createBox(getCentroid([from, to]), { width: STAND_WIDTH, depth: STAND_WIDTH }),
    ),
    ...captions.map((caption) =>
      createBox(caption, { width: estimateTextWidth(caption.text, labelSize), depth: labelSize }),
    ),
  ];
  const sectionLabels = positionSectionLabels(seats, obstacles, { fontSize: labelSize, bounds });

  const projectStagePoint = <Item extends Point>(item: Item): Item => ({
    ...item,
    ...projectPoint(item, view),
  });
  // Text keeps its rotation, so that it reads upright in both views.
  const projectFixture = (fixture: Marker): Marker => ({
    ...projectStagePoint(fixture),
    rotation: fixture.rotation + (view === 'players' && fixture.kind !== 'text' ? 180 : 0),
  });
  return {
    view,
    bounds: projectBox(bounds, view),
    floor: projectBox(getFloorBox(plan), view),
    fixtures: fixtures.map(projectFixture),
    seats: colorSeats(seats).map(projectStagePoint),
    stands: stands.map((stand) => ({
      ...stand,
      from: projectStagePoint(stand.from),
      to: projectStagePoint(stand.to),
    })),
    scaleBar: { from: projectStagePoint(scaleBar.from), to: projectStagePoint(scaleBar.to) },
    labels: [...captions, ...sectionLabels].map(projectStagePoint),
    audienceLabel: projectStagePoint({
      x: 0,
      y: bounds.minY + getAudienceDepth(plan) / 2,
      text: 'AUDIENCE',
    }),
    labelSize,
  };
}
