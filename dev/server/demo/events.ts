import type { Context } from '@ripieno/backend/context';
import { rsvps } from '@ripieno/backend/db/schema/events';
import { createAbsence } from '@ripieno/backend/services/events/absences';
import { createEvent, createEventSeries } from '@ripieno/backend/services/events/createEvents';
import { refreshRsvpCounts } from '@ripieno/backend/services/events/rsvpCounts';
import { updateEvent } from '@ripieno/backend/services/events/updateEvent';
import type {
  EventInput,
  EventSeriesInput,
  GroupEvent,
  PlanItem,
  RsvpAnswer,
} from '@ripieno/core/contracts/events';
import { formatShortWorkTitle } from '@ripieno/core/music/workTitles';
import { shiftDate } from '@ripieno/core/rules/wallClock';
import type { Day } from 'date-fns';
import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { nextDay } from 'date-fns/nextDay';
import type { DemoGroup, DemoGroupKey, DemoGroups, DemoMember } from './groups';
import { chooseWeightedValue } from './random';
import { SEASON_PLANS, type SeasonPlan, VENUES } from './seasonPlans';
import { findCatalogueWork } from './works';

const PAST_WEEK_COUNT = 12;
/** The current term began this many weeks ago. */
const TERM_WEEK_COUNT = 5;
const SATURDAY: Day = 6;

// prettier-ignore
const ANSWER_SHARES: [RsvpAnswer, number][] = [['yes', 0.76], ['maybe', 0.05], ['no', 0.07]];
// prettier-ignore
const REASON_SHARES: [string, number][] = [['Working late', 0.3], ['No babysitter', 0.15], ['On call', 0.15]];

interface DemoSeason {
  /** The upcoming concert's event; its `performanceId` is set. */
  concert: GroupEvent;
  /** Oldest first: twelve past weeks, then the weeks up to the concert. */
  rehearsals: GroupEvent[];
}

export type DemoSeasons = Record<DemoGroupKey, DemoSeason>;

function getDate({ clock }: Context, weekday: Day, weekOffset: number): string {
  return format(addWeeks(nextDay(clock.now(), weekday), weekOffset), 'yyyy-MM-dd');
}

async function seedAnswers(
  context: Context,
  members: DemoMember[],
  events: GroupEvent[],
): Promise<void> {
  const editedAt = addWeeks(context.clock.now(), -1);
  const rows = events.flatMap(({ id: eventId }, eventIndex) =>
    members.flatMap(({ userId, displayName }) => {
      const key = `rsvp ${eventIndex} ${displayName}`;
      const answer = chooseWeightedValue(key, ANSWER_SHARES);
      const reason =
        answer === 'yes' ? '' : (chooseWeightedValue(`why ${key}`, REASON_SHARES) ?? '');
      return answer ? [{ eventId, userId, answer, reason, clientId: 'demo', editedAt }] : [];
    }),
  );
  await context.db.insert(rsvps).values(rows);
  await refreshRsvpCounts(
    context,
    events.map((event) => event.id),
  );
}

async function buildPlan(context: Context, { plan }: SeasonPlan): Promise<PlanItem[]> {
  const items: PlanItem[] = [];
  for (const [time, workQuery, note = ''] of plan) {
    const work = workQuery ? await findCatalogueWork(context, workQuery) : null;
    items.push({
      time,
      note,
      workId: work?.id ?? null,
      title: work ? formatShortWorkTitle(work) : 'Break',
    });
  }
  return items;
}

