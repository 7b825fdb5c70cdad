import { type EventInput, MAX_EVENT_DAYS } from '@ripieno/core/contracts/events';
import { countDaysBetween, shiftDate } from '@ripieno/core/rules/wallClock';
import { millisecondsInDay } from 'date-fns/constants';
import type { EventRow } from '../../db/schema/events';
import { FieldError } from '../../errors';
import { getGroupDate, getGroupWallClock, parseGroupTime } from '../shared/groupTime';

type TimeField = 'startsAt' | 'endsAt' | 'callAt' | 'replyBy';
type TimesInput = Pick<EventInput, TimeField>;
export type EventTimes = Pick<EventRow, TimeField>;

export function parseEventTimes(input: TimesInput, timeZone: string): EventTimes {
  const startsAt = parseGroupTime(input.startsAt, timeZone, 'startsAt');
  const endsAt = parseGroupTime(input.endsAt, timeZone, 'endsAt');
  const callAt = input.callAt ? parseGroupTime(input.callAt, timeZone, 'callAt') : null;
  const replyBy = input.replyBy ?? null;

  if (endsAt <= startsAt) throw new FieldError('endsAt', 'The end must be after the start.');
  if (endsAt.getTime() - startsAt.getTime() > MAX_EVENT_DAYS * millisecondsInDay) {
    throw new FieldError('endsAt', `An event can last at most ${MAX_EVENT_DAYS} days.`);
  }
  if (callAt && callAt > startsAt) {
    throw new FieldError('callAt', 'The call can’t be after the start.');
  }
  if (callAt && startsAt.getTime() - callAt.getTime() > millisecondsInDay) {
    throw new FieldError('callAt', 'The call can be at most a day before the start.');
  }
  if (replyBy && replyBy > getGroupDate(startsAt, timeZone)) {
    throw new FieldError('replyBy', 'Replies can’t be due after the event.');
  }
  return { startsAt, endsAt, callAt, replyBy };
}

/** A call or reply-by date that `update` does not name moves with the start. */
export function updateEventTimes(
  event: EventTimes,
  update: Partial<TimesInput>,
  timeZone: string,
): EventTimes {
  const startsAt = update.startsAt
    ? parseGroupTime(update.startsAt, timeZone, 'startsAt')
    : event.startsAt;
  const shiftMs = startsAt.getTime() - event.startsAt.getTime();
  const movedTimes = {
    startsAt: startsAt.toISOString(),
    endsAt: event.endsAt.toISOString(),
    callAt: event.callAt && new Date(event.callAt.getTime() + shiftMs).toISOString(),
    replyBy:
      event.replyBy && shiftDate(event.replyBy, countGroupDays(event.startsAt, startsAt, timeZone)),
  };
  return parseEventTimes({ ...movedTimes, ...update }, timeZone);
}

/** The calendar days from one instant to another in `timeZone`. */
export function countGroupDays(from: Date, to: Date, timeZone: string): number {
  return countDaysBetween(getGroupDate(from, timeZone), getGroupDate(to, timeZone));
}

/** Moves the times in `input` by whole days on the wall clock, so that 19:30 stays 19:30. */
export function shiftEventInput<Input extends Partial<TimesInput>>(
  input: Input,
  dayCount: number,
  timeZone: string,
): Input {
  if (dayCount === 0) return input;
  const times: Partial<TimesInput> = {};
  for (const field of ['startsAt', 'endsAt', 'callAt'] as const) {
    const text = input[field];
    if (!text) continue;
    const wallClock = getGroupWallClock(parseGroupTime(text, timeZone, field), timeZone);
    times[field] = shiftDate(wallClock, dayCount);
  }
  if (input.replyBy) times.replyBy = shiftDate(input.replyBy, dayCount);
  return { ...input, ...times };
}
