import type { Assignment, SectionOrder } from '@ripieno/core/contracts/chairs';
import type { Concert, ConcertItem } from '@ripieno/core/contracts/concerts';
import { assignChair, fillSections, orderSection } from '@ripieno/core/music/chairAssignment';
import type { Context, Member } from '../../context';
import { ConflictError, FieldError } from '../../errors';
import { resolvePartName } from '../groups/parts';
import { saveSections } from './chairStorage';
import { getConcertItem, runWithLockedConcert } from './changeConcert';

function listScopeItems(concert: Concert, itemId: string | undefined): ConcertItem[] {
  return itemId ? [getConcertItem(concert, itemId)] : concert.programme;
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
