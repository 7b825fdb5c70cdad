import { CHAIR_CHANGE_TOPICS, type Section } from '@ripieno/core/contracts/chairs';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { equalsAny } from '../../db/queries';
import { parts } from '../../db/schema/groups';
import { chairs, programItems } from '../../db/schema/performances';
import { broadcastInvalidation } from '../../realtime/broadcast';

/** The sections of each programme item by item id, in the order of the group's parts. */
export async function listSectionsByItem(
  { db }: Context,
  performanceId: string,
): Promise<Map<string, Section[]>> {
  const rows = await db
    .select({ chair: chairs })
    .from(chairs)
    .innerJoin(programItems, eq(programItems.id, chairs.programItemId))
    .innerJoin(parts, and(eq(parts.groupId, chairs.groupId), eq(parts.name, chairs.part)))
    .where(eq(programItems.performanceId, performanceId))
    .orderBy(parts.position, parts.name, chairs.position);

  const sectionsByItem = new Map<string, Section[]>();
  for (const { chair } of rows) {
    const { programItemId, part, isRosterSized, divisionCount, userId, instrument, doublings } =
      chair;
    const sections = sectionsByItem.get(programItemId) ?? [];
    sectionsByItem.set(programItemId, sections);
    if (sections.at(-1)?.part !== part)
      sections.push({ part, isRosterSized, divisionCount, chairs: [] });
    sections.at(-1)?.chairs.push({ userId, instrument, doublings });
  }
  return sectionsByItem;
}

/** Replaces all chairs of `items`. The caller must hold `lockGroup`. */
export async function replaceSections(
  transaction: Context,
  groupId: string,
  items: { id: string; sections: Section[] }[],
): Promise<void> {
  const rows = items.flatMap(({ id, sections }) =>
    sections.flatMap((section) =>
      section.chairs.map((chair, index) => ({
        program_item_id: id,
        group_id: groupId,
        part: section.part,
        position: index + 1,
        user_id: chair.userId,
        instrument: chair.instrument,
        doublings: chair.doublings,
        is_roster_sized: section.isRosterSized,
        division_count: section.divisionCount,
      })),
    ),
  );
  const itemIds = items.map(({ id }) => id);
  await transaction.db.delete(chairs).where(equalsAny(chairs.programItemId, itemIds));
  // One JSON parameter, because a large choir's rows exceed PostgreSQL's 65,535 parameters.
  await transaction.db.execute(sql`
    insert into ${chairs}
    select * from jsonb_populate_recordset(null::${chairs}, ${JSON.stringify(rows)}::jsonb)`);
}

export async function saveSections(
  transaction: Context,
  groupId: string,
  items: { id: string; sections: Section[] }[],
): Promise<void> {
  await replaceSections(transaction, groupId, items);
  await broadcastInvalidation(transaction, { groupId }, [...CHAIR_CHANGE_TOPICS]);
}
