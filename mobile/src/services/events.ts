import { endpoints } from '@ripieno/core';
import type {
  EventInput,
  EventQuery,
  EventUpdate,
  GroupEvent,
  RsvpAnswer,
} from '@ripieno/core/contracts/events';
import { formatDate } from '@ripieno/core/rules/wallClock';
import { useMemo } from 'react';
import { isRefusal } from '../api/errors';
import { sendWrite } from '../offline/directWrites';
import { createEditStamp } from '../offline/editStamps';
import { type Resource, useApiPages, useApiQuery } from '../offline/queries';
import { listCachedResponses, updateCachedResponses } from '../offline/queryClient';
import { usePendingInputs } from '../offline/queueStore';
import { enqueueWrite, type WriteHandler } from '../offline/writeQueue';

/** The latest unsent answer for each event id. */
function usePendingAnswers(): Map<string, RsvpAnswer> {
  const inputs = usePendingInputs(endpoints.saveRsvp);
  return useMemo(
    () => new Map(inputs.map(({ params, body }) => [params.eventId, body.answer])),
    [inputs],
  );
}

function applyAnswer(event: GroupEvent, answer: RsvpAnswer | undefined): GroupEvent {
  if (!answer || answer === event.myAnswer) return event;
  const rsvpCounts = { ...event.rsvpCounts };
  const previousKey = event.myAnswer ?? 'noReply';
  rsvpCounts[previousKey] = Math.max(0, rsvpCounts[previousKey] - 1);
  rsvpCounts[answer] += 1;
  return { ...event, myAnswer: answer, rsvpCounts };
}

export function useEvents(groupId: string, period: EventQuery['period']): Resource<GroupEvent[]> {
  const events = useApiPages(
    endpoints.listEvents,
    { params: { groupId }, query: { period } },
    { isStored: true },
  );
  const pendingAnswers = usePendingAnswers();
  const data = useMemo(
    () => events.data?.map((event) => applyAnswer(event, pendingAnswers.get(event.id))),
    [events.data, pendingAnswers],
  );
  return { ...events, data };
}

function findListedEvent(eventId: string): GroupEvent | undefined {
  return listCachedResponses(endpoints.listEvents)
    .flatMap((page) => page.items)
    .find(({ id }) => id === eventId);
}

/** Any event of a cached schedule opens at once, and offline. */
export function useEvent(eventId: string): Resource<GroupEvent> {
  const resource = useApiQuery(endpoints.getEvent, { params: { eventId } });
  const pendingAnswer = usePendingAnswers().get(eventId);
  const event = resource.data ?? (isRefusal(resource.error) ? undefined : findListedEvent(eventId));
  return { ...resource, data: event && applyAnswer(event, pendingAnswer) };
}

export function patchCachedEvent(eventId: string, changes: Partial<GroupEvent>): void {
  const patchEvent = (event: GroupEvent): GroupEvent =>
    event.id === eventId ? { ...event, ...changes } : event;
  updateCachedResponses(endpoints.getEvent, { eventId }, patchEvent);
  updateCachedResponses(endpoints.listEvents, {}, (page) => ({
    ...page,
    items: page.items.map(patchEvent),
  }));
}

export function saveRsvp(event: GroupEvent, answer: RsvpAnswer): void {
  enqueueWrite(
    endpoints.saveRsvp,
    { params: { eventId: event.id }, body: { answer, ...createEditStamp() } },
    `Your “${answer}” for ${event.title}, ${formatDate(event.startsAt)}`,
  );
}

export const rsvpWriteHandler: WriteHandler<typeof endpoints.saveRsvp> = {
  endpoint: endpoints.saveRsvp,
  applyResult: ({ params }, result) => patchCachedEvent(params.eventId, result),
};

export function createEvent(groupId: string, body: EventInput): Promise<GroupEvent> {
  return sendWrite(endpoints.createEvent, { params: { groupId }, body });
}

export function updateEvent(eventId: string, body: EventUpdate): Promise<GroupEvent> {
  return sendWrite(endpoints.updateEvent, { params: { eventId }, body });
}
