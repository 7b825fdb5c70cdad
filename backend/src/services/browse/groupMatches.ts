import { WEEKDAY_LABELS } from '@ripieno/core/contracts/groupPages';
import type { GroupMatch } from '@ripieno/core/contracts/search';
import { formatShortWorkTitle, formatWorkTitle } from '@ripieno/core/music/workTitles';
import { getExcerpt, listExactMatches, scoreMatch } from '@ripieno/core/rules/searchMatches';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { performanceSearch } from '../../db/schema/search';
import { formatTsquery, type TextQuery } from '../search/textQuery';
import { formatGroupTime } from '../shared/groupTime';
import type { GroupSummaryRow } from './groupSummaries';
import { listProgrammedWorks, type ProgrammedWork } from './programmedWorks';

type PerformanceMatch = { groupId: string; performanceId: string; epochMs: number };

function listWords(query: TextQuery): string[] {
  return query.flatMap(({ word, synonym }) => (synonym ? [word, synonym] : [word]));
}

/** The first of the `candidates` with the highest score; undefined when none matches. */
function findBestMatch<Candidate>(
  candidates: Candidate[],
  getText: (candidate: Candidate) => string,
  words: string[],
): Candidate | undefined {
  const scores = candidates.map((candidate) => scoreMatch(getText(candidate), words));
  return candidates[scores.indexOf(Math.max(1, ...scores))];
}

/** The short profile fields of `group` that the index contains. */
function listProfileMatches(group: GroupSummaryRow): GroupMatch[] {
  return [
    { kind: 'name', text: group.name },
    { kind: 'location', text: [...new Set([group.town, group.region])].filter(Boolean).join(', ') },
    ...group.vacantParts.map(({ part }): GroupMatch => ({ kind: 'vacancy', text: part })),
    ...group.rehearsalDays.map((day): GroupMatch => ({ kind: 'day', text: WEEKDAY_LABELS[day] })),
    { kind: 'type', text: group.type },
  ];
}

/** The terms that must have matched in the group's music or introduction. */
function listRemainingTerms(group: GroupSummaryRow, query: TextQuery): TextQuery {
  const text = listProfileMatches(group)
    .map((fact) => fact.text)
    .join(' ');
  const matchedWords = listExactMatches(text, listWords(query));
  return query.filter((term) => !listWords([term]).some((word) => matchedWords.includes(word)));
}

/** For each group, its latest performance with all of its terms in one work, or else with any. */
async function findPerformances(
  { db }: Context,
  termsByGroup: Map<string, TextQuery>,
): Promise<PerformanceMatch[]> {
  const searches = [...termsByGroup]
    .filter(([, terms]) => terms.length > 0)
    .map(([id, terms]) => ({
      id,
      all_terms: formatTsquery(terms, 'sameEntry'),
      any_term: formatTsquery(terms, 'anyWord'),
    }));
  if (searches.length === 0) return [];
  // ts_match_vq is `@@` as a function, which keeps the planner on the index of the group's own rows.
  const { rows } = await db.execute<PerformanceMatch>(sql`
    select search.id as "groupId", latest.*
    from json_to_recordset(${JSON.stringify(searches)}) as search(id uuid, all_terms tsquery, any_term tsquery),
    lateral (
      select performance_id as "performanceId", date_part('epoch', date) * 1000 as "epochMs"
      from ${performanceSearch} where group_id = search.id and ts_match_vq(tokens, any_term)
      order by tokens @@ all_terms desc, date desc limit 1
    ) as latest`);
  return rows;
}

/** Adds the key, nickname and catalogue number only when the query is about them. */
function describeWork(work: ProgrammedWork, words: string[]): string {
  const shortTitle = formatShortWorkTitle(work);
  const titles = [
    shortTitle,
    ...[work.composerSurname, work.composer].map((name) => `${name}, ${formatWorkTitle(work)}`),
  ];
  return findBestMatch(titles, (title) => title, words) ?? shortTitle;
}

function explainByProfile(group: GroupSummaryRow, words: string[]): GroupMatch {
  const matches: GroupMatch[] = [
    ...listProfileMatches(group),
    { kind: 'intro', text: group.intro },
  ];
  const match = findBestMatch(matches, ({ text }) => text, words);
  return match && match.kind !== 'intro'
    ? match
    : { kind: 'intro', text: getExcerpt(group.intro, words) };
}

/** Says why each of `groups` matched `query`, by group id. Music is preferred to the introduction. */
export async function explainMatches(
  context: Context,
  groups: GroupSummaryRow[],
  query: TextQuery,
): Promise<Map<string, GroupMatch>> {
  const termsByGroup = new Map(groups.map((group) => [group.id, listRemainingTerms(group, query)]));
  const performances = await findPerformances(context, termsByGroup);
  const worksByPerformance = await listProgrammedWorks(
    context,
    performances.map(({ performanceId }) => performanceId),
  );

  function explainMatch(group: GroupSummaryRow): GroupMatch {
    const words = listWords(termsByGroup.get(group.id) ?? []);
    const performance = performances.find(({ groupId }) => groupId === group.id);
    const works = (performance && worksByPerformance.get(performance.performanceId)) ?? [];
    const work = findBestMatch(works, ({ searchText }) => searchText, words);
    if (!performance || !work)
      return explainByProfile(group, words.length > 0 ? words : listWords(query));
    const date = new Date(performance.epochMs);
    return {
      kind: date > context.clock.now() ? 'upcomingWork' : 'pastWork',
      text: describeWork(work, words),
      date: formatGroupTime(date, group.timeZone),
    };
  }
  return new Map(groups.map((group) => [group.id, explainMatch(group)]));
}
