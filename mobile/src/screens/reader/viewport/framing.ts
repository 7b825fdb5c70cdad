import type { Point } from '@ripieno/core/ink/geometry';
import { clamp } from '@ripieno/core/rules/numbers';
import type { Rect } from './pageLayout';

export const MAX_ZOOM = 4;

/** A point `p` of the layout appears on the screen at `p * zoom + (x, y)`. */
export interface Framing {
  zoom: number;
  x: number;
  y: number;
}

export const DEFAULT_FRAMING: Framing = { zoom: 1, x: 0, y: 0 };

export function transformRect(rect: Rect, { zoom, x, y }: Framing): Rect {
  return {
    x: rect.x * zoom + x,
    y: rect.y * zoom + y,
    width: rect.width * zoom,
    height: rect.height * zoom,
  };
}

/** Zooms by `scale` and translates the content at `from` to `to`. */
export function moveFraming(framing: Framing, from: Point, to: Point, scale: number): Framing {
  const zoom = clamp(framing.zoom * scale, 1, MAX_ZOOM);
  const ratio = zoom / framing.zoom;
  return {
    zoom,
    x: to[0] - (from[0] - framing.x) * ratio,
    y: to[1] - (from[1] - framing.y) * ratio,
  };
}

type Interval = [start: number, end: number];

function limitOffset(offset: number, zoom: number, area: Interval, content: Interval): number {
  const areaCenter = (area[0] + area[1]) / 2;
  const coveringCenter = clamp(
    offset,
    areaCenter - content[1] * zoom,
    areaCenter - content[0] * zoom,
  );
  return clamp(
    coveringCenter,
    area[1] - Math.max(area[1], content[1]) * zoom,
    area[0] - area[0] * zoom,
  );
}

/** Keeps `content` over the middle of `area`, and at its layout position when not zoomed. */
export function limitFraming({ zoom, x, y }: Framing, area: Rect, content: Rect): Framing {
  const getXInterval = (rect: Rect): Interval => [rect.x, rect.x + rect.width];
  const getYInterval = (rect: Rect): Interval => [rect.y, rect.y + rect.height];
  return {
    zoom,
    x: limitOffset(x, zoom, getXInterval(area), getXInterval(content)),
    y: limitOffset(y, zoom, getYInterval(area), getYInterval(content)),
  };
}
