import type { RsvpInput, RsvpResult } from '@ripieno/core/contracts/events';
import { isRsvpLocked } from '@ripieno/core/rules/locks';
import { type Context, type Member, runTransaction } from '../../context';
import { isLaterEdit } from '../../db/queries';
import { rsvps } from '../../db/schema/events';
import { RuleError } from '../../errors';
import { broadcast } from '../../realtime/broadcast';
import { capEditTime, claimClientId } from '../shared/operations';
import { getEvent, lockEvent } from './readEvents';
import { refreshRsvpCounts } from './rsvpCounts';

export function saveRsvp(
  context: Context,
  caller: Member,
  eventId: string,
  input: RsvpInput,
): Promise<RsvpResult> {
  const { userId, groupId } = caller;
  return runTransaction(context, async (transaction) => {
    const isNew = await claimClientId(transaction, userId, input.clientId);
    if (!isNew) return getEvent(transaction, caller, eventId);

    const { startsAt, isCancelled, performanceId } = await lockEvent(transaction, eventId);
    if (isCancelled) throw new RuleError('event_cancelled', 'This event has been cancelled.');
    if (isRsvpLocked(startsAt, context.clock.now())) {
      throw new RuleError('rsvp_locked', 'Answers closed when this event started.');
    }

    const edit = { ...input, editedAt: capEditTime(context, input.editedAt) };
    await transaction.db
      .insert(rsvps)
      .values({ eventId, userId, ...edit })
      .onConflictDoUpdate({
        target: [rsvps.eventId, rsvps.userId],
        set: edit,
        setWhere: isLaterEdit(rsvps),
      });
    await refreshRsvpCounts(transaction, [eventId]);

    const { rsvpCounts, myAnswer } = await getEvent(transaction, caller, eventId);
    await broadcast(
      transaction,
      {
        kind: 'group',
        groupId,
        performanceId,
        message: { type: 'rsvpCounts', eventId, rsvpCounts },
      },
      { kind: 'user', userId, message: { type: 'myAnswer', eventId, myAnswer } },
    );
    return { rsvpCounts, myAnswer };
  });
}
