import { EVENT_CHANGE_TOPICS, type EventScope } from '@ripieno/core/contracts/events';
import { type Context, type Member, runTransaction } from '../../context';
import { equalsAny } from '../../db/queries';
import { events } from '../../db/schema/events';
import { RuleError } from '../../errors';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { hasMarks } from '../attendance/rollCall';
import { lockGroup } from '../groups/lockGroup';
import { lockEvent, lockFollowingEvents } from './lockEvents';

/** Only a cancelled rehearsal can be deleted, so that members are notified before it is removed. */
export function deleteEvent(
  context: Context,
  { groupId }: Member,
  eventId: string,
  scope: EventScope,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockGroup(transaction, groupId);
    const event = await lockEvent(transaction, eventId);
    if (event.type !== 'rehearsal' || !event.isCancelled) {
      throw new RuleError('event_in_use', 'Only a cancelled rehearsal can be removed.');
    }
    const laterEvents = scope === 'following' ? await lockFollowingEvents(transaction, event) : [];
    const eventIds = [event, ...laterEvents]
      .filter(({ isCancelled }) => isCancelled)
      .map(({ id }) => id);

    if (await hasMarks(transaction, eventIds)) {
      throw new RuleError('event_in_use', 'A rehearsal with attendance marks can’t be removed.');
    }
    await transaction.db.delete(events).where(equalsAny(events.id, eventIds));
    await broadcastInvalidation(transaction, { groupId }, [...EVENT_CHANGE_TOPICS]);
  });
}
