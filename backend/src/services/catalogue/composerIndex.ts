import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { composers } from '../../db/schema/works';
import { buildSearchVector } from '../search/searchVector';
import { createComposerLookup } from './composerNames';
import { buildSortKey, type ComposerRow } from './workRows';

const CATALOGUE_LOCK_ID = 7_474_367;

export type ComposerFields = Pick<ComposerRow, 'name' | 'surname'> &
  Partial<Pick<ComposerRow, 'aliases' | 'birthYear' | 'deathYear' | 'period'>>;

/** Serializes additions to the shared catalogue until the transaction ends. */
export async function lockCatalogue({ db }: Pick<Context, 'db'>): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(${CATALOGUE_LOCK_ID})`);
}

export function buildComposerRow(fields: ComposerFields): ComposerRow {
  return {
    id: randomUUID(),
    aliases: [],
    birthYear: null,
    deathYear: null,
    period: null,
    ...fields,
    sortKey: buildSortKey(`${fields.surname} ${fields.name}`),
    tokens: buildSearchVector([[fields.name, ...(fields.aliases ?? [])].join(' ')]),
  };
}

export interface ComposerIndex {
  /** Every composer that `name` can mean. */
  listCandidates(name: string): ComposerRow[];
  /** The one composer that `name` means; undefined when it is unknown or ambiguous. */
  findComposer(name: string): ComposerRow | undefined;
}

export async function loadComposerIndex({ db }: Pick<Context, 'db'>): Promise<ComposerIndex> {
  const rows = await db.select().from(composers);
  const lookUpComposers = createComposerLookup(rows);
  const rowsByName = new Map(rows.map((row) => [buildSortKey(row.name), row]));
  const listCandidates = (name: string): ComposerRow[] => {
    const exactMatch = rowsByName.get(buildSortKey(name));
    return exactMatch ? [exactMatch] : lookUpComposers(name);
  };
  return {
    listCandidates,
    findComposer(name) {
      const candidates = listCandidates(name);
      return candidates.length === 1 ? candidates[0] : undefined;
    },
  };
}
