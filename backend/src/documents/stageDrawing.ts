import type { Marker } from '@ripieno/core/contracts/stage';
import { getFixturePath } from '@ripieno/core/music/stage/fixtureShapes';
import { getBoxSize, getDistance, type Point } from '@ripieno/core/music/stage/geometry';
import { TEXT_MARKER_FONT_SIZE } from '@ripieno/core/music/stage/markers';
import type { SceneSeat, StageScene } from '@ripieno/core/music/stage/scene';
import { clamp } from '@ripieno/core/rules/numbers';
import { drawText, measureTextWidth, PDF_COLORS, type PdfDocument, type TextOptions } from './pdf';

const MIN_NAME_SIZE = 4;
const MAX_NAME_SIZE = 11;
const NAME_LINE_HEIGHT = 1.1;
/** In seat widths. */
const NEIGHBOUR_DISTANCE = 2.7;
const FIXTURE_FILL = '#F1F5F9';
const OUTLINE_COLOR = '#64748B';

/** Draws one line of text around `centre`, in points. */
function drawCentredText(
  document: PdfDocument,
  text: string,
  centre: Point,
  options: TextOptions,
): void {
  const width = options.width ?? measureTextWidth(document, text, options) + 1;
  const box = { x: centre.x - width / 2, y: centre.y - options.size / 2, width };
  drawText(document, text, { ...options, ...box, align: 'center', lineHeight: 1, maxLineCount: 1 });
}

function drawFixture(document: PdfDocument, fixture: Marker, scale: number): void {
  document.save();
  document.translate(fixture.x * scale, fixture.y * scale).rotate(fixture.rotation);
  if (fixture.kind === 'text') {
    const options = { size: TEXT_MARKER_FONT_SIZE * scale, typeface: 'semibold' } as const;
    drawCentredText(document, fixture.label, { x: 0, y: 0 }, options);
  } else {
    const fill = fixture.kind === 'podium' ? PDF_COLORS.secondaryText : FIXTURE_FILL;
    document.path(getFixturePath(fixture, scale)).lineWidth(0.7).fillAndStroke(fill, OUTLINE_COLOR);
  }
  document.restore();
}

/** Shades the floor between the neighbouring seats of a part, so that it shows in black and white. */
function drawSectionShading(document: PdfDocument, seats: SceneSeat[], scale: number): void {
  const principalsByPart = new Map(seats.toReversed().map((seat) => [seat.part, seat]));
  principalsByPart.delete(null);
  for (const [part, { color, width }] of principalsByPart) {
    const section = seats.filter((seat) => seat.part === part);
    document
      .save()
      .lineCap('round')
      .lineWidth(width * scale)
      .strokeColor(color, 0.17);
    for (const [index, seat] of section.entries()) {
      for (const other of section.slice(index)) {
        if (getDistance(seat, other) > NEIGHBOUR_DISTANCE * width) continue;
        document.moveTo(seat.x * scale, seat.y * scale).lineTo(other.x * scale, other.y * scale);
      }
    }
    document.stroke().restore();
  }
}

function drawSeatOutline(document: PdfDocument, seat: SceneSeat, scale: number): void {
  document.save().lineWidth(0.6).fillColor('white').strokeColor(seat.color, 0.6);
  if (seat.name === '') document.dash(2, { space: 2 });
  document
    .circle(seat.x * scale, seat.y * scale, (seat.width * scale) / 2)
    .fillAndStroke()
    .restore();
}

/** Sets the first and last word of the name on a line each, as large as the seat allows. */
function drawSeatName(document: PdfDocument, seat: SceneSeat, scale: number): void {
  const words = seat.name.split(/\s+/);
  const lines = words.filter((_, index) => index === 0 || index === words.length - 1);
  const width = 1.04 * seat.width * scale;
  const maxSize = clamp(width / 4, MIN_NAME_SIZE, MAX_NAME_SIZE);
  lines.forEach((line, index) => {
    const fittingSize = (0.88 * width) / measureTextWidth(document, line, { size: 1 });
    const size = clamp(fittingSize, MIN_NAME_SIZE, maxSize);
    const offsetY = (index - (lines.length - 1) / 2) * maxSize * NAME_LINE_HEIGHT;
    const centre = { x: seat.x * scale, y: seat.y * scale + offsetY };
    drawCentredText(document, line, centre, { size, width });
  });
}

/** Draws `scene` at `scale` points a metre, with the top left of its bounds at `origin`. */
export function drawScene(
  document: PdfDocument,
  scene: StageScene,
  { origin, scale }: { origin: Point; scale: number },
): void {
  const { bounds, floor, scaleBar } = scene;
  const floorSize = getBoxSize(floor);
  document.save();
  document.translate(origin.x - bounds.minX * scale, origin.y - bounds.minY * scale);
  document
    .roundedRect(
      floor.minX * scale,
      floor.minY * scale,
      floorSize.width * scale,
      floorSize.depth * scale,
      6,
    )
    .lineWidth(1)
    .stroke(OUTLINE_COLOR);

  for (const fixture of scene.fixtures) drawFixture(document, fixture, scale);
  drawSectionShading(document, scene.seats, scale);
  for (const { from, to } of [...scene.stands, scaleBar]) {
    document.moveTo(from.x * scale, from.y * scale).lineTo(to.x * scale, to.y * scale);
    document.lineWidth(1.5).lineCap('round').stroke(OUTLINE_COLOR);
  }
  for (const seat of scene.seats) drawSeatOutline(document, seat, scale);
  for (const seat of scene.seats) drawSeatName(document, seat, scale);
  for (const { x, y, text } of [...scene.labels, scene.audienceLabel]) {
    drawCentredText(
      document,
      text,
      { x: x * scale, y: y * scale },
      { size: scene.labelSize * scale, typeface: 'semibold', color: PDF_COLORS.secondaryText },
    );
  }
  document.restore();
}
