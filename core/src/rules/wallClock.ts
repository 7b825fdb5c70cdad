import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// Times arrive with the group's offset, so their text already holds the group's wall clock.
// Reading that text keeps the device's time zone out of every displayed date.

/** The `YYYY-MM-DD` of an ISO date or time. */
export function getWallDate(isoText: string): string {
  return isoText.slice(0, 10);
}

/** The `HH:mm` of an ISO time. */
export function getWallTime(isoText: string): string {
  return isoText.slice(11, 16);
}

/** The UTC offset that an ISO time carries. */
export function getOffsetMinutes(isoText: string): number {
  return Math.round((Date.parse(`${isoText.slice(0, 19)}Z`) - Date.parse(isoText)) / 60_000);
}

/** The `YYYY-MM-DD` of `instant` at a UTC offset. */
export function getDateAtOffset(instant: Date, offsetMinutes: number): string {
  return getWallDate(new Date(instant.getTime() + offsetMinutes * 60_000).toISOString());
}

/** Moves an ISO date, or a time without an offset, by whole days. The time of day is kept. */
export function shiftDate(isoText: string, dayCount: number): string {
  const shiftedMs = Date.parse(getWallDate(isoText)) + dayCount * millisecondsInDay;
  return getWallDate(new Date(shiftedMs).toISOString()) + isoText.slice(10);
}

/** The calendar days from one ISO date or time to another; negative when `to` is earlier. */
export function countDaysBetween(from: string, to: string): number {
  return (Date.parse(getWallDate(to)) - Date.parse(getWallDate(from))) / millisecondsInDay;
}

/** Formats the date of an ISO date or time with a date-fns `pattern`; by default "Tue 12 Jan". */
export function formatDate(isoText: string, pattern = 'EEE d MMM'): string {
  return format(parseISO(getWallDate(isoText)), pattern);
}

/** Formats "Tue 12 Jan · 19:30". */
export function formatDateTime(isoText: string): string {
  return `${formatDate(isoText)} · ${getWallTime(isoText)}`;
}

/** Formats "40 min", "2 h" or "1 h 42 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Formats "America/New_York" as "New York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}
