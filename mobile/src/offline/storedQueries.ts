import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import type { Query } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { isRefusal } from '../api/errors';
import { createAccountStorage } from './accountStorage';
import { getJsonEndpoint } from './endpointLookup';
import { getQueryDescriptor, queryClient } from './queryClient';

const MAX_AGE_MS = 400 * millisecondsInDay;

/** Throws when the data no longer fits its endpoint; the persister then discards the entry. */
function parseStoredQuery(text: string): PersistedQuery {
  const query = JSON.parse(text) as PersistedQuery;
  const { endpointKey, isPaged } = getQueryDescriptor(query.queryKey);
  const { response } = getJsonEndpoint(endpointKey);
  const schema = isPaged ? z.looseObject({ pages: z.array(response) }) : response;
  return { ...query, state: { ...query.state, data: schema.parse(query.state.data) } };
}

/** Loads an account's stored queries and stores each later change. Resolves to a stop function. */
export async function startQueryStorage(userId: string): Promise<() => void> {
  const persister = experimental_createQueryPersister({
    storage: createAccountStorage(userId, 'cache/queries', { isDurable: false }),
    maxAge: MAX_AGE_MS,
    deserialize: parseStoredQuery,
  });
  await persister.restoreQueries(queryClient);

  return queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (!getQueryDescriptor(query.queryKey).isStored) return;
    const filters = { queryKey: query.queryKey, exact: true };
    if (event.type === 'removed') void persister.removeQueries(filters);
    if (event.type !== 'updated') return;
    const { type } = event.action;
    if (isRefusal(query.state.error)) {
      if (type === 'error') void persister.removeQueries(filters);
    } else if ((type === 'success' || type === 'setState') && query.state.data !== undefined) {
      // The server still has this data, so a full device loses only the offline copy.
      persister.persistQuery(query).catch(() => undefined);
    }
  });
}
