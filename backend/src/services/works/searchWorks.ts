import { createTextSchema, idSchema, type Page } from '@ripieno/core/contracts/common';
import type { Work, WorkQuery } from '@ripieno/core/contracts/works';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { works } from '../../db/schema/works';
import { matchesText, parseTextQuery } from '../search/textQuery';
import { buildPage, decodeCursor } from '../shared/pagination';
import { isPubliclyProgrammed } from './publicProgrammes';
import { workColumns } from './workColumns';

const DEFAULT_PAGE_SIZE = 30;

const cursorSchema = z.tuple([z.int32(), createTextSchema(500), idSchema]);

/** Well-known works come first, except in a composer's own list, which is alphabetical. */
export async function searchWorks(context: Context, query: WorkQuery): Promise<Page<Work>> {
  const { q, region, composerId, genre, limit = DEFAULT_PAGE_SIZE } = query;
  const firstKeyIndex = composerId && !q ? 1 : 0;
  const order = [works.searchRank, works.sortKey, works.id].slice(firstKeyIndex);
  const keyset = decodeCursor(cursorSchema, query.cursor)?.slice(firstKeyIndex);
  const rows = await context.db
    .select({ work: workColumns, searchRank: works.searchRank, sortKey: works.sortKey })
    .from(works)
    .where(
      and(
        eq(works.scope, 'catalogue'),
        matchesText(works.tokens, await parseTextQuery(context, q)),
        composerId ? eq(works.composerId, composerId) : undefined,
        genre && eq(works.genre, genre),
        region ? isPubliclyProgrammed(region) : undefined,
        keyset && sql`${order} > ${keyset}`,
      ),
    )
    .orderBy(...order)
    .limit(limit + 1);
  return buildPage(rows, limit, {
    toItem: ({ work }) => work,
    toKeyset: ({ work, searchRank, sortKey }) => [searchRank, sortKey, work.id],
  });
}
