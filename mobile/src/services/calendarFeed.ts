import { endpoints } from '@ripieno/core';
import type { CalendarFeed } from '@ripieno/core/contracts/calendarFeed';
import { sendWrite } from '../offline/directWrites';
import { type Resource, useApiQuery } from '../offline/queries';

/** Not stored, because the address is a credential and the query cache is not encrypted. */
export function useCalendarFeed(): Resource<CalendarFeed> {
  return useApiQuery(endpoints.getCalendarFeed, {});
}

export async function createCalendarFeed(): Promise<void> {
  await sendWrite(endpoints.createCalendarFeed, {});
}

export async function deleteCalendarFeed(): Promise<void> {
  await sendWrite(endpoints.deleteCalendarFeed, {});
}
