import type { EventType, GroupEvent, RsvpCounts } from '@ripieno/core/contracts/events';
import type { Group } from '@ripieno/core/contracts/groups';
import { hasEnded, isRsvpLocked } from '@ripieno/core/rules/locks';
import { joinDetails } from '@ripieno/core/rules/text';
import {
  countDaysBetween,
  formatDate,
  formatTimeZone,
  getDateAtOffset,
  getOffsetMinutes,
  getWallTime,
} from '@ripieno/core/rules/wallClock';

export const EVENT_TYPE_LABELS: Record<EventType, string> = {
  rehearsal: 'Rehearsal',
  performance: 'Concert',
};

export const ANSWER_STYLES = {
  yes: { label: 'Yes', icon: 'checkmark', tone: 'positive' },
  maybe: { label: 'Maybe', icon: 'help', tone: 'warning' },
  no: { label: 'No', icon: 'close', tone: 'negative' },
  noReply: { label: 'No reply', icon: 'ellipsis-horizontal', tone: 'neutral' },
} as const;

export const COUNT_KEYS = ['yes', 'maybe', 'no', 'noReply'] as const;

export function getEventTone(event: GroupEvent): 'neutral' | 'warning' | 'accent' {
  if (event.isCancelled) return 'neutral';
  return event.type === 'performance' ? 'warning' : 'accent';
}

/** " (London time)" when the device's clock differs from the group's at `isoTime`; else empty. */
export function getZoneSuffix(isoTime: string, timeZone: string): string {
  const isSameClock = getOffsetMinutes(isoTime) === -new Date(isoTime).getTimezoneOffset();
  return isSameClock ? '' : ` (${formatTimeZone(timeZone)} time)`;
}

type EventSpan = Pick<GroupEvent, 'startsAt' | 'endsAt'>;

/** For example "19:30–21:45" or, past midnight, "21:00 to Sun 00:30". */
export function describeTimeRange({ startsAt, endsAt }: EventSpan, timeZone: string): string {
  const dayCount = countDaysBetween(startsAt, endsAt);
  const separator =
    dayCount === 0 ? '–' : ` to ${formatDate(endsAt, dayCount === 1 ? 'EEE' : 'EEE d MMM,')} `;
  return (
    getWallTime(startsAt) + separator + getWallTime(endsAt) + getZoneSuffix(startsAt, timeZone)
  );
}

/** For example "Tue 12 Jan · 19:30–21:45". */
export function describeEventTime(event: EventSpan, timeZone: string): string {
  return joinDetails(formatDate(event.startsAt), describeTimeRange(event, timeZone));
}

/** Null without a call time. */
export function describeCallTime({ callAt }: Pick<GroupEvent, 'callAt'>): string | null {
  return callAt && `Call ${getWallTime(callAt)}`;
}

/** For example "Clashes with Choir practice (Quay Singers)". */
export function describeClashes(clashes: GroupEvent[], groups: Group[] = []): string {
  const names = clashes.map(({ title, groupId }) => {
    const group = groups.find(({ id }) => id === groupId);
    return group ? `${title} (${group.name})` : title;
  });
  return `Clashes with ${names.join(' and ')}`;
}

function countDaysUntil(date: string, offsetMinutes: number, now: Date): number {
  return countDaysBetween(getDateAtOffset(now, offsetMinutes), date);
}

/** For example "Tomorrow", "Now" or "Cancelled". */
export function describeStatus(event: GroupEvent, now: Date): string {
  if (event.isCancelled) return 'Cancelled';
  return hasEnded(event, now) ? 'Ended' : describeCountdown(event.startsAt, now);
}

export function describeCountdown(startsAt: string, now: Date): string {
  if (now >= new Date(startsAt)) return 'Now';
  const dayCount = countDaysUntil(startsAt, getOffsetMinutes(startsAt), now);
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}

/** Null unless the event has a reply-by date and the user has not answered. */
export function describeReplyBy(event: GroupEvent, now: Date): string | null {
  const { replyBy, startsAt, isCalled, isCancelled, myAnswer } = event;
  if (!replyBy || !isCalled || isCancelled || myAnswer || isRsvpLocked(startsAt, now)) return null;
  const dayCount = countDaysUntil(replyBy, getOffsetMinutes(startsAt), now);
  if (dayCount < 0) return `Reply was due ${formatDate(replyBy)}`;
  if (dayCount === 0) return 'Reply today';
  return `Reply by ${formatDate(replyBy, dayCount < 7 ? 'EEEE' : 'EEE d MMM')}`;
}

export function countCalled({ yes, maybe, no, noReply }: RsvpCounts): number {
  return yes + maybe + no + noReply;
}

export function describeRsvpCounts({ yes, maybe, no, noReply }: RsvpCounts, isOpen = true): string {
  return joinDetails(
    `${yes} yes`,
    `${maybe} maybe`,
    `${no} no`,
    noReply > 0 && `${noReply} ${isOpen ? 'to reply' : 'didn’t reply'}`,
  );
}
