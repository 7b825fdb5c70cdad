import { idSchema, type Page } from '@ripieno/core/contracts/common';
import { parseJson } from '@ripieno/core/rules/json';
import { type Column, gt, lt, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { FieldError } from '../../errors';

export const MIN_UUID = '00000000-0000-0000-0000-000000000000';

/** The keyset of a list that is ordered by a time and then by id. */
export const timeCursorSchema = z.tuple([z.iso.datetime().max(30).regex(/^[12]/), idSchema]);

export function decodeCursor<Schema extends z.ZodType>(
  schema: Schema,
  cursor: string | undefined,
): z.output<Schema> | undefined {
  if (!cursor) return undefined;
  const keyset = parseJson(schema, Buffer.from(cursor, 'base64url').toString());
  if (keyset === null) throw new FieldError('cursor', 'This cursor is not valid.');
  return keyset;
}

/** Selects the rows after `cursor` in a list sorted by `columns`; undefined for the first page. */
export function isAfterTimeCursor(
  cursor: string | undefined,
  columns: [time: Column, id: Column],
  direction: 'asc' | 'desc',
): SQL | undefined {
  const keyset = decodeCursor(timeCursorSchema, cursor);
  if (!keyset) return undefined;
  const [time, id] = keyset;
  const compareRows = direction === 'asc' ? gt : lt;
  return compareRows(sql`${columns}`, sql`(${time}::timestamptz, ${id}::uuid)`);
}

/** `rows` must be queried with `limit + 1`: the extra row shows that another page exists. */
export function buildPage<Row, Item>(
  rows: Row[],
  limit: number,
  { toItem, toKeyset }: { toItem: (row: Row) => Item; toKeyset: (row: Row) => unknown },
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(toKeyset(lastRow))).toString('base64url')
      : null,
  };
}

/** For lists that are always returned whole. */
export function buildSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
