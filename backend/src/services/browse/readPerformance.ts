import type {
  PerformerSection,
  PublicPerformance,
} from '@ripieno/core/contracts/publicPerformances';
import { formatWorkTitle } from '@ripieno/core/music/workTitles';
import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';
import type { Context, UserCaller } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { events } from '../../db/schema/events';
import { groups } from '../../db/schema/groups';
import { memberships } from '../../db/schema/memberships';
import { performances } from '../../db/schema/performances';
import { renderCalendar } from '../../documents/calendar';
import { NotFoundError } from '../../errors';
import type { Download } from '../../media/transfer';
import { listPerformers, type PerformerRow } from '../concerts/performers';
import { isPerformanceEvent } from '../concerts/readConcerts';
import { listProgramme } from '../concerts/readProgramme';
import { canSeePerformance } from '../members/access';
import { formatGroupTime } from '../shared/groupTime';
import { listGroupSummaries } from './groupSummaries';
import { isCallerMembership, isListedGroup } from './visibility';

const DEFAULT_DURATION_HOURS = 2;

type VisiblePerformance = typeof performances.$inferSelect &
  Pick<PublicPerformance, 'visibility' | 'isCancelled'> & { groupName: string; endsAt: Date };

async function getVisiblePerformance(
  { db }: Context,
  caller: UserCaller | null,
  performanceId: string,
): Promise<VisiblePerformance> {
  const [row] = await db
    .select({
      performance: performances,
      event: events,
      member: memberships,
      groupName: groups.name,
      isListed: isListedGroup,
    })
    .from(performances)
    .innerJoin(groups, eq(groups.id, performances.groupId))
    .leftJoin(events, isPerformanceEvent)
    .leftJoin(memberships, isCallerMembership(caller))
    .where(eq(performances.id, performanceId));
  if (!row) throw new NotFoundError('performance');

  const { performance, event, member, groupName, isListed } = row;
  const publishedVisibility = isListed ? 'public' : 'unlisted';
  const visibility = performance.isPublic ? publishedVisibility : 'draft';
  const canRead = {
    public: true,
    unlisted: member !== null && canSeePerformance(member, performanceId),
    draft: member?.role === 'manager',
  };
  if (!canRead[visibility]) throw new NotFoundError('performance');
  return {
    ...performance,
    visibility,
    groupName,
    isCancelled: event?.isCancelled ?? false,
    endsAt: event?.endsAt ?? addHours(performance.date, DEFAULT_DURATION_HOURS),
  };
}

function toSections(performers: PerformerRow[], showsNames: boolean): PerformerSection[] {
  const sectionsByPart = new Map<string | null, PerformerSection>();
  for (const { part, displayName, isNamePublic } of performers) {
    const section = sectionsByPart.get(part) ?? { part, count: 0, names: [] };
    section.count++;
    if (showsNames && isNamePublic) section.names.push(displayName);
    sectionsByPart.set(part, section);
  }
  return [...sectionsByPart.values()];
}

export async function getPerformance(
  context: Context,
  caller: UserCaller | null,
  performanceId: string,
): Promise<PublicPerformance> {
  const performance = await getVisiblePerformance(context, caller, performanceId);
  const group = getOnlyRow(await listGroupSummaries(context, [performance.groupId]));
  return {
    ...performance,
    group,
    date: formatGroupTime(performance.date, group.timeZone),
    isUpcoming: performance.date > context.clock.now(),
    programme: await listProgramme(context, performanceId),
    performers: toSections(await listPerformers(context, performanceId), caller !== null),
  };
}

export async function getPerformanceCalendar(
  context: Context,
  caller: UserCaller | null,
  performanceId: string,
): Promise<Download> {
  const { title, groupName, date, endsAt, venue, region, isCancelled } =
    await getVisiblePerformance(context, caller, performanceId);
  const programmeLines = (await listProgramme(context, performanceId)).flatMap(({ work }) =>
    work ? `${work.composer}: ${formatWorkTitle(work)}` : [],
  );
  const entry = {
    id: performanceId,
    title: `${groupName}: ${title}`,
    startsAt: date,
    endsAt,
    location: [venue, region].filter(Boolean).join(', '),
    description: programmeLines.join('\n'),
    url: new URL(`/performances/${performanceId}`, context.settings.publicUrl).href,
    isCancelled,
  };
  const content = await renderCalendar({ entries: [entry], generatedAt: context.clock.now() });
  return { content, fileName: 'concert.ics' };
}
