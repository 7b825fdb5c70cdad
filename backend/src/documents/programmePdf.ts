import type { Concert } from '@ripieno/core/contracts/concerts';
import type { Performer } from '@ripieno/core/contracts/performers';
import type { ProgrammeItem } from '@ripieno/core/contracts/programmes';
import { formatSoloist } from '@ripieno/core/music/programme';
import { formatWorkTitle } from '@ripieno/core/music/workTitles';
import { sumBy } from '@ripieno/core/rules/numbers';
import { formatCount, joinDetails } from '@ripieno/core/rules/text';
import { formatDate, getWallTime } from '@ripieno/core/rules/wallClock';
import {
  drawText,
  measureTextHeight,
  PDF_COLORS,
  type PdfDocument,
  renderPdf,
  type TextOptions,
} from './pdf';

interface PrintedProgramme {
  concert: Concert;
  groupName: string;
  /** In score order. */
  performers: Performer[];
}

type Line = [text: string, options: TextOptions];

const PAGE_MARGIN = 64;
const COLUMN_COUNT = 3;
const COLUMN_GAP = 16;
const SECTION_GAP = 12;

const STYLES = {
  groupName: { size: 13, typeface: 'semibold', color: PDF_COLORS.accent, align: 'center' },
  title: { size: 30, typeface: 'serif', align: 'center', lineHeight: 1.5 },
  detail: { size: 11.5, color: PDF_COLORS.secondaryText, align: 'center', lineHeight: 1.55 },
  overline: { size: 9.5, typeface: 'semibold', color: PDF_COLORS.accent, align: 'center' },
  composer: { size: 11.5, typeface: 'semibold', color: PDF_COLORS.secondaryText, align: 'center' },
  work: { size: 16, typeface: 'serif', align: 'center', lineHeight: 1.5 },
  movement: { size: 10.5, color: PDF_COLORS.secondaryText, align: 'center', lineHeight: 1.45 },
  soloist: { size: 11, typeface: 'semibold', align: 'center', lineHeight: 1.6 },
  part: { size: 10, typeface: 'semibold', color: PDF_COLORS.accent, lineHeight: 1.6 },
  name: { size: 10.5, lineHeight: 1.45 },
} satisfies Record<string, TextOptions>;

function measureLines(document: PdfDocument, lines: Line[]): number {
  return sumBy(lines, ([text, options]) => measureTextHeight(document, text, options));
}

/** Draws the non-empty `lines` and a gap. A block that fits on one page is never split. */
function drawBlock(document: PdfDocument, lines: Line[], gapAfter: number): void {
  const filledLines = lines.filter(([text]) => text !== '');
  if (filledLines.length === 0) return;
  const height = measureLines(document, filledLines);
  const bottom = document.page.maxY();
  if (document.y + height > bottom && PAGE_MARGIN + height <= bottom) document.addPage();
  for (const [text, options] of filledLines) drawText(document, text, options);
  document.y += gapAfter;
}

function drawRule(document: PdfDocument): void {
  const center = document.page.width / 2;
  document
    .moveTo(center - 36, document.y)
    .lineTo(center + 36, document.y)
    .lineWidth(1)
    .stroke(PDF_COLORS.rule);
  document.y += 24;
}

function listItemLines({
  work,
  durationMinutes,
  isEncore,
  movements,
  soloists,
}: ProgrammeItem): Line[] {
  if (!work) {
    const length = durationMinutes !== null && formatCount(durationMinutes, 'minute');
    return [[joinDetails('Interval', length).toUpperCase(), STYLES.overline]];
  }
  return [
    [isEncore ? 'ENCORE' : '', STYLES.overline],
    [work.composer, STYLES.composer],
    [formatWorkTitle(work), STYLES.work],
    ...movements.map((title): Line => [title, STYLES.movement]),
    ...soloists.map((soloist): Line => [formatSoloist(soloist), STYLES.soloist]),
  ];
}

function drawRunningOrder(document: PdfDocument, { concert, groupName }: PrintedProgramme): void {
  const startTime = concert.eventId && getWallTime(concert.startsAt);
  const heading: Line[] = [
    [groupName, STYLES.groupName],
    [concert.title, STYLES.title],
    [joinDetails(formatDate(concert.startsAt, 'EEEE d MMMM yyyy'), startTime), STYLES.detail],
    [concert.venue, STYLES.detail],
    [concert.conductor && `${concert.conductor}, conductor`, STYLES.soloist],
  ];
  drawBlock(document, heading, 20);
  drawRule(document);
  for (const item of concert.programme) {
    const movements =
      item.movements.length > 0
        ? item.movements
        : item.availableMovements.map(({ title }) => title);
    drawBlock(document, listItemLines({ ...item, movements }), 20);
  }
  drawBlock(document, [[concert.description, STYLES.movement]], 0);
}

/** Flows the parts through columns of about equal height. Only a part taller than a column is split. */
function drawPerformerColumns(document: PdfDocument, performers: Performer[]): void {
  const width =
    (document.page.width - 2 * PAGE_MARGIN - (COLUMN_COUNT - 1) * COLUMN_GAP) / COLUMN_COUNT;
  const sections = Array.from(new Set(performers.map(({ part }) => part)), (part): Line[] => [
    [part ?? 'With', { ...STYLES.part, width }],
    ...performers
      .filter((performer) => performer.part === part)
      .map(({ displayName }): Line => [displayName, { ...STYLES.name, width }]),
  ]);
  const balancedHeight =
    (measureLines(document, sections.flat()) + sections.length * SECTION_GAP) / COLUMN_COUNT;
  const bottom = document.page.maxY();
  let top = document.y;
  let columnIndex = 0;

  function startNextColumn(): void {
    columnIndex = (columnIndex + 1) % COLUMN_COUNT;
    if (columnIndex === 0) top = document.addPage().y;
    document.y = top;
  }

  for (const lines of sections) {
    const height = measureLines(document, lines);
    const isColumnFull =
      columnIndex < COLUMN_COUNT - 1 && document.y + height / 2 > top + balancedHeight;
    const fitsOnlyNextColumn = document.y + height > bottom && top + height <= bottom;
    if (document.y > top && (isColumnFull || fitsOnlyNextColumn)) startNextColumn();
    for (const [text, options] of lines) {
      if (document.y + measureTextHeight(document, text, options) > bottom) startNextColumn();
      drawText(document, text, {
        ...options,
        align: 'center',
        x: PAGE_MARGIN + columnIndex * (width + COLUMN_GAP),
        y: document.y,
      });
    }
    document.y += SECTION_GAP;
  }
}

/** The running order, then the performers by part on a page of their own. */
export function renderProgrammePdf(programme: PrintedProgramme): Promise<Buffer> {
  return renderPdf({ title: programme.concert.title, margin: PAGE_MARGIN }, (document) => {
    drawRunningOrder(document, programme);
    if (programme.performers.length === 0) return;
    document.addPage();
    drawBlock(
      document,
      [
        ['PERFORMERS', STYLES.overline],
        [programme.groupName, { ...STYLES.title, size: 22 }],
      ],
      14,
    );
    drawRule(document);
    drawPerformerColumns(document, programme.performers);
  });
}
