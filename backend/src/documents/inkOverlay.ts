import type { Stroke } from '@ripieno/core/contracts/annotations';
import { getInkSize, type Size } from '@ripieno/core/ink/geometry';
import { getInkShape, type InkShape } from '@ripieno/core/ink/shapes';
import { drawText, measureTextWidth, type PdfDocument, renderPdf } from './pdf';

function drawShape(document: PdfDocument, shape: InkShape): void {
  if (shape.kind === 'path') {
    document.lineWidth(shape.lineWidth).strokeColor(shape.color, shape.opacity);
    document.path(shape.path).stroke();
    return;
  }
  const { text, color, fontSize: size, center } = shape;
  const style = { color, size, typeface: 'semibold', lineHeight: 1, align: 'center' } as const;
  // The box is wider than the text, so that rounding cannot wrap it.
  const width = measureTextWidth(document, text, style) + size;
  drawText(document, text, { ...style, width, x: center[0] - width / 2, y: center[1] - size / 2 });
}

/** A PDF of transparent pages that hold only ink. Each has the proportions of its `size`. */
export function renderInkOverlay(pages: { size: Size; strokes: Stroke[] }[]): Promise<Buffer> {
  return renderPdf({ title: 'Marks', autoFirstPage: false }, (document) => {
    for (const { size, strokes } of pages) {
      const inkSize = getInkSize(size);
      document.addPage({ size: [inkSize.width, inkSize.height], margin: 0 });
      document.lineCap('round').lineJoin('round');
      for (const stroke of strokes) drawShape(document, getInkShape(stroke, inkSize));
    }
  });
}
