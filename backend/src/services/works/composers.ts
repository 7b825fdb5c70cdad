import { createTextSchema, type Page } from '@ripieno/core/contracts/common';
import type { Composer, ComposerQuery, WorkGenre } from '@ripieno/core/contracts/works';
import { and, count, eq, getTableColumns, gt, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { composers, works } from '../../db/schema/works';
import { NotFoundError } from '../../errors';
import { matchesText, parseTextQuery } from '../search/textQuery';
import { buildPage, decodeCursor } from '../shared/pagination';
import { isPubliclyProgrammed } from './publicProgrammes';

const DEFAULT_PAGE_SIZE = 40;

/** With a `region`, only the works that are played there count. */
function queryComposers(
  { db }: Context,
  condition: SQL | undefined,
  { region, limit }: { region?: string; limit: number },
): Promise<(Composer & { sortKey: string })[]> {
  const totals = db
    .select({
      workCount: count().as('work_count'),
      genres: sql<WorkGenre[]>`to_json(array_remove(array_agg(distinct ${works.genre}), null))`.as(
        'genres',
      ),
    })
    .from(works)
    .where(
      and(
        eq(works.composerId, composers.id),
        eq(works.scope, 'catalogue'),
        region ? isPubliclyProgrammed(region) : undefined,
      ),
    )
    .as('totals');
  return db
    .select({ ...getTableColumns(composers), workCount: totals.workCount, genres: totals.genres })
    .from(composers)
    .innerJoinLateral(totals, gt(totals.workCount, 0))
    .where(condition)
    .orderBy(composers.sortKey)
    .limit(limit);
}

export async function listComposers(
  context: Context,
  query: ComposerQuery,
): Promise<Page<Composer>> {
  const { period, region, limit = DEFAULT_PAGE_SIZE } = query;
  const lastSortKey = decodeCursor(createTextSchema(500), query.cursor);
  const condition = and(
    matchesText(composers.tokens, await parseTextQuery(context, query.q)),
    period && eq(composers.period, period),
    lastSortKey ? gt(composers.sortKey, lastSortKey) : undefined,
  );
  const rows = await queryComposers(context, condition, { region, limit: limit + 1 });
  return buildPage(rows, limit, { toItem: (row) => row, toKeyset: (row) => row.sortKey });
}

export async function getComposer(context: Context, composerId: string): Promise<Composer> {
  const [composer] = await queryComposers(context, eq(composers.id, composerId), { limit: 1 });
  if (!composer) throw new NotFoundError('composer');
  return composer;
}
