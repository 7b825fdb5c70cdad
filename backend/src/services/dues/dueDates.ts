import type { Context } from '../../context';
import { FieldError } from '../../errors';
import { getGroupDate, getGroupDayEnd } from '../shared/groupTime';

export function getOverdueAt(dueDate: string, timeZone: string): string {
  return getGroupDayEnd(dueDate, timeZone).toISOString();
}

export function assertDueDate({ clock }: Context, dueDate: string, timeZone: string): void {
  if (dueDate < getGroupDate(clock.now(), timeZone)) {
    throw new FieldError('dueDate', 'The due date must be today or later.');
  }
}
