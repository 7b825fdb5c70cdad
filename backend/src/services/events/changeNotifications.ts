import { joinDetails } from '@ripieno/core/rules/text';
import { formatDateTime } from '@ripieno/core/rules/wallClock';
import type { Context, Member } from '../../context';
import type { events } from '../../db/schema/events';
import { notifyUsers } from '../inbox/notifyUsers';
import { formatGroupTime } from '../shared/groupTime';
import { listCalledUserIds } from './audience';

type EventRow = typeof events.$inferSelect;

/** Null for a change that nobody needs to hear about. */
function describeChange(before: EventRow, after: EventRow): string | null {
  if (after.isCancelled) return before.isCancelled ? null : 'Cancelled';
  if (before.isCancelled) return 'Back on';
  const timeFields = ['startsAt', 'endsAt', 'callAt'] as const;
  const hasNewTime = timeFields.some(
    (field) => before[field]?.getTime() !== after[field]?.getTime(),
  );
  const hasNewVenue = before.venue !== after.venue;
  if (hasNewTime) return hasNewVenue ? 'New time and venue' : 'New time';
  return hasNewVenue ? 'New venue' : null;
}

export async function notifyEventChange(
  transaction: Context,
  editor: Member,
  before: EventRow,
  after: EventRow,
): Promise<void> {
  const change = describeChange(before, after);
  const now = transaction.clock.now();
  if (!change || (before.endsAt < now && after.endsAt < now)) return;

  const calledUserIds = await listCalledUserIds(transaction, after.id);
  await notifyUsers(
    transaction,
    calledUserIds.filter((userId) => userId !== editor.userId),
    {
      kind: 'event',
      groupId: after.groupId,
      title: `${change}: ${after.title}`,
      body: joinDetails(
        formatDateTime(formatGroupTime(after.startsAt, editor.timeZone)),
        after.venue,
      ),
      link: `/events/${after.id}`,
    },
  );
}
