import type { Player } from '@ripieno/core/contracts/chairs';
import type { Concert } from '@ripieno/core/contracts/concerts';
import type { LibraryWork } from '@ripieno/core/contracts/scores';
import { listHolderIds } from '@ripieno/core/music/chairAssignment';
import { buildLineup } from '@ripieno/core/music/lineup';
import { formatCount, joinDetails } from '@ripieno/core/rules/text';
import { countChairs, listGapLabels } from '../chairLabels';
import { describeRunningTime, getItemLabel, type PrepTab, summarizeList } from '../labels';

export interface ReadinessCheck {
  isReady: boolean;
  title: string;
  detail?: string;
  /** Where the problem is fixed. */
  target: { kind: 'tab'; tab: PrepTab } | { kind: 'files'; workId?: string } | { kind: 'replies' };
}

const PROGRAMME_TAB = { kind: 'tab', tab: 'programme' } as const;
const PLAYERS_TAB = { kind: 'tab', tab: 'players' } as const;

function summarizeNames(players: Player[]): string {
  return summarizeList(players.map(({ displayName }) => displayName));
}

/** A new interval is appended, and stays last unless a work is added or moved after it. */
function checkIntervals({ programme }: Concert): ReadinessCheck[] {
  return [
    { item: programme[0], title: 'The programme starts with an interval' },
    { item: programme.at(-1), title: 'The programme ends with an interval' },
  ]
    .filter(({ item }) => item?.work === null)
    .map(({ title }) => ({
      isReady: false,
      title,
      detail: 'Move it between two works, or remove it.',
      target: PROGRAMME_TAB,
    }));
}

function checkChairs(concert: Concert): ReadinessCheck[] {
  const emptyItems = concert.programme.filter(
    ({ work, sections }) => work && sections.length === 0,
  );
  const lineup = buildLineup(concert);
  const { gapCount } = countChairs(lineup);
  const checks: ReadinessCheck[] = [];
  if (emptyItems.length > 0) {
    const title = `${formatCount(emptyItems.length, 'work')} without instrumentation`;
    checks.push({
      isReady: false,
      title,
      detail: joinDetails(...emptyItems.slice(0, 3).map(getItemLabel)),
      target: PLAYERS_TAB,
    });
  }
  if (lineup.length > 0) {
    const title =
      gapCount === 0 ? 'Every chair is filled' : `${formatCount(gapCount, 'chair')} empty`;
    checks.push({
      isReady: gapCount === 0,
      title,
      detail: summarizeList(listGapLabels(concert.parts, lineup)),
      target: PLAYERS_TAB,
    });
  }
  return checks;
}

/** One line for each work that lacks a file, so that each leads to that work's uploads. */
function checkFiles({ programme }: Concert, libraryWorks: LibraryWork[]): ReadinessCheck[] {
  const checks = programme.flatMap((item): ReadinessCheck[] => {
    const workId = item.work?.id;
    const partsWithFiles = libraryWorks.find(({ id }) => id === workId)?.partsWithFiles ?? [];
    const missingParts = item.sections
      .map(({ part }) => part)
      .filter((part) => !partsWithFiles.includes(part));
    if (missingParts.length === 0) return [];
    const title = `${formatCount(missingParts.length, 'part')} without a file`;
    return [
      {
        isReady: false,
        title,
        detail: `${getItemLabel(item)}: ${summarizeList(missingParts)}`,
        target: { kind: 'files', workId },
      },
    ];
  });
  const hasChairs = programme.some(({ sections }) => sections.length > 0);
  return checks.length === 0 && hasChairs
    ? [{ isReady: true, title: 'Every part has a file', target: { kind: 'files' } }]
    : checks;
}

function checkAnswers(holders: Player[]): ReadinessCheck[] {
  const listAnswering = (answer: Player['answer']): Player[] =>
    holders.filter((player) => player.answer === answer);
  const problems = [
    {
      players: listAnswering('no'),
      forms: ['player said no', 'players said no'],
      target: PLAYERS_TAB,
    },
    {
      players: listAnswering('maybe'),
      forms: ['player said maybe', 'players said maybe'],
      target: { kind: 'replies' },
    },
    {
      players: listAnswering(null),
      forms: ['player hasn’t replied', 'players haven’t replied'],
      target: { kind: 'replies' },
    },
  ] as const;
  const checks = problems
    .filter(({ players }) => players.length > 0)
    .map(({ players, forms, target }) => ({
      isReady: false,
      title: formatCount(players.length, forms[0], forms[1]),
      detail: summarizeNames(players),
      target,
    }));
  return checks.length > 0
    ? checks
    : [{ isReady: true, title: 'Every player said yes', target: { kind: 'replies' } }];
}

interface ReadinessInputs {
  /** Undefined while loading, which leaves the check out. */
  libraryWorks: LibraryWork[] | undefined;
  unseatedCount: number | undefined;
}

export function listReadinessChecks(
  concert: Concert,
  { libraryWorks, unseatedCount }: ReadinessInputs,
): ReadinessCheck[] {
  const workCount = concert.programme.filter(({ work }) => work).length;
  const holderIds = new Set(concert.programme.flatMap(({ sections }) => listHolderIds(sections)));
  const holders = concert.players.filter(({ userId }) => holderIds.has(userId));
  const checks: ReadinessCheck[] = [
    {
      isReady: workCount > 0,
      title:
        workCount > 0
          ? joinDetails(formatCount(workCount, 'work'), describeRunningTime(concert))
          : 'No works in the programme',
      target: PROGRAMME_TAB,
    },
    ...checkIntervals(concert),
    ...checkChairs(concert),
    ...(libraryWorks ? checkFiles(concert, libraryWorks) : []),
  ];
  if (holders.length === 0) return checks;

  checks.push(...checkAnswers(holders));
  if (unseatedCount !== undefined) {
    const title =
      unseatedCount === 0
        ? 'Everyone is seated'
        : `${formatCount(unseatedCount, 'person', 'people')} not seated`;
    checks.push({ isReady: unseatedCount === 0, title, target: { kind: 'tab', tab: 'stage' } });
  }
  return checks;
}
