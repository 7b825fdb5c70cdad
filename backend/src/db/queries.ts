import { type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { type Database, getReusableHandle } from './database';

/** Builds a frequent query's SQL once per pool or connection instead of once per request. */
export function definePreparedQuery<Query>(
  prepare: (db: Database) => Query,
): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const handle = getReusableHandle(db);
    const query = queries.get(handle) ?? prepare(handle);
    queries.set(handle, query);
    return query;
  };
}

/** For statements that always return a row, such as `insert … returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected the statement to return 1 row, received 0');
  return row;
}

/** Like `inArray`, but with one array parameter however many `values` there are. */
export function equalsAny(column: SQLWrapper, values: Placeholder | string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** The `setWhere` of a last-write-wins upsert: the later `editedAt` wins, then `clientId`. */
export function isLaterEdit(table: { editedAt: AnyPgColumn; clientId: AnyPgColumn }): SQL {
  return sql`(excluded.edited_at, excluded.client_id collate "C") > (${table.editedAt}, ${table.clientId})`;
}
