import { and, eq } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context';
import { groups } from '../../db/schema/groups';
import { applications, notices } from '../../db/schema/recruitment';
import { RuleError } from '../../errors';
import { reindexGroup } from '../browse/reindexGroup';
import { lockGroup } from '../groups/lockGroup';
import { notifyUsers } from '../inbox/notifyUsers';
import { listActiveMembers } from '../members/access';
import { endMembership } from '../members/removeMember';

/** Archives and unlists the group. Nobody's ink, dues or history is deleted. */
export function dissolveGroup(
  context: Context,
  caller: { groupId: string; userId: string },
): Promise<void> {
  const { groupId } = caller;
  return runTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const { name } = await lockGroup(transaction, groupId);
    if ((await listActiveMembers(transaction, groupId)).length > 1) {
      throw new RuleError(
        'has_members',
        'A group can be dissolved only by its last member. Hand it over instead.',
      );
    }
    await endMembership(transaction, caller);
    await db
      .update(groups)
      .set({ archivedAt: clock.now(), isPublic: false })
      .where(eq(groups.id, groupId));
    await db.update(notices).set({ status: 'closed' }).where(eq(notices.groupId, groupId));

    const reply = 'The group has been dissolved.';
    const applicants = await db
      .update(applications)
      .set({ status: 'declined', reply })
      .where(and(eq(applications.groupId, groupId), eq(applications.status, 'pending')))
      .returning({ userId: applications.userId });
    await notifyUsers(
      transaction,
      applicants.map(({ userId }) => userId),
      {
        kind: 'decision',
        title: `Your application to ${name} has ended`,
        body: reply,
        link: '/applications',
      },
    );
    await reindexGroup(transaction, groupId);
  });
}
