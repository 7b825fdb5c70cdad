import {
  type Box,
  createBox,
  doBoxesOverlap,
  getCentroid,
  getDistance,
  mergeBoxes,
  type Point,
  type Size,
} from './geometry';
import { estimateTextWidth } from './markers';
import type { Seat } from './seats';

const LABEL_GAP = 0.13;
/** A label with this many metres free behind it is outside the rows, where it reads best. */
const OPEN_SPACE = 0.4;

export interface Label extends Point {
  text: string;
}

interface Candidate extends Point {
  /** The unit vector that points away from the section. */
  direction: Point;
}

/** Points around the seats of a section, best first: central, and behind rather than beside. */
function listCandidates(section: Seat[], size: Size): Candidate[] {
  const centroid = getCentroid(section);
  const candidates = section.flatMap(({ x, y, width }) => {
    const offsetX = (width + size.width) / 2 + LABEL_GAP;
    const offsetY = (width + size.depth) / 2 + LABEL_GAP;
    const columns = [x, x - size.width / 3, x + size.width / 3];
    if (Math.abs(centroid.x - x) < width) columns.push(centroid.x);
    return [1, -1].flatMap((sign) => [
      ...columns.map((column) => ({
        x: column,
        y: y + sign * offsetY,
        direction: { x: 0, y: sign },
      })),
      { x: x + sign * offsetX, y, direction: { x: sign, y: 0 } },
    ]);
  });
  const getCost = (candidate: Candidate): number =>
    getDistance(candidate, centroid) - candidate.direction.y / 2;
  return candidates.sort((first, second) => getCost(first) - getCost(second));
}

function getDistanceToBox({ x, y }: Point, box: Box): number {
  return Math.hypot(
    Math.max(0, box.minX - x, x - box.maxX),
    Math.max(0, box.minY - y, y - box.maxY),
  );
}

/** Names each section beside its seats. A label that has no free space is left out. */
export function positionSectionLabels(
  seats: Seat[],
  obstacles: Box[],
  { fontSize, bounds }: { fontSize: number; bounds: Box },
): Label[] {
  const occupiedBoxes = [...obstacles];
  const labels: Label[] = [];
  for (const part of new Set(seats.flatMap((seat) => seat.part ?? []))) {
    const section = seats.filter((seat) => seat.part === part);
    const size = { width: estimateTextWidth(part, fontSize), depth: fontSize };
    const isUsable = ({ x, y, direction }: Candidate, clearance: number): boolean => {
      const box = createBox({ x, y }, size);
      if (box.minX < bounds.minX || box.maxX > bounds.maxX || box.maxY > bounds.maxY) return false;
      const farPoint = { x: x + direction.x * clearance, y: y + direction.y * clearance };
      const clearBox = mergeBoxes([box, createBox(farPoint, size)]);
      if (occupiedBoxes.some((occupied) => doBoxesOverlap(occupied, clearBox))) return false;
      const ownDistance = Math.min(...section.map((seat) => getDistanceToBox(seat, box)));
      return seats.every((seat) => getDistanceToBox(seat, box) >= ownDistance);
    };
    const candidates = listCandidates(section, size);
    const point =
      candidates.find((candidate) => isUsable(candidate, OPEN_SPACE)) ??
      candidates.find((candidate) => isUsable(candidate, 0));
    if (!point) continue;
    labels.push({ x: point.x, y: point.y, text: part });
    occupiedBoxes.push(createBox(point, { ...size, width: size.width + fontSize }));
  }
  return labels;
}
