import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgSelectBuilder } from 'drizzle-orm/pg-core';
import type { Database } from './database';
import { definePreparedQuery, getOnlyRow } from './queries';

/** For each column, its value in every row. */
export type ColumnValues<Row> = { [Key in keyof Row]: Row[Key][] };

export type RowSelection = PgSelectBuilder<Record<string, SQL.Aliased>>;

interface ColumnarQuery<Row, Item> {
  name: string;
  /** `Row` declares the JSON type of each expression. */
  columns: Record<keyof Row, SQLWrapper>;
  /** Adds the tables, filter and order to the selection of `columns`. */
  buildQuery: (selection: RowSelection) => SQLWrapper;
  /** An object literal keeps every item in one V8 shape; a spread makes serialization slower. */
  toItem: (columns: ColumnValues<Row>, index: number) => Item;
}

export function getCell<Value>(column: Value[], index: number): Value {
  return column[index] as Value;
}

/** Formats a `timestamptz` as `Date.prototype.toISOString` does. */
export function toIsoText(column: SQLWrapper): SQL {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * Prepares a frequent list query. Each column arrives as one JSON array, because decoding a list
 * cell by cell costs several times as much as the query.
 */
export function defineColumnarQuery<Row extends { id: string }, Item = Row>({
  name,
  columns,
  buildQuery,
  toItem,
}: ColumnarQuery<Row, Item>): (db: Database, values: Record<string, unknown>) => Promise<Item[]> {
  const rowSelection = Object.fromEntries(
    Object.entries(columns).map(([key, column]) => [key, sql`${column}`.as(key)]),
  );
  const columnSelection = Object.fromEntries(
    Object.keys(columns).map((key) => [
      key,
      sql`coalesce(json_agg(page.${sql.identifier(key)}), '[]')`,
    ]),
  );
  const getQuery = definePreparedQuery((db) =>
    db
      .select(columnSelection)
      .from(sql`${buildQuery(db.select(rowSelection))} as page`)
      .prepare(name),
  );
  return async (db, values) => {
    const columnValues = getOnlyRow(await getQuery(db).execute(values)) as ColumnValues<Row>;
    return columnValues.id.map((_id, index) => toItem(columnValues, index));
  };
}
