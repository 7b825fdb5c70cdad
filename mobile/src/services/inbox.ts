import { endpoints } from '@ripieno/core';
import type { InboxItem } from '@ripieno/core/contracts/inbox';
import { sendWrite } from '../offline/directWrites';
import { type Resource, useApiPages } from '../offline/queries';

export function useInbox(): Resource<InboxItem[]> {
  return useApiPages(endpoints.listInbox, { query: {} }, { isStored: true });
}

/** Without `ids`, marks every item. */
export async function markInboxRead(ids?: string[]): Promise<void> {
  await sendWrite(endpoints.markInboxRead, { body: { ids } });
}

export function useUnreadItems(): InboxItem[] {
  return useInbox().data?.filter((item) => !item.isRead) ?? [];
}

/** Marks an item that the user has opened. Offline, it simply stays unread. */
export function markItemRead(id: string): void {
  markInboxRead([id]).catch(() => undefined);
}
