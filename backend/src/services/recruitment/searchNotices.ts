import type { Page } from '@ripieno/core/contracts/common';
import type { BoardNotice, NoticeQuery } from '@ripieno/core/contracts/notices';
import { findInstrumentByName } from '@ripieno/core/music/instruments';
import { listPlayableInstruments } from '@ripieno/core/music/parts';
import { getRegionKey } from '@ripieno/core/rules/regions';
import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { equalsAny } from '../../db/queries';
import { groups, parts } from '../../db/schema/groups';
import { notices } from '../../db/schema/recruitment';
import { groupSearch } from '../../db/schema/search';
import { getUser } from '../accounts/profile';
import { parseGroupQuery } from '../search/groupQuery';
import { matchesText } from '../search/textQuery';
import { buildPage, decodeCursor, MIN_UUID, timeCursorSchema } from '../shared/pagination';
import {
  fromNoticeParts,
  isNoticeOpen,
  NOTICE_PAGE_SIZE,
  noticeColumns,
  toNotice,
} from './readNotices';

const cursorSchema = z.object({ needsMyInstrument: z.boolean(), keyset: timeCursorSchema });

function needsAnyInstrument(instrumentIds: string[]): SQL<boolean> {
  return sql`exists (select ${fromNoticeParts} and ${equalsAny(parts.instrument, instrumentIds)})`;
}

function needsPart(name: string): SQL {
  const instrument = findInstrumentByName(name);
  return instrument
    ? needsAnyInstrument([instrument.id])
    : sql`exists (select ${fromNoticeParts} and lower(${parts.name}) = lower(${name}))`;
}

/** Ordered by whether the notice needs the user's instrument, then by the nearest deadline. */
export async function searchNotices(
  context: Context,
  userId: string | undefined,
  { q, region, kind, part, groupId, cursor, limit = NOTICE_PAGE_SIZE }: NoticeQuery,
): Promise<Page<BoardNotice>> {
  const myInstrumentIds = userId ? listPlayableInstruments(await getUser(context, userId)) : [];
  const needsMyInstrument = needsAnyInstrument(myInstrumentIds);
  const after = decodeCursor(cursorSchema, cursor) ?? {
    needsMyInstrument: true,
    keyset: ['-infinity', MIN_UUID],
  };
  const [cursorTime, cursorId] = after.keyset;

  const rows = await context.db
    .select({ ...noticeColumns, needsMyInstrument })
    .from(notices)
    .innerJoin(groups, eq(groups.id, notices.groupId))
    // Only listed groups have a search row.
    .innerJoin(groupSearch, eq(groupSearch.groupId, groups.id))
    .where(
      and(
        isNoticeOpen(context.clock.now().toISOString()),
        matchesText(
          sql`(${notices.tokens} || ${groupSearch.nameTokens})`,
          await parseGroupQuery(context, q),
        ),
        region ? eq(groupSearch.regionKey, getRegionKey(region)) : undefined,
        kind ? eq(notices.kind, kind) : undefined,
        part ? needsPart(part) : undefined,
        groupId ? eq(groups.id, groupId) : undefined,
        sql`(not ${needsMyInstrument}, ${notices.closesAt}, ${notices.id})
          > (${!after.needsMyInstrument}::boolean, ${cursorTime}::timestamptz, ${cursorId}::uuid)`,
      ),
    )
    .orderBy(not(needsMyInstrument), notices.closesAt, notices.id)
    .limit(limit + 1);
  return buildPage(rows, limit, {
    toItem: (row) => ({ ...toNotice(row), needsMyInstrument: row.needsMyInstrument }),
    toKeyset: ({ notice, needsMyInstrument }) => ({
      needsMyInstrument,
      keyset: [notice.closesAt, notice.id],
    }),
  });
}
