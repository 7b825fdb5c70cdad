import type { Concert } from '@ripieno/core/contracts/concerts';
import type { StageView } from '@ripieno/core/contracts/stage';
import { describeFit } from '@ripieno/core/music/stage/fit';
import { getBoxSize, type Size } from '@ripieno/core/music/stage/geometry';
import type { StagePlan } from '@ripieno/core/music/stage/plan';
import { buildScene, getSceneBounds, VIEW_NAMES } from '@ripieno/core/music/stage/scene';
import { countEquipment, formatEquipment, listSeats } from '@ripieno/core/music/stage/seats';
import { sumBy } from '@ripieno/core/rules/numbers';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import {
  drawText,
  measureTextHeight,
  PDF_COLORS,
  type PdfDocument,
  renderPdf,
  type TextOptions,
} from './pdf';
import { drawScene } from './stageDrawing';
import {
  type ListBlock,
  listChangeoverBlocks,
  type ListRow,
  listSectionBlocks,
} from './stageLists';

// Lengths are in points.
const MARGIN = 28;
const HEADER_HEIGHT = 44;
const LABEL_SIZE = 8.5;
const PAGE_SIZES = { A4: { width: 842, depth: 595 }, A3: { width: 1191, depth: 842 } };
/** Below this many points a metre, names on A4 are too small to read. */
const MIN_A4_SCALE = 30;
const COLUMN_COUNT = 4;
const COLUMN_GAP = 18;
const NOTE_WIDTH = 82;
const BLOCK_GAP = 12;

function getDrawingArea(page: Size): Size {
  return { width: page.width - 2 * MARGIN, depth: page.depth - 2 * MARGIN - HEADER_HEIGHT };
}

function getScale(page: Size, scene: Size): number {
  const area = getDrawingArea(page);
  return Math.min(area.width / scene.width, area.depth / scene.depth);
}

function drawHeader(document: PdfDocument, concert: Concert, summary: ListRow): void {
  const width = (document.page.width - 2 * MARGIN) / 2;
  const textOptions = { x: MARGIN, width, maxLineCount: 1 };
  const right = { ...textOptions, x: MARGIN + width, align: 'right' } as const;
  const detail = { y: MARGIN + 22, size: 9.5, color: PDF_COLORS.secondaryText };
  const date = formatDate(concert.startsAt, 'EEEE d MMMM yyyy');
  drawText(document, concert.title, { ...textOptions, y: MARGIN - 2, size: 17, typeface: 'serif' });
  drawText(document, joinDetails(date, concert.venue), { ...textOptions, ...detail });
  drawText(document, summary.text, { ...right, y: MARGIN + 2, size: 13, typeface: 'semibold' });
  drawText(document, summary.note ?? '', { ...right, ...detail });
}

/** Flows `blocks` through columns on new pages. A block that fits in one column is not split. */
function drawLists(
  document: PdfDocument,
  concert: Concert,
  title: string,
  blocks: ListBlock[],
): void {
  const columnWidth = (document.page.width - 2 * MARGIN + COLUMN_GAP) / COLUMN_COUNT - COLUMN_GAP;
  const top = MARGIN + HEADER_HEIGHT + BLOCK_GAP;
  const bottom = document.page.height - MARGIN;
  let columnIndex = COLUMN_COUNT - 1;
  let y = Infinity;

  function reserveHeight(height: number): void {
    if (y + height <= bottom || y === top) return;
    columnIndex = (columnIndex + 1) % COLUMN_COUNT;
    y = top;
    if (columnIndex === 0) drawHeader(document.addPage(), concert, { text: title });
  }

  for (const { heading, rows } of blocks) {
    const lines = [heading, ...rows].map((row) => {
      const options: TextOptions = {
        size: 9,
        lineHeight: 1.45,
        typeface: row === heading ? 'semibold' : 'regular',
        width: columnWidth - (row.note ? NOTE_WIDTH : 0),
      };
      return { row, options, height: measureTextHeight(document, row.text, options) };
    });
    reserveHeight(sumBy(lines, ({ height }) => height));
    for (const { row, options, height } of lines) {
      reserveHeight(height);
      const x = MARGIN + columnIndex * (columnWidth + COLUMN_GAP);
      drawText(document, row.text, { ...options, x, y });
      drawText(document, row.note ?? '', {
        x: x + columnWidth - NOTE_WIDTH,
        y: y + 1,
        width: NOTE_WIDTH,
        size: 8,
        align: 'right',
        color: PDF_COLORS.secondaryText,
        maxLineCount: 1,
      });
      y += height;
      if (row !== heading) continue;
      document
        .moveTo(x, y)
        .lineTo(x + columnWidth, y)
        .lineWidth(0.5)
        .stroke(PDF_COLORS.rule);
    }
    y += BLOCK_GAP;
  }
}

/** The drawing, then who sits where by section, then what the crew changes between works. */
export function renderStagePlan(
  concert: Concert,
  plan: StagePlan,
  view: StageView,
): Promise<Buffer> {
  const seats = listSeats(plan, concert);
  const sceneSize = getBoxSize(getSceneBounds(plan, view));
  const size = getScale(PAGE_SIZES.A4, sceneSize) >= MIN_A4_SCALE ? 'A4' : 'A3';
  const scale = getScale(PAGE_SIZES[size], sceneSize);
  const area = getDrawingArea(PAGE_SIZES[size]);
  const origin = {
    x: MARGIN + (area.width - sceneSize.width * scale) / 2,
    y: MARGIN + HEADER_HEIGHT + (area.depth - sceneSize.depth * scale) / 2,
  };
  const scene = buildScene(plan, seats, { view, labelSize: LABEL_SIZE / scale });

  const title = `${concert.title}: stage plan`;
  return renderPdf({ title, size, layout: 'landscape', margin: MARGIN }, (document) => {
    drawHeader(document, concert, {
      text: formatEquipment(countEquipment(seats)),
      note: joinDetails(describeFit(plan).summary, VIEW_NAMES[view]),
    });
    drawScene(document, scene, { origin, scale });
    drawLists(document, concert, 'Who sits where', listSectionBlocks(concert, plan, seats));
    drawLists(document, concert, 'Stage changes', listChangeoverBlocks(concert, seats));
  });
}
