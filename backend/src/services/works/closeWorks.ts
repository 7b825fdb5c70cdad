import type { Page } from '@ripieno/core/contracts/common';
import type { WorkName } from '@ripieno/core/contracts/repertoire';
import type { Work } from '@ripieno/core/contracts/works';
import { formatWorkTitle } from '@ripieno/core/music/workTitles';
import { isTypoOf } from '@ripieno/core/rules/searchText';
import { and, or } from 'drizzle-orm';
import type { Context } from '../../context';
import { equalsAny } from '../../db/queries';
import { works } from '../../db/schema/works';
import { loadComposerIndex } from '../catalogue/composerIndex';
import { parseComposerName } from '../catalogue/composerNames';
import { extractTitleFeatures } from '../catalogue/titleFeatures';
import { matchesText, parseTextQuery } from '../search/textQuery';
import { buildSinglePage } from '../shared/pagination';
import { isUsableByGroup } from './groupWorks';

const MAX_CANDIDATE_COUNT = 2000;
const MAX_RESULT_COUNT = 4;

function listTerms(title: string): string[] {
  const { allWords, catalogNumbers, number } = extractTitleFeatures(title);
  const catalogDigits = catalogNumbers.map((catalogNumber) => catalogNumber.replace(/^\D+/, ''));
  return [...allWords, ...catalogDigits, ...(number ? [number] : [])];
}

/** Unlike an import's links, these are only offered, so sharing half of the typed words is enough. */
export async function listCloseWorks(
  context: Context,
  groupId: string,
  name: WorkName,
): Promise<Page<Work>> {
  const composers = (await loadComposerIndex(context)).listCandidates(name.composer);
  const surnameQuery = await parseTextQuery(context, parseComposerName(name.composer).surname);
  const isByComposer = or(
    equalsAny(
      works.composerId,
      composers.map(({ id }) => id),
    ),
    matchesText(works.tokens, surnameQuery),
  );
  const candidates = await context.db
    .select()
    .from(works)
    .where(and(isUsableByGroup(groupId), isByComposer))
    .orderBy(works.searchRank, works.sortKey)
    .limit(MAX_CANDIDATE_COUNT);

  const typedTerms = listTerms(formatWorkTitle(name));
  const closeWorks = candidates
    .map((work) => {
      const terms = [formatWorkTitle(work), ...work.otherTitles].flatMap(listTerms);
      const sharedTerms = typedTerms.filter((typed) =>
        terms.some((term) => term === typed || isTypoOf(typed, term)),
      );
      return { work, sharedCount: sharedTerms.length };
    })
    .filter(({ sharedCount }) => sharedCount > 0 && sharedCount >= typedTerms.length / 2)
    .sort((first, second) => second.sharedCount - first.sharedCount);
  return buildSinglePage(closeWorks.slice(0, MAX_RESULT_COUNT).map(({ work }) => work));
}
