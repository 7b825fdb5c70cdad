import { endpoints } from '@ripieno/core';
import type { InboxItem } from '@ripieno/core/contracts/inbox';
import type { TestUser } from './factories';

/** The first page of the user's inbox, newest first. */
export async function listInbox(user: TestUser): Promise<InboxItem[]> {
  const { items } = await user.call(endpoints.listInbox, { query: {} });
  return items;
}
