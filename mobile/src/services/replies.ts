import { endpoints } from '@ripieno/core';
import type { Absence, AbsenceInput, EventReplies } from '@ripieno/core/contracts/replies';
import { sendWrite } from '../offline/directWrites';
import { type Resource, useApiPages, useApiQuery } from '../offline/queries';

export function useEventReplies(eventId: string): Resource<EventReplies> {
  return useApiQuery(endpoints.getEventReplies, { params: { eventId } });
}

/** Resolves to the number of people who were asked. */
export async function sendNudge(eventId: string): Promise<number> {
  return (await sendWrite(endpoints.sendNudge, { params: { eventId } })).recipientCount;
}

export function useAbsences(): Resource<Absence[]> {
  return useApiPages(endpoints.listAbsences, {}, { isStored: true });
}

export async function createAbsence(body: AbsenceInput): Promise<void> {
  await sendWrite(endpoints.createAbsence, { body });
}

export async function deleteAbsence(absenceId: string): Promise<void> {
  await sendWrite(endpoints.deleteAbsence, { params: { absenceId } });
}
