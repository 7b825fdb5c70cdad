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
import { otherTabs } from './otherTabs';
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
  /** The ids of every write that this queue has held, so that none is loaded twice. */
  knownIds: Set<string>;
  /** The ids of the writes that the device could not store. */
  unstoredIds: Set<string>;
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
  return handler?.getPartialRefusal?.(response) ?? null;
}

function listUnstoredWrites(queue: Queue): QueuedWrite[] {
  return useQueueStore.getState().pendingWrites.filter(({ id }) => queue.unstoredIds.has(id));
}

function publishStorageState(queue: Queue): void {
  if (queue !== openQueue) return;
  const isStorageFull = listUnstoredWrites(queue).length > 0;
  if (isStorageFull !== useQueueStore.getState().isStorageFull)
    useQueueStore.setState({ isStorageFull });
}

async function storeWrite(queue: Queue, write: QueuedWrite): Promise<void> {
  try {
    await queue.storage.setItem(write.id, JSON.stringify(write));
    queue.unstoredIds.delete(write.id);
  } catch {
    queue.unstoredIds.add(write.id);
  }
  publishStorageState(queue);
}

/** A full device can also fail to delete. The write is then repeated at the next launch, to no effect. */
function removeStoredWrite(queue: Queue, writeId: string): Promise<void> {
  return queue.storage.removeItem(writeId).catch(() => undefined);
}

/** Adds the stored writes that `queue` has never held, and resolves to their count. */
async function loadStoredWrites(queue: Queue): Promise<number> {
  const entries = await queue.storage.entries();
  if (queue !== openQueue) return 0;
  const newWrites = entries
    .filter(([id]) => !queue.knownIds.has(id))
    .flatMap(([, text]) => parseJson(queuedWriteSchema, text) ?? []);
  for (const { id } of newWrites) queue.knownIds.add(id);

  useQueueStore.setState(({ pendingWrites, refusedWrites }) => {
    const writes = [...pendingWrites, ...refusedWrites, ...newWrites].sort((first, second) =>
      first.id < second.id ? -1 : 1,
    );
    return {
      pendingWrites: writes.filter((write) => write.refusal === null),
      refusedWrites: writes.filter((write) => write.refusal !== null),
    };
  });
  return newWrites.length;
}

function completeWrite(queue: Queue, write: QueuedWrite): void {
  useQueueStore.setState(({ pendingWrites, refusedWrites }) => ({
    pendingWrites: pendingWrites.filter(({ id }) => id !== write.id),
    refusedWrites: write.refusal ? [...refusedWrites, write] : refusedWrites,
  }));
  publishStorageState(queue);
}

function scheduleRetry(queue: Queue): void {
  queue.retryTimer = setTimeout(() => void flushQueue(), getBackoffDelayMs(queue.failureCount++));
  // The user may have freed some space meanwhile.
  for (const write of listUnstoredWrites(queue)) void storeWrite(queue, write);
  otherTabs.announceUnsentWrites();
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
        scheduleRetry(queue);
        break;
      }
      write = { ...write, refusal: error.message };
    }
    if (queue !== openQueue) break;
    await (write.refusal ? storeWrite(queue, write) : removeStoredWrite(queue, write.id));
    queue.failureCount = 0;
    if (queue === openQueue) completeWrite(queue, write);
  }
  queue.isSending = false;
}

/** Both tabs then send such a write, and the server applies it once by its clientId. */
async function adoptOtherTabsWrites(queue: Queue): Promise<void> {
  if ((await loadStoredWrites(queue)) > 0) await flushQueue();
}

/** Sends at once after a reconnect. Failures from the outage no longer lengthen the backoff. */
export async function resumeQueue(): Promise<void> {
  if (!openQueue) return;
  openQueue.failureCount = 0;
  // A tab that crashed has sent no notification.
  await Promise.all([adoptOtherTabsWrites(openQueue), flushQueue()]);
}

/** Shows the write at once, stores it on the device and sends it when the server is reachable. */
export function enqueueWrite<E extends JsonEndpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  description: string,
): void {
  // A toast's action can outlive its session, and then has no account.
  if (!openQueue) return;
  const write: QueuedWrite = {
    version: 1,
    id: createEditStamp().clientId,
    endpointKey: getEndpointKey(endpoint),
    input,
    description,
    refusal: null,
  };
  openQueue.knownIds.add(write.id);
  void storeWrite(openQueue, write).then(flushQueue);
  useQueueStore.setState((state) => ({ pendingWrites: [...state.pendingWrites, write] }));
}

export async function dismissRefusedWrite(writeId: string): Promise<void> {
  useQueueStore.setState((state) => ({
    refusedWrites: state.refusedWrites.filter(({ id }) => id !== writeId),
  }));
  if (openQueue) await removeStoredWrite(openQueue, writeId);
}

/** Loads an account's stored writes and starts sending them. Resolves to a stop function. */
export async function startWriteQueue(
  { token, userId }: Credentials,
  handlers: WriteHandler[],
): Promise<() => void> {
  const queue: Queue = {
    token,
    storage: createAccountStorage(userId, 'queue'),
    handlers,
    knownIds: new Set(),
    unstoredIds: new Set(),
    isSending: false,
    failureCount: 0,
  };
  openQueue = queue;
  await loadStoredWrites(queue);
  void flushQueue();
  const unsubscribe = otherTabs.onUnsentWrites(() => void adoptOtherTabsWrites(queue));
  return () => {
    unsubscribe();
    clearTimeout(queue.retryTimer);
    openQueue = null;
    useQueueStore.setState(useQueueStore.getInitialState());
  };
}
