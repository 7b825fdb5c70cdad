import {
  type EndpointInput,
  type EndpointResponse,
  getEndpointKey,
  type JsonEndpoint,
} from '@ripieno/core/contracts/endpoint';
import { parseJson } from '@ripieno/core/rules/json';
import { getBackoffDelayMs } from '../api/backoff';
import { callApi } from '../api/client';
import { isRefusal } from '../api/errors';
import type { Credentials } from '../stores/session';
import { type AccountStorage, createAccountStorage } from './accountStorage';
import { createEditStamp } from './editStamps';
import { getJsonEndpoint } from './endpointLookup';
import { invalidateTopics } from './queryClient';
import { type QueuedWrite, queuedWriteSchema, useQueueStore } from './queueStore';

/** Moves an accepted write into the cache, before the queue stops laying it over the cache. */
export interface WriteHandler<E extends JsonEndpoint = JsonEndpoint> {
  endpoint: E;
  applyResult(input: EndpointInput<E>, response: EndpointResponse<E>): void | Promise<void>;
  /** For a batch: the server's message when it accepted only a part. It is listed as not saved. */
  getPartialRefusal?(response: EndpointResponse<E>): string | null;
}

/** The queue of one signed-in account. Its writes are only ever sent with its own token. */
interface Queue {
  token: string;
  storage: AccountStorage;
  handlers: WriteHandler[];
  isSending: boolean;
  failureCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
}

let openQueue: Queue | null = null;

/** Resolves to the refusal of a part of the write, or to null when all of it was accepted. */
async function sendQueuedWrite(queue: Queue, write: QueuedWrite): Promise<string | null> {
  const endpoint = getJsonEndpoint(write.endpointKey);
  const input = write.input as EndpointInput<JsonEndpoint>;
  const response = await callApi(endpoint, input, { token: queue.token });
  if (queue !== openQueue) return null;
  const handler = queue.handlers.find((candidate) => candidate.endpoint === endpoint);
  await handler?.applyResult(input, response);
  if (endpoint.invalidates) void invalidateTopics(endpoint.invalidates);
  const refusal = handler?.getPartialRefusal?.(response) ?? null;
  if (!refusal) await queue.storage.removeItem(write.id);
  return refusal;
}

async function storeWrite(queue: Queue, write: QueuedWrite): Promise<void> {
  try {
    await queue.storage.setItem(write.id, JSON.stringify(write));
  } catch {
    useQueueStore.setState({ isStorageFull: true });
  }
}

function settleWrite(write: QueuedWrite): void {
  useQueueStore.setState((state) => {
    const pendingWrites = state.pendingWrites.filter(({ id }) => id !== write.id);
    return {
      pendingWrites,
      refusedWrites: write.refusal ? [...state.refusedWrites, write] : state.refusedWrites,
      isStorageFull: state.isStorageFull && pendingWrites.length > 0,
    };
  });
}

/** Sends pending writes in order. Only a refusal drops one; any other failure retries for ever. */
async function flushQueue(): Promise<void> {
  const queue = openQueue;
  if (!queue || queue.isSending) return;
  clearTimeout(queue.retryTimer);
  queue.isSending = true;

  while (queue === openQueue) {
    let write = useQueueStore.getState().pendingWrites[0];
    if (!write) break;
    try {
      write = { ...write, refusal: await sendQueuedWrite(queue, write) };
    } catch (error) {
      if (queue !== openQueue) break;
      if (!isRefusal(error)) {
        queue.retryTimer = setTimeout(
          () => void flushQueue(),
          getBackoffDelayMs(queue.failureCount++),
        );
        break;
      }
      write = { ...write, refusal: error.message };
    }
    if (write.refusal) await storeWrite(queue, write);
    queue.failureCount = 0;
    if (queue === openQueue) settleWrite(write);
  }
  queue.isSending = false;
}

/** Sends at once after a reconnect. Failures from the outage no longer lengthen the backoff. */
export function resumeQueue(): Promise<void> {
  if (openQueue) openQueue.failureCount = 0;
  return flushQueue();
}

/** Shows the write at once, stores it on the device and sends it when the server is reachable. */
export function enqueueWrite<E extends JsonEndpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  description: string,
): void {
  if (!openQueue) throw new Error(`Cannot enqueue ${getEndpointKey(endpoint)} while signed out`);
  const write: QueuedWrite = {
    version: 1,
    id: createEditStamp().clientId,
    endpointKey: getEndpointKey(endpoint),
    input,
    description,
    refusal: null,
  };
  void storeWrite(openQueue, write).then(flushQueue);
  useQueueStore.setState((state) => ({ pendingWrites: [...state.pendingWrites, write] }));
}

export async function dismissRefusedWrite(writeId: string): Promise<void> {
  useQueueStore.setState((state) => ({
    refusedWrites: state.refusedWrites.filter(({ id }) => id !== writeId),
  }));
  await openQueue?.storage.removeItem(writeId);
}

/** Loads an account's stored writes and starts sending them. Resolves to a stop function. */
export async function startWriteQueue(
  { token, userId }: Credentials,
  handlers: WriteHandler[],
): Promise<() => void> {
  const storage = createAccountStorage(userId, 'queue');
  const writes = (await storage.entries())
    .flatMap(([, text]) => parseJson(queuedWriteSchema, text) ?? [])
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  useQueueStore.setState({
    pendingWrites: writes.filter((write) => write.refusal === null),
    refusedWrites: writes.filter((write) => write.refusal !== null),
  });

  const queue: Queue = { token, storage, handlers, isSending: false, failureCount: 0 };
  openQueue = queue;
  void flushQueue();
  return () => {
    clearTimeout(queue.retryTimer);
    openQueue = null;
    useQueueStore.setState(useQueueStore.getInitialState());
  };
}
