import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { users } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/memberships';

/**
 * The condition for a left join from `users` to `memberships`. Marks and charges outlive an active
 * membership, and the anonymous user that replaces a deleted account may have no membership at all.
 */
export function isMembershipIn(groupId: SQLWrapper | string): SQL {
  return sql`(${memberships.userId} = ${users.id} and ${memberships.groupId} = ${groupId})`;
}

/** A present or former member, selected over the `isMembershipIn` join. */
export const personColumns = {
  userId: users.id,
  displayName: users.displayName,
  part: memberships.part,
  isActive: sql<boolean>`${memberships.status} is not distinct from 'active'`,
};
