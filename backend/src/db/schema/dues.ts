import { CHARGE_STATUSES, DUES_ACTION_KINDS } from '@ripieno/core/contracts/dues';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn, defineParentColumn } from '../columns';
import { users } from './accounts';
import { groups } from './groups';

export const chargeStatus = pgEnum('charge_status', CHARGE_STATUSES);
export const duesActionKind = pgEnum('dues_action_kind', DUES_ACTION_KINDS);

export const duesSettings = pgTable('dues_settings', {
  groupId: defineParentColumn(() => groups.id).primaryKey(),
  paymentInstructions: text().notNull(),
});

export const duesItems = pgTable(
  'dues_items',
  {
    id: defineIdColumn(),
    groupId: defineParentColumn(() => groups.id),
    name: text().notNull(),
    amountMinor: bigint({ mode: 'number' }).notNull(),
    /** The group's currency when the item was billed. */
    currency: text().notNull(),
    dueDate: date().notNull(),
  },
  (table) => [index().on(table.groupId)],
);

export const charges = pgTable(
  'charges',
  {
    id: defineIdColumn(),
    itemId: defineParentColumn(() => duesItems.id),
    /** Has no `onDelete`: a deleted account's charges must first pass to an anonymous user. */
    userId: uuid()
      .notNull()
      .references(() => users.id),
    amountMinor: bigint({ mode: 'number' }).notNull(),
    dueDate: date().notNull(),
    status: chargeStatus().notNull().default('open'),
    paidAt: date(),
    method: text(),
    remindedAt: defineInstantColumn(),
  },
  (table) => [
    unique('charges_user_unique').on(table.itemId, table.userId),
    index().on(table.userId),
    check('charges_amount_positive', sql`${table.amountMinor} > 0`),
    check(
      'charges_payment_matches_status',
      sql`num_nonnulls(${table.paidAt}, ${table.method}) = case ${table.status} when 'paid' then 2 else 0 end`,
    ),
  ],
);

/** The audit log. An action is one row, with the values that it set, however many charges it has. */
export const duesActions = pgTable(
  'dues_actions',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    itemId: defineParentColumn(() => duesItems.id),
    chargeIds: uuid().array().notNull(),
    kind: duesActionKind().notNull(),
    actorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Lets a repeated bill respond with the receipt of the first. */
    clientId: text(),
    name: text(),
    amountMinor: bigint({ mode: 'number' }),
    dueDate: date(),
    paidAt: date(),
    method: text(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.itemId), index().on(table.actorId, table.clientId)],
);
