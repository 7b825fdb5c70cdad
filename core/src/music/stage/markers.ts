import type { Marker, MarkerKind } from '../../contracts/stage';
import { sumBy } from '../../rules/numbers';
import { getDistanceToMarker, type Point, roundPoint, type Size } from './geometry';

export const MARKER_NAMES: Record<MarkerKind, string> = {
  seat: 'Seat',
  podium: 'Podium',
  piano: 'Piano',
  harp: 'Harp',
  percussion: 'Percussion',
  riser: 'Riser',
  text: 'Text',
};

const MARKER_SIZES: Record<MarkerKind, Size> = {
  seat: { width: 0.68, depth: 0.68 },
  podium: { width: 0.9, depth: 0.75 },
  piano: { width: 1.5, depth: 2 },
  harp: { width: 0.7, depth: 1.1 },
  percussion: { width: 2.4, depth: 1.2 },
  riser: { width: 4, depth: 1.2 },
  text: { width: 1, depth: 0.5 },
};

export const SINGER_SIZE: Size = { width: 0.56, depth: 0.56 };
/** The font size of a text marker, in metres. */
export const TEXT_MARKER_FONT_SIZE = 0.36;

/** Markers of a higher layer are drawn over, and selected before, those of a lower one. */
export function getMarkerLayer({ kind }: Marker): number {
  if (kind === 'riser') return 0;
  return kind === 'seat' ? 2 : 1;
}

export function createMarker(id: string, kind: MarkerKind, point: Point): Marker {
  return {
    id,
    kind,
    ...roundPoint(point),
    ...MARKER_SIZES[kind],
    rotation: 0,
    label: '',
    part: null,
    rank: null,
    userId: null,
  };
}

export function isSeat({ kind }: Marker): boolean {
  return kind === 'seat';
}

/** Approximates the width of `text` without font metrics. East Asian characters are square. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return fontSize * sumBy(Array.from(text), (character) => (character >= '\u2600' ? 1 : 0.56));
}

export function getTextMarkerWidth(label: string): number {
  return Math.max(MARKER_SIZES.text.depth, estimateTextWidth(label, TEXT_MARKER_FONT_SIZE));
}

/** The topmost marker at `point` or, failing that, the nearest within `tolerance` metres. */
export function findMarkerAt(
  markers: Marker[],
  point: Point,
  tolerance: number,
): Marker | undefined {
  const candidates = markers
    .map((marker) => ({ marker, distance: getDistanceToMarker(point, marker) }))
    .filter(({ distance }) => distance <= tolerance)
    .sort((first, second) => first.distance - second.distance);
  // A point within `tolerance` of a seat must not select the riser below it.
  return (candidates.find(({ marker }) => marker.kind !== 'riser') ?? candidates[0])?.marker;
}
