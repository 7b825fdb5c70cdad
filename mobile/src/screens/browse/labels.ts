import {
  type AuditionPolicy,
  type GroupLevel,
  type GroupSummary,
  type VacantPart,
  type Weekday,
  WEEKDAY_LABELS,
} from '@ripieno/core/contracts/groupPages';
import { formatInstrumentInSentence } from '@ripieno/core/music/instruments';
import { formatDate, getWallTime } from '@ripieno/core/rules/wallClock';

export const LEVEL_LABELS: Record<GroupLevel, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
  mixed: 'All levels',
};

export const AUDITION_LABELS: Record<AuditionPolicy, string> = {
  none: 'No audition',
  informal: 'Informal audition',
  required: 'By audition',
};

export function getMemberNoun({ type }: Pick<GroupSummary, 'type'>): string {
  return type === 'choir' ? 'singer' : 'player';
}

export function describeRehearsalDays(days: Weekday[]): string {
  return days.map((day) => WEEKDAY_LABELS[day]).join(days.length === 2 ? ' and ' : ', ');
}

/** For example "Wants oboe" or "Guest oboe, 6 Feb". */
export function describeVacantPart({ part, isGuest, date }: VacantPart): string {
  if (!isGuest) return `Wants ${formatInstrumentInSentence(part)}`;
  return `Guest ${formatInstrumentInSentence(part)}${date ? `, ${formatDate(date, 'd MMM')}` : ''}`;
}

/** Null for a concert that was entered without a time. */
export function getKnownTime(date: string): string | null {
  const time = getWallTime(date);
  return time === '00:00' ? null : time;
}
