import { z } from 'zod';
import { okSchema } from './common';
import { defineEndpoint } from './endpoint';

/** `url` is null while the feed is off. */
const calendarFeedSchema = z.object({ url: z.string().nullable() });
export type CalendarFeed = z.infer<typeof calendarFeedSchema>;

export const calendarFeedEndpoints = {
  getCalendarFeed: defineEndpoint({
    method: 'GET',
    path: '/me/calendar-feed',
    summary: 'Read the address of my calendar feed',
    access: 'user',
    topic: 'account',
    response: calendarFeedSchema,
  }),
  createCalendarFeed: defineEndpoint({
    method: 'POST',
    path: '/me/calendar-feed',
    summary: 'Issue a new calendar feed address and revoke the last',
    access: 'user',
    topic: 'account',
    response: calendarFeedSchema,
    invalidates: ['account'],
  }),
  deleteCalendarFeed: defineEndpoint({
    method: 'DELETE',
    path: '/me/calendar-feed',
    summary: 'Revoke my calendar feed',
    access: 'user',
    topic: 'account',
    response: okSchema,
    invalidates: ['account'],
  }),
  downloadCalendarFeed: defineEndpoint({
    method: 'GET',
    path: '/calendar.ics',
    summary: 'Download the calendar feed that a token names',
    access: 'public',
    topic: 'events',
    // In the URL, because a calendar app cannot send an Authorization header.
    query: z.object({ token: z.string().max(200) }),
    download: 'text/calendar; charset=utf-8',
  }),
};
