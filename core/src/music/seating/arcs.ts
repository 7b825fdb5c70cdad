import { clamp, sumBy } from '../../rules/numbers';
import type { Point } from '../stage/geometry';
import type { SeatingSection } from './roles';

// Players sit on concentric arcs around the conductor, who is at the origin. An angle runs from 0
// at the conductor's left to π at the right. Sections reserve disjoint spans, so none can overlap.

const ARC_SPACING = 1.35;
const DESK_PARTNER_SPACING = 0.78;
const SECTION_GAP = 0.15;
/** A larger row starts further back, where the arcs are longer. */
const MAX_ROW_ARC_COUNT = 8;
/** The metres of arc between the points at which a span is tested for obstacles. */
const OBSTACLE_TEST_STEP = 0.2;

interface Span {
  arcIndex: number;
  startAngle: number;
  endAngle: number;
}

/** True when a seat at `point` would be too close to an obstacle, such as a piano. */
export type ObstacleTest = (point: Point) => boolean;

export interface ArcLayout {
  firstRadius: number;
  isObstructed: ObstacleTest;
  reservedSpans: Span[];
  /** The seat positions of each section so far, in rank order. */
  pointsBySection: Map<SeatingSection, Point[]>;
}

/** Where a row of sections goes. Angles are in degrees. */
export interface RowOptions {
  angle: number;
  /** The point of the row that lies at `angle`. Defaults to `centre`. */
  anchor?: 'start' | 'centre' | 'end';
  /** Beyond `maxAngle`, or `maxWidth` metres, the sections continue on further arcs. */
  maxAngle: number;
  maxWidth?: number;
  /** The factor by which spacing may grow to fill `maxAngle`. */
  maxStretch?: number;
}

