import type { Page } from '@ripieno/core/contracts/common';
import type { BlockedUser } from '@ripieno/core/contracts/moderation';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema/accounts';
import { blocks } from '../../db/schema/community';
import { NotFoundError, RuleError } from '../../errors';
import { buildSinglePage } from '../shared/pagination';

export async function listBlockedUsers(
  { db }: Context,
  userId: string,
): Promise<Page<BlockedUser>> {
  return buildSinglePage(
    await db
      .select({ userId: users.id, displayName: users.displayName })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedUserId))
      .where(eq(blocks.userId, userId))
      .orderBy(users.displayName),
  );
}

export async function setUserBlocked(
  { db }: Context,
  userId: string,
  blockedUserId: string,
  isBlocked: boolean,
): Promise<void> {
  if (!isBlocked) {
    await db
      .delete(blocks)
      .where(and(eq(blocks.userId, userId), eq(blocks.blockedUserId, blockedUserId)));
    return;
  }
  if (blockedUserId === userId) throw new RuleError('own_account', 'You can’t block yourself.');
  if ((await db.$count(users, eq(users.id, blockedUserId))) === 0)
    throw new NotFoundError('person');
  await db.insert(blocks).values({ userId, blockedUserId }).onConflictDoNothing();
}
