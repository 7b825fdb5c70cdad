import { parseInstrumentation } from '@ripieno/core';
import type { Concert, ConcertItem } from '@ripieno/core/contracts/concerts';
import {
  MAX_PROGRAMME_ITEMS,
  type NewProgrammeItem,
  type ProgrammeItemUpdate,
} from '@ripieno/core/contracts/programmes';
import { applySectionPlans } from '@ripieno/core/music/chairAssignment';
import { planSections } from '@ripieno/core/music/sectionPlans';
import { hasEnded } from '@ripieno/core/rules/locks';
import { eq, sql } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import { equalsAny, getOnlyRow } from '../../db/queries';
import { programItems } from '../../db/schema/performances';
import { ConflictError, FieldError, RuleError } from '../../errors';
import { claimClientId } from '../shared/operations';
import { getRepertoireEntry } from '../works/readRepertoire';
import { addToRepertoire } from '../works/repertoire';
import { replaceSections } from './chairStorage';
import { changeConcert, getConcertItem } from './changeConcert';
import { markWorkRehearsing, saveMissingDuration } from './repertoireUpdates';

const DEFAULT_INTERVAL_MINUTES = 20;

async function savePositions(transaction: Context, itemIds: string[]): Promise<void> {
  await transaction.db
    .update(programItems)
    .set({ position: sql`array_position(${sql.param(itemIds)}::uuid[], ${programItems.id}) - 1` })
    .where(equalsAny(programItems.id, itemIds));
}

/** Shorthand that raises a warning or needs a new part makes no chairs until a manager has seen it. */
async function addKnownChairs(
  transaction: Context,
  concert: Concert,
  itemId: string,
  instrumentation: string,
): Promise<void> {
  const parsed = parseInstrumentation(instrumentation);
  const plans = planSections(parsed, concert.parts);
  const needsNewPart = plans.some(({ part }) => !concert.parts.some(({ name }) => name === part));
  if (parsed.warnings.length > 0 || needsNewPart) return;
  await transaction.db
    .update(programItems)
    .set({ instrumentation })
    .where(eq(programItems.id, itemId));
  await replaceSections(transaction, concert.groupId, [
    { id: itemId, sections: applySectionPlans([], plans, concert.players) },
  ]);
}

/** Adds the item at the end of the programme, before any encores. */
export function addProgrammeItem(
  context: Context,
  caller: Member,
  performanceId: string,
  { workId, clientId }: NewProgrammeItem,
): Promise<void> {
  return changeConcert(context, caller, performanceId, async (transaction, concert) => {
    if (clientId && !(await claimClientId(transaction, caller.userId, clientId))) return;
    if (concert.programme.length >= MAX_PROGRAMME_ITEMS) {
      throw new RuleError(
        'programme_full',
        `A programme holds at most ${MAX_PROGRAMME_ITEMS} items.`,
      );
    }
    if (workId) await addToRepertoire(transaction, caller.groupId, [workId]);

    const position = concert.programme.findLastIndex(({ isEncore }) => !isEncore) + 1;
    const durationMinutes = workId ? null : DEFAULT_INTERVAL_MINUTES;
    const { id } = getOnlyRow(
      await transaction.db
        .insert(programItems)
        .values({ performanceId, workId, position, durationMinutes })
        .returning(),
    );
    await savePositions(
      transaction,
      concert.programme.map((item) => item.id).toSpliced(position, 0, id),
    );

    if (workId && !hasEnded(concert, context.clock.now())) {
      await markWorkRehearsing(transaction, caller.groupId, workId);
    }
    if (workId && concert.eventId) {
      const { instrumentation } = await getRepertoireEntry(transaction, caller, workId);
      await addKnownChairs(transaction, concert, id, instrumentation);
    }
  });
}

/** A movement that is already chosen stays valid after the repertoire entry drops or renames it. */
function assertKnownMovements(item: ConcertItem, titles: string[]): void {
  const knownTitles = [...item.movements, ...item.availableMovements.map(({ title }) => title)];
  const unknownTitle = titles.find((title) => !knownTitles.includes(title));
  if (unknownTitle)
    throw new FieldError('movements', `“${unknownTitle}” is not a movement of this work.`);
}

export function updateProgrammeItem(
  context: Context,
  caller: Member,
  { performanceId, itemId }: { performanceId: string; itemId: string },
  update: ProgrammeItemUpdate,
): Promise<void> {
  return changeConcert(context, caller, performanceId, async (transaction, concert) => {
    const item = getConcertItem(concert, itemId);
    if (!item.work && (update.isEncore || update.soloists?.length)) {
      throw new RuleError('not_a_work', 'An interval has only a length.');
    }
    assertKnownMovements(item, update.movements ?? []);
    await transaction.db
      .update(programItems)
      .set({ isEncore: item.isEncore, ...update })
      .where(eq(programItems.id, itemId));
    const isWholeWork = (update.movements ?? item.movements).length === 0;
    if (item.work && isWholeWork && update.durationMinutes) {
      await saveMissingDuration(transaction, caller.groupId, item.work.id, update.durationMinutes);
    }
  });
}

export function removeProgrammeItem(
  context: Context,
  caller: Member,
  { performanceId, itemId }: { performanceId: string; itemId: string },
): Promise<void> {
  return changeConcert(context, caller, performanceId, async (transaction, concert) => {
    await transaction.db
      .delete(programItems)
      .where(eq(programItems.id, getConcertItem(concert, itemId).id));
  });
}

export function orderProgramme(
  context: Context,
  caller: Member,
  performanceId: string,
  itemIds: string[],
): Promise<void> {
  return changeConcert(context, caller, performanceId, async (transaction, { programme }) => {
    if (itemIds.length !== programme.length || programme.some(({ id }) => !itemIds.includes(id))) {
      throw new ConflictError(
        'Someone else has just changed the programme. Check it and try again.',
      );
    }
    await savePositions(transaction, itemIds);
  });
}
