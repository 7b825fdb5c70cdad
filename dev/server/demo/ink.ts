import { randomUUID } from 'node:crypto';
import type { Context } from '@ripieno/backend/context';
import { getOnlyRow } from '@ripieno/backend/db/queries';
import { saveBookmark } from '@ripieno/backend/services/annotations/bookmarks';
import { saveInkEdit } from '@ripieno/backend/services/annotations/inkEdits';
import type { Stroke } from '@ripieno/core/contracts/annotations';
import type { EditStamp } from '@ripieno/core/contracts/common';
import type { PartScore } from '@ripieno/core/contracts/scores';
import type { Point } from '@ripieno/core/ink/geometry';
import type { StampName } from '@ripieno/core/ink/stamps';
import type { DemoGroups } from './groups';

type Mark = Omit<Stroke, 'id'>;

const [RED, BLUE, YELLOW] = ['#DC2626', '#2563EB', '#FACC15'];

function buildStamp(stamp: StampName, color: string, center: Point): Mark {
  return { stamp, color, width: 27, points: [center] };
}

/** A spiral of slightly more than one revolution, which resembles a handwritten ring. */
function buildRing([x, y]: Point): Mark {
  const points = Array.from({ length: 15 }, (_, step): Point => {
    const radius = 0.024 + step * 0.0004;
    return [x + radius * Math.cos(step / 2), y + 0.55 * radius * Math.sin(step / 2)];
  });
  return { color: RED, width: 3.2, points };
}

/** Positioned for page 1 of `nachtmusik-violin-2.pdf`. */
const MARKS: Mark[] = [
  buildStamp('downBow', RED, [0.219, 0.122]),
  buildStamp('upBow', RED, [0.277, 0.143]),
  buildStamp('downBow', RED, [0.305, 0.135]),
  buildStamp('upBow', RED, [0.363, 0.143]),
  buildStamp('finger4', BLUE, [0.499, 0.122]),
  buildStamp('finger3', BLUE, [0.583, 0.125]),
  buildStamp('spectacles', BLUE, [0.315, 0.345]),
  buildRing([0.374, 0.403]),
  { text: 'at the point', color: BLUE, width: 27, points: [[0.58, 0.335]] },
  // prettier-ignore
  { isHighlight: true, color: YELLOW, width: 26, points: [[0.48, 0.607], [0.62, 0.606], [0.815, 0.607]] },
];

/** Gives the demo member last week's bowings and two bookmarks. */
export async function seedInk(
  context: Context,
  { orchestra, userIds }: DemoGroups,
  scores: PartScore[],
): Promise<void> {
  const member = getOnlyRow(orchestra.members.filter(({ userId }) => userId === userIds.member));
  const score = getOnlyRow(scores.filter(({ fileName }) => fileName === 'nachtmusik-violin-2.pdf'));
  const createStamp = (): EditStamp => ({
    clientId: randomUUID(),
    editedAt: context.clock.now().toISOString(),
  });

  const firstPage = { partScoreId: score.id, page: 1 };
  const add = MARKS.map((mark) => ({ id: randomUUID(), ...mark }));
  await saveInkEdit(context, member, firstPage, { add, erase: [], ...createStamp() });
  for (const [index, name] of ['Opening', 'Practise slowly'].entries()) {
    await saveBookmark(
      context,
      member,
      { ...firstPage, page: index + 1 },
      { name, ...createStamp() },
    );
  }
}
