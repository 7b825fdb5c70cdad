import { clamp, sumBy } from '../../rules/numbers';
import { GRID_STEP } from '../stage/geometry';
import type { ArcLayout } from './arcs';
import type { SeatingSection } from './roles';

const SINGER_SPACING = 0.64;
const ROW_SPACING = 0.9;
const MAX_ROW_COUNT = 10;
/** The slope of a row at its ends, where it curves towards the audience. */
const END_SLOPE = 0.3;
const CONDUCTOR_CLEARANCE = 2;
const PLAYER_CLEARANCE = 1.4;

/** The numbers of rows in which `singerCount` singers can stand, the best proportioned first. */
export function listRowCounts(singerCount: number): number[] {
  const idealCount = Math.sqrt(singerCount / 4);
  return Array.from({ length: clamp(singerCount, 1, MAX_ROW_COUNT) }, (_, index) => index + 1).sort(
    (first, second) => Math.abs(first - idealCount) - Math.abs(second - idealCount),
  );
}

/** Stands `sections` in blocks from the left, in curved rows behind everyone placed so far. */
export function positionChoirRows(
  layout: ArcLayout,
  sections: SeatingSection[],
  rowCount: number,
): void {
  const singerCount = sumBy(sections, ({ players }) => players.length);
  const columnCount = Math.ceil(singerCount / rowCount);
  const halfWidth = (columnCount * SINGER_SPACING) / 2;
  const getCurveOffset = (x: number): number => (END_SLOPE * x * x) / (2 * halfWidth);
  const frontY = Math.max(
    CONDUCTOR_CLEARANCE + getCurveOffset(halfWidth),
    ...Array.from(layout.pointsBySection.values())
      .flat()
      .filter(({ x }) => Math.abs(x) <= halfWidth + PLAYER_CLEARANCE)
      .map(({ x, y }) => y + PLAYER_CLEARANCE + getCurveOffset(x)),
  );

  // The order runs up one column and down the next, so consecutive slots are always neighbours.
  const slots = Array.from({ length: singerCount }, (_, index) => {
    const column = Math.floor(index / rowCount);
    const row = column % 2 === 0 ? index % rowCount : rowCount - 1 - (index % rowCount);
    const stagger = rowCount === 1 ? 0 : (row % 2) / 2 - 0.25;
    const x = (column + 0.5 + stagger) * SINGER_SPACING - halfWidth;
    return { row, x, y: frontY + row * ROW_SPACING - getCurveOffset(x) };
  });
  while (slots.some(layout.isObstructed)) for (const slot of slots) slot.y += GRID_STEP;

  for (const section of sections) {
    const sectionSlots = slots.splice(0, section.players.length);
    sectionSlots.sort((first, second) => first.row - second.row || first.x - second.x);
    layout.pointsBySection.set(section, sectionSlots);
  }
}
