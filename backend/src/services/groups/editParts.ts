import type { Part } from '@ripieno/core/contracts/groups';
import { MAX_PART_COUNT, type PartInput } from '@ripieno/core/contracts/parts';
import { findInstrumentByName, getInstrument } from '@ripieno/core/music/instruments';
import { foldText } from '@ripieno/core/rules/text';
import { and, eq, sql } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { parts } from '../../db/schema/groups';
import { memberships } from '../../db/schema/memberships';
import { chairs } from '../../db/schema/performances';
import { ConflictError, FieldError, NotFoundError, RuleError } from '../../errors';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { reindexGroup } from '../browse/reindexGroup';
import { recordPerformers } from '../concerts/recordPerformers';
import { propagateRosterChange } from '../members/membership';
import { lockGroup } from './lockGroup';
import { listParts } from './parts';
import { assertPartUnused } from './partUsage';

function changeParts<Result>(
  context: Context,
  groupId: string,
  change: (transaction: Context, groupParts: Part[]) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (transaction) => {
    await lockGroup(transaction, groupId);
    const result = await change(transaction, await listParts(transaction, groupId));
    await propagateRosterChange(transaction, groupId);
    await reindexGroup(transaction, groupId);
    await broadcastInvalidation(transaction, { groupId }, [
      'announcements',
      'browse',
      'notices',
      'repertoire',
    ]);
    return result;
  });
}

function getPart(groupParts: Part[], partId: string): Part {
  const part = groupParts.find(({ id }) => id === partId);
  if (!part) throw new NotFoundError('part');
  return part;
}

function assertNameUnused(otherParts: Part[], name: string): void {
  const conflictingPart = otherParts.find((part) => foldText(part.name) === foldText(name));
  if (conflictingPart)
    throw new FieldError('name', `There is already a part called “${conflictingPart.name}”.`);
}

async function savePartOrder({ db }: Context, groupId: string, partIds: string[]): Promise<void> {
  await db
    .update(parts)
    .set({ position: sql`array_position(${sql.param(partIds)}::uuid[], ${parts.id}) - 1` })
    .where(eq(parts.groupId, groupId));
}

/** After the nearest part that precedes `instrument` in a score; at the end for an unknown one. */
function findScoreOrderIndex(groupParts: Part[], instrument: string | null): number {
  const getScoreOrder = (id: string | null): number => getInstrument(id)?.scoreOrder ?? Infinity;
  const earlierOrders = groupParts
    .map((part) => getScoreOrder(part.instrument))
    .filter((order) => order <= getScoreOrder(instrument));
  const nearestOrder = Math.max(...earlierOrders);
  return instrument
    ? groupParts.findLastIndex((part) => getScoreOrder(part.instrument) === nearestOrder) + 1
    : groupParts.length;
}

export function createPart(context: Context, groupId: string, input: PartInput): Promise<Part> {
  const { name, instrument = findInstrumentByName(name)?.id ?? null } = input;
  return changeParts(context, groupId, async (transaction, groupParts) => {
    assertNameUnused(groupParts, name);
    if (groupParts.length >= MAX_PART_COUNT) {
      throw new RuleError('too_many_parts', `A group can have at most ${MAX_PART_COUNT} parts.`);
    }
    const position = findScoreOrderIndex(groupParts, instrument);
    const part = getOnlyRow(
      await transaction.db
        .insert(parts)
        .values({ groupId, name, instrument, position })
        .returning(),
    );
    await savePartOrder(
      transaction,
      groupId,
      groupParts.toSpliced(position, 0, part).map(({ id }) => id),
    );
    return part;
  });
}

/** Foreign keys carry a new name to members, chairs, files, events and notices. */
export function updatePart(
  context: Context,
  groupId: string,
  partId: string,
  input: PartInput,
): Promise<Part> {
  return changeParts(context, groupId, async (transaction, groupParts) => {
    const part = getPart(groupParts, partId);
    const { name, instrument = findInstrumentByName(name)?.id ?? part.instrument } = input;
    assertNameUnused(
      groupParts.filter((other) => other !== part),
      name,
    );
    await transaction.db.update(parts).set({ name, instrument }).where(eq(parts.id, partId));
    return { id: partId, name, instrument };
  });
}

export function deletePart(
  context: Context,
  groupId: string,
  partId: string,
  replacementId?: string,
): Promise<void> {
  return changeParts(context, groupId, async (transaction, groupParts) => {
    const { db } = transaction;
    const part = getPart(groupParts, partId);
    const otherParts = groupParts.filter((other) => other !== part);
    const replacement = replacementId ? getPart(otherParts, replacementId).name : null;
    await recordPerformers(transaction, groupId);
    await assertPartUnused(transaction, groupId, part.name);
    await db
      .update(memberships)
      .set({ part: replacement })
      .where(and(eq(memberships.groupId, groupId), eq(memberships.part, part.name)));
    await db.delete(chairs).where(and(eq(chairs.groupId, groupId), eq(chairs.part, part.name)));
    await db.delete(parts).where(eq(parts.id, partId));
  });
}

export function reorderParts(context: Context, groupId: string, partIds: string[]): Promise<void> {
  return changeParts(context, groupId, (transaction, groupParts) => {
    if (
      partIds.length !== groupParts.length ||
      groupParts.some(({ id }) => !partIds.includes(id))
    ) {
      throw new ConflictError('Someone has just changed the part list. Check it and try again.');
    }
    return savePartOrder(transaction, groupId, partIds);
  });
}
