import type { HasDefault, IsPrimaryKey, NotNull } from 'drizzle-orm';
import {
  type AnyPgColumn,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export function defineIdColumn(): HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<''>>>> {
  return uuid().primaryKey().defaultRandom();
}

/** A required foreign key; the row is deleted with its parent. */
export function defineParentColumn(
  getParentId: () => AnyPgColumn,
): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid().notNull().references(getParentId, { onDelete: 'cascade' });
}

/** Has no default, because times come from the injected clock and never from SQL `now()`. */
export function defineInstantColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
