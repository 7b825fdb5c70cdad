import {
  type EndpointResponse,
  getEndpointKey,
  type JsonEndpoint,
} from '@ripieno/core/contracts/endpoint';
import type { Topic } from '@ripieno/core/contracts/topics';
import {
  type InfiniteData,
  matchQuery,
  QueryClient,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';

/** The only element of every query key. Filters match it partially. */
export interface QueryDescriptor {
  topic: Topic;
  endpointKey: string;
  input: unknown;
  isPaged: boolean;
  isStored: boolean;
}

export function getQueryDescriptor(queryKey: QueryKey): QueryDescriptor {
  return queryKey[0] as QueryDescriptor;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // The socket's `ready` message refetches after an outage, so queries need no retry of their own.
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnWindowFocus: false,
      staleTime: 10_000,
      gcTime: Infinity,
    },
  },
});

type PathParams = Record<string, string | number>;

/** Matches the queries of `endpoint` whose path parameters include `params`. */
function getEndpointFilters(endpoint: JsonEndpoint, params: PathParams = {}): QueryFilters {
  const input = Object.keys(params).length > 0 ? { params } : {};
  return { queryKey: [{ endpointKey: getEndpointKey(endpoint), input }] };
}

async function invalidateQueries(filters: QueryFilters): Promise<void> {
  // Invalidation restarts the fetch of an active query that has data, and whoever awaits that fetch
  // then awaits the new one. Any other fetch would keep running and deliver an outdated response.
  await queryClient.cancelQueries({
    predicate: (query) =>
      matchQuery(filters, query) && (!query.isActive() || query.state.data === undefined),
  });
  await queryClient.invalidateQueries(filters);
}

/** Refetches what is on screen and marks the rest as stale. Without `topics`, affects everything. */
export function invalidateTopics(topics?: readonly Topic[]): Promise<void> {
  return invalidateQueries({
    predicate: ({ queryKey }) => !topics || topics.includes(getQueryDescriptor(queryKey).topic),
  });
}

/** Like `invalidateTopics`, for the responses of one endpoint with the given path parameters. */
export function invalidateResponses(endpoint: JsonEndpoint, params: PathParams): Promise<void> {
  return invalidateQueries(getEndpointFilters(endpoint, params));
}

/** Removes, from memory and from the device, obsolete unpaged responses that no screen observes. */
export function removeUnusedResponses<E extends JsonEndpoint>(
  endpoint: E,
  isObsolete: (response: EndpointResponse<E>) => boolean,
): void {
  queryClient.removeQueries({
    ...getEndpointFilters(endpoint),
    type: 'inactive',
    predicate: ({ state: { data } }) =>
      data !== undefined && isObsolete(data as EndpointResponse<E>),
  });
}

/**
 * Applies `update` to each cached response, or page, of `endpoint` whose path parameters include
 * `params`. `update` must be idempotent: it runs again on the result of a fetch that is in flight,
 * which may predate the change.
 */
export function updateCachedResponses<E extends JsonEndpoint>(
  endpoint: E,
  params: PathParams,
  update: (response: EndpointResponse<E>) => EndpointResponse<E>,
): void {
  const queries = queryClient.getQueryCache().findAll(getEndpointFilters(endpoint, params));
  for (const query of queries) {
    const applyUpdate = (): void => {
      const { data } = query.state;
      if (data === undefined) return;
      const pagedData = data as InfiniteData<EndpointResponse<E>>;
      // Unlike setQueryData, setState leaves a stale query stale.
      query.setState({
        data: getQueryDescriptor(query.queryKey).isPaged
          ? { ...pagedData, pages: pagedData.pages.map(update) }
          : update(data as EndpointResponse<E>),
      });
    };
    applyUpdate();
    if (query.state.fetchStatus === 'fetching') query.promise?.then(applyUpdate, () => undefined);
  }
}

/** Every cached response, or page, of `endpoint`. */
export function listCachedResponses<E extends JsonEndpoint>(endpoint: E): EndpointResponse<E>[] {
  return queryClient
    .getQueriesData({ queryKey: [{ endpointKey: getEndpointKey(endpoint) }] })
    .flatMap(([queryKey, data]) => {
      if (data === undefined) return [];
      const responses = getQueryDescriptor(queryKey).isPaged
        ? (data as InfiniteData<unknown>).pages
        : [data];
      return responses as EndpointResponse<E>[];
    });
}
