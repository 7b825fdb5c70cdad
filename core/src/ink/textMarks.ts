import type { Stroke } from '../contracts/annotations';
import { clamp, sumBy } from '../rules/numbers';
import type { Point, Size } from './geometry';

/** From U+2E80 on are the full-width scripts and emoji. */
const WIDE_CHARACTER = /[mwMW\u2e80-\uffff]/;
/** In ink units, on every side. Printers leave the edge of the paper blank. */
const PAGE_MARGIN = 20;

/** As a fraction of the font size, slightly above the mean of each class in Inter. */
function estimateCharacterWidth(character: string): number {
  if (WIDE_CHARACTER.test(character)) return 1;
  return character === character.toLowerCase() ? 0.58 : 0.75;
}

/** An estimate, because a phone cannot measure SVG text before it is drawn. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return sumBy(Array.from(text), estimateCharacterWidth) * fontSize;
}

/** Moves a text mark in from the page's edges, and shrinks one that is wider than the page. */
export function fitTextToPage(stroke: Stroke & { text: string }, inkSize: Size): Stroke {
  const maxFontSize = (inkSize.width - 2 * PAGE_MARGIN) / estimateTextWidth(stroke.text, 1);
  const fontSize = Math.min(stroke.width, maxFontSize);
  const insetX = (PAGE_MARGIN + estimateTextWidth(stroke.text, fontSize) / 2) / inkSize.width;
  const insetY = (PAGE_MARGIN + fontSize / 2) / inkSize.height;
  const points = stroke.points.map(([x, y]): Point => [
    clamp(x, insetX, 1 - insetX),
    clamp(y, insetY, 1 - insetY),
  ]);
  return { ...stroke, width: fontSize, points };
}
