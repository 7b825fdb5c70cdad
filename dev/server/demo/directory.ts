import type { Context } from '@ripieno/backend/context';
import { groups } from '@ripieno/backend/db/schema/groups';
import { performances, programItems } from '@ripieno/backend/db/schema/performances';
import { works } from '@ripieno/backend/db/schema/works';
import { updateGroupPage } from '@ripieno/backend/services/browse/writeGroupPage';
import type { WorkRow } from '@ripieno/backend/services/catalogue/workRows';
import { createEvent } from '@ripieno/backend/services/events/createEvents';
import { lockGroup } from '@ripieno/backend/services/groups/lockGroup';
import { insertPastConcerts } from '@ripieno/backend/services/history/historyStorage';
import { addToRepertoire } from '@ripieno/backend/services/works/repertoire';
import type { PastConcertInput } from '@ripieno/core/contracts/history';
import { DEFAULT_PART_TEMPLATES, listTemplateParts } from '@ripieno/core/music/partTemplates';
import { addWeeks } from 'date-fns/addWeeks';
import { subMonths } from 'date-fns/subMonths';
import { subYears } from 'date-fns/subYears';
import { eq } from 'drizzle-orm';
import { DIRECTORY_GROUPS, type DirectoryGroup } from './directoryGroups';
import {
  createPlayers,
  DEMO_GROUP_KEYS,
  seedGroup,
  type DemoGroup,
  type DemoGroupKey,
  type DemoGroups,
} from './groups';
import { planConcerts } from './programmes';

const DEFAULT_SECTION_SIZE = 2;
// prettier-ignore
const SECTION_SIZES: Record<string, number> = {
  'Violin I': 12, 'Violin II': 12, Viola: 9, Cello: 9, 'Double bass': 4, Horn: 4, Clarinet: 3, Flute: 3,
  Tuba: 1, Timpani: 1, Harp: 0, Keyboard: 0, Conductor: 0, Soprano: 13, Alto: 12, Tenor: 7, Bass: 8, Accompanist: 0.5,
};

// prettier-ignore
const DEMO_PAGES: Record<DemoGroupKey, Pick<DirectoryGroup, 'page' | 'plan'>> = {
  orchestra: {
    page: { foundedYear: 1998, rehearsalDays: ['tuesday'], rehearsalTime: '19:30', rehearsalVenue: 'St Anne’s Hall', level: 'intermediate',
      audition: 'none', fees: '£30 a term', website: 'https://riverside.example.org', vacancies: ['Oboe', 'Double bass'] },
    plan: { style: 'symphonic', favourite: 'Dvořák', venue: 'Town Hall', yearCount: 8 },
  },
  choir: {
    page: { foundedYear: 2011, rehearsalDays: ['thursday'], rehearsalTime: '19:15', rehearsalVenue: 'Christ Church', level: 'intermediate',
      audition: 'informal', fees: '£25 a term', vacancies: ['Tenor'] },
    plan: { style: 'choral', favourite: 'Vaughan Williams', venue: 'St George’s', yearCount: 5 },
  },
  quintet: {
    page: { foundedYear: 2021, rehearsalDays: ['sunday'], rehearsalTime: '10:00', rehearsalVenue: 'Mill Lane School', level: 'advanced',
      audition: 'informal' },
    plan: { style: 'winds', favourite: 'Danzi', venue: 'Central Library', yearCount: 2 },
  },
};

async function seedUpcomingConcert(
  context: Context,
  { groupId, manager }: DemoGroup,
  { title, venue, date, conductor, workIds }: PastConcertInput,
): Promise<void> {
  const { performanceId } = await createEvent(context, manager, {
    type: 'performance',
    title,
    venue,
    startsAt: `${date}T19:30`,
    endsAt: `${date}T21:30`,
  });
  if (!performanceId) throw new Error(`The event "${title}" has no performanceId`);
  await addToRepertoire(context, groupId, workIds);
  await context.db
    .insert(programItems)
    .values(workIds.map((workId, position) => ({ performanceId, workId, position })));
  await context.db
    .update(performances)
    .set({ conductor, isPublic: true, ticketUrl: 'https://tickets.example.org' })
    .where(eq(performances.id, performanceId));
}

async function seedDirectoryGroup(
  context: Context,
  catalogue: WorkRow[],
  { group, page, plan, sizeFactor }: DirectoryGroup,
  weeksToConcert: number,
): Promise<void> {
  const now = context.clock.now();
  const sectionSizes = listTemplateParts(
    group.partTemplate ?? DEFAULT_PART_TEMPLATES[group.type],
  ).map(
    (part) =>
      [part, Math.round((SECTION_SIZES[part] ?? DEFAULT_SECTION_SIZE) * sizeFactor)] as const,
  );
  const players = await createPlayers(context, Object.fromEntries(sectionSizes));
  const demoGroup = await seedGroup(context, { ...group, ageInDays: 730 }, players);
  await context.db
    .update(groups)
    .set({ createdAt: subYears(now, 2) })
    .where(eq(groups.id, demoGroup.groupId));

  const lastDate = plan.dormantMonthCount
    ? subMonths(now, plan.dormantMonthCount)
    : addWeeks(now, weeksToConcert);
  const concerts = planConcerts(catalogue, plan, page.conductor ?? '', lastDate);
  const upcomingConcert = plan.dormantMonthCount ? undefined : concerts.pop();
  if (upcomingConcert) await seedUpcomingConcert(context, demoGroup, upcomingConcert);
  await insertPastConcerts(context, await lockGroup(context, demoGroup.groupId), concerts);
  await updateGroupPage(context, demoGroup.manager, page);
}

/** Gives the demo groups a page and a history, and lists other groups around them. */
export async function seedDirectory(context: Context, demoGroups: DemoGroups): Promise<void> {
  const catalogue = await context.db
    .select()
    .from(works)
    .where(eq(works.scope, 'catalogue'))
    .orderBy(works.sortKey);
  for (const name of DEMO_GROUP_KEYS) {
    const { groupId, manager, members } = demoGroups[name];
    const { page, plan } = DEMO_PAGES[name];
    const conductor = members.find(({ part }) => part === 'Conductor')?.displayName ?? '';
    const concerts = planConcerts(catalogue, plan, conductor, subMonths(context.clock.now(), 6));
    await insertPastConcerts(context, await lockGroup(context, groupId), concerts);
    await updateGroupPage(context, manager, { ...page, conductor });
  }
  for (const [index, group] of DIRECTORY_GROUPS.entries()) {
    await seedDirectoryGroup(context, catalogue, group, 1 + ((index * 5 + 12) % 13));
  }
}
