import type { WorkName } from '@ripieno/core/contracts/repertoire';
import { and, eq, ne, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { composers, works } from '../../db/schema/works';
import { RuleError } from '../../errors';
import { buildComposerRow, loadComposerIndex, lockCatalogue } from '../catalogue/composerIndex';
import { parseComposerName } from '../catalogue/composerNames';
import { buildWorkRow, type ComposerRow, insertWorks, type WorkRow } from '../catalogue/workRows';

/** A condition on `works`: the catalogue, and what `groupId` added itself. */
export function isUsableByGroup(groupId: string): SQL {
  return sql`(${works.scope} = 'catalogue' or ${works.ownerGroupId} = ${groupId})`;
}

/** Returns the id of the work with this name, creating it as the group's own if there is none. */
export async function ensureGroupWork(
  transaction: Context,
  groupId: string,
  name: WorkName,
): Promise<string> {
  const composer = (await loadComposerIndex(transaction)).findComposer(name.composer);
  const row = buildWorkRow(name, composer ?? name.composer, {
    scope: 'group',
    ownerGroupId: groupId,
  });
  const [existingWork] = await transaction.db
    .select({ id: works.id })
    .from(works)
    .where(and(eq(works.identityKey, row.identityKey), isUsableByGroup(groupId)))
    .orderBy(sql`${works.scope} = 'catalogue'`);
  if (existingWork) return existingWork.id;
  await insertWorks(transaction, [{ ...row, composer: name.composer }]);
  return row.id;
}

export async function renameGroupWork(
  transaction: Context,
  groupId: string,
  workId: string,
  name: WorkName,
): Promise<void> {
  const [work] = await transaction.db
    .select()
    .from(works)
    .where(and(eq(works.id, workId), eq(works.ownerGroupId, groupId), ne(works.scope, 'catalogue')))
    .for('no key update');
  if (!work) {
    throw new RuleError(
      'shared_work',
      'This work is in the shared catalogue, so it can’t be renamed.',
    );
  }
  const composer = (await loadComposerIndex(transaction)).findComposer(name.composer);
  await transaction.db
    .update(works)
    .set({ ...buildWorkRow(name, composer ?? name.composer, work), id: workId })
    .where(eq(works.id, workId));
}

/** An ambiguous name such as "Bach" stays a typed name, so that the index gains no false entry. */
async function ensureComposer(transaction: Context, work: WorkRow): Promise<ComposerRow | string> {
  const candidates = (await loadComposerIndex(transaction)).listCandidates(work.composer);
  if (candidates.length > 1) return work.composer;
  if (candidates[0]) return candidates[0];
  const row = buildComposerRow(parseComposerName(work.composer));
  return getOnlyRow(
    await transaction.db
      .insert(composers)
      .values(row)
      .onConflictDoUpdate({ target: composers.sortKey, set: { sortKey: row.sortKey } })
      .returning(),
  );
}

/** Moves a group's own works into the catalogue. One that would be a duplicate there stays out. */
export async function promoteWorks(transaction: Context, ownWorks: WorkRow[]): Promise<void> {
  if (ownWorks.length === 0) return;
  const { db } = transaction;
  await lockCatalogue(transaction);
  for (const work of ownWorks) {
    const row = buildWorkRow(work, await ensureComposer(transaction, work), work);
    const isDuplicate = and(eq(works.scope, 'catalogue'), eq(works.identityKey, row.identityKey));
    const scope = (await db.$count(works, isDuplicate)) > 0 ? 'history' : 'catalogue';
    await db
      .update(works)
      .set({ ...row, id: work.id, scope })
      .where(eq(works.id, work.id));
  }
}
