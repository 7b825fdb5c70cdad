import type { InstrumentationInput } from '@ripieno/core/contracts/chairs';
import type { ConcertItem } from '@ripieno/core/contracts/concerts';
import { applySectionPlans } from '@ripieno/core/music/chairAssignment';
import type { Context, Member } from '../../context';
import { equalsAny } from '../../db/queries';
import { programItems } from '../../db/schema/performances';
import { FieldError, RuleError } from '../../errors';
import { resolvePartName } from '../groups/parts';
import { saveSections } from './chairStorage';
import { getConcertItem, runWithLockedConcert } from './changeConcert';
import { addMissingParts } from './missingParts';
import { saveMissingInstrumentation } from './repertoireUpdates';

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
  await saveMissingInstrumentation(transaction, groupId, workIds, instrumentation);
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
