import { endpoints } from '@ripieno/core';
import type { EventSeriesInput, EventUpdate, GroupEvent } from '@ripieno/core/contracts/events';
import type { InboxItem } from '@ripieno/core/contracts/inbox';
import type { TestGroup, TestUser } from './factories';
import { listInbox } from './inbox';

/** By default, four Tuesday rehearsals from 12 January 2027. */
export async function createSeries(
  group: TestGroup,
  input: Partial<EventSeriesInput> = {},
): Promise<GroupEvent[]> {
  const { items } = await group.manager.call(endpoints.createEventSeries, {
    params: group.params,
    body: {
      type: 'rehearsal',
      title: 'Tutti rehearsal',
      venue: 'St Anne’s Hall',
      startsAt: '2027-01-12T19:30',
      endsAt: '2027-01-12T21:30',
      everyWeeks: 1,
      until: '2027-02-02',
      ...input,
    },
  });
  return items;
}

export function updateEvent(
  group: TestGroup,
  eventId: string,
  body: EventUpdate,
): Promise<GroupEvent> {
  return group.manager.call(endpoints.updateEvent, { params: { eventId }, body });
}

export function getEvent(user: TestUser, eventId: string): Promise<GroupEvent> {
  return user.call(endpoints.getEvent, { params: { eventId } });
}

export async function listUpcomingEvents(user: TestUser, group: TestGroup): Promise<GroupEvent[]> {
  return (await user.call(endpoints.listEvents, { params: group.params, query: {} })).items;
}

/** The user's inbox items about changed events and missing answers. */
export async function listEventNotifications(user: TestUser): Promise<InboxItem[]> {
  const items = await listInbox(user);
  return items.filter(({ kind }) => kind === 'event' || kind === 'reminder');
}
