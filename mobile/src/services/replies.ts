import { endpoints } from '@ripieno/core';
import type { EventReplies } from '@ripieno/core/contracts/replies';
import { sendWrite } from '../offline/directWrites';
import { type Resource, useApiQuery } from '../offline/queries';

export function useEventReplies(eventId: string): Resource<EventReplies> {
  return useApiQuery(endpoints.getEventReplies, { params: { eventId } });
}

/** Resolves to the number of people who were asked. */
export async function sendNudge(eventId: string): Promise<number> {
  return (await sendWrite(endpoints.sendNudge, { params: { eventId } })).recipientCount;
}
