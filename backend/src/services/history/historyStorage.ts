import { randomUUID } from 'node:crypto';
import type { ConcertHeading, PastConcertInput } from '@ripieno/core/contracts/history';
import { groupBy } from '@ripieno/core/rules/collections';
import { foldText } from '@ripieno/core/rules/text';
import { getWallDate, getWallTime } from '@ripieno/core/rules/wallClock';
import { eq, sql } from 'drizzle-orm';
import type { Context, Member } from '../../context';
import type { groups } from '../../db/schema/groups';
import { performances, programItems } from '../../db/schema/performances';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { reindexGroup } from '../browse/reindexGroup';
import { formatGroupTime, getGroupDayStart, parseGroupTime } from '../shared/groupTime';
import { addToRepertoire } from '../works/repertoire';

/** A concert whose time is not known is stored at the start of its day. */
const UNKNOWN_TIME = '00:00';

type ConcertIdentity = Omit<ConcertHeading, 'conductor'>;

export function getConcertInstant({ date, time }: ConcertIdentity, timeZone: string): Date {
  return time
    ? parseGroupTime(`${date}T${time}`, timeZone, 'time')
    : getGroupDayStart(date, timeZone);
}

function splitConcertInstant(
  instant: Date,
  timeZone: string,
): Pick<ConcertIdentity, 'date' | 'time'> {
  const groupTime = formatGroupTime(instant, timeZone);
  const time = getWallTime(groupTime);
  return { date: getWallDate(groupTime), time: time === UNKNOWN_TIME ? '' : time };
}

/** Of two concerts on one day: the time tells them apart or, without it, the title and venue. */
function isSameConcert(first: ConcertIdentity, second: ConcertIdentity): boolean {
  if (first.time && second.time) return first.time === second.time;
  const isSameVenue =
    !first.venue || !second.venue || foldText(first.venue) === foldText(second.venue);
  return isSameVenue && foldText(first.title) === foldText(second.title);
}

/** Returns a test of whether the group already has a concert. */
export async function loadDuplicateCheck(
  { db }: Context,
  { groupId, timeZone }: Member,
): Promise<(concert: ConcertIdentity) => boolean> {
  const rows = await db
    .select({ title: performances.title, venue: performances.venue, instant: performances.date })
    .from(performances)
    .where(eq(performances.groupId, groupId));
  const existingConcerts = rows.map(({ instant, ...row }) => ({
    ...row,
    ...splitConcertInstant(instant, timeZone),
  }));
  const concertsByDate = groupBy(existingConcerts, ({ date }) => date);
  return (concert) =>
    concertsByDate.get(concert.date)?.some((other) => isSameConcert(concert, other)) ?? false;
}

/** Stores published performances without events, in a fixed number of statements. Returns their ids. */
export async function insertPastConcerts(
  transaction: Context,
  group: typeof groups.$inferSelect,
  concerts: PastConcertInput[],
): Promise<string[]> {
  const rows = concerts.map((concert) => ({
    ...concert,
    id: randomUUID(),
    date: getConcertInstant(concert, group.timeZone),
  }));
  const workIds = [...new Set(concerts.flatMap((concert) => concert.workIds))];
  await addToRepertoire(transaction, group.id, workIds, 'performed');
  await transaction.db.execute(sql`
    with concerts as (
      select * from json_to_recordset(${JSON.stringify(rows)}::json)
        as concert(id uuid, title text, date timestamptz, venue text, conductor text, "workIds" uuid[])
    ), inserted_performances as (
      insert into ${performances} (id, group_id, title, date, venue, conductor, region, is_public)
      select id, ${group.id}, title, date, venue, conductor, ${group.region}, true from concerts
    )
    insert into ${programItems} (performance_id, work_id, position)
    select id, item.work_id, item.ordinality - 1
    from concerts, unnest("workIds") with ordinality as item(work_id)`);
  return rows.map(({ id }) => id);
}

export async function propagateHistoryChange(transaction: Context, groupId: string): Promise<void> {
  await reindexGroup(transaction, groupId);
  await broadcastInvalidation(transaction, { groupId }, ['performances', 'repertoire', 'browse']);
}