export interface RowSection {
  section: SeatingSection;
  /** Puts the principal at the right-hand end. */
  isReversed: boolean;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function createArcLayout(firstRadius: number, isObstructed: ObstacleTest): ArcLayout {
  return { firstRadius, isObstructed, reservedSpans: [], pointsBySection: new Map() };
}

export function getArcRadius({ firstRadius }: ArcLayout, arcIndex: number): number {
  return firstRadius + arcIndex * ARC_SPACING;
}

function getArcPoint(radius: number, angle: number): Point {
  return { x: -radius * Math.cos(angle), y: radius * Math.sin(angle) };
}

/** A desk is one player or, in a section that shares stands, a pair. */
export function countRemainingDesks(layout: ArcLayout, section: SeatingSection): number {
  const seatedCount = layout.pointsBySection.get(section)?.length ?? 0;
  return Math.ceil((section.players.length - seatedCount) / section.playersPerDesk);
}

/**
 * Seats the next `deskCount` desks of `section` evenly across `span`, and reserves it. A position
 * that `isObstructed` rejects is skipped, which leaves a desk for a later arc.
 */
export function positionDesks(
  layout: ArcLayout,
  { section, isReversed }: RowSection,
  deskCount: number,
  span: Span,
  isObstructed: ObstacleTest = () => false,
): void {
  const radius = getArcRadius(layout, span.arcIndex);
  const deskAngle = (span.endAngle - span.startAngle) / deskCount;
  const points = layout.pointsBySection.get(section) ?? [];
  for (let index = 0; index < deskCount; index++) {
    const angle =
      span.startAngle + ((isReversed ? deskCount - 1 - index : index) + 0.5) * deskAngle;
    // The outside player comes first, and is the one nearer to the audience.
    const inwardAngle = ((angle <= Math.PI / 2 ? 1 : -1) * DESK_PARTNER_SPACING) / 2 / radius;
    const angles =
      section.playersPerDesk === 2 ? [angle - inwardAngle, angle + inwardAngle] : [angle];
    const deskPoints = angles.map((value) => getArcPoint(radius, value));
    if (!deskPoints.some(isObstructed)) points.push(...deskPoints);
  }
  layout.pointsBySection.set(section, points.slice(0, section.players.length));
  layout.reservedSpans.push(span);
}

function countColumns({ players, playersPerDesk }: SeatingSection, arcCount: number): number {
  return Math.ceil(players.length / playersPerDesk / arcCount);
}

/** The width in metres of `row` when each section is `arcCount` arcs deep. */
export function measureRow(row: RowSection[], arcCount = 1): number {
  return sumBy(
    row,
    ({ section }) => countColumns(section, arcCount) * section.deskWidth + SECTION_GAP,
  );
}

/** The fewest arcs, from `arcIndex` outwards, that hold `row`; Infinity when none do. */
function countArcs(
  layout: ArcLayout,
  row: RowSection[],
  { maxAngle, maxWidth = Infinity }: RowOptions,
  arcIndex: number,
): number {
  const availableWidth = Math.min(
    toRadians(maxAngle) * getArcRadius(layout, arcIndex),
    Math.max(maxWidth, measureRow(row, MAX_ROW_ARC_COUNT)),
  );
  for (let arcCount = 1; arcCount <= MAX_ROW_ARC_COUNT; arcCount++) {
    if (measureRow(row, arcCount) <= availableWidth) return arcCount;
  }
  return Infinity;
}

/** True when nobody sits on the `arcCount` arcs of `span`, or behind its middle. */
function isSpanFree({ reservedSpans }: ArcLayout, span: Span, arcCount: number): boolean {
  const centreAngle = (span.startAngle + span.endAngle) / 2;
  return reservedSpans.every(({ arcIndex, startAngle, endAngle }) => {
    if (arcIndex < span.arcIndex) return true;
    if (arcIndex >= span.arcIndex + arcCount)
      return endAngle < centreAngle || startAngle > centreAngle;
    return endAngle <= span.startAngle || startAngle >= span.endAngle;
  });
}

function isSpanObstructed(layout: ArcLayout, span: Span, arcCount: number): boolean {
  for (let arcIndex = span.arcIndex; arcIndex < span.arcIndex + arcCount; arcIndex++) {
    const radius = getArcRadius(layout, arcIndex);
    for (let angle = span.startAngle; angle < span.endAngle; angle += OBSTACLE_TEST_STEP / radius) {
      if (layout.isObstructed(getArcPoint(radius, angle))) return true;
    }
  }
  return false;
}

function findRowSpan(
  layout: ArcLayout,
  row: RowSection[],
  options: RowOptions,
): Span & { arcCount: number } {
  const { angle, anchor = 'centre', maxAngle, maxStretch = 1 } = options;
  for (let arcIndex = 0; ; arcIndex++) {
    const arcCount = countArcs(layout, row, options, arcIndex);
    // One long arc looks better than two short ones that end at the same distance.
    const fitsNextArc =
      arcIndex > 0 && arcCount === 2 && countArcs(layout, row, options, arcIndex + 1) === 1;
    if (arcCount === Infinity || fitsNextArc) continue;

    const minAngle = measureRow(row, arcCount) / getArcRadius(layout, arcIndex);
    const rowAngle = clamp(toRadians(maxAngle), minAngle, minAngle * maxStretch);
    const startAngle = toRadians(angle) - rowAngle * { start: 0, centre: 0.5, end: 1 }[anchor];
    const span = { arcIndex, startAngle, endAngle: startAngle + rowAngle };
    if (isSpanFree(layout, span, arcCount) && !isSpanObstructed(layout, span, arcCount)) {
      return { ...span, arcCount };
    }
  }
}

/** Seats the sections of `row` side by side, from the left, on the nearest arcs that are free. */
export function positionRow(layout: ArcLayout, row: RowSection[], options: RowOptions): void {
  if (row.length === 0) return;
  const { arcCount, ...span } = findRowSpan(layout, row, options);
  const anglePerMetre = (span.endAngle - span.startAngle) / measureRow(row, arcCount);
  const frontRadius = getArcRadius(layout, span.arcIndex);

  let sectionStartAngle = span.startAngle;
  for (const rowSection of row) {
    const { section } = rowSection;
    const sectionAngle = measureRow([rowSection], arcCount) * anglePerMetre;
    const centreAngle = sectionStartAngle + sectionAngle / 2;
    for (let arcIndex = span.arcIndex; countRemainingDesks(layout, section) > 0; arcIndex++) {
      const deskCount = Math.min(
        countColumns(section, arcCount),
        countRemainingDesks(layout, section),
      );
      const radiusRatio = frontRadius / getArcRadius(layout, arcIndex);
      const halfAngle = (deskCount * section.deskWidth * anglePerMetre * radiusRatio) / 2;
      positionDesks(layout, rowSection, deskCount, {
        arcIndex,
        startAngle: centreAngle - halfAngle,
        endAngle: centreAngle + halfAngle,
      });
    }
    sectionStartAngle += sectionAngle;
  }
}
