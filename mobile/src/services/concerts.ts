import { endpoints } from '@ripieno/core';
import type {
  Concert,
  ConcertInput,
  ConcertQuery,
  ConcertSummary,
  ConcertUpdate,
} from '@ripieno/core/contracts/concerts';
import type { RsvpAnswer } from '@ripieno/core/contracts/events';
import type { NewProgrammeItem, ProgrammeItemUpdate } from '@ripieno/core/contracts/programmes';
import { useMemo } from 'react';
import { shareDownload } from '../api/shareDownload';
import { sendWrite } from '../offline/directWrites';
import { type Resource, useApiPages, useApiQuery } from '../offline/queries';
import { updateCachedResponses } from '../offline/queryClient';
import { useSessionStore } from '../stores/session';

export function useConcerts(
  groupId: string,
  period: ConcertQuery['period'],
): Resource<ConcertSummary[]> {
  return useApiPages(
    endpoints.listConcerts,
    { params: { groupId }, query: { period } },
    { isStored: period === 'upcoming' },
  );
}

export function useConcert(performanceId: string): Resource<Concert> {
  return useApiQuery(endpoints.getConcert, { params: { performanceId } }, { isStored: true });
}

/** For managers: `useConcert` with answers that follow every RSVP, without refetching the chairs. */
export function useLiveConcert(performanceId: string): Resource<Concert> {
  const concert = useConcert(performanceId);
  const players = useApiQuery(endpoints.listConcertPlayers, { params: { performanceId } }).data;
  const data = useMemo(
    () => (concert.data && players ? { ...concert.data, players: players.items } : concert.data),
    [concert.data, players],
  );
  return { ...concert, data };
}

/** A concert holds its own copy of the user's answer, from which their seat is derived. */
export function patchCachedConcertAnswer(eventId: string, answer: RsvpAnswer | null): void {
  const userId = useSessionStore.getState().credentials?.userId;
  updateCachedResponses(endpoints.getConcert, {}, (concert) => {
    if (concert.eventId !== eventId) return concert;
    const players = concert.players.map((player) =>
      player.userId === userId ? { ...player, answer } : player,
    );
    return { ...concert, players };
  });
}

export function createConcert(groupId: string, body: ConcertInput): Promise<Concert> {
  return sendWrite(endpoints.createConcert, { params: { groupId }, body });
}

export async function updateConcert(performanceId: string, body: ConcertUpdate): Promise<void> {
  await sendWrite(endpoints.updateConcert, { params: { performanceId }, body });
}

export async function deleteConcert(performanceId: string): Promise<void> {
  await sendWrite(endpoints.deleteConcert, { params: { performanceId } });
}

export async function setConcertPublication(
  performanceId: string,
  isPublic: boolean,
): Promise<void> {
  await sendWrite(endpoints.setConcertPublication, {
    params: { performanceId },
    body: { isPublic },
  });
}

export async function addProgrammeItem(
  performanceId: string,
  body: NewProgrammeItem,
): Promise<void> {
  await sendWrite(endpoints.addProgrammeItem, { params: { performanceId }, body });
}

export async function updateProgrammeItem(
  performanceId: string,
  itemId: string,
  body: ProgrammeItemUpdate,
): Promise<void> {
  await sendWrite(endpoints.updateProgrammeItem, { params: { performanceId, itemId }, body });
}

export async function removeProgrammeItem(performanceId: string, itemId: string): Promise<void> {
  await sendWrite(endpoints.removeProgrammeItem, { params: { performanceId, itemId } });
}

export async function orderProgramme(performanceId: string, itemIds: string[]): Promise<void> {
  await sendWrite(endpoints.orderProgramme, { params: { performanceId }, body: { itemIds } });
}

/** Links one at a time, so that each is ticked as it is saved and a failure stops the rest. */
export async function linkRehearsals(performanceId: string, eventIds: string[]): Promise<void> {
  for (const eventId of eventIds) {
    await sendWrite(endpoints.updateEvent, { params: { eventId }, body: { performanceId } });
  }
}

export function shareProgramme({ id: performanceId, title }: Concert): Promise<void> {
  return shareDownload(
    endpoints.downloadProgramme,
    { params: { performanceId } },
    `${title} programme.pdf`,
  );
}
