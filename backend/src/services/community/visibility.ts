import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema/accounts';
import { blocks, posts } from '../../db/schema/community';
import { memberships } from '../../db/schema/memberships';
import { NotMemberError } from '../../errors';
import { isActiveMemberOf } from '../members/access';

type IdOperand = SQLWrapper | string;

/** A block is symmetric. */
export function isUnblocked(userId: IdOperand, otherUserId: IdOperand): SQL {
  return sql`${otherUserId} not in (
    select ${blocks.blockedUserId} from ${blocks} where ${blocks.userId} = ${userId}
    union all
    select ${blocks.userId} from ${blocks} where ${blocks.blockedUserId} = ${userId})`;
}

export function isContentVisibleTo(
  userId: IdOperand,
  content: { authorId: SQLWrapper; hidden: SQLWrapper },
): SQL {
  return sql`(${content.authorId} = ${userId} or (not ${content.hidden} and ${isUnblocked(userId, content.authorId)}))`;
}

/** A condition on `memberships`. */
function isMembershipOf(userId: IdOperand, groupId: IdOperand): SQL {
  return sql`(${isActiveMemberOf(groupId)} and ${memberships.userId} = ${userId})`;
}

/** A condition on `posts`. */
export function canReadPost(userId: string): SQL {
  return sql`(${isContentVisibleTo(userId, posts)} and (${posts.groupId} is null
    or exists (select from ${memberships} where ${isMembershipOf(userId, posts.groupId)})))`;
}

/**
 * A condition on `posts`: moderators review anything, and managers their group's feed except their
 * own content.
 */
export function canReview(userId: string, authorId: SQLWrapper): SQL {
  return sql`(
    exists (select from ${users} as reviewer where reviewer.id = ${userId} and reviewer.is_moderator)
    or (${authorId} <> ${userId} and exists (
      select from ${memberships} where ${isMembershipOf(userId, posts.groupId)} and ${memberships.role} = 'manager')))`;
}

export async function assertFeedMember(
  { db }: Context,
  userId: string,
  groupId: string,
): Promise<void> {
  if ((await db.$count(memberships, isMembershipOf(userId, groupId))) === 0) {
    throw new NotMemberError();
  }
}
