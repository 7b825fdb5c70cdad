import { countDaysBetween, shiftDate } from './wallClock';

const MAX_SERIES_EVENTS = 200;

interface Recurrence {
  firstDate: string;
  everyWeeks: number;
  /** Inclusive. */
  until: string;
}

function countSeriesDates({ firstDate, everyWeeks, until }: Recurrence): number {
  return Math.floor(countDaysBetween(firstDate, until) / (7 * everyWeeks)) + 1;
}

/** Why `recurrence.until` is unusable; null when it is fine. */
export function findSeriesError(recurrence: Recurrence): string | null {
  const count = countSeriesDates(recurrence);
  if (count < 1) return 'The last date can’t be before the first.';
  if (count <= MAX_SERIES_EVENTS) return null;
  return `That makes ${count.toLocaleString('en')} events. A series holds at most ${MAX_SERIES_EVENTS}.`;
}

/** `recurrence` must have passed `findSeriesError`. */
export function listSeriesDates(recurrence: Recurrence): string[] {
  return Array.from({ length: countSeriesDates(recurrence) }, (_, index) =>
    shiftDate(recurrence.firstDate, index * 7 * recurrence.everyWeeks),
  );
}
