import { ROLES } from '@ripieno/core/contracts/groups';
import { MEMBERSHIP_STATUSES } from '@ripieno/core/contracts/members';
import { boolean, index, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn, defineParentColumn } from '../columns';
import { users } from './accounts';
import { groups, referencePart } from './groups';
import { performances } from './performances';

export const memberRole = pgEnum('member_role', ROLES);
export const membershipStatus = pgEnum('membership_status', MEMBERSHIP_STATUSES);

export const memberships = pgTable(
  'memberships',
  {
    id: defineIdColumn(),
    groupId: defineParentColumn(() => groups.id),
    userId: defineParentColumn(() => users.id),
    role: memberRole().notNull(),
    part: text(),
    status: membershipStatus().notNull(),
    isGuest: boolean().notNull().default(false),
    /** When set, the member sees only this performance's events and scores. */
    guestPerformanceId: uuid().references(() => performances.id),
    isGuestReviewDue: boolean().notNull().default(false),
    /** The invite code that was current when a manager removed this member. */
    blockedInviteCode: text(),
    joinedAt: defineInstantColumn().notNull(),
  },
  (table) => [
    unique('memberships_user_unique').on(table.groupId, table.userId),
    index().on(table.userId),
    referencePart(table),
  ],
);
