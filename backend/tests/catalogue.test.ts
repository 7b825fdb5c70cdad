import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { endpoints, parseInstrumentation } from '@ripieno/core';
import { formatShortWorkTitle } from '@ripieno/core/music/workTitles';
import { findWork } from '@ripieno/test/support/works';
import { describe, expect, test } from 'vitest';
import { starterCatalogueVersions, works } from '../src/db/schema/works';
import { importOpenOpus } from '../src/services/catalogue/openOpus';
import { loadStarterCatalogue } from '../src/services/catalogue/starterCatalogue';
import { server } from './server';

const { db } = server.context;

async function listAllPages(endpoint, query) {
  const items = [];
  let cursor;
  do {
    const page = await server.anonymous.call(endpoint, { query: { ...query, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

describe('the starter catalogue', () => {
  test('has only instrumentation that reads without a warning', async () => {
    const rows = (await db.select().from(works)).filter((work) => work.instrumentation);
    expect(rows.flatMap((work) => parseInstrumentation(work.instrumentation).warnings)).toEqual([]);
  });

  test('adds nothing when several processes merge it again', async () => {
    const countBefore = await db.$count(works);
    await db.delete(starterCatalogueVersions);
    await Promise.all([1, 2, 3].map(() => loadStarterCatalogue(server.context)));
    expect(await db.$count(works)).toBe(countBefore);
  });
});

describe('search', () => {
  test.each([
    ['dvorak 9', 'Dvořák, Symphony No. 9'],
    ['9 DVOŘÁK', 'Dvořák, Symphony No. 9'],
    ['new world', 'Dvořák, Symphony No. 9'],
    ['k626', 'Mozart, Requiem'],
    ['KV 626', 'Mozart, Requiem'],
    ['beethoven op 67', 'Beethoven, Symphony No. 5'],
    ['finlan', 'Sibelius, Finlandia'],
    ['moldau', 'Smetana, Vltava'],
    ['sibeluis 2', 'Sibelius, Symphony No. 2'],
    ['말러 5', 'Mahler, Symphony No. 5'],
  ])('"%s" finds %s first', async (q, expectedTitle) => {
    expect(formatShortWorkTitle(await findWork(server, q))).toBe(expectedTitle);
  });

  test.each(["'", '%', 'zzz & !(', '\\zzz:*'])('treats %s as text', async (q) => {
    expect(await listAllPages(endpoints.searchWorks, { q })).toEqual([]);
  });

  test('pages through every work once', async () => {
    const items = await listAllPages(endpoints.searchWorks, { limit: 70 });
    expect(items.map(({ id }) => id).sort()).toEqual(
      (await db.select().from(works)).map(({ id }) => id).sort(),
    );
  });

  test('lists a composer’s works with No. 45 before No. 100', async () => {
    const { composerId } = await findWork(server, 'haydn 104');
    const items = await listAllPages(endpoints.searchWorks, { composerId, limit: 4 });
    const numbers = items.flatMap(({ title }) => /^Symphony No\. (\d+)/.exec(title)?.[1] ?? []);
    expect(numbers).toEqual(['45', '94', '100', '101', '103', '104']);
  });

  test('lists the composers of a period by surname, with their dates', async () => {
    const composers = await listAllPages(endpoints.listComposers, { period: 'baroque', limit: 2 });
    expect(composers.slice(0, 3)).toMatchObject([
      { surname: 'Albinoni' },
      { surname: 'Allegri' },
      { name: 'Johann Sebastian Bach', birthYear: 1685, deathYear: 1750 },
    ]);
  });
});

describe('the Open Opus import', () => {
  const buildDump = (name, ...titles) =>
    JSON.stringify({
      composers: [
        {
          complete_name: name,
          epoch: 'Late Romantic',
          birth: '1850-01-01',
          death: null,
          works: titles.map((title) => ({ title, genre: 'Orchestral' })),
        },
      ],
    });

  test('merges a work that the catalogue spells differently', async () => {
    const dump = buildDump('Franz Joseph Haydn', 'Symphony no. 94 in G, Hob.I:94, "Surprise"');
    expect(await importOpenOpus(server.context, dump)).toMatchObject({
      addedComposerCount: 0,
      addedWorkCount: 0,
    });
  });

  test('takes the catalogue number out of a title', async () => {
    await importOpenOpus(
      server.context,
      buildDump('Edda Lind', ' Suite no. 2 in E flat major, op. 4, no. 1, "Tides" '),
    );
    expect(await findWork(server, 'lind tides')).toMatchObject({
      title: 'Suite No. 2 in E-flat major “Tides”',
      catalogNo: 'Op. 4 No. 1',
    });
  });

  test('adds each work once, despite repeats and concurrent runs', async () => {
    const dump = buildDump('Otto Brandvold', 'Nocturne', 'Nocturne ', 'Aubade');
    await Promise.all([importOpenOpus(server.context, dump), importOpenOpus(server.context, dump)]);
    expect(await listAllPages(endpoints.listComposers, { q: 'brandvold' })).toMatchObject([
      { period: 'romantic', workCount: 2 },
    ]);
  });

  test('names the field that is wrong', () => {
    expect(() => importOpenOpus(server.context, '{"composers":[{"works":[]}]}')).toThrow(
      'composers[0].complete_name',
    );
  });

  test('runs as a command that needs only DATABASE_URL', { timeout: 60_000 }, async () => {
    const { databaseUrl, mediaDirectory } = server.context.settings;
    const dumpPath = join(mediaDirectory, 'dump.json');
    await writeFile(dumpPath, buildDump('Ines Calloway', 'Harvest Overture'));
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'backend/cli.ts', 'import-open-opus', dumpPath],
      { env: { DATABASE_URL: databaseUrl } },
    );
    expect(stdout).toContain('Added 1 work and 1 composer.');
  });
});
