import {
  type EndpointInput,
  getEndpointKey,
  type JsonEndpoint,
} from '@ripieno/core/contracts/endpoint';
import { z } from 'zod';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

/** The stored format of a queued write. Later releases must keep reading it. */
export const queuedWriteSchema = z.object({
  version: z.literal(1),
  /** Sorts in the order in which the writes were made. */
  id: z.string(),
  endpointKey: z.string(),
  input: z.record(z.string(), z.unknown()),
  /** What the user did, in their words, for the "Not saved" list. */
  description: z.string(),
  /** The server's message, once it has refused the write. */
  refusal: z.string().nullable(),
});
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

interface QueueState {
  /** Oldest first. */
  pendingWrites: QueuedWrite[];
  refusedWrites: QueuedWrite[];
  /** A pending write exists only in memory, because the device could not store it. */
  isStorageFull: boolean;
}

export const useQueueStore = create<QueueState>(() => ({
  pendingWrites: [],
  refusedWrites: [],
  isStorageFull: false,
}));

export function selectPendingInputs<E extends JsonEndpoint>(
  state: QueueState,
  endpoint: E,
): EndpointInput<E>[] {
  const endpointKey = getEndpointKey(endpoint);
  return state.pendingWrites
    .filter((write) => write.endpointKey === endpointKey)
    .map((write) => write.input as EndpointInput<E>);
}

/** The unsent inputs of `endpoint`, oldest first, for a service to lay over cached data. */
export function usePendingInputs<E extends JsonEndpoint>(endpoint: E): EndpointInput<E>[] {
  return useQueueStore(useShallow((state) => selectPendingInputs(state, endpoint)));
}
