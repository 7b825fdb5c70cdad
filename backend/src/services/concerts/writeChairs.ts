import {
  type Assignment,
  CHAIR_CHANGE_TOPICS,
  type InstrumentationInput,
  type Section,
  type SectionOrder,
} from '@ripieno/core/contracts/chairs';
import type { Concert, ConcertItem } from '@ripieno/core/contracts/concerts';
import {
  applySectionPlans,
  assignChair,
  fillSections,
  listHolderIds,
  orderSection,
} from '@ripieno/core/music/chairAssignment';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { equalsAny } from '../../db/queries';
import { chairs, performances, programItems } from '../../db/schema/performances';
import { repertoire } from '../../db/schema/works';
import { ConflictError, FieldError, RuleError } from '../../errors';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { lockGroup } from '../groups/lockGroup';
import { resolvePartName } from '../groups/parts';
import { listSectionsByItem, replaceSections } from './chairStorage';
import { getConcertItem, runWithLockedConcert } from './changeConcert';
import { addMissingParts } from './missingParts';
import { listPlayers } from './readConcerts';

async function saveSections(
  transaction: Context,
  groupId: string,
  items: { id: string; sections: Section[] }[],
): Promise<void> {
  await replaceSections(transaction, groupId, items);
  await broadcastInvalidation(transaction, { groupId }, [...CHAIR_CHANGE_TOPICS]);
}

function listScopeItems(concert: Concert, itemId: string | undefined): ConcertItem[] {
  return itemId ? [getConcertItem(concert, itemId)] : concert.programme;
}

/** A repertoire entry without shorthand takes the text too, for the next time that it is played. */
async function saveShorthand(
  transaction: Context,
  groupId: string,
  items: ConcertItem[],
  instrumentation: string,
): Promise<void> {
  const itemIds = items.map(({ id }) => id);
  const workIds = items.flatMap(({ work }) => work?.id ?? []);
  await transaction.db
    .update(programItems)
    .set({ instrumentation })
    .where(equalsAny(programItems.id, itemIds));
  await transaction.db
    .update(repertoire)
    .set({ instrumentation })
    .where(
      and(
        eq(repertoire.groupId, groupId),
        equalsAny(repertoire.workId, workIds),
        eq(repertoire.instrumentation, ''),
      ),
    );
}

export function saveInstrumentation(
  context: Context,
  caller: Member,
  performanceId: string,
  input: InstrumentationInput,
): Promise<void> {
  const { groupId } = caller;
  return runWithLockedConcert(context, caller, performanceId, async (transaction, concert) => {
    const items = Array.from(new Set(input.itemIds), (itemId) => getConcertItem(concert, itemId));
    if (items.some(({ work }) => !work))
      throw new RuleError('not_a_work', 'An interval has no chairs.');

    const partNames = input.sections.map(({ part }) => part);
    const parts = input.addsMissingParts
      ? await addMissingParts(transaction, groupId, partNames)
      : concert.parts;
    const plans = input.sections.map((plan) => ({
      ...plan,
      part: resolvePartName(parts, plan.part, 'sections'),
    }));
    if (new Set(plans.map(({ part }) => part)).size < plans.length)
      throw new FieldError('sections', 'List each part once.');

    await saveShorthand(transaction, groupId, items, input.text);
    await saveSections(
      transaction,
      groupId,
      items.map(({ id, sections }) => ({
        id,
        sections: applySectionPlans(sections, plans, concert.players),
      })),
    );
  });
}

export function fillChairs(
  context: Context,
  caller: Member,
  performanceId: string,
  itemId?: string,
): Promise<void> {
  return runWithLockedConcert(context, caller, performanceId, (transaction, concert) => {
    const items = listScopeItems(concert, itemId).map(({ id, sections }) => ({
      id,
      sections: fillSections(sections, concert),
    }));
    return saveSections(transaction, caller.groupId, items);
  });
}

export function saveAssignment(
  context: Context,
  caller: Member,
  performanceId: string,
  input: Assignment,
): Promise<void> {
  return runWithLockedConcert(context, caller, performanceId, (transaction, concert) => {
    const assignment = { ...input, part: resolvePartName(concert.parts, input.part) };
    if (
      input.userId &&
      !concert.players.some(({ userId, isActive }) => isActive && userId === input.userId)
    ) {
      throw new FieldError(
        'userId',
        'Choose a member of this group, or one of this concert’s guests.',
      );
    }
    const items = listScopeItems(concert, input.itemId).flatMap((item) => {
      const sections = assignChair(item.sections, assignment, concert.players);
      return sections ? [{ id: item.id, sections }] : [];
    });
    if (items.length === 0)
      throw new ConflictError('That chair has just changed. Check the section and try again.');
    return saveSections(transaction, caller.groupId, items);
  });
}

export function saveSectionOrder(
  context: Context,
  caller: Member,
  performanceId: string,
  order: SectionOrder,
): Promise<void> {
  return runWithLockedConcert(context, caller, performanceId, (transaction, concert) => {
    const part = resolvePartName(concert.parts, order.part);
    const items = listScopeItems(concert, order.itemId).map(({ id, sections }) => ({
      id,
      sections: orderSection(sections, part, order.userIds),
    }));
    return saveSections(transaction, caller.groupId, items);
  });
}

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
