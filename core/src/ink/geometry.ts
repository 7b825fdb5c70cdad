export type Point = [x: number, y: number];

export interface Size {
  width: number;
  height: number;
}

const INK_UNITS_PER_SHORTER_SIDE = 1000;

/** The size of a page in ink units, the unit of a stroke's `width` and of its drawn path. */
export function getInkSize({ width, height }: Size): Size {
  const scale = INK_UNITS_PER_SHORTER_SIDE / Math.min(width, height);
  return { width: width * scale, height: height * scale };
}

/** Converts a stored point, 0 to 1 on each axis, to ink units. */
export function scalePoint([x, y]: Point, inkSize: Size): Point {
  return [x * inkSize.width, y * inkSize.height];
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second[0] - first[0], second[1] - first[1]);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}
