import type { Page } from '@ripieno/core/contracts/common';
import {
  type EndpointInput,
  type EndpointResponse,
  getEndpointKey,
  type JsonEndpoint,
  type UntypedInput,
} from '@ripieno/core/contracts/endpoint';
import {
  type FetchQueryOptions,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { z } from 'zod';
import { callApi } from '../api/client';
import { isRefusal } from '../api/errors';
import { listCachedResponses, queryClient, type QueryDescriptor } from './queryClient';

const UNSTORED_LIFETIME_MS = 10 * 60_000;

/** Server data as a frame takes it. With neither `data` nor `error`, it is loading. */
export interface Resource<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
  /** Present while a list has further pages. */
  loadMore?: () => void;
}

interface QueryOptions {
  /** Keeps the response on the device, so that it opens offline. */
  isStored?: boolean;
  /** Shows the previous result while a changed input loads, as a search does. */
  keepsPreviousData?: boolean;
}

type PagedEndpoint = JsonEndpoint & { response: z.ZodType<Page<unknown>> };

function getCacheOptions(
  endpoint: JsonEndpoint,
  descriptor: Pick<QueryDescriptor, 'input' | 'isPaged' | 'isStored'>,
): { queryKey: QueryKey; gcTime: number } {
  return {
    queryKey: [{ topic: endpoint.topic, endpointKey: getEndpointKey(endpoint), ...descriptor }],
    gcTime: descriptor.isStored ? Infinity : UNSTORED_LIFETIME_MS,
  };
}

function getFetchOptions<E extends JsonEndpoint>(
  endpoint: E,
  input: EndpointInput<E> | null,
  isStored: boolean,
): FetchQueryOptions<EndpointResponse<E>> {
  return {
    ...getCacheOptions(endpoint, { input, isStored, isPaged: false }),
    queryFn: ({ signal }) => callApi(endpoint, input as EndpointInput<E>, { signal }),
  };
}

function fetchPage(
  endpoint: PagedEndpoint,
  input: UntypedInput | null,
  { pageParam, signal }: { pageParam: string | null; signal: AbortSignal },
): Promise<Page<unknown>> {
  const pageInput = { ...input, query: Object.assign({ cursor: pageParam }, input?.query) };
  return callApi(endpoint, pageInput as EndpointInput<PagedEndpoint>, { signal });
}

/** Reads `endpoint` through the cache. A null `input` disables the query. */
export function useApiQuery<E extends JsonEndpoint>(
  endpoint: E,
  input: EndpointInput<E> | null,
  { isStored = false, keepsPreviousData }: QueryOptions = {},
): Resource<EndpointResponse<E>> {
  const { data, error, refetch } = useQuery({
    ...getFetchOptions(endpoint, input, isStored),
    enabled: input !== null,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  // A refusal means that the record is gone or no longer the user's, so its cached copy is hidden.
  return { data: isRefusal(error) ? undefined : data, error, refetch };
}

/** Reads a list page by page; `data` holds the items loaded so far. */
export function useApiPages<E extends PagedEndpoint>(
  endpoint: E,
  input: EndpointInput<E> | null,
  { isStored = false, keepsPreviousData }: QueryOptions = {},
): Resource<EndpointResponse<E>['items']> {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...getCacheOptions(endpoint, { input, isStored, isPaged: true }),
    queryFn: (context) => fetchPage(endpoint, input, context),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: input !== null,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  return {
    data: isRefusal(error) ? undefined : items,
    error,
    refetch,
    loadMore: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}

/** Fills the cache of `useApiQuery(endpoint, input, { isStored: true })` ahead of its screen. */
export function prefetchStoredQuery<E extends JsonEndpoint>(
  endpoint: E,
  input: EndpointInput<E>,
): Promise<void> {
  return queryClient.prefetchQuery(getFetchOptions(endpoint, input, true));
}

/** Until `resource` has loaded, shows the same record from a cached page of `listEndpoint`. */
export function withListedFallback<Item extends { id: string }>(
  resource: Resource<Item>,
  listEndpoint: JsonEndpoint & { response: z.ZodType<Page<Item>> },
  id: string,
): Resource<Item> {
  if (resource.data || isRefusal(resource.error)) return resource;
  const listedItems = listCachedResponses(listEndpoint).flatMap((page) => page.items);
  return { ...resource, data: listedItems.find((item) => item.id === id) };
}
