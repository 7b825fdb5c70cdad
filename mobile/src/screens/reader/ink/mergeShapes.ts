import type { InkShape, PathShape } from '@ripieno/core/ink/shapes';

/** Joins the opaque paths of each colour and width, since a phone makes a view for every path. */
export function mergeShapes(shapes: InkShape[]): InkShape[] {
  const separateShapes: InkShape[] = [];
  const pathsByStyle = new Map<string, PathShape>();
  for (const shape of shapes) {
    if (shape.kind === 'path' && shape.opacity === 1) {
      const styleKey = `${shape.color}/${shape.lineWidth}`;
      const path = (pathsByStyle.get(styleKey)?.path ?? '') + shape.path;
      pathsByStyle.set(styleKey, { ...shape, path });
    } else {
      separateShapes.push(shape);
    }
  }
  return [...separateShapes, ...pathsByStyle.values()];
}
