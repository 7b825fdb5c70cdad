import type { Page } from '@ripieno/core/contracts/common';
import type { Work, WorkQuery } from '@ripieno/core/contracts/works';
import { foldText } from '@ripieno/core/rules/text';
import { and, eq, like } from 'drizzle-orm';
import type { Context } from '../../context';
import { works } from '../../db/schema/works';
import { buildSinglePage } from '../shared/pagination';
import { workColumns } from './workColumns';

export async function searchWorks({ db }: Context, query: WorkQuery): Promise<Page<Work>> {
  const words = foldText(query.q ?? '').match(/\p{L}+|\p{N}+/gu) ?? [];
  const rows = await db
    .select(workColumns)
    .from(works)
    .where(
      and(
        eq(works.scope, 'catalogue'),
        ...words.map((word) => like(works.searchText, `%${word}%`)),
      ),
    )
    .orderBy(works.searchRank, works.sortKey)
    .limit(query.limit ?? 30);
  return buildSinglePage(rows);
}
