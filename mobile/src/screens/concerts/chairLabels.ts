import type { Player, SectionPlan } from '@ripieno/core/contracts/chairs';
import type { ConcertItem } from '@ripieno/core/contracts/concerts';
import type { Part } from '@ripieno/core/contracts/groups';
import { formatInstrumentInSentence } from '@ripieno/core/music/instruments';
import type { LineupSection } from '@ripieno/core/music/lineup';
import { getPartCategory, getPartNumber } from '@ripieno/core/music/parts';
import { sumBy } from '@ripieno/core/rules/numbers';
import { formatCount, joinDetails } from '@ripieno/core/rules/text';

const ANSWER_LABELS = { yes: 'Said yes', maybe: 'Said maybe', no: 'Said no' };

export function describeAnswer({ answer }: Player): string {
  return answer ? ANSWER_LABELS[answer] : 'No reply';
}

function formatOrdinal(rank: number): string {
  const suffix =
    rank % 100 > 10 && rank % 100 < 14 ? 'th' : (['th', 'st', 'nd', 'rd'][rank % 10] ?? 'th');
  return `${rank}${suffix}`;
}

/** For example "plays piccolo" or "doubles piccolo and alto flute"; empty for a plain chair. */
function describeDuties({ instrument, doublings }: SectionPlan['chairs'][number]): string {
  return [
    instrument && `plays ${formatInstrumentInSentence(instrument)}`,
    doublings.length > 0 && `doubles ${doublings.map(formatInstrumentInSentence).join(' and ')}`,
  ]
    .filter(Boolean)
    .join(' and ');
}

/** What is special about a part in one or more works, for example "2nd doubles piccolo". */
export function describeSections(sections: SectionPlan[]): string {
  const notes = sections.flatMap(({ chairs, divisionCount }) => [
    divisionCount > 1 && `Divides in ${divisionCount}`,
    ...chairs.map((chair, index) => {
      const duties = describeDuties(chair);
      return (
        duties &&
        (chairs.length > 1
          ? `${formatOrdinal(index + 1)} ${duties}`
          : duties.charAt(0).toUpperCase() + duties.slice(1))
      );
    }),
  ]);
  return joinDetails(...new Set(notes));
}

/** In a string section or a choir voice, players share a line instead of having a numbered one. */
export function isTuttiPart(parts: Part[], part: string): boolean {
  return ['strings', 'voice'].includes(getPartCategory(parts, part));
}

/** For example "Flute 2 · doubles piccolo", "Tenor 1" for a divided voice, or "Viola". */
export function describeChair(parts: Part[], section: SectionPlan, index: number): string {
  const { part, chairs, divisionCount, isRosterSized } = section;
  const lineCount = isRosterSized || isTuttiPart(parts, part) ? divisionCount : chairs.length;
  const line = Math.floor((index * lineCount) / chairs.length) + 1;
  const numberedName = getPartNumber(part) ? `${part}, line ${line}` : `${part} ${line}`;
  const chair = chairs[index];
  return joinDetails(lineCount > 1 ? numberedName : part, chair && describeDuties(chair));
}

/** Null when the user has no chair in `item`. */
export function describeUserChair(
  parts: Part[],
  item: ConcertItem,
  userId: string | null,
): string | null {
  for (const section of item.sections) {
    const index = section.chairs.findIndex((chair) => userId && chair.userId === userId);
    if (index !== -1) return describeChair(parts, section, index);
  }
  return null;
}

/** For example "Oboe 2", "Horn 3 and 4" or "Violin I (2 chairs)". */
export function listGapLabels(parts: Part[], lineup: LineupSection[]): string[] {
  return lineup
    .filter(({ gapPositions }) => gapPositions.length > 0)
    .map(({ part, gapPositions, neededCount }) => {
      if (neededCount === 1) return part;
      const isCounted =
        isTuttiPart(parts, part) || getPartNumber(part) !== null || gapPositions.length > 2;
      return isCounted
        ? `${part} (${formatCount(gapPositions.length, 'chair')})`
        : `${part} ${gapPositions.join(' and ')}`;
    });
}

export function countChairs(lineup: LineupSection[]): { neededCount: number; gapCount: number } {
  return {
    neededCount: sumBy(lineup, ({ neededCount }) => neededCount),
    gapCount: sumBy(lineup, ({ gapPositions }) => gapPositions.length),
  };
}
