import { endpoints } from '@ripieno/core';
import { listInbox, markInboxRead } from '../services/inbox/inbox';
import { bindEndpoint, type Route } from './route';

export const inboxRoutes: Route[] = [
  bindEndpoint(endpoints.listInbox, ({ context, caller, query }) =>
    listInbox(context, caller.userId, query),
  ),
  bindEndpoint(endpoints.markInboxRead, ({ context, caller, body }) =>
    markInboxRead(context, caller.userId, body.ids),
  ),
];
