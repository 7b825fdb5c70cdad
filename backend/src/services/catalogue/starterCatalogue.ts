import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { PERIODS, WORK_GENRES } from '@ripieno/core/contracts/works';
import { z } from 'zod';
import type { Context } from '../../context';
import { starterCatalogueVersions } from '../../db/schema/works';
import { getResourcePath } from '../../resources';
import { type ComposerFields, lockCatalogue } from './composerIndex';
import { parseComposerName } from './composerNames';
import { type CatalogueEntry, mergeCatalogue } from './mergeCatalogue';
import type { WorkFields } from './workRows';

const CATALOGUE_PATH = getResourcePath('data/starterCatalogue.txt');

const periodSchema = z.enum(PERIODS);
const genreSchema = z.enum(WORK_GENRES);

function splitList(cell: string | undefined): string[] {
  return cell ? cell.split('; ') : [];
}

function parseComposerLine(line: string): ComposerFields {
  const [name = '', birthYear, deathYear, period, aliases] = line.split('|');
  return {
    ...parseComposerName(name),
    birthYear: Number(birthYear) || null,
    deathYear: Number(deathYear) || null,
    period: periodSchema.parse(period),
    aliases: splitList(aliases),
  };
}

function parseWorkLine(line: string, index: number): WorkFields {
  const [genre, title = '', catalogNo, minutes, instrumentation, otherTitles, movements] =
    line.split('|');
  return {
    genre: genreSchema.parse(genre),
    title,
    catalogNo,
    durationMinutes: Number(minutes) || null,
    instrumentation,
    otherTitles: splitList(otherTitles),
    movements: splitList(movements).map((movement) => {
      const [movementTitle = '', movementMinutes] = movement.split('=');
      return { title: movementTitle, durationMinutes: Number(movementMinutes) || null };
    }),
    searchRank: index,
  };
}

/** The format is described at the top of the file. */
function parseStarterCatalogue(text: string): CatalogueEntry[] {
  return text
    .trim()
    .split(/(?:\r?\n){2,}/)
    .filter((block) => !block.startsWith('#'))
    .map((block) => {
      const [composerLine = '', ...workLines] = block.split(/\r?\n/);
      return { composer: parseComposerLine(composerLine), works: workLines.map(parseWorkLine) };
    });
}

/** Merges each version of the file once, also when several processes start together. */
export async function loadStarterCatalogue(context: Pick<Context, 'db'>): Promise<void> {
  const text = await readFile(CATALOGUE_PATH, 'utf8');
  await context.db.transaction(async (db) => {
    // A concurrent insert of the same checksum waits here until the first has committed.
    const newVersions = await db
      .insert(starterCatalogueVersions)
      .values({ checksum: hash('sha256', text) })
      .onConflictDoNothing()
      .returning();
    if (newVersions.length === 0) return;
    await lockCatalogue({ db });
    await mergeCatalogue({ db }, parseStarterCatalogue(text));
  });
}
