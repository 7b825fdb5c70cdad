import type { Stroke } from '../contracts/annotations';
import { getDistance, type Point, scalePoint, type Size } from './geometry';
import { mapPathPoints, STAMP_BOX_SIZE, STAMP_LINE_WIDTH, STAMPS } from './stamps';

const HIGHLIGHT_OPACITY = 0.38;
/** Some renderers skip a segment of zero length, even with round caps. */
const DOT_LENGTH = 0.1;

/** An SVG path, to be stroked with round caps and joins. */
export interface PathShape {
  kind: 'path';
  path: string;
  color: string;
  lineWidth: number;
  opacity: number;
}

interface TextShape {
  kind: 'text';
  text: string;
  color: string;
  fontSize: number;
  /** The middle of the line's length and of its capitals' height. */
  center: Point;
}

export type InkShape = PathShape | TextShape;

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 100) / 100},${Math.round(y * 100) / 100}`;
}

function getDirection(start: Point, end: Point): Point {
  const length = getDistance(start, end) || 1;
  return [(end[0] - start[0]) / length, (end[1] - start[1]) / length];
}

/** Shrinks to zero as the turn nears a right angle, so that the tip of an up-bow stays sharp. */
function getTangent(previous: Point, point: Point, next: Point): Point {
  const [inX, inY] = getDirection(previous, point);
  const [outX, outY] = getDirection(point, next);
  const weight = Math.sqrt(Math.max(0, inX * outX + inY * outY)) / 2;
  return [(inX + outX) * weight, (inY + outY) * weight];
}

/** A cubic spline that passes through every point. */
function buildSplinePath(points: Point[]): string {
  const segments = points.map((end, index) => {
    const start = points[index - 1];
    if (!start) return `M${formatPoint(end[0] - DOT_LENGTH, end[1])}L${formatPoint(...end)}`;
    const handleLength = getDistance(start, end) / 3;
    const [startX, startY] = getTangent(points[index - 2] ?? start, start, end);
    const [endX, endY] = getTangent(start, end, points[index + 1] ?? end);
    const controlPoints = [
      formatPoint(start[0] + startX * handleLength, start[1] + startY * handleLength),
      formatPoint(end[0] - endX * handleLength, end[1] - endY * handleLength),
      formatPoint(...end),
    ];
    return `C${controlPoints.join(' ')}`;
  });
  return segments.join('');
}

/** How a stroke is drawn, in ink units. The screen and the exported PDF both draw this. */
export function getInkShape(stroke: Stroke, inkSize: Size): InkShape {
  const { color, width, stamp, text } = stroke;
  const points = stroke.points.map((point) => scalePoint(point, inkSize));
  const [centerX, centerY] = points[0] ?? [0, 0];

  if (text) {
    const line = text.replace(/\s+/g, ' ');
    return { kind: 'text', text: line, color, fontSize: width, center: [centerX, centerY] };
  }
  if (stamp) {
    const scale = width / STAMP_BOX_SIZE;
    const path = mapPathPoints(STAMPS[stamp].path, (x, y) =>
      formatPoint(centerX + x * scale, centerY + y * scale),
    );
    return { kind: 'path', path, color, lineWidth: STAMP_LINE_WIDTH * scale, opacity: 1 };
  }
  const opacity = stroke.isHighlight ? HIGHLIGHT_OPACITY : 1;
  return { kind: 'path', path: buildSplinePath(points), color, lineWidth: width, opacity };
}
