import { hash, randomUUID } from 'node:crypto';
import { foldText } from '@ripieno/core/rules/text';
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Context } from '../../context';
import { type composers, works } from '../../db/schema/works';
import { buildSearchVector } from '../search/searchVector';
import { parseComposerName } from './composerNames';

export type WorkRow = typeof works.$inferSelect;
export type ComposerRow = typeof composers.$inferSelect;

/** A starter work's rank is its position among its composer's, so it precedes all of these. */
export const SEARCH_RANKS = { popular: 100, recommended: 200, addedByGroup: 300, other: 400 };

const MAX_SORT_KEY_LENGTH = 120;

export type WorkFields = Pick<WorkRow, 'title'> &
  Partial<
    Pick<
      WorkRow,
      | 'subtitle'
      | 'otherTitles'
      | 'catalogNo'
      | 'genre'
      | 'durationMinutes'
      | 'instrumentation'
      | 'movements'
      | 'searchRank'
    >
  >;

function listFoldedWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{M}]+|\p{N}+|[\p{S}#]/gu) ?? [];
}

/** Sorts alphabetically whatever the accents, with No. 2 before No. 10. */
export function buildSortKey(text: string): string {
  const words = listFoldedWords(text).map((word) =>
    /^\d/.test(word) ? word.padStart(4, '0') : word,
  );
  return Array.from(words.join(' ')).slice(0, MAX_SORT_KEY_LENGTH).join('').trim();
}

/** Every text that finds a work, with the other spellings of "Op." and "K.". */
export function getSearchText(
  composer: Pick<ComposerRow, 'name' | 'aliases'>,
  work: WorkFields,
): string {
  const { title, subtitle, catalogNo, otherTitles = [] } = work;
  const longCatalogNo = catalogNo?.replace(/\bOp\b/, 'Opus').replace(/\bK\b/, 'KV');
  return [
    composer.name,
    ...composer.aliases,
    title,
    subtitle,
    catalogNo,
    longCatalogNo,
    ...otherTitles,
  ].join(' ');
}

/** `composer` is an entry of the index, or the typed name of one who is not in it. */
export function buildWorkRow(
  fields: WorkFields,
  composer: ComposerRow | string,
  ownership: Pick<WorkRow, 'scope' | 'ownerGroupId'>,
): WorkRow {
  const { title, subtitle = '', otherTitles = [] } = fields;
  const catalogNo = fields.catalogNo || null;
  const { id, name, surname, aliases } =
    typeof composer === 'string'
      ? { ...parseComposerName(composer), id: null, aliases: [] }
      : composer;
  const fullTitle = [title, catalogNo, subtitle].join(' ');
  const identity = [listFoldedWords(name), listFoldedWords(fullTitle)];
  return {
    id: randomUUID(),
    title,
    subtitle,
    otherTitles,
    catalogNo,
    composer: name,
    composerSurname: surname,
    composerId: id,
    scope: ownership.scope,
    ownerGroupId: ownership.ownerGroupId,
    genre: fields.genre ?? null,
    durationMinutes: fields.durationMinutes ?? null,
    instrumentation: fields.instrumentation ?? '',
    movements: fields.movements ?? [],
    searchRank: fields.searchRank ?? SEARCH_RANKS.addedByGroup,
    identityKey: hash('sha1', JSON.stringify(identity), 'base64url'),
    sortKey: buildSortKey(`${surname} ${name} ${fullTitle}`),
    tokens: buildSearchVector([getSearchText({ name, aliases }, fields)]),
  };
}

/** Sends one JSON parameter, because a large import would exceed the limit of 65,535 parameters. */
export async function insertWorks({ db }: Pick<Context, 'db'>, rows: WorkRow[]): Promise<void> {
  const fieldNames = Object.keys(getTableColumns(works)) as (keyof WorkRow)[];
  const columns = fieldNames.map((fieldName) => [toSnakeCase(fieldName), fieldName] as const);
  const records = rows.map((row) =>
    Object.fromEntries(columns.map(([columnName, fieldName]) => [columnName, row[fieldName]])),
  );
  await db.execute(sql`
    insert into ${works}
    select * from json_populate_recordset(null::${works}, ${JSON.stringify(records)})`);
}
