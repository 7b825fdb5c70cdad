import { endpoints } from '@ripieno/core';
import type {
  EventInput,
  EventQuery,
  EventScope,
  EventSeriesInput,
  EventUpdate,
  GroupEvent,
  RsvpAnswer,
  RsvpInput,
  Venue,
} from '@ripieno/core/contracts/events';
import { findClashes } from '@ripieno/core/rules/clashes';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { useMemo } from 'react';
import { isRefusal } from '../api/errors';
import { sendWrite } from '../offline/directWrites';
import { createEditStamp } from '../offline/editStamps';
import { type Resource, useApiPages, useApiQuery } from '../offline/queries';
import { listCachedResponses, updateCachedResponses } from '../offline/queryClient';
import { usePendingInputs } from '../offline/queueStore';
import { enqueueWrite, type WriteHandler } from '../offline/writeQueue';
import { patchCachedConcertAnswer } from './concerts';

type Reply = Pick<RsvpInput, 'answer' | 'reason'>;

const LIST_ENDPOINTS = [endpoints.listEvents, endpoints.listMyEvents];

/** The latest unsent reply for each event id. */
function usePendingReplies(): Map<string, Reply> {
  const inputs = usePendingInputs(endpoints.saveRsvp);
  return useMemo(() => new Map(inputs.map(({ params, body }) => [params.eventId, body])), [inputs]);
}

function applyReply(event: GroupEvent, reply: Reply | undefined): GroupEvent {
  if (!reply) return event;
  const rsvpCounts = { ...event.rsvpCounts };
  const previousKey = event.myAnswer ?? 'noReply';
  rsvpCounts[previousKey] = Math.max(0, rsvpCounts[previousKey] - 1);
  rsvpCounts[reply.answer] += 1;
  return { ...event, myAnswer: reply.answer, myReason: reply.reason ?? '', rsvpCounts };
}

/** A null `groupId` merges the schedules of all of the user's groups. */
export function useEvents(
  groupId: string | null,
  period: EventQuery['period'],
): Resource<GroupEvent[]> {
  const query = { period };
  const options = { isStored: true };
  const groupInput = groupId ? { params: { groupId }, query } : null;
  const groupEvents = useApiPages(endpoints.listEvents, groupInput, options);
  const allEvents = useApiPages(endpoints.listMyEvents, groupId ? null : { query }, options);
  const events = groupId ? groupEvents : allEvents;

  const pendingReplies = usePendingReplies();
  const data = useMemo(
    () => events.data?.map((event) => applyReply(event, pendingReplies.get(event.id))),
    [events.data, pendingReplies],
  );
  return { ...events, data };
}

/** For each upcoming event id, the events of any of the user's groups that overlap it. */
export function useClashes(): Map<string, GroupEvent[]> {
  const events = useEvents(null, 'upcoming').data;
  return useMemo(() => findClashes(events ?? []), [events]);
}

function findListedEvent(eventId: string): GroupEvent | undefined {
  return LIST_ENDPOINTS.flatMap((endpoint) => listCachedResponses(endpoint))
    .flatMap((page) => page.items)
    .find(({ id }) => id === eventId);
}

/** Any event of a cached schedule opens at once, and offline. */
export function useEvent(eventId: string): Resource<GroupEvent> {
  const resource = useApiQuery(endpoints.getEvent, { params: { eventId } });
  const pendingReply = usePendingReplies().get(eventId);
  if (isRefusal(resource.error)) return resource;
  // Schedules are refreshed all the time, so offline they are newer than an event opened earlier.
  const event = resource.error
    ? (findListedEvent(eventId) ?? resource.data)
    : (resource.data ?? findListedEvent(eventId));
  return { ...resource, data: event && applyReply(event, pendingReply) };
}

export function useVenues(groupId: string): Resource<Venue[]> {
  return useApiPages(endpoints.listVenues, { params: { groupId } });
}

export function patchCachedEvent(eventId: string, changes: Partial<GroupEvent>): void {
  const patchEvent = (event: GroupEvent): GroupEvent =>
    event.id === eventId ? { ...event, ...changes } : event;
  updateCachedResponses(endpoints.getEvent, { eventId }, patchEvent);
  for (const endpoint of LIST_ENDPOINTS) {
    updateCachedResponses(endpoint, {}, (page) => ({ ...page, items: page.items.map(patchEvent) }));
  }
}

export function saveRsvp(event: GroupEvent, answer: RsvpAnswer, reason = ''): void {
  enqueueWrite(
    endpoints.saveRsvp,
    { params: { eventId: event.id }, body: { answer, reason, ...createEditStamp() } },
    joinDetails(`Your “${answer}” for ${event.title}, ${formatDate(event.startsAt)}`, reason),
  );
}

export const rsvpWriteHandler: WriteHandler<typeof endpoints.saveRsvp> = {
  endpoint: endpoints.saveRsvp,
  applyResult({ params }, result) {
    patchCachedEvent(params.eventId, result);
    patchCachedConcertAnswer(params.eventId, result.myAnswer);
  },
};

export function createEvent(groupId: string, body: EventInput): Promise<GroupEvent> {
  return sendWrite(endpoints.createEvent, { params: { groupId }, body });
}

export function updateEvent(eventId: string, body: EventUpdate): Promise<GroupEvent> {
  return sendWrite(endpoints.updateEvent, { params: { eventId }, body });
}

export async function createEventSeries(
  groupId: string,
  body: EventSeriesInput,
): Promise<GroupEvent[]> {
  return (await sendWrite(endpoints.createEventSeries, { params: { groupId }, body })).items;
}

export async function deleteEvent(eventId: string, scope: EventScope): Promise<void> {
  await sendWrite(endpoints.deleteEvent, { params: { eventId }, query: { scope } });
}
