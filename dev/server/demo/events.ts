import type { Context } from '@ripieno/backend/context';
import { rsvps } from '@ripieno/backend/db/schema/events';
import { refreshRsvpCounts } from '@ripieno/backend/services/events/rsvpCounts';
import { createEvent } from '@ripieno/backend/services/events/writeEvents';
import type { GroupEvent, RsvpAnswer } from '@ripieno/core/contracts/events';
import type { Day } from 'date-fns';
import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { nextDay } from 'date-fns/nextDay';
import type { DemoGroup, DemoGroups } from './groups';
import { chooseByShare } from './random';

const PAST_WEEK_COUNT = 12;
const SATURDAY: Day = 6;

export interface DemoSeason {
  /** The upcoming concert's event; its `performanceId` is set. */
  concert: GroupEvent;
  /** Oldest first: twelve past weeks, then the weeks up to the concert. */
  rehearsals: GroupEvent[];
}

export type DemoSeasons = Record<'orchestra' | 'choir' | 'quintet', DemoSeason>;

interface SeasonPlan {
  rehearsal: { title: string; venue: string; weekday: Day; start: string; end: string };
  concert: { title: string; venue: string; weeksAhead: number };
}

async function seedAnswers(
  context: Context,
  { members }: DemoGroup,
  events: GroupEvent[],
): Promise<void> {
  const rows = events.flatMap(({ id: eventId }, eventIndex) =>
    members.flatMap(({ userId, displayName }) => {
      const answer = chooseByShare<RsvpAnswer>(`rsvp ${eventIndex} ${displayName}`, [
        ['yes', 0.76],
        ['maybe', 0.05],
        ['no', 0.07],
      ]);
      return answer
        ? [{ eventId, userId, answer, clientId: 'demo', editedAt: context.clock.now() }]
        : [];
    }),
  );
  await context.db.insert(rsvps).values(rows);
  await refreshRsvpCounts(
    context,
    events.map((event) => event.id),
  );
}

async function seedSeason(
  context: Context,
  group: DemoGroup,
  plan: SeasonPlan,
): Promise<DemoSeason> {
  const getDate = (weekday: Day, weekOffset: number): string =>
    format(addWeeks(nextDay(context.clock.now(), weekday), weekOffset), 'yyyy-MM-dd');

  const concertDate = getDate(SATURDAY, plan.concert.weeksAhead);
  const concert = await createEvent(context, group.manager, {
    type: 'performance',
    title: plan.concert.title,
    venue: plan.concert.venue,
    callAt: `${concertDate}T17:30`,
    startsAt: `${concertDate}T19:30`,
    endsAt: `${concertDate}T21:30`,
    dress: 'All black',
  });

  const { title, venue, weekday, start, end } = plan.rehearsal;
  const rehearsals: GroupEvent[] = [];
  for (let weekOffset = -PAST_WEEK_COUNT; weekOffset < plan.concert.weeksAhead; weekOffset++) {
    const date = getDate(weekday, weekOffset);
    rehearsals.push(
      await createEvent(context, group.manager, {
        type: 'rehearsal',
        title,
        venue,
        startsAt: `${date}T${start}`,
        endsAt: `${date}T${end}`,
        performanceId: weekOffset >= -5 ? concert.performanceId : null,
      }),
    );
  }
  await seedAnswers(context, group, [concert, ...rehearsals]);
  return { concert, rehearsals };
}

export async function seedSeasons(context: Context, groups: DemoGroups): Promise<DemoSeasons> {
  return {
    orchestra: await seedSeason(context, groups.orchestra, {
      rehearsal: {
        title: 'Tutti rehearsal',
        venue: 'St Anne’s Hall',
        weekday: 2,
        start: '19:30',
        end: '21:45',
      },
      concert: { title: 'Vienna to the New World', venue: 'Town Hall', weeksAhead: 7 },
    }),
    choir: await seedSeason(context, groups.choir, {
      rehearsal: {
        title: 'Choir practice',
        venue: 'Christ Church',
        weekday: 4,
        start: '19:15',
        end: '21:00',
      },
      concert: { title: 'Music by Candlelight', venue: 'St George’s', weeksAhead: 5 },
    }),
    quintet: await seedSeason(context, groups.quintet, {
      rehearsal: {
        title: 'Quintet morning',
        venue: 'Mill Lane School',
        weekday: 0,
        start: '10:00',
        end: '12:00',
      },
      concert: { title: 'Winds in the Library', venue: 'Central Library', weeksAhead: 3 },
    }),
  };
}
