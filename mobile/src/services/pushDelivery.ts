import type { InboxItem } from '@ripieno/core/contracts/inbox';
import { parseJson } from '@ripieno/core/rules/json';
import { useEffect } from 'react';
import { z } from 'zod';
import { createAccountStorage } from '../offline/accountStorage';
import { type PushGateway, usePushGateway } from '../ports/pushGateway';
import { useSessionStore } from '../stores/session';
import { useInbox } from './inbox';

const STORAGE_KEY = 'knownIds';
const MAX_CHECKED_ITEMS = 50;
const MAX_KNOWN_IDS = 4 * MAX_CHECKED_ITEMS;

let lastDelivery = Promise.resolve();

async function deliverUnknownItems(
  pushGateway: PushGateway,
  items: InboxItem[],
  source: 'socket' | 'inbox',
): Promise<void> {
  const userId = useSessionStore.getState().credentials?.userId;
  if (!userId) return;
  const storage = createAccountStorage(userId, 'cache/push');
  const knownIds = parseJson(z.array(z.string()), (await storage.getItem(STORAGE_KEY)) ?? '');
  // The user may have signed out during the read.
  if (useSessionStore.getState().credentials?.userId !== userId) return;
  const unknownItems = items.filter(({ id }) => !knownIds?.includes(id));

  // Items that are already in the inbox at sign-in are not delivered as notifications.
  if (knownIds || source === 'socket') {
    for (const item of unknownItems
      .filter(({ isRead, isMuted }) => !isRead && !isMuted)
      .reverse()) {
      await pushGateway.deliver(item);
    }
  }
  if (!knownIds || unknownItems.length > 0) {
    const ids = [...unknownItems.map(({ id }) => id), ...(knownIds ?? [])];
    await storage.setItem(STORAGE_KEY, JSON.stringify(ids.slice(0, MAX_KNOWN_IDS)));
  }
}

/** Deliveries are chained, because the socket and a refetch often bring the same item together. */
export function deliverOnce(...delivery: Parameters<typeof deliverUnknownItems>): void {
  // The inbox is the record, so a notification that cannot be shown loses nothing.
  lastDelivery = lastDelivery.then(() => deliverUnknownItems(...delivery)).catch(() => undefined);
}

/** Shows the notifications that were sent while this device had no socket. */
export function useMissedNotifications(): void {
  const pushGateway = usePushGateway();
  const items = useInbox().data;
  useEffect(() => {
    if (items) deliverOnce(pushGateway, items.slice(0, MAX_CHECKED_ITEMS), 'inbox');
  }, [pushGateway, items]);
}
