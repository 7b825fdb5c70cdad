import type { EventInput, EventUpdate, GroupEvent } from '@ripieno/core/contracts/events';
import { eq } from 'drizzle-orm';
import { type Context, type Member, runTransaction } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { events } from '../../db/schema/events';
import { FieldError } from '../../errors';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { lockGroup } from '../groups/lockGroup';
import { parseGroupTime } from '../shared/groupTime';
import { notifyEventChange } from './changeNotifications';
import {
  assertGroupPerformance,
  createLinkedPerformance,
  updateLinkedPerformance,
} from './linkedPerformance';
import { getEvent, lockEvent } from './readEvents';
import { refreshRsvpCounts } from './rsvpCounts';

function parseEventTimes(
  input: Pick<EventInput, 'startsAt' | 'endsAt' | 'callAt'>,
  timeZone: string,
): { startsAt: Date; endsAt: Date; callAt: Date | null } {
  const startsAt = parseGroupTime(input.startsAt, timeZone, 'startsAt');
  const endsAt = parseGroupTime(input.endsAt, timeZone, 'endsAt');
  const callAt = input.callAt ? parseGroupTime(input.callAt, timeZone, 'callAt') : null;
  if (endsAt <= startsAt) throw new FieldError('endsAt', 'The end must be after the start.');
  if (callAt && callAt > startsAt)
    throw new FieldError('callAt', 'The call can’t be after the start.');
  return { startsAt, endsAt, callAt };
}

async function propagateEventChange(
  transaction: Context,
  groupId: string,
  eventId: string,
): Promise<void> {
  await refreshRsvpCounts(transaction, [eventId]);
  await broadcastInvalidation(transaction, { groupId }, ['events', 'performances', 'attendance']);
}

export function createEvent(
  context: Context,
  caller: Member,
  input: EventInput,
): Promise<GroupEvent> {
  const { groupId } = caller;
  return runTransaction(context, async (transaction) => {
    const row = { ...input, ...parseEventTimes(input, caller.timeZone), groupId };
    const group = await lockGroup(transaction, groupId);
    if (row.type === 'performance') {
      row.performanceId = await createLinkedPerformance(transaction, group, row);
    } else if (row.performanceId) {
      await assertGroupPerformance(transaction, groupId, row.performanceId);
    }
    const { id } = getOnlyRow(await transaction.db.insert(events).values(row).returning());
    await propagateEventChange(transaction, groupId, id);
    return getEvent(transaction, caller, id);
  });
}

export function updateEvent(
  context: Context,
  caller: Member,
  eventId: string,
  update: EventUpdate,
): Promise<GroupEvent> {
  const { groupId } = caller;
  return runTransaction(context, async (transaction) => {
    await lockGroup(transaction, groupId);
    const before = await lockEvent(transaction, eventId);
    const currentTimes = {
      startsAt: before.startsAt.toISOString(),
      endsAt: before.endsAt.toISOString(),
      callAt: before.callAt?.toISOString(),
    };
    const changes = {
      ...update,
      ...parseEventTimes({ ...currentTimes, ...update }, caller.timeZone),
    };
    if (before.type === 'performance' && before.performanceId) {
      changes.performanceId = before.performanceId;
      await updateLinkedPerformance(transaction, before.performanceId, { ...before, ...changes });
    } else if (changes.performanceId) {
      await assertGroupPerformance(transaction, groupId, changes.performanceId);
    }
    const after = getOnlyRow(
      await transaction.db.update(events).set(changes).where(eq(events.id, eventId)).returning(),
    );
    await notifyEventChange(transaction, caller, before, after);
    await propagateEventChange(transaction, groupId, eventId);
    return getEvent(transaction, caller, eventId);
  });
}
