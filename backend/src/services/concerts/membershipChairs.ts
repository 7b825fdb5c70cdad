import { assignChair, listHolderIds } from '@ripieno/core/music/chairAssignment';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import { chairs, performances, programItems } from '../../db/schema/performances';
import { lockGroup } from '../groups/lockGroup';
import { listSectionsByItem, saveSections } from './chairStorage';
import { listPlayers } from './readConcerts';

interface GuestPlacement {
  groupId: string;
  performanceId: string;
  userId: string;
  part: string;
}

/**
 * Gives an accepted guest a gap of `part`, or a further chair in a roster-sized section, in each work
 * that has one. Call it once the membership is active. Returns false when no work had room.
 */
export async function assignGuestToChair(
  transaction: Context,
  guest: GuestPlacement,
): Promise<boolean> {
  const { groupId, performanceId, userId, part } = guest;
  await lockGroup(transaction, groupId);
  const players = await listPlayers(transaction, performanceId);
  const items = Array.from(await listSectionsByItem(transaction, performanceId))
    .filter(([, sections]) => !listHolderIds(sections).includes(userId))
    .flatMap(([id, currentSections]) => {
      const sections = assignChair(currentSections, { part, userId }, players);
      return sections ? [{ id, sections }] : [];
    });
  await saveSections(transaction, groupId, items);
  return items.length > 0;
}

/** Empties a member's chairs in the performances that have not started. Call it under `lockGroup`. */
export async function releaseFutureChairs(
  transaction: Context,
  groupId: string,
  userId: string,
): Promise<void> {
  const futureItemIds = transaction.db
    .select({ id: programItems.id })
    .from(programItems)
    .innerJoin(performances, eq(performances.id, programItems.performanceId))
    .where(and(eq(performances.groupId, groupId), gt(performances.date, transaction.clock.now())));
  await transaction.db
    .update(chairs)
    .set({ userId: null })
    .where(and(eq(chairs.userId, userId), inArray(chairs.programItemId, futureItemIds)));
}
