import type { Page, PageQuery } from '@ripieno/core/contracts/common';
import type { Notice, NoticeDetail } from '@ripieno/core/contracts/notices';
import {
  and,
  desc,
  eq,
  exists,
  gt,
  inArray,
  not,
  or,
  type Placeholder,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { Context } from '../../context';
import { eventParts, events } from '../../db/schema/events';
import { groups, parts } from '../../db/schema/groups';
import { noticeParts, notices } from '../../db/schema/recruitment';
import { NotFoundError } from '../../errors';
import { groupLogoRef } from '../browse/groupLogo';
import { isListedGroup } from '../browse/visibility';
import { listManagerIds } from '../members/access';
import { formatGroupTime } from '../shared/groupTime';
import { buildPage, isAfterTimeCursor } from '../shared/pagination';

export const NOTICE_PAGE_SIZE = 30;
const MAX_DATES = 60;

export interface NoticeRow {
  notice: typeof notices.$inferSelect;
  group: Notice['group'];
  isListed: boolean;
  eventDate: string | null;
  parts: string[];
}

/** The tail of a subquery over the `parts` that the outer query's notice asks for. */
export const fromNoticeParts = sql`
  from ${noticeParts}
  join ${parts} on ${parts.groupId} = ${noticeParts.groupId} and ${parts.name} = ${noticeParts.part}
  where ${noticeParts.noticeId} = ${notices.id}`;

export const noticeColumns = {
  notice: notices,
  group: {
    name: groups.name,
    type: groups.type,
    region: groups.region,
    timeZone: groups.timeZone,
    logoRef: groupLogoRef,
  },
  isListed: isListedGroup,
  eventDate: sql<string | null>`(
    select to_char(${events.startsAt} at time zone ${groups.timeZone}, 'YYYY-MM-DD')
    from ${events} where ${events.id} = ${notices.eventId})`,
  parts: sql<string[]>`array(select ${parts.name} ${fromNoticeParts} order by ${parts.position})`,
};

/** A condition on `notices`. */
export function isNoticeOpen(now: Placeholder | string): SQL {
  return sql`(${notices.status} = 'open' and ${notices.closesAt} > ${now})`;
}

export function toNotice({ notice, group, parts, eventDate }: NoticeRow): Notice {
  return { ...notice, group, parts, eventDate, closesAt: notice.closesAt.toISOString() };
}

export async function getNoticeRow({ db }: Context, noticeId: string): Promise<NoticeRow> {
  const [row] = await db
    .select(noticeColumns)
    .from(notices)
    .innerJoin(groups, eq(groups.id, notices.groupId))
    .where(eq(notices.id, noticeId));
  if (!row) throw new NotFoundError('notice');
  return row;
}

/** The notice's event, and the other events of its performance that call the notice's parts. */
async function listNoticeDates(
  { db, clock }: Context,
  eventId: string,
  { group: { timeZone }, parts: partNames }: NoticeRow,
): Promise<NoticeDetail['dates']> {
  const performanceId = db
    .select({ id: events.performanceId })
    .from(events)
    .where(eq(events.id, eventId));
  const sectionalIds = db
    .select({ id: eventParts.eventId })
    .from(eventParts)
    .where(and(eq(eventParts.eventId, events.id), inArray(eventParts.part, partNames)));
  const callsNoticeParts = or(eq(events.audience, 'everyone'), exists(sectionalIds));
  const rows = await db
    .select()
    .from(events)
    .where(
      and(
        or(
          eq(events.id, eventId),
          and(inArray(events.performanceId, performanceId), callsNoticeParts),
        ),
        not(events.isCancelled),
        gt(events.endsAt, clock.now()),
      ),
    )
    .orderBy(events.startsAt)
    .limit(MAX_DATES);
  return rows.map(({ type, startsAt, endsAt }) => ({
    type,
    startsAt: formatGroupTime(startsAt, timeZone),
    endsAt: formatGroupTime(endsAt, timeZone),
  }));
}

/** An unlisted group's notices exist only for its managers. */
export async function getNotice(
  context: Context,
  userId: string | undefined,
  noticeId: string,
): Promise<NoticeDetail> {
  const row = await getNoticeRow(context, noticeId);
  const { groupId, eventId } = row.notice;
  const isVisible =
    row.isListed || (await listManagerIds(context, groupId)).some((id) => id === userId);
  if (!isVisible) throw new NotFoundError('notice');
  return {
    ...toNotice(row),
    dates: eventId ? await listNoticeDates(context, eventId, row) : [],
  };
}

export async function listGroupNotices(
  { db }: Context,
  groupId: string,
  { cursor, limit = NOTICE_PAGE_SIZE }: PageQuery,
): Promise<Page<Notice>> {
  const rows = await db
    .select(noticeColumns)
    .from(notices)
    .innerJoin(groups, eq(groups.id, notices.groupId))
    .where(
      and(
        eq(groups.id, groupId),
        isAfterTimeCursor(cursor, [notices.closesAt, notices.id], 'desc'),
      ),
    )
    .orderBy(desc(notices.closesAt), desc(notices.id))
    .limit(limit + 1);
  return buildPage(rows, limit, {
    toItem: toNotice,
    toKeyset: ({ notice }) => [notice.closesAt, notice.id],
  });
}
