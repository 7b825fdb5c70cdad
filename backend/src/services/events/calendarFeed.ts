import { randomUUID } from 'node:crypto';
import { endpoints } from '@ripieno/core';
import type { CalendarFeed } from '@ripieno/core/contracts/calendarFeed';
import { buildUrl } from '@ripieno/core/contracts/endpoint';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatLocation } from '@ripieno/core/rules/venues';
import { getWallTime } from '@ripieno/core/rules/wallClock';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context';
import { calendarFeeds, type EventRow, events, rsvps } from '../../db/schema/events';
import { groups } from '../../db/schema/groups';
import { memberships } from '../../db/schema/memberships';
import { type CalendarEntry, renderCalendar } from '../../documents/calendar';
import { NotFoundError } from '../../errors';
import type { Download } from '../../media/transfer';
import { hashToken } from '../accounts/sessions';
import { formatGroupTime } from '../shared/groupTime';
import { computeSignature } from '../shared/signatures';
import { isCalledToEvent, isMemberRsvp } from './audience';

const HISTORY_DAYS = 180;
const MAX_ENTRY_COUNT = 2000;

/** Derived with the server's secret, so it can be shown again although only its hash is stored. */
function getFeedToken(context: Context, nonce: string): string {
  return computeSignature(context, 'calendar-feed', nonce);
}

function getFeedUrl(context: Context, nonce: string): string {
  const query = { token: getFeedToken(context, nonce) };
  return context.settings.publicUrl + buildUrl(endpoints.downloadCalendarFeed, { query });
}

export async function getCalendarFeed(context: Context, userId: string): Promise<CalendarFeed> {
  const [feed] = await context.db
    .select()
    .from(calendarFeeds)
    .where(eq(calendarFeeds.userId, userId));
  return { url: feed ? getFeedUrl(context, feed.nonce) : null };
}

export async function createCalendarFeed(context: Context, userId: string): Promise<CalendarFeed> {
  const nonce = randomUUID();
  const credentials = { nonce, tokenHash: hashToken(getFeedToken(context, nonce)) };
  await context.db
    .insert(calendarFeeds)
    .values({ userId, ...credentials })
    .onConflictDoUpdate({ target: calendarFeeds.userId, set: credentials });
  return { url: getFeedUrl(context, nonce) };
}

export async function deleteCalendarFeed({ db }: Context, userId: string): Promise<void> {
  await db.delete(calendarFeeds).where(eq(calendarFeeds.userId, userId));
}

function describeEvent(event: EventRow, url: string): string {
  const plan = event.plan.map(({ time, title, note }) => joinDetails(time, title, note));
  // Google Calendar ignores the URL property, so the link is repeated here.
  return [
    event.cancelReason,
    event.dress && `Dress: ${event.dress}`,
    plan.join('\n'),
    event.notes,
    url,
  ]
    .filter(Boolean)
    .join('\n\n');
}

async function listFeedEntries(context: Context, userId: string): Promise<CalendarEntry[]> {
  const rows = await context.db
    .select({
      event: events,
      groupName: groups.name,
      timeZone: groups.timeZone,
      answer: rsvps.answer,
    })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .innerJoin(events, isCalledToEvent)
    .leftJoin(rsvps, isMemberRsvp)
    .where(
      and(
        eq(memberships.userId, userId),
        gt(events.startsAt, subDays(context.clock.now(), HISTORY_DAYS)),
      ),
    )
    .orderBy(events.startsAt, events.id)
    .limit(MAX_ENTRY_COUNT);
  return rows.map(({ event, groupName, timeZone, answer }) => {
    const url = `${context.settings.publicUrl}/events/${event.id}`;
    const call = event.callAt && `call ${getWallTime(formatGroupTime(event.callAt, timeZone))}`;
    return {
      ...event,
      title: joinDetails(event.title, call, groupName),
      location: formatLocation(event),
      description: describeEvent(event, url),
      url,
      isFree: answer === 'no',
    };
  });
}

export async function downloadCalendarFeed(context: Context, token: string): Promise<Download> {
  const [feed] = await context.db
    .select()
    .from(calendarFeeds)
    .where(eq(calendarFeeds.tokenHash, hashToken(token)));
  if (!feed) throw new NotFoundError('calendar');
  const content = await renderCalendar({
    entries: await listFeedEntries(context, feed.userId),
    generatedAt: context.clock.now(),
    feedName: 'Ripieno',
  });
  return { content, fileName: 'ripieno.ics' };
}
