import { createTextSchema } from '@ripieno/core/contracts/common';
import type { Period, WorkGenre } from '@ripieno/core/contracts/works';
import { z } from 'zod';
import type { Context } from '../../context';
import { lockCatalogue } from './composerIndex';
import { parseComposerName } from './composerNames';
import { type CatalogueEntry, mergeCatalogue, type MergeReport } from './mergeCatalogue';
import { SEARCH_RANKS, type WorkFields } from './workRows';

const PERIOD_BY_EPOCH = new Map<string, Period>([
  ['Medieval', 'medieval'],
  ['Renaissance', 'renaissance'],
  ['Baroque', 'baroque'],
  ['Classical', 'classical'],
  ['Early Romantic', 'romantic'],
  ['Romantic', 'romantic'],
  ['Late Romantic', 'romantic'],
  ['20th Century', 'modern'],
  ['Post-War', 'modern'],
  ['21st Century', 'contemporary'],
]);
const GENRES = new Map<string, WorkGenre>([
  ['Orchestral', 'orchestral'],
  ['Vocal', 'vocal'],
  ['Chamber', 'chamber'],
  ['Stage', 'stage'],
  ['Keyboard', 'keyboard'],
]);

// One comma-separated segment of a title: "op. 68", "BWV.1048", "Hob.I:104" or "WoO 59".
const CATALOG_SEGMENT =
  /^(op\.? ?(posth\.? ?)?|([A-Z]\w{0,3}[A-Z]|[A-Z]|Hob|Sz|Wq)\.? ?)([IVX]+[a-z]?[:/.])?\d\S*( no\. ?\d+)?$/;
const NUMBER_SEGMENT = /^no\. ?\d+$/;

const cellSchema = createTextSchema(500).overwrite((text) => text.replace(/\s+/g, ' '));
const optionalCellSchema = cellSchema.nullish().transform((text) => text ?? '');
const yearSchema = optionalCellSchema
  .refine((text) => /^(\d{4}(-.*)?)?$/.test(text), 'Expected a date such as 1841-09-08.')
  .transform((text) => Number(text.slice(0, 4)) || null);
const flagSchema = z.coerce.number().optional();

const workSchema = z.object({
  title: cellSchema.min(1),
  subtitle: optionalCellSchema,
  searchterms: optionalCellSchema,
  genre: optionalCellSchema,
  popular: flagSchema,
  recommended: flagSchema,
});
const composerSchema = z.object({
  name: optionalCellSchema,
  complete_name: cellSchema.min(1),
  epoch: optionalCellSchema,
  birth: yearSchema,
  death: yearSchema,
  works: z.array(workSchema),
});
const dumpSchema = z.object({ composers: z.array(composerSchema) });

/** Splits `Symphony no. 6 in F major, op. 68, "Pastoral"` into our title and catalogue number. */
function splitTitle(dumpTitle: string): Pick<WorkFields, 'title' | 'catalogNo'> {
  const titleSegments: string[] = [];
  const catalogSegments: string[] = [];
  let isCatalogSegment = false;
  for (const [index, segment] of dumpTitle.split(/ ?,+ |,(?=[A-Z])/).entries()) {
    isCatalogSegment =
      index > 0 &&
      (CATALOG_SEGMENT.test(segment) || (isCatalogSegment && NUMBER_SEGMENT.test(segment)));
    (isCatalogSegment ? catalogSegments : titleSegments).push(segment);
  }
  return {
    title: titleSegments
      .join(', ')
      .replace(/,?( ?)"([^"]+)"/g, '$1“$2”')
      .replace(/\bno\. ?(?=\d)/g, 'No. ')
      .replace(/\b([A-G]) (flat|sharp)\b/g, '$1-$2'),
    catalogNo: catalogSegments
      .join(', ')
      .replace(/\bop\b/g, 'Op')
      .replace(/,? no\./g, ' No.')
      .replace(/\b([A-Z][a-z]*[A-Z]+)\.?(?=\d)/g, '$1 ')
      .replace(/(?<=[A-Za-z])\.(?=\S)/g, '. '),
  };
}

function getSearchRank({ popular, recommended }: z.infer<typeof workSchema>): number {
  if (popular) return SEARCH_RANKS.popular;
  return recommended ? SEARCH_RANKS.recommended : SEARCH_RANKS.other;
}

function toCatalogueEntry(composer: z.infer<typeof composerSchema>): CatalogueEntry {
  const { name, surname } = parseComposerName(composer.complete_name);
  return {
    composer: {
      name,
      // The short name holds a compound surname in full: "Vaughan Williams".
      surname: composer.name.endsWith(` ${surname}`) ? composer.name : surname,
      birthYear: composer.birth,
      deathYear: composer.death,
      period: PERIOD_BY_EPOCH.get(composer.epoch) ?? null,
    },
    works: composer.works.map((work) => ({
      ...splitTitle(work.title),
      subtitle: work.subtitle,
      otherTitles: work.searchterms.split(/ ?, ?/).filter(Boolean),
      genre: GENRES.get(work.genre),
      searchRank: getSearchRank(work),
    })),
  };
}

/** Merges the JSON text of an Open Opus dump into the catalogue, all or nothing. */
export function importOpenOpus(context: Pick<Context, 'db'>, json: string): Promise<MergeReport> {
  const result = dumpSchema.safeParse(JSON.parse(json));
  if (!result.success) {
    const issues = result.error.issues.slice(0, 5);
    throw new Error(`The file is not an Open Opus dump:\n${z.prettifyError({ issues })}`);
  }
  return context.db.transaction(async (db) => {
    await lockCatalogue({ db });
    return mergeCatalogue({ db }, result.data.composers.map(toCatalogueEntry));
  });
}
