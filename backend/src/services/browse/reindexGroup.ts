import { WEEKDAY_LABELS } from '@ripieno/core/contracts/groupPages';
import { getRegionKey } from '@ripieno/core/rules/regions';
import { foldText } from '@ripieno/core/rules/text';
import { and, desc, eq, not, notExists, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { equalsAny } from '../../db/queries';
import { events } from '../../db/schema/events';
import { groupProfiles } from '../../db/schema/groupProfiles';
import type { groups } from '../../db/schema/groups';
import { performances } from '../../db/schema/performances';
import { groupSearch, performanceSearch } from '../../db/schema/search';
import { isPerformanceEvent } from '../concerts/readConcerts';
import { lockGroup } from '../groups/lockGroup';
import { buildSearchVector } from '../search/searchVector';
import { addToVocabulary } from '../search/vocabulary';
import { getGroupDate } from '../shared/groupTime';
import { listProgrammedWorks } from './programmedWorks';
import { listVacantParts } from './vacantParts';

type GroupRow = typeof groups.$inferSelect;

interface PerformanceDocument {
  id: string;
  date: Date;
  region: string;
  heading: string;
  workTexts: string[];
}

/** Newest first, so that the oldest works are truncated if a group's vector overflows. */
async function listPerformanceDocuments(
  transaction: Context,
  group: GroupRow,
): Promise<PerformanceDocument[]> {
  const { db } = transaction;
  const isNotCancelled = notExists(
    db.select().from(events).where(and(isPerformanceEvent, events.isCancelled)),
  );
  const rows = await db
    .select()
    .from(performances)
    .where(and(eq(performances.groupId, group.id), performances.isPublic, isNotCancelled))
    .orderBy(desc(performances.date));
  const worksByPerformance = await listProgrammedWorks(
    transaction,
    rows.map(({ id }) => id),
  );
  return rows.map(({ id, date, title, venue, region, conductor }) => ({
    id,
    date,
    region,
    heading: [title, venue, region, conductor, group.name].join(' '),
    workTexts: worksByPerformance.get(id)?.map((work) => work.searchText) ?? [],
  }));
}

async function writePerformanceIndex(
  { db }: Context,
  group: GroupRow,
  isListed: boolean,
  documents: PerformanceDocument[],
): Promise<void> {
  const rows = documents.map(({ id, date, region, heading, workTexts }) => ({
    performance_id: id,
    group_id: group.id,
    is_listed: isListed,
    date,
    local_date: getGroupDate(date, group.timeZone),
    region_key: getRegionKey(region),
    tokens: buildSearchVector(
      workTexts.length > 0 ? workTexts.map((text) => `${heading} ${text}`) : [heading],
    ),
  }));
  const isCurrent = equalsAny(
    performanceSearch.performanceId,
    documents.map(({ id }) => id),
  );
  await db
    .delete(performanceSearch)
    .where(and(eq(performanceSearch.groupId, group.id), not(isCurrent)));
  // One JSON parameter, because a long history would exceed the limit of 65,535 parameters.
  await db.execute(sql`
    insert into ${performanceSearch} as stored
    select * from json_populate_recordset(null::${performanceSearch}, ${JSON.stringify(rows)})
    on conflict (performance_id) do update
    set (is_listed, date, local_date, region_key, tokens) =
      (excluded.is_listed, excluded.date, excluded.local_date, excluded.region_key, excluded.tokens)
    where stored is distinct from excluded`);
}

async function getProfileText(transaction: Context, group: GroupRow): Promise<string> {
  const [profile] = await transaction.db
    .select()
    .from(groupProfiles)
    .where(eq(groupProfiles.groupId, group.id));
  const vacantParts = await listVacantParts(transaction, [group.id]);
  return [
    group.name,
    group.type,
    group.region,
    group.intro,
    profile?.town,
    ...(profile?.rehearsalDays ?? []).map((day) => WEEKDAY_LABELS[day]),
    ...vacantParts.map(({ part }) => part),
  ].join(' ');
}

/**
 * Rebuilds a group's search rows from its records. Call it once, at the end of a transaction that
 * changes the group, its page, its notices or a published performance. It takes `lockGroup`.
 */
export async function reindexGroup(transaction: Context, groupId: string): Promise<void> {
  const group = await lockGroup(transaction, groupId);
  const isListed = group.isPublic && group.archivedAt === null;
  const documents = await listPerformanceDocuments(transaction, group);
  await writePerformanceIndex(transaction, group, isListed, documents);
  if (!isListed) {
    await transaction.db.delete(groupSearch).where(eq(groupSearch.groupId, groupId));
    return;
  }

  const entries = [
    await getProfileText(transaction, group),
    ...new Set(documents.flatMap(({ workTexts }) => workTexts)),
  ];
  const row = {
    groupId,
    sortName: foldText(group.name).replace(/^the /, ''),
    regionKey: getRegionKey(group.region),
    nameTokens: buildSearchVector([group.name]),
    tokens: buildSearchVector(entries),
  };
  await transaction.db
    .insert(groupSearch)
    .values(row)
    .onConflictDoUpdate({ target: groupSearch.groupId, set: row });
  await addToVocabulary(transaction, [...entries, ...documents.map(({ heading }) => heading)]);
}
