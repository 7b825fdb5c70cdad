import type { Locator, Page } from '@playwright/test';
import type { Point } from '@ripieno/core/ink/geometry';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A page that is in view in the reader. With `markCount`, it must show that many marks. */
export function findScorePage(device: Page, pageNumber: number, markCount?: number): Locator {
  return device.getByRole('img', {
    name: new RegExp(
      `^Page ${pageNumber}, ${markCount?.toLocaleString('en') ?? '[\\d,]+'} marks?$`,
    ),
  });
}

/** Resolves to the page's box on the screen once its picture has been drawn. */
export async function waitForScorePage(device: Page, pageNumber: number): Promise<Box> {
  const canvas = findScorePage(device, pageNumber).locator('canvas');
  await canvas.waitFor({ timeout: 60_000 });
  const box = await findScorePage(device, pageNumber).boundingBox();
  if (!box) throw new Error(`Page ${pageNumber} left the view before it was measured`);
  return box;
}

/** The screen position of a point that is given as fractions of `box`. */
export function getScreenPoint(box: Box, [x, y]: Point): Point {
  return [box.x + x * box.width, box.y + y * box.height];
}
