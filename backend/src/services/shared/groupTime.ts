import { tzOffset } from '@date-fns/tz/tzOffset';
import { formatDate, getDateAtOffset, getWallTime, shiftDate } from '@ripieno/core/rules/wallClock';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { FieldError } from '../../errors';

export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  // Local mean times before about 1900 have offsets with seconds, which ISO 8601 cannot express.
  return Math.round(tzOffset(timeZone, instant));
}

function computeGroupTime(instant: Date, timeZone: string): string {
  const offsetMs = getUtcOffsetMinutes(instant, timeZone) * millisecondsInMinute;
  const wallClock = new Date(instant.getTime() + offsetMs).toISOString().slice(0, 19);
  const offset = getWallTime(new Date(Math.abs(offsetMs)).toISOString());
  return `${wallClock}${offsetMs < 0 ? '-' : '+'}${offset}`;
}

const MAX_CACHED_TIMES = 20_000;
const cachedTimesByZone = new Map<string, Map<number, string>>();
let cachedTimeCount = 0;

/**
 * Formats `instant` with the offset of `timeZone`, for example `2027-07-06T19:30:00+01:00`. Results
 * are cached, because an offset lookup goes through `Intl` and every member reads the same times.
 */
export function formatGroupTime(instant: Date | number, timeZone: string): string {
  const epochMs = instant.valueOf();
  const cachedText = cachedTimesByZone.get(timeZone)?.get(epochMs);
  if (cachedText) return cachedText;

  if (cachedTimeCount >= MAX_CACHED_TIMES) {
    cachedTimesByZone.clear();
    cachedTimeCount = 0;
  }
  const text = computeGroupTime(new Date(epochMs), timeZone);
  const cachedTimes = cachedTimesByZone.get(timeZone) ?? new Map<number, string>();
  cachedTimesByZone.set(timeZone, cachedTimes.set(epochMs, text));
  cachedTimeCount += 1;
  return text;
}

/** The wall clock of `instant` in `timeZone`, as `YYYY-MM-DDTHH:mm:ss`. */
export function getGroupWallClock(instant: Date, timeZone: string): string {
  return formatGroupTime(instant, timeZone).slice(0, 19);
}

/** The `YYYY-MM-DD` of `instant` in `timeZone`. */
export function getGroupDate(instant: Date, timeZone: string): string {
  return getDateAtOffset(instant, getUtcOffsetMinutes(instant, timeZone));
}

/**
 * Resolves a wall-clock time. One that occurs twice gives its first occurrence. One that a clock
 * change skips is read with the offset before the change and reported as `isSkipped`.
 */
function resolveWallClock(
  wallClock: string,
  timeZone: string,
): { instant: Date; isSkipped: boolean } {
  const wallClockMs = Date.parse(`${wallClock}Z`);
  const applyOffsetAt = (dayDelta: number): { instant: Date; isSkipped: boolean } => {
    const offset = getUtcOffsetMinutes(
      new Date(wallClockMs + dayDelta * millisecondsInDay),
      timeZone,
    );
    const instant = new Date(wallClockMs - offset * millisecondsInMinute);
    return { instant, isSkipped: getUtcOffsetMinutes(instant, timeZone) !== offset };
  };
  const beforeChange = applyOffsetAt(-1);
  const afterChange = applyOffsetAt(1);
  return beforeChange.isSkipped && !afterChange.isSkipped ? afterChange : beforeChange;
}

/** Parses a `groupTimeSchema` value. `field` names the input in the refusal. */
export function parseGroupTime(text: string, timeZone: string, field: string): Date {
  if (/(Z|[+-]\d\d:\d\d)$/.test(text)) return new Date(text);
  const { instant, isSkipped } = resolveWallClock(text, timeZone);
  if (isSkipped) {
    const message = `There is no ${getWallTime(text)} on ${formatDate(text)}, because the clocks go forward.`;
    throw new FieldError(field, message);
  }
  return instant;
}

/** Unlike `parseGroupTime`, accepts a time that a clock change skips. */
export function getGroupInstant(wallClock: string, timeZone: string): Date {
  return resolveWallClock(wallClock, timeZone).instant;
}

/** The first instant of `date` (`YYYY-MM-DD`) in `timeZone`. */
export function getGroupDayStart(date: string, timeZone: string): Date {
  return getGroupInstant(`${date}T00:00`, timeZone);
}

/** The exclusive end of `date` (`YYYY-MM-DD`) in `timeZone`. */
export function getGroupDayEnd(date: string, timeZone: string): Date {
  return getGroupDayStart(shiftDate(date, 1), timeZone);
}
