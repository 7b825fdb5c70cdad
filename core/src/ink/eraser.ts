import type { Stroke } from '../contracts/annotations';
import { clamp } from '../rules/numbers';
import { getDistance, interpolatePoint, type Point, scalePoint, type Size } from './geometry';
import { estimateTextWidth } from './textMarks';

type Segment = [start: Point, end: Point];

function getPointDistance(point: Point, [start, end]: Segment): number {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const projection = (point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY;
  const fraction = clamp(projection / (deltaX ** 2 + deltaY ** 2 || 1), 0, 1);
  return getDistance(point, interpolatePoint(start, end, fraction));
}

/** Whether the ends of the second segment lie on opposite sides of the line through the first. */
function separatesEnds([start, end]: Segment, [first, second]: Segment): boolean {
  const getSide = ([x, y]: Point): number =>
    (end[0] - start[0]) * (y - start[1]) - (end[1] - start[1]) * (x - start[0]);
  return getSide(first) * getSide(second) < 0;
}

function getSegmentDistance(first: Segment, second: Segment): number {
  if (separatesEnds(first, second) && separatesEnds(second, first)) return 0;
  return Math.min(
    getPointDistance(first[0], second),
    getPointDistance(first[1], second),
    getPointDistance(second[0], first),
    getPointDistance(second[1], first),
  );
}

function getCenterLine({ points, text, width }: Stroke, inkSize: Size): Point[] {
  const scaledPoints = points.map((point) => scalePoint(point, inkSize));
  if (!text) return scaledPoints;
  const halfLength = estimateTextWidth(text, width) / 2;
  return scaledPoints.flatMap(([x, y]): Point[] => [
    [x - halfLength, y],
    [x + halfLength, y],
  ]);
}

/** A cheap rejection: all of `line` lies beyond one side of the box around `sweep`. */
function isOutsideBounds(line: Point[], [start, end]: Segment, margin: number): boolean {
  return ([0, 1] as const).some((axis) => {
    const minimum = Math.min(start[axis], end[axis]) - margin;
    const maximum = Math.max(start[axis], end[axis]) + margin;
    return (
      line.every((point) => point[axis] < minimum) || line.every((point) => point[axis] > maximum)
    );
  });
}

interface EraserSweep {
  /** Both are 0 to 1 on the page. */
  from: Point;
  to: Point;
  /** In ink units. */
  radius: number;
}

/**
 * The strokes that intersect the path of a round eraser, including the part between two samples.
 */
export function findTouchedStrokes(
  strokes: Stroke[],
  { from, to, radius }: EraserSweep,
  inkSize: Size,
): Stroke[] {
  const sweep: Segment = [scalePoint(from, inkSize), scalePoint(to, inkSize)];
  return strokes.filter((stroke) => {
    const line = getCenterLine(stroke, inkSize);
    const maxDistance = radius + stroke.width / 2;
    if (isOutsideBounds(line, sweep, maxDistance)) return false;
    return line.some(
      (point, index) => getSegmentDistance([line[index - 1] ?? point, point], sweep) <= maxDistance,
    );
  });
}
