import type { WorkName } from '@ripieno/core/contracts/repertoire';
import { and } from 'drizzle-orm';
import type { Context } from '../../context';
import { equalsAny } from '../../db/queries';
import { works } from '../../db/schema/works';
import { loadComposerIndex } from '../catalogue/composerIndex';
import { createWorkMatcher } from '../catalogue/matchWork';
import { listCatalogueWorks } from '../catalogue/mergeCatalogue';
import { buildWorkRow, type WorkRow } from '../catalogue/workRows';
import { isUsableByGroup } from '../works/groupWorks';
import { formatArchiveTitle } from './archiveTitles';
import { mapInBatches } from './mapInBatches';

export interface LinkedWork {
  /** The row to insert when there is no match, or the manager rejects it. */
  newWork: WorkRow;
  /** The existing work with the same `identityKey` as `newWork`. */
  identicalWork: WorkRow | undefined;
  catalogueMatch: WorkRow | undefined;
}

/** Finds the existing work, if any, for each of `names`. */
export async function linkWorks(
  context: Context,
  groupId: string,
  names: WorkName[],
): Promise<LinkedWork[]> {
  const composerIndex = await loadComposerIndex(context);
  const composerNames = [...new Set(names.map((name) => name.composer))];
  const composersByName = new Map(
    await mapInBatches(
      composerNames,
      (name) => [name, composerIndex.listCandidates(name)] as const,
    ),
  );
  const catalogueWorks = await listCatalogueWorks(
    context,
    [...composersByName.values()].flat().map(({ id }) => id),
  );

  const matchers = new Map<string, (name: WorkName) => WorkRow | undefined>();
  const links = await mapInBatches(names, (name) => {
    // "Bach" can mean several composers; the title then decides among all of their works.
    const composers = composersByName.get(name.composer) ?? [];
    const composerIds = composers.map(({ id }) => id);
    const findWork =
      matchers.get(composerIds.join()) ??
      createWorkMatcher(
        catalogueWorks.filter((work) => composerIds.includes(work.composerId ?? '')),
      );
    matchers.set(composerIds.join(), findWork);
    const composer = composers.length === 1 ? composers[0] : undefined;
    return {
      catalogueMatch: findWork(name),
      newWork: buildWorkRow({ title: formatArchiveTitle(name.title) }, composer ?? name.composer, {
        scope: 'history',
        ownerGroupId: groupId,
      }),
    };
  });

  const identityKeys = links.map(({ newWork }) => newWork.identityKey);
  const identicalWorks = await context.db
    .select()
    .from(works)
    .where(and(equalsAny(works.identityKey, identityKeys), isUsableByGroup(groupId)));
  const worksByIdentity = new Map(identicalWorks.map((work) => [work.identityKey, work]));
  return links.map((link) => ({
    ...link,
    identicalWork: worksByIdentity.get(link.newWork.identityKey),
  }));
}
