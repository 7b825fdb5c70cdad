import type { Marker } from '../../contracts/stage';
import type { Size } from './geometry';

type PathCommand = [name: string, ...coordinates: number[]];

// Outlines in a square from -1 to 1, with y growing downwards.
const PIANO_OUTLINE: PathCommand[] = [
  ['M', -1, 1],
  ['L', -1, -0.55],
  ['C', -1, -1.15, 0.1, -1.15, 0.2, -0.5],
  ['C', 0.28, 0.05, 1, -0.05, 1, 0.45],
  ['L', 1, 1],
  ['Z'],
  ['M', -1, 0.78],
  ['L', 1, 0.78],
];
const HARP_OUTLINE: PathCommand[] = [
  ['M', -1, -0.8],
  ['C', -0.5, -1.25, 0.1, -0.5, 1, -0.7],
  ['C', 1, 0.1, 0.4, 0.6, -0.3, 1],
  ['L', -1, 1],
  ['Z'],
];

function scaleOutline(outline: PathCommand[], { width, depth }: Size): PathCommand[] {
  return outline.map(([name, ...coordinates]) => [
    name,
    ...coordinates.map((value, index) => (value * (index % 2 === 0 ? width : depth)) / 2),
  ]);
}

function createRoundedRectangle({ width, depth }: Size, maxRadius: number): PathCommand[] {
  const [x, y] = [width / 2, depth / 2];
  const radius = Math.min(maxRadius, x, y);
  return [
    ['M', radius - x, -y],
    ['L', x - radius, -y],
    ['C', x, -y, x, -y, x, radius - y],
    ['L', x, y - radius],
    ['C', x, y, x, y, x - radius, y],
    ['L', radius - x, y],
    ['C', -x, y, -x, y, -x, y - radius],
    ['L', -x, radius - y],
    ['C', -x, -y, -x, -y, radius - x, -y],
    ['Z'],
  ];
}

function getOutline(fixture: Marker): PathCommand[] {
  if (fixture.kind === 'piano') return scaleOutline(PIANO_OUTLINE, fixture);
  if (fixture.kind === 'harp') return scaleOutline(HARP_OUTLINE, fixture);
  return createRoundedRectangle(fixture, fixture.kind === 'percussion' ? 0.7 : 0.25);
}

/** The unrotated outline as SVG path data around the origin, at `scale` units a metre. */
export function getFixturePath(fixture: Marker, scale: number): string {
  return getOutline(fixture)
    .map(([name, ...values]) => name + values.map((value) => (value * scale).toFixed(2)).join(' '))
    .join('');
}
