import type { Concert } from '@ripieno/core/contracts/concerts';
import type { ProgrammeItem } from '@ripieno/core/contracts/programmes';
import { buildRunningOrder } from '@ripieno/core/music/programme';
import { formatShortWorkTitle } from '@ripieno/core/music/workTitles';
import { formatDuration } from '@ripieno/core/rules/wallClock';
import type { Tone } from '../../theme/tokens';

export const PREP_TAB_LABELS = {
  programme: 'Programme',
  players: 'Players',
  stage: 'Stage',
  publish: 'Publish',
};
export type PrepTab = keyof typeof PREP_TAB_LABELS;

export function getStatusBadge(concert: Pick<Concert, 'isPublic' | 'isCancelled'>): {
  label: string;
  tone: Tone;
} {
  if (concert.isCancelled) return { label: 'Cancelled', tone: 'negative' };
  return concert.isPublic
    ? { label: 'Published', tone: 'positive' }
    : { label: 'Draft', tone: 'neutral' };
}

export function getItemLabel({ work }: ProgrammeItem): string {
  return work ? formatShortWorkTitle(work) : 'Interval';
}

/** For example "1 h 42 min" or, while a length is unknown, "over 1 h 2 min"; null when none is known. */
export function describeRunningTime(concert: Concert): string | null {
  const { totalMinutes, untimedCount } = buildRunningOrder(concert);
  return totalMinutes === 0
    ? null
    : `${untimedCount > 0 ? 'over ' : ''}${formatDuration(totalMinutes)}`;
}

/** Formats "Ada, Ben, Cy and 4 more". */
export function summarizeList(values: string[], maxCount = 3): string {
  if (values.length <= maxCount + 1) return values.join(', ');
  return `${values.slice(0, maxCount).join(', ')} and ${values.length - maxCount} more`;
}
