import { clamp } from '../../rules/numbers';
import { type ArcLayout, countRemainingDesks, getArcRadius, positionDesks } from './arcs';
import { type SeatingSection, STRING_DESK_WIDTH } from './roles';

/** The strings fill this many arcs before they leave the middle to the winds. */
const FULL_ARC_COUNT = 2;
/** The metres by which the gap for the winds widens each arc. More would split the inner section. */
const MAX_WIND_GAP_STEP = 2.5;

interface StringQuadrant {
  side: 'left' | 'right';
  /** Along the front edge of the stage. */
  outer: SeatingSection | undefined;
  /** Towards the middle of the stage. */
  inner: SeatingSection | undefined;
  /** The metres of arc beside the centre line to leave free for the winds. */
  windGap: number;
}

/** Fans two string sections out from the conductor, sharing each arc by their remaining desks. */
export function positionStringQuadrant(
  layout: ArcLayout,
  { side, outer, inner, windGap }: StringQuadrant,
): void {
  const countRemaining = (section: SeatingSection | undefined): number =>
    section ? countRemainingDesks(layout, section) : 0;
  // Angles in this function are measured from the front edge on `side`.
  let innerCentreAngle = Math.PI / 2;

  for (let arcIndex = 0; countRemaining(outer) + countRemaining(inner) > 0; arcIndex++) {
    const radius = getArcRadius(layout, arcIndex);
    const gap = clamp((arcIndex + 1 - FULL_ARC_COUNT) * MAX_WIND_GAP_STEP, 0, windGap);
    const maxAngle = Math.PI / 2 - gap / radius;
    const capacity = Math.floor((maxAngle * radius) / STRING_DESK_WIDTH);
    const deskAngle = maxAngle / capacity;

    const [outerRemaining, innerRemaining] = [countRemaining(outer), countRemaining(inner)];
    // The inner section gets the odd desk while it can still use the middle of the stage.
    const roundShare = arcIndex < FULL_ARC_COUNT ? Math.ceil : Math.round;
    const innerShare = Math.max(
      1,
      roundShare((capacity * innerRemaining) / (outerRemaining + innerRemaining)),
    );
    const innerCount = Math.min(innerRemaining, innerShare, capacity - Math.min(1, outerRemaining));
    const outerCount = Math.min(outerRemaining, capacity - innerCount);

    const positionSection = (section: SeatingSection, deskCount: number, from: number): void => {
      const to = from + deskCount * deskAngle;
      const [startAngle, endAngle] = side === 'left' ? [from, to] : [Math.PI - to, Math.PI - from];
      const span = { arcIndex, startAngle, endAngle };
      const rowSection = { section, isReversed: side === 'right' };
      positionDesks(layout, rowSection, deskCount, span, layout.isObstructed);
    };
    if (outer && outerCount > 0) positionSection(outer, outerCount, 0);
    if (inner && innerCount > 0) {
      const halfAngle = (innerCount * deskAngle) / 2;
      const minCentreAngle = outerCount * deskAngle + halfAngle;
      innerCentreAngle = clamp(innerCentreAngle, minCentreAngle, maxAngle - halfAngle);
      positionSection(inner, innerCount, innerCentreAngle - halfAngle);
    }
  }
}
