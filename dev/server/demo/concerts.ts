import type { Context } from '@ripieno/backend/context';
import { getConcert } from '@ripieno/backend/services/concerts/readConcerts';
import { recordPerformers } from '@ripieno/backend/services/concerts/recordPerformers';
import { fillChairs } from '@ripieno/backend/services/concerts/writeChairs';
import {
  createConcert,
  setConcertPublication,
  updateConcert,
} from '@ripieno/backend/services/concerts/writeConcerts';
import { saveInstrumentation } from '@ripieno/backend/services/concerts/writeInstrumentation';
import {
  addProgrammeItem,
  updateProgrammeItem,
} from '@ripieno/backend/services/concerts/writeProgramme';
import { addToRepertoire } from '@ripieno/backend/services/works/repertoire';
import { parseInstrumentation } from '@ripieno/core';
import type { Soloist } from '@ripieno/core/contracts/programmes';
import type { Work } from '@ripieno/core/contracts/works';
import { planSections } from '@ripieno/core/music/sectionPlans';
import { format } from 'date-fns/format';
import { previousSaturday } from 'date-fns/previousSaturday';
import { subWeeks } from 'date-fns/subWeeks';
import type { DemoSeasons } from './events';
import type { DemoGroup, DemoGroups } from './groups';
import { type DemoWorks, findCatalogueWork } from './works';

interface ConcertPlan {
  description: string;
  ticketUrl?: string;
  /** A null `work` is an interval. Without `shorthand`, the chairs come from the repertoire. */
  items: { work: Work | null; shorthand?: string; soloists?: Soloist[] }[];
}

const WIND_QUINTET = '1 1 1 1 — 1 0 0 0';

async function prepareConcert(
  context: Context,
  group: DemoGroup,
  performanceId: string | null,
  plan: ConcertPlan,
): Promise<void> {
  if (!performanceId) throw new Error(`Expected a performanceId for "${plan.description}"`);
  const { manager, members } = group;
  const { items, ...details } = plan;
  const conductor = members.find(({ part }) => part === 'Conductor')?.displayName;
  await updateConcert(context, manager, performanceId, { ...details, conductor });
  for (const { work } of items)
    await addProgrammeItem(context, manager, performanceId, { workId: work?.id ?? null });

  const { programme, parts } = await getConcert(context, manager, performanceId);
  for (const [index, { id: itemId }] of programme.entries()) {
    const { shorthand: text, soloists } = items[index] ?? {};
    if (soloists)
      await updateProgrammeItem(context, manager, { performanceId, itemId }, { soloists });
    if (text) {
      const sections = planSections(parseInstrumentation(text), parts);
      await saveInstrumentation(context, manager, performanceId, {
        itemIds: [itemId],
        text,
        sections,
      });
    }
  }
  await fillChairs(context, manager, performanceId);
  await setConcertPublication(context, manager, performanceId, true);
}

async function seedPastConcert(
  context: Context,
  group: DemoGroup,
  plan: {
    title: string;
    venue: string;
    description: string;
    weeksAgo: number;
    queries: string[];
    shorthand?: string;
  },
): Promise<void> {
  const { title, venue, description, shorthand } = plan;
  const date = format(subWeeks(previousSaturday(context.clock.now()), plan.weeksAgo), 'yyyy-MM-dd');
  const { id } = await createConcert(context, group.manager, {
    title,
    venue,
    startsAt: `${date}T19:30`,
    endsAt: `${date}T21:15`,
  });
  const works: Work[] = [];
  for (const query of plan.queries) works.push(await findCatalogueWork(context, query));
  await addToRepertoire(
    context,
    group.groupId,
    works.map((work) => work.id),
    'performed',
  );
  await prepareConcert(context, group, id, {
    description,
    items: works.map((work) => ({ work, shorthand })),
  });
  await recordPerformers(context, group.groupId);
}

export async function seedConcerts(
  context: Context,
  groups: DemoGroups,
  seasons: DemoSeasons,
  works: DemoWorks,
): Promise<void> {
  await prepareConcert(context, groups.orchestra, seasons.orchestra.concert.performanceId, {
    description:
      'An evening that starts in Mozart’s Vienna and ends with Dvořák’s homesick letter from America. Under-18s come free.',
    ticketUrl: 'https://example.org/riverside/tickets',
    items: [
      { work: works.nachtmusik },
      { work: works.coriolan },
      { work: null },
      { work: works.newWorld },
    ],
  });
  await prepareConcert(context, groups.choir, seasons.choir.concert.performanceId, {
    description: 'Three centuries of quiet music, sung by the light of two hundred candles.',
    ticketUrl: 'https://example.org/clifton-voices/tickets',
    items: [
      { work: works.aveVerum, shorthand: 'SATB, org' },
      { work: works.ifYeLoveMe },
      {
        work: works.faureRequiem,
        shorthand: 'S, Bar soli, SATTBB — org',
        soloists: [
          { name: 'Éloïse Varga', role: 'soprano' },
          { name: 'Tobias Wren', role: 'baritone' },
        ],
      },
    ],
  });
  await prepareConcert(context, groups.quintet, seasons.quintet.concert.performanceId, {
    description: 'Half an hour of good-humoured wind music among the bookshelves. Entry is free.',
    items: [{ work: works.divertimento, shorthand: WIND_QUINTET }, { work: works.danziQuintet }],
  });

  await seedPastConcert(context, groups.orchestra, {
    title: 'Heroes and Islands',
    venue: 'Town Hall',
    description: 'From Fingal’s Cave to the most famous four notes in music.',
    weeksAgo: 5,
    queries: ['mendelssohn hebrides', 'beethoven op 67'],
  });
  await seedPastConcert(context, groups.choir, {
    title: 'Gloria!',
    venue: 'Christ Church',
    description: 'Vivaldi’s sunniest half hour.',
    weeksAgo: 6,
    queries: ['vivaldi gloria'],
    shorthand: 'SATB, org',
  });
}
