import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestServer } from '@ripieno/test/support/testServer';
import { afterAll } from 'vitest';

// Endpoints only add to the shared catalogue, and restoring it would take most of the time.
const ROW_FILTERS: Record<string, string> = {
  works: 'owner_group_id is not null',
  composers: 'false',
  search_vocabulary: 'false',
};

/** Copies the server's rows and media files. The returned function restores them. */
export async function createSnapshot({ context }: TestServer): Promise<() => Promise<void>> {
  const { db, settings } = context;
  const { rows } = await db.execute<{ name: string; columns: string }>(`
    select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER' group by table_name`);
  const tables = rows.map((table) => ({ ...table, filter: ROW_FILTERS[table.name] ?? 'true' }));
  const copies = tables.map(
    ({ name, filter }) => `create table snapshot.${name} as select * from ${name} where ${filter};`,
  );
  const deletes = tables.map(
    ({ name, filter }) => `delete_${name} as (delete from ${name} where ${filter})`,
  );
  const inserts = tables.map(
    ({ name, columns }) => `insert_${name} as (
      insert into ${name} (${columns}) overriding system value
      select ${columns} from snapshot.${name})`,
  );
  // Foreign keys are checked at the end of a statement, so the order of the tables is irrelevant.
  await db.execute(`
    create schema snapshot;
    ${copies.join('\n')}
    create procedure snapshot.restore() language plpgsql as $$
    declare result integer;
    begin
      with ${deletes.join()} select 1 into result;
      with ${inserts.join()} select 1 into result;
    end $$`);

  const mediaCopy = await mkdtemp(join(tmpdir(), 'ripieno-snapshot-'));
  await cp(settings.mediaDirectory, mediaCopy, { recursive: true });
  afterAll(() => rm(mediaCopy, { recursive: true }));

  return async () => {
    await db.execute('call snapshot.restore()');
    await cp(mediaCopy, settings.mediaDirectory, { recursive: true, force: false });
  };
}
