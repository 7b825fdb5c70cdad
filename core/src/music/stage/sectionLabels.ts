import {
  type Box,
  createBox,
  doBoxesOverlap,
  getCentroid,
  getDistance,
  type Point,
  type Size,
} from './geometry';
import { estimateTextWidth } from './markers';
import type { Seat } from './seats';

const LABEL_GAP = 0.08;

export interface Label extends Point {
  text: string;
}

/** Points around the seats of a section, best first: central, and behind rather than beside. */
function listCandidates(section: Seat[], size: Size): Point[] {
  const centroid = getCentroid(section);
  const candidates = section.flatMap(({ x, y, width }) => {
    const offsetX = (width + size.width) / 2 + LABEL_GAP;
    const offsetY = (width + size.depth) / 2 + LABEL_GAP;
    const columns = [x, x - size.width / 3, x + size.width / 3];
    if (Math.abs(centroid.x - x) < width) columns.push(centroid.x);
    return [
      ...columns.map((columnX) => ({ x: columnX, y: y + offsetY, penalty: 0 })),
      ...columns.map((columnX) => ({ x: columnX, y: y - offsetY, penalty: 0.9 })),
      { x: x - offsetX, y, penalty: 0.2 },
      { x: x + offsetX, y, penalty: 0.2 },
    ];
  });
  return candidates
    .map(({ x, y, penalty }) => ({ x, y, cost: getDistance({ x, y }, centroid) + penalty }))
    .sort((first, second) => first.cost - second.cost);
}

function getDistanceToBox({ x, y }: Point, box: Box): number {
  return Math.hypot(
    Math.max(0, box.minX - x, x - box.maxX),
    Math.max(0, box.minY - y, y - box.maxY),
  );
}

/** Names each section beside its seats. A label that has no free space is left out. */
export function placeSectionLabels(
  seats: Seat[],
  obstacles: Box[],
  { fontSize, bounds }: { fontSize: number; bounds: Box },
): Label[] {
  const occupiedBoxes = [...obstacles];
  const labels: Label[] = [];
  for (const part of new Set(seats.flatMap((seat) => seat.part ?? []))) {
    const section = seats.filter((seat) => seat.part === part);
    const size = { width: estimateTextWidth(part, fontSize), depth: fontSize };
    const isUsable = (point: Point): boolean => {
      const box = createBox(point, size);
      if (box.minX < bounds.minX || box.maxX > bounds.maxX || box.maxY > bounds.maxY) return false;
      if (occupiedBoxes.some((occupied) => doBoxesOverlap(occupied, box))) return false;
      const ownDistance = Math.min(...section.map((seat) => getDistanceToBox(seat, box)));
      return seats.every((seat) => getDistanceToBox(seat, box) >= ownDistance);
    };
    const point = listCandidates(section, size).find(isUsable);
    if (!point) continue;
    labels.push({ x: point.x, y: point.y, text: part });
    occupiedBoxes.push(createBox(point, { ...size, width: size.width + fontSize }));
  }
  return labels;
}
