import type { Point } from '../stage/geometry';
import {
  type ArcLayout,
  createArcLayout,
  measureRow,
  type ObstacleTest,
  positionRow,
  type RowSection,
} from './arcs';
import type { ArrangementRule, RowRule } from './arrangements';
import { positionChoirRows } from './choirRows';
import type { SeatingSection } from './roles';
import { positionStringQuadrant } from './strings';

/** The smallest radius on which four string desks fit. */
const CONDUCTED_RADIUS = 2.25;
const UNCONDUCTED_RADIUS = 1.4;
const MAX_FIRST_RADIUS = 4;
const WIND_MARGIN = 0.25;
const MAX_WIND_GAP = 4.5;

function buildRow(
  sections: SeatingSection[],
  { roles, reversedRoles = [] }: Pick<RowRule, 'roles' | 'reversedRoles'>,
): RowSection[] {
  return roles.flatMap((role) => {
    const isReversed = reversedRoles.includes(role);
    const row = sections
      .filter((section) => section.role === role)
      .map((section) => ({ section, isReversed }));
    return isReversed ? row.reverse() : row;
  });
}

/** Without strings, the first arc grows until it holds the front row, or half of a long one. */
function getFirstRadius(sections: SeatingSection[], rule: ArrangementRule): number {
  const [frontRow] = rule.rows;
  if (rule.strings || !frontRow) return CONDUCTED_RADIUS;
  const row = buildRow(sections, frontRow);
  const radius = [1, 2]
    .map((arcCount) => Math.ceil((10 * measureRow(row, arcCount)) / Math.PI) / 10)
    .find((candidate) => candidate <= MAX_FIRST_RADIUS);
  return Math.max(
    radius ?? MAX_FIRST_RADIUS,
    rule.hasPodium ? CONDUCTED_RADIUS : UNCONDUCTED_RADIUS,
  );
}

function positionStrings(
  layout: ArcLayout,
  sections: SeatingSection[],
  rule: ArrangementRule,
): void {
  const [leftOuter, leftInner, rightInner, rightOuter] = (rule.strings ?? []).map((role) =>
    sections.find((section) => section.role === role),
  );
  const windWidth = Math.max(
    measureRow(buildRow(sections, { roles: ['flute', 'oboe'] })),
    measureRow(buildRow(sections, { roles: ['clarinet', 'bassoon', 'saxophone'] })),
  );
  const windGap = windWidth > 0 ? Math.min(MAX_WIND_GAP, windWidth / 2 + WIND_MARGIN) : 0;
  positionStringQuadrant(layout, { side: 'left', outer: leftOuter, inner: leftInner, windGap });
  positionStringQuadrant(layout, { side: 'right', outer: rightOuter, inner: rightInner, windGap });
}

/** The seat positions of each section in rank order, relative to the conductor. */
export function positionSections(
  sections: SeatingSection[],
  rule: ArrangementRule,
  choirRowCount: number,
  isObstructed: ObstacleTest,
): Map<SeatingSection, Point[]> {
  const layout = createArcLayout(getFirstRadius(sections, rule), isObstructed);
  const listRemainingSections = (): SeatingSection[] =>
    sections.filter((section) => !layout.pointsBySection.has(section));

  positionStrings(layout, sections, rule);
  for (const rowRule of rule.rows)
    positionRow(layout, buildRow(listRemainingSections(), rowRule), rowRule);
  const otherPlayers = listRemainingSections()
    .filter(({ role }) => role !== 'voice')
    .map((section) => ({ section, isReversed: false }));
  positionRow(layout, otherPlayers, { angle: 90, maxAngle: 140 });
  positionChoirRows(layout, listRemainingSections(), choirRowCount);
  return layout.pointsBySection;
}
