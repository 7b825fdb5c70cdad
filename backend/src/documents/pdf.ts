import { buffer } from 'node:stream/consumers';
import { sumBy } from '@ripieno/core/rules/numbers';
import { splitFontRuns, type Typeface } from './fonts';

export type PdfDocument = PDFKit.PDFDocument;

export const PDF_COLORS = {
  text: '#0F172A',
  secondaryText: '#475569',
  accent: '#4338CA',
  rule: '#CBD5E1',
};

/** Multiples of the font size. */
const DEFAULT_LINE_HEIGHT = 1.35;
const CAP_HEIGHT = 0.72;

/** Lengths are in points. */
export interface TextOptions {
  size: number;
  typeface?: Typeface;
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** The left edge of the text box. Defaults to the left margin. */
  x?: number;
  /** The top of the text box. Without it, text flows from `document.y` and onto new pages. */
  y?: number;
  /** Defaults to the distance to the right margin. */
  width?: number;
  /** A multiple of `size`. */
  lineHeight?: number;
  /** Longer text ends in an ellipsis. */
  maxLineCount?: number;
}

/** Renders an A4 document. `draw` starts on its first page. */
export async function renderPdf(
  { title, ...options }: { title: string } & PDFKit.PDFDocumentOptions,
  draw: (document: PdfDocument) => void,
): Promise<Buffer> {
  const { default: PdfKitDocument } = await import('pdfkit');
  const document = new PdfKitDocument({
    size: 'A4',
    margin: 48,
    info: { Title: title, Creator: 'Ripieno' },
    ...options,
  });
  draw(document);
  document.end();
  return buffer(document);
}

/** The width of `text` on one line. */
export function measureTextWidth(
  document: PdfDocument,
  text: string,
  { size, typeface = 'regular' }: TextOptions,
): number {
  return sumBy(splitFontRuns(text, typeface), (run) =>
    document.font(run.fontPath, size).widthOfString(run.text),
  );
}

function getTextBox({ page }: PdfDocument, options: TextOptions): { x: number; width: number } {
  const x = options.x ?? page.margins.left;
  return { x, width: options.width ?? page.width - page.margins.right - x };
}

// pdfkit's own wrapping cannot centre or right-align a line that changes font.
function wrapText(document: PdfDocument, text: string, options: TextOptions): string[] {
  const { width } = getTextBox(document, options);
  const fitsWidth = (line: string): boolean =>
    measureTextWidth(document, line.trimEnd(), options) <= width;

  const lines: string[] = [];
  for (const paragraph of text.split(/\r?\n/)) {
    const words = paragraph.replace(/\s+/g, ' ').match(/[^ -]*[ -]|[^ -]+/g) ?? [];
    let line = '';
    for (const segment of words.flatMap((word) => (fitsWidth(word) ? word : Array.from(word)))) {
      if (line !== '' && !fitsWidth(line + segment)) {
        lines.push(line.trimEnd());
        line = '';
      }
      line += segment;
    }
    lines.push(line.trimEnd());
  }

  const { maxLineCount = Infinity } = options;
  if (lines.length <= maxLineCount) return lines;
  const characters = Array.from(lines[maxLineCount - 1] ?? '');
  while (characters.length > 0 && !fitsWidth(`${characters.join('')}…`)) characters.pop();
  return [...lines.slice(0, maxLineCount - 1), `${characters.join('')}…`];
}

function getLineHeight({ size, lineHeight = DEFAULT_LINE_HEIGHT }: TextOptions): number {
  return size * lineHeight;
}

/** The height that `drawText` uses for the same arguments. */
export function measureTextHeight(
  document: PdfDocument,
  text: string,
  options: TextOptions,
): number {
  return wrapText(document, text, options).length * getLineHeight(options);
}

/** Draws wrapped text in any mix of supported scripts and leaves `document.y` below it. */
export function drawText(document: PdfDocument, text: string, options: TextOptions): void {
  const { size, typeface = 'regular', color = PDF_COLORS.text, align = 'left' } = options;
  const box = getTextBox(document, options);
  const lineHeight = getLineHeight(options);

  let top = options.y ?? document.y;
  for (const line of wrapText(document, text, options)) {
    if (options.y === undefined && top + lineHeight > document.page.maxY()) {
      top = document.addPage().y;
    }
    const freeWidth = box.width - measureTextWidth(document, line, options);
    let x = box.x + freeWidth * { left: 0, center: 0.5, right: 1 }[align];
    const baseline = top + (lineHeight + size * CAP_HEIGHT) / 2;
    for (const run of splitFontRuns(line, typeface)) {
      document.font(run.fontPath, size).fillColor(color);
      document.text(run.text, x, baseline, { lineBreak: false, baseline: 'alphabetic' });
      x += document.widthOfString(run.text);
    }
    top += lineHeight;
  }
  document.y = top;
}
