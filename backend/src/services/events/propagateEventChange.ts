import { EVENT_CHANGE_TOPICS } from '@ripieno/core/contracts/events';
import type { Context, Member } from '../../context';
import type { EventRow } from '../../db/schema/events';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { applyAbsences } from './awayAnswers';
import { scheduleRsvpReminders } from './reminders';
import { refreshRsvpCounts } from './rsvpCounts';

/** Call after events are created or edited, under `lockGroup`. */
export async function propagateEventChange(
  transaction: Context,
  { groupId, timeZone }: Member,
  recountedEvents: EventRow[],
): Promise<void> {
  await applyAbsences(
    transaction,
    recountedEvents.map((event) => ({ ...event, timeZone })),
  );
  await refreshRsvpCounts(
    transaction,
    recountedEvents.map(({ id }) => id),
  );
  await scheduleRsvpReminders(transaction, groupId);
  await broadcastInvalidation(transaction, { groupId }, [...EVENT_CHANGE_TOPICS]);
}
