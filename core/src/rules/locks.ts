import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

export const ATTENDANCE_EDIT_DAYS = 14;

export function hasEnded({ endsAt }: { endsAt: string }, now: Date): boolean {
  return new Date(endsAt) <= now;
}

export function isRsvpLocked(startsAt: Date | string, now: Date): boolean {
  return now >= new Date(startsAt);
}

export function isAttendanceLocked(endsAt: Date | string, now: Date): boolean {
  return now.getTime() > new Date(endsAt).getTime() + ATTENDANCE_EDIT_DAYS * millisecondsInDay;
}

export function isNudgeLocked(nudgedAt: Date | string | null, now: Date): boolean {
  return nudgedAt !== null && now.getTime() < new Date(nudgedAt).getTime() + millisecondsInHour;
}
