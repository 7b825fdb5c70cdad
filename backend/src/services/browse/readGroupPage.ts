import type { GroupPage } from '@ripieno/core/contracts/groupPages';
import { and, count, countDistinct, desc, eq, lte, ne, sql } from 'drizzle-orm';
import type { Context, UserCaller } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { groupVacancies } from '../../db/schema/groupProfiles';
import { parts } from '../../db/schema/groups';
import { memberships } from '../../db/schema/memberships';
import { programItems } from '../../db/schema/performances';
import { performanceSearch } from '../../db/schema/search';
import { works } from '../../db/schema/works';
import { isActiveMemberOf } from '../members/access';
import { listGroupSummaries } from './groupSummaries';
import { assertGroupVisible } from './visibility';

const TOP_COMPOSER_COUNT = 5;

function listPartSizes({ db }: Context, groupId: string): Promise<GroupPage['partSizes']> {
  return db
    .select({ part: parts.name, instrument: parts.instrument, memberCount: count() })
    .from(parts)
    .innerJoin(memberships, and(isActiveMemberOf(parts.groupId), eq(memberships.part, parts.name)))
    .where(eq(parts.groupId, groupId))
    .groupBy(parts.id)
    .orderBy(parts.position);
}

/** Counts concerts, not works, so that several works in one concert count once. */
async function countComposers(
  { db, clock }: Context,
  groupId: string,
): Promise<Pick<GroupPage, 'composerCount' | 'topComposers'>> {
  const concertCount = countDistinct(programItems.performanceId);
  const surname = sql<string>`min(${works.composerSurname})`;
  const topComposers = await db
    .select({
      name: sql<string>`min(${works.composer})`,
      surname,
      concertCount,
      composerCount: sql`count(*) over ()`.mapWith(Number),
    })
    .from(performanceSearch)
    .innerJoin(programItems, eq(programItems.performanceId, performanceSearch.performanceId))
    .innerJoin(works, and(eq(works.id, programItems.workId), ne(works.composer, '')))
    .where(and(eq(performanceSearch.groupId, groupId), lte(performanceSearch.date, clock.now())))
    .groupBy(sql`coalesce(${works.composerId}::text, ${works.composer})`)
    .orderBy(desc(concertCount), surname)
    .limit(TOP_COMPOSER_COUNT);
  return { topComposers, composerCount: topComposers[0]?.composerCount ?? 0 };
}

export async function readGroupPage(context: Context, groupId: string): Promise<GroupPage> {
  const vacancies = await context.db
    .select()
    .from(groupVacancies)
    .where(eq(groupVacancies.groupId, groupId));
  return {
    ...getOnlyRow(await listGroupSummaries(context, [groupId])),
    ...(await countComposers(context, groupId)),
    partSizes: await listPartSizes(context, groupId),
    vacancies: vacancies.map(({ part }) => part),
  };
}

export async function getGroupPage(
  context: Context,
  caller: UserCaller | null,
  groupId: string,
): Promise<GroupPage> {
  await assertGroupVisible(context, caller, groupId);
  return readGroupPage(context, groupId);
}
