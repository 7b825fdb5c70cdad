import { sumBy } from '@ripieno/core/rules/numbers';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { equalsAny } from '../../db/queries';
import { composers, works } from '../../db/schema/works';
import { addToVocabulary } from '../search/vocabulary';
import { buildComposerRow, type ComposerFields, loadComposerIndex } from './composerIndex';
import { createWorkMatcher } from './matchWork';
import {
  buildWorkRow,
  type ComposerRow,
  getSearchText,
  insertWorks,
  type WorkFields,
  type WorkRow,
} from './workRows';

export interface CatalogueEntry {
  composer: ComposerFields;
  works: WorkFields[];
}

export interface MergeReport {
  addedComposerCount: number;
  addedWorkCount: number;
  /** Works that the catalogue, or the source itself, already holds under the same title. */
  repeatedWorkCount: number;
  /** Works that the catalogue holds under another title. */
  merges: { source: WorkRow; target: WorkRow }[];
}

export function listCatalogueWorks(
  { db }: Pick<Context, 'db'>,
  composerIds: string[],
): Promise<WorkRow[]> {
  return db
    .select()
    .from(works)
    .where(and(eq(works.scope, 'catalogue'), equalsAny(works.composerId, composerIds)));
}

/** A pair merges only when each is the other's one best match, so no two sources share a target. */
function findMerges(sources: WorkRow[], existingWorks: WorkRow[]): MergeReport['merges'] {
  const sourceKeys = new Set(sources.map((source) => source.identityKey));
  const existingKeys = new Set(existingWorks.map((work) => work.identityKey));
  const targets = existingWorks.filter((work) => !sourceKeys.has(work.identityKey));
  if (targets.length === 0) return [];
  const findSource = createWorkMatcher(sources);
  const findTarget = createWorkMatcher(targets);
  return targets.flatMap((target) => {
    const source = findSource(target);
    const isMutual =
      source && !existingKeys.has(source.identityKey) && findTarget(source) === target;
    return isMutual ? [{ source, target }] : [];
  });
}

/** Resolves each entry's composer, inserting those who are new, and groups the works by composer. */
async function groupByComposer(
  transaction: Pick<Context, 'db'>,
  entries: CatalogueEntry[],
): Promise<{ worksByComposer: Map<ComposerRow, WorkFields[]>; addedComposerCount: number }> {
  const index = await loadComposerIndex(transaction);
  const newComposers = new Map<string, ComposerRow>();
  const worksByComposer = new Map<ComposerRow, WorkFields[]>();
  for (const entry of entries) {
    const newComposer = buildComposerRow(entry.composer);
    const composer =
      index.findComposer(entry.composer.name) ??
      newComposers.get(newComposer.sortKey) ??
      newComposer;
    if (composer === newComposer) newComposers.set(composer.sortKey, composer);
    worksByComposer.set(composer, [...(worksByComposer.get(composer) ?? []), ...entry.works]);
  }
  if (newComposers.size > 0)
    await transaction.db.insert(composers).values([...newComposers.values()]);
  return { worksByComposer, addedComposerCount: newComposers.size };
}

/** Adds what the catalogue lacks and changes nothing that it has. Call it under `lockCatalogue`. */
export async function mergeCatalogue(
  transaction: Pick<Context, 'db'>,
  entries: CatalogueEntry[],
): Promise<MergeReport> {
  const { worksByComposer, addedComposerCount } = await groupByComposer(transaction, entries);
  const composerIds = Array.from(worksByComposer.keys(), ({ id }) => id);
  const existingWorks = await listCatalogueWorks(transaction, composerIds);
  const existingKeys = new Set(existingWorks.map((work) => work.identityKey));

  const plans = Array.from(worksByComposer, ([composer, composerWorks]) => {
    const rows = composerWorks.map((fields) =>
      buildWorkRow(fields, composer, { scope: 'catalogue', ownerGroupId: null }),
    );
    const sources = [...new Map(rows.map((row) => [row.identityKey, row])).values()];
    const merges = findMerges(
      sources,
      existingWorks.filter((work) => work.composerId === composer.id),
    );
    const newWorks = sources.filter(
      (row) => !existingKeys.has(row.identityKey) && !merges.some(({ source }) => source === row),
    );
    return { merges, newWorks, searchTexts: newWorks.map((work) => getSearchText(composer, work)) };
  });
  const merges = plans.flatMap((plan) => plan.merges);
  const newWorks = plans.flatMap((plan) => plan.newWorks);
  await insertWorks(transaction, newWorks);
  await addToVocabulary(
    transaction,
    plans.flatMap((plan) => plan.searchTexts),
  );

  const sourceCount = sumBy(entries, (entry) => entry.works.length);
  return {
    addedComposerCount,
    addedWorkCount: newWorks.length,
    repeatedWorkCount: sourceCount - newWorks.length - merges.length,
    merges,
  };
}
