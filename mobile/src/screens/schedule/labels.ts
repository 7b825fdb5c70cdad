import type { EventType, GroupEvent, RsvpCounts } from '@ripieno/core/contracts/events';
import { joinDetails } from '@ripieno/core/rules/text';
import {
  formatDateTime,
  formatTimeZone,
  getDateAtOffset,
  getOffsetMinutes,
  getWallDate,
  getWallTime,
} from '@ripieno/core/rules/wallClock';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

export const EVENT_TYPE_LABELS: Record<EventType, string> = {
  rehearsal: 'Rehearsal',
  performance: 'Concert',
};

/** " (London time)" when the device's clock differs from the group's at `isoTime`; else empty. */
export function getZoneSuffix(isoTime: string, timeZone: string): string {
  const isSameClock = getOffsetMinutes(isoTime) === -new Date(isoTime).getTimezoneOffset();
  return isSameClock ? '' : ` (${formatTimeZone(timeZone)} time)`;
}

/** For example "Tue 12 Jan · 19:30–21:45". */
export function describeEventTime({ startsAt, endsAt }: GroupEvent, timeZone: string): string {
  return `${formatDateTime(startsAt)}–${getWallTime(endsAt)}${getZoneSuffix(startsAt, timeZone)}`;
}

export function describeCountdown(startsAt: string, now: Date): string {
  if (now >= new Date(startsAt)) return 'Now';
  const today = getDateAtOffset(now, getOffsetMinutes(startsAt));
  const dayCount = differenceInCalendarDays(parseISO(getWallDate(startsAt)), parseISO(today));
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}

export function describeRsvpCounts({ yes, maybe, no, noReply }: RsvpCounts): string {
  return joinDetails(
    `${yes} yes`,
    `${maybe} maybe`,
    `${no} no`,
    noReply > 0 && `${noReply} to reply`,
  );
}
