import type { GroupEvent } from '@ripieno/core/contracts/events';
import {
  countDaysBetween,
  getWallDate,
  getWallTime,
  shiftDate,
} from '@ripieno/core/rules/wallClock';

/** An event that ends before this time belongs to the evening before. */
const END_OF_NIGHT = '06:00';

/** Orders both lists by start. They are fetched apart, so an event can be in both. */
export function mergeEvents(upcoming: GroupEvent[] = [], past: GroupEvent[] = []): GroupEvent[] {
  const eventsById = new Map([...upcoming, ...past].map((event) => [event.id, event]));
  return [...eventsById.values()].sort(
    (first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt),
  );
}

/** The dates on which a calendar shows the event. */
export function listEventDates({ startsAt, endsAt }: GroupEvent): string[] {
  const dayCount =
    countDaysBetween(startsAt, endsAt) + (getWallTime(endsAt) < END_OF_NIGHT ? 0 : 1);
  return Array.from({ length: Math.max(1, dayCount) }, (_, index) =>
    shiftDate(getWallDate(startsAt), index),
  );
}
