import type { Group } from '@ripieno/core/contracts/groups';
import type { GroupSettings } from '@ripieno/core/contracts/management';
import { topicSchema } from '@ripieno/core/contracts/topics';
import { eq } from 'drizzle-orm';
import { type Context, type Member, runTransaction } from '../../context';
import { groups } from '../../db/schema/groups';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { reindexGroup } from '../browse/reindexGroup';
import { moveRsvpReminders } from '../events/reminders';
import { refreshUpcomingRsvpCounts } from '../events/rsvpCounts';
import { assertCurrency, assertTimeZone } from '../groups/locale';
import { lockGroup } from '../groups/lockGroup';
import { getMyGroup } from '../groups/myGroups';
import { moveHistoryDates } from '../history/moveHistoryDates';
import { moveNoticeDeadlines } from '../recruitment/writeNotices';

export function updateGroupSettings(
  context: Context,
  { userId, groupId }: Member,
  update: Partial<GroupSettings>,
): Promise<Group> {
  return runTransaction(context, async (transaction) => {
    const before = await lockGroup(transaction, groupId);
    const { name, type, timeZone, currency } = { ...before, ...update };
    assertTimeZone(timeZone);
    assertCurrency(currency);
    await transaction.db
      .update(groups)
      .set({ name, type, timeZone, currency })
      .where(eq(groups.id, groupId));
    if (timeZone !== before.timeZone) {
      // An event can now fall on another date, and so enter or leave a member's absence.
      await refreshUpcomingRsvpCounts(transaction, groupId);
      await moveRsvpReminders(transaction, groupId, timeZone);
      await moveNoticeDeadlines(transaction, groupId, timeZone);
      await moveHistoryDates(transaction, groupId, { from: before.timeZone, to: timeZone });
    }
    await reindexGroup(transaction, groupId);
    // Most responses hold the group's name or a time in its zone.
    await broadcastInvalidation(transaction, { groupId }, topicSchema.options);
    return getMyGroup(transaction, userId, groupId);
  });
}
