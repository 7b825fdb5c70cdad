import type { Composer, Period, Work, WorkGenre } from '@ripieno/core/contracts/works';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatDuration } from '@ripieno/core/rules/wallClock';
import type { Tone } from '../../theme/tokens';

export const GENRE_LABELS: Record<WorkGenre, string> = {
  orchestral: 'Orchestral',
  vocal: 'Choral and vocal',
  band: 'Band',
  chamber: 'Chamber',
  stage: 'Stage',
  keyboard: 'Keyboard',
};

export const PERIOD_LABELS: Record<Period, string> = {
  medieval: 'Medieval',
  renaissance: 'Renaissance',
  baroque: 'Baroque',
  classical: 'Classical',
  romantic: 'Romantic',
  modern: '20th century',
  contemporary: 'Contemporary',
};

export const PERIOD_TONES: Record<Period, Tone> = {
  medieval: 'other',
  renaissance: 'woodwind',
  baroque: 'brass',
  classical: 'strings',
  romantic: 'percussion',
  modern: 'voice',
  contemporary: 'positive',
};

/** Formats "1841–1904 · Romantic". */
export function describeComposer({ birthYear, deathYear, period }: Composer): string {
  const yearRange = deathYear
    ? `${birthYear ?? '?'}–${deathYear}`
    : birthYear !== null && `Born ${birthYear}`;
  return joinDetails(yearRange, period && PERIOD_LABELS[period]);
}

export function formatLength({ durationMinutes }: Pick<Work, 'durationMinutes'>): string {
  return durationMinutes ? formatDuration(durationMinutes) : '';
}

/** Formats "Op. 95 · 42 min". */
export function describeWork(work: Work): string {
  return joinDetails(work.catalogNo, work.subtitle, formatLength(work));
}
