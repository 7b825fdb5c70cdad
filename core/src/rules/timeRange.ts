import { millisecondsInDay } from 'date-fns/constants';
import { getWallTime } from './wallClock';

/** Times are `HH:mm`, or empty while unset. */
interface TimeRange {
  startsAt: string;
  endsAt: string;
  /** The days from the start to the end. */
  endDayOffset: number;
}

/** Milliseconds since midnight. */
function parseTimeOfDay(time: string): number {
  return Date.parse(`1970-01-01T${time}:00Z`);
}

/** Moves `range` to `startsAt` and keeps its length. Null when a time is unset or it has no length. */
export function moveTimeRange(range: TimeRange, startsAt: string): TimeRange | null {
  if (!startsAt || !range.startsAt || !range.endsAt) return null;
  const lengthMs =
    range.endDayOffset * millisecondsInDay +
    parseTimeOfDay(range.endsAt) -
    parseTimeOfDay(range.startsAt);
  if (lengthMs <= 0) return null;
  const endMs = parseTimeOfDay(startsAt) + lengthMs;
  return {
    startsAt,
    endsAt: getWallTime(new Date(endMs).toISOString()),
    endDayOffset: Math.floor(endMs / millisecondsInDay),
  };
}
