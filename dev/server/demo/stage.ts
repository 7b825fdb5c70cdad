import { randomUUID } from 'node:crypto';
import type { Context, Member } from '@ripieno/backend/context';
import { events } from '@ripieno/backend/db/schema/events';
import { getConcert } from '@ripieno/backend/services/concerts/readConcerts';
import { editStageLayout } from '@ripieno/backend/services/stage/editLayout';
import { suggestArrangement } from '@ripieno/core/music/seating/arrangements';
import { seatEveryone } from '@ripieno/core/music/seating/seatEveryone';
import type { Size } from '@ripieno/core/music/stage/geometry';
import { DEFAULT_STAGE, diffPlans } from '@ripieno/core/music/stage/plan';
import { listStageSections } from '@ripieno/core/music/stage/sections';
import { and, eq } from 'drizzle-orm';
import { DEMO_GROUP_KEYS, type DemoGroups } from './groups';

const STAGE_SIZES = {
  orchestra: { width: 17, depth: 11.5 },
  choir: { width: 10, depth: 6.5 },
  quintet: { width: 5, depth: 3.5 },
};

/** Does what "Seat everyone" does, for a performance that has no plan yet. */
export async function seedStagePlan(
  context: Context,
  manager: Member,
  performanceId: string,
  size?: Size,
): Promise<void> {
  const sections = listStageSections(await getConcert(context, manager, performanceId));
  const plan = seatEveryone(
    { stage: { ...DEFAULT_STAGE, ...size, isMeasured: size !== undefined }, markers: [] },
    { sections, arrangement: suggestArrangement(sections), createId: randomUUID },
  );
  const edit = diffPlans({ stage: DEFAULT_STAGE, markers: [] }, plan);
  if (edit)
    await editStageLayout(context, manager, performanceId, { ...edit, clientId: randomUUID() });
}

export async function seedStagePlans(context: Context, groups: DemoGroups): Promise<void> {
  for (const name of DEMO_GROUP_KEYS) {
    const { groupId, manager } = groups[name];
    const concerts = await context.db
      .select({ performanceId: events.performanceId })
      .from(events)
      .where(and(eq(events.groupId, groupId), eq(events.type, 'performance')));
    for (const { performanceId } of concerts) {
      if (performanceId) await seedStagePlan(context, manager, performanceId, STAGE_SIZES[name]);
    }
  }
}