async function seedSeason(
  context: Context,
  { manager, members }: DemoGroup,
  season: SeasonPlan,
): Promise<DemoSeason> {
  const { weeksAhead, ...concertFields } = season.concert;
  const concertDate = getDate(context, SATURDAY, weeksAhead);
  const concert = await createEvent(context, manager, {
    ...concertFields,
    type: 'performance',
    callAt: `${concertDate}T17:30`,
    startsAt: `${concertDate}T19:30`,
    endsAt: `${concertDate}T21:30`,
    replyBy: shiftDate(concertDate, -14),
    dress: 'All black',
    notes:
      'There is a short seating rehearsal at the call. Leave cases and coats in the green room.',
  });

  const { weekday, start, end, ...rehearsalFields } = season.rehearsal;
  const describeTerm = (firstWeek: number, lastWeek: number): EventSeriesInput => ({
    ...rehearsalFields,
    type: 'rehearsal',
    startsAt: `${getDate(context, weekday, firstWeek)}T${start}`,
    endsAt: `${getDate(context, weekday, firstWeek)}T${end}`,
    everyWeeks: 1,
    until: getDate(context, weekday, lastWeek),
  });
  const lastTerm = await createEventSeries(
    context,
    manager,
    describeTerm(-PAST_WEEK_COUNT, -TERM_WEEK_COUNT - 1),
  );
  const thisTerm = await createEventSeries(context, manager, {
    ...describeTerm(-TERM_WEEK_COUNT, weeksAhead - 1),
    performanceId: concert.performanceId,
    plan: await buildPlan(context, season),
  });
  const rehearsals = [...lastTerm.items, ...thisTerm.items];
  await seedAnswers(context, members, [concert, ...rehearsals]);
  return { concert, rehearsals };
}

/** Two sectionals, one of them cancelled, and a choir workshop that clashes for the member login. */
async function seedExtraRehearsals(
  context: Context,
  { orchestra, choir, userIds }: DemoGroups,
  seasons: DemoSeasons,
): Promise<void> {
  const describeSaturday = (
    weekOffset: number,
  ): Pick<EventInput, 'type' | 'startsAt' | 'endsAt' | 'replyBy'> => {
    const date = getDate(context, SATURDAY, weekOffset);
    return {
      type: 'rehearsal',
      startsAt: `${date}T10:00`,
      endsAt: `${date}T12:30`,
      replyBy: shiftDate(date, -2),
    };
  };
  const strings = await createEvent(context, orchestra.manager, {
    ...describeSaturday(1),
    ...VENUES.school,
    title: 'String sectional',
    audience: 'parts',
    audienceParts: ['Violin I', 'Violin II', 'Viola', 'Cello', 'Double bass'],
    performanceId: seasons.orchestra.concert.performanceId,
    notes: 'Bring a stand and a soft pencil. We’ll settle the bowings for the finale.',
  });
  const brass = await createEvent(context, orchestra.manager, {
    ...describeSaturday(2),
    ...VENUES.school,
    title: 'Brass sectional',
    audience: 'parts',
    audienceParts: ['Horn', 'Trumpet', 'Trombone', 'Tuba'],
  });
  await updateEvent(context, orchestra.manager, brass.id, {
    isCancelled: true,
    cancelReason: 'The school is closed that weekend.',
  });
  const workshop = await createEvent(context, choir.manager, {
    ...describeSaturday(1),
    ...VENUES.church,
    title: 'Fauré workshop',
  });

  const isOtherMember = ({ userId }: DemoMember): boolean => userId !== userIds.member;
  await seedAnswers(context, orchestra.members.filter(isOtherMember), [strings]);
  await seedAnswers(context, choir.members.filter(isOtherMember), [workshop]);
}

export async function seedSeasons(context: Context, groups: DemoGroups): Promise<DemoSeasons> {
  const seasons = {
    orchestra: await seedSeason(context, groups.orchestra, SEASON_PLANS.orchestra),
    choir: await seedSeason(context, groups.choir, SEASON_PLANS.choir),
    quintet: await seedSeason(context, groups.quintet, SEASON_PLANS.quintet),
  };
  await seedExtraRehearsals(context, groups, seasons);
  const startsOn = getDate(context, SATURDAY, 2);
  for (const userId of [groups.userIds.manager, groups.userIds.member]) {
    await createAbsence(context, userId, {
      startsOn,
      endsOn: shiftDate(startsOn, 6),
      reason: 'Family holiday',
    });
  }
  return seasons;
}
