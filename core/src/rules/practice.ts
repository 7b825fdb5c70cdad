import type { PracticeEntry } from '../contracts/practice';
import { shiftDate } from './wallClock';

// Not a comma, which titles such as "Dvořák, Symphony No. 9" contain.
export const PIECE_SEPARATOR = '; ';

export const FUTURE_PRACTICE_MESSAGE = 'Choose today or an earlier day.';

export function splitPieces(pieces: string): string[] {
  return pieces
    .split(';')
    .map((piece) => piece.trim())
    .filter(Boolean);
}

/** Adds the minutes and joins the texts. A piece is listed once. */
export function mergePracticeEntries(
  existing: PracticeEntry | undefined,
  addition: PracticeEntry,
): PracticeEntry {
  const pieces = new Set([...splitPieces(existing?.pieces ?? ''), ...splitPieces(addition.pieces)]);
  return {
    date: addition.date,
    minutes: (existing?.minutes ?? 0) + addition.minutes,
    pieces: [...pieces].join(PIECE_SEPARATOR),
    note: [existing?.note, addition.note].filter(Boolean).join('\n'),
  };
}

/** Streaks in days. The current one may end on `today` or the day before. */
export function computeStreaks(dates: string[], today: string): { current: number; best: number } {
  const lengthByEndDate = new Map<string, number>();
  let best = 0;
  for (const date of [...dates].sort()) {
    const length = (lengthByEndDate.get(shiftDate(date, -1)) ?? 0) + 1;
    lengthByEndDate.set(date, length);
    best = Math.max(best, length);
  }
  return {
    current: lengthByEndDate.get(today) ?? lengthByEndDate.get(shiftDate(today, -1)) ?? 0,
    best,
  };
}

export function sumMinutes(entries: PracticeEntry[], firstDate: string, lastDate: string): number {
  return entries
    .filter(({ date }) => date >= firstDate && date <= lastDate)
    .reduce((sum, { minutes }) => sum + minutes, 0);
}
