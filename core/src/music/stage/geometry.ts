import { type Marker, MAX_COORDINATE, type Stage, type StageView } from '../../contracts/stage';
import { clamp, sumBy } from '../../rules/numbers';

export const GRID_STEP = 0.25;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  depth: number;
}

export interface Box {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Rounds to the centimetre, within the range that the API accepts. */
export function roundPoint({ x, y }: Point): Point {
  // `|| 0` replaces -0, which does not survive JSON.
  const roundCoordinate = (value: number): number =>
    Math.round(clamp(value, -MAX_COORDINATE, MAX_COORDINATE) * 100) / 100 || 0;
  return { x: roundCoordinate(x), y: roundCoordinate(y) };
}

export function snapToGrid({ x, y }: Point): Point {
  return { x: Math.round(x / GRID_STEP) * GRID_STEP, y: Math.round(y / GRID_STEP) * GRID_STEP };
}

/** Converts stage coordinates to those of a drawing, whose y grows downwards, and back again. */
export function projectPoint({ x, y }: Point, view: StageView): Point {
  return view === 'conductor' ? { x, y: -y } : { x: -x, y };
}

export function createBox({ x, y }: Point, { width, depth }: Size): Box {
  return { minX: x - width / 2, maxX: x + width / 2, minY: y - depth / 2, maxY: y + depth / 2 };
}

export function getBoxSize(box: Box): Size {
  return { width: box.maxX - box.minX, depth: box.maxY - box.minY };
}

/** The bounding box of one or more `boxes`, grown by `margin` on every side. */
export function mergeBoxes(boxes: Box[], margin = 0): Box {
  return {
    minX: Math.min(...boxes.map((box) => box.minX)) - margin,
    maxX: Math.max(...boxes.map((box) => box.maxX)) + margin,
    minY: Math.min(...boxes.map((box) => box.minY)) - margin,
    maxY: Math.max(...boxes.map((box) => box.maxY)) + margin,
  };
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.minX < second.maxX &&
    second.minX < first.maxX &&
    first.minY < second.maxY &&
    second.minY < first.maxY
  );
}

export function getCentroid(points: Point[]): Point {
  return {
    x: sumBy(points, ({ x }) => x) / points.length,
    y: sumBy(points, ({ y }) => y) / points.length,
  };
}

export function getRotationVector({ rotation }: Marker): { cos: number; sin: number } {
  const radians = (rotation * Math.PI) / 180;
  return { cos: Math.cos(radians), sin: Math.sin(radians) };
}

export function getMarkerBox(marker: Marker): Box {
  const { cos, sin } = getRotationVector(marker);
  return createBox(marker, {
    width: Math.abs(marker.width * cos) + Math.abs(marker.depth * sin),
    depth: Math.abs(marker.width * sin) + Math.abs(marker.depth * cos),
  });
}

/** The distance from `point` to the outline of `marker`; 0 or less inside it. */
export function getDistanceToMarker(point: Point, marker: Marker): number {
  if (marker.kind === 'seat') return getDistance(point, marker) - marker.width / 2;
  const { cos, sin } = getRotationVector(marker);
  const offset = { x: point.x - marker.x, y: point.y - marker.y };
  return Math.hypot(
    Math.max(0, Math.abs(offset.x * cos - offset.y * sin) - marker.width / 2),
    Math.max(0, Math.abs(offset.x * sin + offset.y * cos) - marker.depth / 2),
  );
}

/** Seats may lie on a riser or within the percussion, and text takes no floor space. */
export function isSolid({ kind }: Marker): boolean {
  return kind !== 'riser' && kind !== 'percussion' && kind !== 'text';
}

/** The seats that overlap another seat, the podium or an instrument. */
export function listOverlappingSeats(markers: Marker[]): Marker[] {
  const solidMarkers = markers.filter(isSolid);
  return solidMarkers.filter(
    (seat) =>
      seat.kind === 'seat' &&
      solidMarkers.some(
        (other) => other !== seat && getDistanceToMarker(seat, other) < seat.width / 2,
      ),
  );
}

/** Text is exempt, because it may name something beside the stage. */
export function listOffStageMarkers(markers: Marker[], { width, depth }: Stage): Marker[] {
  // Positions are rounded to the centimetre.
  const tolerance = 0.007;
  return markers.filter((marker) => {
    const { minX, maxX, minY, maxY } = getMarkerBox(marker);
    const overhang = Math.max(-width / 2 - minX, maxX - width / 2, -minY, maxY - depth);
    return marker.kind !== 'text' && overhang > tolerance;
  });
}

/** Formats "16.5 × 11 m". */
export function formatSize({ width, depth }: Size): string {
  return `${Number(width.toFixed(2))} × ${Number(depth.toFixed(2))} m`;
}
