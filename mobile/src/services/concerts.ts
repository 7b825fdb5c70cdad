import { endpoints } from '@ripieno/core';
import type { Concert } from '@ripieno/core/contracts/concerts';
import { useMemo } from 'react';
import { type Resource, useApiQuery } from '../offline/queries';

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
