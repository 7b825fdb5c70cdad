import type { WorkName } from '@ripieno/core/contracts/repertoire';
import { and, eq, ne, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context';

import { composers, works } from '../../db/schema/works';
import { RuleError } from '../../errors';
import { buildComposerRow, loadComposerIndex, lockCatalogue } from '../catalogue/composerIndex';
import { parseComposerName } from '../catalogue/composerNames';
import { buildWorkRow, insertWorks, type WorkRow } from '../catalogue/workRows';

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

/** An ambiguous name such as "Bach" is not added, so that the index gains no false entry. */
async function addUnknownComposers(transaction: Context, names: string[]): Promise<void> {
  const composerIndex = await loadComposerIndex(transaction);
  const rows = names
    .filter((name) => composerIndex.listCandidates(name).length === 0)
    .map((name) => buildComposerRow(parseComposerName(name)));
  if (rows.length > 0) await transaction.db.insert(composers).values(rows).onConflictDoNothing();
}

/** Moves a group's own works into the catalogue. One that would be a duplicate there stays out. */
export async function promoteWorks(transaction: Context, ownWorks: WorkRow[]): Promise<void> {
  if (ownWorks.length === 0) return;
  await lockCatalogue(transaction);
  await addUnknownComposers(
    transaction,
    ownWorks.map((work) => work.composer),
  );
  const composerIndex = await loadComposerIndex(transaction);
  const rows = ownWorks.map((work) => ({
    ...buildWorkRow(work, composerIndex.findComposer(work.composer) ?? work.composer, work),
    id: work.id,
  }));
  await transaction.db.execute(sql`
    with promoted as (
      select *, row_number() over (partition by "identityKey") = 1 and not exists (
        select from ${works} where scope = 'catalogue' and identity_key = "identityKey"
      ) as is_new
      from json_to_recordset(${JSON.stringify(rows)}::json) as work(
        id uuid, composer text, "composerSurname" text, "composerId" uuid,
        "identityKey" text, "sortKey" text, tokens tsvector)
    )
    update ${works}
    set (composer, composer_surname, composer_id, identity_key, sort_key, tokens) =
      (promoted.composer, "composerSurname", "composerId", "identityKey", "sortKey", promoted.tokens),
      scope = (case when is_new then 'catalogue' else 'history' end)::work_scope
    from promoted where ${works.id} = promoted.id`);
}
