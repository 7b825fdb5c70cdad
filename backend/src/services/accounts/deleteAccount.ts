import { FORMER_MEMBER_NAME } from '@ripieno/core/contracts/accounts';
import { and, eq, inArray } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { users } from '../../db/schema/accounts';
import { attendance } from '../../db/schema/attendance';
import { posts } from '../../db/schema/community';
import { charges, duesItems } from '../../db/schema/dues';
import { events } from '../../db/schema/events';
import { memberships } from '../../db/schema/memberships';
import { RuleError } from '../../errors';
import { deletePictures } from '../files/pictures';
import { lockGroup } from '../groups/lockGroup';
import { dissolveGroup } from '../management/dissolveGroup';
import { listActiveMembers } from '../members/access';
import { notifyManagersOfDeparture } from '../members/departureNotifications';
import { propagateRosterChange } from '../members/membership';
import { endMembership } from '../members/removeMember';
import { deleteAllSessions } from './sessions';

/** A group of which the user is the only member is dissolved. */
async function leaveGroup(transaction: Context, userId: string, groupId: string): Promise<void> {
  const { name } = await lockGroup(transaction, groupId);
  const members = await listActiveMembers(transaction, groupId);
  const membership = members.find((member) => member.userId === userId);
  if (!membership) return;
  const otherMembers = members.filter((member) => member.userId !== userId);
  if (otherMembers.length === 0) return dissolveGroup(transaction, { groupId, userId });
  if (!otherMembers.some(({ role }) => role === 'manager')) {
    throw new RuleError(
      'last_manager',
      `You are the only manager of ${name}. Hand it over before you delete your account.`,
    );
  }
  await endMembership(transaction, { groupId, userId });
  await notifyManagersOfDeparture(transaction, { groupId, part: membership.part });
  await propagateRosterChange(transaction, groupId);
}

/** Each group gets its own anonymous user, so that records cannot be linked across groups. */
async function anonymizeGroupRecords(
  { db, clock }: Context,
  userId: string,
  groupId: string,
): Promise<void> {
  const anonymousUser = getOnlyRow(
    await db
      .insert(users)
      .values({ displayName: FORMER_MEMBER_NAME, isNamePublic: false, createdAt: clock.now() })
      .returning({ userId: users.id }),
  );
  const eventIds = db.select({ id: events.id }).from(events).where(eq(events.groupId, groupId));
  const itemIds = db
    .select({ id: duesItems.id })
    .from(duesItems)
    .where(eq(duesItems.groupId, groupId));
  await db
    .update(attendance)
    .set(anonymousUser)
    .where(and(eq(attendance.userId, userId), inArray(attendance.eventId, eventIds)));
  await db
    .update(charges)
    .set(anonymousUser)
    .where(and(eq(charges.userId, userId), inArray(charges.itemId, itemIds)));
  // The ended membership keeps the part, which the totals by section depend on.
  await db
    .update(memberships)
    .set(anonymousUser)
    .where(and(eq(memberships.userId, userId), eq(memberships.groupId, groupId)));
}

/** Foreign keys delete, or detach, every other row that refers to the user. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const pictures = await runTransaction(context, async (transaction) => {
    const { db } = transaction;
    // Ordered, so that two deletions lock their groups in the same order.
    const everyMembership = await db
      .select()
      .from(memberships)
      .where(eq(memberships.userId, userId))
      .orderBy(memberships.groupId);
    for (const { groupId } of everyMembership) {
      await leaveGroup(transaction, userId, groupId);
      await anonymizeGroupRecords(transaction, userId, groupId);
    }
    await deleteAllSessions(transaction, userId);
    return [
      ...(await db
        .delete(posts)
        .where(eq(posts.authorId, userId))
        .returning({ fileRef: posts.photoRef })),
      ...(await db
        .delete(users)
        .where(eq(users.id, userId))
        .returning({ fileRef: users.avatarRef })),
    ];
  });
  await deletePictures(
    context,
    pictures.map(({ fileRef }) => fileRef),
  );
}
