import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';

const MINUTES_PER_DAY = 24 * 60;

/** How long ago something happened, briefly: "now", "5m", "2h", "Sun", "12 Jan" or "12 Jan 2025". */
export function formatAge(isoTime: string, now: Date): string {
  const time = new Date(isoTime);
  const minutes = differenceInMinutes(now, time);
  if (minutes < 1) return 'now';
  if (minutes < 60) return `${minutes}m`;
  if (minutes < MINUTES_PER_DAY) return `${Math.floor(minutes / 60)}h`;
  if (minutes < 6 * MINUTES_PER_DAY) return format(time, 'EEE');
  return format(time, minutes < 300 * MINUTES_PER_DAY ? 'd MMM' : 'd MMM yyyy');
}
