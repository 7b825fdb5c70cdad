import { MAX_STROKE_POINTS, type Stroke } from '@ripieno/core/contracts/annotations';
import { findTouchedStrokes } from '@ripieno/core/ink/eraser';
import { getDistance, getInkSize, type Point } from '@ripieno/core/ink/geometry';
import { clamp } from '@ripieno/core/rules/numbers';
import { randomUUID } from 'expo-crypto';
import type { Rect } from '../viewport/pageLayout';
import type { MarkGesture } from '../viewport/pointerGestures';
import { clearDraft, useDraftStore } from './draftStore';

/** In points on the screen, so that zooming in gives finer control. */
const MIN_POINT_DISTANCE = 2;
const ERASER_RADIUS = 8;

export type MarkStyle = Omit<Stroke, 'id' | 'points'>;

/** Rounds to a ten-thousandth of the page, which is 0.03 mm on A4. */
function toPagePoint([x, y]: Point, pageRect: Rect): Point {
  const roundFraction = (value: number): number => Math.round(clamp(value, 0, 1) * 1e4) / 1e4;
  return [
    roundFraction((x - pageRect.x) / pageRect.width),
    roundFraction((y - pageRect.y) / pageRect.height),
  ];
}

/** A pen or highlighter line. Past `MAX_STROKE_POINTS`, it continues as a new stroke. */
export function startLine(
  pageRect: Rect,
  style: MarkStyle,
  onCommit: (stroke: Stroke) => void,
): MarkGesture {
  let stroke: Stroke = { ...style, id: randomUUID(), points: [] };
  let lastPosition: Point | undefined;
  return {
    move(position) {
      if (lastPosition && getDistance(lastPosition, position) < MIN_POINT_DISTANCE) return;
      lastPosition = position;
      if (stroke.points.length === MAX_STROKE_POINTS) {
        onCommit(stroke);
        stroke = { ...style, id: randomUUID(), points: stroke.points.slice(-1) };
      }
      stroke = { ...stroke, points: [...stroke.points, toPagePoint(position, pageRect)] };
      useDraftStore.setState({ draft: { stroke, pageRect } });
    },
    commit() {
      onCommit(stroke);
      clearDraft();
    },
    discard: clearDraft,
  };
}

/** A stamp, or the position of a text mark. It follows the pointer until release. */
export function startPlacement(
  pageRect: Rect,
  style: MarkStyle,
  onCommit: (stroke: Stroke) => void,
): MarkGesture {
  let stroke: Stroke = { ...style, id: randomUUID(), points: [] };
  return {
    move(position) {
      stroke = { ...stroke, points: [toPagePoint(position, pageRect)] };
      useDraftStore.setState({ draft: { stroke, pageRect } });
    },
    commit() {
      onCommit(stroke);
      clearDraft();
    },
    discard: clearDraft,
  };
}

/** Erases whole strokes. One sweep is one edit. */
export function startErasing(
  pageRect: Rect,
  strokes: Stroke[],
  onCommit: (erasedStrokes: Stroke[]) => void,
): MarkGesture {
  const inkSize = getInkSize(pageRect);
  const radius = (ERASER_RADIUS * inkSize.width) / pageRect.width;
  let erasedStrokes = new Set<Stroke>();
  let lastPoint: Point | undefined;
  return {
    move(position) {
      const point = toPagePoint(position, pageRect);
      const sweep = { from: lastPoint ?? point, to: point, radius };
      lastPoint = point;
      const remainingStrokes = strokes.filter((stroke) => !erasedStrokes.has(stroke));
      const touchedStrokes = findTouchedStrokes(remainingStrokes, sweep, inkSize);
      if (touchedStrokes.length === 0) return;
      erasedStrokes = new Set([...erasedStrokes, ...touchedStrokes]);
      useDraftStore.setState({ erasedStrokes });
    },
    commit() {
      if (erasedStrokes.size > 0) onCommit([...erasedStrokes]);
      clearDraft();
    },
    discard: clearDraft,
  };
}
